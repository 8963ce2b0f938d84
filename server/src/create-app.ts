import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { constants } from 'node:zlib';
import type { Logger } from 'pino';
import { AppModule } from './app.module.js';
import { CONTENT_ENCODINGS } from './catalog/full-sync-cache.js';
import { ApiError } from './errors/api-error.js';
import { sendError } from './errors/api-exception.filter.js';
import { logResponse, NestLogger } from './logging/logger.js';
import type { Settings } from './settings/settings.js';

const MAX_JSON_BYTES = 100 * 1024;
/** Below this size, a compression stream costs more time and memory than the compression. */
const MAX_SYNCHRONOUS_COMPRESSION_BYTES = 64 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

// Built once: the Fastify plugin for helmet builds the middleware again for every request.
const helmetMiddleware = helmet({
  // Clients on other origins display the posters.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

function setSecurityHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  helmetMiddleware(request.raw, reply.raw, done);
}

/** Keeps private data out of a phone's HTTP cache. A cacheable route overrides the header. */
function disableCaching(_request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.header('cache-control', 'no-store');
  done();
}

/** Many clients send a default Content-Type with every request; Fastify would expect a body. */
function ignoreContentTypeWithoutBody(
  { headers }: FastifyRequest,
  _reply: FastifyReply,
  done: () => void,
): void {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
  done();
}

export async function createApp(
  settings: Settings,
  logger: Logger,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    // During shutdown, a request on an open connection is served with `Connection: close`.
    return503OnClosing: false,
    // The router rejects a malformed URL before Nest's exception filter can see it.
    frameworkErrors: (_error: FastifyError, _request: FastifyRequest, reply: FastifyReply) => {
      sendError(reply, new ApiError('validationFailed', 'The request URL is malformed.'));
    },
  });
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', setSecurityHeaders);
  fastify.addHook('onRequest', disableCaching);
  fastify.addHook('onRequest', ignoreContentTypeWithoutBody);
  fastify.addHook('onResponse', logResponse);
  // With `bodyParser: false` below, only Fastify's JSON parser and multipart remain.
  fastify.removeContentTypeParser('text/plain');

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(() => settings),
    adapter,
    { logger: new NestLogger(logger), bodyParser: false, abortOnError: false },
  );
  app.enableCors({
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: [...CONTENT_ENCODINGS],
    globalDecompression: false,
    // Twice as fast as the default quality, and as small for statistics.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    syncThreshold: MAX_SYNCHRONOUS_COMPRESSION_BYTES,
  });
  await app.register(multipart);
  return app;
}

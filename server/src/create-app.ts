import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { AppModule } from './app.module.js';
import { CONTENT_ENCODINGS, FAST_BROTLI_OPTIONS } from './compression/content-encoding.js';
import { ApiError } from './errors/api-error.js';
import { sendError } from './errors/api-exception.filter.js';
import { logResponse, NestLogger } from './logging/logger.js';
import type { Settings } from './settings/settings.js';

const MAX_JSON_BYTES = 100 * 1024;
/** Below this size, a compression stream costs more time and memory than the compression. */
const MAX_SYNCHRONOUS_COMPRESSION_BYTES = 64 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

/** The API serves only JSON and images, so a browser may neither run nor frame a response. */
const DEFAULT_HEADERS = {
  // Keeps private data out of a phone's HTTP cache. A cacheable route overrides it.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  // Clients on other origins display the posters.
  'cross-origin-resource-policy': 'cross-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

function setDefaultHeaders(_request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.headers(DEFAULT_HEADERS);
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
  fastify.addHook('onRequest', setDefaultHeaders);
  fastify.addHook('onRequest', ignoreContentTypeWithoutBody);
  fastify.addHook('onResponse', logResponse);
  // With `bodyParser: false` below, only Fastify's JSON parser and multipart remain.
  fastify.removeContentTypeParser('text/plain');

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(() => settings),
    adapter,
    { logger: new NestLogger(logger), bodyParser: false, abortOnError: false },
  );
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: 7200,
    });
  }
  await app.register(compress, {
    encodings: [...CONTENT_ENCODINGS],
    globalDecompression: false,
    brotliOptions: FAST_BROTLI_OPTIONS,
    syncThreshold: MAX_SYNCHRONOUS_COMPRESSION_BYTES,
  });
  await app.register(multipart);
  return app;
}

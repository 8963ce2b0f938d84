import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import zlib from 'node:zlib';

/** In order of preference. */
export const CONTENT_ENCODINGS = ['br', 'gzip'] as const;
export type ContentEncoding = (typeof CONTENT_ENCODINGS)[number];

/** Twice as fast as the default quality, and as small for statistics. */
export const FAST_BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 2 } };

/** Returns null if the client accepts no compression. */
export function negotiateEncoding({ request }: FastifyReply): ContentEncoding | null {
  return negotiate(request.headers['accept-encoding'] ?? '', [...CONTENT_ENCODINGS]);
}

/** Declares that the body is compressed JSON, which the compression plugin then leaves as it is. */
export function setCompressedJsonHeaders(reply: FastifyReply, encoding: ContentEncoding): void {
  reply.header('content-type', 'application/json; charset=utf-8');
  reply.header('content-encoding', encoding);
}

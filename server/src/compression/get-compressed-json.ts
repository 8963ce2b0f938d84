import zlib from 'node:zlib';
import { FAST_BROTLI_OPTIONS, type ContentEncoding } from './content-encoding.js';

/** A result retains its whole output chunk, which has 16 KB by default. */
const CHUNK_BYTES = 1024;

const COMPRESSORS = {
  br: (json: string) =>
    zlib.brotliCompressSync(json, { ...FAST_BROTLI_OPTIONS, chunkSize: CHUNK_BYTES }),
  gzip: (json: string) => zlib.gzipSync(json, { chunkSize: CHUNK_BYTES }),
};

const bodiesByValue = new WeakMap<object, Partial<Record<ContentEncoding, Buffer>>>();

/** Returns a small, immutable `value` as compressed JSON, which is kept for as long as `value`. */
export function getCompressedJson(value: object, encoding: ContentEncoding): Buffer {
  const bodies = bodiesByValue.get(value) ?? {};
  bodiesByValue.set(value, bodies);
  return (bodies[encoding] ??= COMPRESSORS[encoding](JSON.stringify(value)));
}

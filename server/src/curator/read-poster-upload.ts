import type { FastifyRequest } from 'fastify';
import { createFieldError } from '../catalog/editing/content-changes.js';
import { ApiError } from '../errors/api-error.js';
import { MAX_POSTER_BYTES } from '../posters/poster-limits.js';

// The plugin's own size error is not thrown when a chunk ends exactly at the limit, so the
// `truncated` flag is read instead.
const UPLOAD_OPTIONS = {
  limits: { fileSize: MAX_POSTER_BYTES, files: 1, fields: 10 },
  throwFileSizeLimit: false,
};

export async function readPosterUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupportedMediaType', 'Expected content type multipart/form-data.');
  }
  const part = await request.file(UPLOAD_OPTIONS).catch(throwMalformedBodyError);
  if (!part) throw createFieldError('file', 'required', 'The multipart body contains no file.');

  const bytes = await part.toBuffer().catch(throwMalformedBodyError);
  if (part.file.truncated) {
    throw new ApiError('posterTooLarge', `The image exceeds ${MAX_POSTER_BYTES} bytes.`);
  }
  return bytes;
}

function throwMalformedBodyError(): never {
  throw createFieldError('file', 'invalid', 'The multipart body is malformed.');
}

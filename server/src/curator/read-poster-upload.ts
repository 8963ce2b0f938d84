import type { FastifyRequest } from 'fastify';
import { createFieldError } from '../catalog/editing/content-changes.js';
import { ApiError } from '../errors/api-error.js';
import { MAX_POSTER_BYTES } from '../posters/render-poster.js';

export async function readPosterUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupportedMediaType', 'Expected content type multipart/form-data.');
  }
  try {
    const file = await request.file({ limits: { fileSize: MAX_POSTER_BYTES } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('posterTooLarge', `The image exceeds ${MAX_POSTER_BYTES} bytes.`);
    }
    throw createFieldError('file', 'invalid', 'The multipart body is malformed.');
  }
  throw createFieldError('file', 'required', 'The multipart body contains no file.');
}

import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { ApiError, RateLimitError } from './api-error.js';
import type { ErrorCode } from './error-codes.js';
import type { ErrorResponse } from './error.schemas.js';

/** Client errors that Nest and Fastify raise before a handler runs. The rest are invalid input. */
const FRAMEWORK_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  404: 'notFound',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException && error.getStatus() < 500) {
    const code = FRAMEWORK_ERROR_CODES[error.getStatus()] ?? 'validationFailed';
    return new ApiError(code, error.message);
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('serviceUnavailable', 'The database is unavailable.')
    : new ApiError('internalError', 'Internal server error.');
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const apiError = toApiError(error);
  const { statusCode, code, message, fieldErrors } = apiError;
  if (statusCode >= 500) reply.log.error({ err: error }, message);
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSeconds);

  const body: ErrorResponse = { statusCode, code, message, fieldErrors };
  // A handler may have set the headers of a cacheable image before it failed.
  reply.status(statusCode).type('application/json').header('cache-control', 'no-store').send(body);
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}

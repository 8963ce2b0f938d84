import { ERROR_STATUS_CODES, type ErrorCode } from './error-codes.js';
import type { FieldError } from './error.schemas.js';

/** An expected failure. `code` determines the HTTP status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldError[],
  ) {
    super(message);
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}

/** A rate limit error; the response carries a `Retry-After` header. */
export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(code: ErrorCode, message: string, retryAfterMs: number) {
    super(code, message);
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}

/** An access token stays valid for up to 15 minutes after its user is deleted or merged. */
export class UserNotFoundError extends ApiError {
  constructor() {
    super('unauthorized', 'The user of the access token no longer exists.');
  }
}

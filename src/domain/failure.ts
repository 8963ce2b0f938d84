export interface FieldError {
  field: string;
  code: string;
}

/** The serialisable reason that a thunk rejects with and a query returns as its error. */
export type Failure =
  /** The device has no connection. */
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The connection failed, or the response did not come from the API. */
  | { kind: 'network' }
  | { kind: 'server'; statusCode: number; code: string; fieldErrors: FieldError[] }
  /** The server rejected the refresh token, or the device has none. */
  | { kind: 'sessionExpired' }
  /** A read or write of the key-value storage or the keychain failed. */
  | { kind: 'storage' }
  | { kind: 'unexpected'; message: string };

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, cause?: unknown) {
    super(`Operation failed: ${JSON.stringify(failure)}`, { cause });
    this.failure = failure;
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof FailureError
    ? error.failure
    : { kind: 'unexpected', message: String(error) };
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentFailure(failure: Failure): boolean {
  return (
    failure.kind === 'server' &&
    failure.statusCode < 500 &&
    failure.statusCode !== 401 &&
    failure.statusCode !== 429
  );
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const SQL_STATES = {
  foreignKeyViolation: '23503',
  undefinedTable: '42P01',
  lockTimeout: '55P03',
} as const;

/**
 * The classes connection, authorization, unknown database, resources and operator action, and
 * the idle transaction and lock timeouts.
 */
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|57|25P03|55P03)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/** node-postgres reports lost connections and pool timeouts as plain errors without a code. */
const DRIVER_CONNECTION_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Removes Drizzle's wrapper, whose message and stack contain the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === SQL_STATES.foreignKeyViolation;
}

export function isLockTimeout(error: unknown): boolean {
  return getSqlState(error) === SQL_STATES.lockTimeout;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const sqlState = getSqlState(error);
  if (sqlState) return UNAVAILABLE_SQL_STATE.test(sqlState);

  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return (
    ('syscall' in cause && cause.syscall === 'connect') ||
    ('code' in cause && NETWORK_ERROR_CODE.test(String(cause.code))) ||
    DRIVER_CONNECTION_MESSAGE.test(cause.message)
  );
}

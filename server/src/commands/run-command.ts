import {
  getSqlState,
  isDatabaseUnavailable,
  SQL_STATES,
  unwrapQueryError,
} from '../database/database-errors.js';
import { connectDatabase, type PooledDatabase } from '../database/database.js';
import { parseDatabaseUrl } from '../settings/settings.js';

function getErrorMessage(error: unknown): string {
  const cause = unwrapQueryError(error);
  // A refused connection to a host with several addresses has no message of its own.
  if (cause instanceof AggregateError) return getErrorMessage(cause.errors[0]);
  return cause instanceof Error ? cause.message : String(cause);
}

/** Runs a command. A failure prints its message, without a stack trace, and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}

/** Runs a command on the database at `DATABASE_URL`, without the request pool's timeouts. */
export function runDatabaseCommand(
  command: (database: PooledDatabase) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const database = connectDatabase({ connectionString: parseDatabaseUrl(process.env) });
    try {
      await command(database);
    } catch (error) {
      if (isDatabaseUnavailable(error)) {
        throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${getErrorMessage(error)}`);
      }
      if (getSqlState(error) === SQL_STATES.undefinedTable) {
        throw new Error(`Run "npm run db:migrate" first: ${getErrorMessage(error)}`);
      }
      throw error;
    } finally {
      await database.$client.end();
    }
  });
}

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { ExtractTablesWithRelations } from 'drizzle-orm';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { isDatabaseUnavailable, isLockTimeout } from './database-errors.js';
import * as schema from './schema/index.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const CONNECTION_TIMEOUT_MS = 4000;
const MAX_TRANSACTION_ATTEMPTS = 9;
const DRIZZLE_CONFIG = { schema, casing: 'snake_case' } as const;

/** Runs queries: the connection pool or an open transaction. */
export type Database = PgDatabase<
  NodePgQueryResultHKT,
  typeof schema,
  ExtractTablesWithRelations<typeof schema>
>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** A `Database` that owns its pool; `$client.end()` closes it. */
export type PooledDatabase = ReturnType<typeof connectDatabase>;

export function connectDatabase(
  poolConfig: pg.PoolConfig,
  onConnectionError: (error: Error) => void = () => undefined,
) {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...poolConfig });
  // An `error` event without a listener ends the process. The pool listens only on idle clients,
  // so each client gets a listener for the time that it is checked out.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onConnectionError));

  const database = drizzle({ client: pool, ...DRIZZLE_CONFIG });
  // A transaction that sets `lock_timeout` and exceeds it is rolled back and run again.
  database.transaction = async (callback, config) => {
    for (let attemptCount = 1; attemptCount < MAX_TRANSACTION_ATTEMPTS; attemptCount += 1) {
      try {
        return await runTransaction(pool, callback, config);
      } catch (error) {
        if (!isLockTimeout(error)) throw error;
      }
    }
    return runTransaction(pool, callback, config);
  };
  return database;
}

/**
 * Drizzle's own pooled transaction never releases a client on which BEGIN fails, so restarts of
 * PostgreSQL under load would exhaust the pool.
 */
async function runTransaction<Result>(
  pool: pg.Pool,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const result = await drizzle({ client, ...DRIZZLE_CONFIG }).transaction(callback, config);
    client.release();
    return result;
  } catch (error) {
    // After a client-side timeout the transaction may still be open, so the client is not reused.
    const shouldDestroy = isDatabaseUnavailable(error) && !isLockTimeout(error);
    client.release(shouldDestroy);
    throw error;
  }
}

export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

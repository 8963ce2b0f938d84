import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { ExtractTablesWithRelations } from 'drizzle-orm';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { isDatabaseUnavailable } from './database-errors.js';
import * as schema from './schema/index.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const CONNECTION_TIMEOUT_MS = 4000;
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
  // Drizzle's own pooled transaction never releases a client on which BEGIN fails, so restarts of
  // PostgreSQL under load would exhaust the pool.
  database.transaction = async (callback, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle({ client, ...DRIZZLE_CONFIG }).transaction(callback, config);
      client.release();
      return result;
    } catch (error) {
      // After a timeout the transaction may still be open, so the client must not be reused.
      const shouldDestroy = isDatabaseUnavailable(error);
      client.release(shouldDestroy);
      throw error;
    }
  };
  return database;
}

export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

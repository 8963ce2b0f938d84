import { inject } from 'vitest';
import { connectDatabase } from '../../src/database/database.js';
import { cloneDatabase } from './postgres.js';

/** Creates an empty, migrated database. The caller must call `drop`. */
export async function createTestDatabase() {
  const clone = await cloneDatabase(inject('templateDatabaseName'));
  const database = connectDatabase({ connectionString: clone.url, max: 4 });
  return {
    url: clone.url,
    database,
    async drop() {
      await database.$client.end();
      await clone.drop();
    },
  };
}

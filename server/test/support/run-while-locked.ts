import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { Database, Transaction } from '../../src/database/database.js';

/**
 * Forces one order of a race: runs `takeLocks` in a transaction, starts `sendRequest`, and commits
 * only once that request waits for a lock. Returns the request's result.
 */
export async function runWhileLocked<Result>(
  database: Database,
  takeLocks: (transaction: Transaction) => Promise<unknown>,
  sendRequest: () => Promise<Result>,
) {
  async function hasBlockedQuery() {
    const { rows } = await database.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
    return rows.length > 0;
  }
  const { pendingResult } = await database.transaction(async (transaction) => {
    await takeLocks(transaction);
    const pendingResult = sendRequest();
    await vi.waitUntil(hasBlockedQuery, { timeout: 30_000, interval: 10 });
    return { pendingResult };
  });
  return pendingResult;
}

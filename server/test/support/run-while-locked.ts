import type { Database, Transaction } from '../../src/database/database.js';
import { waitForBlockedQueries } from './vote-fixtures.js';

/**
 * Forces one order of a race: runs `takeLocks` in a transaction, starts `sendRequest`, and commits
 * only once that request waits for a lock. Returns the request's result.
 */
export async function runWhileLocked<Result>(
  database: Database,
  takeLocks: (transaction: Transaction) => Promise<unknown>,
  sendRequest: () => Promise<Result>,
) {
  const { pendingResult } = await database.transaction(async (transaction) => {
    await takeLocks(transaction);
    const pendingResult = sendRequest();
    await waitForBlockedQueries(database);
    return { pendingResult };
  });
  return pendingResult;
}

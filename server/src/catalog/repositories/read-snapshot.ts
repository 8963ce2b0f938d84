import type { Database, Transaction } from '../../database/database.js';

/** Every query of `read` sees the same committed state, whatever is edited meanwhile. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

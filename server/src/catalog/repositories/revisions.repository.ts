import { desc, eq, gt } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database.js';
import { catalogRevision, deletions, revisionTokens } from '../../database/schema/index.js';

/** The state of every database before its first edit. */
const INITIAL_REVISION = { revision: 0, token: '00000000-0000-0000-0000-000000000000' };

/** Returns the current revision, and blocks other edits until `transaction` ends. */
export async function lockRevision(transaction: Transaction): Promise<number> {
  const [row] = await transaction
    .insert(catalogRevision)
    .values({ revision: INITIAL_REVISION.revision })
    .onConflictDoUpdate({ target: catalogRevision.id, set: { id: true } })
    .returning();
  if (!row) throw new Error('The upsert into catalog_revision returned no row.');
  return row.revision;
}

export async function storeRevision(transaction: Transaction, revision: number): Promise<void> {
  await transaction.update(catalogRevision).set({ revision });
  await transaction.insert(revisionTokens).values({ revision });
}

export async function getLatestToken(database: Database): Promise<string> {
  const row = await database.query.revisionTokens.findFirst({
    orderBy: desc(revisionTokens.revision),
  });
  return (row ?? INITIAL_REVISION).token;
}

export async function findRevision(database: Database, token: string): Promise<number | undefined> {
  if (token === INITIAL_REVISION.token) return INITIAL_REVISION.revision;
  const row = await database.query.revisionTokens.findFirst({
    where: eq(revisionTokens.token, token),
  });
  return row?.revision;
}

export async function insertDeletion(database: Database, id: string, revision: number) {
  await database
    .insert(deletions)
    .values({ id, revision })
    .onConflictDoUpdate({ target: deletions.id, set: { revision } });
}

export async function isIdDeleted(database: Database, id: string): Promise<boolean> {
  return (await database.$count(deletions, eq(deletions.id, id))) > 0;
}

export async function listDeletedIds(database: Database, afterRevision: number): Promise<string[]> {
  const rows = await database.select().from(deletions).where(gt(deletions.revision, afterRevision));
  return rows.map((row) => row.id);
}

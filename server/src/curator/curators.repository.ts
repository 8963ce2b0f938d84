import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { users } from '../database/schema/index.js';

/** Undefined if the user does not exist. */
export async function findCuratorFlag(database: Database, userId: string) {
  const user = await database.query.users.findFirst({
    columns: { isCurator: true },
    where: eq(users.id, userId),
  });
  return user?.isCurator;
}

/** Creates the account if `email` has none. */
export async function grantCurator(database: Database, email: string): Promise<void> {
  await database
    .insert(users)
    .values({ email, isCurator: true })
    .onConflictDoUpdate({ target: users.email, set: { isCurator: true } });
}

/** Returns false if `email` has no account. */
export async function revokeCurator(database: Database, email: string): Promise<boolean> {
  const { rowCount } = await database
    .update(users)
    .set({ isCurator: false })
    .where(eq(users.email, email));
  return rowCount === 1;
}

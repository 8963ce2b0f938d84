import { and, eq, gt, notExists, notInArray } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { concepts, dilemmas } from '../../database/schema/index.js';

export type Concept = typeof concepts.$inferSelect;

export function listConcepts(database: Database, afterRevision?: number): Promise<Concept[]> {
  return database.query.concepts.findMany({
    where: afterRevision === undefined ? undefined : gt(concepts.revision, afterRevision),
    orderBy: concepts.slug,
  });
}

export async function hasConcept(database: Database, id: string): Promise<boolean> {
  return (await database.$count(concepts, eq(concepts.id, id))) > 0;
}

export async function upsertConcept(database: Database, concept: Omit<Concept, 'id'>) {
  await database
    .insert(concepts)
    .values(concept)
    .onConflictDoUpdate({ target: concepts.slug, set: concept });
}

/** Deletes and returns the concepts that are outside `retainedSlugs` and that no dilemma uses. */
export function deleteUnusedConcepts(
  database: Database,
  retainedSlugs: string[],
): Promise<Concept[]> {
  const usages = database.select().from(dilemmas).where(eq(dilemmas.conceptId, concepts.id));
  return database
    .delete(concepts)
    .where(and(notInArray(concepts.slug, retainedSlugs), notExists(usages)))
    .returning();
}

import { eq, notExists } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { posters, titles } from '../database/schema/index.js';
import type { PosterSize } from './poster-url.js';

export type Poster = typeof posters.$inferSelect;

export async function findPosterImage(
  database: Database,
  id: string,
  size: PosterSize,
): Promise<Buffer | undefined> {
  const [row] = await database
    .select({ image: size === 'large' ? posters.largeImage : posters.gridImage })
    .from(posters)
    .where(eq(posters.id, id));
  return row?.image;
}

/** The images of an existing id are kept, since clients cache its URLs indefinitely. */
export async function upsertPoster(database: Database, poster: Poster): Promise<void> {
  await database
    .insert(posters)
    .values(poster)
    .onConflictDoUpdate({ target: posters.id, set: { sourceHash: poster.sourceHash } });
}

export async function deleteUnusedPosters(database: Database): Promise<void> {
  const usages = database.select().from(titles).where(eq(titles.posterId, posters.id));
  await database.delete(posters).where(notExists(usages));
}

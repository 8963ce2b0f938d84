import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { titles, titleTags } from '../../database/schema/index.js';

export type Title = typeof titles.$inferSelect & {
  tags: Omit<typeof titleTags.$inferSelect, 'titleId'>[];
  poster: { sourceHash: string; thumbhash: string } | null;
};

/** A position in the order (revision, id). Without `id`, the end of that revision. */
export interface TitlePosition {
  revision: number;
  id?: string;
}

function queryTitles(database: Database, where?: SQL, limit?: number): Promise<Title[]> {
  return database.query.titles.findMany({
    where,
    limit,
    orderBy: [titles.revision, titles.id],
    with: {
      tags: { columns: { titleId: false }, orderBy: titleTags.axis },
      poster: { columns: { sourceHash: true, thumbhash: true } },
    },
  });
}

export function listTitles(database: Database): Promise<Title[]> {
  return queryTitles(database);
}

export async function findTitle(database: Database, id: string): Promise<Title | undefined> {
  const [title] = await queryTitles(database, eq(titles.id, id));
  return title;
}

export function listNonDraftTitles(database: Database, limit: number, after?: TitlePosition) {
  const filter = and(ne(titles.status, 'draft'), after && createPositionFilter(after));
  return queryTitles(database, filter, limit);
}

function createPositionFilter({ revision, id }: TitlePosition): SQL {
  return id === undefined
    ? gt(titles.revision, revision)
    : sql`(${titles.revision}, ${titles.id}) > (${revision}, ${id})`;
}

export async function upsertTitle(database: Database, title: Title): Promise<void> {
  const { id, tags, poster, ...columns } = title;
  await database
    .insert(titles)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: titles.id, set: columns });
  await database.delete(titleTags).where(eq(titleTags.titleId, id));
  if (tags.length > 0) {
    await database.insert(titleTags).values(tags.map((tag) => ({ ...tag, titleId: id })));
  }
}

export async function setTitleRevision(database: Database, id: string, revision: number) {
  await database.update(titles).set({ revision }).where(eq(titles.id, id));
}

export async function setTitlePosterId(database: Database, id: string, posterId: string | null) {
  await database.update(titles).set({ posterId, updatedAt: new Date() }).where(eq(titles.id, id));
}

/** Cascades to the title's tags and dilemmas. */
export async function deleteTitleRow(database: Database, id: string): Promise<void> {
  await database.delete(titles).where(eq(titles.id, id));
}

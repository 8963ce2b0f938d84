import { and, eq, inArray, ne, notInArray, sum, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database.js';
import { dilemmas, options, voteTallies } from '../../database/schema/index.js';

export type Option = Omit<typeof options.$inferSelect, 'dilemmaId' | 'order'>;
/** `options` are in display order. */
export type Dilemma = typeof dilemmas.$inferSelect & { options: Option[] };

/** Selects all dilemmas when empty. */
interface DilemmaFilter {
  id?: string;
  titleId?: string;
}

function createCondition({ id, titleId }: DilemmaFilter): SQL | undefined {
  return and(
    id === undefined ? undefined : eq(dilemmas.id, id),
    titleId === undefined ? undefined : eq(dilemmas.titleId, titleId),
  );
}

function queryDilemmas(database: Database, where: SQL | undefined): Promise<Dilemma[]> {
  return database.query.dilemmas.findMany({
    where,
    orderBy: [dilemmas.titleId, dilemmas.order, dilemmas.slug],
    with: { options: { columns: { dilemmaId: false, order: false }, orderBy: options.order } },
  });
}

export function listDilemmas(database: Database, filter: DilemmaFilter = {}): Promise<Dilemma[]> {
  return queryDilemmas(database, createCondition(filter));
}

export async function findDilemma(database: Database, id: string): Promise<Dilemma | undefined> {
  const [dilemma] = await listDilemmas(database, { id });
  return dilemma;
}

export function listNonDraftDilemmas(database: Database, titleIds: string[]): Promise<Dilemma[]> {
  const condition = and(inArray(dilemmas.titleId, titleIds), ne(dilemmas.status, 'draft'));
  return queryDilemmas(database, condition);
}

/** Vote counts keyed by dilemma `id` or by `titleId`. A key without votes may be absent. */
export async function countVotes(
  database: Database,
  groupBy: 'id' | 'titleId',
  filter: DilemmaFilter = {},
): Promise<Map<string, number>> {
  const rows = await database
    .select({ key: dilemmas[groupBy], voteCount: sum(voteTallies.count).mapWith(Number) })
    .from(dilemmas)
    .innerJoin(voteTallies, eq(voteTallies.dilemmaId, dilemmas.id))
    .where(createCondition(filter))
    .groupBy(dilemmas[groupBy]);
  return new Map(rows.map(({ key, voteCount }) => [key, voteCount]));
}

/** The count includes votes that were in progress, and stays exact until `transaction` ends. */
export async function lockAndCountVotes(
  transaction: Transaction,
  filter: DilemmaFilter,
): Promise<number> {
  await transaction
    .select({ id: dilemmas.id })
    .from(dilemmas)
    .where(createCondition(filter))
    .orderBy(dilemmas.id)
    .for('update');
  const voteCounts = await countVotes(transaction, 'id', filter);
  return [...voteCounts.values()].reduce((total, count) => total + count, 0);
}

/** The updates omit unique columns: setting one takes a lock that blocks concurrent votes. */
export async function upsertDilemma(database: Database, dilemma: Dilemma): Promise<void> {
  const { id, titleId, slug, options: dilemmaOptions, ...columns } = dilemma;
  await database
    .insert(dilemmas)
    .values({ id, titleId, slug, ...columns })
    .onConflictDoUpdate({ target: dilemmas.id, set: columns });
  await replaceOptions(database, id, dilemmaOptions);
}

async function replaceOptions(database: Database, dilemmaId: string, nextOptions: Option[]) {
  const nextIds = nextOptions.map((option) => option.id);
  await database
    .delete(options)
    .where(and(eq(options.dilemmaId, dilemmaId), notInArray(options.id, nextIds)));
  for (const [order, { id, slug, ...columns }] of nextOptions.entries()) {
    await database
      .insert(options)
      .values({ id, dilemmaId, slug, order, ...columns })
      .onConflictDoUpdate({ target: options.id, set: { order, ...columns } });
  }
}

/** Cascades to the dilemma's options and removed votes. */
export async function deleteDilemmaRow(database: Database, id: string): Promise<void> {
  await database.delete(dilemmas).where(eq(dilemmas.id, id));
}

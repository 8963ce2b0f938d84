import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Database } from '../../src/database/database.js';
import {
  dilemmas,
  options,
  titles,
  users,
  votes,
  voteTallies,
} from '../../src/database/schema/index.js';
import { ADD_TO_TALLY } from '../../src/votes/tallies.js';

export async function insertTitle(database: Database, values = {}) {
  const [title] = await database
    .insert(titles)
    .values({ slug: randomUUID(), type: 'film', year: 1999, status: 'published', ...values })
    .returning();
  return title;
}

/** Inserts a dilemma with three options. `weights` applies to the first option. */
export async function insertDilemma(
  database: Database,
  { weights, ...values }: Partial<typeof dilemmas.$inferInsert> & { weights?: object } = {},
) {
  const titleId = values.titleId ?? (await insertTitle(database)).id;
  const [dilemma] = await database
    .insert(dilemmas)
    .values({ slug: randomUUID(), status: 'published', ...values, titleId })
    .returning();
  const optionRows = await database
    .insert(options)
    .values(
      [weights, {}, {}].map((optionWeights, order) => ({
        dilemmaId: dilemma.id,
        slug: `option-${order}`,
        order,
        ...optionWeights,
      })),
    )
    .returning();
  return { id: dilemma.id, titleId, optionIds: optionRows.map((option) => option.id) };
}

type TestDilemma = Awaited<ReturnType<typeof insertDilemma>>;

/** Sends a vote through the API. */
export function putVote(client, dilemma: TestDilemma, optionIndex: number, answeredAt?: string) {
  return client.put(`/votes/${dilemma.id}`, {
    optionId: dilemma.optionIds[optionIndex],
    answeredAt,
  });
}

/** Inserts users with votes and tallies: `voteCounts[i]` of them for option `i`. */
export async function insertVoters(
  database: Database,
  dilemma: TestDilemma,
  voteCounts: number[],
  demographics: typeof users.$inferInsert = {},
) {
  for (const [optionIndex, count] of voteCounts.entries()) {
    if (count === 0) continue;
    const choice = { dilemmaId: dilemma.id, optionId: dilemma.optionIds[optionIndex] };
    const voters = await database.insert(users).values(Array(count).fill(demographics)).returning();
    await database
      .insert(votes)
      .values(voters.map((voter) => ({ ...choice, userId: voter.id, answeredAt: new Date() })));
    await database
      .insert(voteTallies)
      .values({ ...choice, ageBand: 'unknown', country: 'unknown', ...demographics, count })
      .onConflictDoUpdate(ADD_TO_TALLY);
  }
}

/** The dilemma's non-zero tallies, keyed by `<option index> <age band> <country>`. */
export async function readTallies(database: Database, dilemma: TestDilemma) {
  const rows = await database
    .select()
    .from(voteTallies)
    .where(eq(voteTallies.dilemmaId, dilemma.id));
  return Object.fromEntries(
    rows
      .filter((row) => row.count !== 0)
      .map((row) => [
        `${dilemma.optionIds.indexOf(row.optionId)} ${row.ageBand} ${row.country}`,
        row.count,
      ]),
  );
}

export async function waitForBlockedQueries(database: Database, expectedCount = 1) {
  const countBlockedQueries = async () => {
    const { rowCount } = await database.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
    return rowCount;
  };
  await expect.poll(countBlockedQueries, { timeout: 30_000, interval: 5 }).toBe(expectedCount);
}

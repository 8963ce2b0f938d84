import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { voteTallies } from '../database/schema/index.js';
import { UNKNOWN_GROUP_KEY } from '../stats/stats.rules.js';
import type { Demographics } from '../users/users.rules.js';

/** Votes, and the demographics under which they are counted. */
interface Contribution {
  demographics: Demographics;
  votes: readonly { dilemmaId: string; optionId: string | null }[];
}

/** Conflict clause that adds an inserted row's `count` to the stored row's. */
export const ADD_TO_TALLY = {
  target: [voteTallies.dilemmaId, voteTallies.optionId, voteTallies.ageBand, voteTallies.country],
  set: { count: sql`${voteTallies.count} + excluded.count` },
};

/**
 * Without it, the waiting transactions of a suspended instance would acquire the locks in turn,
 * and each would hold them for the idle transaction timeout. A running instance retries.
 */
const SET_LOCK_TIMEOUT = sql`set local lock_timeout = '500 ms'`;

function toTallyRows({ demographics, votes }: Contribution, count: number) {
  return votes
    .filter((vote) => vote.optionId !== null)
    .map((vote) => ({
      dilemma_id: vote.dilemmaId,
      option_id: vote.optionId,
      age_band: demographics.ageBand ?? UNKNOWN_GROUP_KEY,
      country: demographics.country ?? UNKNOWN_GROUP_KEY,
      count,
    }));
}

/**
 * Applies all changes in one statement and in primary-key order, as the vote statement does, so
 * that concurrent writers cannot deadlock. Call it once per transaction, with the users locked.
 */
export async function updateTallies(
  transaction: Transaction,
  { removed, added }: { removed: Contribution[]; added: Contribution[] },
): Promise<void> {
  const rows = [
    ...removed.flatMap((contribution) => toTallyRows(contribution, -1)),
    ...added.flatMap((contribution) => toTallyRows(contribution, 1)),
  ];
  if (rows.length === 0) return;
  await transaction.execute(SET_LOCK_TIMEOUT);
  await transaction
    .insert(voteTallies)
    .select(
      sql`select dilemma_id, option_id, age_band, country, sum(count)
        from json_populate_recordset(null::${voteTallies}, ${JSON.stringify(rows)})
        group by dilemma_id, option_id, age_band, country
        having sum(count) <> 0
        order by dilemma_id, option_id, age_band, country`,
    )
    .onConflictDoUpdate(ADD_TO_TALLY);
}

import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { dilemmas, options, titles, users, votes, voteTallies } from '../database/schema/index.js';
import { UNKNOWN_GROUP_KEY } from '../stats/stats.rules.js';
import { ADD_TO_TALLY } from './tallies.js';

/** Join condition from a dilemma to its title that excludes drafts and keeps retired content. */
export const IS_RELEASED_DILEMMA = and(
  eq(titles.id, dilemmas.titleId),
  ne(titles.status, 'draft'),
  ne(dilemmas.status, 'draft'),
);

/**
 * Writes a vote and its tally changes in one statement, so that no lock is held between round
 * trips. Locks are taken in the order that every writer uses: user, dilemma, vote, tallies.
 *
 * The result has no row for an unknown user, a null `dilemmaId` for an unknown or draft dilemma,
 * and a null `answeredAt` for an option that does not belong to the dilemma.
 */
export function prepareVoteStatement(database: Database) {
  const optionId = sql`${sql.placeholder('optionId')}::uuid`;
  const answeredAt = sql`${sql.placeholder('answeredAt')}::timestamptz`;

  const voter = database.$with('voter').as(
    database
      .select({ id: users.id, ageBand: users.ageBand, country: users.country })
      .from(users)
      .where(eq(users.id, sql.placeholder('userId')))
      .for('no key update'),
  );

  const dilemma = database.$with('dilemma').as(
    database
      .select({ id: dilemmas.id })
      .from(voter)
      .innerJoin(dilemmas, eq(dilemmas.id, sql.placeholder('dilemmaId')))
      .innerJoin(titles, IS_RELEASED_DILEMMA)
      .for('key share', { of: dilemmas }),
  );

  // The conflict clause is `resolveWriteTime` in SQL. It also copies the old option, because it
  // sees the latest committed row, whereas a separate read would see the statement's snapshot.
  const writeTime = sql`coalesce(${answeredAt}, greatest(now(), ${votes.answeredAt} + '1 ms'))`;
  const vote = database.$with('vote').as(
    database
      .insert(votes)
      .select(
        sql`select voter.id, dilemma.id, ${optionId}, null, coalesce(${answeredAt}, now())
          from voter, dilemma
          where ${optionId} is null or exists (
            select from ${options} where id = ${optionId} and dilemma_id = dilemma.id
          )`,
      )
      .onConflictDoUpdate({
        target: [votes.userId, votes.dilemmaId],
        set: {
          previousOptionId: sql`${votes.optionId}`,
          optionId: sql`case when ${writeTime} > ${votes.answeredAt}
            then excluded.option_id else ${votes.optionId} end`,
          answeredAt: sql`greatest(${writeTime}, ${votes.answeredAt})`,
        },
      })
      .returning(),
  );

  const tallyChanges = database.$with('tally_changes').as(
    database
      .insert(voteTallies)
      .select(
        sql`select vote.dilemma_id, delta.option_id,
            coalesce(voter.age_band::text, ${UNKNOWN_GROUP_KEY}),
            coalesce(voter.country, ${UNKNOWN_GROUP_KEY}),
            delta.count
          from voter, vote,
            lateral (values (vote.previous_option_id, -1), (vote.option_id, 1))
              as delta (option_id, count)
          where delta.option_id is not null
            and vote.option_id is distinct from vote.previous_option_id
          order by delta.option_id`,
      )
      .onConflictDoUpdate(ADD_TO_TALLY),
  );

  return database
    .with(voter, dilemma, vote, tallyChanges)
    .select({ dilemmaId: dilemma.id, optionId: vote.optionId, answeredAt: vote.answeredAt })
    .from(voter)
    .leftJoin(dilemma, sql`true`)
    .leftJoin(vote, sql`true`)
    .prepare('write_vote');
}

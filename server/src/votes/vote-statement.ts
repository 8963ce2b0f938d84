import { and, eq, ne, sql } from 'drizzle-orm';
import { bindArray } from '../database/bind-array.js';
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
 * Writes votes and their tally changes in one statement, so that no lock is held between round
 * trips. Every writer locks in this order: user, dilemma, vote, then tallies by primary key.
 * With `lockMode` "skip", a locked user or dilemma counts as not found, so several writes can
 * neither deadlock on them nor delay each other. "wait" is for a single write.
 *
 * The result has a row per write, in order. `isUserFound` and `isDilemmaFound` are false for an
 * unknown user and an unknown or draft dilemma. `answeredAt` is null unless the write was valid.
 */
export function prepareVoteStatement(database: Database, lockMode: 'skip' | 'wait') {
  const lockOption = lockMode === 'skip' ? sql`skip locked` : sql.empty();
  const write = database.$with('write', {}).as(
    sql`select *
      from unnest(
        ${bindArray('userIds', 'uuid')}, ${bindArray('dilemmaIds', 'uuid')},
        ${bindArray('optionIds', 'uuid')}, ${bindArray('answerTimes', 'timestamptz')}
      ) with ordinality as input (user_id, dilemma_id, option_id, answered_at, index)
      left join lateral (
        select true as is_user_found, age_band, country
        from ${users} where id = input.user_id
        for no key update ${lockOption}
      ) as voter on true
      left join lateral (
        select true as is_dilemma_found, input.option_id is null or exists (
          select from ${options} where id = input.option_id and dilemma_id = input.dilemma_id
        ) as is_valid
        from ${dilemmas} join ${titles} on ${IS_RELEASED_DILEMMA}
        where ${dilemmas.id} = input.dilemma_id and voter.is_user_found
        for key share of ${dilemmas} ${lockOption}
      ) as dilemma on true`,
  );

  // The conflict clause is `resolveWriteTime` in SQL. It also copies the old option, because it
  // sees the latest committed row, whereas a separate read would see the statement's snapshot.
  const writeTime = sql`(
    select coalesce(answered_at, greatest(now(), ${votes.answeredAt} + '1 ms')) from write
    where user_id = excluded.user_id and dilemma_id = excluded.dilemma_id
  )`;
  const vote = database.$with('vote').as(
    database
      .insert(votes)
      .select(
        sql`select user_id, dilemma_id, option_id, null, coalesce(answered_at, now())
          from write where is_valid`,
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
  const voteJoinCondition = sql`(write.user_id, write.dilemma_id) = (vote.user_id, vote.dilemma_id)`;

  const tallyChanges = database.$with('tally_changes').as(
    database
      .insert(voteTallies)
      .select(
        sql`select vote.dilemma_id, delta.option_id,
            coalesce(write.age_band::text, ${UNKNOWN_GROUP_KEY}),
            coalesce(write.country, ${UNKNOWN_GROUP_KEY}),
            sum(delta.count)
          from vote join write on ${voteJoinCondition},
            lateral (values (vote.previous_option_id, -1), (vote.option_id, 1))
              as delta (option_id, count)
          where delta.option_id is not null
            and vote.option_id is distinct from vote.previous_option_id
          group by 1, 2, 3, 4
          order by 1, 2, 3, 4`,
      )
      .onConflictDoUpdate(ADD_TO_TALLY),
  );

  return database
    .with(write, vote, tallyChanges)
    .select({
      isUserFound: sql<boolean>`write.is_user_found is true`,
      isDilemmaFound: sql<boolean>`write.is_dilemma_found is true`,
      optionId: vote.optionId,
      answeredAt: vote.answeredAt,
    })
    .from(sql`write`)
    .leftJoin(vote, voteJoinCondition)
    .orderBy(sql`write.index`)
    .prepare(`write_votes_${lockMode}`);
}

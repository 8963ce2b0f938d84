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
 * Writes a batch of votes and their tally changes in one statement, so that no lock is held between
 * round trips. Locks are taken in the order that every writer uses: users, dilemmas, votes and
 * tallies, each by primary key. The statement fails if two valid writes have the same vote row.
 *
 * The result has a row per write, in order. `isUserFound` and `isDilemmaFound` are false for an
 * unknown user and an unknown or draft dilemma. `answeredAt` is null unless the write was valid.
 */
export function prepareVoteStatement(database: Database) {
  const userWrite = database.$with('user_write', {}).as(
    sql`select write.*, voter.*
      from (
        select * from unnest(
          ${bindArray('userIds', 'uuid')}, ${bindArray('dilemmaIds', 'uuid')},
          ${bindArray('optionIds', 'uuid')}, ${bindArray('answerTimes', 'timestamptz')}
        ) with ordinality as write (user_id, dilemma_id, option_id, answered_at, index)
        order by user_id
      ) as write
      left join lateral (
        select true as is_user_found, age_band, country
        from ${users} where id = write.user_id for no key update
      ) as voter on true`,
  );

  const checkedWrite = database.$with('checked_write', {}).as(
    sql`select write.*, dilemma.*
      from (select * from user_write order by dilemma_id) as write
      left join lateral (
        select true as is_dilemma_found, write.option_id is null or exists (
          select from ${options} where id = write.option_id and dilemma_id = write.dilemma_id
        ) as is_valid
        from ${dilemmas} join ${titles} on ${IS_RELEASED_DILEMMA}
        where ${dilemmas.id} = write.dilemma_id and write.is_user_found
        for key share of ${dilemmas}
      ) as dilemma on true`,
  );

  // The conflict clause is `resolveWriteTime` in SQL. It also copies the old option, because it
  // sees the latest committed row, whereas a separate read would see the statement's snapshot.
  const writeTime = sql`(
    select coalesce(answered_at, greatest(now(), ${votes.answeredAt} + '1 ms')) from checked_write
    where is_valid and user_id = excluded.user_id and dilemma_id = excluded.dilemma_id
  )`;
  const vote = database.$with('vote').as(
    database
      .insert(votes)
      .select(
        sql`select user_id, dilemma_id, option_id, null, coalesce(answered_at, now())
          from checked_write where is_valid`,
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
  const isResultOfWrite = sql`write.is_valid
    and (write.user_id, write.dilemma_id) = (vote.user_id, vote.dilemma_id)`;

  const tallyChanges = database.$with('tally_changes').as(
    database
      .insert(voteTallies)
      .select(
        sql`select vote.dilemma_id, delta.option_id,
            coalesce(write.age_band::text, ${UNKNOWN_GROUP_KEY}),
            coalesce(write.country, ${UNKNOWN_GROUP_KEY}),
            sum(delta.count)
          from vote join checked_write as write on ${isResultOfWrite},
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
    .with(userWrite, checkedWrite, vote, tallyChanges)
    .select({
      isUserFound: sql<boolean>`write.is_user_found is true`,
      isDilemmaFound: sql<boolean>`write.is_dilemma_found is true`,
      optionId: vote.optionId,
      answeredAt: vote.answeredAt,
    })
    .from(sql`checked_write as write`)
    .leftJoin(vote, isResultOfWrite)
    .orderBy(sql`write.index`)
    .prepare('write_votes');
}

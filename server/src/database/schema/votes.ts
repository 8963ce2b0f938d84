import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { GroupCounts } from '../../stats/stats.rules.js';
import { users } from './accounts.js';
import { dilemmas, options } from './catalog.js';
import { timestamptz } from './columns.js';

const dilemmaReference = () =>
  uuid()
    .notNull()
    .references(() => dilemmas.id, { onDelete: 'cascade' });

/** Private: a row is served only to its own user. */
export const votes = pgTable(
  'votes',
  {
    /** No cascade: votes are deleted only together with their tally contributions. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    dilemmaId: dilemmaReference(),
    /** Null marks a removed vote. The row stays, so that a delayed request cannot restore it. */
    optionId: uuid().references(() => options.id),
    /** The option before the last write; the vote statement reads it to update the tallies. */
    previousOptionId: uuid(),
    /** Set by the phone; orders concurrent writes. */
    answeredAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.dilemmaId] }),
    index('votes_dilemma_id_index').on(table.dilemmaId),
    index('votes_option_id_index').on(table.optionId),
  ],
);

/** Exact vote counts without user ids. A blank age band or country is stored as 'unknown'. */
export const voteTallies = pgTable(
  'vote_tallies',
  {
    dilemmaId: uuid().notNull(),
    optionId: uuid()
      .notNull()
      .references(() => options.id, { onDelete: 'cascade' }),
    ageBand: text().notNull(),
    country: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.dilemmaId, table.optionId, table.ageBand, table.country] }),
    index('vote_tallies_option_id_index').on(table.optionId),
  ],
);

/**
 * Counts the changes of a dilemma's tallies, so that cached statistics can be checked without
 * summing them. A trigger on `vote_tallies` writes it. Connections use different shards, so that
 * concurrent votes on one dilemma rarely wait for the same row.
 */
export const tallyRevisions = pgTable(
  'tally_revisions',
  {
    dilemmaId: dilemmaReference(),
    shard: smallint().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.dilemmaId, table.shard] })],
);

/** The per-option counts of each group from which published percentages are calculated. */
export const statsSnapshots = pgTable('stats_snapshots', {
  dilemmaId: dilemmaReference().primaryKey(),
  groupCounts: jsonb().$type<GroupCounts>().notNull(),
  /** Compare-and-swap counter: of two concurrent publications, one is stored and served. */
  version: integer().notNull(),
});

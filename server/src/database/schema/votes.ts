import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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

/** The per-option counts of each group from which published percentages are calculated. */
export const statsSnapshots = pgTable('stats_snapshots', {
  dilemmaId: dilemmaReference().primaryKey(),
  groupCounts: jsonb().$type<GroupCounts>().notNull(),
  /** Compare-and-swap counter: of two concurrent publications, one is stored and served. */
  version: integer().notNull(),
});

import { boolean, index, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { AGE_BANDS, LOCALES } from '../../users/users.rules.js';
import { timestamptz } from './columns.js';

export const localeEnum = pgEnum('locale', LOCALES);
export const ageBandEnum = pgEnum('age_band', AGE_BANDS);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-case. Null means that the account is anonymous. */
  email: text().unique(),
  isCurator: boolean().notNull().default(false),
  locale: localeEnum().notNull().default('en'),
  ageBand: ageBandEnum(),
  country: text(),
  demographicsChangedAt: timestamptz(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export type User = typeof users.$inferSelect;

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [index('refresh_tokens_user_id_index').on(table.userId)],
);

/** One row per requested sign-in code. The address and the code are stored as keyed hashes. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: smallint().notNull().default(0),
    /** False while the SMTP delivery is in progress; such a code cannot be verified. */
    isSent: boolean().notNull().default(false),
    isUsed: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index('email_codes_email_hash_index').on(table.emailHash),
    index('email_codes_created_at_index').on(table.createdAt),
  ],
);

import { relations, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { AXES, CONTENT_STATUSES, TITLE_TYPES } from '../../catalog/content.rules.js';
import { users } from './accounts.js';
import { timestamptz } from './columns.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Absent text is stored as '', never as null. */
const optionalText = () => text().notNull().default('');

export const contentStatusEnum = pgEnum('content_status', CONTENT_STATUSES);
export const titleTypeEnum = pgEnum('title_type', TITLE_TYPES);
export const axisEnum = pgEnum('axis', AXES);

/** At most one row. Each edit increments `revision` inside its own transaction. */
export const catalogRevision = pgTable(
  'catalog_revision',
  {
    id: boolean().primaryKey().default(true),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [check('catalog_revision_single_row', sql`${table.id}`)],
);

/**
 * A cursor names its revision by a random token. Another database, or this one after a restore,
 * reuses revision numbers for different content, but never a token.
 */
export const revisionTokens = pgTable('revision_tokens', {
  revision: bigint({ mode: 'number' }).primaryKey(),
  token: uuid().notNull().unique().defaultRandom(),
});

/** Ids of deleted titles, dilemmas and concepts, for incremental catalog syncs. */
export const deletions = pgTable(
  'deletions',
  {
    id: uuid().primaryKey(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index('deletions_revision_index').on(table.revision)],
);

export const concepts = pgTable('concepts', {
  id: uuid().primaryKey().defaultRandom(),
  slug: text().notNull().unique(),
  nameEn: text().notNull(),
  nameRu: text().notNull(),
  explanationEn: text().notNull(),
  explanationRu: text().notNull(),
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

export const posters = pgTable('posters', {
  /** Hash of `largeImage`, from which `gridImage` and `thumbhash` are derived. */
  id: text().primaryKey(),
  /** Hash of the uploaded or imported file, so that an unchanged file is not rendered again. */
  sourceHash: text().notNull(),
  gridImage: bytea().notNull(),
  largeImage: bytea().notNull(),
  thumbhash: text().notNull(),
});

export const titles = pgTable(
  'titles',
  {
    id: uuid().primaryKey().defaultRandom(),
    slug: text().notNull().unique(),
    type: titleTypeEnum().notNull().default('film'),
    nameEn: optionalText(),
    nameRu: optionalText(),
    year: smallint(),
    synopsisEn: optionalText(),
    synopsisRu: optionalText(),
    isPsychologyThemed: boolean().notNull().default(false),
    posterId: text().references(() => posters.id),
    status: contentStatusEnum().notNull().default('draft'),
    version: integer().notNull().default(1),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [index('titles_revision_index').on(table.revision, table.id)],
);

export const titleTags = pgTable(
  'title_tags',
  {
    titleId: uuid()
      .notNull()
      .references(() => titles.id, { onDelete: 'cascade' }),
    axis: axisEnum().notNull(),
    direction: smallint().$type<-1 | 1>().notNull(),
    strength: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.titleId, table.axis, table.direction] })],
);

/**
 * Every vote write holds FOR KEY SHARE on its dilemma. Code that deletes a dilemma or changes its
 * set of options must lock the row FOR UPDATE (several rows in id order) before it counts votes.
 */
export const dilemmas = pgTable(
  'dilemmas',
  {
    id: uuid().primaryKey().defaultRandom(),
    titleId: uuid()
      .notNull()
      .references(() => titles.id, { onDelete: 'cascade' }),
    slug: text().notNull(),
    order: integer().notNull().default(0),
    headingEn: optionalText(),
    headingRu: optionalText(),
    characterNameEn: optionalText(),
    characterNameRu: optionalText(),
    setupEn: optionalText(),
    setupRu: optionalText(),
    outcomeEn: optionalText(),
    outcomeRu: optionalText(),
    discussionQuestionEn: optionalText(),
    discussionQuestionRu: optionalText(),
    characterOptionId: uuid(),
    conceptId: uuid().references(() => concepts.id, { onDelete: 'set null' }),
    seasonNumber: smallint(),
    spoiler: boolean().notNull().default(true),
    status: contentStatusEnum().notNull().default('draft'),
    version: integer().notNull().default(1),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [unique('dilemmas_title_id_slug_unique').on(table.titleId, table.slug)],
);

export const options = pgTable(
  'options',
  {
    id: uuid().primaryKey().defaultRandom(),
    dilemmaId: uuid()
      .notNull()
      .references(() => dilemmas.id, { onDelete: 'cascade' }),
    slug: text().notNull(),
    order: smallint().notNull(),
    textEn: optionalText(),
    textRu: optionalText(),
    wPragIdeal: smallint().notNull().default(0),
    wIndColl: smallint().notNull().default(0),
    wTruthMercy: smallint().notNull().default(0),
  },
  (table) => [unique('options_dilemma_id_slug_unique').on(table.dilemmaId, table.slug)],
);

export const titleRelations = relations(titles, ({ many, one }) => ({
  tags: many(titleTags),
  poster: one(posters, { fields: [titles.posterId], references: [posters.id] }),
}));

export const titleTagRelations = relations(titleTags, ({ one }) => ({
  title: one(titles, { fields: [titleTags.titleId], references: [titles.id] }),
}));

export const dilemmaRelations = relations(dilemmas, ({ many }) => ({ options: many(options) }));

export const optionRelations = relations(options, ({ one }) => ({
  dilemma: one(dilemmas, { fields: [options.dilemmaId], references: [dilemmas.id] }),
}));

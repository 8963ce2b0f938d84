import { sql } from 'drizzle-orm';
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
import { users } from './accounts.js';
import { timestamptz } from './columns.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Absent text is stored as '', never as null. */
const optionalText = () => text().notNull().default('');

export const contentStatusEnum = pgEnum('content_status', ['draft', 'published', 'retired']);
export const titleTypeEnum = pgEnum('title_type', ['film', 'series']);
export const axisEnum = pgEnum('axis', ['pragIdeal', 'indColl', 'truthMercy']);

/** At most one row. Each edit increments `revision` inside its own transaction. */
export const catalogRevision = pgTable(
  'catalog_revision',
  {
    id: boolean().primaryKey().default(true),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [check('catalog_revision_single_row', sql`${table.id}`)],
);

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
  /** Hash of the source image, which makes poster URLs immutable. */
  id: text().primaryKey(),
  gridImage: bytea().notNull(),
  largeImage: bytea().notNull(),
  thumbhash: text().notNull(),
  createdAt: timestamptz().notNull().defaultNow(),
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

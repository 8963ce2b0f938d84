import { z } from 'zod';
import { idSchema, timestampSchema } from '../validation/common.schemas.js';
import { TITLE_TYPES } from './content.rules.js';

const nonDraftStatusSchema = z.enum(['published', 'retired']);

export const catalogTitleSchema = z
  .object({
    id: idSchema,
    type: z.enum(TITLE_TYPES),
    nameEn: z.string(),
    nameRu: z.string(),
    year: z.int(),
    synopsisEn: z.string(),
    synopsisRu: z.string(),
    posterUrl: z.string().nullable().describe('Relative URL of the large poster.'),
    posterGridUrl: z.string().nullable().describe('Relative URL of the grid poster.'),
    posterThumbhash: z.string().nullable().describe('ThumbHash placeholder in base64.'),
    isPsychologyThemed: z.boolean(),
    status: nonDraftStatusSchema.describe('A retired title hides all its dilemmas.'),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'CatalogTitle' });

const catalogOptionSchema = z
  .object({
    id: idSchema,
    order: z.int(),
    textEn: z.string(),
    textRu: z.string(),
    wPragIdeal: z.int(),
    wIndColl: z.int(),
    wTruthMercy: z.int(),
  })
  .meta({ id: 'CatalogOption' });

export const catalogDilemmaSchema = z
  .object({
    id: idSchema,
    titleId: idSchema,
    status: nonDraftStatusSchema,
    version: z.int(),
    order: z.int(),
    spoiler: z.boolean(),
    seasonNumber: z.int().nullable(),
    setupEn: z.string(),
    setupRu: z.string(),
    headingEn: z.string(),
    headingRu: z.string(),
    characterNameEn: z.string(),
    characterNameRu: z.string(),
    outcomeEn: z.string(),
    outcomeRu: z.string(),
    discussionQuestionEn: z.string(),
    discussionQuestionRu: z.string(),
    characterOptionId: idSchema.nullable(),
    conceptId: idSchema.nullable(),
    options: z.array(catalogOptionSchema),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'CatalogDilemma', description: 'Absent text is an empty string.' });

const conceptSchema = z
  .object({
    id: idSchema,
    nameEn: z.string(),
    nameRu: z.string(),
    explanationEn: z.string(),
    explanationRu: z.string(),
  })
  .meta({ id: 'Concept' });

export const catalogPageSchema = z
  .object({
    cursor: z.string().describe('Opaque. Pass it as `since` in the next request.'),
    hasMore: z.boolean(),
    isFullSync: z.boolean().describe('True only on the first page of a sync from nothing.'),
    titles: z.array(catalogTitleSchema),
    dilemmas: z.array(catalogDilemmaSchema).describe('All non-draft dilemmas of `titles`.'),
    concepts: z.array(conceptSchema),
    deletedIds: z.array(idSchema).describe('Ids of deleted titles, dilemmas and concepts.'),
  })
  .meta({ id: 'CatalogPage' });

export const catalogQuerySchema = z.object({
  since: z.string().optional().describe('An absent or unrecognised cursor starts a full sync.'),
});

export type CatalogTitle = z.infer<typeof catalogTitleSchema>;
export type CatalogDilemma = z.infer<typeof catalogDilemmaSchema>;
export type CatalogPage = z.infer<typeof catalogPageSchema>;

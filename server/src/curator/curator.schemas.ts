import { z } from 'zod';
import { catalogDilemmaSchema, catalogTitleSchema } from '../catalog/catalog.schemas.js';
import {
  AXES,
  CONTENT_STATUSES,
  INTEGER_RANGES,
  MAX_TEXT_LENGTHS,
  sortTags,
  TITLE_TYPES,
} from '../catalog/content.rules.js';
import {
  createRangeSchema,
  createTextSchema,
  rejectDuplicates,
} from '../catalog/content.schemas.js';
import { idSchema } from '../validation/common.schemas.js';

const statusSchema = z.enum(CONTENT_STATUSES).meta({ id: 'ContentStatus' });

const tagSchema = z
  .object({
    axis: z.enum(AXES),
    direction: z.literal([-1, 1]),
    strength: createRangeSchema(INTEGER_RANGES.tagStrength),
  })
  .meta({ id: 'TitleTag' });

const missingFieldSchema = z
  .object({
    field: z.string().describe('Dotted path, such as `setupRu` or `options.1.weights`.'),
    code: z.enum(['required', 'tooFewOptions', 'allWeightsZero']),
  })
  .meta({ id: 'MissingField' });

const curatorFields = {
  status: statusSchema,
  version: z.int().describe('Unchanged by a change of status or poster alone.'),
  voteCount: z.int(),
  missingFields: z.array(missingFieldSchema).describe('What a draft lacks for publishing.'),
};

export const curatorTitleSchema = catalogTitleSchema
  .extend({ year: z.int().nullable(), tags: z.array(tagSchema), ...curatorFields })
  .meta({ id: 'CuratorTitle' });

export const curatorDilemmaSchema = catalogDilemmaSchema
  .extend(curatorFields)
  .meta({ id: 'CuratorDilemma' });

const clientIdSchema = idSchema
  .optional()
  .describe('Client-generated. A repeated request with this id is an update of version 1.');

const expectedVersionSchema = z
  .int()
  .optional()
  .describe('The version that was edited. Any other than the stored one gets 409 `staleVersion`.');

const UPDATE_DESCRIPTION = 'An omitted field keeps its stored value.';

const titleFieldsSchema = z
  .object({
    status: statusSchema,
    type: z.enum(TITLE_TYPES),
    nameEn: createTextSchema(MAX_TEXT_LENGTHS.name),
    nameRu: createTextSchema(MAX_TEXT_LENGTHS.name),
    year: createRangeSchema(INTEGER_RANGES.year).nullable(),
    synopsisEn: createTextSchema(MAX_TEXT_LENGTHS.synopsis),
    synopsisRu: createTextSchema(MAX_TEXT_LENGTHS.synopsis),
    isPsychologyThemed: z.boolean(),
    tags: z
      .array(tagSchema)
      .max(AXES.length)
      .superRefine(rejectDuplicates('axis'))
      .transform(sortTags)
      .describe('At most one tag per axis.'),
  })
  .partial();

export const createTitleSchema = titleFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'CreateTitleRequest' });

export const updateTitleSchema = titleFieldsSchema
  .extend({ version: expectedVersionSchema })
  .meta({ id: 'UpdateTitleRequest', description: UPDATE_DESCRIPTION });

const optionTextSchema = createTextSchema(MAX_TEXT_LENGTHS.optionText).default('');
const weightSchema = createRangeSchema(INTEGER_RANGES.weight).default(0);

const optionInputSchema = z
  .object({
    id: idSchema.optional().describe('Identifies a stored option. The server assigns new ids.'),
    textEn: optionTextSchema,
    textRu: optionTextSchema,
    wPragIdeal: weightSchema,
    wIndColl: weightSchema,
    wTruthMercy: weightSchema,
  })
  .meta({ id: 'OptionInput' });

const dilemmaFieldsSchema = z
  .object({
    titleId: idSchema.describe('Cannot change after creation.'),
    status: statusSchema,
    order: createRangeSchema(INTEGER_RANGES.order).describe('By default, last in its title.'),
    spoiler: z.boolean(),
    seasonNumber: createRangeSchema(INTEGER_RANGES.seasonNumber).nullable(),
    setupEn: createTextSchema(MAX_TEXT_LENGTHS.setup),
    setupRu: createTextSchema(MAX_TEXT_LENGTHS.setup),
    headingEn: createTextSchema(MAX_TEXT_LENGTHS.heading),
    headingRu: createTextSchema(MAX_TEXT_LENGTHS.heading),
    characterNameEn: createTextSchema(MAX_TEXT_LENGTHS.characterName),
    characterNameRu: createTextSchema(MAX_TEXT_LENGTHS.characterName),
    outcomeEn: createTextSchema(MAX_TEXT_LENGTHS.outcome),
    outcomeRu: createTextSchema(MAX_TEXT_LENGTHS.outcome),
    discussionQuestionEn: createTextSchema(MAX_TEXT_LENGTHS.discussionQuestion),
    discussionQuestionRu: createTextSchema(MAX_TEXT_LENGTHS.discussionQuestion),
    conceptId: idSchema.nullable(),
    options: z
      .array(optionInputSchema)
      .max(INTEGER_RANGES.optionCount.max)
      .superRefine(rejectDuplicates('id'))
      .describe('All options, in display order.'),
    characterOptionId: idSchema.nullable(),
    characterOptionIndex: z
      .int()
      .min(0)
      .nullable()
      .describe('Index into `options`, which may have no ids yet. Overrides `characterOptionId`.'),
  })
  .partial();

export const createDilemmaSchema = dilemmaFieldsSchema
  .extend({ id: clientIdSchema, titleId: idSchema })
  .meta({ id: 'CreateDilemmaRequest' });

export const updateDilemmaSchema = dilemmaFieldsSchema
  .extend({ version: expectedVersionSchema })
  .meta({ id: 'UpdateDilemmaRequest', description: UPDATE_DESCRIPTION });

export const dilemmaQuerySchema = z.object({ titleId: idSchema.optional() });

export type CuratorTitle = z.infer<typeof curatorTitleSchema>;
export type CuratorDilemma = z.infer<typeof curatorDilemmaSchema>;
export type CreateTitleRequest = z.infer<typeof createTitleSchema>;
export type UpdateTitleRequest = z.infer<typeof updateTitleSchema>;
export type OptionInput = z.infer<typeof optionInputSchema>;
export type DilemmaFields = z.infer<typeof dilemmaFieldsSchema>;
export type CreateDilemmaRequest = z.infer<typeof createDilemmaSchema>;
export type UpdateDilemmaRequest = z.infer<typeof updateDilemmaSchema>;
export type DilemmaQuery = z.infer<typeof dilemmaQuerySchema>;

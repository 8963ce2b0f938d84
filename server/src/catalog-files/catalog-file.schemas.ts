import { z } from 'zod';
import {
  AXES,
  CONTENT_STATUSES,
  type ContentStatus,
  INTEGER_RANGES,
  MAX_TEXT_LENGTHS,
  TITLE_TYPES,
} from '../catalog/content.rules.js';
import {
  createRangeSchema,
  createTextSchema,
  rejectDuplicates,
} from '../catalog/content.schemas.js';

// The YAML parser yields only strings and nulls, so that the names 1917 and 007 stay text.
// These schemas convert each scalar to the type of its field.

const MAX_SLUG_LENGTH = 100;

export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_SLUG_LENGTH)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a slug: Latin letters and digits joined by hyphens');

const booleanSchema = z.string().trim().pipe(z.stringbool());

const integerSchema = z
  .string()
  .trim()
  .regex(/^[+-]?\d+$/, {
    error: (issue) => `Expected an integer, received "${String(issue.input)}"`,
  })
  // Adding 0 turns -0 into 0.
  .transform((digits) => Number(digits) + 0);

function createIntegerSchema(range: { min: number; max: number }) {
  return integerSchema.pipe(createRangeSchema(range));
}

function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return z
    .string()
    .trim()
    .transform((text) => values.find((value) => value.toLowerCase() === text.toLowerCase()))
    .pipe(z.enum(values));
}

/** A key that is absent or has no value is parsed as `defaultInput`. */
function applyDefault<Schema extends z.ZodType>(schema: Schema, defaultInput: unknown) {
  return z.preprocess((input) => input ?? defaultInput, schema).prefault(defaultInput);
}

function allowAbsent<Schema extends z.ZodType>(schema: Schema) {
  return applyDefault(schema.nullable(), null);
}

function createTranslationsSchema(maxLength: number) {
  const textSchema = applyDefault(createTextSchema(maxLength), '');
  return applyDefault(z.strictObject({ en: textSchema, ru: textSchema }), {});
}

const statusSchema = createEnumSchema(CONTENT_STATUSES);
const weightSchema = applyDefault(createIntegerSchema(INTEGER_RANGES.weight), '0');

const optionSchema = z.strictObject({
  slug: slugSchema,
  text: createTranslationsSchema(MAX_TEXT_LENGTHS.optionText),
  weights: applyDefault(
    z.strictObject({ pragIdeal: weightSchema, indColl: weightSchema, truthMercy: weightSchema }),
    {},
  ),
  isCharacterChoice: applyDefault(booleanSchema, 'false'),
});

const dilemmaSchema = z.strictObject({
  slug: slugSchema,
  status: allowAbsent(statusSchema),
  order: allowAbsent(createIntegerSchema(INTEGER_RANGES.order)),
  heading: createTranslationsSchema(MAX_TEXT_LENGTHS.heading),
  characterName: createTranslationsSchema(MAX_TEXT_LENGTHS.characterName),
  spoiler: applyDefault(booleanSchema, 'true'),
  seasonNumber: allowAbsent(createIntegerSchema(INTEGER_RANGES.seasonNumber)),
  concept: allowAbsent(slugSchema),
  setup: createTranslationsSchema(MAX_TEXT_LENGTHS.setup),
  options: applyDefault(
    z
      .array(optionSchema)
      .max(INTEGER_RANGES.optionCount.max)
      .superRefine(rejectDuplicates('slug'))
      .superRefine(rejectDuplicates('isCharacterChoice')),
    [],
  ),
  outcome: createTranslationsSchema(MAX_TEXT_LENGTHS.outcome),
  discussionQuestion: createTranslationsSchema(MAX_TEXT_LENGTHS.discussionQuestion),
});

const tagSchema = z.strictObject({
  axis: createEnumSchema(AXES),
  direction: integerSchema.pipe(z.literal([-1, 1])),
  strength: createIntegerSchema(INTEGER_RANGES.tagStrength),
});

/** A published dilemma would publish its draft title. */
export function getDefaultDilemmaStatus(titleStatus: ContentStatus | null): ContentStatus {
  return titleStatus === 'draft' ? 'draft' : 'published';
}

/** `declaredStatus` is null where the file omits the key; `status` is then that of new content. */
export const titleFileSchema = z
  .strictObject({
    status: allowAbsent(statusSchema),
    type: createEnumSchema(TITLE_TYPES),
    year: allowAbsent(createIntegerSchema(INTEGER_RANGES.year)),
    name: createTranslationsSchema(MAX_TEXT_LENGTHS.name),
    synopsis: createTranslationsSchema(MAX_TEXT_LENGTHS.synopsis),
    isPsychologyThemed: applyDefault(booleanSchema, 'false'),
    tags: applyDefault(z.array(tagSchema).superRefine(rejectDuplicates('axis')), []),
    dilemmas: applyDefault(z.array(dilemmaSchema).superRefine(rejectDuplicates('slug')), []),
  })
  .transform((title) => ({
    ...title,
    declaredStatus: title.status,
    status: title.status ?? 'published',
    dilemmas: title.dilemmas.map((dilemma, index) => ({
      ...dilemma,
      /** Path of this dilemma in its file, for error messages. */
      field: `dilemmas.${index}`,
      order: dilemma.order ?? index,
      declaredStatus: dilemma.status,
      status: dilemma.status ?? getDefaultDilemmaStatus(title.status),
    })),
  }));

export const conceptsFileSchema = applyDefault(
  z
    .array(
      z.strictObject({
        slug: slugSchema,
        name: createTranslationsSchema(MAX_TEXT_LENGTHS.conceptName),
        explanation: createTranslationsSchema(MAX_TEXT_LENGTHS.conceptExplanation),
      }),
    )
    .superRefine(rejectDuplicates('slug')),
  [],
);

export type TitleEntry = z.output<typeof titleFileSchema>;
export type DilemmaEntry = TitleEntry['dilemmas'][number];
export type OptionEntry = DilemmaEntry['options'][number];
export type ConceptEntry = z.output<typeof conceptsFileSchema>[number];
export type Translations = TitleEntry['name'];

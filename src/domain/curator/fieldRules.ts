import * as yup from 'yup';

// The message of each rule is an error code, as in the `fieldErrors` of a 422 response.

/** Applies to both languages. `text` is the text of an option. */
export const MAX_TEXT_LENGTHS = {
  name: 120,
  synopsis: 1000,
  setup: 1500,
  heading: 60,
  characterName: 80,
  outcome: 1000,
  discussionQuestion: 300,
  text: 300,
} as const;

/** Inclusive bounds. */
export const INTEGER_RANGES = {
  year: { min: 1888, max: 2100 },
  seasonNumber: { min: 1, max: 100 },
  order: { min: 0, max: 9999 },
} as const;

export const OPTION_COUNT_RANGE = { min: 2, max: 4 } as const;
export const WEIGHTS = [-2, -1, 0, 1, 2] as const;
export const TAG_STRENGTHS = [1, 2, 3] as const;

export type TextFieldName = keyof typeof MAX_TEXT_LENGTHS;
export type IntegerFieldName = keyof typeof INTEGER_RANGES;

export interface ValidationContext {
  /** True when the save leaves the content a draft, which may be incomplete. */
  isDraft: boolean;
}

export function createTextSchema(field: TextFieldName) {
  return yup.string().defined().trim().max(MAX_TEXT_LENGTHS[field], 'tooLong');
}

/** An integer as typed. An empty text is valid. */
export function createIntegerSchema(field: IntegerFieldName) {
  const { min, max } = INTEGER_RANGES[field];
  const isInRange = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return yup
    .string()
    .defined()
    .trim()
    .test('range', 'outOfRange', (text) => text === '' || isInRange(text));
}

export function requireUnlessDraft(schema: yup.StringSchema<string>) {
  return schema.when('$isDraft', { is: false, then: (base) => base.required('required') });
}

export const axisValuesSchema = yup.object({
  pragIdeal: yup.number().defined(),
  indColl: yup.number().defined(),
  truthMercy: yup.number().defined(),
});

/** Returns null unless `text` is a non-negative integer. */
export function parseInteger(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : null;
}

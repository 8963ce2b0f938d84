// The app's fake server imports this file, so it has no imports of its own.

export const CONTENT_STATUSES = ['draft', 'published', 'retired'] as const;
export const TITLE_TYPES = ['film', 'series'] as const;
export const AXES = ['pragIdeal', 'indColl', 'truthMercy'] as const;

export type ContentStatus = (typeof CONTENT_STATUSES)[number];
export type Axis = (typeof AXES)[number];

/** Maximum length of each text field, the same in both languages. */
export const MAX_TEXT_LENGTHS = {
  name: 120,
  synopsis: 1000,
  setup: 1500,
  heading: 60,
  characterName: 80,
  outcome: 1000,
  discussionQuestion: 300,
  optionText: 300,
  conceptName: 80,
  conceptExplanation: 1000,
} as const;

/** Inclusive bounds. */
export const INTEGER_RANGES = {
  year: { min: 1888, max: 2100 },
  seasonNumber: { min: 1, max: 100 },
  order: { min: 0, max: 9999 },
  weight: { min: -2, max: 2 },
  tagStrength: { min: 1, max: 3 },
  optionCount: { min: 2, max: 4 },
} as const;

export interface ContentFieldError {
  /** Dot-separated path, such as `setupRu` or `options.1.textEn`. */
  field: string;
  code: 'required' | 'too_few_options' | 'all_weights_zero';
}

interface RequiredTitleFields {
  nameEn: string;
  nameRu: string;
  year: number | null;
  synopsisEn: string;
  synopsisRu: string;
}

interface RequiredOptionFields {
  textEn: string;
  textRu: string;
  wPragIdeal: number;
  wIndColl: number;
  wTruthMercy: number;
}

interface RequiredDilemmaFields {
  setupEn: string;
  setupRu: string;
  options: readonly RequiredOptionFields[];
}

/** The stored form of all content text: NFC, LF line ends, single spaces, trimmed. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[ \t]+/g, ' ')
    .replace(/ ?(?:\r\n?|\n) ?/g, '\n')
    .trim();
}

/** What a title lacks for any status other than `draft`. */
export function findMissingTitleFields(title: RequiredTitleFields): ContentFieldError[] {
  return findEmptyFields(title, ['nameEn', 'nameRu', 'year', 'synopsisEn', 'synopsisRu']);
}

/** What a dilemma lacks for any status other than `draft`. */
export function findMissingDilemmaFields(dilemma: RequiredDilemmaFields): ContentFieldError[] {
  const errors = findEmptyFields(dilemma, ['setupEn', 'setupRu']);
  if (dilemma.options.length < INTEGER_RANGES.optionCount.min) {
    errors.push({ field: 'options', code: 'too_few_options' });
  }
  dilemma.options.forEach((option, index) => {
    errors.push(...findEmptyFields(option, ['textEn', 'textRu'], `options.${index}.`));
    if (option.wPragIdeal === 0 && option.wIndColl === 0 && option.wTruthMercy === 0) {
      errors.push({ field: `options.${index}.weights`, code: 'all_weights_zero' });
    }
  });
  return errors;
}

/** Indexes of the values that equal an earlier one. `undefined` is never a duplicate. */
export function findDuplicateIndexes(values: readonly unknown[]): number[] {
  return values.flatMap((value, index) =>
    value !== undefined && values.indexOf(value) < index ? [index] : [],
  );
}

function findEmptyFields<Field extends string>(
  content: Record<NoInfer<Field>, string | number | null>,
  fields: readonly Field[],
  pathPrefix = '',
): ContentFieldError[] {
  return fields
    .filter((field) => content[field] === '' || content[field] === null)
    .map((field) => ({ field: pathPrefix + field, code: 'required' }));
}

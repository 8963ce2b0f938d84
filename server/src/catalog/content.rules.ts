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
  code: 'required' | 'tooFewOptions' | 'allWeightsZero';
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
export function findMissingTitleFields(
  title: RequiredTitleFields,
  pathPrefix = '',
): ContentFieldError[] {
  return findEmptyFields(
    title,
    ['nameEn', 'nameRu', 'year', 'synopsisEn', 'synopsisRu'],
    pathPrefix,
  );
}

/** What a dilemma lacks for any status other than `draft`. */
export function findMissingDilemmaFields(dilemma: RequiredDilemmaFields): ContentFieldError[] {
  const errors = findEmptyFields(dilemma, ['setupEn', 'setupRu']);
  if (dilemma.options.length < INTEGER_RANGES.optionCount.min) {
    errors.push({ field: 'options', code: 'tooFewOptions' });
  }
  dilemma.options.forEach((option, index) => {
    errors.push(...findEmptyFields(option, ['textEn', 'textRu'], `options.${index}.`));
    if (option.wPragIdeal === 0 && option.wIndColl === 0 && option.wTruthMercy === 0) {
      errors.push({ field: `options.${index}.weights`, code: 'allWeightsZero' });
    }
  });
  return errors;
}

/** Phones keep content that was ever published, so it cannot become a draft again. */
export function isStatusChangeAllowed(current: ContentStatus, next: ContentStatus): boolean {
  return current === 'draft' ? next !== 'retired' : next !== 'draft';
}

/** Whether a save adds or removes an option, which a dilemma with votes does not allow. */
export function isOptionSetChanged(
  current: readonly { id: string }[],
  next: readonly { id: string }[],
): boolean {
  const currentIds = new Set(current.map((option) => option.id));
  return current.length !== next.length || next.some((option) => !currentIds.has(option.id));
}

/** A save that states no `expectedVersion` is never stale. */
export function isVersionStale(storedVersion: number, expectedVersion?: number): boolean {
  return expectedVersion !== undefined && expectedVersion !== storedVersion;
}

/** The stored order of a title's tags. */
export function sortTags<Tag extends { axis: Axis }>(tags: readonly Tag[]): Tag[] {
  return AXES.flatMap((axis) => tags.filter((tag) => tag.axis === axis));
}

/** The `order` that puts a new dilemma after the existing ones of its title. */
export function getNextOrder(dilemmas: readonly { order: number }[]): number {
  const { min, max } = INTEGER_RANGES.order;
  return Math.min(Math.max(min, ...dilemmas.map(({ order }) => order + 1)), max);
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

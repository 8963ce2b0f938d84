import type { AxisWeights } from './axes';

export const TITLE_TYPES = ['film', 'series'] as const;
export type TitleType = (typeof TITLE_TYPES)[number];

export const CATALOG_STATUSES = ['published', 'retired'] as const;
type CatalogStatus = (typeof CATALOG_STATUSES)[number];

export interface Title {
  id: string;
  type: TitleType;
  nameEn: string;
  nameRu: string;
  year: number;
  synopsisEn: string;
  synopsisRu: string;
  /** Relative to the active API base URL, as is `posterGridUrl`. */
  posterUrl: string | null;
  posterGridUrl: string | null;
  posterThumbhash: string | null;
  isPsychologyThemed: boolean;
  status: CatalogStatus;
  updatedAt: string;
}

export interface DilemmaOption extends AxisWeights {
  id: string;
  order: number;
  textEn: string;
  textRu: string;
}

/** An optional text that is absent is an empty string. */
export interface Dilemma {
  id: string;
  titleId: string;
  status: CatalogStatus;
  version: number;
  order: number;
  spoiler: boolean;
  seasonNumber: number | null;
  setupEn: string;
  setupRu: string;
  headingEn: string;
  headingRu: string;
  characterNameEn: string;
  characterNameRu: string;
  outcomeEn: string;
  outcomeRu: string;
  discussionQuestionEn: string;
  discussionQuestionRu: string;
  characterOptionId: string | null;
  conceptId: string | null;
  options: DilemmaOption[];
  updatedAt: string;
}

export interface Concept {
  id: string;
  nameEn: string;
  nameRu: string;
  explanationEn: string;
  explanationRu: string;
}

/** Every record is keyed by its id. Retired content is included. */
export interface Catalog {
  titles: Record<string, Title>;
  dilemmas: Record<string, Dilemma>;
  concepts: Record<string, Concept>;
}

export function findOption(
  dilemma: Dilemma | undefined,
  optionId: string | null | undefined,
): DilemmaOption | undefined {
  return dilemma?.options.find((option) => option.id === optionId);
}

type OrderedRecord = Pick<Dilemma, 'id' | 'order'>;

/** The order of a title's dilemmas. The id makes equal `order` values sort alike everywhere. */
export function compareDilemmas(left: OrderedRecord, right: OrderedRecord): number {
  return left.order - right.order || (left.id < right.id ? -1 : 1);
}

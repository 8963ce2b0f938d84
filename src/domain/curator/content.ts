import type { Axis } from '../axes';
import type { Dilemma, Title } from '../catalog';

export type ContentStatus = 'draft' | 'published' | 'retired';

interface CuratorFields {
  status: ContentStatus;
  version: number;
  voteCount: number;
  /** What the stored content lacks for publishing. */
  missingFields: { field: string; code: 'required' | 'tooFewOptions' | 'allWeightsZero' }[];
}

export interface TitleTag {
  axis: Axis;
  direction: -1 | 1;
  strength: number;
}

export interface CuratorTitle extends Omit<Title, 'status' | 'year'>, CuratorFields {
  year: number | null;
  tags: TitleTag[];
}

export interface CuratorDilemma extends Omit<Dilemma, 'status'>, CuratorFields {}

export type CuratorContent = CuratorTitle | CuratorDilemma;

export interface CuratorCatalog {
  titles: CuratorTitle[];
  dilemmas: CuratorDilemma[];
}

export type ContentKind = keyof CuratorCatalog;

/** Form values that exist only on this device. Unrelated to the `draft` status. */
export interface EditorDraft<Values> {
  values: Values;
  /** The stored version that `values` were edited from, or null before the first save. */
  baseVersion: number | null;
}

/** The server-assigned fields of content that the server does not hold. */
export const LOCAL_CONTENT_FIELDS: CuratorFields & { updatedAt: string } = {
  status: 'draft',
  version: 0,
  voteCount: 0,
  missingFields: [],
  updatedAt: '',
};

export function isStored(content: CuratorContent): boolean {
  return content.version !== LOCAL_CONTENT_FIELDS.version;
}

export function isDilemma(content: CuratorContent): content is CuratorDilemma {
  return 'titleId' in content;
}

/** Applies a saved title or dilemma to `catalog`, with the side effects that it has on the server. */
export function upsertContent(catalog: CuratorCatalog, content: CuratorContent): CuratorCatalog {
  const { titles, dilemmas } = catalog;
  const isOther = ({ id }: CuratorContent) => id !== content.id;
  if (!isDilemma(content)) {
    return { titles: [content, ...titles.filter(isOther)], dilemmas };
  }
  const isPublishedWithDilemma = (title: CuratorTitle) =>
    title.id === content.titleId && title.status === 'draft' && content.status !== 'draft';
  return {
    titles: titles.map((title) =>
      isPublishedWithDilemma(title) ? { ...title, status: 'published' } : title,
    ),
    dilemmas: [...dilemmas.filter(isOther), content],
  };
}

/** Removes the dilemma with `id`, or the title with `id` together with its dilemmas. */
export function removeContent({ titles, dilemmas }: CuratorCatalog, id: string): CuratorCatalog {
  return {
    titles: titles.filter((title) => title.id !== id),
    dilemmas: dilemmas.filter((dilemma) => dilemma.id !== id && dilemma.titleId !== id),
  };
}

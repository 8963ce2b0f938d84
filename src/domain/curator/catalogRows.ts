import { compareDilemmas } from '../catalog';
import { createSearchIndex } from '../search';
import {
  isDilemma,
  type CuratorCatalog,
  type CuratorContent,
  type CuratorDilemma,
  type CuratorTitle,
  type EditorDraft,
} from './content';
import { toLocalDilemma, type DilemmaFormValues } from './dilemmaForm';
import { EMPTY_TITLE_VALUES, toLocalTitle, type TitleFormValues } from './titleForm';

export const CONTENT_FILTERS = ['all', 'draft', 'unsaved', 'published', 'retired'] as const;
export type ContentFilter = (typeof CONTENT_FILTERS)[number];

/** Keyed by content id. */
export interface EditorDrafts {
  titles: Record<string, EditorDraft<TitleFormValues>>;
  dilemmas: Record<string, EditorDraft<DilemmaFormValues>>;
}

export interface ContentRow<Content = CuratorContent> {
  content: Content;
  hasUnsavedText: boolean;
}

interface TitleGroup {
  title: ContentRow<CuratorTitle>;
  dilemmas: ContentRow<CuratorDilemma>[];
}

function listRows<Content extends CuratorContent, Values>(
  storedItems: readonly Content[],
  drafts: Record<string, EditorDraft<Values>>,
  toLocalContent: (id: string, values: Values) => Content,
): ContentRow<Content>[] {
  const localItems = Object.entries(drafts)
    .filter(([id]) => !storedItems.some((item) => item.id === id))
    .map(([id, { values }]) => toLocalContent(id, values));
  return [...localItems, ...storedItems].map((content) => ({
    content,
    hasUnsavedText: content.id in drafts,
  }));
}

/** Stored dilemmas and those that exist only as unsaved text, in the order that players see. */
export function listDilemmaRows(
  dilemmas: readonly CuratorDilemma[],
  drafts: EditorDrafts['dilemmas'],
): ContentRow<CuratorDilemma>[] {
  return listRows(dilemmas, drafts, toLocalDilemma).sort((left, right) =>
    compareDilemmas(left.content, right.content),
  );
}

export function groupByTitle(catalog: CuratorCatalog, drafts: EditorDrafts): TitleGroup[] {
  const groups = new Map<string, TitleGroup>();
  for (const title of listRows(catalog.titles, drafts.titles, toLocalTitle)) {
    groups.set(title.content.id, { title, dilemmas: [] });
  }
  for (const row of listDilemmaRows(catalog.dilemmas, drafts.dilemmas)) {
    const { titleId } = row.content;
    // Unsaved text stays reachable, under an empty title, after someone else deletes its title.
    const group: TitleGroup = groups.get(titleId) ?? {
      title: { content: toLocalTitle(titleId, EMPTY_TITLE_VALUES), hasUnsavedText: false },
      dilemmas: [],
    };
    group.dilemmas.push(row);
    groups.set(titleId, group);
  }
  return [...groups.values()];
}

export function matchesFilter(row: ContentRow, filter: ContentFilter): boolean {
  if (filter === 'unsaved') return row.hasUnsavedText;
  return filter === 'all' || row.content.status === filter;
}

/** Flattens `groups` to the matching rows. A title also stays as the heading of a matching dilemma. */
export function listMatchingRows(
  groups: readonly TitleGroup[],
  isMatch: (row: ContentRow) => boolean,
): ContentRow[] {
  return groups.flatMap(({ title, dilemmas }) => {
    const matches = dilemmas.filter(isMatch);
    return matches.length > 0 || isMatch(title) ? [title, ...matches] : [];
  });
}

/** A dilemma is found by its heading, character and scene, and by the name of its title. */
export function createContentIndex(
  items: readonly CuratorContent[],
  titles: readonly CuratorTitle[],
) {
  const namesByTitleId = new Map(titles.map(({ id, nameEn, nameRu }) => [id, [nameEn, nameRu]]));
  return createSearchIndex(items, (item) =>
    isDilemma(item)
      ? [
          ...(namesByTitleId.get(item.titleId) ?? []),
          item.headingEn,
          item.headingRu,
          item.characterNameEn,
          item.characterNameRu,
          item.setupEn,
          item.setupRu,
        ]
      : [item.nameEn, item.nameRu],
  );
}

/** Finds a never-saved dilemma of `titleId` or, without `titleId`, a never-saved title. */
export function findNewContentId(drafts: EditorDrafts, titleId?: string): string | undefined {
  const candidates =
    titleId === undefined
      ? Object.entries(drafts.titles)
      : Object.entries(drafts.dilemmas).filter(([, { values }]) => values.titleId === titleId);
  return candidates.find(([, { baseVersion }]) => baseVersion === null)?.[0];
}

import type { Schemas } from '../../../src/services/api/types';
import { defineRoute } from '../router';

const EDITS_PER_PAGE = 20;
const CURSOR_PATTERN = /^revision-(\d+)$/;

export const catalogRoutes = [
  defineRoute<Schemas['Health']>('GET /health', () => ({ status: 'ok' })),

  defineRoute<Schemas['CatalogPage']>('GET /catalog', ({ database, query }) => {
    const { titles, dilemmas, concepts, revisionsById, lastRevision } = database;
    const cursorRevision = Number(CURSOR_PATTERN.exec(query.since ?? '')?.[1] ?? Infinity);
    const isFullSync = cursorRevision > lastRevision;
    const edits = [...revisionsById]
      .map(([id, revision]) => ({ id, revision }))
      .filter(({ revision }) => isFullSync || revision > cursorRevision)
      .sort((left, right) => left.revision - right.revision);
    const pageEdits = edits.slice(0, EDITS_PER_PAGE);
    const ids = pageEdits.map(({ id }) => id);
    return {
      cursor: `revision-${pageEdits.at(-1)?.revision ?? lastRevision}`,
      hasMore: edits.length > EDITS_PER_PAGE,
      isFullSync,
      titles: ids.flatMap((id) => titles.get(id) ?? []),
      dilemmas: [...dilemmas.values()].filter(({ titleId }) => ids.includes(titleId)),
      concepts: ids.flatMap((id) => concepts.get(id) ?? []),
      deletedIds: isFullSync ? [] : ids.filter((id) => !titles.has(id) && !concepts.has(id)),
    };
  }),
];

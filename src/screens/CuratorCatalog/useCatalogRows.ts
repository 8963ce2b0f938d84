import { useMemo } from 'react';

import {
  createContentIndex,
  groupByTitle,
  listMatchingRows,
  matchesFilter,
  type ContentFilter,
} from '../../domain/curator/catalogRows';
import { isStored, type CuratorCatalog } from '../../domain/curator/content';
import { searchItems } from '../../domain/search';
import { useAppSelector } from '../../store';
import { selectEditorDrafts } from '../../store/curator/editorDraftsSlice';

/** Returns each matching title, followed by its matching dilemmas. */
export function useCatalogRows(catalog: CuratorCatalog, query: string, filter: ContentFilter) {
  const drafts = useAppSelector(selectEditorDrafts);
  const hasQuery = query.trim() !== '';
  // Indexing every scene is slow, so it waits for a query and is not repeated on each autosave.
  const storedIndex = useMemo(
    () =>
      hasQuery
        ? createContentIndex([...catalog.titles, ...catalog.dilemmas], catalog.titles)
        : null,
    [catalog, hasQuery],
  );
  return useMemo(() => {
    const groups = groupByTitle(catalog, drafts);
    const filteredRows = listMatchingRows(groups, (row) => matchesFilter(row, filter));
    if (!storedIndex) return filteredRows;

    const localItems = filteredRows.map(({ content }) => content).filter((item) => !isStored(item));
    const index = [...storedIndex, ...createContentIndex(localItems, catalog.titles)];
    const matches = new Set(searchItems(index, query));
    return listMatchingRows(
      groups,
      (row) => matchesFilter(row, filter) && matches.has(row.content),
    );
  }, [catalog, drafts, storedIndex, query, filter]);
}

import { useDeferredValue, useMemo } from 'react';

import type { Title } from '../../domain/catalog';
import { localizeField } from '../../domain/localizedText';
import { createSearchIndex, searchItems, sortByName } from '../../domain/search';
import { filterTitles, type TitleFilter } from '../../domain/titleFilters';
import { useLocale } from '../../i18n';
import { selectCompletedTitleIds, selectPublishedTitles, useAppSelector } from '../../store';

const NO_TITLES: Title[] = [];
const NO_TITLE_IDS: ReadonlySet<string> = new Set();

function getSearchTexts({ nameEn, nameRu, year }: Title): string[] {
  return [nameEn, nameRu, String(year)];
}

/** Each stage is memoised separately, so that a keystroke repeats only the search. */
export function useVisibleTitles(query: string, filter: TitleFilter): Title[] {
  const locale = useLocale();
  const titles = useAppSelector(selectPublishedTitles);
  // Under the other filters, a vote does not render the list again.
  const completedTitleIds = useAppSelector((state) =>
    filter === 'unanswered' ? selectCompletedTitleIds(state) : NO_TITLE_IDS,
  );
  const sortedTitles = useMemo(
    () => sortByName(titles, (title) => localizeField(title, 'name', locale).text),
    [titles, locale],
  );
  // The first frame has no query, so the search index is built in a background render.
  const indexedTitles = useDeferredValue(sortedTitles, NO_TITLES);
  const index = useMemo(() => createSearchIndex(indexedTitles, getSearchTexts), [indexedTitles]);
  const matches = useMemo(
    () => (query === '' ? sortedTitles : searchItems(index, query)),
    [sortedTitles, index, query],
  );
  return useMemo(
    () => filterTitles(matches, filter, completedTitleIds),
    [matches, filter, completedTitleIds],
  );
}

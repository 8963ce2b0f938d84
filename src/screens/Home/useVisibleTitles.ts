import { useMemo } from 'react';

import type { Title } from '../../domain/catalog';
import { localizeField } from '../../domain/localizedText';
import { createSearchIndex, searchItems, sortByName } from '../../domain/search';
import { filterTitles, type TitleFilter } from '../../domain/titleFilters';
import { useLocale } from '../../i18n';
import { selectCompletedTitleIds, selectPublishedTitles, useAppSelector } from '../../store';

/** Each stage is memoised separately, so that a keystroke repeats only the search. */
export function useVisibleTitles(query: string, filter: TitleFilter): Title[] {
  const locale = useLocale();
  const titles = useAppSelector(selectPublishedTitles);
  const completedTitleIds = useAppSelector(selectCompletedTitleIds);
  const index = useMemo(
    () => createSearchIndex(titles, ({ nameEn, nameRu, year }) => [nameEn, nameRu, String(year)]),
    [titles],
  );
  const sortedIndex = useMemo(
    () => sortByName(index, ({ item }) => localizeField(item, 'name', locale).text),
    [index, locale],
  );
  const matches = useMemo(() => searchItems(sortedIndex, query), [sortedIndex, query]);
  return useMemo(
    () => filterTitles(matches, filter, completedTitleIds),
    [matches, filter, completedTitleIds],
  );
}

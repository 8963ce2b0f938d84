import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { Title } from '../../domain/catalog';
import type { Locale } from '../../domain/locale';
import { localizeField } from '../../domain/localizedText';
import { createSearchIndex, searchItems, sortByName } from '../../domain/search';
import { filterTitles, type TitleFilter } from '../../domain/titleFilters';
import { useLocale } from '../../i18n';
import { selectCompletedTitleIds, selectPublishedTitles, useAppSelector } from '../../store';

const NO_TITLE_IDS: ReadonlySet<string> = new Set();

// Each runs on first use, once per catalog and language. A keystroke repeats only the search.
const sortTitles = weakMapMemoize((titles: Title[], locale: Locale) =>
  sortByName(titles, (title) => localizeField(title, 'name', locale).text),
);
const indexTitles = weakMapMemoize((titles: Title[]) =>
  createSearchIndex(titles, ({ nameEn, nameRu, year }) => [nameEn, nameRu, String(year)]),
);

export function useVisibleTitles(query: string, filter: TitleFilter): Title[] {
  const titles = sortTitles(useAppSelector(selectPublishedTitles), useLocale());
  // Under the other filters, a vote does not render the list again.
  const completedTitleIds = useAppSelector((state) =>
    filter === 'unanswered' ? selectCompletedTitleIds(state) : NO_TITLE_IDS,
  );
  return useMemo(() => {
    const matches = query === '' ? titles : searchItems(indexTitles(titles), query);
    return filterTitles(matches, filter, completedTitleIds);
  }, [titles, query, filter, completedTitleIds]);
}

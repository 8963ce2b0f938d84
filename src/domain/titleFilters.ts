import type { Title } from './catalog';

export const TITLE_FILTERS = ['all', 'unanswered', 'film', 'series', 'psychology'] as const;
export type TitleFilter = (typeof TITLE_FILTERS)[number];

/** Returns `titles` itself for the `all` filter, so that a memoised list does not render again. */
export function filterTitles(
  titles: Title[],
  filter: TitleFilter,
  completedTitleIds: ReadonlySet<string>,
): Title[] {
  switch (filter) {
    case 'all':
      return titles;
    case 'unanswered':
      return titles.filter((title) => !completedTitleIds.has(title.id));
    case 'psychology':
      return titles.filter((title) => title.isPsychologyThemed);
    default:
      return titles.filter((title) => title.type === filter);
  }
}

import { buildTitle } from '../../dev/testing/builders';
import { filterTitles } from './titleFilters';

const titles = [
  buildTitle({ id: 'completed-film' }),
  buildTitle({ id: 'series', type: 'series' }),
  buildTitle({ id: 'psychology-film', isPsychologyThemed: true }),
];
const completedTitleIds = new Set(['completed-film']);

describe('filterTitles', () => {
  it.each([
    ['unanswered', ['series', 'psychology-film']],
    ['film', ['completed-film', 'psychology-film']],
    ['series', ['series']],
    ['psychology', ['psychology-film']],
  ] as const)('keeps the titles that match "%s"', (filter, expectedIds) => {
    expect(filterTitles(titles, filter, completedTitleIds).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });

  it('returns the same array for "all"', () => {
    expect(filterTitles(titles, 'all', completedTitleIds)).toBe(titles);
  });
});

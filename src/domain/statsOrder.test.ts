import type { PercentagesByOptionId } from './statsGroups';
import { sortStatsRows } from './statsOrder';

function buildRow(percentages: PercentagesByOptionId | null) {
  return { chosenOptionId: 'a', percentages };
}

const locked = buildRow(null);
const unanimous = buildRow({ a: 100, b: 0 });
const even = buildRow({ a: 50, b: 50 });
const minority = buildRow({ a: 10, b: 90 });
const rows = [locked, unanimous, even, minority];

describe('sortStatsRows', () => {
  it('keeps the input order for "recent"', () => {
    expect(sortStatsRows(rows, 'recent')).toEqual([locked, unanimous, even, minority]);
  });

  it('sorts by the percentage of the chosen option for "minority", locked rows last', () => {
    expect(sortStatsRows(rows, 'minority')).toEqual([minority, even, unanimous, locked]);
  });

  it('sorts by the distance from an even split for "divided", locked rows last', () => {
    expect(sortStatsRows(rows, 'divided')).toEqual([even, minority, unanimous, locked]);
  });

  it('normalizes the split by the number of options', () => {
    const fourOptions = buildRow({ a: 46, b: 18, c: 18, d: 18 });
    const twoOptions = buildRow({ a: 52, b: 48 });
    expect(sortStatsRows([fourOptions, twoOptions], 'divided')).toEqual([twoOptions, fourOptions]);
  });

  it('breaks a tie by the input order', () => {
    const tiedRows = [buildRow({ a: 10, b: 45, c: 45 }), minority];
    expect(sortStatsRows([...tiedRows], 'minority')).toEqual(tiedRows);
  });
});

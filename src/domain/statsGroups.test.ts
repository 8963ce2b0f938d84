import { getOverallPercentages, groupStatsEntries } from './statsGroups';

describe('groupStatsEntries', () => {
  it('collects entries by key in the order of first appearance', () => {
    const groups = groupStatsEntries([
      { key: 'RU', option: 'a', pct: 70 },
      { key: 'DE', option: 'a', pct: 45 },
      { key: 'RU', option: 'b', pct: 30 },
      { key: 'DE', option: 'b', pct: 55 },
    ]);
    expect(groups).toEqual([
      { key: 'RU', percentages: { a: 70, b: 30 } },
      { key: 'DE', percentages: { a: 45, b: 55 } },
    ]);
  });
});

describe('getOverallPercentages', () => {
  it('returns the percentages of the group "all"', () => {
    const groups = [
      { key: 'all', option: 'a', pct: 100 },
      { key: 'all', option: 'b', pct: 0 },
    ];
    expect(getOverallPercentages({ total: 50, groups })).toEqual({ a: 100, b: 0 });
  });

  it.each([
    ['absent statistics', undefined],
    ['locked statistics', { locked: true as const, total: 49 }],
    ['a breakdown', { total: 50, groups: [{ key: 'RU', option: 'a', pct: 100 }] }],
  ])('returns null for %s', (_description, stats) => {
    expect(getOverallPercentages(stats)).toBeNull();
  });
});

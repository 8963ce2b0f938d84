import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculatePercentages, formatStats, publishStats } from '../../src/stats/stats.rules.js';

fc.configureGlobal({ seed: 1, numRuns: 150 });

const OPTION_IDS = ['a', 'b', 'c'];
const BREAKDOWNS = ['all', 'age', 'country'] as const;

const voteFields = {
  optionId: fc.constantFrom(...OPTION_IDS),
  ageBand: fc.constantFrom('13-17', '18-24', '55+', 'unknown'),
  country: fc.constantFrom('DE', 'KZ', 'RU', 'US', 'unknown'),
};
const talliesArbitrary = fc.array(fc.record({ ...voteFields, count: fc.nat(60) }), {
  maxLength: 16,
  size: 'max',
});
const votesArbitrary = fc.array(fc.record({ ...voteFields, count: fc.constant(1) }), {
  maxLength: 40,
  size: 'max',
});
const breakdownArbitrary = fc.constantFrom(...BREAKDOWNS);

const sumValues = (values) => Object.values<number>(values).reduce((sum, value) => sum + value, 0);
const getDistance = (left, right) =>
  sumValues(OPTION_IDS.map((id) => Math.abs((left[id] ?? 0) - (right[id] ?? 0))));
const getGroupKey = (tally, breakdown) =>
  ({ all: 'all', age: tally.ageBand, country: tally.country })[breakdown];

/** Recounts the votes behind one visible group, independently of the rules under test. */
function recountGroup(tallies, breakdown, key, visibleKeys) {
  const counts = { a: 0, b: 0, c: 0 };
  for (const tally of tallies) {
    const tallyKey = getGroupKey(tally, breakdown);
    if ((visibleKeys.includes(tallyKey) ? tallyKey : 'other') === key)
      counts[tally.optionId] += tally.count;
  }
  return counts;
}

/** Reads the statistics once for `tallies` and again after each of `votes`. */
function simulateReads(tallies, votes) {
  const reads = [{ tallies, ...publishStats(tallies, null) }];
  for (const vote of votes) {
    const nextTallies = [...reads.at(-1).tallies, vote];
    reads.push({ tallies: nextTallies, ...publishStats(nextTallies, reads.at(-1).snapshots) });
  }
  return reads;
}

/** Calls `checkRead` with the visible groups of every read in generated vote sequences. */
function checkEveryRead(checkRead) {
  fc.assert(
    fc.property(
      talliesArbitrary,
      votesArbitrary,
      breakdownArbitrary,
      (tallies, votes, breakdown) => {
        for (const read of simulateReads(tallies, votes)) {
          const keys = Object.keys(read.visibleGroups[breakdown]);
          const groups = keys.map((key) => ({
            key,
            publishedCounts: read.visibleGroups[breakdown][key],
            liveCounts: recountGroup(read.tallies, breakdown, key, keys),
          }));
          const total = sumValues(read.tallies.map((tally) => tally.count));
          checkRead({ total, groups, stats: formatStats(read, OPTION_IDS, breakdown) });
        }
      },
    ),
  );
}

it('reports the live total, and nothing else under 50 votes', () => {
  checkEveryRead(({ total, stats }) => {
    const unlockedStats = { total, groups: expect.any(Array) };
    expect(stats).toEqual(total < 50 ? { locked: true, total } : unlockedStats);
  });
});

it('never publishes a group with fewer than 50 votes', () => {
  checkEveryRead(({ groups }) => {
    const sizes = groups.flatMap((group) =>
      [group.liveCounts, group.publishedCounts].map(sumValues),
    );
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(50);
  });
});

it('leaves no remainder when the visible groups are subtracted from the total', () => {
  checkEveryRead(({ total, groups }) => {
    expect(sumValues(groups.map((group) => sumValues(group.liveCounts)))).toBeOneOf([0, total]);
  });
});

it('never publishes other as the only group', () => {
  checkEveryRead(({ groups }) => {
    expect(groups.map((group) => group.key)).not.toEqual(['other']);
  });
});

it('orders groups by key, not by size', () => {
  checkEveryRead(({ groups }) => {
    const keys = groups.map((group) => group.key).filter((key) => key !== 'other');
    expect(keys).toEqual(keys.toSorted());
  });
});

it('keeps published counts within 9 votes of the live counts', () => {
  checkEveryRead(({ groups }) => {
    const distances = groups.map((group) => getDistance(group.publishedCounts, group.liveCounts));
    expect(Math.max(...distances)).toBeLessThan(10);
  });
});

it("changes a group's published counts by 10 votes or more, or not at all", () => {
  fc.assert(
    fc.property(
      talliesArbitrary,
      votesArbitrary,
      breakdownArbitrary,
      (tallies, votes, breakdown) => {
        const previousCounts = {};
        for (const { visibleGroups } of simulateReads(tallies, votes)) {
          for (const [key, counts] of Object.entries(visibleGroups[breakdown])) {
            const distance = getDistance(counts, previousCounts[key] ?? counts);
            expect(distance === 0 || distance >= 10).toBe(true);
            previousCounts[key] = counts;
          }
        }
      },
    ),
  );
});

it('does not reveal the vote that moves a published group into other', () => {
  const tallies = [
    { optionId: 'a', ageBand: 'unknown', country: 'US', count: 70 },
    { optionId: 'a', ageBand: 'unknown', country: 'DE', count: 60 },
  ];
  const vote = { optionId: 'b', ageBand: 'unknown', country: 'FR', count: 1 };

  const [readBefore, readAfter] = simulateReads(tallies, [vote]);

  expect(readAfter.visibleGroups.country.other).toEqual(readBefore.visibleGroups.country.DE);
});

it('stores nothing on a repeated read', () => {
  fc.assert(
    fc.property(talliesArbitrary, (tallies) => {
      const firstRead = publishStats(tallies, null);

      expect(publishStats(tallies, firstRead.snapshots)).toEqual({
        ...firstRead,
        hasChanged: false,
      });
    }),
  );
});

it('rounds each percentage to an adjacent integer so that they sum to 100', () => {
  const countsArbitrary = fc
    .array(fc.nat(1000), { minLength: 2, maxLength: 4 })
    .filter((counts) => sumValues(counts) > 0);
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const percentages = calculatePercentages(counts);

      expect(sumValues(percentages)).toBe(100);
      for (const [index, percentage] of percentages.entries()) {
        const exactShare = (100 * counts[index]) / sumValues(counts);
        expect(percentage).toBeOneOf([Math.floor(exactShare), Math.ceil(exactShare)]);
      }
    }),
  );
});

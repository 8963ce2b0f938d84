/** A dilemma or a group with fewer votes is never published. */
const MIN_GROUP_SIZE = 50;
/** A group's snapshot is replaced once its live counts differ from it by this much in sum. */
const PUBLICATION_BATCH_SIZE = 10;

export const UNKNOWN_GROUP_KEY = 'unknown';
const ALL_GROUP_KEY = 'all';
const OTHER_GROUP_KEY = 'other';

export type Breakdown = 'all' | 'age' | 'country';
/** Vote count by option id. */
type OptionCounts = Record<string, number>;
/** Option counts by group key. */
type Groups = Record<string, OptionCounts>;
export type GroupCounts = Record<Breakdown, Groups>;

/** A tally row, or a subtotal in which the column that was summed over is null. */
export interface Tally {
  optionId: string;
  ageBand: string | null;
  country: string | null;
  count: number;
}

export interface Publication {
  total: number;
  /** Snapshot counts of the groups that are visible now. */
  visibleGroups: GroupCounts;
  /** Snapshots of every group that was ever visible. Store them if `hasChanged`. */
  snapshots: GroupCounts;
  hasChanged: boolean;
}

export type Stats =
  | { locked: true; total: number }
  | { total: number; groups: { key: string; option: string; pct: number }[] };

const BREAKDOWNS = ['all', 'age', 'country'] as const;

function createGroupCounts(): GroupCounts {
  return { all: {}, age: {}, country: {} };
}

function sumCounts(counts: OptionCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

function addCount(counts: OptionCounts, optionId: string, count: number): void {
  counts[optionId] = (counts[optionId] ?? 0) + count;
}

function mergeCounts(groups: readonly OptionCounts[]): OptionCounts {
  const mergedCounts: OptionCounts = {};
  for (const counts of groups) {
    for (const [optionId, count] of Object.entries(counts)) addCount(mergedCounts, optionId, count);
  }
  return mergedCounts;
}

function calculateDistance(left: OptionCounts, right: OptionCounts): number {
  return Object.keys({ ...left, ...right }).reduce(
    (sum, optionId) => sum + Math.abs((left[optionId] ?? 0) - (right[optionId] ?? 0)),
    0,
  );
}

/** Returns the first snapshot of `keys` that is less than one batch away from `liveCounts`. */
function findCurrentSnapshot(snapshots: Groups, keys: string[], liveCounts: OptionCounts) {
  return keys
    .map((key) => snapshots[key])
    .find((counts) => counts && calculateDistance(liveCounts, counts) < PUBLICATION_BATCH_SIZE);
}

function groupTallies(tallies: readonly Tally[]): GroupCounts {
  const groups = createGroupCounts();
  for (const { optionId, ageBand, country, count } of tallies) {
    if (ageBand !== null) addCount((groups.age[ageBand] ??= {}), optionId, count);
    if (country !== null) addCount((groups.country[country] ??= {}), optionId, count);
  }
  groups.all[ALL_GROUP_KEY] = mergeCounts(Object.values(groups.age));
  return groups;
}

/** Merges small groups into `other`. The result is in key order, which reveals no group size. */
function selectVisibleGroups(groups: Groups): Groups {
  const sortedGroups = Object.entries(groups)
    .map(([key, counts]) => ({ key, counts, size: sumCounts(counts) }))
    .sort((left, right) => (left.key < right.key ? -1 : 1));
  const mergedGroups = sortedGroups.filter(({ size }) => size < MIN_GROUP_SIZE);
  const mergedSize = mergedGroups.reduce((sum, { size }) => sum + size, 0);

  // Complementary suppression: a hidden remainder of 1-49 votes could be recovered by subtracting
  // the visible groups from the overall result, so the smallest visible group joins it.
  if (mergedSize > 0 && mergedSize < MIN_GROUP_SIZE) {
    const [smallestGroup] = sortedGroups
      .filter(({ size }) => size >= MIN_GROUP_SIZE)
      .sort((left, right) => left.size - right.size);
    if (smallestGroup) mergedGroups.push(smallestGroup);
  }

  const namedGroups = sortedGroups.filter((group) => !mergedGroups.includes(group));
  const visibleGroups = Object.fromEntries(namedGroups.map(({ key, counts }) => [key, counts]));
  if (namedGroups.length === 0 || mergedSize === 0) return visibleGroups;

  const otherCounts = mergeCounts(mergedGroups.map(({ counts }) => counts));
  return { ...visibleGroups, [OTHER_GROUP_KEY]: otherCounts };
}

/**
 * Applies one read to all groups of a dilemma. The total and the set of visible groups follow the
 * live tallies; the published counts move in batches, so that two reads never differ by one vote.
 */
export function publishStats(
  tallies: readonly Tally[],
  storedSnapshots: GroupCounts | null,
): Publication {
  const liveGroups = groupTallies(tallies);
  const visibleGroups = createGroupCounts();
  const snapshots = createGroupCounts();
  let hasChanged = false;

  for (const breakdown of BREAKDOWNS) {
    const storedGroups = storedSnapshots?.[breakdown] ?? {};
    const selectedGroups = selectVisibleGroups(liveGroups[breakdown]);
    const mergedKeys = Object.keys(storedGroups).filter((key) => !(key in selectedGroups));
    for (const [key, liveCounts] of Object.entries(selectedGroups)) {
      // `other` can be a published group plus a few votes, which a new snapshot would single out.
      const candidateKeys = key === OTHER_GROUP_KEY ? [key, ...mergedKeys] : [key];
      const counts = findCurrentSnapshot(storedGroups, candidateKeys, liveCounts) ?? liveCounts;
      visibleGroups[breakdown][key] = counts;
      hasChanged ||= counts !== storedGroups[key];
    }
    snapshots[breakdown] = { ...storedGroups, ...visibleGroups[breakdown] };
  }

  const total = sumCounts(liveGroups.all[ALL_GROUP_KEY] ?? {});
  return { total, visibleGroups, snapshots, hasChanged };
}

/** Largest remainder method: integers that sum to 100. The lower index wins a tie. */
export function calculatePercentages(counts: readonly number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  const shares = counts.map((count) => ({
    percentage: Math.floor((count * 100) / total),
    remainder: (count * 100) % total,
  }));
  const unassignedPoints = shares.reduce((points, share) => points - share.percentage, 100);
  const byRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of byRemainder.slice(0, unassignedPoints)) share.percentage += 1;
  return shares.map((share) => share.percentage);
}

/** Builds the response for one breakdown. `optionIds` lists all options in display order. */
export function formatStats(
  { total, visibleGroups }: Publication,
  optionIds: readonly string[],
  breakdown: Breakdown,
): Stats {
  if (total < MIN_GROUP_SIZE) return { locked: true, total };

  const groups = Object.entries(visibleGroups[breakdown]).flatMap(([key, counts]) => {
    const percentages = calculatePercentages(optionIds.map((optionId) => counts[optionId] ?? 0));
    return optionIds.map((option, index) => ({ key, option, pct: percentages[index] ?? 0 }));
  });
  return { total, groups };
}

import type { Stats, StatsEntry } from './stats';

/** The server publishes a dilemma's statistics from this many votes. */
export const UNLOCK_VOTE_COUNT = 50;

export type PercentagesByOptionId = Record<string, number>;

export interface StatsGroup {
  key: string;
  percentages: PercentagesByOptionId;
}

/** Collects the server's flat entries into one group per key, in the server's order. */
export function groupStatsEntries(entries: readonly StatsEntry[]): StatsGroup[] {
  const percentagesByKey = new Map<string, PercentagesByOptionId>();
  for (const { key, option, pct } of entries) {
    percentagesByKey.set(key, { ...percentagesByKey.get(key), [option]: pct });
  }
  return [...percentagesByKey].map(([key, percentages]) => ({ key, percentages }));
}

/** Returns the percentages among all voters, or null when `stats` is locked or absent. */
export function getOverallPercentages(stats: Stats | undefined): PercentagesByOptionId | null {
  if (!stats || 'locked' in stats) {
    return null;
  }
  return groupStatsEntries(stats.groups).find(({ key }) => key === 'all')?.percentages ?? null;
}

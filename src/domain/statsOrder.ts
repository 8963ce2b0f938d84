import type { PercentagesByOptionId } from './statsGroups';

export const STATS_ORDERS = ['recent', 'minority', 'divided'] as const;
export type StatsOrder = (typeof STATS_ORDERS)[number];

interface SortableStats {
  chosenOptionId: string;
  /** Null while the dilemma's statistics are locked. */
  percentages: PercentagesByOptionId | null;
}

const LOCKED_SORT_KEY = 101;

/** Ranges from 0 for an even split to 100 for a unanimous vote, for any number of options. */
function calculateConsensus(percentages: PercentagesByOptionId): number {
  const values = Object.values(percentages);
  const evenShare = 100 / values.length;
  return (100 * (Math.max(...values) - evenShare)) / (100 - evenShare);
}

/** `rows` arrive newest first, which also breaks ties. Locked rows sort last. */
export function sortStatsRows<Row extends SortableStats>(rows: Row[], order: StatsOrder): Row[] {
  if (order === 'recent') {
    return rows;
  }
  function getSortKey({ percentages, chosenOptionId }: Row): number {
    if (!percentages) {
      return LOCKED_SORT_KEY;
    }
    return order === 'minority'
      ? (percentages[chosenOptionId] ?? 0)
      : calculateConsensus(percentages);
  }
  return [...rows].sort((left, right) => getSortKey(left) - getSortKey(right));
}

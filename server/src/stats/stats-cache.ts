import { LRUCache } from 'lru-cache';
import type { Breakdown, Stats } from './stats.rules.js';

/** Below this total, a player would notice that their own vote is missing from it. */
const MIN_CACHED_TOTAL = 500;
const FRESH_DURATION_MS = 2000;
const MAX_CACHED_DILEMMA_COUNT = 5000;

export interface DilemmaStats {
  /** Increases with each change of the dilemma or its tallies. */
  revision: number;
  breakdowns: Record<Breakdown, Stats>;
}

/** An entry is fresh for 2 s. It is then kept, and renewed if its revision is still current. */
export class StatsCache {
  private readonly entries = new LRUCache<string, { stats: DilemmaStats; expiryTimeMs: number }>({
    max: MAX_CACHED_DILEMMA_COUNT,
  });

  hasStats(dilemmaId: string): boolean {
    return this.entries.has(dilemmaId);
  }

  getFreshStats(dilemmaId: string): DilemmaStats | undefined {
    const entry = this.entries.get(dilemmaId);
    return entry && performance.now() < entry.expiryTimeMs ? entry.stats : undefined;
  }

  /** Returns the cached statistics if they have `currentRevision`. */
  renewStats(dilemmaId: string, currentRevision: number): DilemmaStats | undefined {
    const stats = this.entries.get(dilemmaId)?.stats;
    if (stats?.revision !== currentRevision) return undefined;
    this.storeStats(dilemmaId, stats);
    return stats;
  }

  storeStats(dilemmaId: string, stats: DilemmaStats): void {
    if (stats.breakdowns.all.total < MIN_CACHED_TOTAL) this.entries.delete(dilemmaId);
    else
      this.entries.set(dilemmaId, { stats, expiryTimeMs: performance.now() + FRESH_DURATION_MS });
  }
}

import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../errors/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import { VotesService } from '../votes/votes.service.js';
import { StatsRepository, type SnapshotRow } from './stats.repository.js';
import {
  formatStats,
  publishStats,
  type Breakdown,
  type Publication,
  type Stats,
} from './stats.rules.js';
import type { StatsList } from './stats.schemas.js';

/** Below this total, a player would notice that their own vote is missing from it. */
const MIN_CACHED_TOTAL = 500;
const CACHE_TTL_MS = 2000;
const MAX_CACHED_DILEMMA_COUNT = 5000;

type StatsByBreakdown = Record<Breakdown, Stats>;

function formatBreakdowns(publication: Publication, optionIds: string[]): StatsByBreakdown {
  return {
    all: formatStats(publication, optionIds, 'all'),
    age: formatStats(publication, optionIds, 'age'),
    country: formatStats(publication, optionIds, 'country'),
  };
}

@Injectable()
export class StatsService {
  private readonly cache = new LRUCache<string, StatsByBreakdown>({
    max: MAX_CACHED_DILEMMA_COUNT,
    ttl: CACHE_TTL_MS,
  });
  private readonly pendingEntries = new Map<string, Promise<StatsByBreakdown | undefined>>();

  constructor(
    private readonly repository: StatsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly votesService: VotesService,
  ) {}

  /** A cache hit runs no query, so only a miss checks that the user still exists. */
  async getStats(userId: string, dilemmaId: string, breakdown: Breakdown): Promise<Stats> {
    let stats = this.cache.get(dilemmaId);
    if (!stats) {
      await this.usersRepository.getUser(userId);
      [stats] = await this.findStats([dilemmaId]);
    }
    if (!stats) throw new ApiError('notFound', `Dilemma ${dilemmaId} does not exist.`);
    return stats[breakdown];
  }

  async listAnsweredStats(userId: string): Promise<StatsList> {
    const votes = await this.votesService.listVotes(userId);
    const dilemmaIds = votes.filter((vote) => vote.optionId !== null).map((vote) => vote.dilemmaId);
    const results = await this.findStats(dilemmaIds);
    const stats = dilemmaIds.flatMap((dilemmaId, index) => {
      const result = results[index];
      return result ? { dilemmaId, ...result.all } : [];
    });
    return { stats };
  }

  /** The results are in the order of `dilemmaIds`, with undefined for an unknown dilemma. */
  private async findStats(dilemmaIds: string[]): Promise<(StatsByBreakdown | undefined)[]> {
    const entries = dilemmaIds.map((id) => this.cache.get(id) ?? this.pendingEntries.get(id));
    const ownResults = await this.startSharedRead(dilemmaIds.filter((_, index) => !entries[index]));
    const cachedResults = await Promise.all(entries.map((entry) => Promise.resolve(entry)));
    // Another request's read may lack the caller's vote, so it counts only if it was cacheable.
    const repeatedResults = await this.publishDilemmas(
      dilemmaIds.filter((_, index) => entries[index] && !cachedResults[index]),
    );
    return dilemmaIds.map(
      (id, index) => cachedResults[index] ?? ownResults.get(id) ?? repeatedResults.get(id),
    );
  }

  /** Until this read ends, concurrent misses wait for the cache entries that it may create. */
  private startSharedRead(dilemmaIds: string[]): Promise<Map<string, StatsByBreakdown>> {
    const read = this.publishDilemmas(dilemmaIds);
    for (const id of dilemmaIds) {
      const resolveEntry = () => {
        this.pendingEntries.delete(id);
        return this.cache.get(id);
      };
      this.pendingEntries.set(id, read.then(resolveEntry, resolveEntry));
    }
    return read;
  }

  /** Runs one read and at most one write for any number of dilemmas, unless a write conflicts. */
  private async publishDilemmas(dilemmaIds: string[]): Promise<Map<string, StatsByBreakdown>> {
    const statsByDilemmaId = new Map<string, StatsByBreakdown>();
    let pendingIds = dilemmaIds;
    // Only stored snapshots are served. After a conflict, the concurrent writer's are read.
    while (pendingIds.length > 0) {
      const changedRows: SnapshotRow[] = [];
      for (const row of await this.repository.findTallies(pendingIds)) {
        const { dilemmaId, optionIds } = row;
        const publication = publishStats(row.tallies, row.snapshots);
        statsByDilemmaId.set(dilemmaId, formatBreakdowns(publication, optionIds));
        if (publication.hasChanged) {
          const version = (row.version ?? 0) + 1;
          changedRows.push({ dilemmaId, groupCounts: publication.snapshots, version });
        }
      }
      pendingIds = await this.repository.saveSnapshots(changedRows);
    }

    for (const [dilemmaId, stats] of statsByDilemmaId) {
      if (stats.all.total >= MIN_CACHED_TOTAL) this.cache.set(dilemmaId, stats);
    }
    return statsByDilemmaId;
  }
}

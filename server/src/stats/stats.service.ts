import { Injectable } from '@nestjs/common';
import { createBatchLoader, MAX_BATCH_SIZE } from '../database/create-batch-loader.js';
import { ApiError } from '../errors/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import { VotesService } from '../votes/votes.service.js';
import { StatsCache, type DilemmaStats } from './stats-cache.js';
import { StatsRepository, type SnapshotRow } from './stats.repository.js';
import {
  formatStats,
  publishStats,
  type Breakdown,
  type Publication,
  type Stats,
} from './stats.rules.js';
import type { StatsList } from './stats.schemas.js';

/** One request uses at most four pooled connections, so that votes do not wait behind it. */
const MAX_CONCURRENT_DILEMMA_COUNT = 4 * MAX_BATCH_SIZE;

function formatBreakdowns(publication: Publication, optionIds: string[]): Record<Breakdown, Stats> {
  return {
    all: formatStats(publication, optionIds, 'all'),
    age: formatStats(publication, optionIds, 'age'),
    country: formatStats(publication, optionIds, 'country'),
  };
}

@Injectable()
export class StatsService {
  private readonly cache = new StatsCache();
  private readonly pendingRefreshes = new Map<string, Promise<DilemmaStats | undefined>>();
  private readonly loader = createBatchLoader((dilemmaIds: readonly string[]) =>
    this.readStats(dilemmaIds),
  );

  constructor(
    private readonly repository: StatsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly votesService: VotesService,
  ) {}

  /** A fresh cache entry needs no query, so only a miss checks that the user still exists. */
  async getStats(userId: string, dilemmaId: string, breakdown: Breakdown): Promise<Stats> {
    let stats = this.cache.getFreshStats(dilemmaId);
    if (!stats) {
      [stats] = await Promise.all([
        this.findStats(dilemmaId),
        this.usersRepository.getUser(userId),
      ]);
    }
    if (!stats) throw new ApiError('notFound', `Dilemma ${dilemmaId} does not exist.`);
    return stats.breakdowns[breakdown];
  }

  async listAnsweredStats(userId: string): Promise<StatsList> {
    const votes = await this.votesService.listVotes(userId);
    const dilemmaIds = votes.filter((vote) => vote.optionId !== null).map((vote) => vote.dilemmaId);
    const results: (DilemmaStats | undefined)[] = [];
    while (results.length < dilemmaIds.length) {
      const nextIds = dilemmaIds.slice(
        results.length,
        results.length + MAX_CONCURRENT_DILEMMA_COUNT,
      );
      results.push(...(await Promise.all(nextIds.map((dilemmaId) => this.findStats(dilemmaId)))));
    }
    const stats = dilemmaIds.flatMap((dilemmaId, index) => {
      const result = results[index];
      return result ? { dilemmaId, ...result.breakdowns.all } : [];
    });
    return { stats };
  }

  /** Resolves with undefined for an unknown or draft dilemma. */
  private async findStats(dilemmaId: string): Promise<DilemmaStats | undefined> {
    // A batch starts after all of its requests have arrived, so it sees each caller's own vote.
    if (!this.cache.hasStats(dilemmaId)) return this.loader.load(dilemmaId);
    return this.cache.getFreshStats(dilemmaId) ?? this.refreshStats(dilemmaId);
  }

  /** Later requests share the read, so that a slow database does not receive more of them. */
  private refreshStats(dilemmaId: string): Promise<DilemmaStats | undefined> {
    const refresh =
      this.pendingRefreshes.get(dilemmaId) ??
      this.loader.load(dilemmaId).finally(() => this.pendingRefreshes.delete(dilemmaId));
    this.pendingRefreshes.set(dilemmaId, refresh);
    return refresh;
  }

  /** Sums the tallies only of the dilemmas that are not cached at their current revision. */
  private async readStats(dilemmaIds: readonly string[]): Promise<(DilemmaStats | undefined)[]> {
    const cachedIds = dilemmaIds.filter((dilemmaId) => this.cache.hasStats(dilemmaId));
    const revisions = await this.repository.findRevisions(cachedIds);
    const renewedById = new Map(
      revisions.map(({ dilemmaId, revision }) => [
        dilemmaId,
        this.cache.renewStats(dilemmaId, revision),
      ]),
    );
    const publishedById = await this.publishDilemmas(
      dilemmaIds.filter((id) => !renewedById.get(id)),
    );
    return dilemmaIds.map(
      (dilemmaId) => renewedById.get(dilemmaId) ?? publishedById.get(dilemmaId),
    );
  }

  /** Runs one read and at most one write for any number of dilemmas, unless a write conflicts. */
  private async publishDilemmas(dilemmaIds: string[]): Promise<Map<string, DilemmaStats>> {
    const statsByDilemmaId = new Map<string, DilemmaStats>();
    let pendingIds = dilemmaIds;
    // Only stored snapshots are served. After a conflict, the concurrent writer's are read.
    while (pendingIds.length > 0) {
      const changedRows: SnapshotRow[] = [];
      for (const row of await this.repository.findTallies(pendingIds)) {
        const { dilemmaId, optionIds, revision } = row;
        const publication = publishStats(row.tallies, row.snapshots);
        const breakdowns = formatBreakdowns(publication, optionIds);
        statsByDilemmaId.set(dilemmaId, { revision, breakdowns });
        if (publication.hasChanged) {
          const version = (row.version ?? 0) + 1;
          changedRows.push({ dilemmaId, groupCounts: publication.snapshots, version });
        }
      }
      pendingIds = await this.repository.saveSnapshots(changedRows);
    }

    for (const [dilemmaId, stats] of statsByDilemmaId) this.cache.storeStats(dilemmaId, stats);
    return statsByDilemmaId;
  }
}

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

interface PublishedDilemma {
  publication: Publication;
  optionIds: string[];
}

@Injectable()
export class StatsService {
  private readonly cache = new LRUCache<string, PublishedDilemma>({
    max: MAX_CACHED_DILEMMA_COUNT,
    ttl: CACHE_TTL_MS,
  });

  constructor(
    private readonly repository: StatsRepository,
    private readonly usersRepository: UsersRepository,
    private readonly votesService: VotesService,
  ) {}

  /** A cache hit runs no query, so only a miss checks that the user still exists. */
  async getStats(userId: string, dilemmaId: string, breakdown: Breakdown): Promise<Stats> {
    let dilemma = this.cache.get(dilemmaId);
    if (!dilemma) {
      await this.usersRepository.getUser(userId);
      dilemma = (await this.publishDilemmas([dilemmaId])).get(dilemmaId);
    }
    if (!dilemma) throw new ApiError('notFound', `Dilemma ${dilemmaId} does not exist.`);
    return formatStats(dilemma.publication, dilemma.optionIds, breakdown);
  }

  async listAnsweredStats(userId: string): Promise<StatsList> {
    const votes = await this.votesService.listVotes(userId);
    const entries = votes
      .filter((vote) => vote.optionId !== null)
      .map(({ dilemmaId }) => ({ dilemmaId, cachedDilemma: this.cache.get(dilemmaId) }));
    const publishedDilemmas = await this.publishDilemmas(
      entries.filter((entry) => !entry.cachedDilemma).map((entry) => entry.dilemmaId),
    );

    const stats = entries.flatMap(({ dilemmaId, cachedDilemma }) => {
      const dilemma = cachedDilemma ?? publishedDilemmas.get(dilemmaId);
      if (!dilemma) return [];
      return { dilemmaId, ...formatStats(dilemma.publication, dilemma.optionIds, 'all') };
    });
    return { stats };
  }

  /** Runs one read and at most one write for any number of dilemmas, unless a write conflicts. */
  private async publishDilemmas(dilemmaIds: string[]): Promise<Map<string, PublishedDilemma>> {
    const publishedDilemmas = new Map<string, PublishedDilemma>();
    let pendingIds = dilemmaIds;
    // Only stored snapshots are served. After a conflict, the concurrent writer's are read.
    while (pendingIds.length > 0) {
      const changedRows: SnapshotRow[] = [];
      for (const row of await this.repository.findTallies(pendingIds)) {
        const { dilemmaId, optionIds } = row;
        const publication = publishStats(row.tallies, row.snapshots);
        publishedDilemmas.set(dilemmaId, { publication, optionIds });
        if (publication.hasChanged) {
          const version = (row.version ?? 0) + 1;
          changedRows.push({ dilemmaId, groupCounts: publication.snapshots, version });
        }
      }
      pendingIds = await this.repository.saveSnapshots(changedRows);
    }

    for (const [dilemmaId, dilemma] of publishedDilemmas) {
      if (dilemma.publication.total >= MIN_CACHED_TOTAL) this.cache.set(dilemmaId, dilemma);
    }
    return publishedDilemmas;
  }
}

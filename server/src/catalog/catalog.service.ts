import { Injectable } from '@nestjs/common';
import type { ContentEncoding } from '../compression/content-encoding.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { formatCursor, parseCursor } from './catalog-cursor.js';
import { toCatalogDilemma, toCatalogTitle } from './catalog-responses.js';
import type { CatalogPage } from './catalog.schemas.js';
import { FullSyncCache } from './full-sync-cache.js';
import { listConcepts } from './repositories/concepts.repository.js';
import { listNonDraftDilemmas } from './repositories/dilemmas.repository.js';
import { readSnapshot } from './repositories/read-snapshot.js';
import {
  findRevision,
  getLatestToken,
  listDeletedIds,
} from './repositories/revisions.repository.js';
import { listNonDraftTitles } from './repositories/titles.repository.js';

/** A page of this size downloads within the app's 5 s timeout on a slow connection. */
const TITLES_PER_PAGE = 20;

@Injectable()
export class CatalogService {
  private fullSyncCache?: FullSyncCache;

  constructor(@InjectDatabase() private readonly database: Database) {}

  /** A page of a full sync is returned as JSON that is already compressed with `encoding`. */
  async getPage(since: string, encoding: ContentEncoding | null): Promise<CatalogPage | Buffer> {
    // Most requests come from a client that is up to date, and need only this query.
    const token = await getLatestToken(this.database);
    if (since === formatCursor({ token })) {
      const content = { titles: [], dilemmas: [], concepts: [], deletedIds: [] };
      return { cursor: since, hasMore: false, isFullSync: false, ...content };
    }

    if (this.fullSyncCache?.revisionToken !== token) {
      this.fullSyncCache = new FullSyncCache(token, (cursor) => this.readPage(cursor));
    }
    if (!encoding || !this.fullSyncCache.hasCursor(since)) return this.readPage(since);
    return (await this.fullSyncCache.getPage(since))[encoding];
  }

  private readPage(since: string): Promise<CatalogPage> {
    return readSnapshot(this.database, (snapshot) => queryPage(snapshot, since));
  }
}

async function queryPage(snapshot: Database, since: string): Promise<CatalogPage> {
  const synced = await findSyncedState(snapshot, since);
  const titlesWithNext = await listNonDraftTitles(snapshot, TITLES_PER_PAGE + 1, synced?.position);
  const titles = titlesWithNext.slice(0, TITLES_PER_PAGE);
  const hasMore = titlesWithNext.length > TITLES_PER_PAGE;
  const titleIds = titles.map((title) => title.id);
  const dilemmas = await listNonDraftDilemmas(snapshot, titleIds);
  const concepts = await listConcepts(snapshot, synced?.revision);
  const token = await getLatestToken(snapshot);

  return {
    cursor: formatCursor({ token, lastTitle: hasMore ? titles.at(-1) : undefined }),
    hasMore,
    isFullSync: !synced,
    titles: titles.map(toCatalogTitle),
    dilemmas: dilemmas.map(toCatalogDilemma),
    concepts: concepts.map(({ slug, revision, ...concept }) => concept),
    deletedIds: synced ? await listDeletedIds(snapshot, synced.revision) : [],
  };
}

/** What the client already has; undefined if this database did not issue `since`. */
async function findSyncedState(snapshot: Database, since: string) {
  const cursor = parseCursor(since);
  if (!cursor) return undefined;
  const revision = await findRevision(snapshot, cursor.token);
  if (revision === undefined) return undefined;
  return { revision, position: cursor.lastTitle ?? { revision } };
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTitlePoster } from '../../catalog/editing/edit-title.js';
import { listTitles, type Title } from '../../catalog/repositories/titles.repository.js';
import type { Database } from '../../database/database.js';
import type { Poster } from '../../posters/posters.repository.js';
import { hashImage, renderPoster } from '../../posters/render-poster.js';
import type { ImportOptions, ImportRun } from './import-run.js';
import type { TitleFile } from '../read-catalog.js';

/** The size of libuv's thread pool, on which sharp runs. */
const RENDER_CONCURRENCY = 4;

type PreparedPoster =
  | { file: string; outcome: 'added' | 'updated'; poster: Poster }
  | { file: string; outcome: 'unchanged' | 'skipped' }
  | { file: string; outcome: 'failed'; message: string };

/**
 * Renders the new and changed posters, keyed by title slug. This is the slow part of an import,
 * so it runs before the revision lock is taken.
 */
export async function preparePosters(
  database: Database,
  titleFiles: TitleFile[],
  options: ImportOptions,
): Promise<Map<string, PreparedPoster>> {
  const storedTitles = await listTitles(database);
  const postersBySlug = new Map<string, PreparedPoster>();
  const sharedQueue = titleFiles.values();

  async function drainQueue(): Promise<void> {
    for (const { slug, posterFile } of sharedQueue) {
      const stored = storedTitles.find((title) => title.slug === slug);
      if (posterFile) postersBySlug.set(slug, await preparePoster(posterFile, stored, options));
    }
  }
  await Promise.all(Array.from({ length: RENDER_CONCURRENCY }, drainQueue));
  return postersBySlug;
}

export async function importPosters(run: ImportRun, postersBySlug: Map<string, PreparedPoster>) {
  const titles = await listTitles(run.edit.transaction);
  for (const [slug, prepared] of postersBySlug) {
    if (prepared.outcome === 'failed') {
      run.errors.push(prepared);
      continue;
    }
    // The title is absent if its own file has an error.
    const titleId = titles.find((title) => title.slug === slug)?.id;
    if (titleId && 'poster' in prepared) await setTitlePoster(run.edit, titleId, prepared.poster);
    run.records.push({ kind: 'posters', file: prepared.file, outcome: prepared.outcome });
  }
}

async function preparePoster(
  file: string,
  stored: Title | undefined,
  { directory, isUpdateAllowed }: ImportOptions,
): Promise<PreparedPoster> {
  try {
    const source = await readFile(path.join(directory, file));
    if (stored?.poster) {
      // The hash of an exported file is the poster's id.
      const isUnchanged = [stored.poster.sourceHash, stored.posterId].includes(hashImage(source));
      if (isUnchanged) return { file, outcome: 'unchanged' };
      if (!isUpdateAllowed) return { file, outcome: 'skipped' };
    }
    const poster = await renderPoster(source, { isSvgAllowed: /\.svg$/i.test(file) });
    return { file, outcome: stored?.poster ? 'updated' : 'added', poster };
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return { file, outcome: 'failed', message: error.message };
  }
}

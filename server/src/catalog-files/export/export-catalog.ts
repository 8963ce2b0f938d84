import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify } from 'yaml';
import { listConcepts } from '../../catalog/repositories/concepts.repository.js';
import { listDilemmas } from '../../catalog/repositories/dilemmas.repository.js';
import { readSnapshot } from '../../catalog/repositories/read-snapshot.js';
import { listTitles } from '../../catalog/repositories/titles.repository.js';
import type { Database } from '../../database/database.js';
import { findPosterImage } from '../../posters/posters.repository.js';
import { CONCEPTS_FILE, POSTERS_DIRECTORY, TITLES_DIRECTORY } from '../catalog-layout.js';
import { createConceptEntry, createTitleEntry } from './content-to-entry.js';

/** Writes content of every status to a new or empty directory, and returns the title count. */
export async function exportCatalog(database: Database, outputDirectory: string): Promise<number> {
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new Error(`${outputDirectory} is not empty. Export to a new or empty directory.`);
  }
  try {
    return await readSnapshot(database, (snapshot) => writeCatalog(snapshot, outputDirectory));
  } catch (error) {
    // A partial export would import without an error, and so pass for a complete one.
    for (const name of [CONCEPTS_FILE, TITLES_DIRECTORY, POSTERS_DIRECTORY]) {
      await rm(path.join(outputDirectory, name), { recursive: true, force: true });
    }
    throw error;
  }
}

async function writeCatalog(snapshot: Database, outputDirectory: string): Promise<number> {
  async function writeOutputFile(file: string, content: string | Buffer): Promise<void> {
    const outputPath = path.join(outputDirectory, file);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
  }

  const concepts = await listConcepts(snapshot);
  await writeOutputFile(CONCEPTS_FILE, stringify(concepts.map(createConceptEntry)));

  const titles = await listTitles(snapshot);
  for (const title of titles) {
    const dilemmas = await listDilemmas(snapshot, { titleId: title.id });
    const entry = createTitleEntry(title, dilemmas, concepts);
    await writeOutputFile(`${TITLES_DIRECTORY}/${title.slug}.yaml`, stringify(entry));

    const image = title.posterId && (await findPosterImage(snapshot, title.posterId, 'large'));
    if (image) await writeOutputFile(`${POSTERS_DIRECTORY}/${title.slug}.webp`, image);
  }
  return titles.length;
}

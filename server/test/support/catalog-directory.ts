import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import {
  formatImportSummary,
  importCatalog,
} from '../../src/catalog-files/import/import-catalog.js';
import type { TestServer } from './test-server.js';

export const SVG_POSTER =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 3"><rect width="2" height="3" fill="navy"/></svg>';

export const CONCEPT_ENTRY = {
  slug: 'white-lie',
  name: { en: 'White lie', ru: 'Ложь во спасение' },
  explanation: { en: 'A lie told to spare someone.', ru: 'Ложь из сочувствия.' },
};

export function buildOption(slug: string, weights: object, fields = {}) {
  return { slug, text: { en: `I ${slug}`, ru: `Ответ ${slug}` }, weights, ...fields };
}

export function buildDilemma(fields = {}) {
  return {
    slug: 'the-door',
    setup: { en: 'The police are at the door.', ru: 'Полиция уже у двери.' },
    options: [
      buildOption('tell', { truthMercy: -2 }),
      buildOption('lie', { truthMercy: 2 }, { isCharacterChoice: true }),
    ],
    ...fields,
  };
}

export function buildTitle(fields = {}) {
  return {
    type: 'film',
    year: 1999,
    name: { en: 'The Key', ru: 'Ключ' },
    synopsis: { en: 'A keeper hides a stranger.', ru: 'Смотритель прячет незнакомца.' },
    dilemmas: [buildDilemma()],
    ...fields,
  };
}

/** A directory for the current test. Content other than text or bytes is written as YAML. */
export async function createDirectory(files: Record<string, unknown> = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'understudy-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [file, content] of Object.entries(files)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    await mkdir(path.dirname(path.join(directory, file)), { recursive: true });
    await writeFile(path.join(directory, file), isRaw ? content : stringify(content));
  }
  return directory;
}

/** Returns the summary that the command prints. */
export async function importFiles(
  { database }: TestServer,
  files: Record<string, unknown>,
  { isUpdateAllowed = false } = {},
) {
  const directory = await createDirectory(files);
  return formatImportSummary(await importCatalog(database, { directory, isUpdateAllowed }));
}

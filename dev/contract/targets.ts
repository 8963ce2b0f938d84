import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getAdapter } from 'axios';
import { getWeight, mapAxes } from '../../src/domain/axes';
import { importCatalog } from '../backend/serverCommands';
import { startBackend } from '../backend/startBackend';
import { createFakeServer } from '../fake-server/createFakeServer';

function getTranslations(record, field) {
  return { en: record[`${field}En`], ru: record[`${field}Ru`] };
}

function toDilemmaEntry(dilemma) {
  return {
    slug: dilemma.id,
    status: dilemma.status,
    spoiler: dilemma.spoiler,
    setup: getTranslations(dilemma, 'setup'),
    options: dilemma.options.map((option) => ({
      slug: option.id,
      text: getTranslations(option, 'text'),
      weights: mapAxes((axis) => getWeight(option, axis)),
    })),
  };
}

/** Writes built content as catalog files. JSON is valid YAML, and the built ids become slugs. */
async function writeCatalogFiles(directory, { titles, dilemmas, concepts, tags }) {
  const conceptEntries = concepts.map((concept) => ({
    slug: concept.id,
    name: getTranslations(concept, 'name'),
    explanation: getTranslations(concept, 'explanation'),
  }));
  await writeFile(path.join(directory, 'concepts.yaml'), JSON.stringify(conceptEntries));
  await mkdir(path.join(directory, 'titles'));
  for (const title of titles) {
    const titleEntry = {
      status: title.status,
      type: title.type,
      year: title.year,
      name: getTranslations(title, 'name'),
      synopsis: getTranslations(title, 'synopsis'),
      tags: tags.flatMap(({ titleId, ...tag }) => (titleId === title.id ? tag : [])),
      dilemmas: dilemmas.filter(({ titleId }) => titleId === title.id).map(toDilemmaEntry),
    };
    await writeFile(path.join(directory, `titles/${title.id}.yaml`), JSON.stringify(titleEntry));
  }
}

async function startRealTarget() {
  const backend = await startBackend();

  async function saveContent(content) {
    const directory = await mkdtemp(path.join(tmpdir(), 'understudy-contract-'));
    try {
      await writeCatalogFiles(directory, content);
      await importCatalog(backend.databaseUrl, directory);
    } finally {
      await rm(directory, { recursive: true });
    }
  }

  // Unlike the default adapter, fetch does not send loopback requests through HTTP_PROXY.
  return { ...backend, httpAdapter: getAdapter('fetch'), saveContent };
}

function startFakeTarget() {
  const server = createFakeServer();
  return { ...server, url: server.primary.url, stop: () => undefined };
}

/** Rows for `describe.each`: a name, and a function that starts an empty server. */
export const TARGETS = [
  ['the fake server', startFakeTarget],
  ['the real server', startRealTarget],
];

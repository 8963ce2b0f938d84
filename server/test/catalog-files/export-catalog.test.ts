import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { readdir } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { exportCatalog } from '../../src/catalog-files/export/export-catalog.js';
import { importCatalog } from '../../src/catalog-files/import/import-catalog.js';
import { readCatalog } from '../../src/catalog-files/read-catalog.js';
import {
  buildDilemma,
  buildTitle,
  CONCEPT_ENTRY,
  createDirectory,
  importFiles,
  SVG_POSTER,
} from '../support/catalog-directory.js';
import { createImage, useContentServer } from '../support/content-server.js';
import { createTestDatabase } from '../support/test-database.js';

const { server, curator, createTitle, createDilemma, uploadPoster } = useContentServer();

async function exportToNewDirectory() {
  const directory = await createDirectory();
  await exportCatalog(server.database, directory);
  return directory;
}

async function createVariedContent() {
  const text = { en: 'Yes: "no" #1', ru: 'Да' };
  const dilemma = buildDilemma({
    concept: CONCEPT_ENTRY.slug,
    heading: text,
    characterName: { ru: 'Он' },
    outcome: { en: 'null' },
    discussionQuestion: text,
  });
  await importFiles(server, {
    'concepts.yaml': [CONCEPT_ENTRY],
    'titles/key.yaml': buildTitle({ status: 'retired', dilemmas: [dilemma] }),
    'posters/key.svg': SVG_POSTER,
  });
  const tags = [{ axis: 'indColl', direction: -1, strength: 2 }];
  const { id: titleId } = await createTitle({
    nameEn: '1917',
    type: 'series',
    isPsychologyThemed: true,
    tags,
  });
  await uploadPoster(titleId, await createImage().extend(9).jpeg().toBuffer());
  await createDilemma({ titleId, status: 'retired', order: 7, seasonNumber: 2, spoiler: false });
  await createDilemma({ titleId, setupRu: '', options: [{}], characterOptionIndex: 0 });
  await curator.post('/curator/titles', {});
}

/** All content columns, with slugs in place of generated ids. */
async function dumpContent(database) {
  const { rows } = await database.execute(sql`
    select to_jsonb(t) - '{id,version,revision,created_by,updated_at}'::text[] as title,
      to_jsonb(g) - 'title_id' as tag,
      to_jsonb(p) - 'source_hash' as poster,
      to_jsonb(d) - '{id,title_id,concept_id,character_option_id,version,updated_at}'::text[] as dilemma,
      to_jsonb(c) - '{id,revision}'::text[] as concept,
      to_jsonb(o) - '{id,dilemma_id}'::text[] as option,
      o.id = d.character_option_id as is_character_choice
    from titles t
      left join title_tags g on g.title_id = t.id
      left join posters p on p.id = t.poster_id
      left join dilemmas d on d.title_id = t.id
      left join concepts c on c.id = d.concept_id
      left join options o on o.dilemma_id = d.id
    order by t.slug, d.slug, o.slug`);
  return rows;
}

it('gives the same content, drafts and poster bytes after an import into an empty database', async () => {
  await createVariedContent();
  const target = await createTestDatabase();
  onTestFinished(() => target.drop());
  const directory = await exportToNewDirectory();
  await importCatalog(target.database, { directory, isUpdateAllowed: false });
  expect(await dumpContent(target.database)).toEqual(await dumpContent(server.database));
});

it('changes nothing when imported into its own database', async () => {
  await createVariedContent();
  const directory = await exportToNewDirectory();
  const records = await importCatalog(server.database, { directory, isUpdateAllowed: true });
  expect(new Set(records.map((record) => record.outcome))).toEqual(new Set(['unchanged']));
});

it('preserves text that contains YAML syntax', async () => {
  const unit = fc.constantFrom(
    ...'\n :#-"\'\\|>&*!%~{}[],1ё😀\u00a0\u0085\u2028\x07',
    '---',
    'null',
    'several words',
  );
  const samples = fc.sample(fc.string({ unit, maxLength: 60, size: 'max' }), {
    seed: 1,
    numRuns: 60,
  });
  const storedTexts = [];
  for (const synopsisEn of samples)
    storedTexts.push((await createTitle({ synopsisEn })).synopsisEn);
  const { titles } = await readCatalog(await exportToNewDirectory());
  expect(titles.map((title) => title.synopsis.en).sort()).toEqual(storedTexts.sort());
});

it('exports an empty catalog that can be imported', async () => {
  const directory = await exportToNewDirectory();
  expect(await importCatalog(server.database, { directory, isUpdateAllowed: false })).toEqual([]);
});

it('refuses a directory that holds any file, and leaves it as it is', async () => {
  const directory = await createDirectory({ 'concepts.yaml': 'unrelated' });
  await expect(exportCatalog(server.database, directory)).rejects.toThrow('is not empty');
  expect(await readdir(directory)).toEqual(['concepts.yaml']);
});

it('leaves no partial export after a failure', async () => {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  await database.execute(sql`drop table title_tags`);
  const directory = await createDirectory();
  await expect(exportCatalog(database, directory)).rejects.toThrow('title_tags');
  expect(await readdir(directory)).toEqual([]);
});

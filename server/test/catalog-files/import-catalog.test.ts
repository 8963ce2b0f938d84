import { describe, expect, it, vi } from 'vitest';
import { renderPoster } from '../../src/posters/render-poster.js';
import {
  buildDilemma,
  buildOption,
  buildTitle,
  CONCEPT_ENTRY,
  importFiles,
  SVG_POSTER,
} from '../support/catalog-directory.js';
import { syncCatalog, useContentServer } from '../support/content-server.js';

vi.mock('../../src/posters/render-poster.js', { spy: true });

const { server, curator, castVote } = useContentServer();
const UPDATE = { isUpdateAllowed: true };

function buildFiles(dilemmaFields = {}, titleFields = {}) {
  const dilemmas = [buildDilemma({ concept: CONCEPT_ENTRY.slug, ...dilemmaFields })];
  return {
    'concepts.yaml': [CONCEPT_ENTRY],
    'titles/key.yaml': buildTitle({ dilemmas, ...titleFields }),
  };
}

const ORIGINAL_FILES = { ...buildFiles(), 'posters/key.svg': SVG_POSTER };
const CHANGED_FILES = {
  ...buildFiles({ spoiler: false }, { year: 2001 }),
  'concepts.yaml': [{ ...CONCEPT_ENTRY, name: { en: 'Kind lie', ru: 'Добрая ложь' } }],
  'posters/key.svg': SVG_POSTER.replace('navy', 'red'),
};

async function importAndSync(files: Record<string, unknown>) {
  await importFiles(server, files);
  return syncCatalog(server);
}

describe('a first import', () => {
  it('publishes the content with its references', async () => {
    const { titles, dilemmas, concepts } = await importAndSync(ORIGINAL_FILES);
    expect(titles).toMatchObject([{ nameRu: 'Ключ', posterUrl: expect.any(String) }]);
    expect(dilemmas).toMatchObject([
      {
        status: 'published',
        conceptId: concepts[0].id,
        characterOptionId: dilemmas[0].options[1].id,
        options: [
          { textEn: 'I tell', wTruthMercy: -2 },
          { textEn: 'I lie', wTruthMercy: 2 },
        ],
      },
    ]);
  });

  it('keeps the incomplete dilemmas of a draft title as drafts', async () => {
    await importFiles(server, {
      'titles/key.yaml': { type: 'film', status: 'draft', dilemmas: [{ slug: 'idea' }] },
    });
    expect((await curator.get('/curator/dilemmas')).body).toMatchObject([{ status: 'draft' }]);
  });

  it('refuses a published dilemma in a draft title', async () => {
    const files = buildFiles({ status: 'published' }, { status: 'draft' });
    await expect(importFiles(server, files)).rejects.toThrow('titles/key.yaml: dilemmas.0.status');
  });

  it('makes no duplicate when two imports run concurrently', async () => {
    await Promise.all([importFiles(server, ORIGINAL_FILES), importFiles(server, ORIGINAL_FILES)]);
    expect((await syncCatalog(server)).dilemmas).toHaveLength(1);
  });
});

describe('invalid files', () => {
  const INVALID_FILES = {
    ...ORIGINAL_FILES,
    'titles/a.yaml': buildTitle({ year: 'soon' }),
    'titles/b.yaml': buildTitle({ dilemmas: [buildDilemma({ setup: { en: 'English only.' } })] }),
    'titles/c.yaml': buildTitle({ dilemmas: [buildDilemma({ concept: 'unknown' })] }),
    'posters/c.png': 'not an image',
  };

  it('are all reported with file and field', async () => {
    const error = await importFiles(server, INVALID_FILES).catch((error) => error);
    expect(error.message.split('\n')).toEqual([
      'titles/a.yaml: year: Expected an integer, received "soon"',
      'titles/b.yaml: dilemmas.0.setup.ru: Required unless status is draft',
      'titles/c.yaml: dilemmas.0.concept: No concept "unknown" in concepts.yaml or in the database',
      'posters/c.png: The file is not a JPEG, PNG or WebP image.',
      'Nothing was imported. Errors: 4.',
    ]);
  });

  it('prevent the import of the valid ones', async () => {
    const emptyCatalog = await syncCatalog(server);
    await expect(importFiles(server, INVALID_FILES)).rejects.toThrow('Nothing was imported');
    expect(await syncCatalog(server)).toEqual(emptyCatalog);
  });

  it('report an invalid concepts file once, not at every reference', async () => {
    const files = { ...buildFiles(), 'concepts.yaml': 'a: b: c' };
    await expect(importFiles(server, files)).rejects.toThrow('Errors: 1.');
  });
});

describe('a repeated import', () => {
  it.each([{}, UPDATE])(
    'keeps the cursor and renders no poster with options %j',
    async (options) => {
      const catalog = await importAndSync(ORIGINAL_FILES);
      expect(renderPoster).toHaveBeenCalled();
      vi.mocked(renderPoster).mockClear();
      await importFiles(server, ORIGINAL_FILES, options);
      expect(renderPoster).not.toHaveBeenCalled();
      expect(await syncCatalog(server)).toEqual(catalog);
    },
  );

  it('reports changed content without applying it', async () => {
    const catalog = await importAndSync(ORIGINAL_FILES);
    const summary = await importFiles(server, CHANGED_FILES);
    expect(summary.match(/pass --update/g)).toHaveLength(4);
    expect(await syncCatalog(server)).toEqual(catalog);
  });

  it('adds a new dilemma and a missing poster to a stored title', async () => {
    await importFiles(server, buildFiles());
    const catalog = await importAndSync({
      ...ORIGINAL_FILES,
      ...buildFiles({ slug: 'the-window' }),
    });
    expect(catalog.dilemmas).toHaveLength(2);
    expect(catalog.titles).toMatchObject([{ posterUrl: expect.any(String) }]);
  });

  it('does not publish a stored draft title', async () => {
    await importFiles(server, buildFiles({}, { status: 'draft' }));
    const files = buildFiles({ slug: 'new' }, { status: 'published' });
    await expect(importFiles(server, files)).rejects.toThrow('requires --update');
  });

  it('adds a dilemma without a status to a stored draft title as a draft', async () => {
    await importFiles(server, buildFiles({}, { status: 'draft' }));
    await importFiles(server, buildFiles({ slug: 'new' }));
    const { body } = await curator.get('/curator/dilemmas');
    expect(body).toMatchObject([{ status: 'draft' }, { status: 'draft' }]);
  });
});

describe('an import with updates allowed', () => {
  it('changes content under the same ids and reports it in the next sync', async () => {
    const { cursor, titles, dilemmas, concepts } = await importAndSync(ORIGINAL_FILES);
    await importFiles(server, CHANGED_FILES, UPDATE);
    expect(await syncCatalog(server, cursor)).toMatchObject({
      titles: [
        {
          id: titles[0].id,
          year: 2001,
          posterUrl: expect.not.stringContaining(titles[0].posterUrl),
        },
      ],
      dilemmas: [{ id: dilemmas[0].id, spoiler: false, version: 2 }],
      concepts: [{ id: concepts[0].id, nameEn: 'Kind lie' }],
    });
  });

  it.each([
    ['keeps retired content retired if the file has no status', undefined, 'retired'],
    ['publishes retired content if the file says so', 'published', 'published'],
  ])('%s', async (_description, status, expectedStatus) => {
    const { titles, dilemmas } = await importAndSync(buildFiles());
    await curator.post(`/curator/dilemmas/${dilemmas[0].id}/retire`);
    await curator.post(`/curator/titles/${titles[0].id}/retire`);
    await importFiles(
      server,
      buildFiles({ status, spoiler: false }, { status, year: 2001 }),
      UPDATE,
    );
    expect(await syncCatalog(server)).toMatchObject({
      titles: [{ status: expectedStatus, year: 2001 }],
      dilemmas: [{ status: expectedStatus, spoiler: false }],
    });
  });

  it('keeps a vote on its text when options are reordered', async () => {
    const player = await castVote((await importAndSync(buildFiles())).dilemmas[0]);
    await importFiles(server, buildFiles({ options: buildDilemma().options.toReversed() }), UPDATE);
    const [{ optionId }] = (await player.get('/me/votes')).body.votes;
    const [{ options }] = (await syncCatalog(server)).dilemmas;
    expect(options[1]).toMatchObject({ id: optionId, textEn: 'I tell' });
  });

  it('refuses to add an option to a voted dilemma', async () => {
    await castVote((await importAndSync(buildFiles())).dilemmas[0]);
    const options = [...buildDilemma().options, buildOption('run', { indColl: -2 })];
    await expect(importFiles(server, buildFiles({ options }), UPDATE)).rejects.toThrow(
      'titles/key.yaml: dilemmas.0.options: Options of a dilemma with votes',
    );
  });

  it('refuses to make a published dilemma a draft', async () => {
    await importFiles(server, buildFiles());
    await expect(importFiles(server, buildFiles({ status: 'draft' }), UPDATE)).rejects.toThrow(
      'dilemmas.0.status: status cannot change from published to draft',
    );
  });

  it('keeps the dilemmas, poster and concepts that a partial directory omits', async () => {
    const catalog = await importAndSync(ORIGINAL_FILES);
    await importFiles(server, { 'titles/key.yaml': buildTitle({ dilemmas: [] }) }, UPDATE);
    expect(await syncCatalog(server)).toEqual(catalog);
  });

  it('deletes only the unused concepts that the list omits', async () => {
    const { cursor, concepts } = await importAndSync({
      ...buildFiles(),
      'concepts.yaml': [{ ...CONCEPT_ENTRY, slug: 'unused' }, CONCEPT_ENTRY],
    });
    await importFiles(server, { 'concepts.yaml': [{ ...CONCEPT_ENTRY, slug: 'new' }] }, UPDATE);
    expect((await syncCatalog(server, cursor)).deletedIds).toEqual([concepts[0].id]);
  });
});

import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildTitle, CONCEPT_ENTRY, importFiles } from '../support/catalog-directory.js';
import {
  DILEMMA_FIELDS,
  syncCatalog,
  TITLE_FIELDS,
  useContentServer,
} from '../support/content-server.js';
import { runWhileLocked } from '../support/run-while-locked.js';
import { startTestServer } from '../support/test-server.js';

const { server, curator, createTitle, createDilemma } = useContentServer();
const PUBLISHED = { status: 'published' };

function importTitles(titleCount: number) {
  const entries = Array.from({ length: titleCount }, (_, index) => [
    `titles/${index}.yaml`,
    buildTitle(),
  ]);
  return importFiles(server, { ...Object.fromEntries(entries), 'concepts.yaml': [CONCEPT_ENTRY] });
}

describe('content', () => {
  it('is empty in a new database', async () => {
    expect((await syncCatalog(server)).pages).toEqual([
      {
        cursor: expect.any(String),
        hasMore: false,
        isFullSync: true,
        titles: [],
        dilemmas: [],
        concepts: [],
        deletedIds: [],
      },
    ]);
  });

  it('contains only the public fields of a title', async () => {
    const { id, updatedAt } = await createTitle(PUBLISHED);
    expect((await syncCatalog(server)).titles).toEqual([
      {
        ...TITLE_FIELDS,
        ...PUBLISHED,
        id,
        updatedAt,
        isPsychologyThemed: false,
        posterUrl: null,
        posterGridUrl: null,
        posterThumbhash: null,
      },
    ]);
  });

  it('lists options in order with their weights', async () => {
    await createDilemma(PUBLISHED);
    expect((await syncCatalog(server)).dilemmas[0].options).toEqual(
      DILEMMA_FIELDS.options.map((option, order) => ({ ...option, order, id: expect.any(String) })),
    );
  });

  it('omits draft titles and draft dilemmas', async () => {
    const { id, titleId } = await createDilemma(PUBLISHED);
    await createDilemma({ titleId });
    await createDilemma();
    expect(await syncCatalog(server)).toMatchObject({
      titles: [{ id: titleId }],
      dilemmas: [{ id }],
    });
  });

  it('keeps a retired dilemma, flagged and with its weights', async () => {
    const { id, options } = await createDilemma(PUBLISHED);
    await curator.post(`/curator/dilemmas/${id}/retire`);
    expect((await syncCatalog(server)).dilemmas).toMatchObject([{ status: 'retired', options }]);
  });
});

describe('incremental sync', () => {
  it('returns the same cursor in under 300 bytes when nothing changed', async () => {
    await importTitles(1);
    const { cursor } = await syncCatalog(server);
    const [page] = (await syncCatalog(server, cursor)).pages;
    expect(page).toMatchObject({ cursor, isFullSync: false, titles: [], concepts: [] });
    expect(JSON.stringify(page).length).toBeLessThan(300);
  });

  it('continues from the cursor of an empty catalog', async () => {
    const { cursor } = await syncCatalog(server);
    const { id } = await createDilemma(PUBLISHED);
    expect((await syncCatalog(server, cursor)).pages).toMatchObject([
      { isFullSync: false, dilemmas: [{ id }] },
    ]);
  });

  it('returns only the title of an edited dilemma, with all its dilemmas', async () => {
    await importTitles(1);
    const { id, titleId } = await createDilemma(PUBLISHED);
    const sibling = await createDilemma({ ...PUBLISHED, titleId });
    const { cursor } = await syncCatalog(server);
    await curator.put(`/curator/dilemmas/${id}`, { setupEn: 'Edited.' });
    expect(await syncCatalog(server, cursor)).toMatchObject({
      titles: [{ id: titleId }],
      dilemmas: [{ id, setupEn: 'Edited.' }, { id: sibling.id }],
      concepts: [],
    });
  });

  it('reports a deleted dilemma', async () => {
    const { id } = await createDilemma(PUBLISHED);
    const { cursor } = await syncCatalog(server);
    await curator.delete(`/curator/dilemmas/${id}`);
    expect(await syncCatalog(server, cursor)).toMatchObject({ deletedIds: [id], dilemmas: [] });
  });

  it('reports a deleted title and its non-draft dilemmas', async () => {
    const { id, titleId } = await createDilemma(PUBLISHED);
    await createDilemma({ titleId });
    const { cursor } = await syncCatalog(server);
    await curator.delete(`/curator/titles/${titleId}`);
    expect((await syncCatalog(server, cursor)).deletedIds.sort()).toEqual([id, titleId].sort());
  });

  it('misses no title while edits commit concurrently', async () => {
    const edits = Array.from({ length: 15 }, () => createTitle(PUBLISHED));
    const receivedIds = new Set();
    let cursor = '';
    for (const edit of edits) {
      await edit;
      const changes = await syncCatalog(server, cursor);
      changes.titles.forEach((title) => receivedIds.add(title.id));
      cursor = changes.cursor;
    }
    expect(receivedIds.size).toBe(15);
  });

  it('reads a page from one snapshot when an edit commits between its queries', async () => {
    const { setupEn } = await createDilemma(PUBLISHED);
    const { dilemmas } = await runWhileLocked(
      server.database,
      (transaction) =>
        transaction.execute(sql`lock table dilemmas; update dilemmas set setup_en = 'Later.'`),
      () => syncCatalog(server),
    );
    expect(dilemmas).toMatchObject([{ setupEn }]);
  });
});

describe('paging', () => {
  it('splits one import of 45 titles into pages of 20, each with its dilemmas', async () => {
    await importTitles(45);
    const { pages, titles } = await syncCatalog(server);
    expect(pages.map((page) => [page.titles.length, page.dilemmas.length])).toEqual([
      [20, 20],
      [20, 20],
      [5, 5],
    ]);
    expect(new Set(titles.map((title) => title.id)).size).toBe(45);
  });

  it('returns exactly 20 titles as one page', async () => {
    await importTitles(20);
    expect((await syncCatalog(server)).pages).toHaveLength(1);
  });

  it('sets isFullSync and sends the concepts on the first page only', async () => {
    await importTitles(21);
    expect((await syncCatalog(server)).pages).toMatchObject([
      { isFullSync: true, concepts: [{ nameEn: 'White lie' }] },
      { isFullSync: false, concepts: [] },
    ]);
  });

  it('delivers an edit and a deletion made while a sync was interrupted', async () => {
    await importTitles(21);
    const { body: firstPage } = await server.publicClient.get('/catalog');
    const [edited, deleted] = firstPage.titles;
    await curator.put(`/curator/titles/${edited.id}`, { nameEn: 'Edited' });
    await curator.delete(`/curator/titles/${deleted.id}`);
    expect(await syncCatalog(server, firstPage.cursor)).toMatchObject({
      titles: [{ nameEn: 'The Key' }, { id: edited.id, nameEn: 'Edited' }],
      deletedIds: expect.arrayContaining([deleted.id]),
    });
  });
});

describe('an unrecognised cursor starts a full sync', () => {
  async function expectFullSync(cursor: string) {
    const { pages } = await syncCatalog(server, cursor);
    expect(pages).toEqual((await syncCatalog(server)).pages);
  }

  it.each(['7', '2026-01-01T00:00:00Z', 'a_b_c', '\0'])('for the text %j', async (cursor) => {
    await createTitle(PUBLISHED);
    await expectFullSync(cursor);
  });

  it('for a cursor from another database at the same revision', async () => {
    const otherServer = await startTestServer();
    onTestFinished(() => otherServer.close());
    await importFiles(otherServer, { 'titles/key.yaml': buildTitle() });
    await importTitles(1);
    await expectFullSync((await syncCatalog(otherServer)).cursor);
  });

  it.each([0, 1, 2])(
    'for a cursor ahead of a restore that %i edits followed',
    async (editCount) => {
      await createTitle(PUBLISHED);
      await createTitle(PUBLISHED);
      const { cursor } = await syncCatalog(server);
      await server.database.execute(sql`
      delete from titles where revision > 1;
      delete from revision_tokens where revision > 1;
      update catalog_revision set revision = 1`);
      for (let index = 0; index < editCount; index++) await createTitle(PUBLISHED);
      await expectFullSync(cursor);
    },
  );
});

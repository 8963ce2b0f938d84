import { buildCatalog, buildConcept, buildDilemma } from '../testing/builders';
import { setUpFixture } from './fixture';
import { TARGETS } from './targets';

const content = { ...buildCatalog(25, 2), concepts: [buildConcept()], tags: [] };
const ANY_STRING = expect.any(String);

describe.each(TARGETS)('the catalog on %s', (_name, startTarget) => {
  const { getTarget, createClient, downloadPages } = setUpFixture(startTarget, content);

  const getLatestCursor = async () => (await downloadPages()).at(-1).cursor;

  it('answers the health check without a token', async () => {
    expect(await createClient().getJson('/health')).toEqual({ status: 'ok' });
  });

  it('sends a full sync in pages and flags only the first', async () => {
    const pages = await downloadPages();
    expect(pages).toMatchObject([
      { isFullSync: true, hasMore: true },
      { isFullSync: false, hasMore: false },
    ]);
    expect(pages.flatMap((page) => page.titles)).toHaveLength(25);
  });

  it('sends titles, dilemmas and concepts with every field', async () => {
    const pages = await downloadPages();
    const listRecords = (name) => pages.flatMap((page) => page[name]);
    const [dilemma] = content.dilemmas;
    const options = dilemma.options.map((option) => ({ ...option, id: ANY_STRING }));
    const generatedFields = { id: ANY_STRING, updatedAt: ANY_STRING };
    expect(listRecords('titles')).toContainEqual({ ...content.titles[0], ...generatedFields });
    expect(listRecords('dilemmas')).toContainEqual({
      ...dilemma,
      ...generatedFields,
      titleId: ANY_STRING,
      options,
    });
    expect(listRecords('concepts')).toEqual([{ ...content.concepts[0], id: ANY_STRING }]);
  });

  it('returns an empty page and the same cursor when nothing changed', async () => {
    const cursor = await getLatestCursor();
    expect(await downloadPages(cursor)).toEqual([
      {
        cursor,
        hasMore: false,
        isFullSync: false,
        titles: [],
        dilemmas: [],
        concepts: [],
        deletedIds: [],
      },
    ]);
  });

  it('starts a full sync for an unrecognised cursor', async () => {
    expect((await createClient().getCatalogPage('unknown')).isFullSync).toBe(true);
  });

  it('sends a title with all its dilemmas after a retired one is added', async () => {
    const cursor = await getLatestCursor();
    const newDilemma = buildDilemma({ id: 'new', titleId: 'title-2', order: 2, status: 'retired' });
    const dilemmas = [...content.dilemmas.slice(2, 4), newDilemma];
    await getTarget().saveContent({ ...content, titles: [content.titles[1]], dilemmas });
    expect(await downloadPages(cursor)).toMatchObject([
      {
        isFullSync: false,
        titles: [{ nameEn: 'Name of title-2' }],
        dilemmas: [{ status: 'published' }, { status: 'published' }, { status: 'retired' }],
      },
    ]);
  });
});

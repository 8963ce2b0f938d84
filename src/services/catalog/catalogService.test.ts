import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildCatalog, buildConcept, buildOption, buildTitle } from '../../../dev/testing/builders';
import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import { MAX_TEXT_LENGTHS } from '../../../server/src/catalog/content.rules';
import {
  selectCatalogSync,
  selectConcepts,
  selectDilemma,
  selectProfile,
  selectPublishedTitles,
  selectTitle,
  syncCatalog,
} from '../../store';

jest.useFakeTimers();

const TITLE_COUNT = 50;

function createServer() {
  return createFakeServer({ ...buildCatalog(TITLE_COUNT, 2), concepts: [buildConcept()] });
}

const getTitleCount = (app) => app.select(selectPublishedTitles).length;
const countFullSyncs = (server) =>
  server.listRequests('GET /catalog').filter(({ query }) => !query.since).length;

describe('syncing', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp({ server: createServer() });
    app.device.writtenKeys.length = 0;
  });

  const runSync = () => app.dispatch(syncCatalog()).unwrap();

  it('serves every page from storage after an offline restart', async () => {
    app.device.setOnline(false);
    app = await launchApp(app);
    expect(getTitleCount(app)).toBe(TITLE_COUNT);
    expect(app.select(selectCatalogSync)).toEqual({
      status: 'failed',
      failure: { kind: 'offline' },
    });
  });

  it('writes nothing when the catalog is unchanged', async () => {
    await runSync();
    expect(app.device.writtenKeys).toEqual([]);
  });

  it('keeps selector results identical when the catalog is unchanged', async () => {
    const titles = app.select(selectPublishedTitles);
    await runSync();
    expect(app.select(selectPublishedTitles)).toBe(titles);
  });

  it('writes only the chunks of an edited title', async () => {
    app.server.saveContent({ titles: [buildTitle({ nameEn: 'Renamed' })] });
    await runSync();
    expect(app.select(selectTitle, 'title-1').nameEn).toBe('Renamed');
    expect(app.device.writtenKeys).toEqual([
      'catalog/dilemmas/0',
      'catalog/titles/0',
      'catalog/checkpoint',
    ]);
  });

  it.each(['title-1', 'dilemma-1'])('removes the dilemma when %s is deleted', async (id) => {
    app.server.deleteContent(id);
    await runSync();
    expect((await launchApp(app)).select(selectDilemma, 'dilemma-1')).toBeUndefined();
  });

  it('removes a deleted concept', async () => {
    expect(app.select(selectConcepts)).toHaveLength(1);
    app.server.deleteContent('concept-1');
    await runSync();
    expect(app.select(selectConcepts)).toEqual([]);
  });

  it('requests a page again after its write failed', async () => {
    app.server.saveContent({ titles: [buildTitle({ nameEn: 'Renamed' })] });
    app.device.faults.isStorageFull = true;
    await expect(runSync()).rejects.toEqual({ kind: 'storage' });
    app.device.faults.isStorageFull = false;
    await runSync();
    expect(app.select(selectTitle, 'title-1').nameEn).toBe('Renamed');
  });

  describe('from an unrecognised cursor, after the first of two pages', () => {
    beforeEach(async () => {
      const server = createFakeServer(buildCatalog(30, 2));
      server.injectFault({ type: 'delay', delayMs: 1_000 });
      app = await launchApp({ device: app.device, server });
      await advanceTime(1_000);
    });

    it('keeps the old titles until the last page arrives', async () => {
      expect(getTitleCount(app)).toBe(TITLE_COUNT);
      await advanceTime(1_000);
      expect(getTitleCount(app)).toBe(30);
    });

    it('resumes at the second page after a restart', async () => {
      app = await launchApp(app);
      await advanceTime(1_000);
      expect(getTitleCount(app)).toBe(30);
    });
  });
});

describe('storage', () => {
  const DAMAGED_KEY = 'catalog/dilemmas/0';
  const DAMAGE_CASES = [
    ['truncated', ({ storedItems }) => storedItems.set(DAMAGED_KEY, '{"version":1,"da')],
    ['invalid', ({ storedItems }) => storedItems.set(DAMAGED_KEY, '{"version":1,"data":[{}]}')],
    [
      'of another version',
      ({ storedItems }) => storedItems.set(DAMAGED_KEY, '{"version":2,"data":[]}'),
    ],
    ['unreadable', ({ faults }) => faults.unreadableKeys.add(DAMAGED_KEY)],
  ];

  it.each(DAMAGE_CASES)(
    'downloads the catalog again and keeps a pending vote when a chunk is %s',
    async (_name, damageChunk) => {
      const app = await launchOnboardedApp({ server: createServer() });
      app.server.injectFault({ type: 'hang' }, { route: 'PUT /votes' });
      await app.chooseOption('dilemma-1-a');
      damageChunk(app.device);
      const restartedApp = await launchApp(app);
      expect(getTitleCount(restartedApp)).toBe(TITLE_COUNT);
      expect(restartedApp.select(selectProfile).answerCount).toBe(1);
    },
  );

  it('runs one full sync for a damaged chunk that no item is assigned to afterwards', async () => {
    const app = await launchApp();
    app.device.storedItems.set('catalog/dilemmas/9', 'damaged');
    await launchApp(await launchApp(app));
    expect(countFullSyncs(app.server)).toBe(2);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'completes the repair of a chunk after a crash at write %i',
    async (writeCount) => {
      const app = await launchApp({ server: createServer() });
      app.device.storedItems.set('catalog/dilemmas/2', 'damaged');
      app.device.setOnline(false);
      await launchApp(app);
      app.device.faults.writesUntilCrash = writeCount;
      app.device.setOnline(true);
      await advanceTime();
      expect(getTitleCount(await launchApp(app))).toBe(TITLE_COUNT);
    },
  );

  it('keeps each value under 2 MB with every text at its maximum length', async () => {
    const createTexts = (field, length = MAX_TEXT_LENGTHS[field]) => ({
      [`${field}En`]: '—'.repeat(length),
      [`${field}Ru`]: '—'.repeat(length),
    });
    const fields = ['setup', 'heading', 'characterName', 'outcome', 'discussionQuestion'];
    const options = Array(4).fill(buildOption(createTexts('text', MAX_TEXT_LENGTHS.optionText)));
    const content = buildCatalog(1, 100);
    for (const dilemma of content.dilemmas) {
      Object.assign(dilemma, { options }, ...fields.map((field) => createTexts(field)));
    }
    const { device } = await launchApp({ server: createFakeServer(content) });
    const byteCounts = [...device.storedItems.values()].map(
      (text) => new TextEncoder().encode(text).length,
    );
    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeGreaterThan(2_000_000);
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });
});

import { test as baseTest, expect } from '@playwright/test';
import type { AxiosInstance } from 'axios';
import { createTestDatabase, type TestDatabase } from '../../dev/backend/database';
import { addDemoData } from '../../dev/backend/demoData';
import { migrateDatabase } from '../../dev/backend/serverCommands';
import { startBackend, type Backend } from '../../dev/backend/startBackend';
import { startHttpServer } from '../../dev/ports';
import { servePreview } from '../../dev/preview/servePreview';
import { resolveLocale } from '../../src/domain/locale';
import { createAnonymousClient } from './apiClient';
import { createCurator, type Curator } from './curator';
import { PREVIEW_DIRECTORY } from './outputDirectories';
import { Phone } from './phone';

export { expect };

/** Importing the starter catalog renders every poster. */
const BACKEND_TIMEOUT_MS = 300_000;

type CatalogName = 'empty' | 'starter';

interface TestFixtures {
  /** `test.use({ catalog: 'starter' })` selects the starter catalog with the demo voters. */
  catalog: CatalogName;
  /** The real server, on a database that belongs to this test alone. */
  backend: Backend;
  /** A client of a new anonymous account. */
  api: AxiosInstance;
  curator: Curator;
  /** The app in Playwright's `page`. It is not running until the test calls `launch`. */
  phone: Phone;
  secondPhone: Phone;
  /** The URL of a server that accepts connections and never responds. */
  unresponsiveUrl: string;
}

interface WorkerFixtures {
  previewUrl: string;
  /** Databases that are prepared on first use and then copied for each test. */
  templates: Map<CatalogName, TestDatabase>;
}

async function getTemplate(templates: WorkerFixtures['templates'], catalog: CatalogName) {
  const existingTemplate = templates.get(catalog);
  if (existingTemplate) return existingTemplate;

  const template = await createTestDatabase();
  templates.set(catalog, template);
  await migrateDatabase(template.url);
  if (catalog === 'starter') await addDemoData(template.url);
  return template;
}

async function providePhone(phone: Phone, provide: (phone: Phone) => Promise<void>) {
  await provide(phone);
  expect(phone.uncaughtErrors, 'uncaught errors in the app').toEqual([]);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const server = await servePreview(PREVIEW_DIRECTORY);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  templates: [
    async ({}, provide) => {
      const templates = new Map<CatalogName, TestDatabase>();
      await provide(templates);
      await Promise.all([...templates.values()].map((template) => template.drop()));
    },
    { scope: 'worker' },
  ],

  catalog: ['empty', { option: true }],

  backend: [
    async ({ catalog, templates, previewUrl }, provide) => {
      const template = await getTemplate(templates, catalog);
      const backend = await startBackend({ template, settings: { CORS_ORIGINS: previewUrl } });
      await provide(backend);
      await backend.stop();
    },
    { timeout: BACKEND_TIMEOUT_MS },
  ],

  api: async ({ backend }, provide) => provide(await createAnonymousClient(backend)),

  curator: async ({ backend }, provide) => provide(await createCurator(backend)),

  phone: ({ backend, previewUrl, page, locale }, provide) =>
    providePhone(new Phone(page, previewUrl, backend.url, resolveLocale([locale ?? ''])), provide),

  secondPhone: async ({ backend, previewUrl, browser }, provide) => {
    const page = await browser.newPage();
    await providePhone(new Phone(page, previewUrl, backend.url), provide);
    await page.close();
  },

  unresponsiveUrl: async ({}, provide) => {
    const server = await startHttpServer(() => undefined);
    await provide(server.url);
    await server.stop();
  },
});

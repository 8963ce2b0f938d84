import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewOptions } from '../../dev/browser/previewOptions';
import { DEFAULT_LOCALE, type Locale } from '../../src/domain/locale';
import { createI18n } from '../../src/i18n/createI18n';

/** The IndexedDB databases of dev/browser/storage.ts. */
type StorageName = 'storage' | 'secureStorage';

/** Runs in the page, so it cannot use anything outside its own body. */
async function readDatabase(databaseName: string): Promise<Record<string, string>> {
  const getResult = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve) => {
      request.onsuccess = () => resolve(request.result);
    });

  const database = await getResult(indexedDB.open(databaseName));
  const store = database.transaction('items').objectStore('items');
  const [keys, values] = await Promise.all([
    getResult(store.getAllKeys()),
    getResult(store.getAll()),
  ]);
  database.close();
  return Object.fromEntries(keys.map(String).map((key, index) => [key, String(values[index])]));
}

async function fetchOutsideBrowser(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** One installation of the app. Its browser context holds its storage and its network state. */
export class Phone {
  readonly uncaughtErrors: Error[] = [];
  /** The app's translations in the language of the device. */
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    private readonly apiUrl: string,
    readonly locale: Locale = DEFAULT_LOCALE,
  ) {
    this.t = createI18n(locale).t;
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  /** Starts the app, or restarts it with its stored data. Both API URLs default to the backend. */
  async launch(options: PreviewOptions = {}): Promise<void> {
    const query = new URLSearchParams({
      primaryApiUrl: this.apiUrl,
      backupApiUrl: this.apiUrl,
      ...options,
    });
    await this.page.goto(`${this.previewUrl}/?${query.toString()}`);
  }

  /** The bundle and its assets stay available offline, as those of an installed app do. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.previewUrl}/**`, fetchOutsideBrowser);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.unroute(`${this.previewUrl}/**`, fetchOutsideBrowser);
  }

  /** Delivers a link to the running app. For a cold start, pass `link` to `launch`. */
  async openLink(url: string): Promise<void> {
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('deeplink', { detail })),
      url,
    );
  }

  async resumeFromBackground(): Promise<void> {
    await this.page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  }

  /** Returns the text that was last passed to the share sheet. */
  readSharedText(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  readStorage(name: StorageName = 'storage'): Promise<Record<string, string>> {
    return this.page.evaluate(readDatabase, name);
  }

  /** Takes effect at the next launch, as after a reinstall or a restore from a backup. */
  async deleteStorage(name: StorageName): Promise<void> {
    await this.page.evaluate((databaseName) => {
      indexedDB.deleteDatabase(databaseName);
    }, name);
  }
}

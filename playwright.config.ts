import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/preview/chromium';
import { RESULTS_DIRECTORY } from './e2e/support/outputDirectories';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: RESULTS_DIRECTORY,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    // Chromium treats a page that was launched offline as public, and the API is on loopback.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});

import { expect, test as baseTest } from './support/fixtures';
import { getButton, getText, launchAndOnboard, openTab } from './support/player';
import { castRemoteVotes, createTruthDilemmas } from './support/remoteVotes';
import { startSuspendableProxy } from './support/suspendableProxy';

const REQUEST_TIMEOUT_MS = 5000;
const FAILOVER_DEADLINE_MS = 12_000;
const FRAME_DURATION_MS = 16;

const test = baseTest.extend<{ primary: Awaited<ReturnType<typeof startSuspendableProxy>> }>({
  primary: async ({ backend }, provide) => {
    const proxy = await startSuspendableProxy(backend.url);
    await provide(proxy);
    await proxy.stop();
  },
});

test('acceptance 10: Profile loads from the backup when the primary never answers', async ({
  backend,
  curator,
  page,
  phone,
  primary,
}) => {
  test.slow();
  const backup = await backend.startInstance();
  const dilemmas = await createTruthDilemmas(curator, 5);
  const title = await curator.createTitle({
    nameEn: 'The Pardon',
    tags: [{ axis: 'truthMercy', direction: 1, strength: 3 }],
  });
  await curator.createDilemma({ titleId: title.id });
  await page.clock.install();
  await launchAndOnboard(phone, { primaryApiUrl: primary.url, backupApiUrl: backup.url });
  await expect(getButton(phone, /^The Pardon/)).toBeVisible();
  await openTab(phone, 'Settings');
  await Promise.all([
    page.waitForResponse(`${primary.url}/me/votes`),
    getButton(phone, 'Sync now').click(),
  ]);
  await expect(getButton(phone, 'Sync now')).toBeEnabled();
  await castRemoteVotes(backend, phone, dilemmas);
  const responseUrls: string[] = [];
  page.on('response', (response) => responseUrls.push(response.url()));
  // The test advances the app's clock, so the load of the machine does not count as elapsed time.
  const startTimeMs = Date.now() + 60_000;
  await page.clock.pauseAt(startTimeMs);
  primary.suspend();

  await openTab(phone, 'Profile');
  for (const attemptCount of [1, 2]) {
    await expect.poll(primary.getUnansweredRequestCount).toBe(attemptCount);
    await page.clock.runFor(REQUEST_TIMEOUT_MS);
    await expect(page.getByRole('alert')).toHaveCount(0);
  }

  await expect(async () => {
    await page.clock.runFor(FRAME_DURATION_MS);
    await expect(getButton(phone, /The Pardon.*Pushes toward Mercy/)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await expect(getText(phone, /^From 5 answers/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(responseUrls).toEqual(
    ['/me', '/me/votes', '/recommendations'].map((path) => backup.url + path),
  );
  expect(await page.evaluate(() => Date.now())).toBeLessThan(startTimeMs + FAILOVER_DEADLINE_MS);
});

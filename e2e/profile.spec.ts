import { readFile } from 'node:fs/promises';
import type { Curator } from './support/curator';
import { expect, test } from './support/fixtures';
import { downloadFile, getButton, getText, launchAndOnboard, openTab } from './support/player';
import { castRemoteVotes, createTruthDilemmas } from './support/remoteVotes';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
/** Excludes a blank capture, which compresses far better than the text and the gradients. */
const MIN_IMAGE_BYTE_COUNT = 100_000;

async function createTaggedTitle(
  curator: Curator,
  nameEn: string,
  direction: -1 | 1,
  strength: number,
) {
  const tags = [{ axis: 'truthMercy' as const, direction, strength }];
  const title = await curator.createTitle({ nameEn, tags });
  await curator.createDilemma({ titleId: title.id });
}

test.beforeEach('answer six dilemmas toward Truth', async ({ backend, curator, phone }) => {
  const dilemmas = await createTruthDilemmas(curator, 6);
  await launchAndOnboard(phone);
  await castRemoteVotes(backend, phone, dilemmas);
});

test('acceptance 11: a Truth leaning gets five titles tagged toward Mercy', async ({
  curator,
  phone,
}) => {
  await createTaggedTitle(curator, 'Truth 3', -1, 3);
  for (const strength of [1, 2, 2, 2, 3, 3]) {
    await createTaggedTitle(curator, `Mercy ${strength}`, 1, strength);
  }

  await openTab(phone, 'Profile');

  await expect(getText(phone, /^From 6 answers/)).toBeVisible();
  await expect(getButton(phone, /Pushes toward/)).toContainText(
    [3, 3, 2, 2, 2].map((strength) => `Mercy ${strength}`),
  );
  await expect(getText(phone, /^Pushes toward/)).toHaveText(Array(5).fill('Pushes toward Mercy'));
});

test('selects the point under a drag on the history chart', async ({ page, phone }) => {
  await openTab(phone, 'Profile');
  const chart = page.getByRole('slider', { name: /6 answers/ });
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.hover({ position: { x: width - 10, y: 70 } });
  const { x, y } = await chart.evaluate((element) => element.getBoundingClientRect().toJSON());

  await page.mouse.down();
  await page.mouse.move(x + 0.6 * width, y + 70, { steps: 5 });
  await expect(getButton(phone, /Scene 4/)).toBeVisible();
  await page.mouse.move(x + 0.2 * width, y + 70, { steps: 5 });
  await page.mouse.up();

  await expect(getButton(phone, /Scene 2/)).toContainText(/The Night Train · \d+ \w+/);
  await expect(chart).toHaveAttribute('aria-valuenow', '2');
});

test('selects the point under a tap on the history chart', async ({ page, phone }) => {
  await openTab(phone, 'Profile');

  await page.getByRole('slider', { name: /6 answers/ }).tap({ position: { x: 10, y: 70 } });

  await expect(getButton(phone, /Scene 1/)).toBeVisible();
});

test('lists the statistics of every answer', async ({ phone }) => {
  await openTab(phone, 'Profile');

  await getButton(phone, /^You and others/).click();

  await expect(getText(phone, 'Statistics unlock at 50 votes (now 1)')).toHaveCount(6);
});

test('shares the profile as a 1080 × 1920 PNG', async ({ phone }, testInfo) => {
  await openTab(phone, 'Profile');
  await getButton(phone, 'Share your profile').click();

  const download = await downloadFile(phone, 'Share');

  const imagePath = testInfo.outputPath('profile.png');
  await download.saveAs(imagePath);
  const image = await readFile(imagePath);
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(image.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(1920);
  expect(image.length).toBeGreaterThan(MIN_IMAGE_BYTE_COUNT);
});

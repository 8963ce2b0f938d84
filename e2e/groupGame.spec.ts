import type { Page } from '@playwright/test';

import { expect, test as baseTest } from './support/fixtures';

const REPORT = 'Report him.';
const HIDE = 'Hide him.';
const PAY = 'Pay his fare.';

const test = baseTest.extend<{ dilemmaIds: string[] }>({
  /** Publishes a title with two dilemmas and opens its game set-up. */
  dilemmaIds: [
    async ({ curator, phone, page }, provide) => {
      const title = await curator.createTitle();
      const first = await curator.createDilemma({ titleId: title.id, order: 0, spoiler: true });
      const second = await curator.createDilemma({ titleId: title.id, order: 1 });
      await phone.launch();
      await clickButtons(page, 'Continue', 'Skip', title.nameEn, 'With friends');
      await provide([first.id, second.id]);
    },
    { auto: true },
  ],
});

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

async function chooseOption(page: Page, optionText: string) {
  await clickButtons(page, 'I have the phone');
  await page.getByRole('radio', { name: optionText }).click();
  await clickButtons(page, 'Confirm');
}

async function playRound(page: Page, optionTexts: string[]) {
  await clickButtons(page, 'Start choosing');
  for (const optionText of optionTexts) await chooseOption(page, optionText);
  await clickButtons(page, 'Reveal the choices');
}

const startGame = (page: Page) => clickButtons(page, 'Start the game', 'We’ve all seen it');

test('leaves the tallies and the profile unchanged after an offline four-player game', async ({
  backend,
  curator,
  dilemmaIds,
  page,
  phone,
}) => {
  await phone.goOffline();
  await clickButtons(page, 'Add player', 'Add player');
  await startGame(page);
  await playRound(page, [REPORT, HIDE, HIDE, REPORT]);
  await expect(page.getByRole('heading', { name: 'The room is split' })).toBeVisible();
  await clickButtons(page, 'Next dilemma');
  await playRound(page, [PAY, PAY, PAY, HIDE]);
  await expect(page.getByRole('listitem').filter({ hasText: HIDE })).toContainText('Player 4');
  await clickButtons(page, 'See who thinks alike');
  await expect(page.getByText('Choices matched 42% of the time')).toBeVisible();
  await clickButtons(page, 'Play another');

  // The new title appears once the app has synchronized after the reconnect.
  const newTitle = await curator.createTitle({ nameEn: 'The Morning Ferry' });
  await curator.createDilemma({ titleId: newTitle.id });
  await phone.goOnline();
  await expect(page.getByRole('button', { name: newTitle.nameEn })).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Answer a dilemma to start your profile.')).toBeVisible();
  expect(await Promise.all(dilemmaIds.map(backend.readTallies))).toEqual([
    [0, 0, 0],
    [0, 0, 0],
  ]);
});

test('keeps the confirmed choices after a restart mid-game', async ({ page, phone }) => {
  await page.getByLabel('Name of player 1').fill('Fox');
  await startGame(page);
  await clickButtons(page, 'Start choosing');
  await chooseOption(page, HIDE);
  await clickButtons(page, 'I have the phone');

  await phone.launch();
  await clickButtons(page, 'Movie night');
  await expect(page.getByRole('heading', { name: 'Pass the phone to Player 2' })).toBeVisible();
  await chooseOption(page, PAY);
  await clickButtons(page, 'Reveal the choices');

  await expect(page.getByRole('listitem').filter({ hasText: HIDE })).toContainText('Fox');
});

test('stops at the hand-over after a double tap on Confirm', async ({ page }) => {
  await startGame(page);
  await clickButtons(page, 'Start choosing', 'I have the phone');
  await page.getByRole('radio', { name: HIDE }).click();

  await page.getByRole('button', { name: 'Confirm' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Pass the phone to Player 2' })).toBeVisible();
});

test('uploads only the answers of the player that the owner saves', async ({
  backend,
  dilemmaIds,
  page,
}) => {
  await startGame(page);
  await playRound(page, [REPORT, HIDE]);
  await clickButtons(page, 'Next dilemma');
  await playRound(page, [REPORT, PAY]);
  await clickButtons(page, 'See who thinks alike', 'Save my answers');

  await page.getByRole('radio', { name: 'Player 2' }).click();
  await clickButtons(page, 'Save to my profile');

  await expect(page.getByText('Saved to your profile: Player 2')).toBeVisible();
  await expect
    .poll(() => Promise.all(dilemmaIds.map(backend.readTallies)))
    .toEqual([
      [0, 1, 0],
      [0, 0, 1],
    ]);
});

import { expect, test } from './support/fixtures';
import {
  answerDilemma,
  confirmOption,
  getButton,
  getText,
  launchAndOnboard,
  openDilemma,
  openTab,
  readStoredVotes,
} from './support/player';
import { castRemoteVotes, createTruthDilemmas } from './support/remoteVotes';

const SYNC_DEADLINE_MS = 60_000;

test('acceptance 1: a fresh installation reaches an empty Home while offline', async ({
  curator,
  page,
  phone,
}) => {
  await curator.createDilemma();
  await phone.goOffline();

  await phone.launch();
  await expect(page.getByRole('radio')).toHaveText(['English', 'Русский']);
  await getButton(phone, 'Continue').click();
  await getButton(phone, 'Skip').click();

  await expect(getText(phone, /^You’re offline/)).toBeVisible();
  await expect(getText(phone, 'No dilemmas yet')).toBeVisible();
  expect(await phone.readStorage('secureStorage')).toEqual({});
});

test('acceptance 7: an offline vote syncs when the network returns', async ({
  backend,
  curator,
  phone,
}) => {
  const { id, options } = await curator.createDilemma();
  const optionId = options[1].id;
  await backend.castVotes(optionId, 2);
  await launchAndOnboard(phone);
  await expect(getButton(phone, /^The Night Train/)).toBeVisible();
  await phone.goOffline();
  await openDilemma(phone, id);
  await confirmOption(phone, 'Hide him.');
  await expect(getText(phone, 'Available when online.')).toBeVisible();
  expect(await readStoredVotes(phone)).toMatchObject([{ optionId, syncState: 'pending' }]);
  expect(await backend.readTallies(id)).toEqual([0, 2, 0]);

  await phone.goOnline();

  await expect
    .poll(() => readStoredVotes(phone), { timeout: SYNC_DEADLINE_MS })
    .toMatchObject([{ optionId, syncState: 'synced' }]);
  expect(await backend.readTallies(id)).toEqual([0, 3, 0]);
  await expect(getText(phone, 'Statistics unlock at 50 votes (now 3)')).toBeVisible();
});

test('uploads a pending vote after an offline restart', async ({ backend, curator, phone }) => {
  const { id } = await curator.createDilemma();
  await launchAndOnboard(phone);
  await expect(getButton(phone, /^The Night Train/)).toBeVisible();
  await phone.goOffline();
  await answerDilemma(phone, id, 'Report him.');

  await phone.launch();
  await openTab(phone, 'Settings');
  await expect(getText(phone, '1 change waiting to be sent')).toBeVisible();
  await phone.goOnline();

  await expect(getText(phone, 'Everything is synced')).toBeVisible();
  expect(await backend.readTallies(id)).toEqual([1, 0, 0]);
});

test('shows the whole profile except recommendations after an offline restart', async ({
  backend,
  curator,
  page,
  phone,
}) => {
  const dilemmas = await createTruthDilemmas(curator, 5);
  await launchAndOnboard(phone);
  await castRemoteVotes(backend, phone, dilemmas);
  await openTab(phone, 'Profile');
  await expect(getText(phone, /^From 5 answers/)).toBeVisible();

  await phone.goOffline();
  await phone.launch();
  await openTab(phone, 'Profile');

  await expect(getText(phone, 'The Reformer')).toBeVisible();
  await expect(getButton(phone, 'Truth–Mercy: −100')).toBeVisible();
  await expect(page.getByRole('slider', { name: /history: 5 answers/ })).toBeVisible();
  await expect(getText(phone, 'Available when online.')).toBeVisible();
});

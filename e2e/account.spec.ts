import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { runQuery } from '../dev/backend/database';
import type { Backend } from '../dev/backend/startBackend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  answerDilemma,
  confirmOption,
  downloadFile,
  getButton,
  getText,
  launchAndOnboard,
  openDilemma,
  openTab,
  selectRadio,
} from './support/player';
import { submitEmailAndCode } from './support/signIn';

const EMAIL = 'player@understudy.test';

async function linkEmail(backend: Backend, phone: Phone) {
  await openTab(phone, 'Settings');
  await getButton(phone, /^Link an e-mail/).click();
  await submitEmailAndCode(phone, backend, EMAIL);
}

test('acceptance 12: Delete my data clears the phone and reduces the tallies', async ({
  backend,
  curator,
  phone,
}) => {
  const { id, options } = await curator.createDilemma();
  await backend.castVotes(options[0].id, 3);
  const listUserIds = () => runQuery(backend.databaseUrl, 'select id from users order by id');
  const otherUserIds = await listUserIds();
  await launchAndOnboard(phone);
  await answerDilemma(phone, id, 'Report him.');
  await expect.poll(() => backend.readTallies(id)).toEqual([4, 0, 0]);

  await openTab(phone, 'Settings');
  await getButton(phone, 'Delete my data').click();
  await getButton(phone, 'Delete everything').click();

  await expect(getButton(phone, 'Sign in with e-mail')).toBeVisible();
  const storedKeys = Object.keys(await phone.readStorage());
  expect(storedKeys.filter((key) => !key.startsWith('catalog/'))).toEqual([]);
  expect(await phone.readStorage('secureStorage')).toEqual({});
  expect(await backend.readTallies(id)).toEqual([3, 0, 0]);
  expect(await listUserIds()).toEqual(otherUserIds);
});

test('exports a UTF-8 CSV in which no text is a formula', async ({ curator, phone }) => {
  const title = await curator.createTitle({ nameRu: '=1+1' });
  const setupRu = 'Он сказал: "Нет, никогда".\nВы молчите.';
  const { id } = await curator.createDilemma({ titleId: title.id, setupRu });
  await launchAndOnboard(phone);
  await answerDilemma(phone, id, 'Report him.');
  await openTab(phone, 'Settings');
  await selectRadio(phone, 'Русский');

  const download = await downloadFile(phone, /CSV/);

  const content = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/^understudy-answers-[\d-]+\.csv$/);
  expect(content).toMatch(/^\uFEFF/);
  expect(Papa.parse(content, { skipEmptyLines: true }).data.slice(1)).toEqual([
    [
      expect.stringMatching(/^[\d-]+ [\d:]+$/),
      "'=1+1",
      '1999',
      setupRu,
      'Сообщу о нём.',
      '2',
      '0',
      '-1',
    ],
  ]);
});

test.describe('a second phone', () => {
  test.slow();

  test('gets the votes, the demographics and later changes of a linked account', async ({
    backend,
    curator,
    phone,
    secondPhone,
  }) => {
    const { id } = await curator.createDilemma();
    await phone.launch();
    await getButton(phone, 'Continue').click();
    await selectRadio(phone, '25–34');
    await getButton(phone, 'Choose a country').click();
    await phone.page.getByRole('searchbox').fill('germ');
    await selectRadio(phone, 'Germany');
    await getButton(phone, 'Save').click();
    await answerDilemma(phone, id, 'Report him.');
    await linkEmail(backend, phone);

    await secondPhone.launch();
    await getButton(secondPhone, 'Sign in with e-mail').click();
    await submitEmailAndCode(secondPhone, backend, EMAIL);

    await openTab(secondPhone, 'Settings');
    await expect(getText(secondPhone, '25–34 · Germany')).toBeVisible();
    await openTab(secondPhone, 'Profile');
    await expect(getButton(secondPhone, 'Truth–Mercy: −25')).toBeVisible();

    await openDilemma(phone, id);
    await getButton(phone, 'Change answer').click();
    await confirmOption(phone, 'Hide him.');
    await expect.poll(() => backend.readTallies(id)).toEqual([0, 1, 0]);
    await secondPhone.resumeFromBackground();

    await expect(getButton(secondPhone, 'Truth–Mercy: +50')).toBeVisible();
  });

  test('merges its anonymous account, and the newer answer counts once', async ({
    backend,
    curator,
    phone,
    secondPhone,
  }) => {
    const { id } = await curator.createDilemma();
    await launchAndOnboard(phone);
    await answerDilemma(phone, id, 'Report him.');
    await linkEmail(backend, phone);
    await launchAndOnboard(secondPhone);
    await answerDilemma(secondPhone, id, 'Hide him.');
    await expect.poll(() => backend.readTallies(id)).toEqual([1, 1, 0]);

    await linkEmail(backend, secondPhone);

    expect(await backend.readTallies(id)).toEqual([0, 1, 0]);
    await openTab(phone, 'Profile');
    await expect(getButton(phone, 'Truth–Mercy: +50')).toBeVisible();
  });
});

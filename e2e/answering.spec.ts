import { expect, test } from './support/fixtures';
import {
  answerDilemma,
  confirmOption,
  getButton,
  getText,
  launchAndOnboard,
  openDilemma,
  openTab,
  selectRadio,
} from './support/player';

test('acceptance 4: an option weighted (+2, 0, −1) scores +50, 0 and −25', async ({
  curator,
  phone,
}) => {
  await curator.createDilemma();
  await launchAndOnboard(phone);

  await getButton(phone, /^The Night Train/).click();
  await getButton(phone, 'Start').click();
  await confirmOption(phone, 'Report him.');
  await getButton(phone, 'See profile').click();

  await expect(getButton(phone, 'Pragmatism–Idealism: +50')).toBeVisible();
  await expect(getButton(phone, 'Individual–Collective: 0')).toBeVisible();
  await expect(getButton(phone, 'Truth–Mercy: −25')).toBeVisible();
  await expect(getText(phone, 'From 1 answer')).toBeVisible();
});

test('acceptance 5: the 50th vote unlocks the percentages', async ({
  api,
  backend,
  curator,
  phone,
}) => {
  const { id, options } = await curator.createDilemma();
  await backend.castVotes(options[0].id, 19);
  await backend.castVotes(options[1].id, 30);
  expect((await api.get(`/stats/${id}`)).data).toEqual({ locked: true, total: 49 });
  await launchAndOnboard(phone);

  await openDilemma(phone, id);
  await confirmOption(phone, 'Report him.');

  await expect(getText(phone, /%$/)).toHaveText(['40%', '60%', '0%']);
  await expect(getText(phone, '50 votes')).toBeVisible();
  expect(await backend.readTallies(id)).toEqual([20, 30, 0]);
});

test('acceptance 6: a country with 10 of 60 votes is not shown', async ({
  api,
  backend,
  curator,
  phone,
}) => {
  const { id, options } = await curator.createDilemma();
  await backend.castVotes(options[0].id, 49);
  await backend.castVotes(options[1].id, 10, { country: 'FR' });
  await launchAndOnboard(phone);
  await openDilemma(phone, id);
  await confirmOption(phone, 'Report him.');

  await selectRadio(phone, 'By country');

  // The other 50 votes are hidden too: subtracting them from the total would reveal the 10.
  await expect(getText(phone, /^No group is large enough yet/)).toBeVisible();
  await expect(getText(phone, /France|%$/)).toHaveCount(0);
  expect((await api.get(`/stats/${id}?by=country`)).data).toEqual({ total: 60, groups: [] });
});

test('merges the countries under 50 votes into Other', async ({ backend, curator, phone }) => {
  const { id, options } = await curator.createDilemma();
  await backend.castVotes(options[0].id, 50, { country: 'DE' });
  await backend.castVotes(options[1].id, 10, { country: 'FR' });
  await backend.castVotes(options[2].id, 39, { country: 'JP' });
  await launchAndOnboard(phone);
  await openDilemma(phone, id);
  await confirmOption(phone, 'Report him.');

  await selectRadio(phone, 'By country');

  await expect(getText(phone, /^(Germany|France|Japan|Other)$/)).toHaveText(['Germany', 'Other']);
  await expect(getText(phone, /^B · /)).toHaveText(['B · 0%', 'B · 20%']);
});

test('acceptance 8: a changed answer moves the profile and the tallies', async ({
  backend,
  curator,
  phone,
}) => {
  const { id, options } = await curator.createDilemma();
  await backend.castVotes(options[0].id, 3);
  await backend.castVotes(options[1].id, 5);
  await launchAndOnboard(phone);
  await answerDilemma(phone, id, 'Report him.');
  await expect.poll(() => backend.readTallies(id)).toEqual([4, 5, 0]);

  await openDilemma(phone, id);
  await getButton(phone, 'Change answer').click();
  await confirmOption(phone, 'Hide him.');
  await getButton(phone, 'See profile').click();

  await expect(getButton(phone, 'Pragmatism–Idealism: 0')).toBeVisible();
  await expect(getButton(phone, 'Individual–Collective: −25')).toBeVisible();
  await expect(getButton(phone, 'Truth–Mercy: +50')).toBeVisible();
  await expect(getText(phone, 'From 1 answer')).toBeVisible();
  await expect.poll(() => backend.readTallies(id)).toEqual([3, 6, 0]);
});

test('acceptance 9: Russian applies to labels and dilemmas without a restart', async ({
  curator,
  phone,
}) => {
  const { setupRu } = await curator.createDilemma();
  const latinTexts = getText(phone, /^[^а-яё]*[a-z][^а-яё]*$/i);
  await launchAndOnboard(phone);
  await openTab(phone, 'Settings');

  await selectRadio(phone, 'Русский');

  await expect(latinTexts).toHaveText(['English']);
  await openTab(phone, 'Каталог');
  await getButton(phone, /^Ночной поезд/).click();
  await getButton(phone, 'Начать').click();
  await expect(getText(phone, setupRu)).toBeVisible();
  await expect(getText(phone, 'Спрячу его.')).toBeVisible();
  await expect(latinTexts).toHaveCount(0);
});

import appManifest from '../app.json';
import { choosePoster, launchAsCurator, openCatalogEditor } from './support/editorActions';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';
import { confirmOption, getButton, getText, launchAndOnboard, openTab } from './support/player';
import { launchSignedIn } from './support/signIn';

const PLAYER_EMAIL = 'player@understudy.test';

const OPTIONS = [
  { letter: 'A', textEn: 'Enter.', textRu: 'Войду.', weight: 'Idealism +2' },
  { letter: 'B', textEn: 'Turn back.', textRu: 'Поверну назад.', weight: 'Pragmatism −1' },
  { letter: 'C', textEn: 'Destroy it.', textRu: 'Уничтожу её.', weight: 'Collective +2' },
];

async function fillFields(phone: Phone, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

test.beforeEach(({ backend, phone }) => launchAsCurator(phone, backend));

test('acceptance 2: a published title appears on a player’s Home after a refresh', async ({
  phone,
  secondPhone,
}) => {
  test.slow();
  await launchAndOnboard(secondPhone);
  await expect(secondPhone.page.getByText('No dilemmas yet')).toBeVisible();
  await expect(getButton(secondPhone, 'Add title')).toBeHidden();

  await getButton(phone, 'Add title').click();
  await fillFields(phone, {
    'Name · English': 'Stalker',
    'Name · Russian': 'Сталкер',
    Year: '1979',
    'Synopsis · English': 'Three men walk into the Zone.',
    'Synopsis · Russian': 'Трое идут в Зону.',
  });
  await getButton(phone, 'Add dilemma').click();
  await fillFields(phone, {
    'Scene · English': 'You stand before the Room.',
    'Scene · Russian': 'Вы стоите перед Комнатой.',
  });
  await getButton(phone, 'Add option').click();
  for (const { letter, textEn, textRu, weight } of OPTIONS) {
    await fillFields(phone, {
      [`Option ${letter} · English`]: textEn,
      [`Option ${letter} · Russian`]: textRu,
    });
    await phone.page
      .getByRole('radiogroup', { name: `Option ${letter}` })
      .getByRole('radio', { name: weight })
      .click();
  }
  await getButton(phone, 'Publish').click();
  await expect(phone.page.getByText('Saved and published')).toBeVisible();

  await secondPhone.resumeFromBackground();
  await getButton(secondPhone, /Stalker/).click();
  await getButton(secondPhone, /Dilemma 1/).click();
  await getButton(secondPhone, 'I’ve seen it').click();
  await expect(secondPhone.page.getByRole('radio')).toContainText(
    OPTIONS.map(({ textEn }) => textEn),
  );
});

test('acceptance 3: publishing without the Russian setup names the field and keeps the draft', async ({
  curator,
  phone,
}) => {
  const { id } = await curator.createDilemma({ status: 'draft', setupRu: '' });
  await openCatalogEditor(phone);
  await getButton(phone, /The ticket.*Needs Russian scene/).click();
  await getButton(phone, 'Delete dilemma').scrollIntoViewIfNeeded();

  await getButton(phone, 'Publish').click();

  await expect(phone.page.getByText('Add the Russian scene text to publish.')).toBeInViewport();
  expect((await curator.api.get(`/curator/dilemmas/${id}`)).data.status).toBe('draft');
});

test('keeps the focused field visible when the viewport shrinks, as for a keyboard', async ({
  phone,
}) => {
  await getButton(phone, 'Add title').click();
  const yearField = phone.page.getByRole('textbox', { name: 'Year' });
  await yearField.click();

  await phone.page.setViewportSize({ width: 390, height: 400 });

  await expect(yearField).toBeInViewport({ ratio: 1 });
});

test('uploads a poster that was picked before the first save', async ({ curator, phone }) => {
  await getButton(phone, 'Add title').click();
  await choosePoster(phone, appManifest.expo.icon);
  await expect(getButton(phone, 'Replace')).toBeVisible();

  await getButton(phone, 'Save draft').click();

  await expect(phone.page.getByText('Saved', { exact: true })).toBeVisible();
  const [{ posterGridUrl }] = (await curator.api.get('/curator/titles')).data;
  await expect(phone.page.locator(`img[src$="${posterGridUrl}"]`)).toHaveJSProperty(
    'naturalWidth',
    330,
  );
});

test('refuses a file that is not an image as soon as it is picked', async ({ phone }) => {
  await getButton(phone, 'Add title').click();

  await choosePoster(phone, { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('text') });

  await expect(phone.page.getByText('Couldn’t open that image.')).toBeVisible();
});

test('refuses an SVG poster and saves the text', async ({ curator, phone }) => {
  const buffer = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="2" height="3"/>');
  await getButton(phone, 'Add title').click();
  await choosePoster(phone, { name: 'poster.svg', mimeType: 'image/svg+xml', buffer });
  await fillFields(phone, { 'Name · English': 'Stalker' });

  await getButton(phone, 'Save draft').click();

  await expect(phone.page.getByText('Choose a JPEG, PNG or WebP image.')).toBeInViewport();
  const titles = (await curator.api.get('/curator/titles')).data;
  expect(titles).toMatchObject([{ nameEn: 'Stalker', posterUrl: null }]);
});

test('a retired dilemma leaves the lists and counts in the profile on two phones', async ({
  backend,
  browser,
  curator,
  phone,
  previewUrl,
  secondPhone: playerPhone,
}) => {
  test.slow();
  await curator.createDilemma();
  await launchSignedIn(playerPhone, backend, PLAYER_EMAIL);
  await getButton(playerPhone, /The Night Train/).click();
  await getButton(playerPhone, /The ticket/).click();
  await confirmOption(playerPhone, 'Report him.');
  await expect(playerPhone.page.getByText('(now 1)')).toBeVisible();

  await openCatalogEditor(phone);
  await getButton(phone, /The ticket.*1 vote/).click();
  await getButton(phone, 'Retire dilemma').click();
  await getButton(phone, 'Retire').click();
  await expect(getButton(phone, 'Publish again')).toBeVisible();

  await playerPhone.launch();
  const newPhone = new Phone(await browser.newPage(), previewUrl, backend.url);
  await launchSignedIn(newPhone, backend, PLAYER_EMAIL);
  for (const device of [playerPhone, newPhone]) {
    await expect(getText(device, 'No dilemmas yet')).toBeVisible();
    await openTab(device, 'Profile');
    await expect(getButton(device, /Idealism.*50/)).toBeVisible();
  }
  await newPhone.page.close();
});

import { expect, test } from './support/fixtures';
import { confirmOption, getButton, getText, launchAndOnboard, selectRadio } from './support/player';

const LANGUAGES = [
  {
    language: 'English',
    onboardingButtons: ['Continue', 'Skip'],
    query: 'dark knight',
    dilemmaButtons: [/^The Dark Knight/, /The letter/, 'I’ve seen it'],
    option: /^Burn it/,
    confirmButton: 'Confirm',
    expectedDelta: 'Toward Mercy 50',
    expectedVoteCount: '841 votes',
  },
  {
    language: 'Русский',
    onboardingButtons: ['Продолжить', 'Пропустить'],
    query: 'темный рыцарь',
    dilemmaButtons: [/^Тёмный рыцарь/, /Письмо/, 'Да, показать'],
    option: /^Сожгу/,
    confirmButton: 'Подтвердить',
    expectedDelta: 'К милосердию 50',
    expectedVoteCount: '841 голос',
  },
];

test.use({ catalog: 'starter' });
// Both tests run in one worker, so the catalog is imported once.
test.describe.configure({ mode: 'default' });

for (const texts of LANGUAGES) {
  test(`plays a starter dilemma from Welcome to Result in ${texts.language}`, async ({
    page,
    phone,
  }) => {
    await phone.launch();
    await selectRadio(phone, texts.language);
    for (const name of texts.onboardingButtons) await getButton(phone, name).click();

    await page.getByRole('searchbox').fill(texts.query);
    // The list recycles its cells, so a card can change its title until the search has applied.
    await expect(getButton(phone, /, \d{4}, /)).toHaveCount(1);
    for (const name of texts.dilemmaButtons) await getButton(phone, name).click();
    await selectRadio(phone, texts.option);
    await getButton(phone, texts.confirmButton).click();

    await expect(page.getByRole('img', { name: texts.expectedDelta })).toBeVisible();
    await expect(getText(phone, texts.expectedVoteCount)).toBeVisible();
    await expect(getText(phone, /^\d+%$/)).toHaveCount(3);
  });
}

test('answers a dilemma from Ideas and lists the choice under its concept', async ({
  page,
  phone,
}) => {
  await launchAndOnboard(phone);
  await getButton(phone, 'Ideas').click();
  await page.getByRole('searchbox').fill('патернализм car keys');
  await expect(getButton(phone, /answered$/)).toHaveCount(1);
  await getButton(phone, /^Paternalism, 0 of/).click();
  await getButton(phone, /The letter.*The Dark Knight/).click();
  await getButton(phone, 'I’ve seen it').click();
  await confirmOption(phone, /^Burn it/);

  await getButton(phone, /^The idea behind it/).click();

  await expect(getText(phone, 'Your choices, side by side')).toBeVisible();
  await expect(getButton(phone, /The Dark Knight.*Burn it/)).toBeVisible();
});

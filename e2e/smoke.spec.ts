import { expect, test } from './support/fixtures';

test('shows a published title after the first launch', async ({ curator, phone, page }) => {
  const title = await curator.createTitle();
  await curator.createDilemma({ titleId: title.id });

  await phone.launch();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByRole('button', { name: title.nameEn }).first()).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { getButton, getText, launchAndOnboard, openDilemma } from './support/player';

test('opens a shared dilemma after Welcome on another phone', async ({
  curator,
  phone,
  secondPhone,
}) => {
  const { id, setupEn } = await curator.createDilemma();
  const link = `understudy://dilemma/${id}`;
  await launchAndOnboard(phone);
  await openDilemma(phone, id);
  await getButton(phone, 'Share').click();
  await expect
    .poll(() => phone.readSharedText())
    .toBe(`A hard choice from The Night Train. What would you do? Decide in Understudy: ${link}`);

  await launchAndOnboard(secondPhone, { link });

  await expect(getText(secondPhone, setupEn)).toBeVisible();
});

test('opens a title that is newer than the cached catalog on a cold start', async ({
  curator,
  phone,
}) => {
  await launchAndOnboard(phone);
  await expect(getText(phone, 'No dilemmas yet')).toBeVisible();
  const { titleId } = await curator.createDilemma();

  await phone.launch({ link: `understudy://title/${titleId}` });

  await expect(getText(phone, 'A conductor works his last shift.')).toBeVisible();
});

test('shows a cached dilemma as unavailable after it is retired', async ({ curator, phone }) => {
  const { id } = await curator.createDilemma();
  await launchAndOnboard(phone);
  await expect(getButton(phone, /^The Night Train/)).toBeVisible();
  await curator.api.post(`/curator/dilemmas/${id}/retire`, {});

  await openDilemma(phone, id);

  await expect(getText(phone, 'This dilemma isn’t available')).toBeVisible();
});

test('leads from an unknown title to the catalog', async ({ page, phone }) => {
  await launchAndOnboard(phone);

  await phone.openLink(`understudy://title/${randomUUID()}`);

  await expect(getText(phone, 'This title isn’t available')).toBeVisible();
  await getButton(phone, 'Browse titles').click();
  await expect(page.getByRole('tab', { name: 'Titles', selected: true })).toBeVisible();
});

import type { Download, Locator } from '@playwright/test';
import type { Vote } from '../../src/domain/votes';
import type { Phone } from './phone';

export function getButton({ page }: Phone, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Excludes the screens that stay mounted below the current one or in another tab. */
export function getText({ page }: Phone, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function selectRadio({ page }: Phone, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Launches a fresh installation and passes Welcome and Onboarding. */
export async function launchAndOnboard(
  phone: Phone,
  options?: Parameters<Phone['launch']>[0],
): Promise<void> {
  await phone.launch(options);
  await getButton(phone, phone.t('welcome.continue')).click();
  const skipButton = getButton(phone, phone.t('demographics.skip'));
  await skipButton.click();
  await skipButton.waitFor({ state: 'hidden' });
}

export function openDilemma(phone: Phone, dilemmaId: string): Promise<void> {
  return phone.openLink(`understudy://dilemma/${dilemmaId}`);
}

/** Selects and confirms an option on the Dilemma screen, and waits for Result. */
export async function confirmOption(phone: Phone, optionText: string | RegExp): Promise<void> {
  await selectRadio(phone, optionText);
  await getButton(phone, 'Confirm').click();
  await getText(phone, 'Your choice').waitFor();
}

/** Answers a dilemma and returns to the current screen. */
export async function answerDilemma(
  phone: Phone,
  dilemmaId: string,
  optionText: string,
): Promise<void> {
  await openDilemma(phone, dilemmaId);
  await confirmOption(phone, optionText);
  await getButton(phone, 'Back').click();
}

export async function downloadFile(phone: Phone, buttonName: string | RegExp): Promise<Download> {
  // Capturing an image can exceed the action timeout on a loaded machine.
  const download = phone.page.waitForEvent('download', { timeout: 60_000 });
  await getButton(phone, buttonName).click();
  return download;
}

export async function readStoredVotes(phone: Phone): Promise<Vote[]> {
  return Object.entries(await phone.readStorage())
    .filter(([key]) => key.startsWith('account/votes/'))
    .flatMap(([, chunk]) => (JSON.parse(chunk) as { data: Vote[] }).data);
}

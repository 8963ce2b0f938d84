import { runQuery } from '../../dev/backend/database';
import type { Backend } from '../../dev/backend/startBackend';
import type { Phone } from './phone';
import { getButton } from './player';

/** Completes both steps of the open sign-in screen, and waits for the tabs. */
export async function submitEmailAndCode(phone: Phone, backend: Backend, email: string) {
  const { t, page } = phone;
  // Ends the 60 s cooldown of an earlier code for the same address.
  await runQuery(backend.databaseUrl, 'delete from email_codes');
  await page.getByRole('textbox', { name: t('signIn.emailLabel') }).fill(email);
  await getButton(phone, t('signIn.sendCode')).click();
  const codeField = page.getByRole('textbox', { name: t('signIn.codeLabel') });
  await codeField.waitFor();
  await codeField.fill(backend.getEmailCode(email));
  await page.getByRole('tablist').waitFor();
}

/** Launches a fresh installation and signs in from Welcome. */
export async function launchSignedIn(phone: Phone, backend: Backend, email: string) {
  await phone.launch();
  await getButton(phone, phone.t('welcome.signIn')).click();
  await submitEmailAndCode(phone, backend, email);
}

import type { Page } from '@playwright/test';
import type { Backend } from '../../dev/backend/startBackend';
import type { Phone } from './phone';
import { getButton, openTab } from './player';
import { launchSignedIn } from './signIn';

export const CURATOR_EMAIL = 'editor@understudy.test';

export async function launchAsCurator(phone: Phone, backend: Backend) {
  await backend.grantCurator(CURATOR_EMAIL);
  await launchSignedIn(phone, backend, CURATOR_EMAIL);
}

export async function openCatalogEditor(phone: Phone) {
  await openTab(phone, phone.t('common.tabs.Settings'));
  await getButton(phone, phone.t('settings.editor')).click();
}

export async function choosePoster(phone: Phone, file: Parameters<Page['setInputFiles']>[1]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await getButton(phone, phone.t('curator.poster.choose')).click();
  await (await fileChooser).setFiles(file);
}

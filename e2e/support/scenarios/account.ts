import { disableStorage, interceptRequests } from '../faults';
import { launchAndOnboard } from '../player';
import type { ScenarioDriver } from '../scenarioDriver';

const EMAIL = 'a.player.with.a.long.address@understudy.test';

async function visitSignIn(driver: ScenarioDriver) {
  const { t, backend } = driver;
  await driver.pressRow(t('settings.account.link'));
  await driver.inspectState('sign-in', t('signIn.emailHeadline'));
  await driver.fillField(t('signIn.emailLabel'), 'player@');
  await driver.pressButtons(t('signIn.sendCode'));
  await driver.inspectState('sign-in-invalid-email', t('signIn.emailInvalid'));

  await driver.fillField(t('signIn.emailLabel'), EMAIL);
  await driver.pressButtons(t('signIn.sendCode'));
  await driver.inspectState('sign-in-code', t('signIn.codeHeadline'));
  const code = backend.getEmailCode(EMAIL);
  await driver.fillField(t('signIn.codeLabel'), code === '123456' ? '654321' : '123456');
  await driver.inspectState('sign-in-invalid-code', t('errors.codes.codeInvalid'));
  await driver.fillField(t('signIn.codeLabel'), code);
  await driver.inspectToast('signed-in', t('signIn.done', { email: EMAIL }));
  await driver.pressRow(t('settings.account.signOut'));
  await driver.inspectAndCloseSheet('sign-out-sheet');
}

async function visitSettings(driver: ScenarioDriver) {
  const { t } = driver;
  await driver.openTab('Settings');
  await driver.inspectState('settings', t('settings.sync.done'), { isLong: true });
  await driver.pressRow(t('settings.demographics'));
  await driver.inspectState('demographics', t('demographics.clear'));
  await driver.goBack();
  await driver.pressRow(t('about.title'));
  await driver.inspectState('about', t('about.sections.purpose.title'), { isLong: true });
  await driver.goBack();
}

async function visitRecovery(driver: ScenarioDriver) {
  const { t, phone } = driver;
  await phone.deleteStorage('secureStorage');
  await phone.launch();
  await driver.inspectState('recovery', t('welcome.recovery.title'), { isLong: true });
  await driver.pressButtons(t('welcome.recovery.startOver'));
  await driver.inspectAndCloseSheet('recovery-sheet');
  await driver.pressButtons(t('welcome.recovery.keep'));
}

async function visitDeletion(driver: ScenarioDriver) {
  const { t, page } = driver;
  await driver.openTab('Settings');
  await driver.pressRow(t('settings.data.delete'));
  await driver.inspectState('deletion-sheet', t('settings.data.deleteTitle'));

  const interception = await interceptRequests(page, '/me');
  interception.respondWithError(500, 'internalError');
  await driver.pressButtons(t('settings.data.deleteConfirm'));
  await driver.inspectState('deletion-error', t('errors.server'));
  await driver.pressButtons(t('common.close'));
  await driver.inspectState('deletion-pending', t('settings.data.deletionPending'));
}

export async function visitAccount(driver: ScenarioDriver): Promise<void> {
  const { t, page, phone } = driver;
  await launchAndOnboard(phone);
  await driver.inspectState('home-empty', t('home.empty.online'));
  await visitSettings(driver);
  await visitSignIn(driver);
  await visitRecovery(driver);
  await visitDeletion(driver);

  await page.addInitScript(disableStorage);
  await phone.launch();
  await driver.inspectState('startup-failure', t('welcome.startupFailure.title'));
}

import { createCurator } from '../curator';
import { disableStorage, interceptRequests } from '../faults';
import { launchAndOnboard, openDilemma } from '../player';
import type { ScenarioDriver } from '../scenarioDriver';

export async function visitSync(driver: ScenarioDriver): Promise<void> {
  const { t, backend, page, phone } = driver;
  const curator = await createCurator(backend);
  const { id } = await curator.createDilemma();
  await launchAndOnboard(phone, { link: `understudy://dilemma/${id}` });
  await driver.selectOption(0);

  await phone.goOffline();
  await driver.confirmOption(0);
  await driver.inspectState('result-offline', t('common.availableWhenOnline'));
  await driver.goBack();
  await driver.openTab('Settings');
  await driver.inspectState('sync-offline', t('settings.sync.offline'));

  const interception = await interceptRequests(page, '/votes/');
  await phone.goOnline();
  await driver.inspectState('sync-sending', t('settings.sync.sending'));
  interception.respondWithError(422, 'optionInvalid');
  await driver.inspectState('sync-failed', t('errors.codes.optionInvalid'));
  await openDilemma(phone, id);
  await driver.pressButtons(t('dilemma.seeResult'));
  await driver.inspectState('result-rejected', t('result.rejected'));

  await driver.pressButtons(t('result.review'));
  await page.evaluate(disableStorage);
  await driver.pressButtons(t('settings.sync.discard'));
  await driver.inspectState('storage-error', t('errors.storage'));
}

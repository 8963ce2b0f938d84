import { randomUUID } from 'node:crypto';
import { getCountryName } from '../../../src/i18n/countries';
import { interceptRequests } from '../faults';
import { openDilemma } from '../player';
import type { ScenarioDriver } from '../scenarioDriver';

async function visitOnboarding(driver: ScenarioDriver) {
  const { t, locale } = driver.phone;
  await driver.inspectState('welcome', t('welcome.description'), { isLong: true });
  await driver.pressButtons(t('welcome.continue'));
  await driver.inspectState('onboarding', t('demographics.title'), { isLong: true });

  await driver.selectRadio('25–34');
  await driver.pressRow(t('demographics.chooseCountry'));
  await driver.inspectState('countries', driver.page.getByRole('searchbox'));
  await driver.fillSearchField('Atlantis');
  await driver.inspectState('countries-no-matches', t('demographics.noCountries'));
  const countryName = getCountryName('VC', locale);
  await driver.fillSearchField(countryName);
  await driver.selectRadio(countryName);
  await driver.inspectState('onboarding-filled', countryName);
  await driver.pressButtons(t('common.save'));
}

async function visitHome(driver: ScenarioDriver) {
  const { t, page, phone } = driver;
  await driver.inspectState('home-offline-empty', t('home.empty.offline'));
  await openDilemma(phone, randomUUID());
  await driver.inspectState('link-offline', t('title.unavailable.notDownloaded'));
  await driver.goBack();

  await driver.inspectRequestStates(
    { name: 'home', path: '/catalog', errorMessage: t('home.loadFailed') },
    () => phone.goOnline(),
  );
  await page.getByRole('searchbox').waitFor();
  await openDilemma(phone, randomUUID());
  await driver.inspectState('link-unavailable', t('title.unavailable.dilemma'));
  await driver.goBack();
  await driver.inspectState('home', page.getByRole('searchbox'));

  await driver.fillSearchField('Zardoz');
  await driver.inspectState('home-no-matches', t('home.noMatches'));
  await driver.pressButtons(t('home.showAll'));
  await driver.selectRadio(t('home.filters.series'));
  await driver.inspectState('home-filtered', t('home.filters.series'));

  const interception = await interceptRequests(page, '/catalog');
  interception.respondWithError(500, 'internalError');
  await phone.resumeFromBackground();
  await driver.inspectState('home-sync-error', t('home.syncFailed'));
  await phone.goOffline();
  await driver.inspectState('home-offline', t('home.offline'));
}

export async function visitFirstLaunch(driver: ScenarioDriver): Promise<void> {
  await driver.phone.goOffline();
  await driver.phone.launch();
  await visitOnboarding(driver);
  await visitHome(driver);
}

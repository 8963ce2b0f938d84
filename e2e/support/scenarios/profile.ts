import { createCurator } from '../curator';
import { interceptRequests } from '../faults';
import { getText, launchAndOnboard } from '../player';
import { castRemoteVotes } from '../remoteVotes';
import type { ScenarioDriver } from '../scenarioDriver';
import { copyDilemmas, insertVoteHistory } from '../starterData';

const LONG_HISTORY_VOTE_COUNT = 2000;
const LONG_HISTORY_TIMEOUT_MS = 60_000;

async function syncVoteHistory({ backend, phone }: ScenarioDriver, voteCount: number) {
  await insertVoteHistory(backend, voteCount);
  await phone.resumeFromBackground();
}

async function visitAxis(driver: ScenarioDriver, stateName: string) {
  const { t } = driver;
  await driver.pressRow(t('common.poles.truth'));
  await driver.inspectState(stateName, t('axis.poles.truth'));
  await driver.selectRadio(t('common.towardPole.truth'));
  await driver.inspectState(`${stateName}-answers`, t('common.towardPole.truth'));
  await driver.goBack();
}

async function visitStatsBrowser(driver: ScenarioDriver) {
  const { t, page } = driver;
  await driver.inspectRequestStates(
    { name: 'stats-browser', path: '/me/stats', errorMessage: t('stats.loadFailed') },
    () => driver.pressRow(t('stats.browser.title')),
  );
  await driver.inspectState('stats-browser', t('stats.browser.orders.recent'));
  await driver.selectRadio(t('stats.browser.orders.minority'));
  await page.getByRole('button', { name: '%' }).first().click();
  await driver.inspectState('stats-sheet', t('stats.breakdowns.all'));
  await driver.pressButtons(t('common.close'));
  await driver.goBack();
}

async function visitShareImage(driver: ScenarioDriver) {
  const { t } = driver;
  await driver.pressButtons(t('profile.share.title'));
  await driver.inspectState('share-profile', t('shareImage.save'));
  await driver.pressButtons(t('shareImage.save'));
  await driver.inspectState('share-profile-denied', t('shareImage.denied'));
}

export async function visitProfile(driver: ScenarioDriver): Promise<void> {
  const { t, page, phone } = driver;
  await launchAndOnboard(phone, { photoAccess: 'denied' });
  await driver.openTab('Profile');
  await driver.inspectState('profile-empty', t('profile.empty'));

  await syncVoteHistory(driver, 1);
  await driver.inspectState('profile-1-answer', t('profile.forming'), { isLong: true });
  await visitAxis(driver, 'axis-first');
  await syncVoteHistory(driver, 2);
  await driver.inspectState('profile-2-answers', page.locator('[aria-valuemax="2"]'));

  await driver.inspectRequestStates(
    {
      name: 'recommendations',
      path: '/recommendations',
      errorMessage: t('profile.challenges.loadFailed'),
    },
    () => syncVoteHistory(driver, 24),
  );
  await driver.inspectState('profile', t('profile.challenges.reasons.towardIndividual'), {
    isLong: true,
  });
  await visitAxis(driver, 'axis');
  await visitStatsBrowser(driver);
  await visitShareImage(driver);

  await phone.goOffline();
  await phone.launch();
  await driver.openTab('Profile');
  await driver.inspectState('recommendations-offline', t('common.availableWhenOnline'));
}

export async function visitLongHistory(driver: ScenarioDriver): Promise<void> {
  const { t, page, phone } = driver;
  await copyDilemmas(driver.backend, 8);
  await launchAndOnboard(phone);
  await syncVoteHistory(driver, LONG_HISTORY_VOTE_COUNT);
  await driver.openTab('Profile');
  const answerCount = getText(phone, t('profile.answerCount', { count: LONG_HISTORY_VOTE_COUNT }));
  await answerCount.waitFor({ timeout: LONG_HISTORY_TIMEOUT_MS });
  await driver.inspectState('profile-2000-answers', page.getByRole('slider'));
  await driver.openTab('Home');
  await driver.inspectState('home-2000-answers', t('home.continue'));
}

/** Another device has answered a dilemma that this one has not downloaded yet. */
export async function visitIncompleteProfile(driver: ScenarioDriver): Promise<void> {
  const { t, backend, page, phone } = driver;
  const curator = await createCurator(backend);
  const downloadedDilemma = await curator.createDilemma();
  await launchAndOnboard(phone);
  await page.getByRole('searchbox').waitFor();

  await interceptRequests(page, '/catalog');
  await castRemoteVotes(backend, phone, [downloadedDilemma, await curator.createDilemma()]);
  await driver.openTab('Profile');
  await driver.inspectState('profile-incomplete', t('profile.incomplete'));
}

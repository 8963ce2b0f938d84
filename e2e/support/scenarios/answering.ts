import { launchAndOnboard } from '../player';
import type { ScenarioDriver } from '../scenarioDriver';
import { findDilemma, findTitle } from '../starterData';

const THRESHOLD = { threshold: 50 };

async function visitFirstDilemma(driver: ScenarioDriver) {
  const { t } = driver;
  await driver.inspectState('title', t('title.start'), { isLong: true });
  await driver.pressButtons(t('title.start'));
  await driver.inspectState('dilemma-covered', t('dilemma.spoilerCover.title'));
  await driver.pressButtons(t('dilemma.spoilerCover.reveal'));
  await driver.inspectState('dilemma', t('dilemma.confirm'), { isLong: true });
  await driver.confirmOption(0);
  await driver.selectRadio(t('stats.breakdowns.country'));
  await driver.inspectState('result-no-groups', t('stats.noGroups', THRESHOLD));

  await driver.pressButtons(t('result.backToTitle.film'));
  await driver.inspectState('title-started', t('title.withFriends'));
  await driver.goBack();
  await driver.inspectState('home-continue', t('home.continue'));
  await driver.pressRow(t('home.continue'));
}

async function visitStatistics(driver: ScenarioDriver) {
  const { t } = driver;
  await driver.pressButtons(t('dilemma.next'));
  await driver.selectOption(1);
  await driver.inspectState('dilemma-selected', driver.page.getByRole('radio', { checked: true }));
  await driver.confirmOption(1);
  await driver.inspectState('result', t('stats.you'), { isLong: true });
  await driver.inspectRequestStates(
    { name: 'result', path: '/stats/', errorMessage: t('stats.loadFailed') },
    () => driver.selectRadio(t('stats.breakdowns.age')),
  );
  await driver.inspectState('result-by-age', '25–34');
  await driver.selectRadio(t('stats.breakdowns.country'));
  await driver.inspectState('result-by-country', t('stats.other'));
}

async function visitConcepts(driver: ScenarioDriver) {
  const { t, page } = driver;
  await page.getByRole('button', { name: t('result.concept') }).click();
  await driver.inspectState('concept', t('concepts.yourChoices'), { isLong: true });
  await driver.pressButtons(t('concepts.showAll'));
  await driver.inspectState('concepts', t('concepts.description'));
  await driver.fillSearchField('Zardoz');
  await driver.inspectState('concepts-no-matches', t('concepts.noMatches'));
  await driver.goBack();
}

async function visitAnsweredTitle(driver: ScenarioDriver) {
  const { t, backend } = driver;
  await driver.pressButtons(t('dilemma.next'));
  await driver.confirmOption(2);
  await driver.inspectState('result-locked', t('stats.locked', { ...THRESHOLD, total: 38 }));
  await driver.pressButtons(t('result.backToTitle.film'));
  await driver.inspectState('title-completed', t('title.withFriends'));

  const dilemma = await findDilemma(backend, 'the-dark-knight/the-letter');
  await driver.pressRow(driver.localizeField(dilemma, 'name'));
  await driver.inspectState('dilemma-answered', t('dilemma.removal.action'));
  await driver.pressButtons(t('dilemma.removal.action'));
  await driver.inspectState('remove-answer-sheet', t('dilemma.removal.title'));
  await driver.pressButtons(t('dilemma.removal.confirm'));
  await driver.inspectToast('answer-removed', t('dilemma.removal.done'));
}

/** With the demo voters, each dilemma of this title has its statistics in a different state. */
export async function visitAnswering(driver: ScenarioDriver): Promise<void> {
  const { id } = await findTitle(driver.backend, 'the-dark-knight');
  await launchAndOnboard(driver.phone, { link: `understudy://title/${id}` });
  await visitFirstDilemma(driver);
  await visitStatistics(driver);
  await visitConcepts(driver);
  await visitAnsweredTitle(driver);
}

import { launchAndOnboard } from '../player';
import type { ScenarioDriver } from '../scenarioDriver';
import { findTitle } from '../starterData';

/** Each has the maximum length of a player's name. */
const LONG_NAMES = ['Wolfeschlegelsteinhausen', 'Шеф-повар из квартиры 12'];

async function openSetup(driver: ScenarioDriver, titleSlug: string) {
  const { id } = await findTitle(driver.backend, titleSlug);
  await driver.phone.openLink(`understudy://title/${id}`);
  await driver.pressButtons(driver.t('title.withFriends'));
}

async function playTurns(driver: ScenarioDriver, optionIndexes: number[]) {
  for (const optionIndex of optionIndexes) {
    await driver.pressButtons(driver.t('groupGame.handover.confirm'));
    await driver.confirmOption(optionIndex);
  }
}

async function visitFirstRound(driver: ScenarioDriver) {
  const { t } = driver;
  await driver.inspectState('game-scene', t('groupGame.scene.start'));
  await driver.pressButtons(t('groupGame.scene.start'));
  await driver.inspectState('game-handover', t('groupGame.handover.confirm'));
  await driver.pressButtons(t('groupGame.handover.confirm'));
  await driver.inspectState('game-choice', t('groupGame.choice.showScene'));
  await driver.confirmOption(0);
  await playTurns(driver, [0, 0]);
  await driver.inspectState('game-ready', t('groupGame.ready.heading'));
  await driver.pressButtons(t('groupGame.ready.reveal'));
  await driver.inspectState('game-reveal-unanimous', t('groupGame.reveal.headlines.unanimous'));
}

async function playNextRound(driver: ScenarioDriver, optionIndexes: number[]) {
  const { t } = driver;
  await driver.pressButtons(t('dilemma.next'), t('groupGame.scene.start'));
  await playTurns(driver, optionIndexes);
  await driver.pressButtons(t('groupGame.ready.reveal'));
}

async function visitSummary(driver: ScenarioDriver) {
  const { t } = driver;
  const name = t('groupGame.defaultName', { number: 3 });
  await driver.pressButtons(t('groupGame.reveal.finish'));
  await driver.inspectState('game-summary', t('groupGame.summary.playAgain'), { isLong: true });
  await driver.pressRow(t('groupGame.save.action'));
  await driver.selectRadio(name);
  await driver.inspectState('game-save-sheet', t('groupGame.save.replacesNone'));
  await driver.pressButtons(t('groupGame.save.confirm'));
  await driver.inspectState('game-saved', t('groupGame.save.done', { name }));
  await driver.pressButtons(t('common.share'));
  await driver.inspectState('game-share', t('shareImage.save'));
}

export async function visitGroupGame(driver: ScenarioDriver): Promise<void> {
  const { t } = driver;
  await launchAndOnboard(driver.phone);
  await openSetup(driver, 'the-dark-knight');
  await driver.inspectState('game-setup', t('groupGame.setup.start'));
  await driver.pressButtons(t('groupGame.setup.addPlayer'), t('groupGame.setup.start'));
  await driver.inspectState('game-spoiler-sheet', t('groupGame.spoilers.title'));
  await driver.pressButtons(t('groupGame.spoilers.confirm'));

  await visitFirstRound(driver);
  await playNextRound(driver, [1, 0, 1]);
  await driver.inspectState('game-reveal', t('dilemma.next'), { isLong: true });
  await playNextRound(driver, [0, 1, 2]);
  await visitSummary(driver);
}

async function visitPausedGame(driver: ScenarioDriver) {
  const { t } = driver;
  await driver.goBack();
  await driver.inspectState('game-quit-sheet', t('groupGame.quit.title'));
  await driver.pressButtons(t('groupGame.quit.pause'));
  await driver.goBack();
  await driver.inspectState('home-paused-game', t('groupGame.title'));
  await openSetup(driver, 'the-dark-knight');
  await driver.inspectState('game-unfinished', t('groupGame.unfinished.heading'));
  await driver.pressButtons(t('groupGame.unfinished.resume'));
}

/** Eight players with long names play the only dilemma of a first season. */
export async function visitLargeGroupGame(driver: ScenarioDriver): Promise<void> {
  const { t } = driver;
  await launchAndOnboard(driver.phone);
  await openSetup(driver, 'lost');
  await driver.pressButtons(...Array.from({ length: 6 }, () => t('groupGame.setup.addPlayer')));
  for (const [index, name] of LONG_NAMES.entries()) {
    await driver.fillField(t('groupGame.setup.nameLabel', { number: index + 1 }), name);
  }
  await driver.inspectState('game-setup', t('groupGame.setup.start'), { isLong: true });
  await driver.pressButtons(t('groupGame.setup.start'));
  await driver.inspectState('game-season-sheet', t('groupGame.spoilers.seasons'));
  await driver.pressButtons(t('groupGame.spoilers.confirm'), t('groupGame.scene.start'));

  await playTurns(driver, [0]);
  await visitPausedGame(driver);
  await driver.inspectState('game-handover', t('groupGame.handover.confirm'));
  await playTurns(driver, [1, 0, 1, 1, 0, 1, 0]);
  await driver.pressButtons(t('groupGame.ready.reveal'));
  await driver.inspectState('game-reveal', t('groupGame.reveal.finish'), { isLong: true });
  await visitSummary(driver);
}

import { screen } from '@testing-library/react-native';

import type { Dilemma } from '../../src/domain/catalog';
import { completeRound, confirmChoice, setPlayerNames, startGame } from '../../src/store/groupGame';
import { createFakeServer } from '../fake-server/createFakeServer';
import { buildCatalog, buildTitle } from './builders';
import { pressButton, renderApp } from './renderApp';
import { advanceTime, launchOnboardedApp } from './testApp';

interface StoredGameOptions {
  playerNames?: string[];
  /** For each of the two rounds, one option letter per player who has chosen. */
  choices?: string[];
  completedRoundCount?: number;
  /** Overrides of every dilemma. */
  dilemma?: Partial<Dilemma>;
}

/** Renders Home after a restart, with a stored game of `title-1`. `title-2` is also published. */
export async function renderStoredGame({
  playerNames = ['Fox', 'Owl', 'Elk'],
  choices = [],
  completedRoundCount = 0,
  dilemma,
}: StoredGameOptions = {}) {
  const catalog = buildCatalog(2, 2);
  const dilemmas = catalog.dilemmas.map((defaults) => ({ ...defaults, ...dilemma }));
  const app = await launchOnboardedApp({ server: createFakeServer({ ...catalog, dilemmas }) });
  app.dispatch(setPlayerNames(playerNames));
  app.dispatch(startGame({ title: buildTitle(), dilemmas: dilemmas.slice(0, 2) }));
  choices.forEach((letters, roundIndex) => {
    letters.split('').forEach((letter, playerIndex) => {
      const optionId = `dilemma-${roundIndex + 1}-${letter}`;
      app.dispatch(confirmChoice({ roundIndex, playerIndex, optionId }));
    });
    if (roundIndex < completedRoundCount) app.dispatch(completeRound(roundIndex));
  });
  await advanceTime();
  return renderApp(app);
}

/** Presses "With friends" on the title's screen. */
export async function openGroupGame(
  app: Awaited<ReturnType<typeof renderApp>>,
  titleId = 'title-1',
): Promise<void> {
  await app.openUrl(`understudy://title/${titleId}`);
  await pressButton('With friends');
}

export function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

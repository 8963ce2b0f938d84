import { buildCatalog, buildTitle } from '../../../dev/testing/builders';
import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import { accountCleared } from '../account/accountSlice';
import { syncCatalog } from '../catalog/catalogThunks';
import {
  completeRound,
  confirmChoice,
  savePlayerAnswers,
  selectAnswerDiff,
  selectGame,
  selectPlayerNames,
  setPlayerNames,
  startGame,
} from '.';

beforeEach(() => {
  jest.useFakeTimers();
});

async function launchGame() {
  const app = await launchOnboardedApp();
  app.dispatch(setPlayerNames(['Fox', 'Owl']));
  app.dispatch(startGame({ title: buildTitle(), dilemmas: buildCatalog(1, 2).dilemmas }));
  return app;
}

/** Player 0 chooses option a in both rounds, and player 1 option b. */
async function launchFinishedGame() {
  const app = await launchGame();
  for (const [roundIndex, dilemmaId] of ['dilemma-1', 'dilemma-2'].entries()) {
    app.dispatch(confirmChoice({ roundIndex, playerIndex: 0, optionId: `${dilemmaId}-a` }));
    app.dispatch(confirmChoice({ roundIndex, playerIndex: 1, optionId: `${dilemmaId}-b` }));
    app.dispatch(completeRound(roundIndex));
  }
  await advanceTime();

  async function listUploadedOptionIds() {
    await advanceTime(1);
    return app.listServerVotes().map(({ optionId }) => optionId);
  }
  return { ...app, listUploadedOptionIds };
}

describe('game state', () => {
  it('ignores a repeated choice', async () => {
    const app = await launchGame();
    const action = confirmChoice({ roundIndex: 0, playerIndex: 0, optionId: 'dilemma-1-a' });
    app.dispatch(action);
    app.dispatch(action);
    expect(app.select(selectGame)?.rounds[0]?.optionIds).toEqual(['dilemma-1-a']);
  });

  it('ignores a repeated completion of a round', async () => {
    const app = await launchGame();
    app.dispatch(completeRound(0));
    app.dispatch(completeRound(0));
    expect(app.select(selectGame)?.roundIndex).toBe(1);
  });

  it('resets with the account', async () => {
    const app = await launchGame();
    app.dispatch(accountCleared());
    expect([app.select(selectGame), app.select(selectPlayerNames)]).toEqual([null, ['', '']]);
  });
});

describe('savePlayerAnswers', () => {
  it('uploads the answers of the selected player only', async () => {
    const app = await launchFinishedGame();
    await app.dispatch(savePlayerAnswers(1));
    expect(await app.listUploadedOptionIds()).toEqual(['dilemma-1-b', 'dilemma-2-b']);
  });

  it('ignores a second save after a restart', async () => {
    const app = await launchFinishedGame();
    await app.dispatch(savePlayerAnswers(1));
    await advanceTime(1);
    const restartedApp = await launchApp(app);
    await restartedApp.dispatch(savePlayerAnswers(0));
    expect(await app.listUploadedOptionIds()).toEqual(['dilemma-1-b', 'dilemma-2-b']);
  });

  it('counts only the existing answers that differ as replaced', async () => {
    const app = await launchFinishedGame();
    await app.chooseOption('dilemma-1-a');
    await app.chooseOption('dilemma-2-c');
    expect(app.select(selectAnswerDiff, 0).replacedCount).toBe(1);
  });

  it('skips a dilemma that was deleted from the catalog', async () => {
    const app = await launchFinishedGame();
    app.server.deleteContent('dilemma-1');
    await app.dispatch(syncCatalog());
    await app.dispatch(savePlayerAnswers(0));
    expect(await app.listUploadedOptionIds()).toEqual(['dilemma-2-a']);
  });

  it('succeeds on a retry after a failed write', async () => {
    const app = await launchFinishedGame();
    app.device.faults.isStorageFull = true;
    await expect(app.dispatch(savePlayerAnswers(0)).unwrap()).rejects.toEqual({ kind: 'storage' });
    app.device.faults.isStorageFull = false;
    await app.dispatch(savePlayerAnswers(0));
    expect(await app.listUploadedOptionIds()).toEqual(['dilemma-1-a', 'dilemma-2-a']);
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { expectHeading, renderStoredGame } from '../../../../dev/testing/groupGame';
import { advanceUi, pressButton, pressElement, renderApp } from '../../../../dev/testing/renderApp';

async function resumeGame(options?: Parameters<typeof renderStoredGame>[0]) {
  const app = await renderStoredGame(options);
  await pressButton(/Movie night/);
  return app;
}

/** The second player has selected an option and has not confirmed it. */
async function renderSelection() {
  const app = await resumeGame({ choices: ['a'] });
  await pressButton('I have the phone');
  await pressElement('radio', 'Text of dilemma-1-b');
  return app;
}

async function expectSelectionCleared() {
  expect(screen.queryByText(/^Text of/)).toBeNull();
  await pressButton('I have the phone');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
}

describe('choosing', () => {
  it('shows the scene again on request', async () => {
    await renderSelection();
    await pressButton('Read the scene again');
    expect(screen.getByText('Setup of dilemma-1')).toBeOnTheScreen();
  });

  it('stops at the hand-over after a double tap on Confirm', async () => {
    await renderSelection();
    await userEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    await pressButton('I have the phone');
    expectHeading('Pass the phone to Elk');
  });

  it('continues after the title is deleted from the catalog', async () => {
    const app = await renderStoredGame();
    app.server.deleteContent('title-1');
    await renderApp(app);
    await pressButton(/Movie night/);
    expect(screen.getByText('Setup of dilemma-1')).toBeOnTheScreen();
  });
});

describe('the selection is cleared', () => {
  it('for the next player', async () => {
    await renderSelection();
    await pressButton('Confirm');
    await expectSelectionCleared();
  });

  it('after a cancelled back action', async () => {
    await renderSelection();
    await pressButton('Back');
    await pressButton('Keep playing');
    await expectSelectionCleared();
  });

  it('after a restart', async () => {
    await renderApp(await renderSelection());
    await pressButton(/Movie night/);
    await expectSelectionCleared();
  });

  it('after a return from another screen', async () => {
    const app = await renderSelection();
    await app.openUrl('understudy://title/title-2');
    await pressButton('Back');
    await expectSelectionCleared();
  });

  it('after a return from the background', async () => {
    const app = await renderSelection();
    act(() => app.device.enterForeground());
    await advanceUi();
    await expectSelectionCleared();
  });
});

describe('reveal', () => {
  const dilemma = {
    characterNameEn: 'Alfred',
    characterOptionId: 'dilemma-1-b',
    outcomeEn: 'He burns it.',
    discussionQuestionEn: 'Would you want to know?',
  };

  beforeEach(async () => {
    await resumeGame({ choices: ['aba'], dilemma });
  });

  it('hides the choices until it is requested', () => {
    expectHeading('Everyone has chosen');
    expect(screen.queryByText(/^Text of/)).toBeNull();
  });

  it('shows the headline for the result', async () => {
    await pressButton('Reveal the choices');
    expectHeading('One against all');
  });

  it('lists the players and the character with their options', async () => {
    await pressButton('Reveal the choices');
    const texts = screen.getAllByText(/^(Text of|Fox|Owl|Elk|Nobody|Alfred)/);
    expect(texts.map(({ children }) => children[0])).toEqual([
      ...['Text of dilemma-1-a', 'Fox', 'Elk'],
      ...['Alfred’s choice', 'Text of dilemma-1-b', 'Owl'],
      ...['Text of dilemma-1-c', 'Nobody'],
    ]);
  });

  it('shows the outcome and the discussion question', async () => {
    await pressButton('Reveal the choices');
    expect(screen.getByText(dilemma.outcomeEn)).toBeOnTheScreen();
    expect(screen.getByText(dilemma.discussionQuestionEn)).toBeOnTheScreen();
  });

  it('leads to the next scene', async () => {
    await pressButton('Reveal the choices');
    await pressButton('Next dilemma');
    expect(screen.getByText('Setup of dilemma-2')).toBeOnTheScreen();
  });
});

describe('quitting', () => {
  it('asks for confirmation on the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await resumeGame();
    act(() => {
      addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
    });
    await advanceUi();
    expectHeading('Leave the game?');
  });

  it('offers a paused game on Home', async () => {
    await resumeGame();
    await pressButton('Back');
    await pressButton('Finish later');
    expect(screen.getByText('Dilemma 1 of 2 · 3 players')).toBeOnTheScreen();
  });

  it('removes a discarded game from Home', async () => {
    await resumeGame();
    await pressButton('Back');
    await pressButton('End the game');
    expectHeading('Titles');
    expect(screen.queryByText('Movie night')).toBeNull();
  });
});

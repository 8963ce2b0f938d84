import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../dev/fake-server/createFakeServer';
import { buildDilemma, buildTitle } from '../../../../dev/testing/builders';
import { expectHeading, openGroupGame, renderStoredGame } from '../../../../dev/testing/groupGame';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderOnboardedApp,
} from '../../../../dev/testing/renderApp';

async function renderSetup(dilemmas = [buildDilemma()]) {
  const server = createFakeServer({ titles: [buildTitle()], dilemmas });
  const app = await renderOnboardedApp({ server });
  await openGroupGame(app);
  return app;
}

const listFieldValues = () =>
  screen.getAllByLabelText(/^Name of player/).map((field) => field.props.value);

describe('players', () => {
  it('starts a game without names', async () => {
    await renderSetup();
    await pressButton('Start the game');
    await pressButton('Start choosing');
    expectHeading('Pass the phone to Player 1');
  });

  it('does not allow fewer than two players', async () => {
    await renderSetup();
    expect(screen.queryByRole('button', { name: /Remove player/ })).toBeNull();
  });

  it('does not allow more than eight players', async () => {
    await renderSetup();
    for (let playerCount = 2; playerCount < 8; playerCount += 1) await pressButton('Add player');
    expect(screen.queryByRole('button', { name: 'Add player' })).toBeNull();
  });

  it('keeps the other names when a player is removed', async () => {
    await renderSetup();
    await pressButton('Add player');
    await fillField('Name of player 2', 'Owl');
    await fillField('Name of player 3', 'Elk');
    await pressButton('Remove player 1');
    expect(listFieldValues()).toEqual(['Owl', 'Elk']);
  });

  it('restores typed names after going back and restarting', async () => {
    const app = await renderSetup();
    await fillField('Name of player 1', ' Fox 🍿 ');
    await pressButton('Back');
    await openGroupGame(await renderApp(app));
    expect(listFieldValues()).toEqual(['Fox 🍿', '']);
  });
});

describe('spoilers', () => {
  const seriesDilemmas = [1, 3, 5].map((seasonNumber) =>
    buildDilemma({ id: `dilemma-${seasonNumber}`, seasonNumber, spoiler: true }),
  );

  it('does not start when the confirmation is declined', async () => {
    await renderSetup([buildDilemma({ spoiler: true })]);
    await pressButton('Start the game');
    await pressButton('Not yet');
    expectHeading('Who’s playing?');
  });

  it('keeps the dilemma covered for the owner after the group confirms', async () => {
    const app = await renderSetup([buildDilemma({ spoiler: true })]);
    await pressButton('Start the game');
    await pressButton('We’ve all seen it');
    await app.openUrl('understudy://dilemma/dilemma-1');
    expectHeading('Spoilers ahead');
  });

  it('offers only the seasons that have dilemmas', async () => {
    await renderSetup(seriesDilemmas);
    await pressButton('Start the game');
    const labels = screen.getAllByText(/^Season/).map((label) => label.props.children);
    expect(labels).toEqual(['Season 1', 'Season 3', 'Season 5']);
  });

  it('plays the dilemmas up to the selected season', async () => {
    await renderSetup(seriesDilemmas);
    await pressButton('Start the game');
    await pressElement('radio', 'Season 3');
    await pressButton('We’ve all seen it');
    expect(screen.getByText(/Dilemma 1 of 2/)).toBeOnTheScreen();
  });
});

describe('with an unfinished game of another title', () => {
  beforeEach(async () => {
    await openGroupGame(await renderStoredGame({ choices: ['a'] }), 'title-2');
  });

  it('offers to resume it', async () => {
    await pressButton('Resume that game');
    expectHeading('Pass the phone to Owl');
  });

  it('keeps it until the new game starts', async () => {
    await pressButton('Start a new game');
    await pressButton('Back');
    await pressButton('With friends');
    expectHeading('You have a game going');
  });

  it('replaces it after a confirmation', async () => {
    await pressButton('Start a new game');
    await pressButton('Start the game');
    expect(screen.getByText('Setup of dilemma-3')).toBeOnTheScreen();
  });
});

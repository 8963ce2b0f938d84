import { screen } from '@testing-library/react-native';

import { expectHeading, openGroupGame, renderStoredGame } from '../../../../dev/testing/groupGame';
import { pressButton, pressElement, renderApp } from '../../../../dev/testing/renderApp';

async function renderSummary(choices = ['aab', 'aac'], playerNames?: string[]) {
  const app = await renderStoredGame({ choices, playerNames, completedRoundCount: 1 });
  await pressButton(/Movie night/);
  await pressButton('Reveal the choices');
  await pressButton('See who thinks alike');
  return app;
}

async function restartOnSummary(app: Awaited<ReturnType<typeof renderApp>>) {
  await openGroupGame(await renderApp(app));
  await pressButton('Results of the last game');
}

async function selectOwner(name: string) {
  await pressButton(/Save my answers/);
  await pressElement('radio', name);
}

describe('results', () => {
  it('describes a group with identical choices', async () => {
    await renderSummary(['aaa', 'bbb']);
    expectHeading('Of one mind');
    expect(screen.getByText('No scene managed to divide you.')).toBeOnTheScreen();
  });

  it('describes a group without matching choices', async () => {
    await renderSummary(['abc', 'bca']);
    expectHeading('Worlds apart');
    expect(screen.getByText('Your choices never matched.')).toBeOnTheScreen();
  });

  it('marks a tie in each of the three highlights', async () => {
    await renderSummary(['aab', 'abb']);
    expect(screen.getAllByText('Tie')).toHaveLength(3);
  });

  it('omits the outliers card for two players', async () => {
    await renderSummary(['ab', 'aa'], ['Fox', 'Owl']);
    expectHeading('Think alike');
    expect(screen.queryByText('Stood alone')).toBeNull();
  });

  it('closes without a confirmation and is not offered on Home', async () => {
    await renderSummary();
    await pressButton('Back');
    expect(screen.queryByText('Movie night')).toBeNull();
  });
});

describe('share image', () => {
  it('names the players and holds no dilemma text', async () => {
    await renderSummary();
    await pressButton('Share');
    expect(screen.getByText('Elk')).toBeOnTheScreen();
    expect(screen.queryByText(/dilemma/i)).toBeNull();
  });
});

describe('saving answers', () => {
  it('states how many existing answers it replaces', async () => {
    const app = await renderSummary();
    await app.openUrl('understudy://dilemma/dilemma-1');
    await pressElement('radio', 'Text of dilemma-1-c');
    await pressButton('Confirm');
    await pressButton('Back');
    await selectOwner('Elk');
    expect(screen.getByText('This replaces 1 answer you gave earlier.')).toBeOnTheScreen();
  });

  it('states how many answers have left the catalog', async () => {
    const app = await renderSummary();
    app.server.deleteContent('dilemma-1');
    await restartOnSummary(app);
    await selectOwner('Elk');
    expect(screen.getByText(/^1 answer can’t be saved/)).toBeOnTheScreen();
  });

  it('shows a failed write in the sheet', async () => {
    const app = await renderSummary();
    await selectOwner('Elk');
    app.device.faults.isStorageFull = true;
    await pressButton('Save to my profile');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  });

  it('is not offered again after a save and a restart', async () => {
    const app = await renderSummary();
    await selectOwner('Elk');
    await pressButton('Save to my profile');
    await restartOnSummary(app);
    expect(screen.getByText('Saved to your profile: Elk')).toBeOnTheScreen();
    expect(screen.queryByText('Save my answers')).toBeNull();
  });
});

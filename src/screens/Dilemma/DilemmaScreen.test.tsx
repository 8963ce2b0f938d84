import { screen } from '@testing-library/react-native';

import { pressAndroidBack } from '../../../dev/testing/androidBack';
import { buildDilemma, buildTitle } from '../../../dev/testing/builders';
import {
  confirmOption,
  createCatalogServer,
  getHeading,
  pressButtonSync,
  renderAnsweredApp,
} from '../../../dev/testing/playerActions';
import { advanceUi, pressButton, pressElement, renderApp } from '../../../dev/testing/renderApp';

async function renderTitle(optionIds: string[] = [], server = createCatalogServer()) {
  const app = await renderAnsweredApp(optionIds, server);
  await pressButton(/^Name of title-1, 2008/);
  return app;
}

async function renderDilemma(optionIds: string[] = [], server = createCatalogServer()) {
  const app = await renderTitle(optionIds, server);
  await pressButton('Dilemma 1');
  return app;
}

function getOption(optionId: string) {
  return screen.getByRole('radio', { name: `Text of ${optionId}` });
}

describe('Title', () => {
  it('describes a dilemma without its scene text', async () => {
    const dilemma = buildDilemma({
      headingEn: 'The letter',
      characterNameEn: 'Alfred',
      seasonNumber: 2,
    });
    await renderTitle(['dilemma-1-a'], createCatalogServer({ dilemmas: [dilemma] }));
    expect(screen.getByRole('button', { name: 'The letter' })).toHaveTextContent(
      /Season 2 · As Alfred · Answered/,
    );
    expect(screen.getByRole('button', { name: 'Dilemma 2' })).not.toHaveTextContent(/Answered/);
    expect(screen.queryByText(/Setup of/)).toBeNull();
  });

  it('omits a retired dilemma from the list and the progress', async () => {
    const dilemmas = [buildDilemma({ headingEn: 'The letter', status: 'retired' })];
    await renderTitle(['dilemma-1-a'], createCatalogServer({ dilemmas }));
    expect(screen.queryByText('The letter')).toBeNull();
    expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
  });

  it.each([
    ['Start', [], 'Setup of dilemma-1'],
    ['Next dilemma', ['dilemma-1-a'], 'Setup of dilemma-2'],
  ])('opens the first unanswered dilemma with %s', async (label, optionIds, expectedSetup) => {
    await renderTitle(optionIds);
    await pressButton(label);
    expect(screen.getByText(expectedSetup)).toBeOnTheScreen();
  });

  it('leads to Profile once every dilemma is answered', async () => {
    await renderTitle(['dilemma-1-a', 'dilemma-2-a']);
    await pressButton('See profile');
    expect(screen.getByText('From 2 answers')).toBeOnTheScreen();
  });
});

describe('the spoiler cover', () => {
  /** `dilemma-1` and `dilemma-2` are from season 1, and `dilemma-3` is from season 2. */
  function renderCoveredDilemma() {
    const dilemmas = [1, 1, 2].map((seasonNumber, order) =>
      buildDilemma({ id: `dilemma-${order + 1}`, order, seasonNumber, spoiler: true }),
    );
    const titles = [buildTitle({ type: 'series' })];
    return renderDilemma([], createCatalogServer({ titles, dilemmas }));
  }

  it('renders neither the scene nor the options until it is confirmed', async () => {
    await renderCoveredDilemma();
    expect(screen.queryByText(/Setup of|Text of/, { includeHiddenElements: true })).toBeNull();
    await pressButton('I’ve seen it');
    expect(screen.getByText('Setup of dilemma-1')).toBeOnTheScreen();
  });

  it('remains after Not yet', async () => {
    await renderCoveredDilemma();
    await pressButton('Not yet');
    await pressButton('Dilemma 1');
    expect(getHeading('Spoilers ahead')).toBeOnTheScreen();
  });

  it('remembers a confirmed season after a restart', async () => {
    const app = await renderCoveredDilemma();
    await pressButton('I’ve seen it');
    const { openUrl } = await renderApp(app);
    await openUrl('understudy://dilemma/dilemma-2');
    expect(screen.getByText('Setup of dilemma-2')).toBeOnTheScreen();
  });

  it('asks again for another season', async () => {
    await renderCoveredDilemma();
    await pressButton('I’ve seen it');
    await pressButton('Back');
    await pressButton('Dilemma 3');
    expect(screen.getByText(/gives away part of season 2/)).toBeOnTheScreen();
  });
});

describe('an unanswered dilemma', () => {
  it('enables Confirm after a selection, without storing it', async () => {
    const { device } = await renderDilemma();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
    await pressElement('radio', 'Text of dilemma-1-b');
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
    expect(device.storedItems.has('account/votes/0')).toBe(false);
  });

  it('uploads the last selected option on Confirm', async () => {
    const { listServerVotes } = await renderDilemma();
    await pressElement('radio', 'Text of dilemma-1-a');
    await confirmOption('dilemma-1-c');
    expect(listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-c' }]);
  });

  it('plays one haptic for the selection and one for the confirmation', async () => {
    const { device } = await renderDilemma();
    await confirmOption('dilemma-1-a');
    expect(device.mocks.haptics.playSelection).toHaveBeenCalledTimes(1);
    expect(device.mocks.haptics.playConfirmation).toHaveBeenCalledTimes(1);
  });

  it('treats a double tap on Confirm as one answer', async () => {
    const { server } = await renderDilemma();
    await pressElement('radio', 'Text of dilemma-1-a');
    pressButtonSync('Confirm');
    pressButtonSync('Confirm');
    await advanceUi();
    expect(server.listRequests('PUT /votes')).toHaveLength(1);
    expect(screen.getByLabelText('Toward Idealism 50')).toBeOnTheScreen();
  });

  it('keeps the selection for another attempt after a failed storage write', async () => {
    const { device, listServerVotes } = await renderDilemma();
    device.faults.isStorageFull = true;
    await confirmOption('dilemma-1-a');
    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(listServerVotes()).toEqual([]);
    device.faults.isStorageFull = false;
    await pressButton('Confirm');
    expect(listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-a' }]);
  });

  it('stays on Title when Android back is pressed during the storage write', async () => {
    await renderDilemma();
    await pressElement('radio', 'Text of dilemma-1-a');
    pressButtonSync('Confirm');
    await pressAndroidBack();
    expect(screen.getByText('Synopsis of title-1')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 answered')).toBeOnTheScreen();
  });
});

describe('an answered dilemma', () => {
  it('shows the chosen option as read-only', async () => {
    await renderDilemma(['dilemma-1-b']);
    expect(getOption('dilemma-1-b')).toBeChecked();
    expect(getOption('dilemma-1-a')).toBeDisabled();
  });

  it('replaces the vote after Change answer', async () => {
    const { listServerVotes } = await renderDilemma(['dilemma-1-a']);
    await pressButton('Change answer');
    await confirmOption('dilemma-1-b');
    expect(listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-b' }]);
  });

  it('opens Result without a new vote when the same option is confirmed', async () => {
    const { server } = await renderDilemma(['dilemma-1-a']);
    await pressButton('Change answer');
    await pressButton('Confirm');
    expect(screen.getByText('Your choice')).toBeOnTheScreen();
    expect(server.listRequests('PUT /votes')).toHaveLength(1);
  });

  it('becomes unanswered after a confirmed removal', async () => {
    const { listServerVotes } = await renderDilemma(['dilemma-1-a']);
    await pressButton('Remove answer');
    await pressButton('Remove');
    expect(getOption('dilemma-1-a')).not.toBeChecked();
    expect(listServerVotes()).toMatchObject([{ optionId: null }]);
  });

  it('keeps the vote when Android back closes the removal sheet', async () => {
    await renderDilemma(['dilemma-1-a']);
    await pressButton('Remove answer');
    await pressAndroidBack();
    expect(screen.queryByText('Remove your answer?')).toBeNull();
    expect(getOption('dilemma-1-a')).toBeChecked();
  });

  it('reports a failed removal when Android back is pressed during the write', async () => {
    const { device } = await renderDilemma(['dilemma-1-a']);
    device.faults.isStorageFull = true;
    await pressButton('Remove answer');
    pressButtonSync('Remove');
    await pressAndroidBack();
    expect(screen.getByRole('alert', { name: /Couldn’t save on this phone/ })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildCatalog, buildDilemma, buildTimestamp } from '../../../dev/testing/builders';
import {
  createCatalogServer,
  getHeading,
  launchAnsweredApp,
  listTexts,
  openTab,
  renderAnsweredApp,
} from '../../../dev/testing/playerActions';
import { advanceUi, pressButton, pressElement, renderApp } from '../../../dev/testing/renderApp';

/** Scores (+100, 0, −50) and leaves only `dilemma-6` of `title-3` unanswered. */
const TRUTH_OPTION_IDS = [1, 2, 3, 4, 5].map((number) => `dilemma-${number}-a`);
const EMPTY_TEXT = 'Answer a dilemma to start your profile.';

async function renderProfile(optionIds: string[], server = createCatalogServer()) {
  const app = await renderAnsweredApp(optionIds, server);
  await openTab('Profile');
  return app;
}

function getChart() {
  return screen.getByRole('adjustable');
}

describe('the summary', () => {
  it('leads from the empty state to the catalog', async () => {
    await renderProfile([]);
    expect(getHeading(EMPTY_TEXT)).toBeOnTheScreen();
    await pressButton('Browse titles');
    expect(screen.getByRole('tab', { name: 'Titles' })).toBeSelected();
  });

  it('counts down to the archetype', async () => {
    await renderProfile(TRUTH_OPTION_IDS.slice(1));
    expect(screen.getByText('1 more answer reveals your archetype.')).toBeOnTheScreen();
  });

  it('shows the archetype as an early reading at five answers', async () => {
    await renderProfile(TRUTH_OPTION_IDS);
    expect(getHeading('The Reformer')).toBeOnTheScreen();
    expect(screen.getByText('From 5 answers · Early reading')).toBeOnTheScreen();
    expect(
      screen.getByText('You hold to your principles and want the truth told.'),
    ).toBeOnTheScreen();
  });

  it('counts the answers that match the character', async () => {
    const dilemmas = ['dilemma-1', 'dilemma-2'].map((id) =>
      buildDilemma({ id, characterOptionId: `${id}-a` }),
    );
    await renderProfile(
      ['dilemma-1-a', 'dilemma-2-b', 'dilemma-3-a'],
      createCatalogServer({ dilemmas }),
    );
    expect(screen.getByText('You chose as the character did in 1 of 2 scenes.')).toBeOnTheScreen();
  });

  it('adds an answer from another device when the tab opens', async () => {
    const { getServerUser } = await renderAnsweredApp(['dilemma-1-a']);
    const vote = { dilemmaId: 'dilemma-2', optionId: 'dilemma-2-a', answeredAt: new Date() };
    getServerUser().votes.set(vote.dilemmaId, vote);
    await openTab('Profile');
    expect(screen.getByText('From 2 answers')).toBeOnTheScreen();
  });
});

describe('votes that arrive before the catalog', () => {
  /** An iOS reinstall keeps only the keychain. */
  async function launchReinstalledApp() {
    const app = await launchAnsweredApp(['dilemma-1-a']);
    app.device.storedItems.clear();
    return app;
  }

  it('show a skeleton instead of the empty state', async () => {
    const app = await launchReinstalledApp();
    app.server.injectFault({ type: 'delay', delayMs: 3000 }, { route: 'GET /catalog' });
    await renderApp(app);
    await openTab('Profile');
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceUi(3000);
    expect(screen.getByText('From 1 answer')).toBeOnTheScreen();
  });

  it('count after Retry when the catalog download failed', async () => {
    const app = await launchReinstalledApp();
    app.server.injectFault({ type: 'refuseConnection' }, { route: 'GET /catalog' });
    await renderApp(app);
    await openTab('Profile');
    app.server.clearFaults();
    await pressButton('Retry');
    expect(screen.getByText('From 1 answer')).toBeOnTheScreen();
  });

  async function renderIncompleteProfile() {
    const app = await renderAnsweredApp(['dilemma-1-a']);
    app.server.injectFault({ type: 'refuseConnection' }, { route: 'GET /catalog' });
    const vote = { dilemmaId: 'dilemma-7', optionId: 'dilemma-7-a', answeredAt: new Date() };
    app.getServerUser().votes.set(vote.dilemmaId, vote);
    await openTab('Profile');
    return app;
  }

  it('mark the profile as incomplete', async () => {
    await renderIncompleteProfile();
    expect(screen.getByText(/Some of your answers are missing/)).toBeOnTheScreen();
  });

  it('block an incomplete export', async () => {
    const { device } = await renderIncompleteProfile();
    await openTab('Settings');
    await pressButton(/Export my answers/);
    expect(device.mocks.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('start a catalog sync for a dilemma that was published after the last one', async () => {
    const { server, getServerUser } = await renderAnsweredApp(['dilemma-1-a']);
    server.saveContent({ dilemmas: [buildDilemma({ id: 'dilemma-7' })] });
    const vote = { dilemmaId: 'dilemma-7', optionId: 'dilemma-7-a', answeredAt: new Date() };
    getServerUser().votes.set(vote.dilemmaId, vote);
    await openTab('Profile');
    expect(screen.getByText('From 2 answers')).toBeOnTheScreen();
  });
});

describe('the history chart', () => {
  it.each([
    [1, /1 answer, on .*, with a score of \+50/],
    [2, /2 answers, from \+50 on .* to \+100 on/],
    [2000, /2,?000 answers, from \+50 on .* to \+100 on/],
  ])('summarizes %d points and selects the last one', async (pointCount, expectedSummary) => {
    const catalog = buildCatalog(Math.ceil(pointCount / 100), Math.min(pointCount, 100));
    const app = await launchAnsweredApp([], createFakeServer(catalog));
    catalog.dilemmas.forEach(({ id }, index) => {
      const answeredAt = new Date(buildTimestamp(index * 3600));
      app.getServerUser().votes.set(id, { dilemmaId: id, optionId: `${id}-a`, answeredAt });
    });
    await renderApp(app);
    await openTab('Profile');
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
    expect(getChart()).toHaveAccessibleName(expectedSummary);
    expect(getChart()).toHaveAccessibilityValue({ now: pointCount, max: pointCount });
  });

  it('has a point for a changed answer', async () => {
    await renderProfile(['dilemma-1-a', 'dilemma-1-b']);
    expect(getChart()).toHaveAccessibleName(/2 answers, from \+50 on .* to −50 on/);
  });

  it('switches to another axis', async () => {
    await renderProfile(['dilemma-1-a']);
    await pressElement('radio', /Truth/);
    expect(getChart()).toHaveAccessibleName(/^Truth–Mercy history.*−25/);
  });

  it('names the point that a screen reader selects, and opens its dilemma', async () => {
    await renderProfile(['dilemma-1-a', 'dilemma-3-a']);
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(getChart()).toHaveAccessibilityValue({ text: /^Name of title-1, .*, \+50$/ });
    await pressButton(/Name of title-1/);
    expect(screen.getByText('Setup of dilemma-1')).toBeOnTheScreen();
  });
});

describe('Challenge films', () => {
  function createTaggedServer() {
    return createCatalogServer({
      tags: [{ titleId: 'title-3', axis: 'truthMercy', direction: 1, strength: 3 }],
    });
  }

  it('are locked below five answers, without a request', async () => {
    const { server } = await renderProfile(TRUTH_OPTION_IDS.slice(1), createTaggedServer());
    expect(screen.getByText('Answer 5 dilemmas to unlock.')).toBeOnTheScreen();
    expect(server.listRequests('GET /recommendations')).toEqual([]);
  });

  it('open the recommended title', async () => {
    await renderProfile(TRUTH_OPTION_IDS, createTaggedServer());
    await pressButton('Pushes toward Mercy');
    expect(screen.getByText('Synopsis of title-3')).toBeOnTheScreen();
  });

  it('state that a profile without a leaning is balanced', async () => {
    await renderProfile([...'ababc'].map((letter, index) => `dilemma-${index + 1}-${letter}`));
    expect(getHeading('The Narrator')).toBeOnTheScreen();
    expect(screen.getByText(/Your profile is balanced/)).toBeOnTheScreen();
  });

  it('state that no title is left', async () => {
    await renderProfile([...TRUTH_OPTION_IDS, 'dilemma-6-a'], createTaggedServer());
    expect(screen.getByText(/No title is left/)).toBeOnTheScreen();
  });

  it('show a skeleton while they load', async () => {
    const server = createTaggedServer();
    server.injectFault({ type: 'hang' }, { route: 'GET /recommendations' });
    await renderProfile(TRUTH_OPTION_IDS, server);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('load on Retry after a server error', async () => {
    const server = createTaggedServer();
    server.injectFault({ type: 'error', code: 'internalError' }, { route: 'GET /recommendations' });
    await renderProfile(TRUTH_OPTION_IDS, server);
    expect(screen.getByText('Couldn’t load your challenge films.')).toBeOnTheScreen();
    server.clearFaults();
    await pressButton('Retry');
    expect(screen.getByText('Pushes toward Mercy')).toBeOnTheScreen();
  });

  it('load when the connection returns', async () => {
    const { setOnline } = await renderAnsweredApp(TRUTH_OPTION_IDS, createTaggedServer());
    await setOnline(false);
    await openTab('Profile');
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
    await setOnline(true);
    expect(screen.getByText('Pushes toward Mercy')).toBeOnTheScreen();
  });

  it('download a recommended title that the cached catalog lacks', async () => {
    const { server } = await renderAnsweredApp(TRUTH_OPTION_IDS);
    server.saveContent({
      ...buildCatalog(4, 2),
      tags: [{ titleId: 'title-4', axis: 'pragIdeal', direction: -1, strength: 1 }],
    });
    await openTab('Profile');
    await advanceUi();
    expect(screen.getByRole('button', { name: 'Name of title-4' })).toBeOnTheScreen();
  });
});

describe('Axis', () => {
  it('explains the score', async () => {
    await renderProfile(['dilemma-1-a']);
    await pressButton('Truth–Mercy: −25');
    expect(screen.getByText(/add up to −1 out of a possible 4, which is −25/)).toBeOnTheScreen();
  });

  it('lists the answers toward the leading pole, then toward the other', async () => {
    await renderProfile(['dilemma-1-a', 'dilemma-3-c', 'dilemma-5-b']);
    await pressButton('Truth–Mercy: +17');
    expect(listTexts(/^Text of/)).toEqual(['Text of dilemma-3-c']);
    await pressElement('radio', 'Toward Truth');
    expect(listTexts(/^Text of/)).toEqual(['Text of dilemma-1-a']);
  });

  it('opens the dilemma of an answer', async () => {
    await renderProfile(['dilemma-3-c']);
    await pressButton('Truth–Mercy: +50');
    await pressButton('Text of dilemma-3-c');
    expect(screen.getByText('Setup of dilemma-3')).toBeOnTheScreen();
  });

  it('states that no answer has a weight toward a pole', async () => {
    await renderProfile(['dilemma-1-a']);
    await pressButton('Individual–Collective: 0');
    expect(screen.getByText('None of your answers has pulled this way yet.')).toBeOnTheScreen();
  });
});

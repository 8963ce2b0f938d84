import { screen } from '@testing-library/react-native';

import { pressAndroidBack } from '../../../dev/testing/androidBack';
import {
  createCatalogServer,
  getHeading,
  listTexts,
  openTab,
  renderAnsweredApp,
} from '../../../dev/testing/playerActions';
import { pressButton, pressElement } from '../../../dev/testing/renderApp';

/** With the player's votes, `title-1` is split evenly, `title-2` is 2:98 and `title-3` is locked. */
function createStatsServer() {
  const server = createCatalogServer();
  server.castVotes('dilemma-1-a', 49);
  server.castVotes('dilemma-1-b', 50, { country: 'DE' });
  server.castVotes('dilemma-3-b', 49);
  return server;
}

async function renderStatsBrowser(server = createStatsServer(), { isOnline = true } = {}) {
  const app = await renderAnsweredApp(['dilemma-1-a', 'dilemma-3-a', 'dilemma-5-a'], server);
  await app.setOnline(isOnline);
  await openTab('Profile');
  await pressButton('You and others');
  return app;
}

function listTitleIds() {
  return listTexts(/^Name of title/).map((text) => text.replace('Name of ', ''));
}

describe('the list', () => {
  it('shows the statistics or the locked state of every answer from one request', async () => {
    const { server } = await renderStatsBrowser();
    expect(listTexts(/chose as you did$|^Statistics unlock/)).toEqual([
      'Statistics unlock at 50 votes (now 1)',
      '2% chose as you did',
      '50% chose as you did',
    ]);
    expect(server.listRequests('GET /me/stats')).toHaveLength(1);
    expect(server.listRequests('GET /stats')).toEqual([]);
  });

  it.each([
    ['Recent', ['title-3', 'title-2', 'title-1']],
    ['In the minority', ['title-2', 'title-1', 'title-3']],
    ['Most divided', ['title-1', 'title-2', 'title-3']],
  ])('sorts by %s', async (label, expectedIds) => {
    await renderStatsBrowser();
    await pressElement('radio', label);
    expect(listTitleIds()).toEqual(expectedIds);
  });

  it('shows a skeleton in each row while it loads', async () => {
    const server = createStatsServer();
    server.injectFault({ type: 'hang' }, { route: 'GET /me/stats' });
    await renderStatsBrowser(server);
    expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(3);
  });

  it('lists the answers without statistics while offline', async () => {
    await renderStatsBrowser(createStatsServer(), { isOnline: false });
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
    expect(listTitleIds()).toHaveLength(3);
  });

  it('loads on Retry after a server error', async () => {
    const server = createStatsServer();
    server.injectFault({ type: 'error', code: 'internalError' }, { route: 'GET /me/stats' });
    await renderStatsBrowser(server);
    expect(screen.getByText('Couldn’t load the statistics.')).toBeOnTheScreen();
    server.clearFaults();
    await pressButton('Retry');
    expect(screen.getByText('2% chose as you did')).toBeOnTheScreen();
  });
});

describe('the breakdown sheet', () => {
  async function renderSheet() {
    const app = await renderStatsBrowser();
    await pressButton('Name of title-1');
    return app;
  }

  function querySheetContent() {
    return screen.queryByText('Open the dilemma', { includeHiddenElements: true });
  }

  it('shows the groups of the pressed row', async () => {
    await renderSheet();
    await pressElement('radio', 'By country');
    expect(screen.getByText('Germany')).toBeOnTheScreen();
  });

  it('closes when it opens the dilemma', async () => {
    await renderSheet();
    await pressButton('Open the dilemma');
    expect(screen.getByText('Setup of dilemma-1')).toBeOnTheScreen();
    expect(querySheetContent()).toBeNull();
  });

  it('closes on Android back and leaves the list open', async () => {
    await renderSheet();
    await pressAndroidBack();
    expect(querySheetContent()).toBeNull();
    expect(getHeading('You and others')).toBeOnTheScreen();
  });

  it('closes when a link opens another screen', async () => {
    const { openUrl } = await renderSheet();
    await openUrl('understudy://title/title-2');
    expect(querySheetContent()).toBeNull();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, View } from 'react-native';
import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { buildCatalog, buildTitle } from '../../../dev/testing/builders';
import {
  createCatalogServer,
  getHeading,
  listTitleNames,
  ALL_TITLE_NAMES,
  renderAnsweredApp,
} from '../../../dev/testing/playerActions';
import {
  advanceUi,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderOnboardedApp,
} from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';

const SEARCH_LABEL = 'What did you just watch?';
const SYNC_FAILURE_TEXT = 'Couldn’t check for new titles.';

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceUi();
}

describe('Home', () => {
  it('shows a skeleton while the first catalog page loads', async () => {
    const server = createCatalogServer();
    server.injectFault({ type: 'hang' }, { route: 'GET /catalog' });
    await renderOnboardedApp({ server });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a player only Check again for an empty catalog', async () => {
    const { server } = await renderOnboardedApp({ server: createFakeServer() });
    expect(getHeading('No dilemmas yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add title' })).toBeNull();
    server.saveContent(buildCatalog(1, 1));
    await pressButton('Check again');
    expect(listTitleNames()).toEqual(['Name of title-1']);
  });

  it('loads the catalog on Retry after a server error', async () => {
    const server = createCatalogServer();
    server.injectFault({ type: 'error', code: 'internalError' }, { route: 'GET /catalog' });
    await renderOnboardedApp({ server });
    expect(getHeading('Couldn’t load the catalog')).toBeOnTheScreen();
    server.clearFaults();
    await pressButton('Retry');
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
  });

  it('downloads the catalog when an offline installation connects', async () => {
    const app = await renderOnboardedApp({ device: createTestDevice({ isOnline: false }) });
    expect(getHeading('No dilemmas yet')).toBeOnTheScreen();
    await app.setOnline(true);
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });

  it('shows the cached catalog under a banner after an offline restart', async () => {
    const app = await renderOnboardedApp();
    await app.setOnline(false);
    await renderApp(app);
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
  });

  it('applies catalog changes on pull to refresh', async () => {
    const { server } = await renderOnboardedApp();
    server.saveContent({ titles: [buildTitle({ id: 'title-3', status: 'retired' })] });
    await pullToRefresh();
    expect(listTitleNames()).toEqual(['Name of title-1', 'Name of title-2']);
  });

  it('keeps the titles and reports a failed refresh', async () => {
    const { server } = await renderOnboardedApp();
    server.injectFault({ type: 'refuseConnection' });
    await pullToRefresh();
    expect(screen.getByText(/Couldn’t reach the server/)).toBeOnTheScreen();
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
  });

  it('shows the cached catalog under a banner after a failed sync', async () => {
    const app = await renderOnboardedApp();
    app.server.injectFault({ type: 'refuseConnection' });
    await renderApp(app);
    expect(screen.getByText(SYNC_FAILURE_TEXT)).toBeOnTheScreen();
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
  });

  it('applies catalog changes on Retry in the banner', async () => {
    const app = await renderOnboardedApp();
    app.server.injectFault({ type: 'refuseConnection' });
    await renderApp(app);
    app.server.clearFaults();
    app.server.saveContent({ titles: [buildTitle({ id: 'title-3', status: 'retired' })] });
    await pressButton('Retry');
    expect(screen.queryByText(SYNC_FAILURE_TEXT)).toBeNull();
    expect(listTitleNames()).toEqual(['Name of title-1', 'Name of title-2']);
  });

  it('labels a title with its year, type and progress', async () => {
    await renderAnsweredApp(['dilemma-1-a']);
    expect(screen.getByLabelText('Name of title-1, 2008, Film, 1 of 2 answered')).toBeOnTheScreen();
  });

  it('finds a title by its Russian name in the English interface', async () => {
    await renderOnboardedApp();
    await fillField(SEARCH_LABEL, 'НАЗВАНИЕ title-2 ');
    expect(listTitleNames()).toEqual(['Name of title-2']);
  });

  it('ignores a layout event for a cell that the search has removed', async () => {
    await renderOnboardedApp();
    const { onLayout } = screen.UNSAFE_getByProps({ index: 2 }).findByType(View).props;
    await fillField(SEARCH_LABEL, 'title-1');
    const layout = { x: 0, y: 0, width: 100, height: 60 };
    expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
  });

  it('resets the query and the filter when nothing matches', async () => {
    await renderOnboardedApp();
    await pressElement('radio', 'Series');
    await fillField(SEARCH_LABEL, 'casablanca');
    expect(getHeading('Nothing found')).toBeOnTheScreen();
    await pressButton('Show all titles');
    expect(listTitleNames()).toHaveLength(3);
  });

  it('hides only completed titles under Unanswered', async () => {
    await renderAnsweredApp(['dilemma-1-a', 'dilemma-2-a', 'dilemma-3-a']);
    await pressElement('radio', 'Unanswered');
    expect(listTitleNames()).toEqual(['Name of title-2', 'Name of title-3']);
  });

  it('states under Unanswered that every dilemma is answered', async () => {
    await renderAnsweredApp(['dilemma-1-a'], createFakeServer(buildCatalog(1, 1)));
    await pressElement('radio', 'Unanswered');
    expect(getHeading('You’ve answered everything')).toBeOnTheScreen();
  });

  it('opens the most recent unfinished title from the Continue card', async () => {
    await renderAnsweredApp(['dilemma-1-a', 'dilemma-3-a']);
    await pressButton(/1 dilemma left/);
    expect(screen.getByText('Synopsis of title-2')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { pressAndroidBack } from '../../dev/testing/androidBack';
import { buildCatalog, buildDilemma, buildTitle } from '../../dev/testing/builders';
import {
  confirmOption,
  createCatalogServer,
  getHeading,
  openTab,
  pressButtonSync,
  renderAnsweredApp,
} from '../../dev/testing/playerActions';
import {
  advanceUi,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderOnboardedApp,
} from '../../dev/testing/renderApp';
import { createTestDevice } from '../../dev/testing/testDevice';

const TITLE_URL = 'understudy://title/title-1';
const DILEMMA_URL = 'understudy://dilemma/dilemma-1';
const LINK_CASES = [
  [TITLE_URL, 'Synopsis of title-1'],
  [DILEMMA_URL, 'Setup of dilemma-1'],
];

function createLaunchingDevice(initialUrl: string) {
  const device = createTestDevice();
  device.mocks.getInitialUrl.mockResolvedValue(initialUrl);
  return device;
}

async function completeOnboarding() {
  await pressButton('Continue');
  await pressButton('Skip');
}

function expectSelectedTab(name: string) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

describe('the tabs', () => {
  it('hide an inactive tab from screen readers and keep its state', async () => {
    await renderOnboardedApp();
    await fillField('What did you just watch?', 'title-2');
    await openTab('Settings');
    expect(screen.queryByRole('searchbox')).toBeNull();
    await openTab('Titles');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('title-2');
  });

  it('mount a tab before its first visit', async () => {
    await renderOnboardedApp();
    expect(screen.getByText('Delete my data', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('change the language of a hidden tab', async () => {
    await renderOnboardedApp();
    await openTab('Settings');
    await pressElement('radio', 'Русский');
    expect(screen.queryByText('Unanswered', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Без ответа', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('Android back', () => {
  it('returns from any tab to Titles', async () => {
    await renderOnboardedApp();
    await openTab('Profile');
    await openTab('Settings');
    await pressAndroidBack();
    expectSelectedTab('Titles');
  });

  it('returns from a screen to the tab that opened it', async () => {
    await renderOnboardedApp();
    await openTab('Settings');
    await pressButton('About');
    await pressAndroidBack();
    expectSelectedTab('Settings');
  });

  it('leaves the app from Titles instead of returning to Onboarding', async () => {
    await renderApp();
    await completeOnboarding();
    expect(await pressAndroidBack()).toBe(false);
  });
});

describe.each(LINK_CASES)('the link %s', (url, expectedText) => {
  it('opens in the running app', async () => {
    const { openUrl } = await renderOnboardedApp();
    await openUrl(url);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens above Home on a cold start', async () => {
    await renderOnboardedApp({ device: createLaunchingDevice(url) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton('Back');
    expectSelectedTab('Titles');
  });

  it('opens after Welcome and Onboarding on a fresh installation', async () => {
    await renderApp({ device: createLaunchingDevice(url) });
    await completeOnboarding();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens from the cache while offline', async () => {
    const { openUrl, setOnline } = await renderOnboardedApp();
    await setOnline(false);
    await openUrl(url);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('adds one screen when it arrives twice', async () => {
    const { openUrl } = await renderOnboardedApp();
    await openUrl(url);
    await openUrl(url);
    await pressButton('Back');
    expectSelectedTab('Titles');
  });

  it('is unavailable when its title is retired', async () => {
    const server = createCatalogServer({ titles: [buildTitle({ status: 'retired' })] });
    const { openUrl } = await renderOnboardedApp({ server });
    await openUrl(url);
    expect(getHeading(/isn’t available/)).toBeOnTheScreen();
  });
});

describe('an incoming link', () => {
  it.each([
    ['title/unknown-id', 'This title isn’t available'],
    ['title/constructor', 'This title isn’t available'],
    ['dilemma/unknown-id', 'This dilemma isn’t available'],
    ['dilemma/', 'This dilemma isn’t available'],
  ])('to %s is unavailable and leads to the catalog', async (path, expectedHeading) => {
    const { openUrl } = await renderOnboardedApp();
    await openUrl(`understudy://${path}`);
    expect(getHeading(expectedHeading)).toBeOnTheScreen();
    await pressButton('Browse titles');
    expectSelectedTab('Titles');
  });

  it('with an unknown path is ignored', async () => {
    const { openUrl } = await renderOnboardedApp();
    await openUrl('understudy://settings');
    expectSelectedTab('Titles');
  });

  it('to a retired dilemma offers the result of an existing answer', async () => {
    const server = createCatalogServer({ dilemmas: [buildDilemma({ status: 'retired' })] });
    const { openUrl } = await renderAnsweredApp(['dilemma-1-b'], server);
    await openUrl(DILEMMA_URL);
    expect(screen.getByText(/your answer still counts/)).toBeOnTheScreen();
    await pressButton('See result');
    expect(screen.getByText('Text of dilemma-1-b')).toBeOnTheScreen();
  });

  it('to a spoiler dilemma opens its cover', async () => {
    const server = createCatalogServer({ dilemmas: [buildDilemma({ spoiler: true })] });
    const { openUrl } = await renderOnboardedApp({ server });
    await openUrl(DILEMMA_URL);
    expect(getHeading('Spoilers ahead')).toBeOnTheScreen();
  });

  it('to new content shows a skeleton until the catalog has synced', async () => {
    const { server, openUrl } = await renderOnboardedApp();
    server.saveContent(buildCatalog(4, 2));
    server.injectFault({ type: 'delay', delayMs: 2000 }, { route: 'GET /catalog' });
    await openUrl('understudy://title/title-4');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceUi(2000);
    expect(screen.getByText('Synopsis of title-4')).toBeOnTheScreen();
  });

  it('to new content opens when the connection returns', async () => {
    const { server, openUrl, setOnline } = await renderOnboardedApp();
    await setOnline(false);
    server.saveContent(buildCatalog(4, 2));
    await openUrl('understudy://dilemma/dilemma-7');
    expect(getHeading('Not on this phone yet')).toBeOnTheScreen();
    await setOnline(true);
    expect(screen.getByText('Setup of dilemma-7')).toBeOnTheScreen();
  });

  it('to a dilemma leads through Result to its title, then to Home', async () => {
    const { openUrl } = await renderOnboardedApp();
    await openUrl(DILEMMA_URL);
    await confirmOption('dilemma-1-a');
    await pressButton('Back to title');
    expect(screen.getByText('Synopsis of title-1')).toBeOnTheScreen();
    await pressButton('Back');
    expectSelectedTab('Titles');
  });

  it('stays open when it arrives during the storage write of an answer', async () => {
    const { openUrl } = await renderOnboardedApp();
    await openUrl(DILEMMA_URL);
    await pressElement('radio', 'Text of dilemma-1-a');
    pressButtonSync('Confirm');
    await openUrl('understudy://title/title-2');
    expect(screen.getByText('Synopsis of title-2')).toBeOnTheScreen();
  });

  it('does not open again for the next account', async () => {
    await renderOnboardedApp({ device: createLaunchingDevice(TITLE_URL) });
    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Delete my data');
    await pressButton('Delete everything');
    await completeOnboarding();
    expectSelectedTab('Titles');
  });
});

describe('a shared link', () => {
  it('names the title', async () => {
    const { device, openUrl } = await renderOnboardedApp();
    await openUrl(TITLE_URL);
    await pressButton('Share');
    expect(device.mocks.shareSheet.shareText).toHaveBeenCalledWith(
      `Name of title-1: what would you do in their place? Find out in Understudy: ${TITLE_URL}`,
    );
  });

  it('reveals neither the scene nor the answer when it is shared from Result', async () => {
    const { device, openUrl } = await renderOnboardedApp();
    await openUrl(DILEMMA_URL);
    await confirmOption('dilemma-1-a');
    await pressButton('Share');
    expect(device.mocks.shareSheet.shareText).toHaveBeenCalledWith(
      `A hard choice from Name of title-1. What would you do? Decide in Understudy: ${DILEMMA_URL}`,
    );
  });
});

import { screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../dev/testing/androidBack';
import {
  ALL_TITLE_NAMES,
  confirmOption,
  getHeading,
  launchAnsweredApp,
  listTitleNames,
} from '../dev/testing/playerActions';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderOnboardedApp,
} from '../dev/testing/renderApp';
import { createTestDevice } from '../dev/testing/testDevice';

describe('Welcome', () => {
  it('states that the app is not therapy', async () => {
    await renderApp();
    expect(screen.getByText(/Not a substitute for therapy/)).toBeOnTheScreen();
  });

  it('starts in the language of the device', async () => {
    await renderApp({ device: createTestDevice({ languageCodes: ['ru'] }) });
    expect(screen.getByRole('radio', { name: 'Русский' })).toBeChecked();
  });

  it('keeps the selected language after a restart', async () => {
    const app = await renderApp();
    await pressElement('radio', 'Русский');
    await renderApp(app);
    expect(screen.getByRole('button', { name: 'Продолжить' })).toBeOnTheScreen();
  });

  it('creates the account only after Continue', async () => {
    const { server } = await renderApp();
    expect(server.database.users.size).toBe(0);
    await pressButton('Continue');
    expect(server.database.users.size).toBe(1);
  });

  it('reports a failed storage write and stays open', async () => {
    const { device } = await renderApp();
    device.faults.isStorageFull = true;
    await pressButton('Continue');
    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

describe('Onboarding', () => {
  async function renderOnboarding() {
    const app = await renderApp();
    await pressButton('Continue');
    return app;
  }

  it('uploads the age band and the country on Save', async () => {
    const { getServerUser } = await renderOnboarding();
    await pressElement('radio', '25–34');
    await pressButton('Choose a country');
    await fillField('Search countries', ' ГЕРМАН');
    await pressElement('radio', 'Germany');
    await pressButton('Save');
    expect(getServerUser()).toMatchObject({ ageBand: '25-34', country: 'DE' });
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
  });

  it('discards the selection on Skip', async () => {
    const { getServerUser } = await renderOnboarding();
    await pressElement('radio', '25–34');
    await pressButton('Skip');
    expect(getServerUser()).toMatchObject({ ageBand: null, country: null });
    expect(listTitleNames()).toEqual(ALL_TITLE_NAMES);
  });

  it('explains a country search without matches', async () => {
    await renderOnboarding();
    await pressButton('Choose a country');
    await fillField('Search countries', 'Atlantis');
    expect(screen.getByText(/No country has that name/)).toBeOnTheScreen();
  });

  it('closes only the country sheet on Android back', async () => {
    await renderOnboarding();
    await pressElement('radio', '18–24');
    await pressButton('Choose a country');
    await pressAndroidBack();
    expect(screen.queryByLabelText('Search countries')).toBeNull();
    expect(screen.getByRole('radio', { name: '18–24' })).toBeChecked();
  });

  it('opens again after a restart', async () => {
    await renderApp(await renderOnboarding());
    expect(getHeading('A little about you')).toBeOnTheScreen();
  });
});

describe('a start-up failure', () => {
  it('shows the stored answers after Retry succeeds', async () => {
    const app = await launchAnsweredApp(['dilemma-1-a']);
    app.device.faults.isKeychainLocked = true;
    await renderApp(app);
    expect(getHeading('Couldn’t open your answers')).toBeOnTheScreen();
    app.device.faults.isKeychainLocked = false;
    await pressButton('Retry');
    expect(screen.getByLabelText(/Name of title-1.*1 of 2 answered/)).toBeOnTheScreen();
  });

  it('writes nothing while the votes are unreadable', async () => {
    const app = await launchAnsweredApp(['dilemma-1-a']);
    const expectedItems = new Map(app.device.storedItems);
    app.device.faults.unreadableKeys.add('account/votes/0');
    await renderApp(app);
    await pressButton('Retry');
    expect(getHeading('Couldn’t open your answers')).toBeOnTheScreen();
    expect(app.device.storedItems).toEqual(expectedItems);
  });
});

describe('AccountRecovery', () => {
  /** An Android restore brings the storage without the keychain. */
  async function renderRestoredApp() {
    const app = await launchAnsweredApp(['dilemma-1-a']);
    await app.signIn('player@example.com');
    app.device.keychain.secret = null;
    return renderApp(app);
  }

  it('opens when the server rejects the refresh token', async () => {
    const app = await launchAnsweredApp(['dilemma-1-a']);
    app.server.database.users.clear();
    await renderApp(app);
    expect(getHeading('You’ve been signed out')).toBeOnTheScreen();
    expect(app.server.database.users.size).toBe(0);
  });

  it('names the address of a linked account', async () => {
    await renderRestoredApp();
    expect(screen.getByText(/sign in again as player@example.com/)).toBeOnTheScreen();
  });

  it('uploads the kept answers to a new account', async () => {
    const { getServerUser, listServerVotes } = await renderRestoredApp();
    await pressButton('Keep my answers');
    expect(screen.getByLabelText(/Name of title-1.*1 of 2 answered/)).toBeOnTheScreen();
    expect(getServerUser().email).toBeNull();
    expect(listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-a' }]);
  });

  it('erases the answers only after a confirmation', async () => {
    const { device } = await renderRestoredApp();
    await pressButton('Start over');
    expect(device.storedItems.has('account/votes/0')).toBe(true);
    await pressButton('Erase and start over');
    expect(device.storedItems.has('account/votes/0')).toBe(false);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});

it('keeps an unsent vote that was confirmed after a remount in the same process', async () => {
  const app = await renderOnboardedApp();
  await app.setOnline(false);
  await app.openUrl('understudy://dilemma/dilemma-1');
  await confirmOption('dilemma-1-a');
  await app.remountApp();
  await app.openUrl('understudy://dilemma/dilemma-2');
  await confirmOption('dilemma-2-a');

  const fault = { type: 'error', code: 'internalError' };
  app.server.injectFault(fault, { route: 'PUT /votes/dilemma-2' });
  await app.setOnline(true);

  expect([...app.device.storedItems.values()].join()).toContain('"optionId":"dilemma-2-a"');
});

import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import {
  selectBootStatus,
  selectIsOnline,
  selectProfile,
  selectSessionPhase,
  setThemePreference,
  startApp,
} from '..';

jest.useFakeTimers();

const VOTES_KEY = 'account/votes/0';

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
  app.dispatch(setThemePreference('dark'));
  app.server.injectFault({ type: 'hang' });
  await app.chooseOption('dilemma-1-a');
  await app.chooseOption('dilemma-2-a');
});

function editDocument(key, editEnvelope) {
  const envelope = JSON.parse(app.device.storedItems.get(key));
  editEnvelope(envelope);
  app.device.storedItems.set(key, JSON.stringify(envelope));
}

it('shows stored data without waiting for the network', async () => {
  app = await launchApp(app);
  expect(app.select(selectBootStatus)).toBe('ready');
  expect(app.select(selectProfile).answerCount).toBe(2);
});

it('follows the connectivity of the device', () => {
  app.device.setOnline(false);
  expect(app.select(selectIsOnline)).toBe(false);
});

it('ignores a second start', async () => {
  const requestCount = app.server.listRequests().length;
  await app.dispatch(startApp()).unwrap();
  await advanceTime();
  expect(app.server.listRequests()).toHaveLength(requestCount);
});

it.each([
  ['the votes are unreadable', () => app.device.faults.unreadableKeys.add(VOTES_KEY)],
  ['the session is unreadable', () => app.device.faults.unreadableKeys.add('session')],
  ['the preferences are unreadable', () => app.device.faults.unreadableKeys.add('preferences')],
  ['the keychain is unreadable', () => (app.device.faults.isKeychainLocked = true)],
  [
    'the votes have a newer format',
    () => editDocument(VOTES_KEY, (envelope) => (envelope.version = 2)),
  ],
])('fails without writing when %s', async (_name, injectFault) => {
  injectFault();
  const expectedItems = new Map(app.device.storedItems);
  app = await launchApp(app);
  app.dispatch(setThemePreference('light'));
  await advanceTime(60_000);
  expect(app.select(selectBootStatus)).toBe('failed');
  expect(app.device.storedItems).toEqual(expectedItems);
});

it('starts on a retry once the keychain is readable', async () => {
  app.device.faults.isKeychainLocked = true;
  app = await launchApp(app);
  app.device.faults.isKeychainLocked = false;
  await app.dispatch(startApp()).unwrap();
  expect(app.select(selectSessionPhase)).toBe('ready');
  expect(app.select(selectProfile).answerCount).toBe(2);
});

it('keeps the other votes when one stored vote is invalid', async () => {
  editDocument(VOTES_KEY, ({ data }) => (data[0].answeredAt = 'yesterday'));
  expect((await launchApp(app)).select(selectProfile).answerCount).toBe(1);
});

it('keeps the other session fields when one is invalid', async () => {
  editDocument('session', ({ data }) => (data.serverDemographics = 7));
  const { account } = (await launchApp(app)).store.getState();
  expect(account).toMatchObject({ phase: 'ready', user: { id: app.getServerUser().id } });
});

it('uploads pending votes to the same account when the session document is corrupt', async () => {
  const serverUser = app.getServerUser();
  app.device.storedItems.set('session', '{');
  app.server.clearFaults();
  await launchApp(app);
  expect(serverUser.votes.size).toBe(2);
});

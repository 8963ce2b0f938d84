import type { AxiosAdapter } from 'axios';
import { createServices } from '../../src/services/createServices';
import {
  completeOnboarding,
  confirmAnswer,
  createStore,
  requestEmailCode,
  startApp,
  startOnboarding,
  verifyEmailCode,
  type RootState,
} from '../../src/store';
import { createFakeServer, type FakeServer } from '../fake-server/createFakeServer';
import { toVote } from '../fake-server/routes/voteRoutes';
import { buildCatalog } from './builders';
import { createTestDevice, type TestDevice } from './testDevice';

interface TestAppOptions {
  /** Defaults to a server with `title-1` to `title-3` and `dilemma-1` to `dilemma-6`. */
  server?: FakeServer;
  device?: TestDevice;
}

/** Advances Jest's fake timers and runs all pending promise callbacks. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Creates the real services and store as a new process on `device`, without starting them. */
export function createTestApp({
  server = createFakeServer(buildCatalog(3, 2)),
  device = createTestDevice(),
}: TestAppOptions = {}) {
  const { adapters, isRunning } = device.startProcess();
  const httpAdapter: AxiosAdapter = (request) =>
    isRunning() ? server.httpAdapter(request) : new Promise(() => undefined);
  const config = {
    primaryApiUrl: server.primary.url,
    backupApiUrl: server.backup.url,
    appVersion: '1.0.0',
  };
  const services = createServices({ adapters, config, httpAdapter });
  const store = createStore(services);
  const { dispatch } = store;

  function select<Arguments extends unknown[], Result>(
    selector: (state: RootState, ...selectorArguments: Arguments) => Result,
    ...selectorArguments: Arguments
  ) {
    return selector(store.getState(), ...selectorArguments);
  }

  /** Confirms an option built by `buildDilemma`, such as `dilemma-1-a`, and lets it upload. */
  async function chooseOption(optionId: string) {
    const dilemmaId = optionId.slice(0, optionId.lastIndexOf('-'));
    await dispatch(confirmAnswer({ dilemmaId, optionId })).unwrap();
    await advanceTime(1);
  }

  async function signIn(email: string) {
    await dispatch(requestEmailCode(email)).unwrap();
    await dispatch(verifyEmailCode({ email, code: server.getEmailCode(email) })).unwrap();
  }

  /** Returns the server's row of the account whose token is in the keychain. */
  function getServerUser() {
    const { users, userIdsByRefreshToken } = server.database;
    const user = users.get(userIdsByRefreshToken.get(device.keychain.secret ?? '') ?? '');
    if (!user) throw new Error('The keychain holds no token of an existing account');
    return user;
  }

  const listServerVotes = () => [...getServerUser().votes.values()].map(toVote);

  return {
    server,
    device,
    services,
    store,
    dispatch,
    select,
    chooseOption,
    signIn,
    getServerUser,
    listServerVotes,
  };
}

/**
 * Starts the app and lets its background sync run. Needs Jest's fake timers. Passing a running app
 * as `options` restarts it on the same device and server.
 */
export async function launchApp(options?: TestAppOptions) {
  const app = createTestApp(options);
  void app.dispatch(startApp());
  await advanceTime();
  return app;
}

/** Starts a fresh installation and passes Welcome and Onboarding. */
export async function launchOnboardedApp(options?: TestAppOptions) {
  const app = await launchApp(options);
  await app.dispatch(startOnboarding()).unwrap();
  await app.dispatch(completeOnboarding(null)).unwrap();
  await advanceTime();
  return app;
}

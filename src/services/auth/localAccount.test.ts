import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import { createTestDevice } from '../../../dev/testing/testDevice';
import {
  confirmSpoiler,
  deleteMyData,
  discardLocalAnswers,
  keepLocalAnswers,
  saveDemographics,
  selectIsDeletionPending,
  selectProfile,
  selectSessionPhase,
  signOut,
} from '../../store';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
  app.dispatch(confirmSpoiler({ titleId: 'title-1', seasonNumber: null }));
  await app.dispatch(saveDemographics({ ageBand: '55+', country: 'IT' })).unwrap();
  await app.chooseOption('dilemma-1-a');
});

const getAnswerCount = () => app.select(selectProfile).answerCount;

function expectClearedDevice() {
  const keys = [...app.device.storedItems.keys()];
  expect(keys.filter((key) => !key.startsWith('catalog/'))).toEqual([]);
  expect(app.device.keychain.secret).toBeNull();
  expect(app.select(selectSessionPhase)).toBe('welcome');
  expect(app.store.getState().spoilers.confirmedKeys).toEqual([]);
  expect(getAnswerCount()).toBe(0);
}

async function crashDuringAction(action, writeCount) {
  app.device.faults.writesUntilCrash = writeCount;
  app.dispatch(action);
  await advanceTime();
  app = await launchApp(app);
}

describe('deleting the account', () => {
  it('clears the server and the device', async () => {
    await app.dispatch(deleteMyData()).unwrap();
    await advanceTime();
    expect(app.server.database.users.size).toBe(0);
    expectClearedDevice();
  });

  it('fails offline without scheduling the deletion', async () => {
    app.device.setOnline(false);
    await expect(app.dispatch(deleteMyData()).unwrap()).rejects.toEqual({ kind: 'offline' });
    expect(app.select(selectIsDeletionPending)).toBe(false);
  });

  it('works offline when no account was ever created', async () => {
    app = await launchOnboardedApp({ device: createTestDevice({ isOnline: false }) });
    await app.dispatch(deleteMyData()).unwrap();
    expectClearedDevice();
  });

  it('keeps the data on the device until a retry is confirmed', async () => {
    app.server.injectFault({ type: 'refuseConnection' });
    await expect(app.dispatch(deleteMyData()).unwrap()).rejects.toEqual({ kind: 'network' });
    expect(getAnswerCount()).toBe(1);
    app.server.clearFaults();
    await advanceTime(2_000);
    expectClearedDevice();
  });

  it('takes a 401 as the confirmation after a lost response', async () => {
    app.server.primary.injectFault({ type: 'dropResponse' }, { count: 1 });
    await app.dispatch(deleteMyData()).unwrap();
    expectClearedDevice();
  });

  it('is cancelled when the server refuses it', async () => {
    app.server.injectFault({ type: 'error', code: 'forbidden' });
    await expect(app.dispatch(deleteMyData()).unwrap()).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(app.select(selectIsDeletionPending)).toBe(false);
  });

  it.each([1, 2, 3, 4, 5, 6])(
    'completes after a crash that follows write %i',
    async (writeCount) => {
      await crashDuringAction(deleteMyData(), writeCount);
      expect(app.server.database.users.size).toBe(0);
      expectClearedDevice();
    },
  );
});

describe('signing out', () => {
  it('is refused for an anonymous account, which could not be opened again', async () => {
    await expect(app.dispatch(signOut()).unwrap()).rejects.toMatchObject({ kind: 'unexpected' });
    expect(getAnswerCount()).toBe(1);
  });

  describe('of a linked account', () => {
    beforeEach(() => app.signIn('player@example.com'));

    it('revokes every token of the device and keeps the votes on the server', async () => {
      const serverUser = app.getServerUser();
      await app.dispatch(signOut()).unwrap();
      expect(app.server.database.userIdsByRefreshToken.size).toBe(0);
      expect(serverUser.votes.size).toBe(1);
    });

    it('clears the device offline', async () => {
      app.device.setOnline(false);
      await app.dispatch(signOut()).unwrap();
      expectClearedDevice();
    });

    it('completes in the background after a keychain error', async () => {
      app.device.faults.isKeychainLocked = true;
      await expect(app.dispatch(signOut()).unwrap()).rejects.toEqual({ kind: 'storage' });
      app.device.faults.isKeychainLocked = false;
      await advanceTime(2_000);
      expectClearedDevice();
    });

    it.each([1, 2, 3, 4, 5, 6])(
      'completes after a crash that follows write %i',
      async (writeCount) => {
        await crashDuringAction(signOut(), writeCount);
        expectClearedDevice();
      },
    );
  });
});

describe('a token without stored data', () => {
  beforeEach(() => app.device.storedItems.clear());

  it('restores the account', async () => {
    app = await launchApp(app);
    expect(app.select(selectSessionPhase)).toBe('ready');
    expect(getAnswerCount()).toBe(1);
  });

  it('leads to Welcome when the account no longer exists', async () => {
    app.server.database.users.clear();
    expect((await launchApp(app)).select(selectSessionPhase)).toBe('welcome');
  });
});

describe.each([
  ['the server rejects the refresh token', () => app.server.database.users.clear()],
  ['the keychain is empty', () => (app.device.keychain.secret = null)],
])('account recovery when %s', (_name, loseCredentials) => {
  beforeEach(async () => {
    app.server.primary.injectFault({ type: 'hang' }, { count: 1 });
    await app.chooseOption('dilemma-2-b');
    loseCredentials();
    app = await launchApp(app);
  });

  function expectUploadedData() {
    expect(app.listServerVotes()).toMatchObject([
      { optionId: 'dilemma-1-a' },
      { optionId: 'dilemma-2-b' },
    ]);
    expect(app.getServerUser()).toMatchObject({ ageBand: '55+', country: 'IT' });
  }

  it('opens again after an offline restart', async () => {
    app.device.setOnline(false);
    expect((await launchApp(app)).select(selectSessionPhase)).toBe('accountRecovery');
  });

  it('uploads nothing before the user chooses', async () => {
    const requestCount = app.server.listRequests().length;
    app.device.enterForeground();
    await advanceTime(600_000);
    expect(app.server.listRequests().slice(requestCount)).toMatchObject([
      { route: 'GET /catalog' },
    ]);
  });

  it('uploads the kept data to a new account', async () => {
    await app.dispatch(keepLocalAnswers()).unwrap();
    await advanceTime();
    expect(app.select(selectSessionPhase)).toBe('ready');
    expectUploadedData();
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'keeps the data after a crash that follows write %i',
    async (writeCount) => {
      await crashDuringAction(keepLocalAnswers(), writeCount);
      await app.dispatch(keepLocalAnswers()).unwrap();
      await advanceTime();
      expectUploadedData();
    },
  );

  it('clears the device when the user starts over', async () => {
    await app.dispatch(discardLocalAnswers()).unwrap();
    expectClearedDevice();
  });
});

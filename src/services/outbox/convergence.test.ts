import fc from 'fast-check';
import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import {
  confirmAnswer,
  keepLocalAnswers,
  removeAnswer,
  selectQueueStatus,
  selectSessionPhase,
} from '../../store';

jest.useFakeTimers();

const DILEMMA_IDS = ['dilemma-1', 'dilemma-2', 'dilemma-3'];
/** Longer than the longest injected delay plus the longest backoff. */
const RECOVERY_TIME_MS = 20 * 60_000;

const faultArbitrary = fc.constantFrom(
  { type: 'hang' },
  { type: 'refuseConnection' },
  { type: 'dropResponse' },
  { type: 'delay', delayMs: 3_000 },
  { type: 'delay', delayMs: 90_000 },
  { type: 'error', code: 'internalError' },
  { type: 'error', code: 'rateLimited' },
  { type: 'error', code: 'unauthorized' },
  { type: 'proxyResponse', status: 401 },
);

function defineStep(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const stepArbitrary = fc.oneof(
  defineStep(8, 'castVote', {
    dilemmaId: fc.constantFrom(...DILEMMA_IDS),
    optionSuffix: fc.constantFrom('a', 'b', 'c', null),
  }),
  defineStep(5, 'injectFault', {
    endpointName: fc.constantFrom('primary', 'backup'),
    fault: faultArbitrary,
    route: fc.constantFrom('', 'PUT /votes', 'DELETE /votes', 'GET /me/votes'),
    count: fc.integer({ min: 1, max: 4 }),
  }),
  defineStep(4, 'advanceTime', { durationMs: fc.constantFrom(1, 2_000, 5_000, 60_000, 960_000) }),
  defineStep(2, 'setOnline', { isOnline: fc.boolean() }),
  defineStep(2, 'restartApp'),
  defineStep(2, 'scheduleCrash', { writeCount: fc.nat(3) }),
  defineStep(1, 'setStorageFull', { isStorageFull: fc.constantFrom(false, false, true) }),
  defineStep(1, 'setClockBack'),
  defineStep(1, 'enterForeground'),
  defineStep(1, 'expireAccessTokens'),
);

async function createSimulation() {
  let app = await launchOnboardedApp();
  const { device, server } = app;
  /** The last choice per dilemma that the app reported as saved. */
  const expectedOptionIds = {};

  const stepHandlers = {
    castVote({ dilemmaId, optionSuffix }) {
      const optionId = optionSuffix && `${dilemmaId}-${optionSuffix}`;
      const action = optionId ? confirmAnswer({ dilemmaId, optionId }) : removeAnswer(dilemmaId);
      app.dispatch(action).then(({ meta }) => {
        if (meta.requestStatus === 'fulfilled')
          expectedOptionIds[dilemmaId] = optionId ?? undefined;
      });
    },
    injectFault: ({ endpointName, fault, route, count }) =>
      server[endpointName].injectFault(fault, { route, count }),
    advanceTime: ({ durationMs }) => advanceTime(durationMs),
    setOnline: ({ isOnline }) => device.setOnline(isOnline),
    restartApp: async () => (app = await launchApp(app)),
    scheduleCrash: ({ writeCount }) => (device.faults.writesUntilCrash = writeCount),
    setStorageFull: ({ isStorageFull }) => (device.faults.isStorageFull = isStorageFull),
    setClockBack: () => jest.setSystemTime(Date.now() - 3_600_000),
    enterForeground: device.enterForeground,
    expireAccessTokens: () => server.database.accessTokens.clear(),
  };

  async function runStep(step) {
    await stepHandlers[step.type](step);
    await advanceTime();
    // An injected 401 from the refresh opens account recovery, where the user keeps the answers.
    if (app.select(selectSessionPhase) === 'accountRecovery') app.dispatch(keepLocalAnswers());
    await advanceTime();
    if (device.faults.writesUntilCrash < 0) await stepHandlers.restartApp();
  }

  /** Removes every fault, and waits without any action that would force a sync. */
  async function restoreNetwork() {
    server.clearFaults();
    Object.assign(device.faults, { isStorageFull: false, writesUntilCrash: Infinity });
    await runStep({ type: 'setOnline', isOnline: true });
    await advanceTime(RECOVERY_TIME_MS);
    return app;
  }

  return { expectedOptionIds, runStep, restoreNetwork };
}

function indexOptionIds(votes) {
  return Object.fromEntries(
    votes.map(({ dilemmaId, optionId }) => [dilemmaId, optionId ?? undefined]),
  );
}

it("ends with the user's last choices on the phone and the server after any faults", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
      jest.clearAllTimers();
      const { expectedOptionIds, runStep, restoreNetwork } = await createSimulation();
      for (const step of steps) await runStep(step);
      const app = await restoreNetwork();

      expect(indexOptionIds(app.listServerVotes())).toEqual(expectedOptionIds);
      expect(indexOptionIds(Object.values(app.store.getState().votes))).toEqual(expectedOptionIds);
      expect(app.select(selectQueueStatus)).toMatchObject({ pendingCount: 0, failedItems: [] });
    }),
    { seed: 1, numRuns: 100 },
  );
});

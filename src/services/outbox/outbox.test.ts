import { buildDilemma } from '../../../dev/testing/builders';
import { advanceTime, launchApp, launchOnboardedApp } from '../../../dev/testing/testApp';
import {
  discardOutboxItem,
  refreshAccount,
  removeAnswer,
  retryOutboxItem,
  selectHasStorageFailure,
  selectQueueStatus,
  selectSnapshots,
  selectVote,
} from '../../store';

jest.useFakeTimers();

const VOTE_ROUTE = { route: 'PUT /votes' };

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

const getVote = () => app.select(selectVote, 'dilemma-1');
const listSentOptionIds = () =>
  app.server.listRequests('PUT /votes').map(({ body }) => body.optionId);

describe('uploading', () => {
  it('uploads an offline vote when the network returns', async () => {
    app.device.setOnline(false);
    await app.chooseOption('dilemma-1-a');
    expect(getVote().syncState).toBe('pending');
    app.device.setOnline(true);
    await advanceTime();
    expect(getVote().syncState).toBe('synced');
    expect(app.listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-a' }]);
  });

  it('keeps a pending vote after a restart', async () => {
    app.device.setOnline(false);
    await app.chooseOption('dilemma-1-a');
    app = await launchApp(app);
    expect(getVote()).toMatchObject({ optionId: 'dilemma-1-a', syncState: 'pending' });
  });

  it('sends only the newest vote of each dilemma, oldest first', async () => {
    app.device.setOnline(false);
    for (const optionId of ['dilemma-1-a', 'dilemma-3-a', 'dilemma-2-a', 'dilemma-1-b']) {
      await app.chooseOption(optionId);
    }
    app.device.setOnline(true);
    await advanceTime();
    expect(listSentOptionIds()).toEqual(['dilemma-3-a', 'dilemma-2-a', 'dilemma-1-b']);
  });

  it('sends one vote at a time', async () => {
    app.server.injectFault({ type: 'delay', delayMs: 1_000 }, VOTE_ROUTE);
    await app.chooseOption('dilemma-1-a');
    await app.chooseOption('dilemma-2-a');
    expect(listSentOptionIds()).toEqual(['dilemma-1-a']);
  });

  it('keeps a change made during an upload pending', async () => {
    app.server.injectFault({ type: 'delay', delayMs: 1_000 }, VOTE_ROUTE);
    await app.chooseOption('dilemma-1-a');
    await app.chooseOption('dilemma-1-b');
    await advanceTime(1_000);
    expect(getVote()).toMatchObject({ optionId: 'dilemma-1-b', syncState: 'pending' });
  });

  it('repeats a vote with the same answeredAt after a timeout', async () => {
    app.server.primary.injectFault({ type: 'hang' }, { count: 1 });
    await app.chooseOption('dilemma-1-a');
    await advanceTime(5_000);
    const [firstRequest, secondRequest] = app.server.listRequests('PUT /votes');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('does not let a delayed request restore a removed vote', async () => {
    app.server.primary.injectFault({ type: 'delay', delayMs: 60_000 }, { count: 1 });
    await app.chooseOption('dilemma-1-a');
    await app.dispatch(removeAnswer('dilemma-1')).unwrap();
    await advanceTime(60_000);
    expect(app.listServerVotes()).toMatchObject([{ optionId: null }]);
  });

  it('adopts the newer vote that the server returns', async () => {
    const answeredAt = new Date(Date.now() + 60_000);
    app
      .getServerUser()
      .votes.set('dilemma-1', { dilemmaId: 'dilemma-1', optionId: 'dilemma-1-c', answeredAt });
    await app.chooseOption('dilemma-1-a');
    expect(getVote()).toMatchObject({ optionId: 'dilemma-1-c', syncState: 'synced' });
  });

  it('applies a change made after the clock was set back', async () => {
    await app.chooseOption('dilemma-1-a');
    jest.setSystemTime(Date.now() - 3_600_000);
    await app.chooseOption('dilemma-1-b');
    expect(app.listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-b' }]);
  });

  it('uploads a vote on a dilemma that was retired meanwhile', async () => {
    app.server.saveContent({ dilemmas: [buildDilemma({ status: 'retired' })] });
    await app.chooseOption('dilemma-1-a');
    expect(getVote().syncState).toBe('synced');
  });

  it('uploads a synced vote again when the server has lost it', async () => {
    await app.chooseOption('dilemma-1-a');
    app.getServerUser().votes.clear();
    await app.dispatch(refreshAccount()).unwrap();
    expect(app.listServerVotes()).toMatchObject([{ optionId: 'dilemma-1-a' }]);
  });

  it('reports a failed write of the upload result and keeps the vote pending', async () => {
    app.server.primary.injectFault({ type: 'delay', delayMs: 100 }, { count: 1 });
    await app.chooseOption('dilemma-1-a');
    app.device.faults.isStorageFull = true;
    await advanceTime(100);
    expect(app.select(selectHasStorageFailure)).toBe(true);
    expect(app.select(selectQueueStatus)).toMatchObject({ pendingCount: 1, attemptCount: 1 });
  });
});

describe('backoff', () => {
  async function advanceToNextAttempt() {
    const delayMs = Date.parse(app.select(selectQueueStatus).nextAttemptAt) - Date.now();
    await advanceTime(delayMs);
    return Math.ceil(delayMs / 1000);
  }

  async function failUploadsForAnHour(fault = { type: 'refuseConnection' }) {
    app.server.injectFault(fault, VOTE_ROUTE);
    await app.chooseOption('dilemma-1-a');
    await advanceTime(3_600_000);
    app.server.clearFaults();
  }

  it('retries after 2 s, 4 s, 8 s and so on, up to 5 minutes', async () => {
    app.server.injectFault({ type: 'error', code: 'rateLimited' });
    await app.chooseOption('dilemma-1-a');
    const delaysInSeconds = [];
    while (delaysInSeconds.length < 10) delaysInSeconds.push(await advanceToNextAttempt());
    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect(listSentOptionIds()).toHaveLength(11);
  });

  it.each([
    { type: 'hang' },
    { type: 'refuseConnection' },
    { type: 'error', code: 'rateLimited' },
    { type: 'error', code: 'internalError' },
    { type: 'proxyResponse', status: 404 },
    { type: 'proxyResponse', status: 200, body: '' },
    { type: 'proxyResponse', status: 200, body: '{}' },
  ])('retries without limit after %j', async (fault) => {
    await failUploadsForAnHour(fault);
    expect(getVote().syncState).toBe('pending');
    await advanceTime(315_000);
    expect(getVote().syncState).toBe('synced');
  });

  it.each([
    ['a launch', async () => (app = await launchApp(app))],
    ['a reconnect', () => [false, true].forEach(app.device.setOnline)],
    ['a return to the foreground', () => app.device.enterForeground()],
    ['a manual sync', () => app.dispatch(refreshAccount())],
  ])('ignores the backoff on %s', async (_name, triggerFlush) => {
    await failUploadsForAnHour();
    await triggerFlush();
    await advanceTime();
    expect(app.select(selectQueueStatus)).toMatchObject({ pendingCount: 0, nextAttemptAt: null });
  });

  it('starts again at 2 s after a success', async () => {
    await failUploadsForAnHour();
    await advanceToNextAttempt();
    app.server.injectFault({ type: 'refuseConnection' });
    await app.chooseOption('dilemma-2-a');
    expect(await advanceToNextAttempt()).toBe(2);
  });
});

describe('a refused vote', () => {
  async function chooseRefusedOption(optionId) {
    app.server.primary.injectFault({ type: 'error', code: 'optionInvalid' }, { count: 1 });
    await app.chooseOption(optionId);
  }

  it('is listed with its error code, also after a restart', async () => {
    await chooseRefusedOption('dilemma-1-a');
    app = await launchApp(app);
    expect(app.select(selectQueueStatus)).toMatchObject({
      pendingCount: 0,
      failedItems: [{ id: 'dilemma-1', kind: 'vote', failureCode: 'optionInvalid' }],
    });
  });

  it('does not block later votes', async () => {
    await chooseRefusedOption('dilemma-1-a');
    await app.chooseOption('dilemma-2-a');
    expect(app.listServerVotes()).toMatchObject([{ optionId: 'dilemma-2-a' }]);
  });

  it('is sent again on retry', async () => {
    await chooseRefusedOption('dilemma-1-a');
    await app.dispatch(retryOutboxItem('dilemma-1')).unwrap();
    await advanceTime();
    expect(getVote().syncState).toBe('synced');
  });

  it('is replaced by the server vote on discard, also offline', async () => {
    await app.chooseOption('dilemma-1-a');
    await chooseRefusedOption('dilemma-1-b');
    app.device.setOnline(false);
    await app.dispatch(discardOutboxItem('dilemma-1')).unwrap();
    expect(getVote()).toMatchObject({ optionId: 'dilemma-1-a', syncState: 'synced' });
    expect(app.select(selectSnapshots)).toHaveLength(1);
  });

  it('is removed on discard when the server has no vote', async () => {
    await chooseRefusedOption('dilemma-1-a');
    await app.dispatch(discardOutboxItem('dilemma-1')).unwrap();
    expect(getVote()).toBeUndefined();
  });
});

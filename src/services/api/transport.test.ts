import { createFakeServer } from '../../../dev/fake-server/createFakeServer';
import { advanceTime } from '../../../dev/testing/testApp';
import { toFailure } from '../../domain/failure';
import { createObservable } from '../createObservable';
import { createTransport } from './transport';

jest.useFakeTimers();

const BACKUP_PERIOD_MS = 10 * 60_000;

function createFixture() {
  const server = createFakeServer();
  const isOnline = createObservable(true);
  const transport = createTransport({
    config: { primaryApiUrl: server.primary.url, backupApiUrl: server.backup.url },
    isOnline,
    httpAdapter: server.httpAdapter,
  });

  /** Returns an object that gets `body` or `failure` when the request settles. */
  async function startRequest(overrides = {}) {
    const outcome = {};
    transport.sendRequest({ method: 'GET', url: '/catalog', ...overrides }).then(
      (body) => Object.assign(outcome, { body }),
      (error) => Object.assign(outcome, { failure: toFailure(error) }),
    );
    await advanceTime();
    return outcome;
  }

  return { ...server, isOnline, startRequest, getBaseUrl: transport.baseUrl.getValue };
}

async function createFixtureOnBackup() {
  const fixture = createFixture();
  fixture.primary.injectFault({ type: 'refuseConnection' }, { count: 2 });
  await fixture.startRequest();
  return fixture;
}

describe('timeout', () => {
  it.each([
    [undefined, 5_000],
    [30_000, 30_000],
  ])('aborts a silent request with timeoutMs %s after %i ms', async (timeoutMs, expectedMs) => {
    const { primary, startRequest } = createFixture();
    primary.injectFault({ type: 'hang' });
    const outcome = await startRequest({ method: 'POST', timeoutMs });
    await advanceTime(expectedMs - 1);
    expect(outcome).toEqual({});
    await advanceTime(1);
    expect(outcome).toEqual({ failure: { kind: 'timeout' } });
  });

  it('accepts a slow response within the timeout', async () => {
    const { primary, startRequest } = createFixture();
    primary.injectFault({ type: 'delay', delayMs: 4_999 });
    const outcome = await startRequest();
    await advanceTime(4_999);
    expect(outcome.body).toMatchObject({ hasMore: false });
  });
});

describe('immediate retries', () => {
  it.each([
    ['GET', 3],
    ['PUT', 3],
    ['DELETE', 3],
    ['POST', 1],
  ])('sends a failing %s request %i times', async (method, expectedCount) => {
    const { injectFault, listRequests, startRequest } = createFixture();
    injectFault({ type: 'error', code: 'internalError' });
    await startRequest({ method });
    expect(listRequests()).toHaveLength(expectedCount);
  });
});

describe('failures', () => {
  it('reports the code of an API error', async () => {
    const { failure } = await createFixture().startRequest({ url: '/unknown' });
    expect(failure).toEqual({ kind: 'server', statusCode: 404, code: 'notFound', fieldErrors: [] });
  });

  it.each([200, 401, 404, 502])(
    'reports a proxy page with status %i as a network failure',
    async (status) => {
      const { injectFault, startRequest } = createFixture();
      injectFault({ type: 'proxyResponse', status });
      expect(await startRequest()).toEqual({ failure: { kind: 'network' } });
    },
  );

  it('sends nothing while offline', async () => {
    const { isOnline, listRequests, startRequest } = createFixture();
    isOnline.setValue(false);
    expect(await startRequest()).toEqual({ failure: { kind: 'offline' } });
    expect(listRequests()).toEqual([]);
  });
});

describe('failover', () => {
  it('gets the response from the backup 10 s after the primary stops responding', async () => {
    const { primary, backup, startRequest } = createFixture();
    primary.injectFault({ type: 'hang' });
    const outcome = await startRequest();
    await advanceTime(10_000);
    expect(outcome.body).toMatchObject({ hasMore: false });
    expect([primary.requests.length, backup.requests.length]).toEqual([2, 1]);
  });

  it('switches after two 5xx responses', async () => {
    const { primary, backup, startRequest, getBaseUrl } = createFixture();
    primary.injectFault({ type: 'error', code: 'serviceUnavailable' });
    await startRequest();
    expect(getBaseUrl()).toBe(backup.url);
  });

  it('does not count 4xx responses', async () => {
    const { primary, startRequest, getBaseUrl } = createFixture();
    primary.injectFault({ type: 'error', code: 'rateLimited' });
    await startRequest();
    await startRequest();
    expect(getBaseUrl()).toBe(primary.url);
  });

  it('does not add up failures that a success separates', async () => {
    const { primary, startRequest, getBaseUrl } = createFixture();
    for (let index = 0; index < 2; index += 1) {
      primary.injectFault({ type: 'refuseConnection' }, { count: 1 });
      await startRequest();
    }
    expect(getBaseUrl()).toBe(primary.url);
  });

  it('does not count requests during which the device went offline', async () => {
    const { primary, isOnline, startRequest, getBaseUrl } = createFixture();
    primary.injectFault({ type: 'hang' });
    await startRequest();
    await startRequest();
    isOnline.setValue(false);
    await advanceTime(5_000);
    expect(getBaseUrl()).toBe(primary.url);
  });

  it('does not count late failures of the primary against the backup', async () => {
    const { primary, backup, startRequest, getBaseUrl } = createFixture();
    primary.injectFault({ type: 'hang' });
    for (let index = 0; index < 4; index += 1) await startRequest({ method: 'POST' });
    await advanceTime(5_000);
    expect(getBaseUrl()).toBe(backup.url);
  });

  it('returns to a healthy primary after 10 minutes', async () => {
    const { primary, backup, getBaseUrl } = await createFixtureOnBackup();
    await advanceTime(BACKUP_PERIOD_MS - 1);
    expect(getBaseUrl()).toBe(backup.url);
    await advanceTime(1);
    expect(getBaseUrl()).toBe(primary.url);
  });

  it('stays on the backup for 10 more minutes when the probe fails', async () => {
    const { primary, backup, getBaseUrl } = await createFixtureOnBackup();
    primary.injectFault({ type: 'refuseConnection' }, { count: 1 });
    await advanceTime(2 * BACKUP_PERIOD_MS - 1);
    expect(getBaseUrl()).toBe(backup.url);
    await advanceTime(1);
    expect(getBaseUrl()).toBe(primary.url);
  });

  it('returns to the primary when the backup fails twice', async () => {
    const { primary, backup, startRequest, getBaseUrl } = await createFixtureOnBackup();
    backup.injectFault({ type: 'refuseConnection' });
    expect((await startRequest()).body).toMatchObject({ hasMore: false });
    expect(getBaseUrl()).toBe(primary.url);
  });
});

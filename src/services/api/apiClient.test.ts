import { advanceTime, launchOnboardedApp } from '../../../dev/testing/testApp';
import { refreshAccount, selectApiBaseUrl, selectSessionPhase } from '../../store';

jest.useFakeTimers();

function requestMe(app) {
  return app.services.apiClient.sendRequest({ method: 'GET', url: '/me' });
}

async function launchWithExpiredAccessToken() {
  const app = await launchOnboardedApp();
  await advanceTime(15 * 60_000);
  return app;
}

it('shares one refresh between concurrent 401 responses', async () => {
  const app = await launchWithExpiredAccessToken();
  await Promise.all([requestMe(app), requestMe(app), requestMe(app)]);
  expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('reuses the new access token for a 401 that arrives after the refresh', async () => {
  const app = await launchWithExpiredAccessToken();
  app.server.primary.injectFault({ type: 'delay', delayMs: 1_000 }, { count: 1 });
  await Promise.all([requestMe(app), requestMe(app), advanceTime(1_000)]);
  expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['a 5xx from the refresh', { type: 'error', code: 'internalError' }, 'POST /auth/refresh'],
  ['a 429 from the refresh', { type: 'error', code: 'rateLimited' }, 'POST /auth/refresh'],
  ['a lost refresh response', { type: 'dropResponse' }, 'POST /auth/refresh'],
  ['a 401 from a proxy', { type: 'proxyResponse', status: 401 }, 'POST /auth/refresh'],
  ['a second 401 from the request', { type: 'error', code: 'unauthorized' }, 'GET /me'],
])('keeps the session after %s', async (_name, fault, route) => {
  const app = await launchWithExpiredAccessToken();
  app.server.injectFault(fault, { route });
  await expect(requestMe(app)).rejects.toThrow();
  expect(app.select(selectSessionPhase)).toBe('ready');
});

it('refreshes the account from the backup in 10 s when the primary never responds', async () => {
  const app = await launchWithExpiredAccessToken();
  app.server.primary.injectFault({ type: 'hang' });
  const refresh = app.dispatch(refreshAccount());
  await advanceTime(10_000);
  await expect(refresh.unwrap()).resolves.toBeUndefined();
  expect(app.select(selectApiBaseUrl)).toBe(app.server.backup.url);
});

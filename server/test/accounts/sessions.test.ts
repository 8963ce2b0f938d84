import { createDecoder, createSigner } from 'fast-jwt';
import { describe, expect, it } from 'vitest';
import { refreshTokens } from '../../src/database/schema/index.js';
import { TEST_ENVIRONMENT, useTestServer } from '../support/test-server.js';

const server = useTestServer();
const key = TEST_ENVIRONMENT.JWT_SECRET;

async function signUp(locale = 'en') {
  const { body } = await server.publicClient.post('/auth/anonymous', { locale });
  return { ...body, ...server.createClient(body.accessToken) };
}

const refreshSession = ({ refreshToken }) =>
  server.publicClient.post('/auth/refresh', { refreshToken });
const getMe = (accessToken: string) => server.createClient(accessToken).get('/me');

describe('anonymous sign-up', () => {
  it('creates an account with the locale and no other data', async () => {
    const { accessToken } = await signUp('ru');

    expect((await getMe(accessToken)).body).toEqual({
      id: expect.any(String),
      isAnonymous: true,
      isCurator: false,
      email: null,
      locale: 'ru',
      ageBand: null,
      country: null,
      demographicsChangedAt: null,
      createdAt: expect.any(String),
    });
  });

  it('ignores a curator flag in the request', async () => {
    const { body } = await server.publicClient.post('/auth/anonymous', {
      locale: 'en',
      isCurator: true,
    });

    expect((await getMe(body.accessToken)).body.isCurator).toBe(false);
  });
});

describe('access token', () => {
  it('lasts 15 minutes', async () => {
    const { exp, iat } = createDecoder()((await signUp()).accessToken);

    expect(exp - iat).toBe(15 * 60);
  });

  it.each([
    ['expired', (sub) => createSigner({ key })({ sub, exp: Math.floor(Date.now() / 1000) - 1 })],
    ['signed with another secret', (sub) => createSigner({ key: 'another' })({ sub })],
    ['unsigned', (sub) => createSigner({ algorithm: 'none' })({ sub })],
    ['malformed', (sub) => sub],
  ])('is rejected when it is %s', async (_description, createToken) => {
    const user = await server.createUser();

    expect(await getMe(createToken(user.id))).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('does not close a public route when it is invalid', async () => {
    expect((await server.createClient('invalid').get('/health')).status).toBe(200);
  });
});

describe('refresh token', () => {
  it('yields an access token for the same user', async () => {
    const session = await signUp();

    const { body } = await refreshSession(session);

    expect((await getMe(body.accessToken)).body).toEqual((await session.get('/me')).body);
  });

  it('stays valid after use', async () => {
    const session = await signUp();
    await refreshSession(session);

    expect((await refreshSession(session)).status).toBe(200);
  });

  it('is rejected when it is unknown', async () => {
    expect((await refreshSession({ refreshToken: 'unknown' })).status).toBe(401);
  });

  it('is not stored in clear text', async () => {
    const { refreshToken } = await signUp();

    const rows = await server.database.select().from(refreshTokens);

    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  it('is revoked by sign-out', async () => {
    const session = await signUp();

    await session.post('/auth/logout', { refreshToken: session.refreshToken });

    expect((await refreshSession(session)).status).toBe(401);
  });

  it('cannot be revoked by another user', async () => {
    const [session, otherSession] = [await signUp(), await signUp()];

    await otherSession.post('/auth/logout', { refreshToken: session.refreshToken });

    expect((await refreshSession(session)).status).toBe(200);
  });

  it('is revoked by account deletion', async () => {
    const session = await signUp();

    await session.delete('/me');

    expect((await refreshSession(session)).status).toBe(401);
  });
});

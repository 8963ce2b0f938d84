import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { useTestServer } from '../support/test-server.js';
import { insertDilemma, putVote } from '../support/vote-fixtures.js';

const ALLOWED_ORIGIN = 'https://preview.understudy.test';
const server = useTestServer(() => ({ CORS_ORIGINS: `https://other.test, ${ALLOWED_ORIGIN}` }));
const id = randomUUID();
let user;

beforeAll(async () => {
  user = await server.createUser();
});

function sendBody(payload: string | Buffer, contentType = 'application/json') {
  return user.send({
    method: 'PUT',
    url: '/me/locale',
    payload,
    headers: { 'content-type': contentType },
  });
}

function expectError({ status, body }, statusCode: number, code: string) {
  const { fieldErrors, ...error } = body;
  expect(error).toEqual({ statusCode, code, message: expect.any(String) });
  expect(status).toBe(statusCode);
}

it('opens only sign-up, refresh, the catalog, posters and health without a token', async () => {
  const openPaths = [];
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    for (const method of Object.keys(operations)) {
      const { status } = await server.publicClient.send({
        method,
        url: path.replace(/{\w+}/g, id),
      });
      if (status !== 401) openPaths.push(path.replace(/\/{.*/, ''));
    }
  }

  expect(new Set(openPaths)).toEqual(
    new Set(['/auth/anonymous', '/auth/refresh', '/catalog', '/posters', '/health']),
  );
});

it('ignores the content type of a request without a body', async () => {
  const client = await server.createUser();
  const headers = { 'content-type': 'application/json' };

  expect((await client.send({ method: 'DELETE', url: '/me', headers })).status).toBe(204);
});

describe('invalid input', () => {
  it('names each invalid field with a code', async () => {
    const { body } = await user.put('/me/demographics', {
      ageBand: '0-12',
      changedAt: '9999-01-01T00:00:00Z',
    });

    expect(body.fieldErrors).toEqual([
      { field: 'ageBand', code: 'invalid' },
      { field: 'country', code: 'required' },
      { field: 'changedAt', code: 'outOfRange' },
    ]);
  });

  it.each([
    ['malformed JSON', '{"locale":'],
    ['an empty body', ''],
    ['null', 'null'],
    ['an array', '[]'],
    ['invalid UTF-8', Buffer.from([0x7b, 0xff, 0xfe, 0x7d])],
    ['a __proto__ key', '{"__proto__":{"locale":"en"}}'],
    ['deep nesting', `{"locale":${'['.repeat(40_000)}${']'.repeat(40_000)}}`],
  ])('returns 422 for %s', async (_description, payload) => {
    expectError(await sendBody(payload), 422, 'validationFailed');
  });

  it.each([
    ['POST', '/auth/anonymous', { locale: 'de' }],
    ['POST', '/auth/refresh', { refreshToken: 'x'.repeat(257) }],
    ['POST', '/auth/email/request', { email: 'a\0@understudy.test' }],
    ['POST', '/auth/email/request', { email: 'a@understudy.test\r\nBcc: b@understudy.test' }],
    ['POST', '/auth/email/request', { email: 'a@understudy.test,b@understudy.test' }],
    ['POST', '/auth/email/request', { email: `${'a'.repeat(255)}@understudy.test` }],
    ['POST', '/auth/email/verify', { email: 'a@understudy.test', code: 123456 }],
    ['POST', '/auth/email/verify', { email: 'a@understudy.test', code: '12345\0' }],
    ['PUT', '/me/demographics', { ageBand: null, country: 'D\0' }],
    ['PUT', '/votes/not-a-uuid', { optionId: id }],
    ['PUT', `/votes/${id}`, { optionId: null }],
    ['DELETE', `/votes/${id}?answeredAt=yesterday`, undefined],
    ['GET', `/stats/${id}?by=email`, undefined],
    ['GET', `/stats/${id}?by=age&by=country`, undefined],
    ['GET', '/stats/%00', undefined],
    ['GET', '/stats/%E0%A4%A', undefined],
    ['GET', `/stats/${'a'.repeat(200)}`, undefined],
  ])('returns 422 for invalid request %#', async (method, url, payload) => {
    expectError(await user.send({ method, url, payload }), 422, 'validationFailed');
  });

  it.each([
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '+275760-09-13T00:00:00Z',
    '2026-02-30T00:00:00Z',
    '2026-01-01T00:00:00',
    1767225600000,
  ])('returns 422 for answeredAt %j', async (answeredAt) => {
    expectError(
      await user.put(`/votes/${id}`, { optionId: id, answeredAt }),
      422,
      'validationFailed',
    );
  });

  it.each(['text/plain', 'application/xml', 'application/x-www-form-urlencoded', 'invalid'])(
    'returns 415 for content type %s',
    async (contentType) => {
      expectError(await sendBody('locale=en', contentType), 415, 'unsupportedMediaType');
    },
  );

  it('returns 422 for multipart data on a JSON route', async () => {
    expectError(
      await sendBody('--x--', 'multipart/form-data; boundary=x'),
      422,
      'validationFailed',
    );
  });

  it('returns 413 for more than 100 KB of JSON', async () => {
    const payload = JSON.stringify({ locale: 'en', padding: 'x'.repeat(100 * 1024) });

    expectError(await sendBody(payload), 413, 'payloadTooLarge');
  });

  it('returns 404 for an unknown route', async () => {
    expectError(await user.get('/tallies'), 404, 'notFound');
  });
});

describe('response headers', () => {
  const sendPreflight = (origin) =>
    server.publicClient.send({
      method: 'OPTIONS',
      url: '/me',
      headers: { origin, 'access-control-request-method': 'DELETE' },
    });

  it('allows a configured origin', async () => {
    expect((await sendPreflight(ALLOWED_ORIGIN)).headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-allow-methods': expect.stringContaining('DELETE'),
    });
  });

  it('does not allow another origin', async () => {
    expect((await sendPreflight('https://unknown.test')).headers).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });

  it('sets the security headers', async () => {
    expect((await user.get('/me')).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.any(String),
    });
  });

  it('forbids HTTP caching of private data', async () => {
    expect((await user.get('/me/votes')).headers['cache-control']).toBe('no-store');
  });

  it('compresses a large response', async () => {
    for (let index = 0; index < 10; index += 1)
      await putVote(user, await insertDilemma(server.database), 0);

    const { body } = await user.send({ url: '/me/votes', headers: { 'accept-encoding': 'gzip' } });

    expect(JSON.parse(gunzipSync(body).toString()).votes).toHaveLength(10);
  });
});

import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmailAddress, useSmtpInbox } from '../support/smtp-inbox.js';
import { startInstance, useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

async function startLimitedInstance(environment) {
  const instance = await startInstance({ ...server.environment, ...environment });
  onTestFinished(() => instance.app.close());
  return instance;
}

/** Returns the status codes of sequential sign-ups, one for each item of `requestOptions`. */
async function sendSignUps(requestOptions, environment = {}) {
  const { publicClient } = await startLimitedInstance({
    SIGNUP_LIMIT_PER_HOUR: '1',
    ...environment,
  });
  const request = { method: 'POST', url: '/auth/anonymous', payload: { locale: 'en' } };
  const statusCodes = [];
  for (const options of requestOptions) {
    statusCodes.push((await publicClient.send({ ...request, ...options })).status);
  }
  return statusCodes;
}

describe('request limit', () => {
  async function createClients() {
    const instance = await startLimitedInstance({ REQUEST_LIMIT_PER_MINUTE: '1' });
    const users = [await server.createUser(), await server.createUser()];
    return users.map((user) => instance.createClient(user.accessToken));
  }

  it('counts all routes of a user together and says when to retry', async () => {
    const [client] = await createClients();
    await client.get('/me');

    expect(await client.get('/me/votes')).toMatchObject({
      status: 429,
      body: { code: 'rateLimited' },
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it.each(['/me', '/health'])(
    'counts users behind one IP address separately on %s',
    async (url) => {
      const [client, otherClient] = await createClients();
      await client.get(url);

      expect((await otherClient.get(url)).status).toBe(200);
    },
  );

  it('counts requests without a token by IP address', async () => {
    const { publicClient } = await startLimitedInstance({ REQUEST_LIMIT_PER_MINUTE: '1' });
    await publicClient.get('/health');

    expect((await publicClient.get('/health')).status).toBe(429);
  });
});

describe('sign-up limit', () => {
  const forwardedRequests = ['192.0.2.1', '192.0.2.2'].map((address) => ({
    headers: { 'x-forwarded-for': address },
  }));

  it.each([
    ['IPv4 address', ['192.0.2.1', '192.0.2.1', '192.0.2.2']],
    ['IPv4-mapped address', ['::ffff:192.0.2.1', '192.0.2.1', '::ffff:192.0.2.2']],
    ['IPv6 /64 network', ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1']],
  ])('applies per %s', async (_description, addresses) => {
    const requests = addresses.map((remoteAddress) => ({ remoteAddress }));

    expect(await sendSignUps(requests)).toEqual([201, 429, 201]);
  });

  it('ignores X-Forwarded-For by default', async () => {
    expect(await sendSignUps(forwardedRequests)).toEqual([201, 429]);
  });

  it('uses X-Forwarded-For from a trusted proxy', async () => {
    expect(await sendSignUps(forwardedRequests, { TRUST_PROXY: '127.0.0.0/8' })).toEqual([
      201, 201,
    ]);
  });

  it('also caps the e-mail codes of one IP address', async () => {
    const instance = await startLimitedInstance({ SIGNUP_LIMIT_PER_HOUR: '1' });
    const createClient = async () => instance.createClient((await server.createUser()).accessToken);
    await inbox.requestCode(await createClient(), createEmailAddress());

    const otherClient = await createClient();
    const { body } = await otherClient.post('/auth/email/request', { email: createEmailAddress() });

    expect(body.code).toBe('rateLimited');
  });
});

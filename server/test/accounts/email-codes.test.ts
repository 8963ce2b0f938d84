import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { emailCodes } from '../../src/database/schema/index.js';
import { createEmailAddress, useSmtpInbox } from '../support/smtp-inbox.js';
import { useSecondInstance, useTestServer } from '../support/test-server.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));
const backup = useSecondInstance(server);

const postRequest = (client, email) => client.post('/auth/email/request', { email });
const verifyCode = (client, email, code) => client.post('/auth/email/verify', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const countErrors = (responses, code) => responses.filter(({ body }) => body.code === code).length;

/** Moves every stored code into the past. */
function backdateCodes(interval: string) {
  return server.database
    .update(emailCodes)
    .set({ createdAt: sql`created_at - ${interval}::interval` });
}

async function startSignIn(locale: 'en' | 'ru' = 'en') {
  const user = await server.createUser({ locale });
  const email = createEmailAddress();
  return { user, email, code: await inbox.requestCode(user, email) };
}

/** Clients of new users that alternate between the two instances. */
function createClients(length: number) {
  return Promise.all(
    Array.from({ length }, async (_, index) => {
      const { accessToken } = await server.createUser();
      return (index % 2 ? backup : server).createClient(accessToken);
    }),
  );
}

describe('requesting a code', () => {
  it.each([
    ['en', 'Understudy', 'expires in 10 minutes'],
    ['ru', 'Дублёр', 'действует 10 минут'],
  ] as const)('sends a text and HTML message in locale %s', async (locale, appName, lifetime) => {
    const { email, code } = await startSignIn(locale);

    const [{ subject, text, html }] = inbox.listMessages(email);

    expect(subject).toMatch(new RegExp(`^${code} .*${appName}`));
    expect(text).toContain(lifetime);
    expect(html).toContain(lifetime);
    expect(html).toContain(code);
  });

  it('responds the same for a known and an unknown address', async () => {
    const knownEmail = createEmailAddress();
    await server.createUser({ email: knownEmail });
    const user = await server.createUser();

    const { status, body } = await postRequest(user, knownEmail);

    expect(await postRequest(user, createEmailAddress())).toMatchObject({ status, body });
  });

  it('stores neither the address nor the code in clear text', async () => {
    const { email, code } = await startSignIn();

    const rows = await server.database.select().from(emailCodes);

    expect(rows.flatMap(Object.values)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(email);
  });

  it('rejects a second request within 60 s and says when to retry', async () => {
    const { user, email } = await startSignIn();

    const { status, body, headers } = await postRequest(user, email);

    expect([status, body.code]).toEqual([429, 'codeCooldown']);
    expect(Number(headers['retry-after'])).toSatisfy((seconds) => seconds > 0 && seconds <= 60);
  });

  it('sends one message for concurrent requests on two instances', async () => {
    const email = createEmailAddress();
    const clients = await createClients(8);

    await Promise.all(clients.map((client) => postRequest(client, email)));

    expect(inbox.listMessages(email)).toHaveLength(1);
  });

  it('allows 10 codes per address in 24 hours', async () => {
    const { user, email } = await startSignIn();
    for (let codeCount = 1; codeCount < 10; codeCount += 1) {
      await backdateCodes('60 seconds');
      await inbox.requestCode(user, email);
    }

    await backdateCodes('23 hours');
    expect((await postRequest(user, email)).body.code).toBe('codeDailyLimit');
    await backdateCodes('1 hour');
    expect((await postRequest(user, email)).status).toBe(204);
  });

  it('deletes codes older than 24 hours', async () => {
    await startSignIn();
    await backdateCodes('25 hours');

    await startSignIn();

    expect(await server.database.$count(emailCodes)).toBe(1);
  });
});

describe('SMTP failure', () => {
  it.each(['rejectRecipient', 'neverGreet'] as const)(
    'returns mailUnavailable in mode %s',
    async (mode) => {
      inbox.mode = mode;

      const response = await postRequest(await server.createUser(), createEmailAddress());

      expect(response).toMatchObject({ status: 503, body: { code: 'mailUnavailable' } });
    },
  );

  it('counts toward neither the cooldown nor the daily limit', async () => {
    const [user, email] = [await server.createUser(), createEmailAddress()];
    inbox.mode = 'rejectRecipient';
    for (let attempt = 0; attempt < 10; attempt += 1) await postRequest(user, email);
    inbox.mode = 'accept';

    expect((await postRequest(user, email)).status).toBe(204);
  });

  it('leaves the previous code valid', async () => {
    const { user, email, code } = await startSignIn();
    await backdateCodes('60 seconds');
    inbox.mode = 'rejectRecipient';
    await postRequest(user, email);

    expect((await verifyCode(user, email, code)).status).toBe(200);
  });
});

describe('verifying a code', () => {
  it('accepts an address in another case and a code with spaces', async () => {
    const { user, email, code } = await startSignIn();
    const pastedCode = ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`;

    expect((await verifyCode(user, ` ${email.toUpperCase()} `, pastedCode)).status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const { user, email, code } = await startSignIn();

    const response = await verifyCode(user, email, getWrongCode(code));

    expect(response).toMatchObject({ status: 422, body: { code: 'codeInvalid' } });
  });

  it('rejects the code of another address', async () => {
    const { user, code } = await startSignIn();

    expect((await verifyCode(user, createEmailAddress(), code)).body.code).toBe('codeExpired');
  });

  it.each([
    ['9 minutes', 200],
    ['10 minutes', 422],
  ])('after %s returns %i', async (age, expectedStatus) => {
    const { user, email, code } = await startSignIn();
    await backdateCodes(age);

    expect((await verifyCode(user, email, code)).status).toBe(expectedStatus);
  });

  it('rejects an earlier code once a newer one was sent', async () => {
    const { user, email, code } = await startSignIn();
    await backdateCodes('60 seconds');
    await verifyCode(user, email, await inbox.requestCode(user, email));

    expect((await verifyCode(user, email, code)).status).toBe(422);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])(
    'after %i wrong attempts returns %i for the right code',
    async (attemptCount, expectedStatus) => {
      const { user, email, code } = await startSignIn();
      for (let attempt = 0; attempt < attemptCount; attempt += 1) {
        await verifyCode(user, email, getWrongCode(code));
      }

      expect((await verifyCode(user, email, code)).status).toBe(expectedStatus);
    },
  );

  it('compares only five of many concurrent attempts on two instances', async () => {
    const { email, code } = await startSignIn();
    const clients = await createClients(16);

    const responses = await Promise.all(
      clients.map((client) => verifyCode(client, email, getWrongCode(code))),
    );

    expect(countErrors(responses, 'codeInvalid')).toBe(5);
    expect(countErrors(responses, 'codeExpired')).toBe(11);
  });

  it('rejects a code that was already used', async () => {
    const { user, email, code } = await startSignIn();
    await verifyCode(user, email, code);

    expect((await verifyCode(user, email, code)).body.code).toBe('codeExpired');
  });

  it('accepts one of many concurrent uses on two instances', async () => {
    const { email, code } = await startSignIn();
    const clients = await createClients(8);

    const responses = await Promise.all(clients.map((client) => verifyCode(client, email, code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(countErrors(responses, 'codeExpired')).toBe(7);
  });
});

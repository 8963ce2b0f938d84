import { describe, expect, it } from 'vitest';
import { createEmailAddress, useSmtpInbox } from '../support/smtp-inbox.js';
import { useTestServer } from '../support/test-server.js';
import { insertDilemma, putVote, readTallies } from '../support/vote-fixtures.js';

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T11:00:00.000Z';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

async function signIn(client, email: string) {
  return client.post('/auth/email/verify', { email, code: await inbox.requestCode(client, email) });
}

async function createAccounts(existingValues = {}, anonymousValues = {}) {
  const email = createEmailAddress();
  return {
    email,
    existing: await server.createUser({ email, ...existingValues }),
    anonymous: await server.createUser(anonymousValues),
    dilemma: await insertDilemma(server.database),
  };
}

describe('linking an address', () => {
  it('keeps the account when the address is new', async () => {
    const [user, email] = [await server.createUser(), createEmailAddress()];

    const { body } = await signIn(user, email);

    const me = await server.createClient(body.accessToken).get('/me');
    expect(me.body).toMatchObject({ id: user.id, email, isAnonymous: false });
  });

  it('accepts the address that the account already has', async () => {
    const { existing, email } = await createAccounts();

    expect((await signIn(existing, email)).status).toBe(200);
  });

  it('returns 409 for an account linked to another address', async () => {
    const { existing, email } = await createAccounts();

    const response = await signIn(existing, createEmailAddress());

    expect(response).toMatchObject({ status: 409, body: { code: 'accountAlreadyLinked' } });
    expect((await existing.get('/me')).body.email).toBe(email);
  });
});

describe('merging into an existing account', () => {
  it('returns tokens of the existing account', async () => {
    const { existing, anonymous, email } = await createAccounts({ isCurator: true });

    const { body } = await signIn(anonymous, email);

    const me = await server.createClient(body.accessToken).get('/me');
    expect(me.body).toMatchObject({ id: existing.id, isCurator: true });
  });

  it('deletes the anonymous account', async () => {
    const { anonymous, email } = await createAccounts();

    await signIn(anonymous, email);

    expect((await anonymous.get('/me')).status).toBe(401);
  });

  it('moves the anonymous refresh token to the existing account', async () => {
    const { existing, email } = await createAccounts();
    const { body: tokens } = await server.publicClient.post('/auth/anonymous', { locale: 'en' });

    await signIn(server.createClient(tokens.accessToken), email);

    const { body } = await server.publicClient.post('/auth/refresh', tokens);
    expect((await server.createClient(body.accessToken).get('/me')).body.id).toBe(existing.id);
  });

  it.each([
    ['the anonymous vote if it is newer', EARLIER, LATER, 1],
    ['the existing vote if it is newer', LATER, EARLIER, 0],
    ['the existing vote in a tie', LATER, LATER, 0],
  ])('keeps and counts only %s', async (_description, existingAt, anonymousAt, expectedIndex) => {
    const { existing, anonymous, email, dilemma } = await createAccounts();
    await putVote(existing, dilemma, 0, existingAt);
    await putVote(anonymous, dilemma, 1, anonymousAt);

    await signIn(anonymous, email);

    expect((await existing.get('/me/votes')).body.votes).toEqual([
      { dilemmaId: dilemma.id, optionId: dilemma.optionIds[expectedIndex], answeredAt: LATER },
    ]);
    expect(await readTallies(server.database, dilemma)).toEqual({
      [`${expectedIndex} unknown unknown`]: 1,
    });
  });

  it('applies a removal that is newer than the existing vote', async () => {
    const { existing, anonymous, email, dilemma } = await createAccounts();
    await putVote(existing, dilemma, 0, EARLIER);
    await anonymous.delete(`/votes/${dilemma.id}?answeredAt=${LATER}`);

    await signIn(anonymous, email);

    expect((await existing.get('/me/votes')).body.votes).toMatchObject([{ optionId: null }]);
    expect(await readTallies(server.database, dilemma)).toEqual({});
  });

  it("prefers the existing account's demographics where they are set", async () => {
    const { existing, anonymous, email } = await createAccounts(
      { ageBand: '25-34' },
      { ageBand: '18-24', country: 'KZ' },
    );

    await signIn(anonymous, email);

    expect((await existing.get('/me')).body).toMatchObject({ ageBand: '25-34', country: 'KZ' });
  });

  it('ignores a repeated demographics request from before the merge', async () => {
    const { existing, anonymous, email } = await createAccounts({ ageBand: '25-34' });
    const request = { ageBand: '18-24', country: null, changedAt: LATER };
    await anonymous.put('/me/demographics', request);
    await signIn(anonymous, email);

    expect((await existing.put('/me/demographics', request)).body.ageBand).toBe('25-34');
  });

  it("counts both accounts' votes under the merged demographics", async () => {
    const { existing, anonymous, email, dilemma } = await createAccounts(
      { ageBand: '25-34' },
      { country: 'KZ' },
    );
    const otherDilemma = await insertDilemma(server.database);
    await putVote(existing, dilemma, 0);
    await putVote(anonymous, otherDilemma, 1);

    await signIn(anonymous, email);

    expect(await readTallies(server.database, dilemma)).toEqual({ '0 25-34 KZ': 1 });
    expect(await readTallies(server.database, otherDilemma)).toEqual({ '1 25-34 KZ': 1 });
  });

  it('adopts the locale of the phone that signs in', async () => {
    const { existing, anonymous, email } = await createAccounts({ locale: 'en' }, { locale: 'ru' });

    await signIn(anonymous, email);

    expect((await existing.get('/me')).body.locale).toBe('ru');
  });
});

import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { emailCodes, titles, users, votes } from '../../src/database/schema/index.js';
import { createEmailAddress, useSmtpInbox } from '../support/smtp-inbox.js';
import { useTestServer } from '../support/test-server.js';
import {
  insertDilemma,
  insertTitle,
  insertVoters,
  putVote,
  readTallies,
} from '../support/vote-fixtures.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));
let user, email, dilemma;

beforeEach(async () => {
  email = createEmailAddress();
  user = await server.createUser({ email, ageBand: '18-24', country: 'DE' });
  dilemma = await insertDilemma(server.database);
  await putVote(user, dilemma, 0);
});

const putDemographics = (ageBand, country, changedAt?) =>
  user.put('/me/demographics', { ageBand, country, changedAt });

describe('PUT /me/locale', () => {
  it('stores the locale and returns the account', async () => {
    const { body } = await user.put('/me/locale', { locale: 'ru' });

    expect(body.locale).toBe('ru');
    expect((await user.get('/me')).body).toEqual(body);
  });
});

describe('PUT /me/demographics', () => {
  it('stores the values with their timestamp', async () => {
    const changedAt = '2026-01-01T10:00:00.123Z';

    const { body } = await putDemographics('55+', 'FR', changedAt);

    expect(body).toMatchObject({ ageBand: '55+', country: 'FR', demographicsChangedAt: changedAt });
  });

  it("moves only this user's tally contributions", async () => {
    await insertVoters(server.database, dilemma, [2], { ageBand: '18-24', country: 'DE' });

    await putDemographics('55+', 'FR');

    expect(await readTallies(server.database, dilemma)).toEqual({ '0 18-24 DE': 2, '0 55+ FR': 1 });
  });

  it('counts cleared values as unknown', async () => {
    await putDemographics(null, null);

    expect(await readTallies(server.database, dilemma)).toEqual({ '0 unknown unknown': 1 });
  });

  it('does not count a removed vote again', async () => {
    await user.delete(`/votes/${dilemma.id}`);

    await putDemographics('55+', 'FR');

    expect(await readTallies(server.database, dilemma)).toEqual({});
  });

  it('ignores an older write and returns the stored values', async () => {
    await putDemographics('55+', 'FR', '2026-01-02T00:00:00Z');

    const { body } = await putDemographics('13-17', 'US', '2026-01-01T00:00:00Z');

    expect(body).toMatchObject({ ageBand: '55+', country: 'FR' });
  });

  it('applies a write without changedAt after one dated in the future', async () => {
    await putDemographics('55+', 'FR', '2099-01-01T00:00:00Z');

    const { body } = await putDemographics('13-17', 'US');

    expect(body).toMatchObject({
      country: 'US',
      demographicsChangedAt: '2099-01-01T00:00:00.001Z',
    });
  });

  it('accepts a country code in lower case with spaces', async () => {
    expect((await putDemographics(null, ' kz ')).body.country).toBe('KZ');
  });

  it.each(['XX', 'USA', '840', 'other', ''])('rejects the country %j', async (country) => {
    const response = await putDemographics(null, country);

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field: 'country' }] } });
  });
});

describe('DELETE /me', () => {
  it('deletes the user and the votes', async () => {
    expect((await user.delete('/me')).status).toBe(204);

    expect(await server.database.$count(users, eq(users.email, email))).toBe(0);
    expect(await server.database.$count(votes, eq(votes.userId, user.id))).toBe(0);
  });

  it('decrements the tallies', async () => {
    await insertVoters(server.database, dilemma, [2], { ageBand: '18-24', country: 'DE' });

    await user.delete('/me');

    expect(await readTallies(server.database, dilemma)).toEqual({ '0 18-24 DE': 2 });
  });

  it('deletes the sign-in codes of the address', async () => {
    await inbox.requestCode(user, email);

    await user.delete('/me');

    expect(await server.database.$count(emailCodes)).toBe(0);
  });

  it('keeps the content that the user created', async () => {
    const title = await insertTitle(server.database, { createdBy: user.id });

    await user.delete('/me');

    const rows = await server.database.select().from(titles).where(eq(titles.id, title.id));
    expect(rows).toMatchObject([{ createdBy: null }]);
  });

  it.each([
    ['GET /me', () => user.get('/me')],
    ['DELETE /me', () => user.delete('/me')],
    ['PUT /me/locale', () => user.put('/me/locale', { locale: 'ru' })],
    ['PUT /me/demographics', () => putDemographics(null, null)],
    ['GET /me/votes', () => user.get('/me/votes')],
    ['GET /me/stats', () => user.get('/me/stats')],
    ['PUT /votes', () => putVote(user, dilemma, 1)],
    ['DELETE /votes', () => user.delete(`/votes/${dilemma.id}`)],
    ['GET /stats', () => user.get(`/stats/${dilemma.id}`)],
    ['GET /recommendations', () => user.get('/recommendations')],
    ['POST /auth/logout', () => user.post('/auth/logout', { refreshToken: 'token' })],
    ['POST /auth/email/request', () => user.post('/auth/email/request', { email })],
    ['POST /auth/email/verify', () => user.post('/auth/email/verify', { email, code: '123456' })],
  ])('makes %s return 401 for the old access token', async (_route, sendRequest) => {
    await user.delete('/me');

    expect(await sendRequest()).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});

describe('another user', () => {
  it("cannot read this user's account or votes", async () => {
    const other = await server.createUser();
    const query = `?userId=${user.id}&id=${user.id}`;

    expect((await other.get(`/me${query}`)).body.id).toBe(other.id);
    expect((await other.get(`/me/votes${query}`)).body).toEqual({ votes: [] });
    expect((await other.get(`/me/stats${query}`)).body).toEqual({ stats: [] });
  });

  it("cannot change this user's account or votes", async () => {
    const readData = async () => [(await user.get('/me')).body, (await user.get('/me/votes')).body];
    const expectedData = await readData();
    const other = await server.createUser();
    const foreignIds = { id: user.id, userId: user.id };

    await other.put(`/votes/${dilemma.id}`, { ...foreignIds, optionId: dilemma.optionIds[1] });
    await other.delete(`/votes/${dilemma.id}?userId=${user.id}`);
    await other.put('/me/locale', { ...foreignIds, locale: 'ru' });
    await other.put('/me/demographics', { ...foreignIds, ageBand: null, country: null });
    await other.delete(`/me?userId=${user.id}`);

    expect(await readData()).toEqual(expectedData);
  });
});

import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createEmailAddress, useSmtpInbox } from '../support/smtp-inbox.js';
import { useTestServer } from '../support/test-server.js';
import { insertDilemma, putVote } from '../support/vote-fixtures.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));
let user, email, dilemma;

beforeEach(async () => {
  server.logLines.length = 0;
  user = await server.createUser();
  email = createEmailAddress();
  dilemma = await insertDilemma(server.database);
});

const getLogText = () => server.logLines.join('');

it('logs one JSON line per request with the route pattern', async () => {
  await putVote(user, dilemma, 0);

  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'PUT', route: '/votes/:dilemmaId', statusCode: 200 },
  ]);
});

it('logs no token, code, address, user id or chosen option', async () => {
  await putVote(user, dilemma, 0);
  const code = await inbox.requestCode(user, email);
  const { body: tokens } = await user.post('/auth/email/verify', { email, code });
  await user.post('/auth/refresh', tokens);
  await user.get(`/unknown/${email}?code=${code}`);

  for (const secret of [
    user.id,
    user.accessToken,
    tokens.refreshToken,
    email,
    dilemma.optionIds[0],
  ]) {
    expect(getLogText()).not.toContain(secret);
  }
  expect(getLogText()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

it('logs an SMTP failure without the recipient', async () => {
  inbox.mode = 'rejectRecipient';

  await user.post('/auth/email/request', { email });

  expect(getLogText()).toContain('EENVELOPE');
  expect(getLogText()).not.toContain(email);
});

it('reports a database error without its parameters or row values', async ({ onTestFinished }) => {
  await server.database.execute(
    sql`alter table votes add constraint always_fails check (false) not valid`,
  );
  onTestFinished(async () => {
    await server.database.execute(sql`alter table votes drop constraint always_fails`);
  });

  const { body } = await putVote(user, dilemma, 0);

  expect(body).toEqual({
    statusCode: 500,
    code: 'internalError',
    message: 'Internal server error.',
  });
  expect(getLogText()).toContain('always_fails');
  expect(getLogText()).not.toContain(dilemma.optionIds[0]);
  expect(getLogText()).not.toContain(user.id);
});

import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dilemmas, options, voteTallies } from '../../src/database/schema/index.js';
import { createEmailAddress, useSmtpInbox } from '../support/smtp-inbox.js';
import { findTallyMismatches } from '../support/find-tally-mismatches.js';
import { useSecondInstance, useTestServer } from '../support/test-server.js';
import {
  insertDilemma,
  insertVoters,
  putVote,
  readTallies,
  waitForBlockedQueries,
} from '../support/vote-fixtures.js';

const inbox = useSmtpInbox();
const server = useTestServer(() => ({ SMTP_URL: inbox.url }));
const backup = useSecondInstance(server);

const createMany = (length, createItem) => Promise.all(Array.from({ length }, createItem));
const selectClient = (user, index) => (index % 2 ? backup : server).createClient(user.accessToken);

async function runConcurrently(tasks, workerCount: number) {
  const results = [];
  const queue = tasks.values();
  await createMany(workerCount, async () => {
    for (const runTask of queue) results.push(await runTask());
  });
  return results.flat();
}

/** Random requests of two accounts, among which they merge and, for odd seeds, are deleted. */
async function createAccountTasks(dilemmaList, seed: number) {
  const email = createEmailAddress();
  const accounts = [await server.createUser({ email }), await server.createUser()];
  const code = await inbox.requestCode(accounts[1], email);
  const actionArbitrary = fc.record({
    kind: fc.constantFrom('vote', 'vote', 'duplicate', 'removal', 'demographics', 'stats'),
    account: fc.constantFrom(...accounts),
    instanceIndex: fc.nat(1),
    dilemma: fc.constantFrom(...dilemmaList),
    optionIndex: fc.nat(2),
    ageBand: fc.constantFrom(null, '18-24', '55+'),
    country: fc.constantFrom(null, 'DE'),
  });

  const tasks = fc.sample(actionArbitrary, { seed, numRuns: 60 }).map((action, index) => {
    const { kind, account, instanceIndex, dilemma, optionIndex, ageBand, country } = action;
    const client = selectClient(account, instanceIndex);
    const answeredAt = new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
    const sendVote = (voter = client) => putVote(voter, dilemma, optionIndex, answeredAt);
    return {
      vote: sendVote,
      duplicate: () => createMany(2, (_, copyIndex) => sendVote(selectClient(account, copyIndex))),
      removal: () => client.delete(`/votes/${dilemma.id}?answeredAt=${answeredAt}`),
      demographics: () => client.put('/me/demographics', { ageBand, country }),
      stats: () => client.get('/me/stats'),
    }[kind];
  });
  tasks.splice(35, 0, () => accounts[1].post('/auth/email/verify', { email, code }));
  if (seed % 2) tasks.splice(30 + seed, 0, () => selectClient(accounts[0], 1).delete('/me'));
  return tasks;
}

it('keeps tallies exact while votes, moves, merges and deletions race on two instances', async () => {
  const dilemmaList = await createMany(4, () => insertDilemma(server.database));
  for (const dilemma of dilemmaList) await insertVoters(server.database, dilemma, [20, 15, 12]);
  // Sequential, because 20 concurrent deliveries exceed the SMTP timeout on a busy machine.
  const taskLists = [];
  for (let seed = 0; seed < 20; seed += 1) {
    taskLists.push(await createAccountTasks(dilemmaList, seed));
  }
  // Chunks of five, so that requests of one account and of different accounts both overlap.
  const tasks = [];
  while (taskLists.some((taskList) => taskList.length > 0)) {
    tasks.push(...taskLists.flatMap((taskList) => taskList.splice(0, 5)));
  }

  const responses = await runConcurrently(tasks, 20);

  // A merge or a deletion invalidates an access token, and a deletion also the pending code.
  const isExpected = ({ status, body }) =>
    status < 300 || ['unauthorized', 'codeExpired'].includes(body.code);
  expect(responses.filter((response) => !isExpected(response))).toEqual([]);
  expect(responses.filter(({ body }) => body.refreshToken).length).toBeGreaterThanOrEqual(10);
  expect(await findTallyMismatches(server.database)).toEqual([]);
});

it('keeps the newest of concurrent votes on two instances', async () => {
  const [user, dilemma] = [await server.createUser(), await insertDilemma(server.database)];
  const minutes = [3, 9, 1, 59, 7, 2, 8, 4, 6, 0];

  await createMany(minutes.length, (_, index) => {
    const answeredAt = new Date(Date.UTC(2026, 0, 1, 0, minutes[index])).toISOString();
    const optionIndex = minutes[index] === 59 ? 2 : index % 2;
    return putVote(selectClient(user, index), dilemma, optionIndex, answeredAt);
  });

  expect(await readTallies(server.database, dilemma)).toEqual({ '2 unknown unknown': 1 });
});

it('locks the tallies of a changed vote in primary-key order', async () => {
  const [user, dilemma] = [await server.createUser(), await insertDilemma(server.database)];
  dilemma.optionIds.sort();
  await insertVoters(server.database, dilemma, [1]);
  await putVote(user, dilemma, 1);

  let pendingVote;
  const unlockedTallies = await server.database.transaction(async (transaction) => {
    const lockTally = (optionId) =>
      transaction
        .select()
        .from(voteTallies)
        .where(eq(voteTallies.optionId, optionId))
        .for('update', { skipLocked: true });
    await lockTally(dilemma.optionIds[0]);
    pendingVote = putVote(user, dilemma, 0);
    await waitForBlockedQueries(server.database);
    return lockTally(dilemma.optionIds[1]);
  });
  await pendingVote;

  expect(unlockedTallies).toHaveLength(1);
});

it.each([
  ['dilemma', dilemmas, (dilemma) => dilemma.id, 'notFound'],
  ['option', options, (dilemma) => dilemma.optionIds[0], 'optionInvalid'],
])('rejects a vote whose %s is deleted concurrently', async (_name, table, getId, expectedCode) => {
  const [user, dilemma] = [await server.createUser(), await insertDilemma(server.database)];

  let pendingVote;
  await server.database.transaction(async (transaction) => {
    await transaction.delete(table).where(eq(table.id, getId(dilemma)));
    pendingVote = putVote(user, dilemma, 0);
    await waitForBlockedQueries(server.database);
  });

  expect((await pendingVote).body.code).toBe(expectedCode);
  expect((await user.get('/me/votes')).body.votes).toEqual([]);
});

it("accepts exactly one of a vote and a curator's concurrent deletion of its dilemma", async () => {
  const curator = await server.createUser({ isCurator: true });
  const user = selectClient(await server.createUser(), 1);

  for (let roundIndex = 0; roundIndex < 20; roundIndex += 1) {
    const dilemma = await insertDilemma(server.database);
    // An update of a removed vote's row triggers no foreign key check on the dilemma.
    if (roundIndex % 2) await user.delete(`/votes/${dilemma.id}`);

    const pendingDeletion = curator.delete(`/curator/dilemmas/${dilemma.id}`);
    // Round trips vary the point of the deletion at which the vote arrives.
    for (let index = 0; index < roundIndex / 2; index += 1) await user.get('/health');
    const vote = await putVote(user, dilemma, 0);

    expect([vote.status, (await pendingDeletion).status]).toBeOneOf([
      [200, 409],
      [404, 204],
    ]);
  }
});

import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { beforeEach, expect, it, vi } from 'vitest';
import { dilemmas, options, users } from '../../src/database/schema/index.js';
import { VotesService } from '../../src/votes/votes.service.js';
import { runWhileLocked } from '../support/run-while-locked.js';
import { useTestServer } from '../support/test-server.js';
import { insertDilemma, readTallies, waitForBlockedQueries } from '../support/vote-fixtures.js';

const server = useTestServer();
let dilemma, userIds;

beforeEach(async () => {
  dilemma = await insertDilemma(server.database);
  const rows = await server.database.insert(users).values(Array(4).fill({})).returning();
  userIds = rows.map((row) => row.id);
});

function createWrite(userIndex: number, optionIndex: number, overrides = {}) {
  const optionId = dilemma.optionIds[optionIndex];
  return { userId: userIds[userIndex], dilemmaId: dilemma.id, optionId, ...overrides };
}

/** Calls the service in one event-loop iteration. A result is the stored option or an error code. */
function writeBatch(writes) {
  const service = server.app.get(VotesService);
  return Promise.all(
    writes.map((write) =>
      service.writeVote(write).then(
        (vote) => dilemma.optionIds.indexOf(vote.optionId),
        (error) => error.code,
      ),
    ),
  );
}

it('writes concurrent votes with one statement', async () => {
  using querySpy = vi.spyOn(pg.Client.prototype, 'query');

  await writeBatch([createWrite(0, 0), createWrite(1, 1), createWrite(2, 1)]);

  expect(querySpy).toHaveBeenCalledOnce();
});

it('returns to each caller its own vote', async () => {
  const writes = [createWrite(2, 0), createWrite(0, 1), createWrite(1, 2)];

  expect(await writeBatch(writes)).toEqual([0, 1, 2]);
});

it('sums the changes of one tally row', async () => {
  await writeBatch([createWrite(0, 0), createWrite(1, 1)]);

  await writeBatch([createWrite(0, 1), createWrite(1, 0), createWrite(2, 1), createWrite(3, 1)]);

  expect(await readTallies(server.database, dilemma)).toEqual({
    '0 unknown unknown': 1,
    '1 unknown unknown': 3,
  });
});

it('compares each write with its own stored timestamp', async () => {
  const [earlier, later] = [new Date('2100-01-01Z'), new Date('2100-01-02Z')];
  await writeBatch([0, 1].map((index) => createWrite(index, 0, { answeredAt: later })));

  const results = await writeBatch([createWrite(0, 1, { answeredAt: earlier }), createWrite(1, 1)]);

  expect(results).toEqual([0, 1]);
});

it('rejects only the invalid writes', async () => {
  const results = await writeBatch([
    createWrite(0, 0, { userId: randomUUID() }),
    createWrite(1, 0, { dilemmaId: randomUUID() }),
    createWrite(2, 0, { optionId: randomUUID() }),
    createWrite(2, 1),
  ]);

  expect(results).toEqual(['unauthorized', 'notFound', 'optionInvalid', 1]);
});

it.each([
  ['a new', []],
  ['a stored', [0]],
])('keeps the newer of two writes of %s vote', async (_description, storedOptionIndexes) => {
  const answeredAt = new Date('2026-01-01Z');
  await writeBatch(storedOptionIndexes.map((index) => createWrite(0, index, { answeredAt })));

  await writeBatch([
    createWrite(0, 2, { answeredAt: new Date('2026-01-03Z') }),
    createWrite(0, 1, { answeredAt: new Date('2026-01-02Z') }),
    createWrite(1, 0),
  ]);

  expect(await readTallies(server.database, dilemma)).toEqual({
    '0 unknown unknown': 1,
    '2 unknown unknown': 1,
  });
});

it("stores the other votes when one vote's option is deleted concurrently", async () => {
  const results = await runWhileLocked(
    server.database,
    (transaction) => transaction.delete(options).where(eq(options.id, dilemma.optionIds[0])),
    () => writeBatch([createWrite(0, 0), createWrite(1, 1)]),
  );

  expect(results).toEqual(['optionInvalid', 1]);
});

it('repeats only the duplicate when a batch has one', async () => {
  using querySpy = vi.spyOn(pg.Client.prototype, 'query');

  await writeBatch([createWrite(0, 0), createWrite(0, 1), createWrite(1, 1), createWrite(2, 1)]);

  expect(querySpy).toHaveBeenCalledTimes(2);
});

it.each([
  ['user', users, 'userId'],
  ['dilemma', dilemmas, 'dilemmaId'],
])("stores the other votes while one vote's %s is locked", async (_name, table, idField) => {
  const otherDilemma = await insertDilemma(server.database);
  const blockedWrite = createWrite(0, 0);
  const otherWrite = createWrite(1, 0, { dilemmaId: otherDilemma.id, optionId: null });

  let pendingResults;
  await server.database.transaction(async (transaction) => {
    await transaction.select().from(table).where(eq(table.id, blockedWrite[idField])).for('update');
    pendingResults = writeBatch([blockedWrite]);
    await server.app.get(VotesService).writeVote(otherWrite);
    await waitForBlockedQueries(server.database);
  });

  expect(await pendingResults).toEqual([0]);
});

import { expect, it, onTestFinished } from 'vitest';
import { DATABASE } from '../../src/database/database.module.js';
import { updateTallies } from '../../src/votes/tallies.js';
import { useSecondInstance, useTestServer } from '../support/test-server.js';
import {
  insertDilemma,
  putVote,
  readTallies,
  waitForBlockedQueries,
} from '../support/vote-fixtures.js';

const server = useTestServer();
const suspendedInstance = useSecondInstance(server);

/** Starts three transactions on one tally row, and sends none of them another statement. */
async function suspendTallyTransactions(dilemma) {
  const database = suspendedInstance.app.get(DATABASE);
  const votes = [{ dilemmaId: dilemma.id, optionId: dilemma.optionIds[0] }];
  const testEnd = new Promise((resolve) => onTestFinished(resolve));
  const startTransaction = () =>
    database.transaction(async (transaction) => {
      const changes = { removed: [], added: [{ demographics: {}, votes }] };
      await Promise.allSettled([updateTallies(transaction, changes), testEnd]);
      transaction.rollback();
    });
  void Promise.allSettled(Array.from({ length: 3 }, startTransaction));
  await waitForBlockedQueries(server.database, 2);
}

it('stores a vote behind the queued transactions of a suspended instance', async () => {
  const [user, dilemma] = [await server.createUser(), await insertDilemma(server.database)];
  await suspendTallyTransactions(dilemma);

  expect((await putVote(user, dilemma, 0)).status).toBe(200);
});

it('moves tallies once behind the queued transactions of a suspended instance', async () => {
  const [user, dilemma] = [await server.createUser(), await insertDilemma(server.database)];
  await putVote(user, dilemma, 0);
  await suspendTallyTransactions(dilemma);

  await user.put('/me/demographics', { ageBand: null, country: 'DE' });

  expect(await readTallies(server.database, dilemma)).toEqual({ '0 unknown DE': 1 });
});

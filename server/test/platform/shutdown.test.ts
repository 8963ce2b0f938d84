import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startInstance, useTestServer } from '../support/test-server.js';
import { insertDilemma, waitForBlockedQueries } from '../support/vote-fixtures.js';

const server = useTestServer();

it('completes a request in progress before it shuts down', async () => {
  const [user, dilemma] = [await server.createUser(), await insertDilemma(server.database)];
  const { app } = await startInstance(server.environment);
  await app.listen(0, '127.0.0.1');
  const url = `${await app.getUrl()}/stats/${dilemma.id}`;

  let pendingResponse, pendingShutdown;
  await server.database.transaction(async (transaction) => {
    // Blocks the first of the route's two queries, so the second needs the pool during shutdown.
    await transaction.execute(sql`lock table users`);
    pendingResponse = fetch(url, { headers: { authorization: `Bearer ${user.accessToken}` } });
    await waitForBlockedQueries(server.database);
    pendingShutdown = app.close();
    await expect.poll(() => app.getHttpServer().listening).toBe(false);
  });

  expect(await (await pendingResponse).json()).toEqual({ locked: true, total: 0 });
  await pendingShutdown;
});

import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { DATABASE } from '../../src/database/database.module.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { startInstance, useTestServer } from '../support/test-server.js';
import { insertDilemma, putVote } from '../support/vote-fixtures.js';

const server = useTestServer();
let proxy, instance, user, client;

beforeAll(async () => {
  proxy = await startDatabaseProxy(server.databaseUrl);
  instance = await startInstance({ DATABASE_URL: proxy.url });
  user = await server.createUser();
  client = instance.createClient(user.accessToken);
});

beforeEach(() => {
  proxy.isDown = false;
});

afterAll(async () => {
  await instance.app.close();
  proxy.close();
});

const putDemographics = () => client.put('/me/demographics', { ageBand: null, country: 'DE' });

it('reports health while the database responds', async () => {
  expect(await instance.publicClient.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

it.each(['/health', '/me'])('returns 503 for %s while the database is down', async (url) => {
  proxy.isDown = true;

  expect(await client.get(url)).toMatchObject({
    status: 503,
    body: { code: 'serviceUnavailable' },
  });
});

it('stores votes again after the database closed all connections', async () => {
  const dilemma = await insertDilemma(server.database);
  await putVote(client, dilemma, 0);

  proxy.closeConnections();

  await expect
    .poll(() => putVote(client, dilemma, 1), { timeout: 30_000 })
    .toMatchObject({ status: 200 });
});

it('recovers from more failed transaction starts than the pool has connections', async () => {
  for (let outageIndex = 0; outageIndex < 12; outageIndex += 1) {
    proxy.isDown = false;
    expect((await putDemographics()).status).toBe(200);
    proxy.isDown = true;
    expect((await putDemographics()).status).toBe(503);
  }
});

it('stores a vote while a suspended instance holds the lock of its user', async () => {
  const dilemma = await insertDilemma(server.database);

  let response;
  const suspendedTransaction = instance.app.get(DATABASE).transaction(async (transaction) => {
    await instance.app.get(UsersRepository).lockUser(transaction, user.id);
    response = await putVote(user, dilemma, 0);
  });

  await expect(suspendedTransaction).rejects.toThrow();
  expect(response.status).toBe(200);
});

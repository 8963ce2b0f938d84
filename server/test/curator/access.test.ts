import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { revokeCurator } from '../../src/curator/curators.repository.js';
import { users } from '../../src/database/schema/index.js';
import { syncCatalog, useContentServer } from '../support/content-server.js';

const { server, curator, createDilemma } = useContentServer();

// The id and the body are invalid, so any status but 422 shows that validation has not run.
const requests = Object.entries(openApiDocument.paths)
  .filter(([path]) => path.startsWith('/curator/'))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({
      method,
      url: path.replace('{id}', 'invalid'),
      payload: { status: 7 },
    })),
  );

it.each(requests)('returns 403 to a player for $method $url', async (request) => {
  const player = await server.createUser();
  expect(await player.send(request)).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

it.each(requests)('returns 401 without a token for $method $url', async (request) => {
  expect(await server.publicClient.send(request)).toMatchObject({ status: 401 });
});

it('applies a revocation to a token that was issued before it', async () => {
  const formerCurator = await server.createUser({ email: 'former@example.com', isCurator: true });
  await formerCurator.get('/curator/titles');
  await revokeCurator(server.database, 'former@example.com');
  expect(await formerCurator.get('/curator/titles')).toMatchObject({ status: 403 });
});

it('returns 401 for the token of a deleted curator', async () => {
  await server.database.delete(users).where(eq(users.id, curator.id));
  expect(await curator.get('/curator/titles')).toMatchObject({ status: 401 });
});

it('keeps the content of a deleted curator', async () => {
  const { id } = await createDilemma({ status: 'published' });
  expect(await curator.delete('/me')).toMatchObject({ status: 204 });
  expect((await syncCatalog(server)).dilemmas).toMatchObject([{ id }]);
});

import { expect, it } from 'vitest';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('returns 200 without a token when the database responds', async () => {
  expect(await server.publicClient.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { runDatabaseCommand } from '../../src/commands/run-command.js';
import { migrateDatabase } from '../../src/database/database.js';
import { users } from '../../src/database/schema/index.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { cloneDatabase } from '../support/postgres.js';

let emptyDatabase;

beforeEach(async () => {
  emptyDatabase = await cloneDatabase('template0');
});

afterEach(async () => {
  vi.unstubAllEnvs();
  process.exitCode = undefined;
  await emptyDatabase.drop();
});

async function captureCommand(databaseUrl: string, command) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  using errorSpy = vi.spyOn(console, 'error').mockReturnValue();
  await runDatabaseCommand(command);
  return { exitCode: process.exitCode ?? 0, errorOutput: errorSpy.mock.calls.join('\n') };
}

it('migrates an empty database, and again without error', async () => {
  await captureCommand(emptyDatabase.url, migrateDatabase);

  expect(await captureCommand(emptyDatabase.url, migrateDatabase)).toEqual({
    exitCode: 0,
    errorOutput: '',
  });
});

it('prints one line when the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(emptyDatabase.url);
  onTestFinished(proxy.close);
  proxy.isDown = true;

  expect(await captureCommand(proxy.url, migrateDatabase)).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^Cannot connect to PostgreSQL at DATABASE_URL: .+$/),
  });
});

it('names the migration command when a table is missing', async () => {
  const { errorOutput } = await captureCommand(emptyDatabase.url, (database) =>
    database.$count(users),
  );

  expect(errorOutput).toContain('npm run db:migrate');
});

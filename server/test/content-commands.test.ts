import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { buildTitle, createDirectory, importFiles } from './support/catalog-directory.js';
import { syncCatalog, useContentServer } from './support/content-server.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const { server } = useContentServer();

function runScript(script: string, scriptArguments: string[], cwd = SERVER_DIRECTORY) {
  const npmArguments = [
    'run',
    '--silent',
    '--prefix',
    SERVER_DIRECTORY,
    script,
    '--',
    ...scriptArguments,
  ];
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return new Promise((resolve) => {
    execFile('npm', npmArguments, { cwd, env }, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr });
    });
  });
}

describe('catalog commands', () => {
  it("imports with --update from a path relative to the operator's directory", async () => {
    await importFiles(server, { 'titles/key.yaml': buildTitle() });
    const cwd = await createDirectory({ 'input/titles/key.yaml': buildTitle({ year: 2001 }) });
    expect(await runScript('catalog:import', ['input', '--update'], cwd)).toEqual({
      exitCode: 0,
      output: expect.stringContaining('titles: 1 updated'),
    });
    expect((await syncCatalog(server)).titles).toMatchObject([{ year: 2001 }]);
  });

  it("exports to a path relative to the operator's directory", async () => {
    await importFiles(server, { 'titles/key.yaml': buildTitle() });
    const cwd = await createDirectory();
    await runScript('catalog:export', ['output'], cwd);
    expect(await readdir(path.join(cwd, 'output/titles'))).toEqual(['key.yaml']);
  });

  it('exits with 1 when the check fails', async () => {
    const directory = await createDirectory({ 'titles/key.yaml': buildTitle() });
    expect(await runScript('catalog:check', [directory])).toEqual({
      exitCode: 1,
      output: expect.stringContaining('titles/key.yaml: tags'),
    });
  });
});

describe('curator commands', () => {
  it('creates a curator account under the normalised address', async () => {
    await runScript('curator:grant', [' New@Example.COM ']);
    expect(await server.database.query.users.findMany()).toContainEqual(
      expect.objectContaining({ email: 'new@example.com', isCurator: true }),
    );
  });

  it.each([
    ['curator:grant', false, 200],
    ['curator:revoke', true, 403],
  ])('%s changes the flag of an existing account from %s', async (script, isCurator, status) => {
    const email = `${status}@example.com`;
    const user = await server.createUser({ email, isCurator });
    await runScript(script, [email]);
    expect(await user.get('/curator/titles')).toMatchObject({ status });
  });
});

it.each([
  ['catalog:import', [], 'Usage: npm run catalog:import -- <directory> [--update]'],
  ['curator:grant', ['nobody'], '"nobody" is not an e-mail address.'],
  ['curator:revoke', ['absent@example.com'], 'No account has the address absent@example.com.'],
])('%s with arguments %j fails with one line', async (script, scriptArguments, message) => {
  expect(await runScript(script, scriptArguments)).toEqual({ exitCode: 1, output: `${message}\n` });
});

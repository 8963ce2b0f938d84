import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runCommand } from '../processes';

export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Compiles server/ to server/dist, from which its commands and instances run. */
export async function buildServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('server/node_modules is missing. Run "npm ci --prefix server" first.');
  }
  // An incremental build rewrites only changed files, which a concurrent run may be loading.
  const compilerFlags = ['--incremental', '--tsBuildInfoFile', 'dist/build.tsbuildinfo'];
  await runCommand('npm', ['run', 'build', '--prefix', 'server', '--', ...compilerFlags]);
}

async function runServerCommand(databaseUrl: string, name: string, ...commandArguments: string[]) {
  const scriptPath = path.join(SERVER_DIRECTORY, 'dist/commands', `${name}.js`);
  await runCommand(process.execPath, [scriptPath, ...commandArguments], {
    DATABASE_URL: databaseUrl,
  });
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runServerCommand(databaseUrl, 'migrate-database');
}

export function importCatalog(
  databaseUrl: string,
  catalogDirectory = path.join(SERVER_DIRECTORY, 'catalog'),
): Promise<void> {
  return runServerCommand(databaseUrl, 'import-catalog', catalogDirectory);
}

export function grantCurator(databaseUrl: string, email: string): Promise<void> {
  return runServerCommand(databaseUrl, 'grant-curator', email);
}

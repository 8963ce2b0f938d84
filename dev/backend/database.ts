import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const HOMEBREW_SOCKET_DIRECTORY = '/tmp';
const DEVELOPMENT_DATABASE_NAME = 'understudy_dev';

/** Captures the server and the database name. `new URL` rejects `postgresql://user@/name`. */
const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)\/?([^?]*)/;

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** `DATABASE_URL`, or else the local socket, on which peer authentication needs no password. */
function getConfiguredUrl(): string {
  const configuredUrl = process.env.DATABASE_URL?.trim();
  if (configuredUrl) return configuredUrl;

  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? DEBIAN_SOCKET_DIRECTORY
    : HOMEBREW_SOCKET_DIRECTORY;
  const query = new URLSearchParams({
    host: process.env.PGHOST ?? socketDirectory,
    user: userInfo().username,
  });
  return `postgresql:///?${query.toString()}`;
}

function getDatabaseUrl(databaseName: string): string {
  return getConfiguredUrl().replace(DATABASE_URL_PATTERN, `$1/${databaseName}`);
}

function describeConnectionError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${describeConnectionError(error)}). Start it, or set ` +
        `DATABASE_URL=postgresql://user:password@host:5432/${DEVELOPMENT_DATABASE_NAME}`,
    );
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function runAdminQuery(statement: string, parameters?: unknown[]) {
  return runQuery(getDatabaseUrl('postgres'), statement, parameters);
}

async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runAdminQuery(
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

/** Creates the development database unless it exists, and returns its URL. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  const configuredName = DATABASE_URL_PATTERN.exec(getConfiguredUrl())?.[2];
  const name = configuredName ? decodeURI(configuredName) : DEVELOPMENT_DATABASE_NAME;
  const matches = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (matches.length === 0) await createDatabase(name);
  return getDatabaseUrl(name);
}

/** The name is random, so that concurrent test runs do not collide. */
export async function createTestDatabase(template?: TestDatabase): Promise<TestDatabase> {
  const name = `understudy_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(name, template?.name);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`drop database if exists ${name} with (force)`);
    },
  };
}

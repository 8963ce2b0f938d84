import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const HOMEBREW_SOCKET_DIRECTORY = '/tmp';

/** The server of `DATABASE_URL`, or else the local one as the operating-system user. */
function getServerUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host =
    process.env.PGHOST ??
    (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : HOMEBREW_SOCKET_DIRECTORY);
  return `postgresql:///?${new URLSearchParams({ host, user: userInfo().username })}`;
}

function getDatabaseUrl(databaseName: string) {
  // `new URL` rejects the socket form `postgresql://user@/name`.
  return getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function runAdminStatement(statement: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause) => {
    throw new Error('Cannot connect to PostgreSQL. Start it or set DATABASE_URL.', { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name, so that concurrent test runs do not collide. */
export async function cloneDatabase(templateName: string) {
  const name = `understudy_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database if exists ${name} with (force)`),
  };
}

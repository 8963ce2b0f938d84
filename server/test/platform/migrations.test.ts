import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import journal from '../../drizzle/meta/_journal.json' with { type: 'json' };
import { AccessTokenService } from '../../src/auth/access-token.service.js';
import { connectDatabase, migrateDatabase } from '../../src/database/database.js';
import { users, votes } from '../../src/database/schema/index.js';
import { cloneDatabase } from '../support/postgres.js';
import { startInstance } from '../support/test-server.js';
import { insertDilemma, insertVoters, putVote, readTallies } from '../support/vote-fixtures.js';

let database, dilemma, storedVotes, client;

async function applyInitialMigration() {
  const directory = await mkdtemp(path.join(tmpdir(), 'understudy-migrations-'));
  await cp(new URL('../../drizzle', import.meta.url), directory, { recursive: true });
  const initialJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify(initialJournal));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Fills a database that has the schema of 1.0.0, and then upgrades it. */
beforeEach(async () => {
  const { url, drop } = await cloneDatabase('template0');
  database = connectDatabase({ connectionString: url, max: 1 });
  await applyInitialMigration();
  dilemma = await insertDilemma(database);
  await insertVoters(database, dilemma, [300, 200]);
  storedVotes = await database.select().from(votes);

  await migrateDatabase(database);

  const { app, createClient } = await startInstance({ DATABASE_URL: url });
  const [user] = await database.insert(users).values({}).returning();
  client = createClient(app.get(AccessTokenService).signToken(user.id));
  return async () => {
    await app.close();
    await database.$client.end();
    await drop();
  };
});

it('keeps the stored votes', async () => {
  expect(await database.select().from(votes)).toEqual(storedVotes);
});

it('serves the statistics of the stored votes', async () => {
  expect((await client.get(`/stats/${dilemma.id}`)).body).toMatchObject({
    total: 500,
    groups: [{ pct: 60 }, { pct: 40 }, { pct: 0 }],
  });
});

it('adds a vote to the stored tallies', async () => {
  await putVote(client, dilemma, 1);

  expect(await readTallies(database, dilemma)).toEqual({
    '0 unknown unknown': 300,
    '1 unknown unknown': 201,
  });
});

import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { useSecondInstance, useTestServer } from '../support/test-server.js';
import {
  insertDilemma,
  insertVoters,
  putVote,
  waitForBlockedQueries,
} from '../support/vote-fixtures.js';

const server = useTestServer();
const backup = useSecondInstance(server);
let user, dilemma;

beforeEach(async () => {
  user = await server.createUser();
  dilemma = await insertDilemma(server.database);
});

const addVotes = (voteCounts, demographics?) =>
  insertVoters(server.database, dilemma, voteCounts, demographics);

async function getStats(by?: string, client = user) {
  return (await client.get(`/stats/${dilemma.id}${by ? `?by=${by}` : ''}`)).body;
}

/** Percentages in option order, by group key. */
async function getPercentages(by?: string, client = user) {
  const percentages = {};
  for (const { key, pct } of (await getStats(by, client)).groups)
    (percentages[key] ??= []).push(pct);
  return percentages;
}

describe('threshold', () => {
  it('reports a total of 0 without votes', async () => {
    expect(await getStats()).toEqual({ locked: true, total: 0 });
  });

  it.each([undefined, 'age', 'country'])(
    'sends only the total at 49 votes for by=%s',
    async (by) => {
      await addVotes([30, 19]);

      expect(await getStats(by)).toEqual({ locked: true, total: 49 });
    },
  );

  it('publishes a percentage for every option at the 50th vote', async () => {
    await addVotes([30, 19]);
    await getStats();

    await putVote(user, dilemma, 1);

    expect(await getStats()).toEqual({
      total: 50,
      groups: [60, 40, 0].map((pct, index) => ({
        key: 'all',
        option: dilemma.optionIds[index],
        pct,
      })),
    });
  });

  it('returns 404 for a draft and for an unknown dilemma', async () => {
    const draft = await insertDilemma(server.database, { status: 'draft' });

    expect((await user.get(`/stats/${draft.id}`)).status).toBe(404);
    expect((await user.get(`/stats/${randomUUID()}`)).status).toBe(404);
  });
});

describe('breakdown', () => {
  it('treats unknown as a group like any other', async () => {
    await addVotes([50], { ageBand: '18-24' });
    await addVotes([0, 50]);

    expect(await getPercentages('age')).toEqual({ '18-24': [100, 0, 0], unknown: [0, 100, 0] });
  });

  it('merges groups under 50 votes into other', async () => {
    await addVotes([50], { country: 'US' });
    await addVotes([0, 49], { country: 'DE' });
    await addVotes([0, 0, 1], { country: 'FR' });

    expect(await getPercentages('country')).toEqual({ US: [100, 0, 0], other: [0, 98, 2] });
  });

  it('adds the smallest visible group to an other group under 50 votes', async () => {
    await addVotes([70], { country: 'US' });
    await addVotes([0, 60], { country: 'DE' });
    await addVotes([0, 0, 20], { country: 'FR' });

    expect(await getPercentages('country')).toEqual({ US: [100, 0, 0], other: [0, 75, 25] });
  });

  it('has no groups when only other would remain', async () => {
    await addVotes([50], { country: 'US' });
    await addVotes([0, 10], { country: 'FR' });

    expect(await getStats('country')).toEqual({ total: 60, groups: [] });
  });
});

describe('batched publication', () => {
  beforeEach(async () => {
    await addVotes([25, 24]);
    await putVote(user, dilemma, 1);
    await getStats();
  });

  it('updates the total but not the percentages for 9 new votes', async () => {
    await addVotes([0, 0, 9]);

    expect((await getStats()).total).toBe(59);
    expect(await getPercentages()).toEqual({ all: [50, 50, 0] });
  });

  it('updates the percentages for 10 new votes', async () => {
    await addVotes([5, 5]);
    await getStats();
    await addVotes([0, 0, 10]);

    expect(await getPercentages()).toEqual({ all: [43, 43, 14] });
  });

  it('takes the snapshots of every breakdown in one read', async () => {
    await addVotes([0, 0, 1]);

    expect(await getPercentages('age')).toEqual({ unknown: [50, 50, 0] });
    expect(await getPercentages('country')).toEqual({ unknown: [50, 50, 0] });
  });

  it('keeps the snapshot through a relock', async () => {
    await user.delete(`/votes/${dilemma.id}`);
    expect(await getStats()).toEqual({ locked: true, total: 49 });

    await addVotes([0, 0, 1]);

    expect(await getPercentages()).toEqual({ all: [50, 50, 0] });
  });

  it('serves one snapshot when two instances publish around a single vote', async () => {
    await addVotes([5, 5]);

    const pendingReads = [];
    await server.database.transaction(async (transaction) => {
      await transaction.execute(sql`select from stats_snapshots for update`);
      pendingReads.push(getPercentages());
      await waitForBlockedQueries(server.database, 1);
      await addVotes([0, 0, 1]);
      pendingReads.push(getPercentages(undefined, backup.createClient(user.accessToken)));
      await waitForBlockedQueries(server.database, 2);
    });

    expect(await pendingReads[0]).toEqual(await pendingReads[1]);
  });
});

describe('GET /me/stats', () => {
  it('lists the overall statistics of answered dilemmas only', async () => {
    const lockedDilemma = await insertDilemma(server.database);
    await addVotes([49]);
    await putVote(user, dilemma, 1, '2026-01-01T00:00:00Z');
    await putVote(user, lockedDilemma, 0, '2026-01-02T00:00:00Z');
    await user.delete(`/votes/${(await insertDilemma(server.database)).id}`);

    const { body } = await user.get('/me/stats');

    expect(body.stats).toEqual([
      { dilemmaId: dilemma.id, ...(await getStats()) },
      { dilemmaId: lockedDilemma.id, locked: true, total: 1 },
    ]);
  });

  it('lists more dilemmas than it reads at once, in the order of the answers', async () => {
    const dilemmaIds = [];
    for (let index = 0; index < 260; index += 1) {
      const answeredDilemma = await insertDilemma(server.database, { titleId: dilemma.titleId });
      await putVote(user, answeredDilemma, 0, new Date(index).toISOString());
      dilemmaIds.push(answeredDilemma.id);
    }

    const { body } = await user.get('/me/stats');

    expect(body.stats.map((entry) => entry.dilemmaId)).toEqual(dilemmaIds);
  });

  it.each([1, 8])('runs three queries for %i dilemmas', async (dilemmaCount) => {
    for (let index = 0; index < dilemmaCount; index += 1) {
      dilemma = await insertDilemma(server.database);
      await addVotes([50]);
      await putVote(user, dilemma, 0);
    }
    using querySpy = vi.spyOn(pg.Client.prototype, 'query');

    const { body } = await user.get('/me/stats');

    expect(body.stats).toHaveLength(dilemmaCount);
    expect(querySpy).toHaveBeenCalledTimes(3);
  });
});

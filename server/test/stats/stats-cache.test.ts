import { sql } from 'drizzle-orm';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { StatsRepository } from '../../src/stats/stats.repository.js';
import { StatsService } from '../../src/stats/stats.service.js';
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

describe('the statistics cache', () => {
  it('is not used under 500 votes', async () => {
    await addVotes([499]);
    await getStats();

    await putVote(user, dilemma, 1);

    expect((await getStats()).total).toBe(500);
  });

  it('serves concurrent requests with one read', async () => {
    await addVotes([499]);
    const repository = new StatsRepository(server.database);
    const findTallies = vi.spyOn(repository, 'findTallies');
    const service = new StatsService(repository, { getUser: () => user });

    await Promise.all([1, 2, 3].map(() => service.getStats(user.id, dilemma.id, 'all')));

    expect(findTallies).toHaveBeenCalledOnce();
  });

  it('does not share a read that started before the vote', async () => {
    await addVotes([50]);
    await getStats();
    await addVotes([10]);

    const pendingReads = [];
    await server.database.transaction(async (transaction) => {
      await transaction.execute(sql`select from stats_snapshots for update`);
      pendingReads.push(getStats());
      await waitForBlockedQueries(server.database, 1);
      await putVote(user, dilemma, 1);
      pendingReads.push(getStats());
      await waitForBlockedQueries(server.database, 2);
    });

    expect(await Promise.all(pendingReads)).toMatchObject([{}, { total: 61 }]);
  });

  describe('from 500 votes on', () => {
    let expireCache;

    beforeEach(async () => {
      await addVotes([499]);
      await putVote(user, dilemma, 0);
      const startTime = performance.now();
      const clock = vi.spyOn(performance, 'now').mockReturnValue(startTime);
      expireCache = () => clock.mockReturnValue(startTime + 2000);
      await getStats();
      return () => clock.mockRestore();
    });

    it('holds a response for 2 s', async () => {
      await putVote(await server.createUser(), dilemma, 1);
      expect((await getStats()).total).toBe(500);

      expireCache();

      expect((await getStats()).total).toBe(501);
    });

    it('renews a response without summing unchanged tallies', async () => {
      using findTallies = vi.spyOn(StatsRepository.prototype, 'findTallies');
      expireCache();

      expect((await getStats()).total).toBe(500);
      expect(findTallies).not.toHaveBeenCalled();
    });

    it('shares one read among the requests that arrive during it', async () => {
      await putVote(user, dilemma, 1);
      expireCache();
      using findRevisions = vi.spyOn(StatsRepository.prototype, 'findRevisions');

      const pendingReads = [];
      await server.database.transaction(async (transaction) => {
        await transaction.execute(sql`lock table tally_revisions`);
        pendingReads.push(getStats());
        await waitForBlockedQueries(server.database);
        pendingReads.push(server.app.get(StatsService).getStats(user.id, dilemma.id, 'all'));
      });
      await Promise.all(pendingReads);

      expect(findRevisions).toHaveBeenCalledOnce();
    });

    it('rejects a deleted user once it has expired', async () => {
      const reader = await server.createUser();
      await reader.delete('/me');
      expireCache();

      expect((await getStats(undefined, reader)).code).toBe('unauthorized');
    });

    it('is invalidated by a deletion on another instance', async () => {
      const reader = await server.createUser();
      await backup.createClient(user.accessToken).delete('/me');
      expireCache();

      expect((await getStats(undefined, reader)).total).toBe(499);
    });

    it('is invalidated by a change of demographics', async () => {
      await user.put('/me/demographics', { ageBand: null, country: 'DE' });
      expireCache();

      expect(await getStats('country')).toEqual({ total: 500, groups: [] });
    });

    it('is dropped when the total falls under 500', async () => {
      await user.delete(`/votes/${dilemma.id}`);
      expireCache();
      await getStats();

      await putVote(user, dilemma, 1);

      expect((await getStats()).total).toBe(500);
    });
  });
});

it.each([
  ['br', brotliDecompressSync],
  ['gzip', gunzipSync],
])('compresses a cached response with %s', async (encoding, decompress) => {
  await addVotes([300, 200]);
  const expectedStats = await getStats('country');

  const { headers, body } = await user.send({
    url: `/stats/${dilemma.id}?by=country`,
    headers: { 'accept-encoding': encoding },
  });

  expect(headers['content-encoding']).toBe(encoding);
  expect(JSON.parse(decompress(body).toString())).toEqual(expectedStats);
});

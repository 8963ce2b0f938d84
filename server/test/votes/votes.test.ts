import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { resolveWriteTime } from '../../src/votes/votes.rules.js';
import { useTestServer } from '../support/test-server.js';
import { insertDilemma, insertTitle, putVote, readTallies } from '../support/vote-fixtures.js';

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T10:00:00.001Z';
const FUTURE = '2099-01-01T00:00:00.000Z';

const server = useTestServer();
let user, dilemma;

beforeEach(async () => {
  user = await server.createUser({ ageBand: '25-34', country: 'DE' });
  dilemma = await insertDilemma(server.database);
});

const getTallies = () => readTallies(server.database, dilemma);
const deleteVote = (answeredAt) => user.delete(`/votes/${dilemma.id}?answeredAt=${answeredAt}`);

describe('PUT /votes/:dilemmaId', () => {
  it('returns the stored vote', async () => {
    const { body } = await putVote(user, dilemma, 0, EARLIER);

    expect(body).toEqual({
      dilemmaId: dilemma.id,
      optionId: dilemma.optionIds[0],
      answeredAt: EARLIER,
    });
  });

  it("counts the vote under the user's demographics", async () => {
    await putVote(user, dilemma, 0);
    await putVote(await server.createUser(), dilemma, 0);

    expect(await getTallies()).toEqual({ '0 25-34 DE': 1, '0 unknown unknown': 1 });
  });

  it('moves the count to the new option when the answer changes', async () => {
    await putVote(user, dilemma, 0, EARLIER);

    await putVote(user, dilemma, 1, LATER);

    expect(await getTallies()).toEqual({ '1 25-34 DE': 1 });
  });

  it('counts a repeated request once', async () => {
    await putVote(user, dilemma, 0, EARLIER);
    await putVote(user, dilemma, 1, LATER);

    await putVote(user, dilemma, 1, LATER);

    expect(await getTallies()).toEqual({ '1 25-34 DE': 1 });
  });

  it('ignores an older write and returns the newer vote', async () => {
    const { body: newerVote } = await putVote(user, dilemma, 0, LATER);

    const { body } = await putVote(user, dilemma, 1, EARLIER);

    expect(body).toEqual(newerVote);
    expect(await getTallies()).toEqual({ '0 25-34 DE': 1 });
  });

  it('does not adjust a future answeredAt to the server clock', async () => {
    expect((await putVote(user, dilemma, 0, FUTURE)).body.answeredAt).toBe(FUTURE);
  });

  it('converts a time zone offset to UTC', async () => {
    expect((await putVote(user, dilemma, 0, '2026-01-01T13:00:00+03:00')).body.answeredAt).toBe(
      EARLIER,
    );
  });

  it('applies a write without answeredAt after one dated in the future', async () => {
    await putVote(user, dilemma, 0, FUTURE);

    expect((await putVote(user, dilemma, 1)).body.optionId).toBe(dilemma.optionIds[1]);
  });

  it.each([
    ['retired', 'published', 200],
    ['published', 'retired', 200],
    ['draft', 'published', 404],
    ['published', 'draft', 404],
  ] as const)(
    'for a %s dilemma of a %s title returns %i',
    async (status, titleStatus, expectedStatus) => {
      const title = await insertTitle(server.database, { status: titleStatus });
      dilemma = await insertDilemma(server.database, { status, titleId: title.id });

      expect((await putVote(user, dilemma, 0)).status).toBe(expectedStatus);
    },
  );

  it('returns 404 for an unknown dilemma', async () => {
    const response = await putVote(user, { ...dilemma, id: randomUUID() }, 0);

    expect(response).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });

  it("rejects another dilemma's option and keeps the stored vote", async () => {
    const { optionIds } = await insertDilemma(server.database);
    const { body: storedVote } = await putVote(user, dilemma, 0);

    const response = await putVote(user, { ...dilemma, optionIds }, 1);

    expect(response).toMatchObject({ status: 422, body: { code: 'optionInvalid' } });
    expect((await user.get('/me/votes')).body.votes).toEqual([storedVote]);
  });
});

describe('DELETE /votes/:dilemmaId', () => {
  it('returns a vote without an option and decrements the tally', async () => {
    await putVote(user, dilemma, 0, EARLIER);

    const { body } = await deleteVote(LATER);

    expect(body).toEqual({ dilemmaId: dilemma.id, optionId: null, answeredAt: LATER });
    expect(await getTallies()).toEqual({});
  });

  it('is not undone by a delayed vote', async () => {
    await deleteVote(LATER);

    expect((await putVote(user, dilemma, 0, EARLIER)).body.optionId).toBeNull();
    expect(await getTallies()).toEqual({});
  });

  it('does not remove a newer vote', async () => {
    await putVote(user, dilemma, 0, LATER);

    expect((await deleteVote(EARLIER)).body.optionId).toBe(dilemma.optionIds[0]);
  });
});

it('lists votes and removals, oldest first', async () => {
  const { body: removal } = await deleteVote(LATER);
  const { body: vote } = await putVote(user, await insertDilemma(server.database), 2, EARLIER);

  expect((await user.get('/me/votes')).body).toEqual({ votes: [vote, removal] });
});

it('resolves any sequence of writes as resolveWriteTime does', async () => {
  // Future timestamps make the result of an undated write independent of the clock.
  const timeArbitrary = fc.nat(6).map((offsetMs) => new Date(Date.parse(FUTURE) + offsetMs));
  const writeArbitrary = fc.tuple(fc.nat(2), fc.option(timeArbitrary, { nil: undefined }));

  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
      const voter = await server.createUser();
      let { body: expectedVote } = await putVote(voter, dilemma, 0, FUTURE);
      for (const [optionIndex, requestedAt] of writes) {
        const writeTime = resolveWriteTime(
          requestedAt,
          new Date(expectedVote.answeredAt),
          new Date(),
        );
        if (writeTime) {
          const optionId = dilemma.optionIds[optionIndex];
          expectedVote = { ...expectedVote, optionId, answeredAt: writeTime.toISOString() };
        }
        const { body } = await putVote(voter, dilemma, optionIndex, requestedAt?.toISOString());
        expect(body).toEqual(expectedVote);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

import { buildCatalog, buildTimestamp } from '../testing/builders';
import { expectApiError, setUpFixture } from './fixture';
import { TARGETS } from './targets';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const FUTURE_TIMESTAMP = '2100-01-01T00:00:00.001Z';

const content = buildCatalog(1, 2);
content.dilemmas[1].status = 'retired';

describe.each(TARGETS)('votes on %s', (_name, startTarget) => {
  const { createPlayer, findDilemma } = setUpFixture(startTarget, content);
  let player;
  let dilemma;

  beforeEach(async () => {
    player = await createPlayer();
    dilemma = await findDilemma(1);
  });

  /** A null `optionIndex` builds a removal. */
  function createVote(optionIndex, answeredAt) {
    return {
      dilemmaId: dilemma.dilemmaId,
      optionId: dilemma.optionIds[optionIndex] ?? null,
      answeredAt,
    };
  }

  it('stores answeredAt unchanged, also when it is in the future', async () => {
    const vote = createVote(0, FUTURE_TIMESTAMP);
    expect(await player.sendVote(vote)).toEqual(vote);
  });

  it('counts a repeated vote once', async () => {
    const getTotal = async () => (await player.getJson(`/stats/${dilemma.dilemmaId}`)).total;
    const previousTotal = await getTotal();
    await player.sendVote(createVote(0, buildTimestamp()));
    await player.sendVote(createVote(0, buildTimestamp()));
    expect(await getTotal()).toBe(previousTotal + 1);
  });

  it.each([
    ['an older', 1, 0],
    ['a simultaneous', 2, 0],
    ['a newer', 3, 1],
  ])('returns the winning vote after %s write', async (_age, offsetSeconds, expectedIndex) => {
    await player.sendVote(createVote(0, buildTimestamp(2)));
    const storedVote = await player.sendVote(createVote(1, buildTimestamp(offsetSeconds)));
    expect(storedVote.optionId).toBe(dilemma.optionIds[expectedIndex]);
  });

  it('applies a write without answeredAt', async () => {
    await player.sendVote(createVote(0, FUTURE_TIMESTAMP));
    expect((await player.sendVote(createVote(1))).optionId).toBe(dilemma.optionIds[1]);
  });

  it('keeps a removal that arrives before the vote it removes', async () => {
    const removal = createVote(null, buildTimestamp(2));
    await player.sendVote(removal);
    expect(await player.sendVote(createVote(0, buildTimestamp(1)))).toEqual(removal);
  });

  it('lists a removed vote with a null option', async () => {
    const removal = createVote(null, buildTimestamp(2));
    await player.sendVote(createVote(0, buildTimestamp(1)));
    await player.sendVote(removal);
    expect(await player.getVotes()).toEqual({ votes: [removal] });
  });

  it("does not list another user's votes", async () => {
    await player.sendVote(createVote(0));
    expect(await (await createPlayer()).getVotes()).toEqual({ votes: [] });
  });

  it('accepts a vote on a retired dilemma', async () => {
    dilemma = await findDilemma(2);
    expect((await player.sendVote(createVote(0))).optionId).toBe(dilemma.optionIds[0]);
  });

  it('refuses an unknown dilemma', async () => {
    await expectApiError(
      player.sendVote({ ...createVote(0), dilemmaId: UNKNOWN_ID }),
      404,
      'notFound',
    );
  });

  it('refuses an option of another dilemma', async () => {
    const [optionId] = (await findDilemma(2)).optionIds;
    await expectApiError(player.sendVote({ ...createVote(0), optionId }), 422, 'optionInvalid');
  });

  it('refuses a vote of a deleted user', async () => {
    await player.deleteMe();
    await expectApiError(player.sendVote(createVote(0)), 401, 'unauthorized');
  });
});

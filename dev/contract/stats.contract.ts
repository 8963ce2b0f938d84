import { buildCatalog } from '../testing/builders';
import { setUpFixture } from './fixture';
import { TARGETS } from './targets';

const content = {
  ...buildCatalog(13, 1),
  tags: [
    { titleId: 'title-10', axis: 'truthMercy', direction: 1, strength: 3 },
    { titleId: 'title-11', axis: 'truthMercy', direction: 1, strength: 2 },
    { titleId: 'title-12', axis: 'pragIdeal', direction: -1, strength: 1 },
    { titleId: 'title-13', axis: 'truthMercy', direction: -1, strength: 3 },
  ],
};

// The tests of one target share a database, so each uses its own dilemmas.
describe.each(TARGETS)('statistics and recommendations on %s', (_name, startTarget) => {
  const { getTarget, createPlayer, findDilemma } = setUpFixture(startTarget, content);

  async function createVoter(...dilemmaNumbers) {
    const player = await createPlayer();
    for (const dilemmaNumber of dilemmaNumbers) {
      const { dilemmaId, optionIds } = await findDilemma(dilemmaNumber);
      await player.sendVote({ dilemmaId, optionId: optionIds[0] });
    }
    return player;
  }

  async function getStats(dilemmaId, by) {
    return (await createPlayer()).getJson(`/stats/${dilemmaId}`, { by });
  }

  it('unlocks at the 50th vote', async () => {
    const { dilemmaId, optionIds } = await findDilemma(1);
    await getTarget().castVotes(optionIds[1], 49);
    expect(await getStats(dilemmaId)).toEqual({ locked: true, total: 49 });
    await createVoter(1);
    expect(await getStats(dilemmaId)).toEqual({
      total: 50,
      groups: [2, 98, 0].map((pct, index) => ({ key: 'all', option: optionIds[index], pct })),
    });
  });

  it('shows no country when 10 of 60 votes could be derived', async () => {
    const { dilemmaId, optionIds } = await findDilemma(2);
    await getTarget().castVotes(optionIds[0], 50, { country: 'DE' });
    await getTarget().castVotes(optionIds[1], 10, { country: 'FR' });
    expect(await getStats(dilemmaId, 'country')).toEqual({ total: 60, groups: [] });
  });

  it('merges small age bands into other', async () => {
    const { dilemmaId, optionIds } = await findDilemma(3);
    await getTarget().castVotes(optionIds[0], 50);
    await getTarget().castVotes(optionIds[1], 25, { ageBand: '18-24' });
    await getTarget().castVotes(optionIds[2], 25, { ageBand: '55+' });
    const { groups } = await getStats(dilemmaId, 'age');
    expect(groups.filter(({ pct }) => pct > 0)).toMatchObject([
      { key: 'unknown', pct: 100 },
      { key: 'other', pct: 50 },
      { key: 'other', pct: 50 },
    ]);
  });

  it('subtracts the votes of a deleted user', async () => {
    await (await createVoter(4)).deleteMe();
    expect(await getStats((await findDilemma(4)).dilemmaId)).toEqual({ locked: true, total: 0 });
  });

  it('lists the statistics of the answered dilemmas', async () => {
    const { dilemmaId } = await findDilemma(5);
    expect(await (await createVoter(5)).getJson('/me/stats')).toEqual({
      stats: [{ dilemmaId, locked: true, total: 1 }],
    });
  });

  it('recommends nothing before five answers', async () => {
    expect(await (await createVoter(6, 7, 8, 9)).getJson('/recommendations')).toEqual([]);
  });

  it('recommends unanswered titles that oppose the profile, strongest first', async () => {
    expect(await (await createVoter(6, 7, 8, 9, 10)).getJson('/recommendations')).toEqual([
      { titleId: (await findDilemma(11)).titleId, axis: 'truthMercy', reason: 'towardMercy' },
      { titleId: (await findDilemma(12)).titleId, axis: 'pragIdeal', reason: 'towardPragmatism' },
    ]);
  });
});

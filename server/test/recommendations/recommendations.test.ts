import { beforeEach, expect, it } from 'vitest';
import { titleTags } from '../../src/database/schema/index.js';
import { useTestServer } from '../support/test-server.js';
import { insertDilemma, insertTitle, putVote } from '../support/vote-fixtures.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  await server.database.delete(titleTags);
  user = await server.createUser();
});

const getRecommendations = async () => (await user.get('/recommendations')).body;

async function answerTowardTruth(answerCount: number, status = 'published') {
  const dilemmas = [];
  for (let index = 0; index < answerCount; index += 1) {
    dilemmas.push(await insertDilemma(server.database, { status, weights: { wTruthMercy: -2 } }));
    await putVote(user, dilemmas[index], 0);
  }
  return dilemmas;
}

/** Inserts a title tagged toward Mercy by default, and returns its only dilemma. */
async function insertTaggedDilemma({
  titleStatus = 'published',
  status = 'published',
  ...tag
} = {}) {
  const { id: titleId } = await insertTitle(server.database, { status: titleStatus });
  await server.database
    .insert(titleTags)
    .values({ titleId, axis: 'truthMercy', direction: 1, strength: 2, ...tag });
  return insertDilemma(server.database, { titleId, status });
}

it('recommends titles tagged toward Mercy, strongest first, for a Truth lean', async () => {
  await answerTowardTruth(6);
  const weak = await insertTaggedDilemma({ strength: 1 });
  const strong = await insertTaggedDilemma({ strength: 3 });
  await insertTaggedDilemma({ direction: -1 });
  await insertTaggedDilemma({ axis: 'indColl' });

  expect(await getRecommendations()).toEqual([
    { titleId: strong.titleId, axis: 'truthMercy', reason: 'towardMercy' },
    { titleId: weak.titleId, axis: 'truthMercy', reason: 'towardMercy' },
  ]);
});

it('does not count a removed vote toward the 5 answers', async () => {
  const [dilemma] = await answerTowardTruth(5);
  await insertTaggedDilemma();

  await user.delete(`/votes/${dilemma.id}`);

  expect(await getRecommendations()).toEqual([]);
});

it('counts answers to retired dilemmas', async () => {
  await answerTowardTruth(5, 'retired');
  await insertTaggedDilemma();

  expect(await getRecommendations()).toHaveLength(1);
});

it('excludes a title whose published dilemmas are all answered', async () => {
  await answerTowardTruth(5);
  const dilemma = await insertTaggedDilemma();
  await insertDilemma(server.database, { titleId: dilemma.titleId, status: 'draft' });

  await putVote(user, dilemma, 0);

  expect(await getRecommendations()).toEqual([]);
});

it('includes a partly answered title', async () => {
  await answerTowardTruth(5);
  const dilemma = await insertTaggedDilemma();
  await insertDilemma(server.database, { titleId: dilemma.titleId });

  await putVote(user, dilemma, 0);

  expect(await getRecommendations()).toHaveLength(1);
});

it('includes a title whose answer was removed or belongs to another user', async () => {
  await answerTowardTruth(5);
  const dilemma = await insertTaggedDilemma();

  await user.delete(`/votes/${dilemma.id}`);
  await putVote(await server.createUser(), dilemma, 0);

  expect(await getRecommendations()).toHaveLength(1);
});

it.each([
  ['draft', 'published'],
  ['retired', 'published'],
  ['published', 'draft'],
  ['published', 'retired'],
])('excludes a %s title with a %s dilemma', async (titleStatus, status) => {
  await answerTowardTruth(5);
  await insertTaggedDilemma({ titleStatus, status });

  expect(await getRecommendations()).toEqual([]);
});

it('finds the 5 best of many titles that are tagged toward both target poles', async () => {
  await answerTowardTruth(5);
  await putVote(user, await insertDilemma(server.database, { weights: { wIndColl: -2 } }), 0);
  const strongTitleIds = [];
  for (let index = 0; index < 20; index += 1) {
    const { titleId } = await insertTaggedDilemma({ strength: index < 3 ? 3 : 2 });
    await server.database
      .insert(titleTags)
      .values({ titleId, axis: 'indColl', direction: 1, strength: 3 });
    if (index < 3) strongTitleIds.push(titleId);
  }

  expect(await getRecommendations()).toMatchObject([
    ...Array(3).fill({ titleId: expect.toBeOneOf(strongTitleIds), reason: 'towardMercy' }),
    ...Array(2).fill({ reason: 'towardCollective' }),
  ]);
});

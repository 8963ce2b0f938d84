import { describe, expect, it } from 'vitest';
import {
  calculateScore,
  rankRecommendations,
  selectTargetPoles,
} from '../../src/recommendations/recommendations.rules.js';

function selectPoles(answerCount, [pragIdeal, indColl, truthMercy]) {
  return selectTargetPoles({ answerCount, weightSums: { pragIdeal, indColl, truthMercy } });
}

describe('calculateScore', () => {
  it.each([
    [2, 1, 50],
    [-1, 1, -25],
    [4, 2, 100],
    [-3, 10, -15],
    [0, 0, 0],
  ])('scores a weight sum of %i over %i answers as %i', (weightSum, answerCount, expectedScore) => {
    expect(calculateScore(weightSum, answerCount)).toBe(expectedScore);
  });
});

describe('selectTargetPoles', () => {
  it.each([
    ['selects nothing under 5 answers', 4, [8, 8, 8], []],
    ['selects nothing for a balanced profile', 50, [14, -14, 0], []],
    ['selects the opposite pole from a score of 15', 10, [0, 3, 0], ['towardIndividual']],
    [
      'selects the two strongest axes in order',
      5,
      [4, -6, -9],
      ['towardMercy', 'towardCollective'],
    ],
  ])('%s', (_description, answerCount, weightSums, expectedReasons) => {
    expect(selectPoles(answerCount, weightSums).map((pole) => pole.reason)).toEqual(
      expectedReasons,
    );
  });
});

describe('rankRecommendations', () => {
  const poles = selectPoles(5, [0, -6, -9]);
  const createTag = (titleId, axis, strength) => ({ titleId, axis, strength, direction: 1 });
  const rankTitleIds = (tags, userId = 'user') =>
    rankRecommendations(userId, poles, tags).map(({ titleId }) => titleId);
  const equalTags = Array.from({ length: 20 }, (_, index) =>
    createTag(`title-${index}`, 'truthMercy', 2),
  );

  it('sorts by tag strength, then by the stronger axis', () => {
    const tags = [
      createTag('third', 'indColl', 2),
      createTag('second', 'truthMercy', 2),
      createTag('first', 'indColl', 3),
    ];

    expect(rankTitleIds(tags)).toEqual(['first', 'second', 'third']);
  });

  it('lists a title once, for its stronger tag', () => {
    const tags = [createTag('title', 'truthMercy', 1), createTag('title', 'indColl', 3)];

    expect(rankRecommendations('user', poles, tags)).toEqual([
      { titleId: 'title', axis: 'indColl', reason: 'towardCollective' },
    ]);
  });

  it('returns at most 5 titles', () => {
    expect(rankTitleIds(equalTags)).toHaveLength(5);
  });

  it('breaks ties independently of the input order', () => {
    expect(rankTitleIds(equalTags.toReversed())).toEqual(rankTitleIds(equalTags));
  });

  it('breaks ties differently for different users', () => {
    expect(rankTitleIds(equalTags, 'first-user')).not.toEqual(
      rankTitleIds(equalTags, 'second-user'),
    );
  });
});

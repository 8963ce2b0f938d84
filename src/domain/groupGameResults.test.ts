import fc from 'fast-check';

import { buildDilemma, buildTitle } from '../../dev/testing/builders';
import {
  calculateAgreementPercentage,
  calculatePlayerScores,
  classifyAgreement,
  classifyRound,
  findMostDivisiveRounds,
  findMostSimilarPlayers,
  findTopOutliers,
  listStrongestLeanings,
} from './groupGameResults';

/** `choices` has one option letter per player. */
function buildRound(choices: string, id = 'dilemma', characterOptionId: string | null = null) {
  return {
    dilemma: buildDilemma({ id, characterOptionId }),
    optionIds: [...choices].map((letter) => `${id}-${letter}`),
  };
}

function buildGame(...roundChoices: string[]) {
  return {
    title: buildTitle(),
    playerNames: Array.from(roundChoices[0] ?? '', () => ''),
    rounds: roundChoices.map((choices, index) => buildRound(choices, `round-${index}`)),
    roundIndex: roundChoices.length,
    savedPlayerIndex: null,
  };
}

describe('classifyRound', () => {
  it.each([
    ['aa', 'pairAgrees'],
    ['ab', 'pairDisagrees'],
    ['aaa', 'unanimous'],
    ['aab', 'oneAgainstAll'],
    ['abc', 'allDifferent'],
    ['aabb', 'split'],
    ['aabc', 'split'],
    ['aaabb', 'majority'],
  ])('classifies %s as %s', (choices, expected) => {
    expect(classifyRound(buildRound(choices))).toBe(expected);
  });

  it.each([
    ['dilemma-a', 'unanimous'],
    ['dilemma-b', 'unanimousAgainstCharacter'],
  ])('classifies aaa with the character choice %s as %s', (characterOptionId, expected) => {
    expect(classifyRound(buildRound('aaa', 'dilemma', characterOptionId))).toBe(expected);
  });
});

describe('agreement', () => {
  it('is the share of matching pairs over all rounds', () => {
    expect(calculateAgreementPercentage(buildGame('aabb', 'aaab'))).toBe(42);
  });

  it.each([
    [100, 'full'],
    [50, 'high'],
    [49, 'low'],
    [0, 'none'],
  ])('classifies %d percent as %s', (percentage, expected) => {
    expect(classifyAgreement(percentage)).toBe(expected);
  });
});

describe('findMostSimilarPlayers', () => {
  it('finds the pair with the most matches', () => {
    const result = findMostSimilarPlayers(buildGame('aabb', 'aaab'));
    expect(result).toEqual({ groups: [[0, 1]], matchCount: 2 });
  });

  it('merges identical players into one group', () => {
    expect(findMostSimilarPlayers(buildGame('aaa', 'bbb')).groups).toEqual([[0, 1, 2]]);
  });

  it('keeps tied pairs apart when they match in different rounds', () => {
    expect(findMostSimilarPlayers(buildGame('aab', 'abb')).groups).toEqual([
      [0, 1],
      [1, 2],
    ]);
  });

  it('finds no group when no choices match', () => {
    expect(findMostSimilarPlayers(buildGame('abc', 'bca'))).toEqual({ groups: [], matchCount: 0 });
  });

  it('groups two players exactly when they have the highest match count', () => {
    const choices = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 8, maxLength: 8 });
    const pair = fc.subarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 2, maxLength: 2 });
    fc.assert(
      fc.property(fc.array(choices, { minLength: 1, maxLength: 4 }), pair, (rounds, indexes) => {
        const { groups, matchCount } = findMostSimilarPlayers(buildGame(...rounds));
        const matches = rounds.filter(
          (round) => new Set(indexes.map((index) => round[index])).size === 1,
        );
        const isGrouped = groups.some((group) => indexes.every((index) => group.includes(index)));
        return isGrouped ? matches.length === matchCount : matches.length < matchCount;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('findTopOutliers', () => {
  it('finds the player who was the only voter most often', () => {
    const result = findTopOutliers(buildGame('aaab', 'aabc'));
    expect(result).toEqual({ playerIndexes: [3], roundCount: 2 });
  });

  it('returns every tied player', () => {
    expect(findTopOutliers(buildGame('baa', 'aab')).playerIndexes).toEqual([0, 2]);
  });

  it.each([
    ['two players disagree', 'ab'],
    ['every player chose differently', 'abc'],
    ['every option has two voters', 'aabb'],
  ])('finds no outlier when %s', (_description, choices) => {
    expect(findTopOutliers(buildGame(choices)).playerIndexes).toEqual([]);
  });
});

describe('findMostDivisiveRounds', () => {
  const listDivisiveIds = (...roundChoices: string[]) =>
    findMostDivisiveRounds(buildGame(...roundChoices)).map(({ dilemma }) => dilemma.id);

  it('ranks an even split above a single outlier', () => {
    expect(listDivisiveIds('aaab', 'aabb')).toEqual(['round-1']);
  });

  it('returns every tied round', () => {
    expect(listDivisiveIds('aabb', 'aaaa', 'bcbc')).toEqual(['round-0', 'round-2']);
  });

  it('returns no round when all are unanimous', () => {
    expect(listDivisiveIds('aaa', 'bbb')).toEqual([]);
  });
});

describe('leanings', () => {
  it('scores a player from their own choices only', () => {
    const scores = calculatePlayerScores(buildGame('ba', 'ca'), 1);
    expect(scores).toEqual({ pragIdeal: 100, indColl: 0, truthMercy: -50 });
  });

  it('returns the pole of the strongest axis', () => {
    const poles = listStrongestLeanings({ pragIdeal: 25, indColl: 0, truthMercy: -50 });
    expect(poles).toEqual(['truth']);
  });

  it('returns every tied pole', () => {
    const poles = listStrongestLeanings({ pragIdeal: -50, indColl: 25, truthMercy: 50 });
    expect(poles).toEqual(['pragmatism', 'mercy']);
  });

  it('returns no pole when every axis is below the threshold', () => {
    expect(listStrongestLeanings({ pragIdeal: 12.5, indColl: 0, truthMercy: 0 })).toEqual([]);
  });
});

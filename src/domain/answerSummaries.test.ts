import { buildDilemma, buildOption } from '../../dev/testing/builders';
import { countCharacterMatches, listContributions } from './answerSummaries';

describe('countCharacterMatches', () => {
  it('counts matches among the dilemmas that have a characterOptionId', () => {
    const answers = ['chosen', 'other', null].map((characterOptionId) => ({
      dilemma: buildDilemma({ characterOptionId }),
      option: buildOption({ id: 'chosen' }),
    }));
    expect(countCharacterMatches(answers)).toEqual({ matchCount: 1, sceneCount: 2 });
  });
});

describe('listContributions', () => {
  const answers = [1, -1, 0, 2, -2, 1].map((wIndColl, index) => ({
    index,
    dilemma: buildDilemma(),
    option: buildOption({ wIndColl, wTruthMercy: 2 }),
  }));

  it.each([
    [1, [3, 0, 5]],
    [-1, [4, 1]],
  ] as const)('lists the answers in direction %d, largest weight first', (direction, expected) => {
    const contributions = listContributions(answers, 'indColl', direction);
    expect(contributions.map(({ index }) => index)).toEqual(expected);
  });
});

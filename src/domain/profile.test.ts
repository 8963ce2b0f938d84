import fc from 'fast-check';
import { buildCatalog, buildTimestamp, buildVote } from '../../dev/testing/builders';
import { findOption } from './catalog';
import { buildSnapshots, calculateDeltas, calculateProfile, roundScore } from './profile';
import { castVote } from './votes';

const dilemmas = Object.fromEntries(
  buildCatalog(1, 4).dilemmas.map((dilemma) => [dilemma.id, dilemma]),
);

function createWeights(wPragIdeal, wIndColl, wTruthMercy) {
  return { wPragIdeal, wIndColl, wTruthMercy };
}

describe('calculateProfile', () => {
  it('scores a single answer of (+2, 0, −1) as +50, 0 and −25', () => {
    expect(calculateProfile([createWeights(2, 0, -1)])).toEqual({
      scores: { pragIdeal: 50, indColl: 0, truthMercy: -25 },
      answerCount: 1,
    });
  });

  it('divides by twice the answer count from the second answer on', () => {
    const options = [createWeights(2, -2, 1), createWeights(2, -2, 0), createWeights(2, -2, 2)];
    expect(calculateProfile(options).scores).toEqual({
      pragIdeal: 100,
      indColl: -100,
      truthMercy: 50,
    });
  });

  it('returns zero scores without answers', () => {
    expect(calculateProfile([])).toEqual({
      scores: { pragIdeal: 0, indColl: 0, truthMercy: 0 },
      answerCount: 0,
    });
  });
});

describe('roundScore', () => {
  it.each([
    [12.5, 13],
    [-12.5, -13],
    [-0.2, 0],
  ])('rounds %d to %d', (score, expected) => {
    expect(roundScore(score)).toBe(expected);
  });
});

describe('buildSnapshots', () => {
  const changedVote = buildVote({
    optionId: 'dilemma-1-b',
    answeredAt: buildTimestamp(3),
    previousAnswers: [{ optionId: 'dilemma-1-a', answeredAt: buildTimestamp(1) }],
  });

  it('replays answers and changes in time order', () => {
    const otherVote = buildVote({ dilemmaId: 'dilemma-2', answeredAt: buildTimestamp(2) });
    expect(buildSnapshots([changedVote, otherVote], dilemmas)).toMatchObject([
      { optionId: 'dilemma-1-a', answerCount: 1, scores: { pragIdeal: 50 } },
      { optionId: 'dilemma-2-a', answerCount: 2, scores: { pragIdeal: 100 } },
      { optionId: 'dilemma-1-b', answerCount: 2, scores: { pragIdeal: 0 } },
    ]);
  });

  it('omits every answer of a removed vote', () => {
    expect(buildSnapshots([{ ...changedVote, optionId: null }], dilemmas)).toEqual([]);
  });

  it('omits every answer of a vote whose option no longer exists', () => {
    expect(buildSnapshots([{ ...changedVote, optionId: 'deleted' }], dilemmas)).toEqual([]);
  });

  it('ends at the current profile after any sequence of answers and removals', () => {
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(dilemmas)),
      fc.constantFrom('a', 'b', 'c', 'deleted', null),
      fc.nat(1000),
    );
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 30 }), (steps) => {
        const votesById = {};
        for (const [dilemmaId, suffix, nowMs] of steps) {
          const optionId = suffix && `${dilemmaId}-${suffix}`;
          votesById[dilemmaId] = castVote(votesById[dilemmaId], { dilemmaId, optionId }, nowMs);
        }
        const votes = Object.values(votesById);
        const options = votes.flatMap(
          (vote) => findOption(dilemmas[vote.dilemmaId], vote.optionId) ?? [],
        );
        const lastSnapshot = buildSnapshots(votes, dilemmas).at(-1) ?? calculateProfile([]);
        expect(lastSnapshot).toMatchObject(calculateProfile(options));
      }),
      { seed: 1 },
    );
  });
});

describe('calculateDeltas', () => {
  it('points toward the pole of each non-zero weight', () => {
    const option = createWeights(2, 0, -1);
    expect(calculateDeltas(option, calculateProfile([]), calculateProfile([option]))).toEqual([
      { axis: 'pragIdeal', pole: 'idealism', direction: 1, change: 50 },
      { axis: 'truthMercy', pole: 'truth', direction: -1, change: 25 },
    ]);
  });

  it('omits the number when the score moved against the weight', () => {
    const earlierOptions = [createWeights(2, 0, 0), createWeights(2, 0, 0)];
    const option = createWeights(1, 0, 0);
    const after = calculateProfile([...earlierOptions, option]);
    expect(calculateDeltas(option, calculateProfile(earlierOptions), after)).toEqual([
      { axis: 'pragIdeal', pole: 'idealism', direction: 1, change: null },
    ]);
  });

  it('has no arrow for an axis that only the larger answer count moved', () => {
    const earlierOptions = [createWeights(2, 0, 0), createWeights(2, 0, 0)];
    const option = createWeights(0, 1, 0);
    const after = calculateProfile([...earlierOptions, option]);
    expect(calculateDeltas(option, calculateProfile(earlierOptions), after)).toMatchObject([
      { axis: 'indColl' },
    ]);
  });

  it('adds an arrow for another axis that a changed answer moved', () => {
    const option = createWeights(0, 1, 0);
    const before = calculateProfile([createWeights(2, 0, 0)]);
    expect(calculateDeltas(option, before, calculateProfile([option]))).toEqual([
      { axis: 'pragIdeal', pole: 'pragmatism', direction: -1, change: 50 },
      { axis: 'indColl', pole: 'collective', direction: 1, change: 25 },
    ]);
  });
});

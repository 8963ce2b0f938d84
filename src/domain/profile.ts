import {
  AXES,
  getPole,
  getWeight,
  mapAxes,
  type Axis,
  type AxisValues,
  type AxisWeights,
  type Pole,
} from './axes';
import { findOption, type Catalog, type DilemmaOption } from './catalog';
import { compareTimestamps } from './sync';
import { listAnswers, type Vote } from './votes';

export const MAX_SCORE = 100;
const MAX_WEIGHT = 2;
/** A single answer is divided as two, so that it cannot move an axis to its limit. */
const MIN_DIVISOR_ANSWER_COUNT = 2;

export interface Profile {
  /** Unrounded, from −100 to 100. All zero when `answerCount` is 0. */
  scores: AxisValues;
  answerCount: number;
}

export interface ProfileSnapshot extends Profile {
  answeredAt: string;
  dilemmaId: string;
  optionId: string;
}

export interface AxisDelta {
  axis: Axis;
  /** The pole that the arrow points to. */
  pole: Pole;
  direction: -1 | 1;
  /** How far the rounded score moved toward `pole`, or null when it did not move that way. */
  change: number | null;
}

/** Returns the sum of weights that scores 100. */
export function getMaxWeightSum(answerCount: number): number {
  return MAX_WEIGHT * Math.max(answerCount, MIN_DIVISOR_ANSWER_COUNT);
}

function createProfile(weightSums: AxisValues, answerCount: number): Profile {
  const divisor = getMaxWeightSum(answerCount);
  const scores = mapAxes((axis) =>
    Math.max(-MAX_SCORE, Math.min(MAX_SCORE, (MAX_SCORE * weightSums[axis]) / divisor)),
  );
  return { scores, answerCount };
}

function addWeights(weightSums: AxisValues, option: AxisWeights, sign: -1 | 1): void {
  weightSums.pragIdeal += sign * option.wPragIdeal;
  weightSums.indColl += sign * option.wIndColl;
  weightSums.truthMercy += sign * option.wTruthMercy;
}

export function calculateProfile(chosenOptions: readonly AxisWeights[]): Profile {
  const weightSums = mapAxes(() => 0);
  for (const option of chosenOptions) addWeights(weightSums, option, 1);
  return createProfile(weightSums, chosenOptions.length);
}

/** Rounds halves away from zero, so that both poles round alike. Never returns −0. */
export function roundScore(score: number): number {
  return Math.sign(score) * Math.round(Math.abs(score)) || 0;
}

/**
 * Replays every confirmed answer in time order. A vote whose current option is not in `dilemmas`
 * is omitted with its history, so the last snapshot equals the profile of the counted answers.
 */
export function buildSnapshots(
  votes: readonly Vote[],
  dilemmas: Catalog['dilemmas'],
): ProfileSnapshot[] {
  const answers: { dilemmaId: string; answeredAt: string; option: DilemmaOption }[] = [];
  for (const vote of votes) {
    const dilemma = dilemmas[vote.dilemmaId];
    if (!findOption(dilemma, vote.optionId)) continue;
    for (const { optionId, answeredAt } of listAnswers(vote)) {
      const option = findOption(dilemma, optionId);
      if (option) answers.push({ dilemmaId: vote.dilemmaId, answeredAt, option });
    }
  }
  answers.sort((left, right) => compareTimestamps(left.answeredAt, right.answeredAt));

  const optionsByDilemmaId = new Map<string, AxisWeights>();
  const weightSums = mapAxes(() => 0);
  return answers.map(({ dilemmaId, answeredAt, option }) => {
    const replacedOption = optionsByDilemmaId.get(dilemmaId);
    if (replacedOption) addWeights(weightSums, replacedOption, -1);
    addWeights(weightSums, option, 1);
    optionsByDilemmaId.set(dilemmaId, option);
    const { scores, answerCount } = createProfile(weightSums, optionsByDilemmaId.size);
    return { dilemmaId, optionId: option.id, answeredAt, scores, answerCount };
  });
}

/**
 * Returns the arrows of the Result screen: one per axis that `option` weights and, after a changed
 * answer (equal answer counts), one per other axis whose score moved.
 */
export function calculateDeltas(option: AxisWeights, before: Profile, after: Profile): AxisDelta[] {
  const isChangedAnswer = before.answerCount === after.answerCount;
  return AXES.flatMap((axis): AxisDelta[] => {
    const scoreChange = after.scores[axis] - before.scores[axis];
    const signedValue = getWeight(option, axis) || (isChangedAnswer ? scoreChange : 0);
    if (signedValue === 0) return [];
    const direction = signedValue < 0 ? -1 : 1;
    const change = direction * (roundScore(after.scores[axis]) - roundScore(before.scores[axis]));
    return [
      { axis, pole: getPole(axis, direction), direction, change: change > 0 ? change : null },
    ];
  });
}

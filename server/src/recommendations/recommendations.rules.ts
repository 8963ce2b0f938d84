import type { Axis } from '../catalog/content.rules.js';

const MIN_ANSWER_COUNT = 5;
const MIN_ABSOLUTE_SCORE = 15;
const MAX_AXIS_COUNT = 2;
const MAX_RECOMMENDATION_COUNT = 5;

export const POLES = [
  { axis: 'pragIdeal', direction: -1, reason: 'towardPragmatism' },
  { axis: 'pragIdeal', direction: 1, reason: 'towardIdealism' },
  { axis: 'indColl', direction: -1, reason: 'towardIndividual' },
  { axis: 'indColl', direction: 1, reason: 'towardCollective' },
  { axis: 'truthMercy', direction: -1, reason: 'towardTruth' },
  { axis: 'truthMercy', direction: 1, reason: 'towardMercy' },
] as const;

export type Pole = (typeof POLES)[number];

export interface AnswerTotals {
  answerCount: number;
  weightSums: Record<Axis, number>;
}

export interface CandidateTag {
  titleId: string;
  axis: Axis;
  direction: number;
  strength: number;
}

export interface Recommendation {
  titleId: string;
  axis: Axis;
  reason: Pole['reason'];
}

/** The divisor counts at least two answers, so that a single answer scores at most ±50. */
export function calculateScore(weightSum: number, answerCount: number): number {
  const score = (100 * weightSum) / (2 * Math.max(answerCount, 2));
  return Math.max(-100, Math.min(100, score));
}

/** The poles opposite to the user's strongest axes, strongest axis first. */
export function selectTargetPoles({ answerCount, weightSums }: AnswerTotals): Pole[] {
  if (answerCount < MIN_ANSWER_COUNT) return [];
  const getOppositeScore = ({ axis, direction }: Pole) =>
    -direction * calculateScore(weightSums[axis], answerCount);
  return POLES.filter((pole) => getOppositeScore(pole) >= MIN_ABSOLUTE_SCORE)
    .sort((left, right) => getOppositeScore(right) - getOppositeScore(left))
    .slice(0, MAX_AXIS_COUNT);
}

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/**
 * Sorts by tag strength, then by the user's stronger axis, then in an order that is stable per
 * user. `tags` must belong to published titles that still have a dilemma for the user to answer.
 */
export function rankRecommendations(
  userId: string,
  targetPoles: readonly Pole[],
  tags: readonly CandidateTag[],
): Recommendation[] {
  const candidates = targetPoles.flatMap(({ axis, direction, reason }, poleIndex) =>
    tags
      .filter((tag) => tag.axis === axis && tag.direction === direction)
      .map(({ titleId, strength }) => {
        return { titleId, axis, reason, strength, poleIndex, hash: hashText(titleId + userId) };
      }),
  );
  candidates.sort(
    (left, right) =>
      right.strength - left.strength || left.poleIndex - right.poleIndex || left.hash - right.hash,
  );

  const recommendations = new Map<string, Recommendation>();
  for (const { titleId, axis, reason } of candidates) {
    if (!recommendations.has(titleId)) recommendations.set(titleId, { titleId, axis, reason });
  }
  return [...recommendations.values()].slice(0, MAX_RECOMMENDATION_COUNT);
}

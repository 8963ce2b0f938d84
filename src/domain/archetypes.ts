import { AXES, getPole, type AxisValues, type Pole } from './axes';

/** The archetype and the recommendations appear from this many answers. */
export const UNLOCK_ANSWER_COUNT = 5;
/** With fewer answers, the archetype is marked as an early reading. */
export const STABLE_ANSWER_COUNT = 20;
const MIN_LEANING_SCORE = 15;

const ARCHETYPES = {
  idealism: {
    collective: { mercy: 'guardian', truth: 'reformer' },
    individual: { mercy: 'romantic', truth: 'rebel' },
  },
  pragmatism: {
    collective: { mercy: 'diplomat', truth: 'captain' },
    individual: { mercy: 'ally', truth: 'detective' },
  },
} as const;

/** Returns the poles of the axes whose absolute score is at least 15, strongest first. */
export function listLeanings(scores: AxisValues): Pole[] {
  return AXES.filter((axis) => Math.abs(scores[axis]) >= MIN_LEANING_SCORE)
    .sort((left, right) => Math.abs(scores[right]) - Math.abs(scores[left]))
    .map((axis) => getPole(axis, scores[axis]));
}

export function getArchetype(scores: AxisValues) {
  if (listLeanings(scores).length === 0) {
    return 'narrator';
  }
  const byIndColl = ARCHETYPES[scores.pragIdeal < 0 ? 'pragmatism' : 'idealism'];
  const byTruthMercy = byIndColl[scores.indColl < 0 ? 'individual' : 'collective'];
  return byTruthMercy[scores.truthMercy < 0 ? 'truth' : 'mercy'];
}

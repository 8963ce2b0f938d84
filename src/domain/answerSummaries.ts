import { getWeight, type Axis } from './axes';
import type { Dilemma, DilemmaOption } from './catalog';

interface Answer {
  dilemma: Dilemma;
  option: DilemmaOption;
}

/** Counts only the scenes that record what the character chose. */
export function countCharacterMatches(answers: readonly Answer[]) {
  const scenes = answers.filter(({ dilemma }) => dilemma.characterOptionId !== null);
  const matches = scenes.filter(({ dilemma, option }) => dilemma.characterOptionId === option.id);
  return { matchCount: matches.length, sceneCount: scenes.length };
}

/** Returns the answers that weight `axis` toward `direction`, largest absolute weight first. */
export function listContributions<Item extends Answer>(
  answers: readonly Item[],
  axis: Axis,
  direction: -1 | 1,
): Item[] {
  const getContribution = ({ option }: Item) => direction * getWeight(option, axis);
  return answers
    .filter((answer) => getContribution(answer) > 0)
    .sort((left, right) => getContribution(right) - getContribution(left));
}

import { AXES, type Axis, INTEGER_RANGES } from '../../catalog/content.rules.js';
import type { OptionEntry, TitleEntry } from '../catalog-file.schemas.js';

type Option = Pick<OptionEntry, 'weights' | 'isCharacterChoice'>;
type Tag = TitleEntry['tags'][number];
type Signs = Record<Axis, number>;

interface Dilemma {
  options: Option[];
}

interface Figure {
  label: string;
  value: number;
}

export interface BalanceResult {
  description: string;
  figures: (Figure & { isWithinLimit: boolean })[];
}

const MAIN_CONFLICT_WEIGHT_RANGE = 3;
const SIGNS = [-1, 1];
const POLE_NAMES: Record<Axis, [negative: string, positive: string]> = {
  pragIdeal: ['Pragmatism', 'Idealism'],
  indColl: ['Individual', 'Collective'],
  truthMercy: ['Truth', 'Mercy'],
};

/** A catalog outside these limits gives most players the same profile. */
export function measureBalance(dilemmas: Dilemma[], tags: Tag[]): BalanceResult[] {
  return [
    applyLimit(
      'Dilemmas that use an axis with only one sign (none allowed)',
      countOneSidedDilemmas(dilemmas),
      (count) => count === 0,
    ),
    applyLimit(
      'Percentage of dilemmas in which an axis is the main conflict (at least 30)',
      measureMainConflicts(dilemmas),
      (percentage) => percentage >= 30,
    ),
    applyLimit(
      'Expected score of random answers (within ±3)',
      measureRandomScores(dilemmas),
      (score) => Math.abs(score) <= 3,
    ),
    applyLimit(
      'Score of always choosing the first or the last option (within ±6)',
      [...measureIndexScores(dilemmas, 0, 'first'), ...measureIndexScores(dilemmas, -1, 'last')],
      (score) => Math.abs(score) <= 6,
    ),
    applyLimit(
      'Correlation between axes over all options (within ±0.14)',
      measureCorrelations(dilemmas.flatMap((dilemma) => dilemma.options)),
      (correlation) => Math.abs(correlation) <= 0.14,
    ),
    applyLimit(
      'Lowest axis score of always choosing the best-fitting option (at least 20)',
      measureReachableScores(dilemmas),
      (score) => score >= 20,
    ),
    applyLimit(
      'Titles tagged toward each pole (at least 12)',
      countTagsByPole(tags),
      (count) => count >= 12,
    ),
    applyLimit(
      "Percentage of dilemmas with the character's choice at each option index (at most 45)",
      measureCharacterChoices(dilemmas),
      (percentage) => percentage <= 45,
    ),
  ];
}

export function findOneSidedAxes({ options }: Dilemma): Axis[] {
  return AXES.filter((axis) => {
    const weights = getWeights(options, axis);
    return weights.some((weight) => weight > 0) !== weights.some((weight) => weight < 0);
  });
}

function applyLimit(
  description: string,
  figures: Figure[],
  isWithinLimit: (value: number) => boolean,
): BalanceResult {
  return {
    description,
    figures: figures.map((figure) => ({ ...figure, isWithinLimit: isWithinLimit(figure.value) })),
  };
}

function countOneSidedDilemmas(dilemmas: Dilemma[]): Figure[] {
  return AXES.map((axis) => ({
    label: axis,
    value: dilemmas.filter((dilemma) => findOneSidedAxes(dilemma).includes(axis)).length,
  }));
}

function measureMainConflicts(dilemmas: Dilemma[]): Figure[] {
  return AXES.map((axis) => ({
    label: axis,
    value: calculatePercentage(dilemmas, ({ options }) => {
      const weights = getWeights(options, axis);
      return Math.max(...weights) - Math.min(...weights) >= MAIN_CONFLICT_WEIGHT_RANGE;
    }),
  }));
}

function measureRandomScores(dilemmas: Dilemma[]): Figure[] {
  return AXES.map((axis) => ({
    label: axis,
    value: calculateScore(dilemmas.map(({ options }) => calculateMean(getWeights(options, axis)))),
  }));
}

function measureIndexScores(dilemmas: Dilemma[], optionIndex: number, label: string): Figure[] {
  const chosenOptions = dilemmas.flatMap(({ options }) => options.at(optionIndex) ?? []);
  return AXES.map((axis) => ({
    label: `${label}, ${axis}`,
    value: calculateScore(getWeights(chosenOptions, axis)),
  }));
}

function measureCorrelations(options: Option[]): Figure[] {
  const calculateCovariance = (first: Axis, second: Axis) =>
    calculateMean(options.map(({ weights }) => weights[first] * weights[second])) -
    calculateMean(getWeights(options, first)) * calculateMean(getWeights(options, second));

  return AXES.flatMap((first, index) =>
    AXES.slice(index + 1).map((second) => {
      const divisor = Math.sqrt(
        calculateCovariance(first, first) * calculateCovariance(second, second),
      );
      const value = divisor === 0 ? 0 : calculateCovariance(first, second) / divisor;
      return { label: `${first}, ${second}`, value };
    }),
  );
}

function measureReachableScores(dilemmas: Dilemma[]): Figure[] {
  const signCombinations = SIGNS.flatMap((pragIdeal) =>
    SIGNS.flatMap((indColl) => SIGNS.map((truthMercy) => ({ pragIdeal, indColl, truthMercy }))),
  );
  return signCombinations.map((signs) => {
    const bestOptions = dilemmas.map(({ options }) => findBestFittingOptions(options, signs));
    // Options that fit equally well are equally likely, so each dilemma contributes their mean.
    const scores = AXES.map((axis) => {
      const weights = bestOptions.map((options) => calculateMean(getWeights(options, axis)));
      return signs[axis] * calculateScore(weights);
    });
    const label = AXES.map((axis) => getPoleName(axis, signs[axis])).join(', ');
    return { label, value: Math.min(...scores) };
  });
}

function findBestFittingOptions(options: Option[], signs: Signs): Option[] {
  const calculateFit = ({ weights }: Option) =>
    AXES.reduce((sum, axis) => sum + signs[axis] * weights[axis], 0);
  const maxFit = Math.max(...options.map(calculateFit));
  return options.filter((option) => calculateFit(option) === maxFit);
}

function countTagsByPole(tags: Tag[]): Figure[] {
  return AXES.flatMap((axis) =>
    SIGNS.map((sign) => ({
      label: getPoleName(axis, sign),
      value: tags.filter((tag) => tag.axis === axis && tag.direction === sign).length,
    })),
  );
}

function measureCharacterChoices(dilemmas: Dilemma[]): Figure[] {
  return Array.from({ length: INTEGER_RANGES.optionCount.max }, (_, index) => ({
    label: `index ${index}`,
    value: calculatePercentage(
      dilemmas,
      ({ options }) => options[index]?.isCharacterChoice ?? false,
    ),
  }));
}

function getPoleName(axis: Axis, sign: number): string {
  return POLE_NAMES[axis][sign < 0 ? 0 : 1];
}

function getWeights(options: Option[], axis: Axis): number[] {
  return options.map((option) => option.weights[axis]);
}

function calculateScore(weights: number[]): number {
  return (100 * calculateMean(weights)) / INTEGER_RANGES.weight.max;
}

function calculatePercentage(dilemmas: Dilemma[], isCounted: (dilemma: Dilemma) => boolean) {
  return calculateMean(dilemmas.map((dilemma) => (isCounted(dilemma) ? 100 : 0)));
}

function calculateMean(values: number[]): number {
  return values.length === 0 ? 0 : values.reduce((sum, value) => sum + value) / values.length;
}

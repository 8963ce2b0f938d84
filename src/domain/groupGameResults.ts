import { listLeanings } from './archetypes';
import { AXES, mapAxes, type AxisValues, type Pole } from './axes';
import { findOption } from './catalog';
import type { GroupGame, Round } from './groupGame';
import { calculateProfile } from './profile';

/** Returns every item that has the highest score, and no item when that score is 0. */
function findMaxima<Item>(items: readonly Item[], getScore: (item: Item) => number) {
  const maxScore = Math.max(0, ...items.map(getScore));
  const maxima = maxScore === 0 ? [] : items.filter((item) => getScore(item) === maxScore);
  return { maxima, maxScore };
}

function countPairs(playerCount: number): number {
  return (playerCount * (playerCount - 1)) / 2;
}

export function listVoterIndexes({ optionIds }: Round, optionId: string): number[] {
  return optionIds.flatMap((chosenId, playerIndex) => (chosenId === optionId ? playerIndex : []));
}

/** Returns the player indexes of each chosen option, largest group first. */
export function groupPlayersByOption(round: Round): number[][] {
  return [...new Set(round.optionIds)]
    .map((optionId) => listVoterIndexes(round, optionId))
    .sort((left, right) => right.length - left.length);
}

function countAgreeingPairs(round: Round): number {
  return groupPlayersByOption(round).reduce((sum, group) => sum + countPairs(group.length), 0);
}

export function classifyRound(round: Round) {
  const playerCount = round.optionIds.length;
  const largestGroupSize = Math.max(...groupPlayersByOption(round).map((group) => group.length));
  const { characterOptionId } = round.dilemma;

  if (playerCount === 2) return largestGroupSize === 2 ? 'pairAgrees' : 'pairDisagrees';
  if (largestGroupSize === playerCount) {
    const isAgainstCharacter =
      characterOptionId !== null && !round.optionIds.includes(characterOptionId);
    return isAgainstCharacter ? 'unanimousAgainstCharacter' : 'unanimous';
  }
  if (largestGroupSize === playerCount - 1) return 'oneAgainstAll';
  if (largestGroupSize === 1) return 'allDifferent';
  return largestGroupSize > playerCount / 2 ? 'majority' : 'split';
}

/** Returns how often two players made the same choice, over all pairs and rounds, from 0 to 100. */
export function calculateAgreementPercentage({ playerNames, rounds }: GroupGame): number {
  const agreeingPairCount = rounds.reduce((sum, round) => sum + countAgreeingPairs(round), 0);
  return Math.round((100 * agreeingPairCount) / (countPairs(playerNames.length) * rounds.length));
}

export function classifyAgreement(percentage: number) {
  if (percentage === 100) return 'full';
  if (percentage === 0) return 'none';
  return percentage >= 50 ? 'high' : 'low';
}

/**
 * Returns the groups of players who share the most choices. Tied pairs that share the same choices
 * merge into one group, so any two members of a group match in exactly `matchCount` rounds.
 */
export function findMostSimilarPlayers({ playerNames, rounds }: GroupGame) {
  const playerIndexes = [...playerNames.keys()];
  const pairs = playerIndexes.flatMap((firstIndex) =>
    playerIndexes.slice(firstIndex + 1).map((secondIndex) => ({
      members: [firstIndex, secondIndex],
      sharedOptionIds: rounds
        .filter(({ optionIds }) => optionIds[firstIndex] === optionIds[secondIndex])
        .map(({ optionIds }) => optionIds[firstIndex]),
    })),
  );
  const { maxima, maxScore } = findMaxima(pairs, (pair) => pair.sharedOptionIds.length);

  const groupsByChoices = new Map<string, number[]>();
  for (const { members, sharedOptionIds } of maxima) {
    const key = sharedOptionIds.join();
    groupsByChoices.set(key, [...new Set([...(groupsByChoices.get(key) ?? []), ...members])]);
  }
  return { groups: [...groupsByChoices.values()], matchCount: maxScore };
}

/** An outlier is the only voter for an option in a round where some other players agree. */
function listOutlierIndexes(round: Round): number[] {
  if (countAgreeingPairs(round) === 0) return [];
  return groupPlayersByOption(round).flatMap((group) => (group.length === 1 ? group : []));
}

/** Returns the players who were outliers in the most rounds. */
export function findTopOutliers({ playerNames, rounds }: GroupGame) {
  const outlierIndexes = rounds.flatMap(listOutlierIndexes);
  const { maxima, maxScore } = findMaxima(
    [...playerNames.keys()],
    (playerIndex) => outlierIndexes.filter((index) => index === playerIndex).length,
  );
  return { playerIndexes: maxima, roundCount: maxScore };
}

/** Returns the rounds in which the most pairs of players disagreed. */
export function findMostDivisiveRounds({ rounds }: GroupGame): Round[] {
  return findMaxima(
    rounds,
    (round) => countPairs(round.optionIds.length) - countAgreeingPairs(round),
  ).maxima;
}

export function calculatePlayerScores({ rounds }: GroupGame, playerIndex: number): AxisValues {
  const chosenOptions = rounds.flatMap(
    ({ dilemma, optionIds }) => findOption(dilemma, optionIds[playerIndex]) ?? [],
  );
  return calculateProfile(chosenOptions).scores;
}

/** Returns several poles when axes tie, and none when no axis is strong enough for a leaning. */
export function listStrongestLeanings(scores: AxisValues): Pole[] {
  const { maxima } = findMaxima(AXES, (axis) => Math.abs(scores[axis]));
  return listLeanings(mapAxes((axis) => (maxima.includes(axis) ? scores[axis] : 0)));
}

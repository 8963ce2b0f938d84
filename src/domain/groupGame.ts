import type { Dilemma, Title } from './catalog';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 8;
/** In UTF-16 code units, as a text input counts them. */
export const MAX_PLAYER_NAME_LENGTH = 24;

export interface Round {
  dilemma: Dilemma;
  /** The confirmed choices, indexed by player. Players choose in index order. */
  optionIds: string[];
}

/** Holds its own copy of the title and the dilemmas, so a catalog change cannot affect it. */
export interface GroupGame {
  title: Title;
  /** An omitted name is an empty string. */
  playerNames: string[];
  rounds: Round[];
  /** Equals `rounds.length` once the game is finished. */
  roundIndex: number;
  /** The player whose answers were saved to the owner's profile. */
  savedPlayerIndex: number | null;
}

export function isGameFinished({ rounds, roundIndex }: GroupGame): boolean {
  return roundIndex >= rounds.length;
}

export function normalizePlayerName(name: string): string {
  return (
    name
      .replace(/[\s\u200B]+/g, ' ')
      .trimStart()
      .slice(0, MAX_PLAYER_NAME_LENGTH)
      // Truncation can leave the high surrogate of an emoji.
      .replace(/[\uD800-\uDBFF]$/, '')
      .trimEnd()
  );
}

/** Replaces each blank name with a default, and appends the player's number to duplicates. */
export function listDisplayNames(
  playerNames: readonly string[],
  getDefaultName: (playerNumber: number) => string,
): string[] {
  const names = playerNames.map((name, index) => name || getDefaultName(index + 1));
  return names.map((name, index) => {
    const isDuplicate =
      names.filter((otherName) => otherName.toLowerCase() === name.toLowerCase()).length > 1;
    return isDuplicate ? `${name} (${index + 1})` : name;
  });
}

/** Returns the seasons that have a dilemma, in ascending order. */
export function listSeasonNumbers(dilemmas: readonly Dilemma[]): number[] {
  const seasonNumbers = new Set(dilemmas.flatMap(({ seasonNumber }) => seasonNumber ?? []));
  return [...seasonNumbers].sort((left, right) => left - right);
}

/**
 * Returns the dilemmas up to `maxSeasonNumber`, or all of them when it is null. A spoiler without
 * a season can belong to any season, so only the last season includes it.
 */
export function filterDilemmasBySeason(
  dilemmas: Dilemma[],
  maxSeasonNumber: number | null,
): Dilemma[] {
  if (maxSeasonNumber === null || maxSeasonNumber === listSeasonNumbers(dilemmas).at(-1)) {
    return dilemmas;
  }
  return dilemmas.filter(({ seasonNumber, spoiler }) =>
    seasonNumber === null ? !spoiler : seasonNumber <= maxSeasonNumber,
  );
}

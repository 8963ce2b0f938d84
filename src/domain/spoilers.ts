import type { Dilemma } from './catalog';

export type SpoilerScope = Pick<Dilemma, 'titleId' | 'seasonNumber'>;

/** A confirmation covers one season only: the seasons of an anthology are watched in any order. */
export function getSpoilerKey({ titleId, seasonNumber }: SpoilerScope): string {
  return seasonNumber === null ? titleId : `${titleId}:${seasonNumber}`;
}

export function isSpoilerCovered(
  dilemma: SpoilerScope & Pick<Dilemma, 'spoiler'>,
  confirmedKeys: readonly string[],
): boolean {
  return dilemma.spoiler && !confirmedKeys.includes(getSpoilerKey(dilemma));
}

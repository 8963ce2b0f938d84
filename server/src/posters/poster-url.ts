export const POSTER_SIZES = ['large', 'grid'] as const;
export type PosterSize = (typeof POSTER_SIZES)[number];

/** Relative, so that the app loads it from whichever endpoint is active. */
export function getPosterUrl(posterId: string, size: PosterSize): string {
  return `/posters/${posterId}/${size}.webp`;
}

import { z } from 'zod';
import type { TitlePosition } from './repositories/titles.repository.js';

interface CatalogCursor {
  /** Names the revision up to which the client has all concepts and deletions. */
  token: string;
  /** The last title of an unfinished sync. Without it, the client has all titles up to `token`. */
  lastTitle?: Required<TitlePosition>;
}

const SEPARATOR = '_';

const cursorSchema = z.union([
  z.tuple([z.guid()]).transform(([token]) => ({ token })),
  z
    .tuple([z.guid(), z.coerce.number().int(), z.guid()])
    .transform(([token, revision, id]) => ({ token, lastTitle: { revision, id } })),
]);

export function formatCursor({ token, lastTitle }: CatalogCursor): string {
  return lastTitle ? [token, lastTitle.revision, lastTitle.id].join(SEPARATOR) : token;
}

export function parseCursor(text: string): CatalogCursor | undefined {
  return cursorSchema.safeParse(text.split(SEPARATOR)).data;
}

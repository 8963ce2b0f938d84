import { randomBytes } from 'node:crypto';

const MAX_PREFIX_LENGTH = 40;

/** The words of `text` make an export readable; the random suffix makes the slug unique. */
export function generateSlug(text = ''): string {
  const words =
    text
      .slice(0, MAX_PREFIX_LENGTH)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, randomBytes(5).toString('hex')].join('-');
}

import { isDeepStrictEqual } from 'node:util';
import { isStatusChangeAllowed, isVersionStale } from '../../../server/src/catalog/content.rules';
import type { Schemas } from '../../../src/services/api/types';
import type { Database } from '../database';
import { HttpError } from '../router';

export const FIRST_VERSION = 1;

type VersionedContent = Pick<Schemas['CuratorTitle'], 'status' | 'version' | 'updatedAt'>;

export function assertNoFieldErrors(fieldErrors: Schemas['FieldError'][]): void {
  if (fieldErrors.length > 0) throw new HttpError('validationFailed', fieldErrors);
}

/** A save without changes succeeds at any version, and a change of status alone keeps it. */
export function mergeChanges<Content extends VersionedContent>(
  stored: Content,
  changes: Partial<NoInfer<Content>>,
  expectedVersion: number | undefined,
): Content {
  const next = { ...stored, ...changes };
  if (isDeepStrictEqual(next, stored)) return stored;
  if (isVersionStale(stored.version, expectedVersion)) throw new HttpError('staleVersion');
  if (!isStatusChangeAllowed(stored.status, next.status)) {
    throw new HttpError('validationFailed', [{ field: 'status', code: 'invalidStatusChange' }]);
  }
  const isEdited = !isDeepStrictEqual({ ...next, status: stored.status }, stored);
  const version = stored.version + (isEdited ? 1 : 0);
  return { ...next, version, updatedAt: new Date().toISOString() };
}

/** Counts the votes of the dilemma with `id`, or of all dilemmas of the title with `id`. */
export function countVotes({ users, dilemmas }: Database, id: string): number {
  return [...users.values()]
    .flatMap(({ votes }) => [...votes.values()])
    .filter(({ optionId }) => optionId !== null)
    .filter(({ dilemmaId }) => dilemmaId === id || dilemmas.get(dilemmaId)?.titleId === id).length;
}

import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../errors/api-error.js';
import {
  type ContentFieldError,
  type ContentStatus,
  isStatusChangeAllowed,
  isVersionStale,
} from '../content.rules.js';

export const FIRST_VERSION = 1;

interface VersionedContent {
  status: ContentStatus;
  version: number;
  updatedAt: Date;
}

export function hasChanges<Content>(stored: Content, changes: Partial<NoInfer<Content>>): boolean {
  return !isDeepStrictEqual({ ...stored, ...changes }, stored);
}

/**
 * Returns the next state of a title or dilemma. A change of status alone keeps the version, so
 * that publishing does not make an open form stale.
 */
export function mergeChanges<Content extends VersionedContent>(
  stored: Content,
  changes: Partial<NoInfer<Content>>,
  expectedVersion?: number,
): Content {
  if (isVersionStale(stored.version, expectedVersion)) {
    const message = `version is ${String(expectedVersion)}, but the stored version is ${stored.version}.`;
    throw new ApiError('staleVersion', message);
  }
  const next = { ...stored, ...changes };
  if (!isStatusChangeAllowed(stored.status, next.status)) {
    const message = `status cannot change from ${stored.status} to ${next.status}.`;
    throw createFieldError('status', 'invalidStatusChange', message);
  }
  const isEdited = hasChanges(stored, { ...changes, status: stored.status });
  return { ...next, version: stored.version + (isEdited ? 1 : 0), updatedAt: new Date() };
}

export function assertComplete(missingFields: ContentFieldError[]): void {
  if (missingFields.length === 0) return;
  const fieldNames = missingFields.map(({ field }) => field).join(', ');
  const message = `Fields required unless status is draft: ${fieldNames}.`;
  throw new ApiError('validationFailed', message, missingFields);
}

export function createFieldError(field: string, code: string, message: string): ApiError {
  return new ApiError('validationFailed', message, [{ field, code }]);
}

import { createFieldError } from '../catalog/editing/content-changes.js';
import { findDilemma } from '../catalog/repositories/dilemmas.repository.js';
import { hasConcept } from '../catalog/repositories/concepts.repository.js';
import { isIdDeleted } from '../catalog/repositories/revisions.repository.js';
import { findTitle } from '../catalog/repositories/titles.repository.js';
import type { Database } from '../database/database.js';

/** `deletedIds` does not state the kind of content, so an id must be unique across all kinds. */
export async function assertIdUnused(database: Database, id: string): Promise<void> {
  for (const findUsage of [isIdDeleted, findTitle, findDilemma, hasConcept]) {
    if (await findUsage(database, id)) {
      throw createFieldError('id', 'duplicate', `id ${id} belongs to other or deleted content.`);
    }
  }
}

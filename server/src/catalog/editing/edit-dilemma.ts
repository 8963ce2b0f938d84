import { ApiError } from '../../errors/api-error.js';
import {
  findMissingDilemmaFields,
  findMissingTitleFields,
  isOptionSetChanged,
} from '../content.rules.js';
import { hasConcept } from '../repositories/concepts.repository.js';
import {
  deleteDilemmaRow,
  type Dilemma,
  lockAndCountVotes,
  upsertDilemma,
} from '../repositories/dilemmas.repository.js';
import { findTitle } from '../repositories/titles.repository.js';
import type { CatalogEdit } from './catalog-edit.js';
import {
  assertComplete,
  createFieldError,
  FIRST_VERSION,
  hasChanges,
  mergeChanges,
} from './content-changes.js';
import { updateTitle } from './edit-title.js';

const DILEMMA_DEFAULTS = {
  status: 'draft',
  order: 0,
  spoiler: true,
  seasonNumber: null,
  setupEn: '',
  setupRu: '',
  headingEn: '',
  headingRu: '',
  characterNameEn: '',
  characterNameRu: '',
  outcomeEn: '',
  outcomeRu: '',
  discussionQuestionEn: '',
  discussionQuestionRu: '',
  characterOptionId: null,
  conceptId: null,
  options: [],
} satisfies Partial<Dilemma>;

export type DilemmaChanges = Partial<Pick<Dilemma, keyof typeof DILEMMA_DEFAULTS>>;

export async function createDilemma(
  edit: CatalogEdit,
  identity: Pick<Dilemma, 'id' | 'titleId' | 'slug'>,
  changes: DilemmaChanges,
): Promise<void> {
  const metadata = { version: FIRST_VERSION, updatedAt: new Date() };
  await saveDilemma(edit, { ...DILEMMA_DEFAULTS, ...changes, ...identity, ...metadata });
}

/** A save without changes succeeds at any `expectedVersion`, so a request can be repeated. */
export async function updateDilemma(
  edit: CatalogEdit,
  stored: Dilemma,
  changes: DilemmaChanges,
  expectedVersion?: number,
): Promise<void> {
  if (!hasChanges(stored, changes)) return;
  const next = mergeChanges(stored, changes, expectedVersion);
  if (isOptionSetChanged(stored.options, next.options)) {
    const voteCount = await lockAndCountVotes(edit.transaction, { id: stored.id });
    if (voteCount > 0) {
      const message = `Options of a dilemma with votes cannot be added or removed; voteCount is ${voteCount}.`;
      throw new ApiError('optionsLocked', message, [{ field: 'options', code: 'optionsLocked' }]);
    }
  }
  await saveDilemma(edit, next);
}

export async function deleteDilemma(edit: CatalogEdit, dilemma: Dilemma): Promise<void> {
  const voteCount = await lockAndCountVotes(edit.transaction, { id: dilemma.id });
  if (voteCount > 0) {
    const message = `A dilemma with votes cannot be deleted; voteCount is ${voteCount}.`;
    throw new ApiError('dilemmaHasVotes', message);
  }
  await deleteDilemmaRow(edit.transaction, dilemma.id);
  await edit.markDeleted(dilemma);
  await edit.markTitleChanged(dilemma.titleId);
}

async function saveDilemma(edit: CatalogEdit, dilemma: Dilemma): Promise<void> {
  const { titleId, conceptId } = dilemma;
  const title = await findTitle(edit.transaction, titleId);
  if (!title) throw createFieldError('titleId', 'invalid', `No title has id ${titleId}.`);
  if (conceptId !== null && !(await hasConcept(edit.transaction, conceptId))) {
    throw createFieldError('conceptId', 'invalid', `No concept has id ${conceptId}.`);
  }
  if (dilemma.status !== 'draft') {
    assertComplete([
      ...findMissingDilemmaFields(dilemma),
      ...findMissingTitleFields(title, 'title.'),
    ]);
    if (title.status === 'draft') await updateTitle(edit, title, { status: 'published' });
  }
  await upsertDilemma(edit.transaction, dilemma);
  await edit.markTitleChanged(titleId);
}

import { ApiError } from '../../errors/api-error.js';
import {
  deleteUnusedPosters,
  type Poster,
  upsertPoster,
} from '../../posters/posters.repository.js';
import { findMissingTitleFields } from '../content.rules.js';
import { listDilemmas, lockAndCountVotes } from '../repositories/dilemmas.repository.js';
import {
  deleteTitleRow,
  setTitlePosterId,
  type Title,
  upsertTitle,
} from '../repositories/titles.repository.js';
import type { CatalogEdit } from './catalog-edit.js';
import { assertComplete, FIRST_VERSION, hasChanges, mergeChanges } from './content-changes.js';

const TITLE_DEFAULTS = {
  status: 'draft',
  type: 'film',
  nameEn: '',
  nameRu: '',
  year: null,
  synopsisEn: '',
  synopsisRu: '',
  isPsychologyThemed: false,
  tags: [],
} satisfies Partial<Title>;

type TitleChanges = Partial<Pick<Title, keyof typeof TITLE_DEFAULTS>>;

export async function createTitle(
  edit: CatalogEdit,
  identity: Pick<Title, 'id' | 'slug' | 'createdBy'>,
  changes: TitleChanges,
): Promise<void> {
  const metadata = { version: FIRST_VERSION, updatedAt: new Date(), posterId: null, poster: null };
  await saveTitle(edit, { ...TITLE_DEFAULTS, ...changes, ...identity, ...metadata });
}

/** A save without changes succeeds at any `expectedVersion`, so a request can be repeated. */
export async function updateTitle(
  edit: CatalogEdit,
  stored: Title,
  changes: TitleChanges,
  expectedVersion?: number,
): Promise<void> {
  if (!hasChanges(stored, changes)) return;
  await saveTitle(edit, mergeChanges(stored, changes, expectedVersion));
}

export async function setTitlePoster(edit: CatalogEdit, titleId: string, poster: Poster | null) {
  if (poster) await upsertPoster(edit.transaction, poster);
  await setTitlePosterId(edit.transaction, titleId, poster?.id ?? null);
  await deleteUnusedPosters(edit.transaction);
  await edit.markTitleChanged(titleId);
}

export async function deleteTitle(edit: CatalogEdit, title: Title): Promise<void> {
  const voteCount = await lockAndCountVotes(edit.transaction, { titleId: title.id });
  if (voteCount > 0) {
    const message = `A title with votes cannot be deleted; voteCount is ${voteCount}.`;
    throw new ApiError('titleHasVotes', message);
  }
  for (const dilemma of await listDilemmas(edit.transaction, { titleId: title.id })) {
    await edit.markDeleted(dilemma);
  }
  await edit.markDeleted(title);
  await deleteTitleRow(edit.transaction, title.id);
  await deleteUnusedPosters(edit.transaction);
}

async function saveTitle(edit: CatalogEdit, title: Omit<Title, 'revision'>): Promise<void> {
  if (title.status !== 'draft') assertComplete(findMissingTitleFields(title));
  await upsertTitle(edit.transaction, { ...title, revision: await edit.allocateRevision() });
}

import { findMissingTitleFields, sortTags } from '../../../server/src/catalog/content.rules';
import type { Schemas } from '../../../src/services/api/types';
import { createId, deleteContent, saveContent, type Database, type TitleRow } from '../database';
import { HttpError } from '../router';
import { assertNoFieldErrors, countVotes, FIRST_VERSION, mergeChanges } from './contentChanges';

type CuratorTitle = Schemas['CuratorTitle'];

const POSTER_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_POSTER_BYTES = 10 * 1024 * 1024;

const TITLE_DEFAULTS: Omit<CuratorTitle, 'id' | 'updatedAt'> = {
  status: 'draft',
  type: 'film',
  nameEn: '',
  nameRu: '',
  year: null,
  synopsisEn: '',
  synopsisRu: '',
  isPsychologyThemed: false,
  posterUrl: null,
  posterGridUrl: null,
  posterThumbhash: null,
  tags: [],
  version: FIRST_VERSION,
  voteCount: 0,
  missingFields: [],
};

export function findTitleRow(database: Database, id: string): TitleRow | undefined {
  return database.titles.get(id) ?? database.draftTitles.get(id);
}

export function getTitle(database: Database, id: string): CuratorTitle {
  const row = findTitleRow(database, id);
  if (!row) throw new HttpError('notFound');
  const tags = database.tags
    .filter(({ titleId }) => titleId === id)
    .map(({ axis, direction, strength }): Schemas['TitleTag'] => ({
      axis,
      direction: direction < 0 ? -1 : 1,
      strength,
    }));
  return {
    ...row,
    tags: sortTags(tags),
    version: database.titleVersions.get(id) ?? FIRST_VERSION,
    voteCount: countVotes(database, id),
    missingFields: findMissingTitleFields(row),
  };
}

export function listTitles(database: Database): CuratorTitle[] {
  return [...database.titles.keys(), ...database.draftTitles.keys()]
    .map((id) => getTitle(database, id))
    .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt));
}

function storeTitle(database: Database, title: CuratorTitle) {
  const { tags, version, voteCount, missingFields, ...row } = title;
  const { id, status, year } = row;
  if (status !== 'draft') assertNoFieldErrors(findMissingTitleFields(row));

  database.titleVersions.set(id, version);
  database.tags = [
    ...database.tags.filter(({ titleId }) => titleId !== id),
    ...tags.map((tag) => ({ ...tag, titleId: id })),
  ];
  if (status === 'draft' || year === null) {
    database.draftTitles.set(id, row);
  } else {
    database.draftTitles.delete(id);
    saveContent(database, { titles: [{ ...row, status, year }] });
  }
  return getTitle(database, id);
}

export function updateTitle(
  database: Database,
  id: string,
  { version, ...changes }: Schemas['UpdateTitleRequest'],
): CuratorTitle {
  return storeTitle(database, mergeChanges(getTitle(database, id), changes, version));
}

export function createTitle(
  database: Database,
  request: Schemas['CreateTitleRequest'],
): CuratorTitle {
  const { id = createId(database, 'created-title'), ...fields } = request;
  if (findTitleRow(database, id)) {
    return updateTitle(database, id, { ...fields, version: FIRST_VERSION });
  }
  const updatedAt = new Date().toISOString();
  return storeTitle(database, { ...TITLE_DEFAULTS, ...fields, id, updatedAt });
}

/** Trusts the declared type of `file`, where the real server reads the bytes. Null removes the poster. */
export function setPoster(database: Database, id: string, file: Blob | null): CuratorTitle {
  if (file && file.size > MAX_POSTER_BYTES) throw new HttpError('posterTooLarge');
  if (file && !POSTER_MIME_TYPES.includes(file.type)) throw new HttpError('posterInvalid');
  const posterUrl = file && `/posters/${createId(database, 'poster')}`;
  return storeTitle(database, { ...getTitle(database, id), posterUrl, posterGridUrl: posterUrl });
}

export function deleteTitle(database: Database, id: string): void {
  if (getTitle(database, id).voteCount > 0) throw new HttpError('titleHasVotes');
  for (const dilemma of database.draftDilemmas.values()) {
    if (dilemma.titleId === id) database.draftDilemmas.delete(dilemma.id);
  }
  if (!database.draftTitles.delete(id)) deleteContent(database, id);
}

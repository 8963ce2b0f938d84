import {
  findMissingDilemmaFields,
  findMissingTitleFields,
  getNextOrder,
  isOptionSetChanged,
} from '../../../server/src/catalog/content.rules';
import type { Schemas } from '../../../src/services/api/types';
import { buildDilemma } from '../../testing/builders';
import { createId, deleteContent, saveContent, type Database, type DilemmaRow } from '../database';
import { HttpError } from '../router';
import { assertNoFieldErrors, countVotes, FIRST_VERSION, mergeChanges } from './contentChanges';
import { findTitleRow, updateTitle } from './titles';

type CuratorDilemma = Schemas['CuratorDilemma'];
type DilemmaFields = Omit<Schemas['UpdateDilemmaRequest'], 'version'>;

function findDilemmaRow(database: Database, id: string): DilemmaRow | undefined {
  return database.dilemmas.get(id) ?? database.draftDilemmas.get(id);
}

export function getDilemma(database: Database, id: string): CuratorDilemma {
  const row = findDilemmaRow(database, id);
  if (!row) throw new HttpError('notFound');
  const missingFields = findMissingDilemmaFields(row);
  return { ...row, voteCount: countVotes(database, id), missingFields };
}

export function listDilemmas(database: Database, titleId?: string): CuratorDilemma[] {
  return [...database.dilemmas.keys(), ...database.draftDilemmas.keys()]
    .map((id) => getDilemma(database, id))
    .filter((dilemma) => titleId === undefined || dilemma.titleId === titleId)
    .sort((left, right) => left.order - right.order);
}

/** An input is a stored option if it has that option's id or, failing that, its exact text. */
function identifyOptions(database: Database, inputs: Schemas['OptionInput'][], stored: DilemmaRow) {
  const unmatchedOptions = new Set(
    stored.options.filter((option) => !inputs.some(({ id }) => id === option.id)),
  );
  return inputs.map((input, order) => {
    const match =
      stored.options.find(({ id }) => id === input.id) ??
      [...unmatchedOptions].find(
        (option) => option.textEn === input.textEn && option.textRu === input.textRu,
      );
    if (match) unmatchedOptions.delete(match);
    return { ...input, order, id: match?.id ?? createId(database, 'created-option') };
  });
}

function toChanges(database: Database, request: DilemmaFields, stored: DilemmaRow) {
  const inputs = request.options ?? stored.options;
  const {
    characterOptionId = stored.characterOptionId,
    characterOptionIndex = inputs.findIndex(({ id }) => id === characterOptionId),
    ...fields
  } = request;
  const options = identifyOptions(database, inputs, stored);
  return { ...fields, options, characterOptionId: options[characterOptionIndex ?? -1]?.id ?? null };
}

function storeDilemma(database: Database, row: DilemmaRow) {
  const { id, status, titleId, conceptId } = row;
  const title = findTitleRow(database, titleId);
  if (!title) throw new HttpError('validationFailed', [{ field: 'titleId', code: 'invalid' }]);
  if (conceptId !== null && !database.concepts.has(conceptId)) {
    throw new HttpError('validationFailed', [{ field: 'conceptId', code: 'invalid' }]);
  }
  if (status === 'draft') {
    database.draftDilemmas.set(id, row);
  } else {
    assertNoFieldErrors([
      ...findMissingDilemmaFields(row),
      ...findMissingTitleFields(title, 'title.'),
    ]);
    if (title.status === 'draft') updateTitle(database, titleId, { status: 'published' });
    database.draftDilemmas.delete(id);
    saveContent(database, { dilemmas: [{ ...row, status }] });
  }
  return getDilemma(database, id);
}

export function updateDilemma(
  database: Database,
  id: string,
  { version, ...fields }: Schemas['UpdateDilemmaRequest'],
): CuratorDilemma {
  const { voteCount, missingFields, ...stored } = getDilemma(database, id);
  const next = mergeChanges(stored, toChanges(database, fields, stored), version);
  if (voteCount > 0 && isOptionSetChanged(stored.options, next.options)) {
    throw new HttpError('optionsLocked', [{ field: 'options', code: 'optionsLocked' }]);
  }
  return storeDilemma(database, next);
}

export function createDilemma(
  database: Database,
  request: Schemas['CreateDilemmaRequest'],
): CuratorDilemma {
  const { id = createId(database, 'created-dilemma'), ...fields } = request;
  if (findDilemmaRow(database, id)) {
    return updateDilemma(database, id, { ...fields, version: FIRST_VERSION });
  }
  const defaults: DilemmaRow = {
    ...buildDilemma({ id, spoiler: true, setupEn: '', setupRu: '', options: [] }),
    status: 'draft',
    order: getNextOrder(listDilemmas(database, fields.titleId)),
    updatedAt: new Date().toISOString(),
  };
  return storeDilemma(database, { ...defaults, ...toChanges(database, fields, defaults) });
}

export function deleteDilemma(database: Database, id: string): void {
  if (getDilemma(database, id).voteCount > 0) throw new HttpError('dilemmaHasVotes');
  if (!database.draftDilemmas.delete(id)) deleteContent(database, id);
}

import type { Schemas } from '../../../src/services/api/types';
import {
  createDilemma,
  deleteDilemma,
  getDilemma,
  listDilemmas,
  updateDilemma,
} from '../curator/dilemmas';
import {
  createTitle,
  deleteTitle,
  getTitle,
  listTitles,
  setPoster,
  updateTitle,
} from '../curator/titles';
import { defineRoute, HttpError, type Route } from '../router';

function requireCurator(route: Route): Route {
  return {
    ...route,
    handleRequest(context) {
      if (!context.getUser().isCurator) throw new HttpError('forbidden');
      return route.handleRequest(context);
    },
  };
}

function readUploadedFile(body: FormData) {
  const file = body.get('file');
  if (file === null || typeof file === 'string') {
    throw new HttpError('validationFailed', [{ field: 'file', code: 'required' }]);
  }
  return file;
}

const titleRoutes = [
  defineRoute('GET /curator/titles', ({ database }) => listTitles(database)),
  defineRoute('GET /curator/titles/{id}', ({ database, pathId }) => getTitle(database, pathId)),
  defineRoute<Schemas['CuratorTitle'], Schemas['CreateTitleRequest']>(
    'POST /curator/titles',
    ({ database, body }) => createTitle(database, body),
    201,
  ),
  defineRoute<Schemas['CuratorTitle'], Schemas['UpdateTitleRequest']>(
    'PUT /curator/titles/{id}',
    ({ database, pathId, body }) => updateTitle(database, pathId, body),
  ),
  defineRoute<Schemas['CuratorTitle'], FormData>(
    'PUT /curator/titles/{id}/poster',
    ({ database, pathId, body }) => setPoster(database, pathId, readUploadedFile(body)),
  ),
  defineRoute('DELETE /curator/titles/{id}/poster', ({ database, pathId }) =>
    setPoster(database, pathId, null),
  ),
  defineRoute('POST /curator/titles/{id}/publish', ({ database, pathId }) =>
    updateTitle(database, pathId, { status: 'published' }),
  ),
  defineRoute('POST /curator/titles/{id}/retire', ({ database, pathId }) =>
    updateTitle(database, pathId, { status: 'retired' }),
  ),
  defineRoute('DELETE /curator/titles/{id}', ({ database, pathId }) =>
    deleteTitle(database, pathId),
  ),
];

const dilemmaRoutes = [
  defineRoute('GET /curator/dilemmas', ({ database, query }) =>
    listDilemmas(database, query.titleId),
  ),
  defineRoute('GET /curator/dilemmas/{id}', ({ database, pathId }) => getDilemma(database, pathId)),
  defineRoute<Schemas['CuratorDilemma'], Schemas['CreateDilemmaRequest']>(
    'POST /curator/dilemmas',
    ({ database, body }) => createDilemma(database, body),
    201,
  ),
  defineRoute<Schemas['CuratorDilemma'], Schemas['UpdateDilemmaRequest']>(
    'PUT /curator/dilemmas/{id}',
    ({ database, pathId, body }) => updateDilemma(database, pathId, body),
  ),
  defineRoute('POST /curator/dilemmas/{id}/publish', ({ database, pathId }) =>
    updateDilemma(database, pathId, { status: 'published' }),
  ),
  defineRoute('POST /curator/dilemmas/{id}/retire', ({ database, pathId }) =>
    updateDilemma(database, pathId, { status: 'retired' }),
  ),
  defineRoute('DELETE /curator/dilemmas/{id}', ({ database, pathId }) =>
    deleteDilemma(database, pathId),
  ),
];

export const curatorRoutes = [...titleRoutes, ...dilemmaRoutes].map(requireCurator);

import type { Backend } from '../../dev/backend/startBackend';
import type { Schemas } from '../../src/services/api/types';
import { createSignedInClient } from './apiClient';

const CURATOR_EMAIL = 'fixture-curator@understudy.test';

const DEFAULT_TITLE = {
  status: 'published',
  type: 'film',
  year: 1999,
  nameEn: 'The Night Train',
  nameRu: 'Ночной поезд',
  synopsisEn: 'A conductor works his last shift.',
  synopsisRu: 'Проводник выходит в последний рейс.',
} satisfies Schemas['CreateTitleRequest'];

const DEFAULT_DILEMMA = {
  status: 'published',
  spoiler: false,
  headingEn: 'The ticket',
  headingRu: 'Билет',
  setupEn: 'You find a passenger without a ticket, and the inspector is one carriage away.',
  setupRu: 'Вы нашли пассажира без билета, а ревизор уже в соседнем вагоне.',
  options: [
    { textEn: 'Report him.', textRu: 'Сообщу о нём.', wPragIdeal: 2, wIndColl: 0, wTruthMercy: -1 },
    { textEn: 'Hide him.', textRu: 'Спрячу его.', wPragIdeal: 0, wIndColl: -1, wTruthMercy: 2 },
    { textEn: 'Pay his fare.', textRu: 'Заплачу.', wPragIdeal: -2, wIndColl: 1, wTruthMercy: 0 },
  ],
} satisfies Partial<Schemas['CreateDilemmaRequest']>;

export type Curator = Awaited<ReturnType<typeof createCurator>>;

/** Creates content through the curator routes. Content is published unless `status` is given. */
export async function createCurator(backend: Backend) {
  await backend.grantCurator(CURATOR_EMAIL);
  const api = await createSignedInClient(backend, CURATOR_EMAIL);

  async function createTitle(fields: Schemas['CreateTitleRequest'] = {}) {
    const body = { ...DEFAULT_TITLE, ...fields };
    return (await api.post<Schemas['CuratorTitle']>('/curator/titles', body)).data;
  }

  /** Without `titleId`, also creates a title. */
  async function createDilemma(fields: Partial<Schemas['CreateDilemmaRequest']> = {}) {
    const titleId = fields.titleId ?? (await createTitle()).id;
    const body = { ...DEFAULT_DILEMMA, ...fields, titleId };
    return (await api.post<Schemas['CuratorDilemma']>('/curator/dilemmas', body)).data;
  }

  return { api, createTitle, createDilemma };
}

import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  removeContent,
  upsertContent,
  type ContentKind,
  type CuratorCatalog,
  type CuratorContent,
} from '../../domain/curator/content';
import type { ApiRequest } from '../../services/api/transport';
import type { Schemas } from '../../services/api/types';
import type { Services } from '../../services/createServices';
import { baseApi } from '../api/baseApi';
import { syncCatalog } from '../catalog/catalogThunks';
import type { RootState } from '../rootReducer';
import { titleDeleted } from './editorDraftsSlice';

export interface SaveRequest<Fields> {
  id: string;
  /** Null creates the content under `id`. */
  baseVersion: number | null;
  fields: Fields;
  /** When false, the content keeps its stored status. */
  isPublishing: boolean;
}

interface ContentReference {
  kind: ContentKind;
  id: string;
}

interface Lifecycle {
  dispatch: CuratorDispatch;
  queryFulfilled: Promise<{ data: CuratorContent }>;
}

const listOptions = {
  providesTags: (_result: unknown, error: unknown) =>
    error ? (['CuratorList', 'FailedQuery'] as const) : (['CuratorList'] as const),
};

const listsApi = baseApi.enhanceEndpoints({ addTagTypes: ['CuratorList'] }).injectEndpoints({
  endpoints: (build) => ({
    listTitles: build.query<Schemas['CuratorTitle'][], undefined>({
      query: () => ({ method: 'GET', url: '/curator/titles' }),
      ...listOptions,
    }),
    listDilemmas: build.query<Schemas['CuratorDilemma'][], undefined>({
      query: () => ({ method: 'GET', url: '/curator/dilemmas' }),
      ...listOptions,
    }),
  }),
});

const selectTitleList = listsApi.endpoints.listTitles.select(undefined);
const selectDilemmaList = listsApi.endpoints.listDilemmas.select(undefined);

/** `RootState` is inferred from `baseApi`, whose type lacks the tag that is added here. */
type CuratorState = RootState & Parameters<typeof selectTitleList>[0];
type CuratorDispatch = ThunkDispatch<CuratorState, Services, UnknownAction>;

/** Updates the cached lists in place, so that a save does not download the whole catalog. */
function updateLists(update: (catalog: CuratorCatalog) => CuratorCatalog) {
  return (dispatch: CuratorDispatch, getState: () => CuratorState) => {
    const titles = selectTitleList(getState());
    const dilemmas = selectDilemmaList(getState());
    if (titles.data && dilemmas.data) {
      const catalog = update({ titles: titles.data, dilemmas: dilemmas.data });
      dispatch(listsApi.util.updateQueryData('listTitles', undefined, () => catalog.titles));
      dispatch(listsApi.util.updateQueryData('listDilemmas', undefined, () => catalog.dilemmas));
    }
    // A failed list has nothing to update, and a pending one may have been read before the change.
    if (!titles.isSuccess || !dilemmas.isSuccess) {
      dispatch(listsApi.util.invalidateTags(['CuratorList']));
    }
  };
}

/** Resolves with false if the request failed. Its caller receives the failure. */
async function cacheResponse({ dispatch, queryFulfilled }: Lifecycle) {
  const response = await queryFulfilled.catch(() => null);
  if (response) dispatch(updateLists((catalog) => upsertContent(catalog, response.data)));
  return response !== null;
}

/** Error codes which show that the cached lists or the curator flag are out of date. */
const STALE_LIST_CODES = [
  'forbidden',
  'notFound',
  'optionsLocked',
  'dilemmaHasVotes',
  'titleHasVotes',
];

function getStaleTags(_result: unknown, error?: { kind: string; code?: string }) {
  return STALE_LIST_CODES.includes(error?.code ?? '') ? (['CuratorList'] as const) : [];
}

const readOptions = {
  invalidatesTags: getStaleTags,
  onQueryStarted: (_argument: unknown, lifecycle: Lifecycle) => void cacheResponse(lifecycle),
};

const writeOptions = {
  invalidatesTags: getStaleTags,
  async onQueryStarted(_argument: unknown, lifecycle: Lifecycle) {
    if (await cacheResponse(lifecycle)) await lifecycle.dispatch(syncCatalog());
  },
};

function createSaveRequest(kind: ContentKind, request: SaveRequest<object>): ApiRequest {
  const { id, baseVersion, fields, isPublishing } = request;
  const data = { ...fields, status: isPublishing ? 'published' : undefined };
  // The client-generated id makes a repeated POST an update, never a duplicate.
  return baseVersion === null
    ? { method: 'POST', url: `/curator/${kind}`, data: { ...data, id }, isIdempotent: true }
    : { method: 'PUT', url: `/curator/${kind}/${id}`, data: { ...data, version: baseVersion } };
}

const curatorApi = listsApi.injectEndpoints({
  endpoints: (build) => ({
    // The reloads are mutations because they write to the cached lists and have no entry of their own.
    reloadTitle: build.mutation<Schemas['CuratorTitle'], string>({
      query: (id) => ({ method: 'GET', url: `/curator/titles/${id}` }),
      ...readOptions,
    }),
    reloadDilemma: build.mutation<Schemas['CuratorDilemma'], string>({
      query: (id) => ({ method: 'GET', url: `/curator/dilemmas/${id}` }),
      ...readOptions,
    }),
    saveTitle: build.mutation<Schemas['CuratorTitle'], SaveRequest<Schemas['CreateTitleRequest']>>({
      query: (request) => createSaveRequest('titles', request),
      ...writeOptions,
    }),
    saveDilemma: build.mutation<
      Schemas['CuratorDilemma'],
      SaveRequest<Schemas['CreateDilemmaRequest']>
    >({
      query: (request) => createSaveRequest('dilemmas', request),
      ...writeOptions,
    }),
    /** Takes the result of `createPosterRequest`. */
    savePoster: build.mutation<Schemas['CuratorTitle'], ApiRequest>({
      query: (request) => request,
      ...writeOptions,
    }),
    retireContent: build.mutation<
      Schemas['CuratorTitle'] | Schemas['CuratorDilemma'],
      ContentReference
    >({
      query: ({ kind, id }) => ({
        method: 'POST',
        url: `/curator/${kind}/${id}/retire`,
        isIdempotent: true,
      }),
      ...writeOptions,
    }),
    deleteContent: build.mutation<null, ContentReference>({
      async queryFn(
        { kind, id },
        { dispatch }: { dispatch: CuratorDispatch },
        _options,
        sendQuery,
      ) {
        const { error } = await sendQuery({ method: 'DELETE', url: `/curator/${kind}/${id}` });
        // A deletion that is repeated after a lost response gets 404.
        if (error && !(error.kind === 'server' && error.code === 'notFound')) return { error };
        dispatch(updateLists((catalog) => removeContent(catalog, id)));
        if (kind === 'titles') dispatch(titleDeleted(id));
        void dispatch(syncCatalog());
        return { data: null };
      },
      invalidatesTags: getStaleTags,
    }),
  }),
});

export const {
  useListTitlesQuery,
  useListDilemmasQuery,
  useReloadTitleMutation,
  useReloadDilemmaMutation,
  useSaveTitleMutation,
  useSaveDilemmaMutation,
  useSavePosterMutation,
  useRetireContentMutation,
  useDeleteContentMutation,
} = curatorApi;

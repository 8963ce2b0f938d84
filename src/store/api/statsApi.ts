/* eslint-disable @typescript-eslint/no-invalid-void-type -- RTK Query's type for no argument. */
import type { Stats, StatsBreakdown } from '../../domain/stats';
import type { Schemas } from '../../services/api/types';
import { baseApi } from './baseApi';

const voteDependentOptions = {
  extraOptions: { waitsForOutbox: true },
  providesTags: (_result: unknown, error: unknown) =>
    error ? (['VoteDependent', 'FailedQuery'] as const) : (['VoteDependent'] as const),
};

export const statsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStats: build.query<Schemas['Stats'], { dilemmaId: string; by?: StatsBreakdown }>({
      query: ({ dilemmaId, by }) => ({ method: 'GET', url: `/stats/${dilemmaId}`, params: { by } }),
      ...voteDependentOptions,
    }),
    /** The overall statistics of every answered dilemma, keyed by dilemma id. */
    getMyStats: build.query<Record<string, Stats>, void>({
      query: () => ({ method: 'GET', url: '/me/stats' }),
      transformResponse: ({ stats }: Schemas['StatsList']) =>
        Object.fromEntries(stats.map((entry) => [entry.dilemmaId, entry])),
      ...voteDependentOptions,
    }),
    getRecommendations: build.query<Schemas['Recommendation'][], void>({
      query: () => ({ method: 'GET', url: '/recommendations' }),
      ...voteDependentOptions,
    }),
  }),
});

export const { useGetStatsQuery, useGetMyStatsQuery, useGetRecommendationsQuery } = statsApi;

/* eslint-disable @typescript-eslint/no-invalid-void-type -- RTK Query's type for no argument. */
import type { Recommendation, Stats, StatsBreakdown } from '../../domain/stats';
import { baseApi } from './baseApi';

const voteDependentOptions = {
  extraOptions: { waitsForOutbox: true },
  providesTags: (_result: unknown, error: unknown) =>
    error ? (['VoteDependent', 'FailedQuery'] as const) : (['VoteDependent'] as const),
};

export const statsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStats: build.query<Stats, { dilemmaId: string; by?: StatsBreakdown }>({
      query: ({ dilemmaId, by }) => ({ method: 'GET', url: `/stats/${dilemmaId}`, params: { by } }),
      ...voteDependentOptions,
    }),
    /** The overall statistics of every answered dilemma, keyed by dilemma id. */
    getMyStats: build.query<Record<string, Stats>, void>({
      query: () => ({ method: 'GET', url: '/me/stats' }),
      transformResponse: ({ stats }: { stats: (Stats & { dilemmaId: string })[] }) =>
        Object.fromEntries(stats.map((entry) => [entry.dilemmaId, entry])),
      ...voteDependentOptions,
    }),
    getRecommendations: build.query<Recommendation[], void>({
      query: () => ({ method: 'GET', url: '/recommendations' }),
      ...voteDependentOptions,
    }),
  }),
});

export const { useGetStatsQuery, useGetMyStatsQuery, useGetRecommendationsQuery } = statsApi;

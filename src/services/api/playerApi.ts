import type { Demographics } from '../../domain/demographics';
import type { Locale } from '../../domain/locale';
import type { ServerVote } from '../../domain/votes';
import type { ApiClient } from './apiClient';
import type { CatalogPage, Me, Tokens } from './types';

export type PlayerApi = ReturnType<typeof createPlayerApi>;

/** The routes that the account, catalog and outbox services call. */
export function createPlayerApi({ sendRequest, sendPublicRequest }: ApiClient) {
  return {
    createAnonymousAccount: (locale: Locale) =>
      sendPublicRequest<Tokens>({ method: 'POST', url: '/auth/anonymous', data: { locale } }),
    revokeRefreshToken: (refreshToken: string) =>
      sendRequest({
        method: 'POST',
        url: '/auth/logout',
        data: { refreshToken },
        isIdempotent: true,
      }),
    requestEmailCode: (email: string) =>
      sendRequest({ method: 'POST', url: '/auth/email/request', data: { email } }),
    verifyEmailCode: (email: string, code: string) =>
      sendRequest<Tokens>({ method: 'POST', url: '/auth/email/verify', data: { email, code } }),
    getMe: () => sendRequest<Me>({ method: 'GET', url: '/me' }),
    deleteMe: () => sendRequest({ method: 'DELETE', url: '/me' }),
    putLocale: (locale: Locale) =>
      sendRequest({ method: 'PUT', url: '/me/locale', data: { locale } }),
    putDemographics: (data: Demographics & { changedAt: string }) =>
      sendRequest<Me>({ method: 'PUT', url: '/me/demographics', data }),
    getVotes: () => sendRequest<{ votes: ServerVote[] }>({ method: 'GET', url: '/me/votes' }),
    /** Stores the vote, or removes it when `optionId` is null. Resolves with the stored vote. */
    sendVote: ({ dilemmaId, optionId, answeredAt }: ServerVote) =>
      sendRequest<ServerVote>(
        optionId === null
          ? { method: 'DELETE', url: `/votes/${dilemmaId}`, params: { answeredAt } }
          : { method: 'PUT', url: `/votes/${dilemmaId}`, data: { optionId, answeredAt } },
      ),
    getCatalogPage: (cursor: string | null) =>
      sendPublicRequest<CatalogPage>({
        method: 'GET',
        url: '/catalog',
        params: { since: cursor ?? undefined },
      }),
  };
}

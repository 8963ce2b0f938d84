import type { ApiClient } from './apiClient';
import type { Schemas } from './types';

export type PlayerApi = ReturnType<typeof createPlayerApi>;

/** The routes that the account, catalog and outbox services call. */
export function createPlayerApi({ sendRequest, sendPublicRequest }: ApiClient) {
  /** Stores the vote, or removes it when `optionId` is null. Resolves with the stored vote. */
  function sendVote({
    dilemmaId,
    optionId,
    answeredAt,
  }: Schemas['Vote']): Promise<Schemas['Vote']> {
    const url = `/votes/${dilemmaId}`;
    if (optionId === null) return sendRequest({ method: 'DELETE', url, params: { answeredAt } });
    const data: Schemas['VoteRequest'] = { optionId, answeredAt };
    return sendRequest({ method: 'PUT', url, data });
  }

  return {
    sendVote,
    createAnonymousAccount: (data: Schemas['LocaleRequest']) =>
      sendPublicRequest<Schemas['Tokens']>({ method: 'POST', url: '/auth/anonymous', data }),
    revokeRefreshToken: (data: Schemas['RefreshTokenRequest']) =>
      sendRequest({ method: 'POST', url: '/auth/logout', data, isIdempotent: true }),
    requestEmailCode: (data: Schemas['EmailCodeRequest']) =>
      sendRequest({ method: 'POST', url: '/auth/email/request', data }),
    verifyEmailCode: (data: Schemas['EmailVerifyRequest']) =>
      sendRequest<Schemas['Tokens']>({ method: 'POST', url: '/auth/email/verify', data }),
    getMe: () => sendRequest<Schemas['Me']>({ method: 'GET', url: '/me' }),
    deleteMe: () => sendRequest({ method: 'DELETE', url: '/me' }),
    putLocale: (data: Schemas['LocaleRequest']) =>
      sendRequest({ method: 'PUT', url: '/me/locale', data }),
    putDemographics: (data: Schemas['DemographicsRequest']) =>
      sendRequest<Schemas['Me']>({ method: 'PUT', url: '/me/demographics', data }),
    getVotes: () => sendRequest<Schemas['VoteList']>({ method: 'GET', url: '/me/votes' }),
    getCatalogPage: (cursor: string | null) =>
      sendPublicRequest<Schemas['CatalogPage']>({
        method: 'GET',
        url: '/catalog',
        params: { since: cursor ?? undefined },
      }),
  };
}

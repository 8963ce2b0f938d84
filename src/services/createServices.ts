import type { AxiosAdapter } from 'axios';
import { resolveLocale } from '../domain/locale';
import type { Adapters } from './adapters/types';
import { createApiClient } from './api/apiClient';
import { createPlayerApi } from './api/playerApi';
import { createTransport } from './api/transport';
import { createAccountService } from './auth/accountService';
import { createLocalAccount } from './auth/localAccount';
import { createRemoteAccount } from './auth/remoteAccount';
import { createTokenStore } from './auth/tokenStore';
import { createCatalogService } from './catalog/catalogService';
import type { AppConfig } from './config';
import { createMutex } from './createMutex';
import { createObservable } from './createObservable';
import { createOutbox } from './outbox/outbox';
import { createDemographicsRepository } from './storage/demographicsRepository';
import { createDocumentStorage } from './storage/documentStorage';
import { createSessionRepository } from './storage/sessionRepository';
import { createVoteRepository } from './storage/voteRepository';

interface ServicesOptions {
  adapters: Adapters;
  config: AppConfig;
  /** Defaults to axios's adapter for the platform. */
  httpAdapter?: AxiosAdapter;
}

export type Services = ReturnType<typeof createServices>;

/** Builds the service graph. Nothing is read or sent until the `startApp` thunk runs. */
export function createServices({ adapters, config, httpAdapter }: ServicesOptions) {
  const isOnline = createObservable(true);
  const locale = createObservable(resolveLocale(adapters.deviceLocale.getLanguageCodes()));

  const storage = createDocumentStorage(adapters.storage);
  const tokens = createTokenStore(adapters.secureStorage);
  const session = createSessionRepository(storage);
  const votes = createVoteRepository(storage);
  const demographics = createDemographicsRepository(session);
  const localAccount = createLocalAccount({ storage, tokens, session, votes, demographics });

  const transport = createTransport({ config, isOnline, httpAdapter });
  const apiClient = createApiClient({
    transport,
    tokens,
    onSessionExpired: localAccount.expireSession,
  });
  const api = createPlayerApi(apiClient);
  const remoteAccount = createRemoteAccount({ api, tokens, session, votes, localAccount, locale });

  // Uploads, downloads and account changes never overlap, so no response is applied to another
  // account or over the result of a later request.
  const accountMutex = createMutex();
  const dependencies = { api, session, localAccount, remoteAccount, accountMutex };
  const outbox = createOutbox({ ...dependencies, votes, demographics });
  const account = createAccountService({ ...dependencies, transport, tokens, outbox });

  return {
    adapters,
    config,
    isOnline,
    locale,
    storage,
    apiBaseUrl: transport.baseUrl,
    apiClient,
    catalog: createCatalogService(storage, api),
    outbox,
    account,
  };
}

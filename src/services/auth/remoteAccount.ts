import { isPermanentFailure, toFailure } from '../../domain/failure';
import type { Locale } from '../../domain/locale';
import type { PlayerApi } from '../api/playerApi';
import type { ReadonlyObservable } from '../createObservable';
import { toSessionFields, type SessionRepository } from '../storage/sessionRepository';
import type { VoteRepository } from '../storage/voteRepository';
import type { LocalAccount } from './localAccount';
import type { TokenStore } from './tokenStore';

interface RemoteAccountOptions {
  api: PlayerApi;
  tokens: TokenStore;
  session: SessionRepository;
  votes: VoteRepository;
  localAccount: LocalAccount;
  locale: ReadonlyObservable<Locale>;
}

export type RemoteAccount = ReturnType<typeof createRemoteAccount>;

/** Repeatable steps that align the device with the server. Callers hold the account mutex. */
export function createRemoteAccount(options: RemoteAccountOptions) {
  const { api, tokens, session, votes, localAccount, locale } = options;

  async function ensureAccount() {
    if (tokens.getRefreshToken() !== null) return;
    await tokens.saveTokens(await api.createAnonymousAccount({ locale: locale.getValue() }));
  }

  async function downloadAccount() {
    await ensureAccount();
    const me = await api.getMe();
    await session.updateSession(() => toSessionFields(me));
    await votes.reconcileVotes((await api.getVotes()).votes);
  }

  function isLocaleSynced() {
    return session.state.getValue().user?.locale === locale.getValue();
  }

  async function uploadLocale() {
    const sentLocale = locale.getValue();
    await api.putLocale({ locale: sentLocale });
    await session.updateSession(({ user }) => ({ user: user && { ...user, locale: sentLocale } }));
  }

  async function completeDeletion() {
    try {
      await api.deleteMe();
    } catch (error) {
      const failure = toFailure(error);
      if (isPermanentFailure(failure)) {
        await session.updateSession(() => ({ isDeletionPending: false }));
      }
      // A rejected refresh token confirms an earlier deletion whose response was lost.
      if (failure.kind !== 'sessionExpired') throw error;
    }
    await localAccount.clearAccount();
  }

  return { ensureAccount, downloadAccount, isLocaleSynced, uploadLocale, completeDeletion };
}

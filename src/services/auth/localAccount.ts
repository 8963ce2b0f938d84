import { createObservable } from '../createObservable';
import type { DemographicsRepository } from '../storage/demographicsRepository';
import { ACCOUNT_KEY_PREFIX, type DocumentStorage } from '../storage/documentStorage';
import {
  INITIAL_SESSION,
  type Session,
  type SessionRepository,
} from '../storage/sessionRepository';
import type { VoteRepository } from '../storage/voteRepository';
import type { TokenStore } from './tokenStore';

interface LocalAccountOptions {
  storage: DocumentStorage;
  tokens: TokenStore;
  session: SessionRepository;
  votes: VoteRepository;
  demographics: DemographicsRepository;
}

export type LocalAccount = ReturnType<typeof createLocalAccount>;

/** The keychain outlives an iOS reinstall, and an Android restore brings storage without it. */
function resolveSession(storedSession: Session | null, hasToken: boolean): Session {
  if (!storedSession) return hasToken ? { ...INITIAL_SESSION, phase: 'ready' } : INITIAL_SESSION;
  return storedSession.user && !hasToken
    ? { ...storedSession, phase: 'accountRecovery', isDeletionPending: false }
    : storedSession;
}

/** The account operations that span the keychain and storage and need no network. */
export function createLocalAccount(options: LocalAccountOptions) {
  const { storage, tokens, session, votes, demographics } = options;
  /** Incremented when the account is cleared, so that holders of account data discard it. */
  const clearCount = createObservable(0);

  async function loadAccount() {
    await tokens.loadTokens();
    await session.loadSession((stored) =>
      resolveSession(stored, tokens.getRefreshToken() !== null),
    );
    if (session.state.getValue().isClearPending) await clearAccount();
    await votes.loadVotes();
  }

  /** `isClearPending` is written first and removed last, so an interrupted clear is repeated. */
  async function clearAccount() {
    await session.updateSession(() => ({ isClearPending: true }));
    await tokens.clearTokens();
    await votes.clearVotes();
    clearCount.setValue(clearCount.getValue() + 1);
    await storage.removeDocuments(ACCOUNT_KEY_PREFIX);
    await session.clearSession();
  }

  async function expireSession() {
    const { user, isDeletionPending, isClearPending } = session.state.getValue();
    if (isDeletionPending || isClearPending) return;
    // Without a downloaded user nothing was uploaded, so there is no account to recover.
    if (!user) await tokens.clearTokens();
    await session.updateSession(() => ({ phase: user ? 'accountRecovery' : 'welcome' }));
  }

  /**
   * Queues all local data for a new anonymous account. The phase is written last, so an
   * interruption leads back to account recovery.
   */
  async function detachAccount() {
    await tokens.clearTokens();
    await votes.reconcileVotes([]);
    const { demographicsChange, serverDemographics } = session.state.getValue();
    const currentDemographics = demographicsChange ?? serverDemographics;
    if (currentDemographics?.ageBand || currentDemographics?.country) {
      await demographics.saveDemographics(currentDemographics);
    }
    await session.updateSession(() => ({ phase: 'ready', user: null, serverDemographics: null }));
  }

  return { clearCount, loadAccount, clearAccount, expireSession, detachAccount };
}

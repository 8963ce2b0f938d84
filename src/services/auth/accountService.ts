import type { PlayerApi } from '../api/playerApi';
import type { Transport } from '../api/transport';
import type { Mutex } from '../createMutex';
import type { Outbox } from '../outbox/outbox';
import type { SessionRepository } from '../storage/sessionRepository';
import type { LocalAccount } from './localAccount';
import type { RemoteAccount } from './remoteAccount';
import type { TokenStore } from './tokenStore';

interface AccountServiceOptions {
  api: PlayerApi;
  transport: Transport;
  tokens: TokenStore;
  session: SessionRepository;
  localAccount: LocalAccount;
  remoteAccount: RemoteAccount;
  outbox: Outbox;
  accountMutex: Mutex;
}

function normalizeEmail(email: string) {
  return email.trim().toLowerCase();
}

/** The account actions that a user starts. */
export function createAccountService(options: AccountServiceOptions) {
  const { api, transport, tokens, session, localAccount, remoteAccount, outbox } = options;
  const { runExclusive } = options.accountMutex;

  async function startOnboarding() {
    await session.updateSession(() => ({ phase: 'onboarding' }));
    outbox.startFlush();
  }

  function completeOnboarding() {
    return session.updateSession(({ phase }) => (phase === 'onboarding' ? { phase: 'ready' } : {}));
  }

  function requestEmailCode(email: string) {
    return runExclusive(async () => {
      // Without a stored session, the next launch would take the new token for a reinstall.
      await session.updateSession((current) => current);
      await remoteAccount.ensureAccount();
      // The server writes the message in the account's locale.
      if (!remoteAccount.isLocaleSynced()) await remoteAccount.uploadLocale();
      await api.requestEmailCode({ email: normalizeEmail(email) });
    });
  }

  /** A failure is ignored: the caller discards the only copy of `refreshToken` either way. */
  async function revokeToken(refreshToken: string | null) {
    if (refreshToken) await api.revokeRefreshToken({ refreshToken }).catch(() => undefined);
  }

  async function linkEmail(email: string, code: string) {
    const previousToken = tokens.getRefreshToken();
    try {
      await tokens.saveTokens(await api.verifyEmailCode({ email, code }));
      await revokeToken(previousToken);
    } catch (error) {
      // A code works once. After a lost response, the old refresh token opens the linked account.
      const me = await api.getMe().catch(() => null);
      if (me?.email !== email) throw error;
    }
    await session.updateSession(({ user }) => ({
      phase: 'ready',
      user: user && { ...user, email, isAnonymous: false },
    }));
  }

  async function verifyEmailCode(email: string, code: string) {
    // Demographics sent after a merge would replace those of the existing account.
    await outbox.uploadPendingItems();
    await runExclusive(() => linkEmail(normalizeEmail(email), code));
    // The sign-in has succeeded; the outbox reports and retries a failed download.
    await outbox.refreshAccount().catch(() => undefined);
  }

  /** The outbox performs the removal, so that a failed or interrupted one is retried. */
  function scheduleClear() {
    return session.updateSession(() => ({ isClearPending: true }));
  }

  async function signOut() {
    await runExclusive(async () => {
      if (session.state.getValue().user?.isAnonymous !== false) {
        throw new Error('signOut requires an account that is linked to an e-mail address');
      }
      await scheduleClear();
      await revokeToken(tokens.getRefreshToken());
    });
    await outbox.flushTasks();
  }

  async function deleteAccount() {
    await runExclusive(() => {
      // No account was created, so the server holds nothing.
      if (tokens.getRefreshToken() === null) return scheduleClear();
      transport.assertOnline();
      return session.updateSession(() => ({ isDeletionPending: true }));
    });
    await outbox.flushTasks();
  }

  async function discardLocalData() {
    await runExclusive(scheduleClear);
    await outbox.flushTasks();
  }

  async function keepLocalData() {
    await runExclusive(async () => {
      if (session.state.getValue().phase === 'accountRecovery') await localAccount.detachAccount();
    });
    outbox.startFlush();
  }

  return {
    state: session.state,
    clearCount: localAccount.clearCount,
    loadAccount: localAccount.loadAccount,
    startOnboarding,
    completeOnboarding,
    requestEmailCode,
    verifyEmailCode,
    signOut,
    deleteAccount,
    keepLocalData,
    discardLocalData,
  };
}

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
      await api.requestEmailCode(normalizeEmail(email));
    });
  }

  async function linkEmail(email: string, code: string) {
    try {
      await tokens.saveTokens(await api.verifyEmailCode(email, code));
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
    await runExclusive(() => linkEmail(normalizeEmail(email), code.replace(/\s/g, '')));
    // The sign-in has succeeded; the outbox reports and retries a failed download.
    await outbox.refreshAccount().catch(() => undefined);
  }

  function signOut() {
    return runExclusive(async () => {
      const refreshToken = tokens.getRefreshToken();
      if (refreshToken === null || session.state.getValue().user?.isAnonymous !== false) {
        throw new Error('signOut requires an account that is linked to an e-mail address');
      }
      await session.updateSession(() => ({ isClearPending: true }));
      // Sign-out works offline: the only copy of an unrevoked token is removed below.
      await api.revokeRefreshToken(refreshToken).catch(() => undefined);
      await localAccount.clearAccount();
    });
  }

  async function deleteAccount() {
    await runExclusive(async () => {
      // No account was created, so the server holds nothing.
      if (tokens.getRefreshToken() === null) return localAccount.clearAccount();
      transport.assertOnline();
      await session.updateSession(() => ({ isDeletionPending: true }));
    });
    await outbox.flush();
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
    discardLocalData: () => runExclusive(localAccount.clearAccount),
  };
}

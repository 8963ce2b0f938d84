import type { SecureStorage } from '../adapters/types';
import type { Schemas } from '../api/types';
import { throwStorageFailure } from '../storage/documentStorage';

export type TokenStore = ReturnType<typeof createTokenStore>;

/** The keychain holds the refresh token. The access token lasts 15 minutes and stays in memory. */
export function createTokenStore(secureStorage: SecureStorage) {
  let refreshToken: string | null = null;
  let accessToken: string | null = null;

  return {
    getRefreshToken: () => refreshToken,
    getAccessToken: () => accessToken,

    setAccessToken(token: string) {
      accessToken = token;
    },

    /** Rejects on a read error, which must not be mistaken for a missing token. */
    async loadTokens() {
      refreshToken = await secureStorage.getSecret().catch(throwStorageFailure);
    },

    /** The tokens are used only once stored, so no vote reaches an account that a restart loses. */
    async saveTokens(tokens: Schemas['Tokens']) {
      await secureStorage.setSecret(tokens.refreshToken).catch(throwStorageFailure);
      ({ refreshToken, accessToken } = tokens);
    },

    async clearTokens() {
      await secureStorage.removeSecret().catch(throwStorageFailure);
      refreshToken = null;
      accessToken = null;
    },
  };
}

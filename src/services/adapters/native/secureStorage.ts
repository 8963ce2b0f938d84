import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../types';

const SERVICE_NAME = 'understudy.session';
const ACCOUNT_NAME = 'session';

export const secureStorage: SecureStorage = {
  async getSecret() {
    const credentials = await getGenericPassword({ service: SERVICE_NAME });
    return credentials ? credentials.password : null;
  },

  async setSecret(value) {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: SERVICE_NAME,
      // iOS: a response that arrives after the screen locks can still store its tokens.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      // Android: the cipher that shows no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret of ${SERVICE_NAME}`);
  },

  async removeSecret() {
    await resetGenericPassword({ service: SERVICE_NAME });
  },
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../ports';

const SERVICE = 'com.ridgecap.app.session';
const USERNAME = 'session';

export const tokenStore: TokenStore = {
  async readSecret() {
    // Android rejects every read once the Keystore has lost its key. Signing in again replaces the entry.
    const credentials = await getGenericPassword({ service: SERVICE }).catch(() => null);
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // A token refresh can finish after the screen locks, so WHEN_UNLOCKED would lose its result.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};

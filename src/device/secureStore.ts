import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../types/device/signIn';

export const secureStore: SecureStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, secret) {
    const result = await setGenericPassword(key, secret, {
      service: key,
      // A rotated token must be storable when the phone locks during a sync.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The secure store did not save key "${key}"`);
    }
  },
  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};

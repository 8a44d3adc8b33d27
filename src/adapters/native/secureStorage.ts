import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../secureStorage';

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Background sync reads the value while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain write of "${key}" failed`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};

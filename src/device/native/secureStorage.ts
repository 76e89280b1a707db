import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../secureStorage';

export const nativeSecureStorage: SecureStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : undefined;
  },
  async setSecret(key, value) {
    // Both options keep the item readable while the phone is locked in a pocket.
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Storing the secret ${key} failed`);
    }
  },
  async removeSecret(key) {
    await resetGenericPassword({service: key});
  },
};

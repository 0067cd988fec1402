import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../device-services';

/** On iOS, PrivateStorage.swift deletes this service's item after a reinstall. */
const KEYCHAIN_SERVICE = 'com.lapel.staff.session';
const ACCOUNT_NAME = 'session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials === false ? null : credentials.password;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: KEYCHAIN_SERVICE,
      // iOS: never restored to another phone, and writable when a refresh ends after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: encrypted with a Keystore key that needs no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword failed for service ${KEYCHAIN_SERVICE}`);
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../platformServices';

/** Android rejects an empty account name. Items are identified by their service name. */
const ACCOUNT_NAME = 'porthole';

export const nativeKeychain: Keychain = {
  async getSecret(reference) {
    const item = await getGenericPassword({ service: reference });
    return item ? item.password : null;
  },

  async setSecret(reference, secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: reference,
      // iOS: the item stays readable when the screen locks during a sign-in.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key that needs no biometric prompt, since reconnects are automatic.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain did not store reference ${reference}`);
  },

  async removeSecret(reference) {
    await resetGenericPassword({ service: reference });
  },
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.downstep.token';
const USERNAME = 'token';

/** Holds the account token. Every method rejects on failure. */
export const keychain = {
  /** @returns The token, or null. */
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain did not store the item ${SERVICE}`);
    }
  },

  async clearToken() {
    if (!(await resetGenericPassword({ service: SERVICE }))) {
      throw new Error(`Keychain did not remove the item ${SERVICE}`);
    }
  },
};

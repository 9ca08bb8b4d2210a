const TOKEN_KEY = 'keychainToken';

/** A keychain that keeps the token in `devStore`, a key-value store apart from the app's. */
export function createLocalKeychain(devStore) {
  return {
    getToken: async () => devStore.getString(TOKEN_KEY) ?? null,
    async setToken(token) {
      devStore.set(TOKEN_KEY, token);
    },
    async clearToken() {
      devStore.remove(TOKEN_KEY);
    },
  };
}

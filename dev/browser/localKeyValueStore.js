/** A key-value store on the `localStorage` keys that start with `prefix`. */
export function createLocalKeyValueStore(prefix) {
  const getAllKeys = () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  const remove = key => localStorage.removeItem(prefix + key);
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, text) => localStorage.setItem(prefix + key, text),
    remove,
    getAllKeys,
    erase: () => getAllKeys().forEach(remove),
  };
}

export const APP_STORE_PREFIX = 'downstep/';
export const DEV_STORE_PREFIX = 'downstep-dev/';

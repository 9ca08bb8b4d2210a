import { createMMKV } from 'react-native-mmkv';

// The largest memory page on Android and iOS.
const PAGE_SIZE_BYTES = 16_384;
const PADDING_KEY = 'erasePadding';

/**
 * Opens the MMKV file named `id`.
 * @throws If the file cannot be opened. `set` and `erase` throw if it cannot grow.
 */
export function createKeyValueStore(id) {
  // The default strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  // `clearAll` truncates the file to one page but keeps that page's bytes, so padding overwrites
  // them. `deleteMMKV` would free an instance that the library still calls at each foreground.
  function erase() {
    mmkv.clearAll();
    mmkv.set(PADDING_KEY, ' '.repeat(PAGE_SIZE_BYTES));
    mmkv.clearAll();
  }

  return {
    getString: key => mmkv.getString(key),
    set: (key, text) => mmkv.set(key, text),
    remove: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    erase,
  };
}

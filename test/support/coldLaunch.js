import { createFaultyKeyValueStore } from './faultyKeyValueStore';
import { createTestApp } from './testApp';

/** @returns The keys that `runQuery(store)` reads right after a launch on `history`. */
export function listKeysReadAfterLaunch(history, runQuery) {
  const keyValueStore = createFaultyKeyValueStore();
  const { store } = createTestApp({ history, keyValueStore }).relaunchApp();
  keyValueStore.clearLog();
  runQuery(store);
  return keyValueStore.log.readKeys;
}

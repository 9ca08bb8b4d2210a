import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';

/** A memory store that records its reads and writes, and can reject every write after a given count. */
export function createFaultyKeyValueStore(initialEntries) {
  const memoryStore = createMemoryKeyValueStore(initialEntries);
  const log = { readKeys: [], writtenKeys: [], rejectedCount: 0 };
  let remainingWriteCount = Infinity;

  function guardWrite(write) {
    return (key, text) => {
      if (remainingWriteCount === 0) {
        log.rejectedCount += 1;
        throw new Error('No space left on device');
      }
      remainingWriteCount -= 1;
      log.writtenKeys.push(key);
      write(key, text);
    };
  }

  return {
    ...memoryStore,
    log,
    set: guardWrite(memoryStore.set),
    remove: guardWrite(memoryStore.remove),
    getString(key) {
      log.readKeys.push(key);
      return memoryStore.getString(key);
    },
    clearLog: () =>
      Object.assign(log, { readKeys: [], writtenKeys: [], rejectedCount: 0 }),
    rejectWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}

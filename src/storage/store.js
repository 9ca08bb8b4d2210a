import { createEmitter } from '../utils/emitter';
import { openDatabase } from './database';
import { attemptRepeatableWrite, StoreWriteError } from './errors';
import { createQueryObserver } from './queryObserver';

/**
 * The app's records. Reads are synchronous and return the same reference until the value changes:
 * - `getRecords(kind)`: live records of a collection kind. Plans and pricings are sorted.
 * - `getDayRecords(day)`: live records of a day, unordered.
 * - `findRecord({ kind, id, day })`: one live record, or null.
 * - `getState({ name, schema, defaultValue })`: device state, which is neither synced nor restored.
 * - `getDayDigest(day)`, `getDigestsByDay(month)`, `getSummariesByMonth(year)`,
 *   `getSummariesByYear()`, `getSummary()`: counts that need no day's records.
 *
 * @param keyValueStore `{ getString, set, remove, getAllKeys, erase }`
 * @param onUnreadableValue Called after a stored value fails validation.
 */
export function openStore({ keyValueStore, getInstant, onUnreadableValue }) {
  const emitter = createEmitter();
  let revision = 0;
  let database = openDatabase(keyValueStore, scheduleQuarantine);

  // Reads happen during render, where listeners must not be called.
  function scheduleQuarantine() {
    Promise.resolve().then(() => {
      attemptRepeatableWrite(() => commit({}));
      onUnreadableValue();
    });
  }

  function notifyListeners(changes) {
    revision += 1;
    emitter.emit(changes);
  }

  /**
   * The only write path. Applies all of `changes` or none.
   * @param changes.save Records to create or edit. The store sets `updatedAt` and `deletedAt`.
   * @param changes.remove Records to replace with tombstones.
   * @param changes.states `[state, value]` pairs.
   * @param changes.mergeRemote Validated records from the server.
   * @param changes.mergeRestored Validated records from a file; they join the sync queue.
   * @param changes.acknowledge Exact versions that leave the sync queue.
   * @param changes.requeue Exact versions that join the sync queue again.
   * @param changes.restamp `[exact version, updatedAt]` pairs, for versions stamped by a clock far ahead.
   * @throws StoreWriteError
   */
  function commit(changes) {
    database.commit(changes, getInstant());
    notifyListeners(changes);
  }

  function eraseAll() {
    try {
      keyValueStore.erase();
    } catch (error) {
      throw new StoreWriteError(error);
    } finally {
      // A failed erase can still have removed keys.
      database = openDatabase(keyValueStore, scheduleQuarantine);
      notifyListeners({});
    }
  }

  const reader = Object.fromEntries(
    Object.keys(database.reader).map(methodName => [
      methodName,
      key => database.reader[methodName](key),
    ]),
  );

  return {
    ...reader,
    commit,
    eraseAll,
    subscribe: emitter.subscribe,
    observeQuery: runQuery =>
      createQueryObserver({ reader, getRevision: () => revision }, runQuery),
    readBucket: key => database.readBucket(key),
    listStoredDays: () => database.listStoredDays(),
    /** The few days that can have pending records without counting in `pendingDayCount`. */
    listRecentlyWrittenDays: () => database.listRecentlyWrittenDays(),
    listQuarantinedValues: () => database.listQuarantinedValues(),
  };
}

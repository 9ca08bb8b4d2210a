import { DAY_PREFIX, findQuarantineKey } from './keys';
import { parseJsonWithSchema } from '../utils/parseJsonWithSchema';

const MAX_CACHED_DAYS = 120;

/**
 * Parses, validates and caches stored values. An unreadable value reads as its default,
 * and the next write moves its text to a quarantine key, so it is never overwritten.
 */
export function createValueCache(journal, onUnreadableValue) {
  const cachedDays = new Map();
  const cachedOthers = new Map();
  const unreadableTexts = new Map();
  const getCache = key =>
    key.startsWith(DAY_PREFIX) ? cachedDays : cachedOthers;

  function cacheValue(key, value) {
    getCache(key).set(key, value);
    if (cachedDays.size > MAX_CACHED_DAYS) {
      cachedDays.delete(cachedDays.keys().next().value);
    }
  }

  function readValue(key, schema, defaultValue) {
    const cache = getCache(key);
    if (!cache.has(key)) {
      const text = journal.getString(key);
      const value = parseJsonWithSchema(text, schema);
      if (
        text !== undefined &&
        value === undefined &&
        !unreadableTexts.has(key)
      ) {
        unreadableTexts.set(key, text);
        onUnreadableValue();
      }
      cacheValue(key, value === undefined ? defaultValue : value);
    }
    return cache.get(key);
  }

  /** @param values Map of key to value. */
  function writeValues(values) {
    const writes = new Map();
    unreadableTexts.forEach((text, key) => {
      writes.set(findQuarantineKey(key, journal.getString), text);
      writes.set(key, null);
    });
    values.forEach((value, key) => writes.set(key, JSON.stringify(value)));
    journal.writeAtomically(writes);
    unreadableTexts.clear();
    values.forEach((value, key) => cacheValue(key, value));
  }

  return {
    readValue,
    writeValues,
    listUnreadableKeys: () => [...unreadableTexts.keys()],
  };
}

export const FORMAT_VERSION_KEY = 'formatVersion';
export const JOURNAL_KEY = 'journal';
export const STALE_INDEX_KEY = 'index:stale';
export const DAY_PREFIX = 'day:';
export const QUARANTINE_PREFIX = 'quarantine:';

export function getDayKey(day) {
  return `${DAY_PREFIX}${day}`;
}

export function getCollectionKey(kind) {
  return `records:${kind}`;
}

export function getStateKey(name) {
  return `state:${name}`;
}

/** @param period `YYYY-MM`, `YYYY`, or the empty string for the root. */
export function getIndexKey(period) {
  return `index:${period || 'root'}`;
}

/** @returns The days that `keys` name, oldest first. */
export function extractDays(keys) {
  return keys
    .filter(key => key.startsWith(DAY_PREFIX))
    .map(key => key.slice(DAY_PREFIX.length))
    .sort();
}

/** @returns An unused key under which to keep the unreadable value of `key`. */
export function findQuarantineKey(key, getString) {
  let index = 1;
  while (getString(`${QUARANTINE_PREFIX}${index}:${key}`) !== undefined) {
    index += 1;
  }
  return `${QUARANTINE_PREFIX}${index}:${key}`;
}

import { compareStrings } from './ordering';
import { getDay, getInstant } from './timestamps';

export function filterByKind(records, kind) {
  return records.filter(record => record.kind === kind);
}

function getSortInstant(entry) {
  return entry.at === null ? 0 : getInstant(entry.at);
}

/** Oldest first. Sticks without a time come before all timed entries. */
export function sortEntries(entries) {
  return [...entries].sort(
    (left, right) =>
      getSortInstant(left) - getSortInstant(right) ||
      compareStrings(left.id, right.id),
  );
}

/** The only valid way to change `at`: `originDay` lets every phone find the previous version. */
export function setEntryTime(entry, at) {
  const day = getDay(at);
  if (day === entry.day) {
    return { ...entry, at };
  }
  return { ...entry, at, day, originDay: entry.originDay ?? entry.day };
}

export const UNDO_WINDOW_MS = 10_000;

export function canUndoEntry(entry, now) {
  return now.instant - getInstant(entry.at) <= UNDO_WINDOW_MS;
}

/** @returns The latest timed entry of one of `kinds`, or null. */
export function findLatestEntry(records, kinds) {
  return (
    sortEntries(
      records.filter(
        record => kinds.includes(record.kind) && record.at !== null,
      ),
    ).pop() ?? null
  );
}

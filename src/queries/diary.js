import { getEarlierDay } from '../rules/days';
import {
  countDiaryEntries,
  createDiaryRows,
  getFirstFreeDay,
  isDiaryDayLocked,
  selectDiaryEntries,
} from '../rules/diary';
import { memoizeByReference } from '../rules/memoizeByReference';
import { findLatestDays } from './history';
import { getSavings } from './savings';

/**
 * The rows of the latest `dayLimit` days that have entries. Reads digests only: a day's records are
 * parsed when `getDiaryEntry` is called for one of its rows.
 * @param lastDay The day to start at, or null for the latest.
 */
export function getDiaryPage(store, today, hasPlus, dayLimit, lastDay = null) {
  // One extra day shows whether another page follows.
  const days = findLatestDays(store, {
    counter: 'diaryDayCount',
    isMatch: (digest, day) =>
      countDiaryEntries(digest) > 0 && (lastDay === null || day <= lastDay),
    limit: dayLimit + 1,
  });
  const visibleDays = days.filter(
    ({ day }) => !isDiaryDayLocked(day, today, hasPlus),
  );
  return {
    rows: visibleDays.slice(0, dayLimit).flatMap(createDiaryRows),
    hasNextPage: visibleDays.length > dayLimit,
    hasLockedDays: visibleDays.length < days.length,
  };
}

// The rows of a day share one sort.
const selectMemoizedEntries = memoizeByReference(selectDiaryEntries);

/** @returns null if the day has no entry at `index`. */
export function getDiaryEntry(store, day, index) {
  return selectMemoizedEntries(store.getDayRecords(day))[index] ?? null;
}

/** The earliest day that the diary's date pickers offer. */
export function getFirstDiaryDay(store, today, hasPlus) {
  const firstFreeDay = getFirstFreeDay(today);
  return hasPlus
    ? getEarlierDay(getSavings(store, today).firstDay, firstFreeDay)
    : firstFreeDay;
}

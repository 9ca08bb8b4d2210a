import { addDays } from './days';
import { sortEntries } from './entries';

export const DIARY_KINDS = ['stickLog', 'cravingLog', 'checkIn'];
export const FREE_DIARY_DAYS = 14;

export function getFirstFreeDay(today) {
  return addDays(today, 1 - FREE_DIARY_DAYS);
}

export function isDiaryDayLocked(day, today, hasPlus) {
  return !hasPlus && day < getFirstFreeDay(today);
}

export function countDiaryEntries(digest) {
  return digest.stickCount + digest.cravingCount + digest.checkInCount;
}

/** Newest first, then the sticks without a time. */
export function selectDiaryEntries(records) {
  return sortEntries(
    records.filter(record => DIARY_KINDS.includes(record.kind)),
  ).reverse();
}

/** A header row and one row per entry. An entry row holds its index in `selectDiaryEntries`. */
export function createDiaryRows({ day, digest }) {
  const entryCount = countDiaryEntries(digest);
  return [
    { type: 'header', key: day, day },
    ...Array.from({ length: entryCount }, (_, index) => ({
      type: 'entry',
      key: `${day}/${index}`,
      day,
      index,
      isLast: index === entryCount - 1,
    })),
  ];
}

import { getSetupDay } from '../rules/ceiling';
import { canConfirmDay } from '../rules/confirmation';
import { addDays } from '../rules/days';
import { findLatestEntry } from '../rules/entries';
import { getRecentRecords } from './days';

/** @returns The last stick or craving of yesterday and today, or null. */
export function getLastLog(store, today) {
  return findLatestEntry(getRecentRecords(store, today), [
    'stickLog',
    'cravingLog',
  ]);
}

export function getLastStickAt(store, today) {
  return (
    store.getDayDigest(today).lastStickAt ??
    store.getDayDigest(addDays(today, -1)).lastStickAt
  );
}

/** The days that Today offers to confirm. It never prompts for a day before setup. */
export function listPromptedDays(store, now) {
  const setupDay = getSetupDay(store.getRecords('plan'));
  return [now.day, addDays(now.day, -1)].filter(
    day => day >= setupDay && canConfirmDay(day, now),
  );
}

export function getStickCount(store, day) {
  return store.getDayDigest(day).stickCount;
}

import { getCeiling, isDayOver } from '../rules/ceiling';
import { listDays } from '../rules/days';

/** The digest of `day` with its `ceiling` (null before setup) and `isOver`. Reads no entries. */
export function getDayOverview(store, day) {
  const plans = store.getRecords('plan');
  const digest = store.getDayDigest(day);
  return {
    ...digest,
    day,
    ceiling: getCeiling(plans, day),
    isOver: isDayOver(plans, day, digest),
  };
}

export function listDayOverviews(store, firstDay, lastDay) {
  return listDays(firstDay, lastDay).map(day => getDayOverview(store, day));
}

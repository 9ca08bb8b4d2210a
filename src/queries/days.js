import { getCeiling, isDayOver } from '../rules/ceiling';
import { addDays, listDays } from '../rules/days';
import { summarizeDay } from '../rules/summary';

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

/** The records of yesterday and today, for rules that look back across midnight. */
export function getRecentRecords(store, today) {
  return store
    .getDayRecords(addDays(today, -1))
    .concat(store.getDayRecords(today));
}

export function getDaySummary(store, day) {
  return summarizeDay(day, store.getDayDigest(day), {
    plans: store.getRecords('plan'),
    pricings: store.getRecords('pricing'),
  });
}

import { getDayRecordReference } from '../rules/confirmation';
import { countDaysBetween } from '../rules/days';
import { createPastDayRecords, getPastDayRange } from '../rules/pastDays';
import { listRevocableAwards, listSetupCountedDays } from './milestones';

/** `dayCount` is 0 unless the user stopped before setup. */
export function getPastDayCounting(store) {
  const { stopDate, setupDay } = getPastDayRange(store.getRecords('plan'));
  return {
    dayCount: countDaysBetween(stopDate, setupDay),
    isCounted: store.getSummary().setupCountedDayCount > 0,
  };
}

/** The day records of `countedDays`, and the milestones that depend on them. */
export function listPastDayRemovals(store, countedDays) {
  return [
    ...countedDays.map(({ day }) => getDayRecordReference(day)),
    ...listRevocableAwards(store, countedDays),
  ];
}

/** The `{ save, remove }` that keep the counted days in line with a corrected stop date in `nextPlans`. */
export function getPastDayCorrection(store, nextPlans, now) {
  const { stopDate } = getPastDayRange(nextPlans);
  if (
    !getPastDayCounting(store).isCounted ||
    stopDate === getPastDayRange(store.getRecords('plan')).stopDate
  ) {
    return { save: [], remove: [] };
  }
  return {
    save: createPastDayRecords(nextPlans, store.getDayDigest, now),
    remove: listPastDayRemovals(
      store,
      listSetupCountedDays(store).filter(({ day }) => day < stopDate),
    ),
  };
}

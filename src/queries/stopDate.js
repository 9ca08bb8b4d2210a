import { countDaysBetween } from '../rules/days';
import { DAYS_SINCE_STOP_RANGE } from '../rules/setup/fields';

/** @returns `{ day, daysAgo, daysAgoRange }` for a user who had stopped before setup, or null. */
export function getStopDate(store, today) {
  const [firstPlan] = store.getRecords('plan');
  if (firstPlan.mode !== 'stopped') {
    return null;
  }
  const daysSinceSetup = Math.max(
    0,
    countDaysBetween(firstPlan.startDate, today),
  );
  return {
    day: firstPlan.quitDate,
    daysAgo: countDaysBetween(firstPlan.quitDate, today),
    daysAgoRange: {
      min: daysSinceSetup,
      max: daysSinceSetup + DAYS_SINCE_STOP_RANGE.max,
    },
  };
}

import { getSetupDay } from '../rules/ceiling';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastDayOfMonth,
  getMonthOfDay,
  getYear,
  listDaysOfMonth,
} from '../rules/days';
import { getDayOverview } from './days';
import { getPricing } from './savings';

const MAX_REVIEW_DAYS = 90;

/** The days since setup and before today that are neither confirmed nor skipped. */
export function countOpenDays(store, today) {
  const pastDayCount = countDaysBetween(
    getSetupDay(store.getRecords('plan')),
    today,
  );
  // After westward travel, tomorrow can already have an answer.
  const currentAnswerCount = [today, addDays(today, 1)].filter(
    day => store.getDayDigest(day).status !== 'open',
  ).length;
  return Math.max(
    0,
    pastDayCount -
      (store.getSummary().answeredPlanDayCount - currentAnswerCount),
  );
}

function isMonthAnswered(store, month) {
  const summary = store.getSummariesByMonth(getYear(month))[month];
  return (
    summary?.answeredPlanDayCount === Number(getLastDayOfMonth(month).slice(-2))
  );
}

/** The latest open days, newest first, and the number of earlier ones that a next review will list. */
export function getDayReview(store, today) {
  const setupDay = getSetupDay(store.getRecords('plan'));
  const openDays = [];
  for (
    let month = getMonthOfDay(today);
    month >= getMonthOfDay(setupDay) && openDays.length < MAX_REVIEW_DAYS;
    month = addMonths(month, -1)
  ) {
    if (!isMonthAnswered(store, month)) {
      openDays.push(
        ...listDaysOfMonth(month)
          .reverse()
          .filter(
            day =>
              day >= setupDay &&
              day < today &&
              store.getDayDigest(day).status === 'open',
          ),
      );
    }
  }
  const overviews = openDays.slice(0, MAX_REVIEW_DAYS).map(day => ({
    ...getDayOverview(store, day),
    usualCount: getPricing(store, day).baselineDaily,
  }));
  return {
    overviews,
    earlierDayCount: Math.max(
      0,
      countOpenDays(store, today) - overviews.length,
    ),
  };
}

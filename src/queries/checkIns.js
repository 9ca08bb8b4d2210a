import { monthsInYear } from 'date-fns/constants';
import { computeRatingAverages, summarizeCheckIns } from '../rules/checkIns';
import { EMPTY_DAY_DIGEST } from '../rules/dayDigest';
import {
  addMonths,
  getYear,
  getEarlierDay,
  getMonthOfDay,
  listDaysOfMonth,
} from '../rules/days';

export function getCheckInOverview(store) {
  return summarizeCheckIns(store.getSummary());
}

function createPoint(period, totals = EMPTY_DAY_DIGEST) {
  return { period, ...computeRatingAverages(totals) };
}

/** @returns The average ratings of each day of `month`. */
export function getMonthRatings(store, month) {
  const digests = store.getDigestsByDay(month);
  return listDaysOfMonth(month).map(day => createPoint(day, digests[day]));
}

/** @returns The average ratings of each month in the year of `selectedMonth`. */
export function getYearRatings(store, selectedMonth) {
  const year = getYear(selectedMonth);
  const summaries = store.getSummariesByMonth(year);
  return Array.from({ length: monthsInYear }, (_, index) => {
    const month = addMonths(`${year}-01`, index);
    return createPoint(month, summaries[month]);
  });
}

function findFirstCheckInPeriod(summaries) {
  return Object.keys(summaries)
    .sort()
    .find(period => summaries[period].checkInCount > 0);
}

/** @returns `{ min, max }`, from the month of the first check-in to the current month. */
export function getCheckInMonthRange(store, today) {
  const max = getMonthOfDay(today);
  const year = findFirstCheckInPeriod(store.getSummariesByYear());
  const firstMonth = year
    ? findFirstCheckInPeriod(store.getSummariesByMonth(year))
    : max;
  return { min: getEarlierDay(firstMonth, max), max };
}

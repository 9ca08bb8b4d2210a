import { getLastDayOfMonth, toEpochDay } from '../rules/days';
import { Money } from '../rules/money';
import { computeSavingsTotals } from '../rules/savings';
import { getDaySummary } from './days';

// The series opens at most this many years or months, so its cost does not grow with the history.
const MAX_EXPANDED_PERIODS = 3;

function listConfirmedPeriods(summariesByPeriod, getLastDay) {
  return Object.keys(summariesByPeriod)
    .sort()
    .map(period => ({
      period,
      summary: summariesByPeriod[period],
      lastDay: getLastDay(period),
    }))
    .filter(({ summary }) => summary.confirmedDayCount > 0);
}

function listConfirmedDays(store, month) {
  const entries = Object.keys(store.getDigestsByDay(month)).map(day => [
    day,
    getDaySummary(store, day),
  ]);
  return listConfirmedPeriods(Object.fromEntries(entries), day => day);
}

function listSeriesPeriods(store) {
  const years = listConfirmedPeriods(
    store.getSummariesByYear(),
    year => `${year}-12-31`,
  );
  if (years.length > MAX_EXPANDED_PERIODS) {
    return years;
  }
  const months = years.flatMap(({ period }) =>
    listConfirmedPeriods(store.getSummariesByMonth(period), getLastDayOfMonth),
  );
  return months.length > MAX_EXPANDED_PERIODS
    ? months
    : months.flatMap(({ period }) => listConfirmedDays(store, period));
}

/** The running total in `currency`, by day, month or year, as `{ epochDay, amount }` chart points that start at 0. */
export function getSavingsSeries(store, currency) {
  const { firstConfirmedDay, lastConfirmedRun } = store.getSummary();
  if (firstConfirmedDay === null) {
    return [];
  }
  const pricings = store
    .getRecords('pricing')
    .filter(pricing => pricing.currency === currency);
  const points = [{ epochDay: toEpochDay(firstConfirmedDay) - 1, amount: 0 }];
  let runningTotal = new Money(0);
  for (const { summary, lastDay } of listSeriesPeriods(store)) {
    runningTotal = runningTotal.plus(
      computeSavingsTotals(summary, pricings)[0]?.amount ?? 0,
    );
    points.push({
      epochDay: Math.min(toEpochDay(lastDay), lastConfirmedRun.lastEpochDay),
      amount: runningTotal.toNumber(),
    });
  }
  return points;
}

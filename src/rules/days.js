import { millisecondsInDay } from 'date-fns/constants';

// A day is a `YYYY-MM-DD` string, so days compare with < and >. The arithmetic runs in UTC,
// which has no clock changes and does not depend on the time zone that Hermes caches.

export function toEpochDay(day) {
  return Date.parse(day) / millisecondsInDay;
}

export function fromEpochDay(epochDay) {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

export function addDays(day, dayCount) {
  return fromEpochDay(toEpochDay(day) + dayCount);
}

/** Negative if `toDay` precedes `fromDay`. */
export function countDaysBetween(fromDay, toDay) {
  return toEpochDay(toDay) - toEpochDay(fromDay);
}

/** Both bounds are inclusive. Empty if `lastDay` precedes `firstDay`. */
export function listDays(firstDay, lastDay) {
  const firstEpochDay = toEpochDay(firstDay);
  const length = Math.max(0, toEpochDay(lastDay) - firstEpochDay + 1);
  return Array.from({ length }, (_, index) =>
    fromEpochDay(firstEpochDay + index),
  );
}

/** @returns `YYYY-MM` */
export function getMonthOfDay(day) {
  return day.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthOfDay(date.toISOString());
}

export function getLastDayOfMonth(month) {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

export function listDaysOfMonth(month) {
  return listDays(`${month}-01`, getLastDayOfMonth(month));
}

export function getEarlierDay(left, right) {
  return left < right ? left : right;
}

export function getLaterDay(left, right) {
  return left > right ? left : right;
}

export function clampMonth(month, { min, max }) {
  return getLaterDay(min, getEarlierDay(month, max));
}

/** The weeks, Monday to Sunday, that overlap `month`. */
export function listWeeksOfMonth(month) {
  const firstDay = `${month}-01`;
  const daysSinceMonday = (new Date(firstDay).getUTCDay() + 6) % 7;
  const weeks = [];
  for (
    let monday = addDays(firstDay, -daysSinceMonday);
    monday <= getLastDayOfMonth(month);
    monday = addDays(monday, 7)
  ) {
    weeks.push(listDays(monday, addDays(monday, 6)));
  }
  return weeks;
}

export function getYear(dayOrMonth) {
  return dayOrMonth.slice(0, 4);
}

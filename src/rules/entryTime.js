import { millisecondsInMinute } from 'date-fns/constants';
import {
  createTimestamp,
  getDay,
  getMinuteOfDay,
  toTimeText,
} from './timestamps';
import { getWallClockInstant } from './timeZones';

const OFFSET_INDEX = 'YYYY-MM-DDTHH:mm:ss.SSS'.length;

/** The timestamp of a wall-clock time, with the UTC offset that `timeZone` had at that time. */
export function createLocalTimestamp(day, minuteOfDay, timeZone) {
  const instant = getWallClockInstant(day, minuteOfDay, timeZone);
  // Derived from the instant, so that a time which a clock change skipped reads as it was typed.
  const offsetMinutes =
    minuteOfDay + (Date.parse(day) - instant) / millisecondsInMinute;
  return createTimestamp(instant, offsetMinutes);
}

/** Keeps the UTC offset of `timestamp`. An unchanged minute also keeps its seconds, and so the order of entries. */
export function replaceWallClock(timestamp, day, minuteOfDay) {
  if (day === getDay(timestamp) && minuteOfDay === getMinuteOfDay(timestamp)) {
    return timestamp;
  }
  return `${day}T${toTimeText(minuteOfDay)}:00.000${timestamp.slice(OFFSET_INDEX)}`;
}

import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import {
  createTimestamp,
  getDay,
  getMinuteOfDay,
  toTimeText,
} from './timestamps';

const OFFSET_INDEX = 'YYYY-MM-DDTHH:mm:ss.SSS'.length;

/** The timestamp of a wall-clock time, with the UTC offset that `timeZone` had at that time. */
export function createLocalTimestamp(day, minuteOfDay, timeZone) {
  const toInstant = offsetMinutes =>
    Date.parse(day) + (minuteOfDay - offsetMinutes) * millisecondsInMinute;
  const refineOffset = offsetMinutes =>
    tzOffset(timeZone, new Date(toInstant(offsetMinutes)));
  // The first estimate can fall on the other side of a clock change.
  const offsetMinutes = refineOffset(refineOffset(0));
  return createTimestamp(toInstant(offsetMinutes), offsetMinutes);
}

/** Keeps the UTC offset of `timestamp`. An unchanged minute also keeps its seconds, and so the order of entries. */
export function replaceWallClock(timestamp, day, minuteOfDay) {
  if (day === getDay(timestamp) && minuteOfDay === getMinuteOfDay(timestamp)) {
    return timestamp;
  }
  return `${day}T${toTimeText(minuteOfDay)}:00.000${timestamp.slice(OFFSET_INDEX)}`;
}

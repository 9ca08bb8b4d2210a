import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

// A timestamp is ISO 8601 with the UTC offset in force when it was taken. Its day and
// wall-clock time are read from the text, so a later time zone change cannot move them.

/** @returns `HH:mm` */
export function toTimeText(minuteOfDay) {
  const hours = String(Math.floor(minuteOfDay / minutesInHour)).padStart(
    2,
    '0',
  );
  const minutes = String(minuteOfDay % minutesInHour).padStart(2, '0');
  return `${hours}:${minutes}`;
}

export function createTimestamp(instant, offsetMinutes) {
  const wallClock = new Date(instant + offsetMinutes * millisecondsInMinute)
    .toISOString()
    .slice(0, -1);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${toTimeText(Math.abs(offsetMinutes))}`;
}

export function getInstant(timestamp) {
  return Date.parse(timestamp);
}

export function getDay(timestamp) {
  return timestamp.slice(0, 10);
}

export function getMinuteOfDay(timestamp) {
  return (
    Number(timestamp.slice(11, 13)) * minutesInHour +
    Number(timestamp.slice(14, 16))
  );
}

/** A moment is the `now` argument of the rules. */
export function createMoment(instant, offsetMinutes) {
  const timestamp = createTimestamp(instant, offsetMinutes);
  return {
    instant,
    offsetMinutes,
    timestamp,
    day: getDay(timestamp),
    minuteOfDay: getMinuteOfDay(timestamp),
  };
}

/** Zero if the clock was set back to before `timestamp`. */
export function getElapsedTime(timestamp, now) {
  const totalMinutes = Math.max(
    0,
    Math.floor((now.instant - getInstant(timestamp)) / millisecondsInMinute),
  );
  return {
    hours: Math.floor(totalMinutes / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
}

import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A phone can name a zone that its Intl rejects. The engine's own offset then keeps the app usable. */
export function getOffsetMinutes(timeZone, instant) {
  const date = new Date(instant);
  const offsetMinutes = tzOffset(timeZone, date);
  return Number.isNaN(offsetMinutes)
    ? -date.getTimezoneOffset()
    : offsetMinutes;
}

/** A wall-clock time that a clock change skips moves forward. One that it repeats is the first of the two. */
export function getWallClockInstant(day, minuteOfDay, timeZone) {
  const getOffsetMs = instant =>
    getOffsetMinutes(timeZone, instant) * millisecondsInMinute;
  const wallClock = Date.parse(day) + minuteOfDay * millisecondsInMinute;
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    shiftMs => wallClock - getOffsetMs(wallClock + shiftMs),
  );
  return (
    candidates.find(instant => instant + getOffsetMs(instant) === wallClock) ??
    candidates[0]
  );
}

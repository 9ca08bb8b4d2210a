import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { createMoment, getInstant } from './timestamps';

function countMinutesForward(fromMinute, toMinute) {
  return (toMinute - fromMinute + minutesInDay) % minutesInDay;
}

/** Waking hours may cross midnight. */
function countWakingMinutes({ wakeMinute, sleepMinute }) {
  return countMinutesForward(wakeMinute, sleepMinute);
}

export function getPacingGapMinutes(wakingHours, ceiling) {
  return Math.floor(countWakingMinutes(wakingHours) / ceiling);
}

function isGapPastBedtime({ wakingHours, start, end, now }) {
  const countMinutesTo = moment =>
    (moment.instant - start.instant) / millisecondsInMinute;
  const wakingMinutes = countWakingMinutes(wakingHours);
  const minutesToBedtime = countMinutesForward(
    start.minuteOfDay,
    wakingHours.sleepMinute,
  );
  const startsAfterBedtime = minutesToBedtime > wakingMinutes;
  if (startsAfterBedtime) {
    return end.day > now.day;
  }
  const minutesToWaking = minutesToBedtime + minutesInDay - wakingMinutes;
  return (
    countMinutesTo(end) > minutesToBedtime &&
    countMinutesTo(now) < minutesToWaking
  );
}

/** @returns `{ endMinute, isPastBedtime }` while the gap after the last stick runs, otherwise null. */
export function findRunningGap({ wakingHours, ceiling, lastStickAt, now }) {
  if (ceiling === 0 || lastStickAt === null) {
    return null;
  }
  const gapMinutes = getPacingGapMinutes(wakingHours, ceiling);
  // Whole minutes, so that the gap ends at the time shown.
  const startInstant =
    Math.floor(getInstant(lastStickAt) / millisecondsInMinute) *
    millisecondsInMinute;
  const start = createMoment(startInstant, now.offsetMinutes);
  const end = createMoment(
    startInstant + gapMinutes * millisecondsInMinute,
    now.offsetMinutes,
  );
  if (now.instant < start.instant || now.instant >= end.instant) {
    return null;
  }
  return {
    endMinute: end.minuteOfDay,
    isPastBedtime: isGapPastBedtime({ wakingHours, start, end, now }),
  };
}

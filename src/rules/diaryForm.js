import { FREE_DIARY_DAYS, isDiaryDayLocked } from './diary';
import { setEntryTime } from './entries';
import { createLocalTimestamp, replaceWallClock } from './entryTime';
import { CHECK_IN_PARSERS } from './input/fieldParsers';
import { parseTime, toTimeInput } from './input/parseTime';
import { acceptInput, rejectInput } from './input/result';
import { getInstant, getMinuteOfDay } from './timestamps';

// In this file, `entry` is the entry being edited, or null for a new one.

const EDITABLE_FIELDS_BY_KIND = {
  stickLog: ['triggerId'],
  cravingLog: ['triggerId', 'intensity'],
  checkIn: Object.keys(CHECK_IN_PARSERS),
};

export function createEntryFields({ entry, now, uses24HourClock }) {
  const { text, meridiem } = toTimeInput(
    getMinuteOfDay(entry?.at ?? now.timestamp),
    uses24HourClock,
  );
  return {
    kind: entry?.kind ?? 'stickLog',
    day: entry?.day ?? now.day,
    time: entry?.at === null ? '' : text,
    meridiem,
    triggerId: entry?.triggerId ?? null,
    intensity: entry?.intensity ?? null,
    mood: entry?.mood ?? null,
    confidence: entry?.confidence ?? null,
    note: entry?.note ?? '',
  };
}

/** @returns The new `at`. It is null for a stick that stays on its day without a time. */
function parseEntryTime({ time, meridiem, day }, entry, now) {
  const { value: minuteOfDay, error } = parseTime(time, meridiem);
  if (error) {
    const staysUntimed =
      error.code === 'timeRequired' && entry?.at === null && day === entry.day;
    return staysUntimed ? acceptInput(null) : { error };
  }
  const at = entry?.at
    ? replaceWallClock(entry.at, day, minuteOfDay)
    : createLocalTimestamp(day, minuteOfDay, now.timeZone);
  // An unchanged time passes, so an entry stays editable after the clock is set back.
  return at !== entry?.at && getInstant(at) > now.instant
    ? rejectInput('timeInFuture')
    : acceptInput(at);
}

export function createEntryParsers({ entry, now, hasPlus }) {
  const checkInParsers = Object.entries(CHECK_IN_PARSERS).map(
    ([name, parseField]) => [
      name,
      (value, { kind }) =>
        kind === 'checkIn' ? parseField(value) : acceptInput(value),
    ],
  );
  return {
    day: day =>
      day !== entry?.day && isDiaryDayLocked(day, now.day, hasPlus)
        ? rejectInput('dayLocked', { dayCount: FREE_DIARY_DAYS })
        : acceptInput(day),
    time: (_text, fields) => parseEntryTime(fields, entry, now),
    ...Object.fromEntries(checkInParsers),
  };
}

/** @param values The fields of `createEntryFields`, parsed. */
export function applyEntryValues(entry, values) {
  const editedFields = EDITABLE_FIELDS_BY_KIND[entry.kind].map(name => [
    name,
    values[name],
  ]);
  return {
    ...(values.time === null ? entry : setEntryTime(entry, values.time)),
    ...Object.fromEntries(editedFields),
  };
}

export function createEntry(id, values) {
  const { kind, day } = values;
  return applyEntryValues(
    { kind, id, day, ...(kind === 'cravingLog' && { source: 'tap' }) },
    values,
  );
}

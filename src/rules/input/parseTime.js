import { minutesInHour } from 'date-fns/constants';
import { toTimeText } from '../timestamps';
import { normalizeNumericText } from './digits';
import { acceptInput, rejectInput } from './result';

const HALF_DAY_HOURS = 12;
// A number pad has no colon, so the separator is optional and can be either decimal mark.
const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:., ]?([0-5]\d))?$/;

/**
 * @param meridiem `am` or `pm` on a 12-hour clock, otherwise null. It applies to hours 1 to 12.
 * @returns The minute of the day.
 */
export function parseTime(text, meridiem) {
  const normalizedText = normalizeNumericText(text);
  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) {
    return rejectInput(normalizedText === '' ? 'timeRequired' : 'timeInvalid');
  }
  let hour = Number(match[1]);
  if (meridiem !== null && hour >= 1 && hour <= HALF_DAY_HOURS) {
    hour = (hour % HALF_DAY_HOURS) + (meridiem === 'pm' ? HALF_DAY_HOURS : 0);
  }
  return acceptInput(hour * minutesInHour + Number(match[2] ?? 0));
}

/** The inverse of `parseTime`. @returns `{ text, meridiem }` */
export function toTimeInput(minuteOfDay, uses24HourClock) {
  const text = toTimeText(minuteOfDay);
  if (uses24HourClock) {
    return { text, meridiem: null };
  }
  const [hours, minutes] = text.split(':');
  return {
    text: `${Number(hours) % HALF_DAY_HOURS || HALF_DAY_HOURS}:${minutes}`,
    meridiem: Number(hours) < HALF_DAY_HOURS ? 'am' : 'pm',
  };
}

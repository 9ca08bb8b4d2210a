import { normalizeNumericText } from './digits';
import { acceptInput, rejectInput } from './result';

export function parseInteger(text, { min, max }) {
  const digits = normalizeNumericText(text);
  if (digits === '') {
    return rejectInput('integerRequired', { min, max });
  }
  if (!/^-?\d+$/.test(digits)) {
    return rejectInput('integerInvalid', { min, max });
  }
  const value = Number(digits);
  if (digits.startsWith('-') || value < min || value > max) {
    return rejectInput('integerOutOfRange', { min, max });
  }
  return acceptInput(value);
}

/** The result of a minus or plus button. Text that is not a number counts as 0. */
export function stepInteger(text, step, { min, max }) {
  const value = Math.trunc(Number(normalizeNumericText(text))) || 0;
  return Math.min(max, Math.max(min, value + step));
}

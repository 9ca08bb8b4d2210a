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

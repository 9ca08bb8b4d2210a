import { acceptInput } from './result';

/**
 * @param parsers Map of field name to `(fieldValue, allFieldValues) => ({ value } | { error })`.
 * @returns `{ values, errors }`. Fields without a parser pass through, and invalid ones become undefined.
 */
export function parseFields(fieldValues, parsers) {
  const values = { ...fieldValues };
  const errors = {};
  for (const [name, parseField] of Object.entries(parsers)) {
    const { value, error } = parseField(fieldValues[name], fieldValues);
    values[name] = value;
    if (error) {
      errors[name] = error;
    }
  }
  return { values, errors, isValid: Object.keys(errors).length === 0 };
}

/** A parser that yields `defaultValue` while `isRequired(fields)` is false. */
export function parseOnlyIf(isRequired, parseField, defaultValue) {
  return (text, fields) =>
    isRequired(fields) ? parseField(text, fields) : acceptInput(defaultValue);
}

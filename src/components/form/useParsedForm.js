import { useForm } from 'react-hook-form';
import i18n from '../../localization/i18n';

function parseFields(fieldValues, parsers) {
  const values = { ...fieldValues };
  const errors = {};
  for (const [name, parseField] of Object.entries(parsers)) {
    const { value, error } = parseField(fieldValues[name], fieldValues);
    values[name] = value;
    if (error) {
      errors[name] = {
        type: error.code,
        message: i18n.t(`errors.${error.code}`, error),
      };
    }
  }
  return { values: Object.keys(errors).length === 0 ? values : {}, errors };
}

/**
 * A react-hook-form form whose `handleSubmit` receives parsed values.
 * @param parsers Map of field name to `(text, allFieldValues) => ({ value } | { error })`.
 */
export function useParsedForm({ parsers, ...formOptions }) {
  return useForm({
    ...formOptions,
    resolver: fieldValues => parseFields(fieldValues, parsers),
  });
}

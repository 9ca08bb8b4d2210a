import { useForm } from 'react-hook-form';
import i18n from '../../localization/i18n';
import { parseFields } from '../../rules/input/parseFields';

function resolveForm(fieldValues, parsers) {
  const { values, errors, isValid } = parseFields(fieldValues, parsers);
  const formErrors = Object.entries(errors).map(([name, error]) => [
    name,
    { type: error.code, message: i18n.t(`errors.${error.code}`, error) },
  ]);
  return {
    values: isValid ? values : {},
    errors: Object.fromEntries(formErrors),
  };
}

/**
 * A react-hook-form form whose `handleSubmit` receives parsed values.
 * @param parsers See `parseFields`.
 */
export function useParsedForm({ parsers, ...formOptions }) {
  return useForm({
    ...formOptions,
    resolver: fieldValues => resolveForm(fieldValues, parsers),
  });
}

import { useForm } from 'react-hook-form';
import i18n from '../../localization/i18n';
import { parseFields } from '../../rules/input/parseFields';

function formatInputError(error) {
  return i18n.t(`errors.${error.code}`, error);
}

function resolveForm(fieldValues, parsers, formatError) {
  const { values, errors, isValid } = parseFields(fieldValues, parsers);
  const formErrors = Object.entries(errors).map(([name, error]) => [
    name,
    { type: error.code, message: formatError(error) },
  ]);
  return {
    values: isValid ? values : {},
    errors: Object.fromEntries(formErrors),
  };
}

/**
 * A react-hook-form form whose `handleSubmit` receives parsed values.
 * @param parsers See `parseFields`.
 * @param formatError Returns the message of a parser's error.
 */
export function useParsedForm({
  parsers,
  formatError = formatInputError,
  ...formOptions
}) {
  return useForm({
    ...formOptions,
    resolver: fieldValues => resolveForm(fieldValues, parsers, formatError),
  });
}

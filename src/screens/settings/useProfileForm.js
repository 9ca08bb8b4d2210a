import { useParsedForm } from '../../components/form/useParsedForm';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import { useServices } from '../../context/ServicesContext';
import { useQuery } from '../../context/useQuery';
import { getProfile } from '../../queries/profile';

/**
 * A form for some fields of the profile.
 * @param getDefaultValues Receives the profile.
 * @returns `{ form, dialog, submitForm }`
 */
export function useProfileForm(getDefaultValues, parsers = {}) {
  const { actions } = useServices();
  const profile = useQuery(getProfile);
  const form = useParsedForm({
    defaultValues: getDefaultValues(profile),
    parsers,
  });
  const { dialog, submitForm } = useSaveAndClose(form, actions.updateProfile);
  return { form, dialog, submitForm };
}

import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * The life cycle of a form screen: it closes after a successful save, and asks before losing edits.
 * @param saveValues Receives the parsed values and returns an action result.
 * @returns `dialog` for the screen, `submitForm`, and `closeIfSaved(result)` for other actions such as delete.
 */
export function useSaveAndClose(form, saveValues) {
  const navigation = useNavigation();
  const { dialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const closeIfSaved = result => {
    if (result.ok) {
      allowLeaving();
      navigation.goBack();
    }
  };

  return {
    dialog,
    closeIfSaved,
    submitForm: form.handleSubmit(values => closeIfSaved(saveValues(values))),
  };
}

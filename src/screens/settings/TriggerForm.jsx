import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/form/FormField';
import { useRemoveDialog } from '../../components/form/useRemoveDialog';
import { useSaveAndClose } from '../../components/form/useSaveAndClose';
import { useTriggerLabelForm } from '../../components/form/useTriggerLabelForm';
import { useServices } from '../../context/ServicesContext';
import FormScreen from './components/FormScreen';

/** Renames or removes a custom trigger. */
const TriggerForm = ({ route }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const { id, label } = route.params.trigger;
  const form = useTriggerLabelForm({ id, label });
  const { dialog, submitForm, closeIfSaved } = useSaveAndClose(
    form,
    ({ trigger }) => {
      if (trigger.existingId) {
        form.setError('trigger', { message: t('settings.triggers.duplicate') });
        return { ok: false };
      }
      return actions.renameTrigger(id, trigger.label);
    },
  );

  const { removeDialog, askToRemove } = useRemoveDialog(
    {
      title: t('settings.triggers.removeTitle', { label }),
      body: t('settings.triggers.removeBody'),
      confirmLabel: t('settings.triggers.remove'),
    },
    () => closeIfSaved(actions.removeTrigger(id)),
  );

  return (
    <FormScreen
      title={t('settings.triggers.editTitle')}
      intro={t('settings.triggers.editIntro')}
      dialog={removeDialog || dialog}
      submitForm={submitForm}
    >
      <FormField
        control={form.control}
        name="trigger"
        label={t('settings.triggers.name')}
        onSubmitEditing={submitForm}
        testID="field-trigger-name"
      />
      <Button
        label={t('settings.triggers.remove')}
        variant="danger"
        size="small"
        className="mt-4"
        onPress={askToRemove}
        testID="trigger-remove"
      />
    </FormScreen>
  );
};

export default TriggerForm;

import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import Button from '../Button';
import FormField from '../form/FormField';
import { useTriggerLabelForm } from '../form/useTriggerLabelForm';

/** Calls `onAdd` with the id of the new trigger, or of the existing one with the same label. */
const NewTriggerForm = ({ onAdd }) => {
  const { t } = useTranslation();
  const { actions } = useServices();
  const form = useTriggerLabelForm();

  const submitTrigger = form.handleSubmit(({ trigger }) => {
    const triggerId =
      trigger.existingId ?? actions.addTrigger(trigger.label).value;
    if (triggerId) {
      form.resetField('trigger');
      onAdd(triggerId);
    }
  });

  return (
    <FormField
      control={form.control}
      name="trigger"
      label={t('triggers.custom')}
      onSubmitEditing={submitTrigger}
      accessory={
        <Button
          label={t('triggers.add')}
          variant="link"
          size="small"
          onPress={submitTrigger}
          testID="trigger-add"
        />
      }
      testID="field-trigger"
    />
  );
};

export default NewTriggerForm;

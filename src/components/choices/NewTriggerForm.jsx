import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import Button from '../Button';
import FormField from '../form/FormField';
import { useTriggerLabelForm } from '../form/useTriggerLabelForm';

/**
 * Calls `onAdd` with the id of the new trigger, or of the existing one with the same label.
 * @param submitRef Receives a function that adds any typed label and resolves to whether nothing is left in the field.
 */
const NewTriggerForm = ({ onAdd, submitRef }) => {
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

  useImperativeHandle(submitRef, () => async () => {
    const isEmpty = () => form.getValues('trigger').trim() === '';
    if (!isEmpty()) {
      await submitTrigger();
    }
    return isEmpty();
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

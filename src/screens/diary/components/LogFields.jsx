import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import TriggerChips from '../../../components/choices/TriggerChips';
import RatingField from '../../../components/form/RatingField';

/** The trigger of a stick or craving, and the optional rating of a craving. */
const LogFields = ({ control, hasIntensity }) => {
  const { t } = useTranslation();
  const { field: triggerField } = useController({ control, name: 'triggerId' });
  const { field: intensityField } = useController({
    control,
    name: 'intensity',
  });
  return (
    <>
      <TriggerChips
        label={t('diary.form.trigger')}
        selectedIds={[triggerField.value]}
        onPress={id =>
          triggerField.onChange(id === triggerField.value ? null : id)
        }
      />
      {hasIntensity && (
        <RatingField
          control={control}
          name="intensity"
          label={t('diary.form.intensity')}
        />
      )}
      {hasIntensity && intensityField.value !== null && (
        <Button
          label={t('diary.form.clearIntensity')}
          variant="link"
          size="small"
          onPress={() => intensityField.onChange(null)}
          testID="entry-clear-intensity"
        />
      )}
    </>
  );
};

export default LogFields;

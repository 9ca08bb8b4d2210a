import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FormField from '../../../components/form/FormField';
import SegmentedControl from '../../../components/SegmentedControl';

const EntryTimeField = ({ control, isUntimed }) => {
  const { t } = useTranslation();
  const { field: meridiemField } = useController({
    control,
    name: 'meridiem',
    rules: { deps: 'time' },
  });
  const meridiemControl = meridiemField.value !== null && (
    <View className="mr-1.5 w-28">
      <SegmentedControl
        label={t('diary.form.meridiem')}
        options={[
          { value: 'am', label: t('diary.form.am') },
          { value: 'pm', label: t('diary.form.pm') },
        ]}
        value={meridiemField.value}
        onChange={meridiemField.onChange}
        testID="entry-meridiem"
      />
    </View>
  );
  return (
    <FormField
      control={control}
      name="time"
      label={t('diary.form.time')}
      hint={t('diary.form.timeHint', {
        context: isUntimed ? 'untimed' : undefined,
      })}
      inputMode="decimal"
      selectTextOnFocus
      accessory={meridiemControl}
      testID="field-time"
    />
  );
};

export default EntryTimeField;

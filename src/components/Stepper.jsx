import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import { useChangeAnnouncement } from './useAnnouncement';

/** Changes an integer within `range`. Its parts have the testIDs `<testID>-decrease`, `-value` and `-increase`. */
const Stepper = ({
  label,
  value,
  valueText = String(value),
  range,
  onChange,
  testID,
}) => {
  const { t } = useTranslation();
  useChangeAnnouncement(valueText);
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton
        icon={faMinus}
        label={t('common.decrease', { label })}
        className="bg-soft"
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
        testID={`${testID}-decrease`}
      />
      <AppText
        variant="heading"
        className="min-w-11 shrink text-center"

        testID={`${testID}-value`}
      >
        {valueText}
      </AppText>
      <IconButton
        icon={faPlus}
        label={t('common.increase', { label })}
        className="bg-soft"
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
        testID={`${testID}-increase`}
      />
    </View>
  );
};

export default Stepper;

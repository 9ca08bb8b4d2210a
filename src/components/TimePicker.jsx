import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import AppText from './AppText';
import IconButton from './IconButton';
import SegmentedControl from './SegmentedControl';
import { useChangeAnnouncement } from './useAnnouncement';

const QUARTER_HOURS = ['00', '15', '30', '45'];

/** Picks a time of day to the quarter hour. */
const TimePicker = ({ label, minuteOfDay, onChange, testID }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const timeText = formatter.formatTime(minuteOfDay);
  useChangeAnnouncement(timeText);
  const minuteOfHour = minuteOfDay % minutesInHour;
  const addHours = hourCount =>
    onChange(
      (minuteOfDay + hourCount * minutesInHour + minutesInDay) % minutesInDay,
    );
  const options = QUARTER_HOURS.map(minutes => ({
    value: Number(minutes),
    label: t('common.minuteOption', { minutes }),
  }));
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={faMinus}
          label={t('common.hourEarlier', { label })}
          className="bg-soft"
          onPress={() => addHours(-1)}
          testID={`${testID}-earlier`}
        />
        <AppText variant="title" testID={`${testID}-value`}>
          {timeText}
        </AppText>
        <IconButton
          icon={faPlus}
          label={t('common.hourLater', { label })}
          className="bg-soft"
          onPress={() => addHours(1)}
          testID={`${testID}-later`}
        />
      </View>
      <SegmentedControl
        label={label}
        options={options}
        value={minuteOfHour}
        onChange={minutes => onChange(minuteOfDay - minuteOfHour + minutes)}
        testID={`${testID}-minute`}
      />
    </View>
  );
};

export default TimePicker;

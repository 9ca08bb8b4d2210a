import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SwitchRow from './SwitchRow';
import TimePicker from './TimePicker';

/**
 * @param reminderId `morning` or `evening`.
 * @param onChange Receives the name and the new value of one field of `settings`.
 */
const ReminderCard = ({ reminderId, settings, onChange }) => {
  const { t } = useTranslation();
  const enabledName = `${reminderId}ReminderEnabled`;
  const minuteName = `${reminderId}ReminderMinute`;
  const label = t(`setup.reminders.${reminderId}`);
  return (
    <View className="rounded-card bg-card px-4 py-1">
      <SwitchRow
        label={label}
        description={t(`setup.reminders.${reminderId}Description`)}
        value={settings[enabledName]}
        onChange={isEnabled => onChange(enabledName, isEnabled)}
        testID={`reminder-${reminderId}`}
      />
      {settings[enabledName] && (
        <View className="pb-3">
          <TimePicker
            label={label}
            minuteOfDay={settings[minuteName]}
            onChange={minuteOfDay => onChange(minuteName, minuteOfDay)}
            testID={`reminder-${reminderId}-time`}
          />
        </View>
      )}
    </View>
  );
};

export default ReminderCard;

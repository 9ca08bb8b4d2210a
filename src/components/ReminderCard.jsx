import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { CONFIRM_TODAY_FROM_MINUTE } from '../rules/confirmation';
import { getEveningTiming } from '../rules/reminders';
import AppText from './AppText';
import SwitchRow from './SwitchRow';
import TimePicker from './TimePicker';

/**
 * @param reminderId `morning` or `evening`.
 * @param onChange Receives the name and the new value of one field of `settings`.
 */
const ReminderCard = ({ reminderId, settings, onChange }) => {
  const { t } = useTranslation();
  const { reminders, formatter } = useServices();
  const enabledName = `${reminderId}ReminderEnabled`;
  const minuteName = `${reminderId}ReminderMinute`;
  const label = t(`setup.reminders.${reminderId}`);
  const timing =
    reminderId === 'evening'
      ? getEveningTiming(settings[minuteName])
      : 'sameDay';

  const setEnabled = isEnabled => {
    onChange(enabledName, isEnabled);
    if (isEnabled) {
      reminders.requestPermission();
    }
  };

  return (
    <View className="rounded-card bg-card px-4 py-1">
      <SwitchRow
        label={label}
        description={t(`setup.reminders.${reminderId}Description`)}
        value={settings[enabledName]}
        onChange={setEnabled}
        testID={`reminder-${reminderId}`}
      />
      {settings[enabledName] && (
        <View className="gap-2 pb-3">
          <TimePicker
            label={label}
            minuteOfDay={settings[minuteName]}
            onChange={minuteOfDay => onChange(minuteName, minuteOfDay)}
            testID={`reminder-${reminderId}-time`}
          />
          {timing !== 'sameDay' && (
            <AppText variant="small" color="muted">
              {t(`reminders.eveningTiming.${timing}`, {
                time: formatter.formatTime(CONFIRM_TODAY_FROM_MINUTE),
              })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

export default ReminderCard;

import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DatePicker from '../../../components/calendar/DatePicker';
import FieldError from '../../../components/FieldError';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getFirstDiaryDay } from '../../../queries/diary';
import { FREE_DIARY_DAYS } from '../../../rules/diary';
import { getDayLabel } from '../dayLabel';

const EntryDayField = ({ control, today, hasPlus }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const { field, fieldState } = useController({
    control,
    name: 'day',
    rules: { deps: 'time' },
  });
  const firstDay = useQuery(getFirstDiaryDay, today, hasPlus);
  const [isExpanded, setIsExpanded] = useState(false);
  const dayLabel = getDayLabel(field.value, today, formatter);

  const selectDay = day => {
    field.onChange(day);
    setIsExpanded(false);
  };

  return (
    <View className="gap-1.5">
      <AppText weight="medium">{t('diary.form.day')}</AppText>
      <Touchable
        aria-label={t('diary.form.dayLabel', { day: dayLabel })}
        aria-expanded={isExpanded}
        className={`min-h-[54px] flex-row items-center gap-3 rounded-field border-[1.5px] bg-card px-4 py-3 ${isExpanded ? 'border-primary' : 'border-line'}`}
        onPress={() => setIsExpanded(!isExpanded)}
        testID="entry-day"
      >
        <AppText variant="heading" className="flex-1">
          {dayLabel}
        </AppText>
        <Icon icon={faCalendarDays} color="muted" />
      </Touchable>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
      {isExpanded && (
        <DatePicker
          selectedDay={field.value}
          minDay={firstDay}
          maxDay={today}
          onSelectDay={selectDay}
        />
      )}
      {isExpanded && !hasPlus && (
        <AppText variant="small" color="muted" testID="entry-day-hint">
          {t('diary.form.freeDaysHint', { dayCount: FREE_DIARY_DAYS })}
        </AppText>
      )}
    </View>
  );
};

export default EntryDayField;

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import {
  getDayAccessibilityLabel,
  getDayTone,
} from '../../../components/calendar/dayAppearance';
import MonthCalendar from '../../../components/calendar/MonthCalendar';
import { useServices } from '../../../context/ServicesContext';
import { useToday } from '../../../context/useClock';
import { useQuery } from '../../../context/useQuery';
import { getCalendarMonth } from '../../../queries/plan';
import { getMonthOfDay } from '../../../rules/days';

const HistoryCalendar = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter } = useServices();
  const today = useToday();
  const [browsedMonth, setBrowsedMonth] = useState(null);
  const month = browsedMonth ?? getMonthOfDay(today);
  const { overviews, monthRange } = useQuery(getCalendarMonth, month, today);

  const createMark = overview =>
    overview.day > today
      ? {
          tone: 'plain',
          label: t('plan.calendar.upcomingLabel', {
            day: formatter.formatDay(overview.day, 'weekdayDayMonth'),
            ceiling: overview.ceiling,
          }),
        }
      : {
          tone: getDayTone(overview),
          label: getDayAccessibilityLabel(overview, formatter),
        };

  return (
    <MonthCalendar
      month={month}
      monthRange={monthRange}
      onChangeMonth={setBrowsedMonth}
      marksByDay={Object.fromEntries(
        overviews.map(overview => [overview.day, createMark(overview)]),
      )}
      onSelectDay={day => navigation.navigate('Day', { day })}
    >
      <AppText variant="small" color="muted" className="p-2.5">
        {t('plan.calendar.legend')}
      </AppText>
    </MonthCalendar>
  );
};

export default HistoryCalendar;

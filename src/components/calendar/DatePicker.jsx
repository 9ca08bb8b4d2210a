import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { clampMonth, getMonthOfDay, listDaysOfMonth } from '../../rules/days';
import MonthCalendar from './MonthCalendar';

const DatePicker = ({ selectedDay, minDay, maxDay, onSelectDay }) => {
  const { t } = useTranslation();
  const { formatter } = useServices();
  const today = useToday();
  const monthRange = { min: getMonthOfDay(minDay), max: getMonthOfDay(maxDay) };
  // The browsed month applies until the selection changes.
  const [browsed, setBrowsed] = useState(null);
  const month =
    browsed?.selectedDay === selectedDay
      ? browsed.month
      : clampMonth(getMonthOfDay(selectedDay ?? today), monthRange);

  const createMark = day => {
    const label = formatter.formatDay(day, 'weekdayDayMonthYear');
    return day === selectedDay
      ? { tone: 'selected', label: t('days.selected', { day: label }) }
      : { tone: 'plain', label };
  };
  const selectableDays = listDaysOfMonth(month).filter(
    day => day >= minDay && day <= maxDay,
  );

  return (
    <MonthCalendar
      month={month}
      monthRange={monthRange}
      onChangeMonth={nextMonth => setBrowsed({ month: nextMonth, selectedDay })}
      marksByDay={Object.fromEntries(
        selectableDays.map(day => [day, createMark(day)]),
      )}
      onSelectDay={onSelectDay}
    />
  );
};

export default DatePicker;

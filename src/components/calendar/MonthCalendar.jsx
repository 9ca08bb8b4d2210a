import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { listDays } from '../../rules/days';
import AppText from '../AppText';
import Touchable from '../Touchable';
import DayCircle from './DayCircle';
import MonthSwitcher from './MonthSwitcher';

const MONDAY = 1;
const MONDAY_TO_SUNDAY = listDays('2024-01-01', '2024-01-07');
// No colors here: the library caches its theme at mount.
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

const WeekdayHeader = () => {
  const { formatter } = useServices();
  return (
    <View aria-hidden className="flex-row py-1">
      {MONDAY_TO_SUNDAY.map(day => (
        <AppText
          key={day}
          variant="gridLabel"
          color="muted"
          className="flex-1 text-center"
        >
          {formatter.formatDay(day, 'shortWeekday')}
        </AppText>
      ))}
    </View>
  );
};

const CalendarDay = ({ date, marking, onPress }) => {
  const today = useToday();
  const circle = (
    <DayCircle
      text={date.day}
      tone={marking?.tone ?? 'unavailable'}
      isToday={date.dateString === today}
    />
  );
  if (!marking) {
    return (
      <View aria-hidden className="h-12 w-full items-center justify-center">
        {circle}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={marking.label}
      className="h-12 w-full items-center justify-center"
      onPress={() => onPress(date)}
      testID={`calendar-${date.dateString}`}
    >
      {circle}
    </Touchable>
  );
};

/** @param marksByDay `{ tone, label }` for each day that can be selected. */
const MonthCalendar = ({
  month,
  monthRange,
  onChangeMonth,
  marksByDay,
  onSelectDay,
  children,
}) => (
  <View className="rounded-card bg-card p-1.5">
    <MonthSwitcher month={month} range={monthRange} onChange={onChangeMonth} />
    <Calendar
      key={month}
      current={`${month}-01`}
      firstDay={MONDAY}
      hideExtraDays
      theme={CALENDAR_THEME}
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      markedDates={marksByDay}
      onDayPress={date => onSelectDay(date.dateString)}
    />
    {children}
  </View>
);

export default MonthCalendar;

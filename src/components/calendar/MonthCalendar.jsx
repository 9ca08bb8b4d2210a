import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { getMonthOfDay, listWeeksOfMonth } from '../../rules/days';
import AppText from '../AppText';
import Touchable from '../Touchable';
import DayCircle from './DayCircle';
import MonthSwitcher from './MonthSwitcher';

const CELL_CLASS_NAME = 'h-12 flex-1 items-center justify-center';

const WeekdayHeader = ({ week }) => {
  const { formatter } = useServices();
  return (
    <View aria-hidden className="flex-row py-1">
      {week.map(day => (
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

const CalendarDay = ({ day, mark, isToday, onSelect }) => {
  const circle = (
    <DayCircle
      text={Number(day.slice(-2))}
      tone={mark?.tone ?? 'unavailable'}
      isToday={isToday}
    />
  );
  if (!mark) {
    return (
      <View aria-hidden className={CELL_CLASS_NAME}>
        {circle}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={mark.label}
      className={CELL_CLASS_NAME}
      onPress={() => onSelect(day)}
      testID={`calendar-${day}`}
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
}) => {
  const today = useToday();
  const weeks = listWeeksOfMonth(month);
  const renderDay = day =>
    getMonthOfDay(day) === month ? (
      <CalendarDay
        key={day}
        day={day}
        mark={marksByDay[day]}
        isToday={day === today}
        onSelect={onSelectDay}
      />
    ) : (
      <View key={day} className={CELL_CLASS_NAME} />
    );
  return (
    <View className="gap-0.5 rounded-card bg-card p-1.5">
      <MonthSwitcher
        month={month}
        range={monthRange}
        onChange={onChangeMonth}
      />
      <WeekdayHeader week={weeks[0]} />
      {weeks.map(week => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
      {children}
    </View>
  );
};

export default MonthCalendar;

import { useController } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/useClock';
import { addDays, countDaysBetween } from '../../rules/days';
import { parseInteger } from '../../rules/input/parseInteger';
import DatePicker from '../calendar/DatePicker';
import IntegerField from './IntegerField';

/**
 * A date entered as a number of days from today, or picked on a calendar.
 * @param direction 1 for days ahead, -1 for days ago.
 */
const RelativeDayField = ({
  control,
  name,
  range,
  direction = 1,
  showsCalendar = true,
  ...fieldProps
}) => {
  const { formatter } = useServices();
  const today = useToday();
  const { field } = useController({ control, name });
  const { value: dayCount } = parseInteger(field.value, range);
  const selectedDay =
    dayCount === undefined ? null : addDays(today, dayCount * direction);
  const [minDay, maxDay] = [range.min, range.max]
    .map(bound => addDays(today, bound * direction))
    .sort();
  return (
    <>
      <IntegerField
        control={control}
        name={name}
        range={range}
        hint={
          selectedDay && formatter.formatDay(selectedDay, 'weekdayDayMonthYear')
        }
        {...fieldProps}
      />
      {showsCalendar && (
        <DatePicker
          selectedDay={selectedDay}
          minDay={minDay}
          maxDay={maxDay}
          onSelectDay={day =>
            field.onChange(String(Math.abs(countDaysBetween(today, day))))
          }
        />
      )}
    </>
  );
};

export default RelativeDayField;

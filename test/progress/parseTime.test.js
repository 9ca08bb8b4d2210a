import { minutesInDay } from 'date-fns/constants';
import { parseTime, toTimeInput } from '../../src/rules/input/parseTime';
import { toTimeText } from '../../src/rules/timestamps';

test.each([
  ['9:05', null, '09:05'],
  ['905', null, '09:05'],
  ['123', null, '01:23'],
  ['23.59', null, '23:59'],
  [' 0,00 ', null, '00:00'],
  ['14', null, '14:00'],
  ['１４：３０', null, '14:30'],
  ['12:10', 'am', '00:10'],
  ['12:10', 'pm', '12:10'],
  ['905', 'pm', '21:05'],
  ['21:05', 'am', '21:05'],
])('%j with meridiem %p is %s', (text, meridiem, expected) => {
  expect(toTimeText(parseTime(text, meridiem).value)).toBe(expected);
});

test.each(['24:00', '9:60', '9:5', '95', '-1', '12345', 'noon'])(
  '%j is refused',
  text => {
    expect(parseTime(text, null).error.code).toBe('timeInvalid');
  },
);

test.each([true, false])(
  'every minute survives a round trip with uses24HourClock %s',
  uses24HourClock => {
    const minutes = Array.from({ length: minutesInDay }, (_, minute) => minute);
    const parsedMinutes = minutes
      .map(minute => toTimeInput(minute, uses24HourClock))
      .map(({ text, meridiem }) => parseTime(text, meridiem).value);
    expect(parsedMinutes).toEqual(minutes);
  },
);

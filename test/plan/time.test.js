import { listWeeksOfMonth } from '../../src/rules/days';
import { getMinuteOfDay } from '../../src/rules/timestamps';
import { logSticks, readDay } from '../support/readers';
import { createTestApp } from '../support/testApp';

test('a stick at 20:25 on 7 January at UTC-5 counts on 7 January', () => {
  const app = createTestApp({
    time: '2027-01-07T20:25:00-05:00',
    timeZone: 'America/New_York',
    history: {},
  });
  expect(app.actions.logStick().value).toMatchObject({
    day: '2027-01-07',
    at: '2027-01-07T20:25:00.000-05:00',
  });
});

test('a stick logged in Tokyo keeps its day and time in Los Angeles', () => {
  const app = createTestApp({
    time: '2027-01-10T08:00:00+09:00',
    timeZone: 'Asia/Tokyo',
    history: {},
  });
  app.actions.logStick();
  app.setTimeZone('America/Los_Angeles');
  const { store, formatter } = app.relaunchApp();
  expect(store.getDayRecords('2027-01-09')).toEqual([]);
  expect(
    store
      .getDayRecords('2027-01-10')
      .map(stick => formatter.formatTime(getMinuteOfDay(stick.at))),
  ).toEqual(['08:00']);
});

test('the 25-hour day of a clock change counts as one day', () => {
  const app = createTestApp({
    time: '2027-10-26T00:10:00+02:00',
    history: { planDays: 10 },
  });
  app.setTime('2027-10-31T23:30:00+01:00');
  expect(readDay(app).ceiling).toBe(10);
});

test('a stick after midnight counts on the new day', () => {
  const app = createTestApp({ time: '2027-01-13T23:50:00+01:00', history: {} });
  logSticks(app, 5);
  app.setTime('2027-01-14T00:01:00+01:00');
  app.actions.logStick();
  expect([readDay(app, -1).stickCount, readDay(app).stickCount]).toEqual([
    5, 1,
  ]);
});

test.each([
  ['00:00:03', 0],
  ['00:00:07', 0],
  ['00:00:08', 1],
])(
  'undoing a 23:59:57 stick at %s leaves %i on yesterday',
  (time, expected) => {
    const app = createTestApp({
      time: '2027-01-13T23:59:57+01:00',
      history: {},
    });
    app.actions.logStick();
    app.setTime(`2027-01-14T${time}+01:00`);
    app.actions.undoLastLog();
    expect(readDay(app, -1).stickCount).toBe(expected);
  },
);

test.each([
  ['UTC', '+00:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['America/St_Johns', '-03:30'],
])('a timestamp in %s has the offset %s', (timeZone, offset) => {
  expect(createTestApp({ timeZone }).clock.getNow().timestamp.slice(-6)).toBe(
    offset,
  );
});

test.each([
  ['2027-01', '2026-12-28', 5],
  ['2027-02', '2027-02-01', 4],
  ['2027-08', '2027-07-26', 6],
])(
  'the calendar of %s starts on %s and has %i weeks',
  (month, firstMonday, weekCount) => {
    const weeks = listWeeksOfMonth(month);
    expect([weeks[0][0], weeks.length]).toEqual([firstMonday, weekCount]);
  },
);

test('a time zone that Intl rejects does not stop logging', () => {
  const app = createTestApp({ timeZone: 'Etc/Unknown', history: {} });
  app.actions.logStick();
  expect(readDay(app).stickCount).toBe(1);
});

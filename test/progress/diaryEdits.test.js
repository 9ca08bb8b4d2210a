import {
  createEntryFields,
  createEntryParsers,
} from '../../src/rules/diaryForm';
import { filterByKind } from '../../src/rules/entries';
import { parseFields } from '../../src/rules/input/parseFields';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { readAllRecords, readDay, readSavedAmount } from '../support/readers';
import { createTestApp } from '../support/testApp';
import { HOUR_MS, MINUTE_MS } from '../support/timeUnits';

const YESTERDAY = '2027-01-12';
const RATINGS = { intensity: 3, mood: 4, confidence: 5 };
let app;

const readRecords = kind => filterByKind(readAllRecords(app), kind);
const readStickTimes = () => readRecords('stickLog').map(stick => stick.at);

/** Submits the form of `entry`, or of a new entry for null. @returns The error codes. */
function submitForm(entry, fields, hasPlus = false) {
  const now = app.clock.getNow();
  const { values, errors, isValid } = parseFields(
    { ...createEntryFields({ entry, now, uses24HourClock: true }), ...fields },
    createEntryParsers({ entry, now, hasPlus }),
  );
  if (isValid && entry) {
    app.actions.updateDiaryEntry(entry, values);
  } else if (isValid) {
    app.actions.addDiaryEntry(values);
  }
  return Object.values(errors).map(error => error.code);
}

beforeEach(() => {
  app = createTestApp({
    time: '2027-01-13T12:00:30+01:00',
    history: { mode: 'stopped', elapsedDays: 2 },
    keyValueStore: createFaultyKeyValueStore(),
  });
});

describe('adding an entry', () => {
  test('a forgotten stick changes the count, the savings and the streak', () => {
    submitForm(null, { day: YESTERDAY, time: '905' });
    expect(readDay(app, -1).stickCount).toBe(1);
    expect(readSavedAmount(app)).toBe('19.50');
    expect(app.store.getSummary().streakDayCount).toBe(0);
  });

  test.each([
    ['12:00', []],
    ['12:01', ['timeInFuture']],
    ['', ['timeRequired']],
  ])('at noon, the time %j gives the errors %j', (time, expected) => {
    expect(submitForm(null, { time })).toEqual(expected);
  });

  test.each([
    ['2026-07-01', '08:00', '+02:00'],
    ['2026-10-25', '01:30', '+02:00'],
    ['2026-10-25', '03:30', '+01:00'],
    ['2026-03-29', '01:30', '+01:00'],
  ])('%s at %s in Berlin takes the offset %s', (day, time, offset) => {
    submitForm(null, { day, time }, true);
    expect(readStickTimes()).toEqual([`${day}T${time}:00.000${offset}`]);
  });

  test('a time that a clock change skipped at midnight stays on its day', () => {
    app.setTimeZone('America/Santiago');
    submitForm(null, { day: '2026-09-06', time: '00:30' }, true);
    expect(readStickTimes()[0]).toMatch(/^2026-09-06T00:30/);
  });

  test('a craving needs no rating', () => {
    submitForm(null, { kind: 'cravingLog', triggerId: 'coffee' });
    expect(readRecords('cravingLog')).toMatchObject([
      { triggerId: 'coffee', intensity: null },
    ]);
  });

  test('a check-in needs every rating', () => {
    expect(
      submitForm(null, { kind: 'checkIn', ...RATINGS, mood: null }),
    ).toEqual(['ratingRequired']);
  });
});

describe('editing a stick', () => {
  let stick;

  beforeEach(() => {
    stick = app.actions.logStick().value;
  });

  test('a new trigger keeps the exact time', () => {
    submitForm(stick, { triggerId: 'stress' });
    expect(readRecords('stickLog')).toMatchObject([
      { at: stick.at, triggerId: 'stress' },
    ]);
  });

  test("a new time keeps the entry's offset in another time zone", () => {
    app.setTimeZone('Asia/Tokyo');
    submitForm(stick, { time: '8:07' });
    expect(readStickTimes()).toEqual(['2027-01-13T08:07:00.000+01:00']);
  });

  test("the future is judged in the entry's offset", () => {
    app.setTimeZone('Asia/Tokyo');
    expect(submitForm(stick, { time: '13:00' })).toEqual(['timeInFuture']);
  });

  test('it stays editable after the clock is set back', () => {
    app.advanceTime(-HOUR_MS);
    expect(submitForm(stick, { triggerId: 'stress' })).toEqual([]);
  });

  test.each([
    [[YESTERDAY]],
    [[YESTERDAY, '2027-01-11']],
    [[YESTERDAY, '2027-01-13']],
  ])('moving it to %j leaves exactly one entry', days => {
    days.forEach(day => submitForm(stick, { day, time: '11:59' }));
    app = app.relaunchApp();
    expect(readStickTimes()).toEqual([`${days.at(-1)}T11:59:00.000+01:00`]);
  });

  test.each([0, 1, 2, 3, 4])(
    'a move whose writes stop after %i leaves exactly one entry',
    writeCount => {
      app.keyValueStore.rejectWritesAfter(writeCount);
      submitForm(stick, { day: YESTERDAY });
      app.keyValueStore.rejectWritesAfter(Infinity);
      app = app.relaunchApp();
      expect(readDay(app).stickCount + readDay(app, -1).stickCount).toBe(1);
    },
  );

  test('deleting it after a move gives back the savings', () => {
    submitForm(stick, { day: YESTERDAY });
    app.actions.removeDiaryEntry(readRecords('stickLog')[0]);
    expect(readStickTimes()).toEqual([]);
    expect(readSavedAmount(app)).toBe('20.00');
  });

  test.each([
    ['2026-12-31', false, []],
    ['2026-12-30', false, ['dayLocked']],
    ['2026-12-30', true, []],
  ])(
    'a move to %s with hasPlus %s gives the errors %j',
    (day, hasPlus, expected) => {
      expect(submitForm(stick, { day }, hasPlus)).toEqual(expected);
    },
  );
});

describe('a stick without a time', () => {
  let stick;

  beforeEach(() => {
    app.actions.confirmDay(YESTERDAY, 1);
    [stick] = readRecords('stickLog');
  });

  test('takes a trigger and stays without a time', () => {
    submitForm(stick, { triggerId: 'social' });
    expect(readRecords('stickLog')).toMatchObject([
      { at: null, triggerId: 'social' },
    ]);
  });

  test('takes a time', () => {
    submitForm(stick, { time: '2130' });
    expect(readStickTimes()).toEqual([`${YESTERDAY}T21:30:00.000+01:00`]);
  });

  test('needs a time to move to another day', () => {
    expect(submitForm(stick, { day: '2027-01-11' })).toEqual(['timeRequired']);
  });

  test('can be deleted', () => {
    app.actions.removeDiaryEntry(stick);
    expect(readDay(app, -1)).toMatchObject({
      stickCount: 0,
      status: 'confirmed',
    });
  });
});

describe('the check-in of an SOS', () => {
  let checkIn;

  beforeEach(() => {
    const { session } = app.actions.startSos().value;
    app.advanceTime(3 * MINUTE_MS);
    app.actions.saveCheckIn(session, { ...RATINGS, note: null });
    [checkIn] = readRecords('checkIn');
  });

  test('takes new ratings and a note', () => {
    submitForm(checkIn, { mood: 1, note: ' Long day ' });
    expect(readRecords('checkIn')).toMatchObject([
      { ...RATINGS, mood: 1, note: 'Long day' },
    ]);
  });

  test('leaves its session without a link when it is deleted', () => {
    app.actions.removeDiaryEntry(checkIn);
    expect(readRecords('sosSession')).toMatchObject([
      { completed: true, checkInId: null },
    ]);
  });
});

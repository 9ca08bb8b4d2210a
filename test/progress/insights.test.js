import {
  getCheckInMonthRange,
  getCheckInOverview,
  getMonthRatings,
  getYearRatings,
} from '../../src/queries/checkIns';
import {
  getWeeklyInsight,
  getWeekPatterns,
  getWeekUsage,
} from '../../src/queries/insights';
import { extractDays } from '../../src/storage/keys';
import { listKeysReadAfterLaunch } from '../support/coldLaunch';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-01-13';
const createWeek = count => Array(7).fill(count);

/** @param counts The confirmed counts of the days up to yesterday. null is a day without data. */
function createAppWithCounts(counts) {
  return createTestApp({
    time: `${TODAY}T21:00:00+01:00`,
    history: {
      elapsedDays: counts.length,
      getStickCount: ({ dayIndex }) => counts[dayIndex] ?? 0,
      isConfirmed: ({ dayIndex }) => Number.isInteger(counts[dayIndex]),
    },
  });
}

test('a day without data is not zero', () => {
  const { store } = createAppWithCounts([5, null, 0]);
  expect(getWeekUsage(store, TODAY).map(day => day.knownCount)).toEqual([
    null,
    null,
    null,
    5,
    null,
    0,
    null,
  ]);
});

describe('the weekly insight', () => {
  test.each([
    [10, null, 'noData'],
    [null, 8, 'noPreviousWeek'],
    [10, 8, 'fewer'],
    [10, 0, 'fewer'],
    [8, 8, 'same'],
    [0, 1, 'more'],
    [null, 0, 'stickFree'],
    [0, 0, 'stillStickFree'],
  ])('%p a day and then %p is %s', (previousCount, count, expected) => {
    const { store } = createAppWithCounts([
      ...createWeek(previousCount),
      ...createWeek(count),
    ]);
    expect(getWeeklyInsight(store, TODAY).trend).toBe(expected);
  });

  test('averages only the days that have data', () => {
    const { store } = createAppWithCounts([10, null, null, 11, 11]);
    expect(getWeeklyInsight(store, TODAY).current).toEqual({
      dayCount: 3,
      average: 10.7,
    });
  });

  test('leaves out a logged day that is not confirmed', () => {
    const { store } = createTestApp({
      time: `${TODAY}T21:00:00+01:00`,
      history: { elapsedDays: 1, isConfirmed: () => false },
    });
    expect(getWeeklyInsight(store, TODAY).trend).toBe('noData');
  });

  test('includes today only once it is confirmed', () => {
    const { store, actions } = createAppWithCounts([9]);
    actions.logStick();
    expect(getWeeklyInsight(store, TODAY).current.average).toBe(9);
    actions.confirmDay(TODAY);
    expect(getWeeklyInsight(store, TODAY).current.average).toBe(5);
  });
});

describe('patterns', () => {
  let app;
  const readPatterns = () => getWeekPatterns(app.store, TODAY);
  const readUsedBlockIds = () =>
    readPatterns()
      .timeBlocks.filter(block => block.totalCount > 0)
      .map(block => block.id);

  beforeEach(() => {
    app = createAppWithCounts(createWeek(null));
  });

  test('triggers rank by sticks and cravings together', () => {
    app.actions.logStick({ triggerId: 'coffee' });
    app.actions.logStick({ triggerId: 'stress' });
    app.actions.logCraving({ triggerId: 'stress' });
    app.actions.logStick();
    expect(readPatterns().topTriggers).toMatchObject([
      { id: 'stress', stickCount: 1, cravingCount: 1 },
      { id: 'coffee', stickCount: 1, cravingCount: 0 },
    ]);
  });

  test.each([
    ['2027-01-06T23:59', []],
    ['2027-01-07T00:00', ['night']],
    ['2027-01-12T05:00', ['morning']],
    ['2027-01-12T16:59', ['afternoon']],
    ['2027-01-12T21:59', ['evening']],
  ])('a stick at %s counts in %j', (time, expected) => {
    app.setTime(`${time}:00+01:00`);
    app.actions.logStick();
    expect(readUsedBlockIds()).toEqual(expected);
  });

  test('sticks without a time stay out of the time blocks', () => {
    app.actions.confirmDay('2027-01-12', 5);
    expect(readUsedBlockIds()).toEqual([]);
  });
});

describe('check-ins', () => {
  let app;

  function addCheckIn(day, mood) {
    app.actions.addDiaryEntry({
      kind: 'checkIn',
      day,
      time: `${day}T10:00:00.000+01:00`,
      intensity: 0,
      mood,
      confidence: 5,
      note: null,
    });
  }

  beforeEach(() => {
    app = createTestApp({ history: {} });
    [1, 1, 1, 2].forEach(mood => addCheckIn('2026-11-01', mood));
    addCheckIn('2026-11-03', 5);
    addCheckIn('2027-01-02', 4);
  });

  test('six give a count and no averages', () => {
    expect(getCheckInOverview(app.store)).toEqual({
      checkInCount: 6,
      averages: null,
    });
  });

  test('the seventh gives the averages', () => {
    addCheckIn(TODAY, 3);
    expect(getCheckInOverview(app.store).averages).toMatchObject({
      intensity: 0,
      mood: 2.4,
      confidence: 5,
    });
  });

  test('the month view has no rating for a day without check-ins', () => {
    const moods = getMonthRatings(app.store, '2026-11').map(({ mood }) => mood);
    expect(moods.slice(0, 3)).toEqual([1.3, null, 5]);
  });

  test('the year view averages over check-ins, not over days', () => {
    const moods = getYearRatings(app.store, '2026-11').map(({ mood }) => mood);
    expect(moods.slice(9)).toEqual([null, 2, null]);
  });

  test('the views reach back to the first check-in', () => {
    expect(getCheckInMonthRange(app.store, TODAY)).toEqual({
      min: '2026-11',
      max: '2027-01',
    });
  });
});

test("the month and year views read no day's records", () => {
  const readKeys = listKeysReadAfterLaunch(
    { elapsedDays: 70, getCheckInCount: () => 1 },
    store => {
      getMonthRatings(store, '2026-11');
      getYearRatings(store, '2026-11');
    },
  );
  expect(extractDays(readKeys)).toEqual([]);
});

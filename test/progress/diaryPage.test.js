import { getDiaryEntry, getDiaryPage } from '../../src/queries/diary';
import { listKeysReadAfterLaunch } from '../support/coldLaunch';
import { createTestApp } from '../support/testApp';

const TODAY = '2027-01-13';
const createDailyHistory = dayCount => ({
  elapsedDays: dayCount - 1,
  getStickCount: () => 1,
});

function readPage(
  dayCount,
  { today = TODAY, hasPlus = false, dayLimit = 14, lastDay } = {},
) {
  const { store } = createTestApp({ history: createDailyHistory(dayCount) });
  const { rows, ...flags } = getDiaryPage(
    store,
    today,
    hasPlus,
    dayLimit,
    lastDay,
  );
  return { ...flags, newestDay: rows[0]?.day, oldestDay: rows.at(-1)?.day };
}

test.each([
  [14, false],
  [15, true],
])(
  'with %i days of logs, a free user sees 14 and hasLockedDays is %s',
  (dayCount, hasLockedDays) => {
    expect(readPage(dayCount)).toEqual({
      newestDay: TODAY,
      oldestDay: '2026-12-31',
      hasLockedDays,
      hasNextPage: false,
    });
  },
);

test('the oldest free day is locked on the next day', () => {
  expect(readPage(14, { today: '2027-01-14' })).toMatchObject({
    oldestDay: '2027-01-01',
    hasLockedDays: true,
  });
});

test('the lock shows when every entry is older than the free days', () => {
  expect(readPage(1, { today: '2027-03-01' })).toEqual({
    hasLockedDays: true,
    hasNextPage: false,
  });
});

test.each([
  [14, '2026-12-31', true],
  [28, '2026-12-25', false],
])(
  'a paid page of %i days of 20 ends on %s',
  (dayLimit, oldestDay, hasNextPage) => {
    expect(readPage(20, { hasPlus: true, dayLimit })).toMatchObject({
      oldestDay,
      hasNextPage,
      hasLockedDays: false,
    });
  },
);

test('a page can start at an earlier day', () => {
  expect(readPage(20, { lastDay: '2027-01-05' }).newestDay).toBe('2027-01-05');
});

test('a day lists its entries newest first, then the sticks without a time', () => {
  const { store, actions } = createTestApp({
    time: `${TODAY}T21:00:00+01:00`,
    history: {},
  });
  const stick = actions.logStick().value;
  const craving = actions.logCraving().value;
  actions.completePractice('findNeed');
  actions.confirmDay(TODAY, 2);
  const [, ...entryRows] = getDiaryPage(store, TODAY, false, 14).rows;
  expect(
    entryRows.map(({ day, index }) => getDiaryEntry(store, day, index).at),
  ).toEqual([craving.at, stick.at, null]);
});

test('the first page of 400 days reads only the index of the months that it shows', () => {
  const readKeys = listKeysReadAfterLaunch(createDailyHistory(400), store =>
    getDiaryPage(store, TODAY, true, 14),
  );
  expect(
    readKeys.filter(
      key => !/^index:(root|2027|2027-01|2026|2026-12)$/.test(key),
    ),
  ).toEqual([]);
});

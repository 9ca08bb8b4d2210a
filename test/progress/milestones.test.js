import { findSyncedRecordError } from '../../protocol/records';
import { startMilestoneListener } from '../../src/actions/listeners/milestones';
import { listMilestones } from '../../src/queries/milestones';
import { listAllRecords } from '../../src/storage/bucket';
import { getCollectionKey } from '../../src/storage/keys';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import {
  getRelativeDay,
  readAllRecords,
  readSavedAmount,
} from '../support/readers';
import { completeSetup } from '../support/setupAnswers';
import { createTestApp } from '../support/testApp';
import { DAY_MS, MINUTE_MS } from '../support/timeUnits';

const LATER_TIME = '2027-03-01T12:00:00+01:00';
const ZERO_DAY_IDS = [1, 3, 7, 30, 90].map(count => `zeroDays${count}`);

function createListeningApp(options) {
  const app = createTestApp(options);
  app.actions.answerAgeGate(true);
  startMilestoneListener(app);
  return app;
}

function readEarnedDays(app) {
  return Object.fromEntries(
    listMilestones(app.store)
      .filter(milestone => milestone.earnedDay)
      .map(({ id, earnedDay }) => [id, earnedDay]),
  );
}

const readEarnedIds = app => Object.keys(readEarnedDays(app));
const readAwardBucket = app =>
  app.store.readBucket(getCollectionKey('milestone'));
const readAwardVersions = app => listAllRecords(readAwardBucket(app));
const readOtherRecords = app =>
  readAllRecords(app).filter(record => record.kind !== 'milestone');

function runSos(app, durationMs = 3 * MINUTE_MS) {
  const { session } = app.actions.startSos().value;
  app.setTime(Date.parse(session.at) + durationMs);
  app.actions.endSos(session, 'water');
}

test.each([
  [180_000, ['firstSos']],
  [179_000, []],
])('an SOS of %i ms earns %j', (durationMs, expected) => {
  const app = createListeningApp({ history: {} });
  runSos(app, durationMs);
  expect(readEarnedIds(app)).toEqual(expected);
});

test.each([
  [0, 0],
  [1, 1],
  [2, 1],
  [3, 2],
  [7, 3],
  [29, 3],
  [30, 4],
  [89, 4],
  [90, 5],
])('%i confirmed days at zero earn %i badges', (elapsedDays, badgeCount) => {
  const app = createListeningApp({ history: { mode: 'stopped', elapsedDays } });
  expect(readEarnedIds(app)).toEqual(ZERO_DAY_IDS.slice(0, badgeCount));
});

test('zero days add up across a day with sticks, and each badge has the day that reached it', () => {
  const app = createListeningApp({
    history: {
      mode: 'stopped',
      elapsedDays: 15,
      getStickCount: ({ dayIndex }) => Number(dayIndex === 1),
    },
  });
  expect(readEarnedDays(app)).toEqual({
    zeroDays1: '2026-12-29',
    zeroDays3: '2027-01-01',
    zeroDays7: '2027-01-05',
  });
});

test.each([
  ['7.50', ['firstGoal']],
  ['7.51', []],
])('savings of 7.50 toward a goal of %s earn %j', (target, expected) => {
  const app = createListeningApp({
    history: { elapsedDays: 1, goal: { name: 'Book', target } },
  });
  app.actions.confirmDay(getRelativeDay(app, -1), 5);
  expect(readEarnedIds(app)).toEqual(expected);
});

test.each([
  [9, []],
  [10, ['practices10']],
])('%i practices earn %j', (length, expected) => {
  const app = createListeningApp({ history: {} });
  Array.from({ length }, () => app.actions.completePractice('watchWave'));
  expect(readEarnedIds(app)).toEqual(expected);
});

test('a locked badge has the distance left', () => {
  const app = createListeningApp({
    history: { mode: 'stopped', elapsedDays: 5 },
  });
  expect(
    listMilestones(app.store).map(({ remainingCount }) => remainingCount),
  ).toEqual([1, 0, 0, 2, 25, 85, 1, 10]);
});

test('a badge is awarded once', () => {
  const app = createListeningApp({ history: {} });
  runSos(app);
  const awards = readAwardVersions(app);
  app.advanceTime(DAY_MS);
  runSos(app);
  expect(readAwardVersions(app)).toEqual(awards);
});

test('a badge stays when its day is un-confirmed', () => {
  const app = createListeningApp({
    history: { mode: 'stopped', elapsedDays: 1 },
  });
  app.actions.unconfirmDay(getRelativeDay(app, -1));
  expect(readEarnedIds(app)).toEqual(['zeroDays1']);
});

test('an award joins the sync queue as a valid record', () => {
  const app = createListeningApp({
    history: { mode: 'stopped', elapsedDays: 1 },
  });
  expect(
    readAwardBucket(app).pendingRecords.map(findSyncedRecordError),
  ).toEqual([null]);
});

test('a repeated log reads no key and writes only its day', () => {
  const keyValueStore = createFaultyKeyValueStore();
  const app = createListeningApp({
    history: { elapsedDays: 3 },
    keyValueStore,
  });
  app.actions.logStick();
  app.actions.logStick();
  keyValueStore.clearLog();
  app.actions.logStick();
  expect(keyValueStore.log).toMatchObject({
    readKeys: [],
    writtenKeys: ['day:2027-01-13'],
  });
});

test('a launch awards a badge whose write was interrupted', () => {
  const keyValueStore = createFaultyKeyValueStore();
  const app = createListeningApp({
    history: { mode: 'stopped', elapsedDays: 1, isConfirmed: () => false },
    keyValueStore,
  });
  // The stale range and the day are written; the award is not.
  keyValueStore.rejectWritesAfter(2);
  app.actions.confirmDay(getRelativeDay(app, -1), 0);
  expect(readEarnedIds(app)).toEqual([]);
  keyValueStore.rejectWritesAfter(Infinity);
  expect(readEarnedIds(createListeningApp({ keyValueStore }))).toEqual([
    'zeroDays1',
  ]);
});

describe.each(['mergeRemote', 'mergeRestored'])(
  'records that arrive by %s',
  mergeName => {
    let oldPhone;
    let newPhone;
    const mergeRecords = (app, records) =>
      app.store.commit({ [mergeName]: records });

    beforeEach(() => {
      oldPhone = createListeningApp({
        history: {
          mode: 'stopped',
          elapsedDays: 5,
          goal: { name: 'Book', target: '5.00' },
        },
      });
      runSos(oldPhone);
      newPhone = createListeningApp({ time: LATER_TIME, history: {} });
    });

    test('earn their badges', () => {
      mergeRecords(newPhone, readOtherRecords(oldPhone));
      expect(readEarnedIds(newPhone)).toEqual([
        'firstSos',
        'zeroDays1',
        'zeroDays3',
        'firstGoal',
      ]);
    });

    test('keep the original dates when the badges arrive last', () => {
      readOtherRecords(oldPhone)
        .reverse()
        .forEach(record => mergeRecords(newPhone, [record]));
      mergeRecords(newPhone, readAwardVersions(oldPhone));
      expect(readEarnedDays(newPhone)).toEqual(readEarnedDays(oldPhone));
    });

    test('do not replace an earlier award', () => {
      runSos(newPhone);
      mergeRecords(oldPhone, readAwardVersions(newPhone));
      expect(readEarnedDays(oldPhone).firstSos).toBe('2027-01-13');
    });
  },
);

describe("setup's count of 120 past days", () => {
  let app;

  function createSecondPhone() {
    const keyValueStore = createFaultyKeyValueStore(
      app.keyValueStore.getEntries(),
    );
    return createListeningApp({ time: LATER_TIME, keyValueStore });
  }

  beforeEach(() => {
    app = createListeningApp();
    completeSetup(app, { mode: 'stopped', daysSinceStop: '120' });
  });

  test('gives the zero-day badges', () => {
    expect(readEarnedIds(app)).toEqual(ZERO_DAY_IDS);
  });

  test('takes back only its own badges when it is undone', () => {
    app.actions.saveGoal({ name: 'Bike', target: '500', currency: 'EUR' });
    runSos(app);
    expect(readEarnedIds(app)).toContain('firstGoal');
    app.actions.uncountPastDays();
    expect(readEarnedIds(app)).toEqual(['firstSos']);
  });

  test('leaves the badges that other days have since reached', () => {
    app.advanceTime(DAY_MS);
    app.actions.confirmDay(getRelativeDay(app, -1), 0);
    app.actions.uncountPastDays();
    expect(readEarnedIds(app)).toEqual(['zeroDays1']);
  });

  test('gives the same badges each time it is redone', () => {
    const earnedDays = readEarnedDays(app);
    for (let round = 0; round < 3; round += 1) {
      app.actions.uncountPastDays();
      app.actions.countPastDays();
      expect(readEarnedDays(app)).toEqual(earnedDays);
    }
  });

  test('lets a badge that was taken back be earned again', () => {
    app.actions.uncountPastDays();
    app.advanceTime(DAY_MS);
    app.actions.confirmDay(getRelativeDay(app, -1), 0);
    expect(readEarnedDays(app)).toEqual({ zeroDays1: '2027-01-13' });
  });

  test('is not awarded again on a phone that receives the revocation before the days', () => {
    const secondPhone = createSecondPhone();
    app.actions.uncountPastDays();
    secondPhone.store.commit({ mergeRemote: readAwardVersions(app) });
    expect(readEarnedIds(secondPhone)).toEqual([]);
  });

  test.each([0, 1, 2, 3, 60, 122, 123])(
    'is undone with its badges or not at all, if writes stop after %i',
    writeCount => {
      const { keyValueStore, actions, relaunchApp } = createSecondPhone();
      keyValueStore.rejectWritesAfter(writeCount);
      const { ok } = actions.uncountPastDays();
      keyValueStore.rejectWritesAfter(Infinity);
      const relaunchedApp = relaunchApp();
      expect([
        readSavedAmount(relaunchedApp),
        readEarnedIds(relaunchedApp),
      ]).toEqual(ok ? ['0.00', []] : ['1200.00', ZERO_DAY_IDS]);
    },
  );
});

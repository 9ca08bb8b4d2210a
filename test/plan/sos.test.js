import { filterByKind } from '../../src/rules/entries';
import { createTimeBlockCue, createTriggerCue } from '../../src/rules/skips';
import { getSosProgress } from '../../src/rules/sos';
import { createFaultyKeyValueStore } from '../support/faultyKeyValueStore';
import { getRelativeDay, readDay } from '../support/readers';
import { createTestApp } from '../support/testApp';
import { HOUR_MS } from '../support/timeUnits';

let app;
const readToday = kind =>
  filterByKind(app.store.getDayRecords(getRelativeDay(app)), kind);
const startSos = () => app.actions.startSos().value;

beforeEach(() => {
  app = createTestApp({
    keyValueStore: createFaultyKeyValueStore(),
    history: { profile: { favoriteActionId: 'song' } },
  });
});

test.each([
  [0, true],
  [3999, true],
  [4000, false],
  [9999, false],
  [10_000, true],
])('at %i ms, isInhaling is %s', (elapsedMs, expected) => {
  expect(
    getSosProgress(startSos().session, app.clock.getInstant() + elapsedMs)
      .isInhaling,
  ).toBe(expected);
});

test.each([
  [59_999, false],
  [60_000, true],
])('at %i ms, isActionDue is %s', (elapsedMs, expected) => {
  expect(
    getSosProgress(startSos().session, app.clock.getInstant() + elapsedMs)
      .isActionDue,
  ).toBe(expected);
});

test('SOS logs a craving', () => {
  startSos();
  expect(readToday('cravingLog')).toMatchObject([{ source: 'sos' }]);
});

test('a craving tap followed by SOS counts as one craving', () => {
  app.actions.logCraving();
  startSos();
  expect(readDay(app).cravingCount).toBe(1);
});

test('ending early saves the session as not completed', () => {
  const { session } = startSos();
  app.advanceTime(30_000);
  app.actions.endSos(session, 'song');
  expect(readToday('sosSession')).toMatchObject([
    { completed: false, durationSec: 30, actionId: null },
  ]);
});

test('waking at 400 s completes the session with a duration of 180', () => {
  const { session } = startSos();
  app.advanceTime(400_000);
  app.actions.endSos(session, 'song');
  expect(readToday('sosSession')).toMatchObject([
    { completed: true, durationSec: 180, actionId: 'song' },
  ]);
});

test('the check-in is linked to its session', () => {
  const { session } = startSos();
  app.advanceTime(180_000);
  app.actions.endSos(session, 'song');
  app.actions.saveCheckIn(session, {
    intensity: 3,
    mood: 4,
    confidence: 5,
    note: null,
  });
  expect(readToday('sosSession')).toMatchObject([
    { checkInId: readToday('checkIn')[0].id, actionId: 'song' },
  ]);
});

test.each([
  [400_000, 1],
  [HOUR_MS, 2],
])(
  'opening SOS %i ms after a kill gives %i sessions',
  (delayMs, expectedCount) => {
    startSos();
    app.advanceTime(delayMs);
    app = app.relaunchApp();
    startSos();
    expect(readToday('sosSession')).toHaveLength(expectedCount);
  },
);

test('the pause starts although the store is full', () => {
  app.keyValueStore.rejectWritesAfter(0);
  expect(startSos().actionIds[0]).toBe('song');
});

describe('the order of actions', () => {
  beforeEach(() => {
    app.actions.saveSkip({ cue: createTriggerCue('stress'), actionId: 'walk' });
    app.actions.saveSkip({
      cue: createTimeBlockCue('afternoon'),
      actionId: 'tidy',
    });
  });

  test("starts with the skip for the craving's trigger", () => {
    app.actions.logCraving({ triggerId: 'stress' });
    expect(startSos().actionIds.slice(0, 2)).toEqual(['walk', 'song']);
  });

  test('starts with the skip for the time of day if no trigger matches', () => {
    expect(startSos().actionIds.slice(0, 2)).toEqual(['tidy', 'song']);
  });

  test('has at least 12 distinct actions', () => {
    expect(new Set(startSos().actionIds).size).toBeGreaterThanOrEqual(12);
  });
});

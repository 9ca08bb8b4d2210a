import i18n from '../../src/localization/i18n';
import { getSkipSuggestions } from '../../src/queries/skips';
import { findRunningGap } from '../../src/rules/pacing';
import { createTriggerCue } from '../../src/rules/skips';
import { createMoment, toTimeText } from '../../src/rules/timestamps';
import { getRelativeDay, logSticks, readNextStep } from '../support/readers';
import { createTestApp } from '../support/testApp';
import { DAY_MS, MINUTE_MS } from '../support/timeUnits';

// The first drop is 9 days away, so no earlier row matches.
const SLOW_PLAN = { planDays: 180 };
const GOAL = { name: 'Bike', target: '5000.00' };
const completePractice = app => app.actions.completePractice('watchWave');
const COFFEE_SKIP = { cue: createTriggerCue('coffee'), actionId: 'walk' };
const createOffsetCount =
  offset =>
  ({ ceiling, isToday }) =>
    isToday ? 0 : ceiling + offset;

test.each([
  ['craving', 'Sos', SLOW_PLAN, app => app.actions.logCraving()],
  ['overCeiling', 'Sos', SLOW_PLAN, app => logSticks(app, 21)],
  [
    'overCeiling',
    'SlipPlan',
    { mode: 'stopped', elapsedDays: 2 },
    app => app.actions.logStick(),
  ],
  ['quitDay', 'SlipPlan', { planDays: 7, elapsedDays: 7 }, null],
  [
    'hardWeek',
    'HoldPlan',
    { elapsedDays: 3, getStickCount: createOffsetCount(1) },
    null,
  ],
  [
    'hardWeek',
    'AdjustPlan',
    { mode: 'quit_now', elapsedDays: 3, getStickCount: createOffsetCount(1) },
    null,
  ],
  ['getReady', 'GetReady', { planDays: 7, elapsedDays: 4 }, null],
  ['atCeiling', 'Sos', SLOW_PLAN, app => logSticks(app, 20)],
  [
    'reviewDays',
    'DayReview',
    { elapsedDays: 2, isConfirmed: () => false },
    null,
  ],
  [
    'goalReached',
    'GoalReached',
    { elapsedDays: 5, goal: { name: 'Tea', target: '1.00' } },
    null,
  ],
  [
    'ahead',
    'AdjustPlan',
    { elapsedDays: 3, getStickCount: createOffsetCount(-3) },
    null,
  ],
  ['nextDrop', 'SkipForm', { planDays: 60 }, null],
  ['pacing', 'Sos', SLOW_PLAN, app => app.actions.logStick()],
  ['skipReminder', 'TodaySkips', {}, app => app.actions.saveSkip(COFFEE_SKIP)],
  ['noGoal', 'GoalForm', SLOW_PLAN, null],
  ['practice', 'Practice', { ...SLOW_PLAN, goal: GOAL }, null],
  ['steady', 'Plan', { ...SLOW_PLAN, goal: GOAL }, completePractice],
  [
    'steady',
    'Milestones',
    { mode: 'stopped', elapsedDays: 5, goal: GOAL },
    completePractice,
  ],
  [
    'steady',
    'Savings',
    { mode: 'stopped', elapsedDays: 90, goal: GOAL },
    completePractice,
  ],
])('the %s step opens %s', (id, routeName, history, performAction) => {
  const app = createTestApp({ history });
  performAction?.(app);
  expect(readNextStep(app)).toMatchObject({ id, routeName });
});

test.each([
  ['ten minutes pass', app => app.advanceTime(10 * MINUTE_MS)],
  ['a stick is logged', app => app.actions.logStick()],
  ['SOS starts', app => app.actions.startSos()],
])('the craving step ends when %s', (_description, performAction) => {
  const app = createTestApp({ history: SLOW_PLAN });
  app.actions.logCraving();
  performAction(app);
  expect(readNextStep(app).id).not.toBe('craving');
});

test("the practice step has the practice's name as its title", () => {
  const { values } = readNextStep(
    createTestApp({ history: { ...SLOW_PLAN, goal: GOAL } }),
  );
  expect(i18n.t('nextStep.practice.title', values)).toBe('What do I need?');
});

test('five days at zero are two days from the 7-day badge', () => {
  const app = createTestApp({
    history: { mode: 'stopped', elapsedDays: 5, goal: GOAL },
  });
  completePractice(app);
  expect(readNextStep(app).values).toEqual({ count: 2, target: 7 });
});

test('a hold ends the hard-week step, because it starts a new version', () => {
  const app = createTestApp({
    history: { elapsedDays: 3, getStickCount: createOffsetCount(1) },
  });
  app.actions.holdPlan(2);
  expect(readNextStep(app).id).not.toBe('hardWeek');
});

test.each([
  ['nextDrop', { planDays: 20 }, 1],
  ['reviewDays', { elapsedDays: 2, isConfirmed: () => false }, 7],
])(
  '"Not now" hides %s for its snooze period',
  (stepId, history, snoozeDays) => {
    const app = createTestApp({ history });
    app.actions.snoozeStep(stepId);
    app.advanceTime((snoozeDays - 1) * DAY_MS);
    expect(readNextStep(app).id).not.toBe(stepId);
    app.advanceTime(DAY_MS);
    expect(readNextStep(app).id).toBe(stepId);
  },
);

describe('pacing', () => {
  function createAppAfterStick() {
    const app = createTestApp({
      time: '2027-01-13T13:12:40+01:00',
      history: { ...SLOW_PLAN, baselineDaily: 14 },
    });
    app.actions.logStick();
    return app;
  }

  test('a stick at 13:12 under a ceiling of 14 gives a wait until 14:20', () => {
    const app = createAppAfterStick();
    app.setTime('2027-01-13T14:19:59+01:00');
    expect(toTimeText(readNextStep(app).values.minuteOfDay)).toBe('14:20');
  });

  test('the step is gone at 14:20', () => {
    const app = createAppAfterStick();
    app.setTime('2027-01-13T14:20:00+01:00');
    expect(readNextStep(app).id).toBe('noGoal');
  });

  test('a gap that ran past bedtime names its time the next morning', () => {
    const app = createTestApp({
      time: '2027-01-13T21:00:00+01:00',
      history: { ...SLOW_PLAN, baselineDaily: 1 },
    });
    app.actions.logStick();
    app.setTime('2027-01-14T09:00:00+01:00');
    expect(readNextStep(app)).toMatchObject({
      id: 'pacing',
      variant: undefined,
      values: { minuteOfDay: 13 * 60 },
    });
  });

  test('the switch turns it off', () => {
    const app = createAppAfterStick();
    app.actions.updateSettings({ pacingEnabled: false });
    expect(readNextStep(app).id).toBe('noGoal');
  });

  test.each([
    [7, 23, '22:30', true],
    [7, 23, '21:52', false],
    [7, 23, '23:30', true],
    [7, 23, '06:30', false],
    [14, 6, '23:30', false],
    [14, 6, '05:30', true],
  ])(
    'awake from %i to %i, a stick at %s has isPastBedtime %s',
    (wakeHour, sleepHour, time, expected) => {
      const lastStickAt = `2027-01-13T${time}:00.000+01:00`;
      const wakingHours = {
        wakeMinute: wakeHour * 60,
        sleepMinute: sleepHour * 60,
      };
      expect(
        findRunningGap({
          wakingHours,
          ceiling: 14,
          lastStickAt,
          now: createMoment(Date.parse(lastStickAt), 60),
        }).isPastBedtime,
      ).toBe(expected);
    },
  );
});

describe('skips', () => {
  let app;
  const readSuggestedIds = () =>
    getSkipSuggestions(app.store, getRelativeDay(app)).map(
      cue => cue.triggerId ?? cue.timeBlockId,
    );

  beforeEach(() => {
    app = createTestApp({
      history: { profile: { mainTriggerIds: ['coffee'] } },
    });
  });

  test('suggestions come from the setup triggers until there are enough logs', () => {
    app.actions.logStick({ triggerId: 'driving' });
    expect(readSuggestedIds()).toEqual(['coffee']);
  });

  test('logged triggers and times come before setup triggers', () => {
    Array.from({ length: 5 }, () =>
      app.actions.logStick({ triggerId: 'driving' }),
    );
    expect(readSuggestedIds()).toEqual(['driving', 'afternoon', 'coffee']);
  });

  test('a cue that has a skip is not suggested', () => {
    app.actions.saveSkip(COFFEE_SKIP);
    expect(readSuggestedIds()).toEqual([]);
  });

  test('a second skip for a cue replaces the first', () => {
    app.actions.saveSkip(COFFEE_SKIP);
    app.actions.saveSkip({ ...COFFEE_SKIP, actionId: 'song' });
    expect(app.store.getRecords('skip').map(skip => skip.actionId)).toEqual([
      'song',
    ]);
  });
});

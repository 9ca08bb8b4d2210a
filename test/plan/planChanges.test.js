import {
  getAdjustmentBasis,
  getPlanStatus,
  getStreaks,
} from '../../src/queries/plan';
import { getStartCeilingForDays } from '../../src/rules/planAdjustmentForm';
import {
  getRelativeDay,
  logSticks,
  readDay,
  readNextStep,
  readSavedAmount,
} from '../support/readers';
import { createTestApp } from '../support/testApp';
import { DAY_MS } from '../support/timeUnits';

const getOffer = (app, planDays) =>
  getStartCeilingForDays(
    getAdjustmentBasis(app.store, getRelativeDay(app)),
    planDays,
  );
const readStreaks = app => getStreaks(app.store, getRelativeDay(app));

function moveQuitDate(app, planDays) {
  app.actions.adjustPlan({
    mode: 'gradual',
    quitDate: getRelativeDay(app, planDays),
    startCeiling: getOffer(app, planDays),
  });
}

describe('moving the quit date of a 60-day plan 15 days later on day 30', () => {
  let app;
  beforeEach(() => {
    app = createTestApp({
      history: { planDays: 60, elapsedDays: 30, isConfirmed: () => false },
    });
    moveQuitDate(app, 45);
  });

  test('keeps 10 today and drops to 9 in five days', () => {
    expect([0, 4, 5].map(offset => readDay(app, offset).ceiling)).toEqual([
      10, 10, 9,
    ]);
  });

  test('keeps the ceiling of day 0', () => {
    expect(readDay(app, -30).ceiling).toBe(20);
  });

  test('still counts savings from the usual 20', () => {
    app.advanceTime(DAY_MS);
    app.actions.confirmDay(getRelativeDay(app, -1), 10);
    expect(readSavedAmount(app)).toBe('5.00');
  });
});

describe('day 10 of a 30-day plan', () => {
  let app;
  beforeEach(() => {
    app = createTestApp({ history: { elapsedDays: 10 } });
  });

  test('a quit date 5 days earlier offers a start of 13', () => {
    expect(getOffer(app, 15)).toBe(13);
  });

  test('a hold of 3 days keeps 14 through day 13 and moves quit day to day 33', () => {
    app.actions.holdPlan(3);
    expect(
      [0, 3, 4, 5, 22, 23].map(offset => readDay(app, offset).ceiling),
    ).toEqual([14, 14, 13, 12, 1, 0]);
  });

  test('saving with nothing changed makes no version', () => {
    moveQuitDate(app, 20);
    expect(app.store.getRecords('plan')).toHaveLength(1);
  });

  test('sticks before a switch to quit now leave the day within its ceiling and the streak standing', () => {
    logSticks(app, 6);
    app.actions.adjustPlan({ mode: 'quit_now' });
    expect(readDay(app)).toMatchObject({
      ceiling: 0,
      stickCount: 6,
      isOver: false,
    });
    expect(readStreaks(app).streakDayCount).toBe(10);
  });

  test.each([
    [14, false],
    [15, true],
  ])(
    'correcting the day of a switch to quit now to %i gives isOver %s',
    (stickCount, expected) => {
      logSticks(app, 6);
      app.actions.adjustPlan({ mode: 'quit_now' });
      app.advanceTime(DAY_MS);
      app.actions.confirmDay(getRelativeDay(app, -1), stickCount);
      expect(readDay(app, -1).isOver).toBe(expected);
    },
  );

  test('a stick after a switch to quit now opens the slip plan', () => {
    logSticks(app, 6);
    app.actions.adjustPlan({ mode: 'quit_now' });
    app.actions.logStick();
    expect(readNextStep(app).routeName).toBe('SlipPlan');
  });
});

describe('at a ceiling of zero', () => {
  test('the offer is the average of the last seven days with sticks, rounded up', () => {
    const counts = [30, 4, 0, 4, 4, 0, 4, 4, 4, 5, 0];
    const app = createTestApp({
      history: {
        mode: 'quit_now',
        elapsedDays: 10,
        getStickCount: ({ dayIndex }) => counts[dayIndex],
      },
    });
    expect(getOffer(app, 14)).toBe(5);
  });

  test('the offer is the usual count if no day has sticks', () => {
    expect(
      getOffer(
        createTestApp({ history: { mode: 'stopped', elapsedDays: 10 } }),
        14,
      ),
    ).toBe(20);
  });

  test('choosing quit now again starts a new quit day', () => {
    const app = createTestApp({
      history: { mode: 'quit_now', elapsedDays: 10 },
    });
    app.actions.adjustPlan({ mode: 'quit_now' });
    expect(getPlanStatus(app.store, getRelativeDay(app)).daysToQuit).toBe(0);
  });

  test('days over the ceiling before quit day do not suggest stepping down again', () => {
    const app = createTestApp({
      history: {
        planDays: 28,
        elapsedDays: 30,
        getStickCount: ({ ceiling }) => (ceiling > 0 ? ceiling + 1 : 0),
      },
    });
    expect(readNextStep(app).id).not.toBe('hardWeek');
  });

  test('a return 40 days after the quit date makes up no savings and offers the review', () => {
    const app = createTestApp({ history: { planDays: 10 } });
    app.advanceTime(50 * DAY_MS);
    expect([readDay(app).ceiling, readSavedAmount(app)]).toEqual([0, '0.00']);
    expect(readNextStep(app)).toMatchObject({
      routeName: 'DayReview',
      variant: 'afterAbsence',
    });
  });
});

describe('days within, within, over, within, unconfirmed, within', () => {
  const history = {
    elapsedDays: 6,
    getStickCount: ({ dayIndex }) => (dayIndex === 2 ? 25 : 5),
    isConfirmed: ({ dayIndex, isToday }) => dayIndex !== 4 && !isToday,
  };

  test('give a streak of 2 and 5 confirmed days', () => {
    expect(createTestApp({ history }).store.getSummary()).toMatchObject({
      streakDayCount: 2,
      confirmedDayCount: 5,
    });
  });

  test('give 1 consecutive confirmed day', () => {
    expect(readStreaks(createTestApp({ history })).consecutiveDayCount).toBe(1);
  });
});

test('consecutive confirmed days run across months and years', () => {
  expect(
    readStreaks(
      createTestApp({ history: { mode: 'stopped', elapsedDays: 400 } }),
    ).consecutiveDayCount,
  ).toBe(400);
});

import fc from 'fast-check';
import {
  getGoalProgress,
  getGoalProjection,
  listReachedGoals,
} from '../../src/queries/savings';
import { computeStickCost, roundAmount } from '../../src/rules/money';
import { getRelativeDay } from '../support/readers';
import { createTestApp } from '../support/testApp';

const GOAL = { name: 'Book', target: '10.00' };
const readProjection = app => getGoalProjection(app.store, getRelativeDay(app));

test('9.99 of 10.00 is 99% and not reached', () => {
  const app = createTestApp({
    history: { mode: 'stopped', elapsedDays: 1, packPrice: '9.99', goal: GOAL },
  });
  expect(getGoalProgress(app.store)).toMatchObject({
    percent: 99,
    isReached: false,
  });
});

test('a total that shows as the target reaches the goal', () => {
  const app = createTestApp({
    history: {
      elapsedDays: 1,
      packPrice: '19.99',
      getStickCount: () => 10,
      goal: GOAL,
    },
  });
  expect(getGoalProgress(app.store).isReached).toBe(true);
});

describe('a goal of 20.00 after one of 10.00 was reached with 15.00 saved', () => {
  let app;
  beforeEach(() => {
    app = createTestApp({
      history: { elapsedDays: 2, getStickCount: () => 5, goal: GOAL },
    });
    app.actions.completeGoal();
    app.actions.saveGoal({ name: 'Dinner', target: '20.00', currency: 'EUR' });
  });

  test('starts at 25%', () => {
    expect(getGoalProgress(app.store).percent).toBe(25);
  });

  test('falls to 0%, not below, when a day is un-confirmed', () => {
    app.actions.unconfirmDay(getRelativeDay(app, -1));
    expect(getGoalProgress(app.store).percent).toBe(0);
  });

  test('leaves the first goal listed when a day is un-confirmed', () => {
    app.actions.unconfirmDay(getRelativeDay(app, -1));
    expect(listReachedGoals(app.store)).toMatchObject([{ name: 'Book' }]);
  });
});

test('on day 0 of a 10-day plan, the plan adds up to 10.00 on day 4', () => {
  const app = createTestApp({ history: { planDays: 10, goal: GOAL } });
  expect(readProjection(app)).toEqual({
    stickCount: 20,
    day: getRelativeDay(app, 4),
  });
});

test('the projection starts tomorrow once today is confirmed', () => {
  const app = createTestApp({
    time: '2027-01-13T21:00:00+01:00',
    history: { mode: 'stopped', goal: { ...GOAL, target: '30.00' } },
  });
  app.actions.confirmDay('2027-01-13', 0);
  expect(readProjection(app).day).toBe('2027-01-15');
});

test('a goal that is centuries away has no date', () => {
  const app = createTestApp({
    history: {
      baselineDaily: 1,
      packPrice: '0.01',
      goal: { ...GOAL, target: '999999.99' },
    },
  });
  expect(readProjection(app).day).toBeNull();
});

test('a goal in an earlier currency has no projection', () => {
  const app = createTestApp({ history: { goal: GOAL } });
  app.actions.changePricingFromToday({ currency: 'USD' });
  expect(readProjection(app)).toBeNull();
});

test('the sticks to go are the fewest that reach the goal', () => {
  const cents = fc
    .integer({ min: 1, max: 2000 })
    .map(value => (value / 100).toFixed(2));
  fc.assert(
    fc.property(
      cents,
      cents,
      fc.integer({ min: 1, max: 50 }),
      (packPrice, target, packSize) => {
        const app = createTestApp({
          history: {
            elapsedDays: 1,
            baselineDaily: 1,
            packPrice,
            packSize,
            getStickCount: () => 0,
            goal: { ...GOAL, target },
          },
        });
        fc.pre(!getGoalProgress(app.store).isReached);
        const isReachedAfter = count =>
          Number(
            roundAmount(
              computeStickCost(1 + count, { packPrice, packSize }),
              'EUR',
            ),
          ) >= Number(target);
        const { stickCount } = readProjection(app);
        expect([
          isReachedAfter(stickCount - 1),
          isReachedAfter(stickCount),
        ]).toEqual([false, true]);
      },
    ),
    { numRuns: 300 },
  );
});

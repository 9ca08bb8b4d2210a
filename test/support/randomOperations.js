import fc from 'fast-check';
import { getAdjustmentBasis } from '../../src/queries/plan';
import { getPricing } from '../../src/queries/savings';
import { filterByKind, setEntryTime } from '../../src/rules/entries';
import { getStartCeilingForDays } from '../../src/rules/planAdjustmentForm';
import { createTriggerCue } from '../../src/rules/skips';
import { getRelativeDay, logSticks, readDay, readNextStep } from './readers';
import { DAY_MS, MINUTE_MS } from './timeUnits';

const TIME_ZONES = [
  'Europe/Berlin',
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];
const createIntegerArbitrary = (min, max) => fc.integer({ min, max });

const pricingFields = {
  baselineDaily: createIntegerArbitrary(1, 40),
  packSize: createIntegerArbitrary(1, 50),
  packPrice: createIntegerArbitrary(1, 99_999).map(cents =>
    (cents / 100).toFixed(2),
  ),
};

/** What a user can do, as `{ parameters, apply }`. `parameters` are fast-check arbitraries. */
const OPERATIONS = {
  logSticks: {
    parameters: { count: createIntegerArbitrary(1, 8) },
    apply: (app, { count }) => logSticks(app, count),
  },
  logCraving: { apply: app => app.actions.logCraving() },
  undo: { apply: app => app.actions.undoLastLog() },
  advanceMinutes: {
    parameters: { count: createIntegerArbitrary(1, 600) },
    apply: (app, { count }) => app.advanceTime(count * MINUTE_MS),
  },
  advanceDays: {
    parameters: { count: createIntegerArbitrary(1, 12) },
    apply: (app, { count }) => app.advanceTime(count * DAY_MS),
  },
  completeDays: {
    parameters: {
      count: createIntegerArbitrary(1, 4),
      ceilingOffset: createIntegerArbitrary(-5, 3),
    },
    apply(app, { count, ceilingOffset }) {
      for (let index = 0; index < count; index += 1) {
        app.advanceTime(DAY_MS);
        app.actions.confirmDay(
          getRelativeDay(app, -1),
          Math.max(0, readDay(app, -1).ceiling + ceilingOffset),
        );
      }
    },
  },
  changeZone: {
    parameters: { timeZone: fc.constantFrom(...TIME_ZONES) },
    apply: (app, { timeZone }) => app.setTimeZone(timeZone),
  },
  confirm: {
    parameters: {
      dayOffset: createIntegerArbitrary(-40, 0),
      stickCount: createIntegerArbitrary(0, 25),
    },
    apply: (app, { dayOffset, stickCount }) =>
      app.actions.confirmDay(getRelativeDay(app, dayOffset), stickCount),
  },
  unconfirm: {
    parameters: { dayOffset: createIntegerArbitrary(-5, 0) },
    apply: (app, { dayOffset }) =>
      app.actions.unconfirmDay(getRelativeDay(app, dayOffset)),
  },
  skipDay: {
    parameters: { dayOffset: createIntegerArbitrary(-5, -1) },
    apply: (app, { dayOffset }) =>
      app.actions.skipDay(getRelativeDay(app, dayOffset)),
  },
  moveStick: {
    parameters: { dayOffset: createIntegerArbitrary(-20, -1) },
    apply(app, { dayOffset }) {
      const sticks = filterByKind(
        app.store.getDayRecords(getRelativeDay(app)),
        'stickLog',
      ).slice(0, 1);
      app.store.commit({
        save: sticks.map(stick =>
          setEntryTime(
            stick,
            `${getRelativeDay(app, dayOffset)}T10:00:00.000+01:00`,
          ),
        ),
      });
    },
  },
  adjust: {
    parameters: {
      mode: fc.constantFrom(
        'gradual',
        'gradual',
        'gradual',
        'quit_now',
        'stopped',
      ),
      planDays: createIntegerArbitrary(1, 60),
    },
    apply(app, { mode, planDays }) {
      const startCeiling = getStartCeilingForDays(
        getAdjustmentBasis(app.store, getRelativeDay(app)),
        planDays,
      );
      app.actions.adjustPlan({
        mode,
        quitDate: getRelativeDay(app, planDays),
        startCeiling,
      });
    },
  },
  hold: {
    parameters: { dayCount: createIntegerArbitrary(1, 7) },
    apply: (app, { dayCount }) => app.actions.holdPlan(dayCount),
  },
  saveSkip: {
    apply: app =>
      app.actions.saveSkip({
        cue: createTriggerCue('coffee'),
        actionId: 'walk',
      }),
  },
  completePractice: { apply: app => app.actions.completePractice('watchWave') },
  snooze: { apply: app => app.actions.snoozeStep(readNextStep(app).id) },
  saveGoal: {
    parameters: { target: createIntegerArbitrary(1, 500) },
    apply: (app, { target }) =>
      app.actions.saveGoal({
        name: 'Goal',
        target: String(target),
        currency: 'EUR',
      }),
  },
  completeGoal: { apply: app => app.actions.completeGoal() },
  changePricing: {
    parameters: {
      ...pricingFields,
      currency: fc.constantFrom('EUR', 'EUR', 'USD'),
    },
    apply: (app, values) => app.actions.changePricingFromToday(values),
  },
  correctPricing: {
    parameters: pricingFields,
    apply: (app, values) =>
      app.actions.correctPricing(
        getPricing(app.store, getRelativeDay(app)).id,
        values,
      ),
  },
};

const operationArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { parameters = {} }]) =>
    fc.record({ name: fc.constant(name), parameters: fc.record(parameters) }),
  ),
);

export const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: 1,
  maxLength: 50,
  size: 'max',
});

export const setupArbitrary = fc.record({
  baselineDaily: createIntegerArbitrary(1, 25),
  planDays: createIntegerArbitrary(7, 60),
});

export function applyOperation(app, { name, parameters }) {
  OPERATIONS[name].apply(app, parameters);
}

import fc from 'fast-check';
import i18n from '../../src/localization/i18n';
import { getPlanStatus } from '../../src/queries/plan';
import { getCeiling } from '../../src/rules/ceiling';
import { addDays, listDays } from '../../src/rules/days';
import { NEXT_STEP_IDS } from '../../src/rules/nextStep';
import {
  applyOperation,
  operationsArbitrary,
  setupArbitrary,
} from '../support/randomOperations';
import { getRelativeDay, readNextStep } from '../support/readers';
import { createTestApp } from '../support/testApp';

/** Calls `checkStep` after each operation of seeded random runs, with the plans and day from before it. */
function checkRandomRuns(checkStep) {
  fc.assert(
    fc.property(setupArbitrary, operationsArbitrary, (history, operations) => {
      const app = createTestApp({ history });
      for (const operation of operations) {
        const before = {
          plans: app.store.getRecords('plan'),
          today: getRelativeDay(app),
        };
        applyOperation(app, operation);
        checkStep({ app, operation, before });
      }
    }),
  );
}

const listCeilings = (plans, days) => days.map(day => getCeiling(plans, day));

test('random runs reach every row, and always exactly one', () => {
  const reachedIds = new Set();
  checkRandomRuns(({ app }) => reachedIds.add(readNextStep(app).id));
  expect(reachedIds).toEqual(new Set(NEXT_STEP_IDS));
});

test('every step has a title, a line and a button', () => {
  checkRandomRuns(({ app }) => {
    const { id, variant, values } = readNextStep(app);
    const missingParts = ['title', 'body', 'button'].filter(
      part =>
        !i18n.exists(`nextStep.${id}.${part}`, {
          context: variant,
          count: values.count,
        }),
    );
    expect(missingParts).toEqual([]);
  });
});

test('past ceilings never change', () => {
  checkRandomRuns(({ app, before }) => {
    const pastDays = listDays(
      addDays(before.today, -30),
      addDays(before.today, -1),
    );
    expect(listCeilings(app.store.getRecords('plan'), pastDays)).toEqual(
      listCeilings(before.plans, pastDays),
    );
  });
});

test("today's ceiling rises only when the user returns to a gradual plan from zero", () => {
  checkRandomRuns(({ app, operation, before }) => {
    const previousCeiling = getCeiling(before.plans, before.today) ?? Infinity;
    const isRestart = operation.name === 'adjust' && previousCeiling === 0;
    expect(
      isRestart ||
        getPlanStatus(app.store, before.today).ceiling <= previousCeiling,
    ).toBe(true);
  });
});

test('the days under one version never step up', () => {
  checkRandomRuns(({ app }) => {
    const plans = app.store.getRecords('plan');
    const { startDate, quitDate } = plans[plans.length - 1];
    const ceilings = listCeilings(plans, listDays(startDate, quitDate));
    expect(ceilings).toEqual([...ceilings].sort((left, right) => right - left));
  });
});

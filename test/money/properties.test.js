import fc from 'fast-check';
import { getLedgerMonth } from '../../src/queries/ledger';
import {
  getGoalProgress,
  getSavings,
  getSavingsTotals,
} from '../../src/queries/savings';
import { getSavingsSeries } from '../../src/queries/savingsSeries';
import { getStreaks } from '../../src/queries/plan';
import { getMonthOfDay } from '../../src/rules/days';
import { sumDaySavings } from '../../src/rules/savings';
import {
  applyOperation,
  operationsArbitrary,
  setupArbitrary,
} from '../support/randomOperations';
import { getRelativeDay, readAllRecords } from '../support/readers';
import { recountSummary } from '../support/recount';
import { createTestApp } from '../support/testApp';

function checkRandomHistories(checkApp) {
  fc.assert(
    fc.property(setupArbitrary, operationsArbitrary, (history, operations) => {
      const app = createTestApp({ history });
      operations.forEach(operation => applyOperation(app, operation));
      checkApp(app);
    }),
    { numRuns: 60 },
  );
}

/** An exact-fraction reference that uses none of the app's rules. */
function computeReferenceCents(records, currency) {
  const pricings = records
    .filter(record => record.kind === 'pricing')
    .sort(
      (left, right) =>
        left.startDate.localeCompare(right.startDate) ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
  let [numerator, denominator] = [0n, 1n];
  for (const { day } of records.filter(
    record => record.status === 'confirmed',
  )) {
    const pricing =
      pricings.filter(({ startDate }) => startDate <= day).pop() ?? pricings[0];
    const stickCount = records.filter(
      record => record.kind === 'stickLog' && record.day === day,
    ).length;
    if (pricing.currency === currency && stickCount < pricing.baselineDaily) {
      const dayNumerator =
        BigInt(pricing.baselineDaily - stickCount) *
        BigInt(pricing.packPrice.replace('.', ''));
      numerator =
        numerator * BigInt(pricing.packSize) + dayNumerator * denominator;
      denominator *= BigInt(pricing.packSize);
    }
  }
  return String((2n * numerator + denominator) / (2n * denominator));
}

test('totals equal an exact-fraction reference', () => {
  checkRandomHistories(app => {
    for (const { amount, currency } of getSavingsTotals(app.store)) {
      expect(amount.times(100).toFixed(0)).toBe(
        computeReferenceCents(readAllRecords(app), currency),
      );
    }
  });
});

test('the rows of the ledger add up to the totals exactly', () => {
  checkRandomHistories(({ store }) => {
    const months = [...new Set(store.listStoredDays().map(getMonthOfDay))];
    const ledgerTotals = sumDaySavings(
      months.flatMap(month => getLedgerMonth(store, month).rows),
    );
    for (const { amount, currency } of getSavingsTotals(store)) {
      expect(
        String(
          ledgerTotals.find(total => total.currency === currency)?.amount ?? 0,
        ),
      ).toBe(String(amount));
    }
  });
});

test('the savings line ends at the total', () => {
  checkRandomHistories(({ store }) => {
    const [{ amount, currency }] = getSavingsTotals(store);
    expect(getSavingsSeries(store, currency).pop()?.amount ?? 0).toBeCloseTo(
      amount.toNumber(),
    );
  });
});

test('confirming and then un-confirming restores every figure', () => {
  checkRandomHistories(app => {
    const [yesterday, today] = [getRelativeDay(app, -1), getRelativeDay(app)];
    const readFigures = () => [
      getSavings(app.store, today),
      getGoalProgress(app.store),
      getStreaks(app.store, today),
    ];
    app.actions.unconfirmDay(yesterday);
    const expected = readFigures();
    app.actions.confirmDay(yesterday);
    app.actions.unconfirmDay(yesterday);
    expect(readFigures()).toEqual(expected);
  });
});

test('the cached summary equals a full recount, before and after a relaunch', () => {
  checkRandomHistories(app => {
    const expected = recountSummary(app.store);
    expect(app.store.getSummary()).toEqual(expected);
    expect(app.relaunchApp().store.getSummary()).toEqual(expected);
  });
});

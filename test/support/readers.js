import { getRecordKey } from '../../protocol/records';
import { getDayOverview } from '../../src/queries/days';
import { getNextStep } from '../../src/queries/nextStep';
import { getSavings } from '../../src/queries/savings';
import { addDays } from '../../src/rules/days';
import { roundAmount } from '../../src/rules/money';
import { compareStrings } from '../../src/rules/ordering';
import { COLLECTION_KINDS } from '../../src/storage/localKinds';

// Shorthands that read a test app at its current time.

export function getRelativeDay(app, dayOffset = 0) {
  return addDays(app.clock.getNow().day, dayOffset);
}

export function readDay(app, dayOffset = 0) {
  return getDayOverview(app.store, getRelativeDay(app, dayOffset));
}

export function readNextStep(app) {
  return getNextStep(app.store, app.clock.getNow());
}

export function readSavedAmount(app) {
  const { amount, currency } = getSavings(app.store, getRelativeDay(app)).total;
  return roundAmount(amount, currency);
}

/** Every live record, sorted by key. */
export function readAllRecords({ store }) {
  return [
    ...COLLECTION_KINDS.flatMap(store.getRecords),
    ...store.listStoredDays().flatMap(store.getDayRecords),
  ].sort((left, right) =>
    compareStrings(getRecordKey(left), getRecordKey(right)),
  );
}

export function logSticks(app, stickCount) {
  return Array.from({ length: stickCount }, () => app.actions.logStick().value);
}

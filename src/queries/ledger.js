import { fromEpochDay, getMonthOfDay } from '../rules/days';
import { computeStickCost } from '../rules/money';
import { sumDaySavings } from '../rules/savings';
import { getDaySavings, getSavingsTotals } from './savings';

/** One term per pricing with confirmed days, the totals they add up to, and the months that the ledger spans. */
export function getSavingsFormula(store) {
  const { avoidedByPricingId, firstConfirmedDay, lastConfirmedRun } =
    store.getSummary();
  const terms = store
    .getRecords('pricing')
    .filter(pricing => pricing.id in avoidedByPricingId)
    .map(pricing => ({
      pricing,
      avoidedCount: avoidedByPricingId[pricing.id],
      amount: computeStickCost(avoidedByPricingId[pricing.id], pricing),
    }));
  return {
    terms,
    totals: getSavingsTotals(store).filter(({ currency }) =>
      terms.some(({ pricing }) => pricing.currency === currency),
    ),
    monthRange: firstConfirmedDay && {
      min: getMonthOfDay(firstConfirmedDay),
      max: getMonthOfDay(fromEpochDay(lastConfirmedRun.lastEpochDay)),
    },
  };
}

/** The confirmed days of `month`, newest first, and their exact totals. */
export function getLedgerMonth(store, month) {
  const digests = store.getDigestsByDay(month);
  const rows = Object.keys(digests)
    .filter(day => digests[day].status === 'confirmed')
    .sort()
    .reverse()
    .map(day => getDaySavings(store, day));
  return { rows, totals: sumDaySavings(rows) };
}

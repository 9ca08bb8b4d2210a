import { countAvoidedSticks, findPricingForDay } from '../rules/pricing';
import { computeSavingsTotals } from '../rules/savings';
import { findLatestDays } from './history';
import { getSavingsTotals } from './savings';

/** Newest first. */
export function listPricingHistory(store) {
  return [...store.getRecords('pricing')].reverse();
}

/** A correction must not relabel savings that were counted in another currency. */
export function canCorrectCurrency(store, pricing) {
  return !store.getSummary().avoidedByPricingId[pricing.id];
}

function recountAvoidedSticks(store, correctedPricing) {
  const pricings = store.getRecords('pricing');
  const isMatch = (digest, day) =>
    digest.status === 'confirmed' &&
    findPricingForDay(pricings, day).id === correctedPricing.id;
  return findLatestDays(store, {
    counter: 'confirmedDayCount',
    isMatch,
  }).reduce(
    (sum, { digest }) =>
      sum + countAvoidedSticks(correctedPricing, digest.stickCount),
    0,
  );
}

/** The total in the currency of `correctedPricing`, now and once it replaces the pricing with its id. */
export function previewPricingCorrection(store, correctedPricing) {
  const pricings = store.getRecords('pricing');
  const avoidedByPricingId = { ...store.getSummary().avoidedByPricingId };
  if (
    pricings.some(
      ({ id, baselineDaily }) =>
        id === correctedPricing.id &&
        baselineDaily !== correctedPricing.baselineDaily,
    )
  ) {
    avoidedByPricingId[correctedPricing.id] = recountAvoidedSticks(
      store,
      correctedPricing,
    );
  }
  const correctedPricings = pricings.map(pricing =>
    pricing.id === correctedPricing.id ? correctedPricing : pricing,
  );
  const findAmount = totals =>
    totals.find(({ currency }) => currency === correctedPricing.currency)
      ?.amount ?? 0;
  return {
    currentAmount: findAmount(getSavingsTotals(store)),
    correctedAmount: findAmount(
      computeSavingsTotals({ avoidedByPricingId }, correctedPricings),
    ),
  };
}

import { getPlanCeiling } from './ceiling';
import { addDays, listDays } from './days';
import { computeStickCost, sumStickCosts } from './money';
import { countAvoidedSticks, findPricingForDay } from './pricing';

const ZERO_PROJECTION_DAYS = 30;

/**
 * Currencies are never added together.
 * @returns One `{ currency, amount, avoidedCount }` per currency, in order of first use. `amount` is an unrounded Money.
 */
export function computeSavingsTotals({ avoidedByPricingId }, pricings) {
  const currencies = [...new Set(pricings.map(pricing => pricing.currency))];
  return currencies.map(currency => {
    const items = pricings
      .filter(pricing => pricing.currency === currency)
      .map(pricing => ({
        pricing,
        stickCount: avoidedByPricingId[pricing.id] ?? 0,
      }));
    return {
      currency,
      amount: sumStickCosts(items),
      avoidedCount: items.reduce((sum, item) => sum + item.stickCount, 0),
    };
  });
}

/** What `day` adds once it is confirmed with `stickCount` sticks. */
export function computeDaySavings(pricings, day, stickCount) {
  const pricing = findPricingForDay(pricings, day);
  const avoidedCount = countAvoidedSticks(pricing, stickCount);
  return {
    day,
    stickCount,
    pricing,
    avoidedCount,
    amount: computeStickCost(avoidedCount, pricing),
  };
}

/** What keeping to `plan` adds up to from `today`: through quit day or, at zero, over 30 days. */
export function projectPlanSavings({ plan, pricing, today, todayStickCount }) {
  const getStickCount = day =>
    Math.max(getPlanCeiling(plan, day), day === today ? todayStickCount : 0);
  const isSteppingDown = getPlanCeiling(plan, today) > 0;
  const lastDay = isSteppingDown
    ? plan.quitDate
    : addDays(today, ZERO_PROJECTION_DAYS - 1);
  const avoidedCount = listDays(today, lastDay).reduce(
    (sum, day) => sum + countAvoidedSticks(pricing, getStickCount(day)),
    0,
  );
  return {
    isSteppingDown,
    lastDay,
    currency: pricing.currency,
    amount: computeStickCost(avoidedCount, pricing),
  };
}

export function computeUsualSpend(pricing, dayCount) {
  return computeStickCost(pricing.baselineDaily * dayCount, pricing);
}

/** @param daySavings `computeDaySavings` results. @returns Their totals per currency, leaving out unused currencies. */
export function sumDaySavings(daySavings) {
  const currencies = [
    ...new Set(daySavings.map(({ pricing }) => pricing.currency)),
  ];
  return currencies.map(currency => ({
    currency,
    amount: sumStickCosts(
      daySavings
        .filter(({ pricing }) => pricing.currency === currency)
        .map(({ pricing, avoidedCount }) => ({
          pricing,
          stickCount: avoidedCount,
        })),
    ),
  }));
}

/** @returns The `avoidedByPricingId` of `summary` without the confirmed days in `daySavings`. */
export function subtractDaySavings(summary, daySavings) {
  const avoidedByPricingId = { ...summary.avoidedByPricingId };
  for (const { pricing, avoidedCount } of daySavings) {
    avoidedByPricingId[pricing.id] -= avoidedCount;
  }
  return { avoidedByPricingId };
}

import { compareByCreation, compareStrings } from './ordering';

/** Oldest first. Every `pricings` parameter in the rules expects this order. */
export function sortPricings(pricings) {
  return [...pricings].sort(
    (left, right) =>
      compareStrings(left.startDate, right.startDate) ||
      compareByCreation(left, right),
  );
}

/** Days before setup use the first pricing. */
export function findPricingForDay(pricings, day) {
  return (
    pricings.findLast(pricing => pricing.startDate <= day) ??
    pricings[0] ??
    null
  );
}

export function countAvoidedSticks(pricing, stickCount) {
  return Math.max(0, pricing.baselineDaily - stickCount);
}

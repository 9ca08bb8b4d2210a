import { getLaterDay } from './days';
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

export function hasSameValues(pricing, values) {
  return Object.entries(values).every(
    ([name, value]) => pricing[name] === value,
  );
}

/** @returns The record that applies `values` from today, or null if they change nothing. */
export function createPricingChange({ pricings, values, now, id }) {
  const current = findPricingForDay(pricings, now.day);
  if (hasSameValues(current, values)) {
    return null;
  }
  // The first pricing also covers the days before setup, so it is never replaced.
  const replacesCurrent =
    current.startDate === now.day && current !== pricings[0];
  // After westward travel on the setup day, today precedes the first pricing.
  const startDate = getLaterDay(current.startDate, now.day);
  return {
    ...current,
    ...values,
    id: replacesCurrent ? current.id : id,
    createdAt: now.timestamp,
    startDate,
  };
}

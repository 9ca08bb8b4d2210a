import Decimal from 'decimal.js';
import { getFractionDigits } from './currencies';

// 100 digits hold the product of all 50 pack sizes times any total, so only the final division rounds.
export const Money = Decimal.clone({
  precision: 100,
  rounding: Decimal.ROUND_HALF_UP,
});

/**
 * Sums `stickCount * packPrice / packSize` over a common denominator and divides once.
 * @param items `{ stickCount, pricing }` objects in one currency.
 */
export function sumStickCosts(items) {
  const packSizes = [...new Set(items.map(item => item.pricing.packSize))];
  const denominator = packSizes.reduce(
    (product, packSize) => product.times(packSize),
    new Money(1),
  );
  const numerator = items.reduce(
    (sum, { stickCount, pricing }) =>
      sum.plus(
        denominator
          .dividedBy(pricing.packSize)
          .times(pricing.packPrice)
          .times(stickCount),
      ),
    new Money(0),
  );
  return numerator.dividedBy(denominator);
}

export function computeStickCost(stickCount, pricing) {
  return sumStickCosts([{ stickCount, pricing }]);
}

/** @returns `amount` as a decimal string, rounded half up to the displayed digits of `currency`. */
export function roundAmount(amount, currency) {
  return new Money(amount).toFixed(getFractionDigits(currency));
}

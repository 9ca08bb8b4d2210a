import { sumStickCosts } from './money';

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

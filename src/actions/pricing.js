import { canCorrectCurrency } from '../queries/pricing';
import { createPricingChange, hasSameValues } from '../rules/pricing';

/** @param values `{ baselineDaily, packSize, packPrice, currency }` */
export function changePricingFromToday({ store, clock, createId }, values) {
  const pricing = createPricingChange({
    pricings: store.getRecords('pricing'),
    values,
    now: clock.createEventMoment(),
    id: createId(),
  });
  if (pricing) {
    store.commit({ save: [pricing] });
  }
}

export function correctPricing({ store }, id, values) {
  const pricing = store.findRecord({ kind: 'pricing', id });
  const corrected = { ...pricing, ...values };
  if (
    corrected.currency !== pricing.currency &&
    !canCorrectCurrency(store, pricing)
  ) {
    throw new RangeError(
      `Pricing ${id} has savings in ${pricing.currency} and cannot be corrected to ${corrected.currency}`,
    );
  }
  if (!hasSameValues(pricing, values)) {
    store.commit({ save: [corrected] });
  }
}

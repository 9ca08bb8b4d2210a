import { canCorrectCurrency } from '../queries/pricing';
import { getPricing } from '../queries/savings';

function hasSameValues(pricing, values) {
  return Object.entries(values).every(
    ([name, value]) => pricing[name] === value,
  );
}

/** @param values `{ baselineDaily, packSize, packPrice, currency }` */
export function changePricingFromToday({ store, clock, createId }, values) {
  const now = clock.createEventMoment();
  const current = getPricing(store, now.day);
  if (hasSameValues(current, values)) {
    return;
  }
  // The first pricing also covers the days before setup, so it is never replaced.
  const replacesCurrent =
    current.startDate === now.day && current !== store.getRecords('pricing')[0];
  // After westward travel on the setup day, today precedes the first pricing.
  const startDate = current.startDate > now.day ? current.startDate : now.day;
  store.commit({
    save: [
      {
        ...current,
        ...values,
        id: replacesCurrent ? current.id : createId(),
        createdAt: now.timestamp,
        startDate,
      },
    ],
  });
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

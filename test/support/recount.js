import { createDayDigest } from '../../src/rules/dayDigest';
import { combineSummaries, summarizeDay } from '../../src/rules/summary';
import { getDayKey } from '../../src/storage/keys';

/** The total summary computed from every stored day, without the index. */
export function recountSummary(store) {
  const basis = {
    plans: store.getRecords('plan'),
    pricings: store.getRecords('pricing'),
  };
  const countDay = day =>
    createDayDigest(
      store.getDayRecords(day),
      store.readBucket(getDayKey(day)).pendingRecords.length > 0,
    );
  return combineSummaries(
    store.listStoredDays().map(day => summarizeDay(day, countDay(day), basis)),
  );
}

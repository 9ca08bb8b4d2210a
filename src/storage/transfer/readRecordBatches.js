import { listAllRecords } from '../bucket';
import { getCollectionKey, getDayKey } from '../keys';
import { COLLECTION_KINDS } from '../localKinds';

const MIN_BATCH_SIZE = 200;

/** Yields every stored record, tombstones included: collections, then whole days, oldest first. No batch is empty. */
export function* readRecordBatches(store) {
  const keys = [
    ...COLLECTION_KINDS.map(getCollectionKey),
    ...store.listStoredDays().map(getDayKey),
  ];
  let batch = [];
  for (const key of keys) {
    batch = batch.concat(listAllRecords(store.readBucket(key)));
    if (batch.length >= MIN_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

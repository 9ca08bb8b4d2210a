import { getRecordKey, isSyncedKind } from '../../../protocol/records';
import { compareStrings } from '../../../src/rules/ordering';
import { listAllRecords } from '../../../src/storage/bucket';
import { getCollectionKey, getDayKey } from '../../../src/storage/keys';
import { COLLECTION_KINDS } from '../../../src/storage/localKinds';

function readSyncedBuckets(store) {
  return [
    ...COLLECTION_KINDS.filter(isSyncedKind).map(getCollectionKey),
    ...store.listStoredDays().map(getDayKey),
  ].map(store.readBucket);
}

export function sortByKey(records) {
  return [...records].sort((left, right) =>
    compareStrings(getRecordKey(left), getRecordKey(right)),
  );
}

/** Every record of a synced kind, with tombstones, sorted by key. */
export function readSyncedRecords({ store }) {
  return sortByKey(readSyncedBuckets(store).flatMap(listAllRecords));
}

export function readQueue({ store }) {
  return readSyncedBuckets(store).flatMap(bucket => bucket.pendingRecords);
}

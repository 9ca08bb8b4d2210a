import { SYNC_BATCH_SIZE } from '../../protocol/api';
import { isTombstone } from '../../protocol/merge';
import { getRecordKey, isSyncedKind } from '../../protocol/records';
import { findLatestDays } from '../queries/history';
import { getCollectionKey, getDayKey } from '../storage/keys';
import { COLLECTION_KINDS } from '../storage/localKinds';
import { processBatches, splitIntoBatches } from '../utils/batches';

const COLLECTION_KEYS =
  COLLECTION_KINDS.filter(isSyncedKind).map(getCollectionKey);
const REQUEUE_BUCKET_COUNT = 15;

function listPendingDays(store, limit) {
  const countedDays = findLatestDays(store, {
    counter: 'pendingDayCount',
    isMatch: digest => digest.hasPendingRecords,
    limit,
  }).map(({ day }) => day);
  const recentDays = store
    .listRecentlyWrittenDays()
    .filter(day => store.getDayDigest(day).hasPendingRecords);
  return [...new Set([...recentDays, ...countedDays])];
}

/**
 * The next batch: collections first, then the newest days. The store has validated each record's
 * fields, so the kind is all that is left to check against the allow-list.
 * @param refusedKeys Record keys to leave in the queue.
 */
export function listQueuedRecords(store, refusedKeys) {
  const dayKeys = listPendingDays(
    store,
    SYNC_BATCH_SIZE + refusedKeys.size,
  ).map(getDayKey);
  const canSend = record =>
    isSyncedKind(record.kind) && !refusedKeys.has(getRecordKey(record));

  let records = [];
  for (const key of [...COLLECTION_KEYS, ...dayKeys]) {
    records = records.concat(
      store.readBucket(key).pendingRecords.filter(canSend),
    );
    if (records.length >= SYNC_BATCH_SIZE) {
      break;
    }
  }
  // Tombstones go last, so that no page removes a pricing before its replacement has arrived.
  return records
    .slice(0, SYNC_BATCH_SIZE)
    .sort((left, right) => isTombstone(left) - isTombstone(right));
}

/** Queues the records that an earlier account or an earlier state of the server acknowledged. */
export function requeueAllRecords(store, commitChanges) {
  const keys = [...COLLECTION_KEYS, ...store.listStoredDays().map(getDayKey)];
  return processBatches(splitIntoBatches(keys, REQUEUE_BUCKET_COUNT), batch => {
    const requeue = batch.flatMap(key => store.readBucket(key).records);
    if (requeue.length > 0) {
      commitChanges({ requeue });
    }
  });
}

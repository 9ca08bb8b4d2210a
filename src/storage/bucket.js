import { z } from 'zod';
import { daySchema } from '../../protocol/fields';
import { omitTombstones } from '../../protocol/merge';
import { getCollectionKey, getDayKey } from './keys';
import { findStoredRecordError } from './localKinds';

const recordsSchema = z.array(
  z.custom(record => findStoredRecordError(record) === null),
);

/**
 * A bucket is the stored value of one day or one collection kind. A record is in `pendingRecords`
 * until the server acknowledges it. `movedEntries` maps a record key to the day it moved to.
 */
export const bucketSchema = z.strictObject({
  records: recordsSchema,
  pendingRecords: recordsSchema,
  movedEntries: z.record(z.string(), daySchema),
});

export const EMPTY_BUCKET = Object.freeze({
  records: [],
  pendingRecords: [],
  movedEntries: {},
});

export function getBucketKey(record) {
  return record.day ? getDayKey(record.day) : getCollectionKey(record.kind);
}

/** Includes tombstones. */
export function listAllRecords(bucket) {
  return bucket.records.concat(bucket.pendingRecords);
}

export function listLiveRecords(bucket) {
  return omitTombstones(listAllRecords(bucket));
}

import {
  compareVersions,
  createTombstone,
  getNextUpdatedAt,
  isTombstone,
  shouldReplace,
} from '../../protocol/merge';
import { getRecordKey, isSyncedKind } from '../../protocol/records';
import { getBucketKey } from './bucket';
import { getDayKey } from './keys';
import { findStoredRecordError } from './localKinds';

function isSameRecord(left, right) {
  return left.id === right.id && left.kind === right.kind;
}

function getOriginKey(reference) {
  return reference.originDay
    ? getDayKey(reference.originDay)
    : getBucketKey(reference);
}

/**
 * @param reference `{ kind, id, day?, originDay? }` of any version of the record.
 * @returns The stored version, which can be a tombstone, or undefined.
 */
export function findStoredRecord(readBucket, reference) {
  const originBucket = readBucket(getOriginKey(reference));
  const currentDay = originBucket.movedEntries[getRecordKey(reference)];
  const bucket = currentDay ? readBucket(getDayKey(currentDay)) : originBucket;
  const isMatch = record => isSameRecord(record, reference);
  return bucket.pendingRecords.find(isMatch) ?? bucket.records.find(isMatch);
}

function omitRecord(bucket, reference) {
  const isOther = record => !isSameRecord(record, reference);
  return {
    ...bucket,
    records: bucket.records.filter(isOther),
    pendingRecords: bucket.pendingRecords.filter(isOther),
  };
}

/** Collects the new bucket values of one commit without changing the stored ones. */
export function createChangeSet(readStoredBucket) {
  const changedBuckets = new Map();
  const readBucket = key => changedBuckets.get(key) ?? readStoredBucket(key);
  const findRecord = reference => findStoredRecord(readBucket, reference);

  function updateMovedEntry(record) {
    const originKey = getOriginKey(record);
    const bucket = readBucket(originKey);
    const movedEntries = {
      ...bucket.movedEntries,
      [getRecordKey(record)]: record.day,
    };
    if (originKey === getBucketKey(record)) {
      delete movedEntries[getRecordKey(record)];
    }
    changedBuckets.set(originKey, { ...bucket, movedEntries });
  }

  function replaceRecord(existing, record, { isPending }) {
    if (existing) {
      const existingKey = getBucketKey(existing);
      changedBuckets.set(
        existingKey,
        omitRecord(readBucket(existingKey), existing),
      );
    }
    if (record.originDay || existing?.originDay) {
      updateMovedEntry(record);
    }
    const bucket = readBucket(getBucketKey(record));
    const listName =
      isPending && isSyncedKind(record.kind) ? 'pendingRecords' : 'records';
    changedBuckets.set(getBucketKey(record), {
      ...bucket,
      [listName]: bucket[listName].concat(record),
    });
  }

  function saveRecord(fields, instant) {
    const existing = findRecord(fields);
    const record = {
      ...fields,
      updatedAt: getNextUpdatedAt(existing, instant),
      deletedAt: null,
    };
    const error = findStoredRecordError(record);
    if (error) {
      throw new TypeError(`Invalid ${record.kind} record: ${error}`);
    }
    replaceRecord(existing, record, { isPending: true });
  }

  function removeRecord(reference, instant) {
    const existing = findRecord(reference);
    if (existing && !isTombstone(existing)) {
      replaceRecord(
        existing,
        createTombstone(existing, getNextUpdatedAt(existing, instant)),
        { isPending: true },
      );
    }
  }

  function mergeRecord(record, { isPending }) {
    const existing = findRecord(record);
    if (shouldReplace(existing, record)) {
      replaceRecord(existing, record, { isPending });
    }
  }

  /** @returns The stored version if it equals `record`, otherwise null. */
  function findExactVersion(record) {
    const existing = findRecord(record);
    const isEqual =
      existing &&
      (existing === record || compareVersions(existing, record) === 0);
    return isEqual ? existing : null;
  }

  function setPendingFlag(record, { isPending }) {
    const existing = findExactVersion(record);
    if (existing) {
      replaceRecord(existing, existing, { isPending });
    }
  }

  function restampRecord(record, updatedAt) {
    const existing = findExactVersion(record);
    if (existing) {
      const restamped = isTombstone(existing)
        ? createTombstone(existing, updatedAt)
        : { ...existing, updatedAt };
      replaceRecord(existing, restamped, { isPending: true });
    }
  }

  return {
    changedBuckets,
    saveRecord,
    removeRecord,
    mergeRecord,
    setPendingFlag,
    restampRecord,
  };
}

import { idSchema } from '../protocol/fields.js';
import { compareVersions } from '../protocol/merge.js';
import { findSyncedRecordError, getRecordKey } from '../protocol/records.js';
import { MAX_CLOCK_SKEW_MS, MAX_RECORDS_PER_ACCOUNT } from './limits.js';

function createRefusal({ index, record }, reason) {
  return { index, id: idSchema.safeParse(record?.id).data ?? null, ...reason };
}

/** Splits a batch into `validChanges` (`{ index, key, record }`) and refusals. */
export function validateChanges(records) {
  const validChanges = [];
  const refused = [];
  records.forEach((record, index) => {
    const message = findSyncedRecordError(record);
    if (message) {
      refused.push(
        createRefusal({ index, record }, { code: 'recordInvalid', message }),
      );
    } else {
      validChanges.push({ index, key: getRecordKey(record), record });
    }
  });
  return { validChanges, refused };
}

function findRefusalReason({ record, existing, instant, recordCount }) {
  const successorUpdatedAt = existing ? existing.updatedAt + 1 : 0;
  // The phone restamps the record. Clamping it here would let a retried request outrank later edits.
  if (
    record.updatedAt > Math.max(instant + MAX_CLOCK_SKEW_MS, successorUpdatedAt)
  ) {
    return {
      code: 'clockAhead',
      message: `updatedAt is more than ${MAX_CLOCK_SKEW_MS} ms ahead of the server`,
      suggestedUpdatedAt: Math.max(instant, successorUpdatedAt),
    };
  }
  if (!existing && recordCount >= MAX_RECORDS_PER_ACCOUNT) {
    return {
      code: 'accountFull',
      message: `The account has ${MAX_RECORDS_PER_ACCOUNT} records`,
    };
  }
  return null;
}

/**
 * @param storedByKey The stored versions of the changed records.
 * @returns `acceptedByKey` to store, `newerRecords` that outrank a change, refusals and the new `recordCount`.
 */
export function mergeChanges({
  validChanges,
  storedByKey,
  storedRecordCount,
  instant,
}) {
  const acceptedByKey = new Map();
  const newerRecords = [];
  const refused = [];
  let recordCount = storedRecordCount;
  for (const change of validChanges) {
    const { key, record } = change;
    const existing = acceptedByKey.get(key) ?? storedByKey.get(key);
    const reason = findRefusalReason({
      record,
      existing,
      instant,
      recordCount,
    });
    const order = existing ? compareVersions(record, existing) : 1;
    if (reason) {
      refused.push(createRefusal(change, reason));
    } else if (order > 0) {
      acceptedByKey.set(key, record);
      recordCount += existing ? 0 : 1;
    } else if (order < 0) {
      newerRecords.push(existing);
    }
  }
  return { acceptedByKey, newerRecords, refused, recordCount };
}

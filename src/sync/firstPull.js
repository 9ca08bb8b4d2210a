import { omitTombstones } from '../../protocol/merge';
import { getRecordKey } from '../../protocol/records';
import { findLatestDays } from '../queries/history';
import { filterByKind } from '../rules/entries';
import {
  hasSetupConflict,
  keepFileSetup,
  keepPhoneSetup,
} from '../rules/setupConflict';
import { findStoredRecord } from '../storage/changeSet';
import { getCollectionKey, getDayKey } from '../storage/keys';

// Until a phone is linked, its own records are the pending ones, and the account's are
// acknowledged or held. A conflict between their setups follows the same rules as a restore.

function createPhoneReader(store) {
  const readPending = key =>
    omitTombstones(store.readBucket(key).pendingRecords);
  return {
    getRecords: kind =>
      kind === 'plan'
        ? store.getRecords(kind)
        : readPending(getCollectionKey(kind)),
    getDayRecords: day => readPending(getDayKey(day)),
  };
}

function createAccountReader(store, heldRecords) {
  const liveRecords = omitTombstones(heldRecords);
  return {
    getRecords: kind => filterByKind(liveRecords, kind),
    getDayRecords: day => [
      ...omitTombstones(store.readBucket(getDayKey(day)).records),
      ...liveRecords.filter(record => record.day === day),
    ],
  };
}

/** A version that the phone's own outranks is held too: keeping the account's setup can reinstate it. */
function shouldHold(store, record) {
  return (
    record.kind === 'plan' ||
    record.kind === 'pricing' ||
    store.findRecord(record)?.updatedAt > record.updatedAt
  );
}

function getStageAfterPull(store, heldRecords) {
  const account = createAccountReader(store, heldRecords);
  if (hasSetupConflict(store, account)) {
    return 'choosePlan';
  }
  // While neither side has a plan, each can still get its own.
  const hasPlan = [store, account].some(
    side => side.getRecords('plan').length > 0,
  );
  return hasPlan ? 'linked' : 'pull';
}

/**
 * Holds plans and pricings back until the last page, so that setup ends only on a complete history.
 * @returns The records to merge now, and the new `stage` and `heldRecords`.
 */
export function splitFirstPullPage(store, account, { records, isLastPage }) {
  const heldByKey = new Map(
    account.heldRecords.map(record => [getRecordKey(record), record]),
  );
  const mergeRemote = [];
  for (const record of records) {
    if (shouldHold(store, record)) {
      heldByKey.set(getRecordKey(record), record);
    } else {
      heldByKey.delete(getRecordKey(record));
      mergeRemote.push(record);
    }
  }
  const heldRecords = [...heldByKey.values()];
  const stage = isLastPage ? getStageAfterPull(store, heldRecords) : 'pull';
  return stage === 'linked'
    ? { stage, mergeRemote: [...mergeRemote, ...heldRecords], heldRecords: [] }
    : { stage, mergeRemote, heldRecords };
}

function keepAccountSetup(store, phone, account) {
  const countedDays = findLatestDays(store, {
    counter: 'setupCountedDayCount',
    isMatch: (digest, day) =>
      digest.countedAtSetup &&
      phone.getDayRecords(day).some(record => record.countedAtSetup),
  }).map(({ day }) => day);
  const { save, remove } = keepFileSetup(phone, account, countedDays);
  // Saving a record that nothing here outranks could overwrite a later edit from another phone.
  return {
    save: save.filter(record => findStoredRecord(store.readBucket, record)),
    remove,
  };
}

/** @param keptSide `account` or `phone`. @returns The changes to commit. */
export function createPlanChoiceChanges(store, heldRecords, keptSide) {
  const phone = createPhoneReader(store);
  const account = createAccountReader(store, heldRecords);
  return {
    mergeRemote: heldRecords,
    ...(keptSide === 'account'
      ? keepAccountSetup(store, phone, account)
      : keepPhoneSetup(phone, account)),
  };
}

import { isTombstone } from '../../protocol/merge';
import { sortPlans } from '../rules/ceiling';
import { createDayDigest } from '../rules/dayDigest';
import { memoizeByReference } from '../rules/memoizeByReference';
import { sortPricings } from '../rules/pricing';
import { bucketSchema, EMPTY_BUCKET, listLiveRecords } from './bucket';
import { createChangeSet, findStoredRecord } from './changeSet';
import { EARLIEST_DAY, findFirstAffectedDay } from './index/affectedDays';
import { openSummaryIndex } from './index/summaryIndex';
import { ROOT_PERIOD } from './index/summaryTree';
import { openJournal } from './journal';
import {
  extractDays,
  getCollectionKey,
  getDayKey,
  getStateKey,
  QUARANTINE_PREFIX,
} from './keys';
import { runMigrations } from './migrations';
import { createValueCache } from './valueCache';

const PLANS_KEY = getCollectionKey('plan');
const PRICINGS_KEY = getCollectionKey('pricing');
const SORTERS_BY_KEY = { [PLANS_KEY]: sortPlans, [PRICINGS_KEY]: sortPricings };

// Observers compare by reference, so an unchanged bucket must yield the same array.
const getLiveRecords = memoizeByReference((bucket, key) => {
  const records = listLiveRecords(bucket);
  return SORTERS_BY_KEY[key]?.(records) ?? records;
});

function readBasis(readBucket) {
  return {
    plans: getLiveRecords(readBucket(PLANS_KEY), PLANS_KEY),
    pricings: getLiveRecords(readBucket(PRICINGS_KEY), PRICINGS_KEY),
  };
}

function collectValues(readBucket, changes, instant) {
  const changeSet = createChangeSet(readBucket);
  changes.acknowledge?.forEach(record =>
    changeSet.setPendingFlag(record, { isPending: false }),
  );
  changes.requeue?.forEach(record =>
    changeSet.setPendingFlag(record, { isPending: true }),
  );
  changes.restamp?.forEach(([record, updatedAt]) =>
    changeSet.restampRecord(record, updatedAt),
  );
  changes.mergeRemote?.forEach(record =>
    changeSet.mergeRecord(record, { isPending: false }),
  );
  changes.mergeRestored?.forEach(record =>
    changeSet.mergeRecord(record, { isPending: true }),
  );
  changes.remove?.forEach(record => changeSet.removeRecord(record, instant));
  changes.save?.forEach(record => changeSet.saveRecord(record, instant));
  const values = changeSet.changedBuckets;
  changes.states?.forEach(([state, value]) =>
    values.set(getStateKey(state.name), state.schema.parse(value)),
  );
  return values;
}

/** Reads and commits on one opened key-value store. `store.js` documents the interface. */
export function openDatabase(keyValueStore, onUnreadableValue) {
  const journal = openJournal(keyValueStore);
  runMigrations(journal);
  const cache = createValueCache(journal, onUnreadableValue);
  const readBucket = key => cache.readValue(key, bucketSchema, EMPTY_BUCKET);
  const readLiveRecords = key => getLiveRecords(readBucket(key), key);

  function computeDigest(day) {
    const key = getDayKey(day);
    return createDayDigest(
      readLiveRecords(key),
      readBucket(key).pendingRecords.length > 0,
    );
  }

  const index = openSummaryIndex({
    journal,
    computeDigest,
    readBasis: () => readBasis(readBucket),
  });

  function getAffectedRange(values) {
    const fromDay = findFirstAffectedDay(
      readBasis(readBucket),
      readBasis(key => values.get(key) ?? readBucket(key)),
    );
    const unreadableKeys = cache.listUnreadableKeys();
    const isBasisUnreadable =
      unreadableKeys.includes(PLANS_KEY) ||
      unreadableKeys.includes(PRICINGS_KEY);
    return {
      days: extractDays([...values.keys(), ...unreadableKeys]),
      fromDay: isBasisUnreadable ? EARLIEST_DAY : fromDay,
    };
  }

  function commit(changes, instant) {
    const values = collectValues(readBucket, changes, instant);
    const range = getAffectedRange(values);
    index.markStale(range);
    cache.writeValues(values);
    index.refreshRange(range);
  }

  function findRecord(reference) {
    const record = findStoredRecord(readBucket, reference);
    return record && !isTombstone(record) ? record : null;
  }

  return {
    commit,
    readBucket,
    listStoredDays: () => extractDays(journal.getAllKeys()),
    listRecentlyWrittenDays: index.listStaleDays,
    listQuarantinedValues: () =>
      journal
        .getAllKeys()
        .filter(key => key.startsWith(QUARANTINE_PREFIX))
        .map(key => ({ key, text: journal.getString(key) })),
    reader: {
      findRecord,
      getRecords: kind => readLiveRecords(getCollectionKey(kind)),
      getDayRecords: day => readLiveRecords(getDayKey(day)),
      getState: state =>
        cache.readValue(
          getStateKey(state.name),
          state.schema,
          state.defaultValue,
        ),
      getDayDigest: index.getDigest,
      getDigestsByDay: index.getNode,
      getSummariesByMonth: index.getNode,
      getSummariesByYear: () => index.getNode(ROOT_PERIOD),
      getSummary: index.getTotalSummary,
    },
  };
}

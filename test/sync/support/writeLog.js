import { getRecordKey } from '../../../protocol/records';
import { readSyncedRecords } from './storedVersions';

/** Tracks which versions the user wrote and which they overwrote, independently of the merge rule. */
export function createWriteLog() {
  // Two phones can write identical versions, which remain two writes.
  const writesByVersion = new Map();
  const keys = new Set();
  const listWrites = record =>
    writesByVersion.get(JSON.stringify(record)) ?? [];

  function addVersion(record, writes) {
    writesByVersion.set(JSON.stringify(record), [
      ...listWrites(record),
      ...writes,
    ]);
  }

  function addWrite(phone, record) {
    keys.add(getRecordKey(record));
    addVersion(record, [{ phone, isOverwritten: false }]);
  }

  /** The phone's own write of `record`, or else the writes that it pulled. */
  function listSeenWrites(phone, record) {
    const ownWrites = listWrites(record).filter(write => write.phone === phone);
    return ownWrites.length > 0 ? ownWrites : listWrites(record);
  }

  function addPhone(phone) {
    readSyncedRecords(phone).forEach(record => addWrite(phone, record));
    phone.store.subscribe(({ restamp = [] }) => {
      for (const [record, updatedAt] of restamp) {
        const deletedAt = record.deletedAt && updatedAt;
        addVersion(
          { ...record, updatedAt, deletedAt },
          listSeenWrites(phone, record),
        );
      }
    });
  }

  function trackWrites(phone, changeRecords) {
    const previousByKey = new Map(
      readSyncedRecords(phone).map(record => [getRecordKey(record), record]),
    );
    changeRecords();
    for (const record of readSyncedRecords(phone)) {
      const previous = previousByKey.get(getRecordKey(record));
      if (previous?.updatedAt !== record.updatedAt) {
        addWrite(phone, record);
        for (const write of previous ? listSeenWrites(phone, previous) : []) {
          write.isOverwritten = true;
        }
      }
    }
  }

  return {
    addPhone,
    trackWrites,
    listKeys: () => [...keys].sort(),
    isLatestWrite: record =>
      listWrites(record).some(write => !write.isOverwritten),
  };
}

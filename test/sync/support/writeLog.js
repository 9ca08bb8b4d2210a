import { getRecordKey } from '../../../protocol/records';
import { readSyncedRecords } from './storedVersions';

/** Tracks which versions the user wrote and which they overwrote, independently of the merge rule. */
export function createWriteLog() {
  const writesByVersion = new Map();
  const findWrite = record => writesByVersion.get(JSON.stringify(record));

  function addWrite(record) {
    writesByVersion.set(JSON.stringify(record), {
      key: getRecordKey(record),
      isOverwritten: false,
    });
  }

  function addRestampedVersion([record, updatedAt]) {
    const deletedAt = record.deletedAt && updatedAt;
    writesByVersion.set(
      JSON.stringify({ ...record, updatedAt, deletedAt }),
      findWrite(record),
    );
  }

  function addPhone(phone) {
    readSyncedRecords(phone).forEach(addWrite);
    phone.store.subscribe(({ restamp = [] }) =>
      restamp.forEach(addRestampedVersion),
    );
  }

  function trackWrites(phone, changeRecords) {
    const previousByKey = new Map(
      readSyncedRecords(phone).map(record => [getRecordKey(record), record]),
    );
    changeRecords();
    for (const record of readSyncedRecords(phone)) {
      const previous = previousByKey.get(getRecordKey(record));
      if (previous?.updatedAt !== record.updatedAt) {
        addWrite(record);
        if (previous) {
          findWrite(previous).isOverwritten = true;
        }
      }
    }
  }

  return {
    addPhone,
    trackWrites,
    listKeys: () =>
      [...new Set([...writesByVersion.values()].map(({ key }) => key))].sort(),
    isLatestWrite: record => findWrite(record)?.isOverwritten === false,
  };
}

import { getOriginDay } from '../../protocol/merge';
import { getRecentRecords } from '../queries/days';
import { applyEntryValues, createEntry } from '../rules/diaryForm';

/** @param values The parsed fields of the entry form. */
export function addDiaryEntry({ store, createId }, values) {
  store.commit({ save: [createEntry(createId(), values)] });
}

/** Sync can move or delete `entry` while its form is open. The edit is the later write, so it wins. */
export function updateDiaryEntry({ store }, entry, values) {
  const currentEntry = store.findRecord(entry) ?? entry;
  store.commit({ save: [applyEntryValues(currentEntry, values)] });
}

/** The SOS session of a deleted check-in stays, without its link. */
export function removeDiaryEntry({ store }, entry) {
  const unlinkedSessions = getRecentRecords(store, getOriginDay(entry))
    .filter(record => record.checkInId === entry.id)
    .map(session => ({ ...session, checkInId: null }));
  store.commit({ remove: [entry], save: unlinkedSessions });
}

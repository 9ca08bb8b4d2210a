import { canUndoEntry } from '../rules/entries';

function saveEntry({ store, clock, createId, haptics, undoableEntry }, fields) {
  const now = clock.createEventMoment();
  const entry = { ...fields, id: createId(), day: now.day, at: now.timestamp };
  store.commit({ save: [entry] });
  undoableEntry.setValue(entry);
  haptics.playTap();
  return entry;
}

export function logStick(context, { triggerId = null } = {}) {
  return saveEntry(context, { kind: 'stickLog', triggerId });
}

export function logCraving(context, { triggerId = null } = {}) {
  return saveEntry(context, {
    kind: 'cravingLog',
    triggerId,
    intensity: null,
    source: 'tap',
  });
}

/** Has no effect once the undo window has passed. */
export function undoLastLog({ store, clock, undoableEntry }) {
  const entry = undoableEntry.getValue();
  if (entry && canUndoEntry(entry, clock.getNow())) {
    store.commit({ remove: [entry] });
  }
  undoableEntry.setValue(null);
}

export function setEntryTrigger({ store }, reference, triggerId) {
  const entry = store.findRecord(reference);
  if (entry) {
    store.commit({ save: [{ ...entry, triggerId }] });
  }
}

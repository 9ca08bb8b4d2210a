import { listTriggers } from '../rules/triggers';

export function getTriggers(store) {
  return listTriggers(store.getRecords('trigger'));
}

export function getEntryTriggerId(store, entry) {
  return (entry && store.findRecord(entry)?.triggerId) ?? null;
}

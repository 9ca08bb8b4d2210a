import { listTriggers } from '../rules/triggers';

export function getTriggers(store) {
  return listTriggers(store.getRecords('trigger'));
}

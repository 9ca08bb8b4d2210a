import { addDays, listDays } from '../rules/days';
import { filterByKind } from '../rules/entries';
import {
  sortSkips,
  SUGGESTION_WINDOW_DAYS,
  suggestSkipCues,
} from '../rules/skips';
import { getProfile } from './profile';
import { getTriggers } from './triggers';

export function getSkips(store) {
  return sortSkips(store.getRecords('skip'));
}

export function getSkipSuggestions(store, today) {
  const records = listDays(
    addDays(today, 1 - SUGGESTION_WINDOW_DAYS),
    today,
  ).flatMap(day => store.getDayRecords(day));
  return suggestSkipCues({
    sticks: filterByKind(records, 'stickLog'),
    skips: store.getRecords('skip'),
    triggers: getTriggers(store),
    mainTriggerIds: getProfile(store).mainTriggerIds,
  });
}

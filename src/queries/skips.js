import { addDays, listDays } from '../rules/days';
import { memoizeByReference } from '../rules/memoizeByReference';
import {
  countStickCues,
  sortSkips,
  SUGGESTION_WINDOW_DAYS,
  suggestSkipCues,
} from '../rules/skips';
import { getProfile } from './profile';
import { getTriggers } from './triggers';

export function getSkips(store) {
  return sortSkips(store.getRecords('skip'));
}

// The store keeps the array of an unchanged day, so a log recounts today alone.
const getCueCounts = memoizeByReference(countStickCues);

export function getSkipSuggestions(store, today) {
  const days = listDays(addDays(today, 1 - SUGGESTION_WINDOW_DAYS), today);
  return suggestSkipCues({
    dailyCounts: days.map(day => getCueCounts(store.getDayRecords(day))),
    skips: store.getRecords('skip'),
    triggers: getTriggers(store),
    mainTriggerIds: getProfile(store).mainTriggerIds,
  });
}

import { daysInWeek } from 'date-fns/constants';
import { addDays, listDays } from '../rules/days';
import {
  compareWeeks,
  countLogsByTimeBlock,
  getKnownStickCount,
  rankTriggers,
} from '../rules/insights';
import { getDayOverview } from './days';

function listWeekDays(lastDay) {
  return listDays(addDays(lastDay, 1 - daysInWeek), lastDay);
}

/** The overviews of the last seven days, each with a `knownCount` that is null without data. */
export function getWeekUsage(store, today) {
  return listWeekDays(today).map(day => {
    const overview = getDayOverview(store, day);
    return { ...overview, knownCount: getKnownStickCount(overview) };
  });
}

/** Today counts only once it is confirmed, because a partial day would lower the average. */
export function getWeeklyInsight(store, today) {
  const lastDay =
    store.getDayDigest(today).status === 'confirmed'
      ? today
      : addDays(today, -1);
  const listDigests = weekEnd =>
    listWeekDays(weekEnd).map(day => store.getDayDigest(day));
  return {
    lastDay,
    ...compareWeeks(
      listDigests(lastDay),
      listDigests(addDays(lastDay, -daysInWeek)),
    ),
  };
}

export function getWeekPatterns(store, today) {
  const records = listWeekDays(today).flatMap(day => store.getDayRecords(day));
  return {
    topTriggers: rankTriggers(records),
    timeBlocks: countLogsByTimeBlock(records),
  };
}

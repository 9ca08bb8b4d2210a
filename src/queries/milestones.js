import { createLocalTimestamp } from '../rules/entryTime';
import {
  countReachedGoals,
  countRemaining,
  findAward,
  findNextZeroDayMilestone,
  isMilestoneReached,
  MILESTONES,
} from '../rules/milestones';
import { computeSavingsTotals, subtractDaySavings } from '../rules/savings';
import { getDaySummary } from './days';
import { getDay } from '../rules/timestamps';
import { findLatestDays } from './history';
import { getDaySavings, getGoalProgress } from './savings';

const NOON_MINUTE = 12 * 60;

/** @returns `{ day, digest }` of the days confirmed by setup's count of past days, newest first. */
export function listSetupCountedDays(store) {
  return findLatestDays(store, {
    counter: 'setupCountedDayCount',
    isMatch: digest => digest.countedAtSetup,
  });
}

/** @param excludedDays `{ day, digest }` of confirmed days to treat as unconfirmed. */
export function getMilestoneCounts(store, excludedDays = []) {
  const summary = store.getSummary();
  const totals = computeSavingsTotals(
    subtractDaySavings(
      summary,
      excludedDays.map(({ day }) => getDaySavings(store, day)),
    ),
    store.getRecords('pricing'),
  );
  return {
    completedSosCount: summary.completedSosCount,
    practiceCount: summary.practiceCount,
    zeroDayCount:
      summary.zeroDayCount -
      excludedDays.filter(({ digest }) => digest.stickCount === 0).length,
    reachedGoalCount: countReachedGoals(store.getRecords('goal'), totals),
  };
}

/** The milestones that are reached and have no award. */
export function listDueMilestones(store) {
  const awards = store.getRecords('milestone');
  const counts = getMilestoneCounts(store);
  return MILESTONES.filter(
    milestone =>
      !findAward(awards, milestone) && isMilestoneReached(milestone, counts),
  );
}

/** The awards that `countedDays` gave and that the other days do not reach. */
export function listRevocableAwards(store, countedDays) {
  const counts = getMilestoneCounts(store, countedDays);
  return MILESTONES.filter(milestone => !isMilestoneReached(milestone, counts))
    .map(milestone => findAward(store.getRecords('milestone'), milestone))
    .filter(award => award?.countedAtSetup);
}

/** Descends the summary tree to the day on which `counter` adds up to `targetCount`. */
function findDayOfCount(store, { counter, targetCount }) {
  let remainingCount = targetCount;

  function findPeriod(node, getSummary = period => node[period]) {
    for (const period of Object.keys(node).sort()) {
      const count = getSummary(period)[counter];
      if (count >= remainingCount) {
        return period;
      }
      remainingCount -= count;
    }
  }

  const year = findPeriod(store.getSummariesByYear());
  const month = findPeriod(store.getSummariesByMonth(year));
  return findPeriod(store.getDigestsByDay(month), day =>
    getDaySummary(store, day),
  );
}

/** A reached milestone is dated by the record that reached it, which can be long before `now`. */
export function getEarnedAt(store, milestone, now) {
  const day =
    milestone.counter === 'reachedGoalCount'
      ? now.day
      : findDayOfCount(store, milestone);
  return day < now.day
    ? createLocalTimestamp(day, NOON_MINUTE, now.timeZone)
    : now.timestamp;
}

/** Every milestone with its `earnedDay` (null while locked), `remainingCount` and `percent`. */
export function listMilestones(store) {
  const counts = getMilestoneCounts(store);
  return MILESTONES.map(milestone => {
    const award = findAward(store.getRecords('milestone'), milestone);
    const remainingCount = countRemaining(milestone, counts);
    return {
      ...milestone,
      earnedDay: award && getDay(award.earnedAt),
      remainingCount,
      percent:
        milestone.counter === 'reachedGoalCount'
          ? (getGoalProgress(store)?.percent ?? 0)
          : 100 - (100 * remainingCount) / milestone.targetCount,
    };
  });
}

export function countEarnedMilestones(store) {
  const awards = store.getRecords('milestone');
  return MILESTONES.filter(milestone => findAward(awards, milestone)).length;
}

export function getNextMilestone(store) {
  return findNextZeroDayMilestone(
    store.getRecords('milestone'),
    store.getSummary(),
  );
}

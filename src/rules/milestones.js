import { millisecondsInSecond } from 'date-fns/constants';
import { getNextUpdatedAt } from '../../protocol/merge';
import { computeGoalProgress } from './goals';

const ZERO_DAY_TARGETS = [1, 3, 7, 30, 90];
const AWARD_HORIZON = Date.UTC(2100, 0, 1);

/** A milestone is reached when its `counter` is at `targetCount`. The ids are stored and synced. */
export const MILESTONES = [
  { id: 'firstSos', counter: 'completedSosCount', targetCount: 1 },
  ...ZERO_DAY_TARGETS.map(targetCount => ({
    id: `zeroDays${targetCount}`,
    counter: 'zeroDayCount',
    targetCount,
  })),
  { id: 'firstGoal', counter: 'reachedGoalCount', targetCount: 1 },
  { id: 'practices10', counter: 'practiceCount', targetCount: 10 },
];

export function countRemaining({ counter, targetCount }, counts) {
  return Math.max(0, targetCount - counts[counter]);
}

export function isMilestoneReached(milestone, counts) {
  return countRemaining(milestone, counts) === 0;
}

/** @param awards The stored `milestone` records. */
export function findAward(awards, milestone) {
  return awards.find(({ id }) => id === milestone.id) ?? null;
}

/** Counts the goals that `totals` cover, whether or not the user has seen them reached. */
export function countReachedGoals(goals, totals) {
  const progresses = [
    computeGoalProgress(goals, totals),
    ...goals
      .filter(goal => goal.achievedAt !== null)
      .map(goal =>
        computeGoalProgress([{ ...goal, achievedAt: null }], totals),
      ),
  ];
  return progresses.filter(progress => progress?.isReached).length;
}

/** @returns `{ targetCount, remainingCount }`, or null after the last zero-day milestone. */
export function findNextZeroDayMilestone(awards, counts) {
  const next = MILESTONES.find(
    milestone =>
      milestone.counter === 'zeroDayCount' &&
      !isMilestoneReached(milestone, counts) &&
      !findAward(awards, milestone),
  );
  return next
    ? {
        targetCount: next.targetCount,
        remainingCount: countRemaining(next, counts),
      }
    : null;
}

/**
 * The `updatedAt` of a first award: the seconds from `instant` to 2100. It decreases over time, so
 * the merge rule keeps the earliest award on every phone, in any order of arrival. It is far below
 * any real instant, so a tombstone outranks it.
 */
function getFirstAwardVersion(instant) {
  return Math.max(
    0,
    Math.floor((AWARD_HORIZON - instant) / millisecondsInSecond),
  );
}

export function getAwardVersion({ tombstone, isLocalChange, instant }) {
  if (!tombstone) {
    return getFirstAwardVersion(instant);
  }
  // The lowest version above the tombstone, so that an original still in transit replaces it.
  return isLocalChange
    ? getNextUpdatedAt(tombstone, instant)
    : tombstone.updatedAt + 1;
}

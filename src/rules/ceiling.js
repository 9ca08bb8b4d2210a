import { addDays, countDaysBetween } from './days';
import { compareByCreation } from './ordering';
import { getInstant } from './timestamps';

/** Oldest version first. Every `plans` parameter in the rules expects this order. */
export function sortPlans(plans) {
  return [...plans].sort(
    (left, right) =>
      left.version - right.version || compareByCreation(left, right),
  );
}

/** @returns The version in force on `day`, or null before setup. */
export function findPlanForDay(plans, day) {
  return plans.findLast(plan => plan.startDate <= day) ?? null;
}

/** Westward travel can put `today` before the setup day; the first version applies then. */
export function getCurrentPlan(plans, today) {
  return findPlanForDay(plans, today) ?? plans[0];
}

export function getSetupDay(plans) {
  return plans.map(plan => plan.startDate).sort()[0];
}

/** Multiplies first: `baseline * (1 - d / D)` rounds up wrongly in floating point. */
export function computeLineCeiling(baselineDaily, planDayCount, dayIndex) {
  return Math.ceil((baselineDaily * (planDayCount - dayIndex)) / planDayCount);
}

function getLine(plan) {
  const { startDate, baselineDaily, shiftDays = 0 } = plan.heldLine ?? plan;
  return {
    baselineDaily,
    dayCount: countDaysBetween(startDate, plan.quitDate) - shiftDays,
  };
}

/** The ceiling that one plan version gives `day`. */
export function getPlanCeiling(plan, day) {
  if (plan.mode !== 'gradual' || day >= plan.quitDate) {
    return 0;
  }
  const line = getLine(plan);
  const dayIndex = line.dayCount - countDaysBetween(day, plan.quitDate);
  return Math.min(
    plan.baselineDaily,
    computeLineCeiling(line.baselineDaily, line.dayCount, dayIndex),
  );
}

/** @returns The ceiling of `day` across all versions, or null before setup. */
export function getCeiling(plans, day) {
  const plan = findPlanForDay(plans, day);
  return plan && getPlanCeiling(plan, day);
}

/** @returns `{ day, ceiling }` for the first lower ceiling after `day`, or null at zero. */
export function findNextDrop(plan, day) {
  const ceiling = getPlanCeiling(plan, day);
  if (ceiling === 0) {
    return null;
  }
  const line = getLine(plan);
  const daysBeforeQuit = Math.floor(
    ((ceiling - 1) * line.dayCount) / line.baselineDaily,
  );
  const dropDay = addDays(plan.quitDate, -daysBeforeQuit);
  return { day: dropDay, ceiling: getPlanCeiling(plan, dropDay) };
}

export function listNextDrops(plan, day, maxCount) {
  const drop = maxCount > 0 ? findNextDrop(plan, day) : null;
  return drop ? [drop, ...listNextDrops(plan, drop.day, maxCount - 1)] : [];
}

function hasStickAfterPlanCreation(plans, plan, digest) {
  if (
    digest.lastStickAt !== null &&
    getInstant(digest.lastStickAt) > getInstant(plan.createdAt)
  ) {
    return true;
  }
  // A stick added by a correction has no time, so it is judged by the ceiling from before the change.
  const ceilingBefore =
    getCeiling(plans.slice(0, plans.indexOf(plan)), plan.startDate) ??
    (plan.mode === 'gradual' ? plan.baselineDaily : Infinity);
  return (
    digest.untimedStickCount > plan.priorUntimedStickCount &&
    digest.stickCount > ceilingBefore
  );
}

/** Sticks used before a version was created count in the total but cannot make the day over. */
export function isDayOver(plans, day, digest) {
  const plan = findPlanForDay(plans, day);
  if (!plan || digest.stickCount <= getPlanCeiling(plan, day)) {
    return false;
  }
  return (
    day !== plan.startDate || hasStickAfterPlanCreation(plans, plan, digest)
  );
}

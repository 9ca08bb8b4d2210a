import { RANGES } from '../../protocol/limits';
import { getPlanCeiling } from './ceiling';
import {
  addDays,
  countDaysBetween,
  getEarlierDay,
  getLaterDay,
  listDays,
} from './days';
import { createGradualSchedule, createZeroSchedule } from './planVersions';

export const SUGGESTED_PLAN_DAYS = 28;
export const RESTART_AVERAGE_DAYS = 7;

/** After its quit date, every plan behaves as `stopped`. */
export function getEffectiveMode(plan, today) {
  if (today > plan.quitDate) {
    return 'stopped';
  }
  return plan.mode === 'gradual' && today === plan.quitDate
    ? 'quit_now'
    : plan.mode;
}

function getRestartCeiling(recentStickCounts, usualCount) {
  if (recentStickCounts.length === 0) {
    return usualCount;
  }
  const total = recentStickCounts.reduce((sum, count) => sum + count, 0);
  return Math.min(
    RANGES.dailySticks.max,
    Math.ceil(total / recentStickCounts.length),
  );
}

// ceil(start * remaining / dayCount) <= oldCeiling holds exactly when start <= oldCeiling * dayCount / remaining.
function getHighestStartUnderLine(plan, today, quitDate) {
  const dayCount = countDaysBetween(today, quitDate);
  const limits = listDays(today, addDays(quitDate, -1)).map((day, dayIndex) =>
    Math.floor((getPlanCeiling(plan, day) * dayCount) / (dayCount - dayIndex)),
  );
  return Math.min(...limits);
}

/**
 * The starting ceiling that Adjust offers for a gradual version that ends on `quitDate`.
 * @param recentStickCounts The counts of the last seven days that have sticks.
 */
export function getOfferedStartCeiling({
  plan,
  today,
  quitDate,
  recentStickCounts,
  usualCount,
}) {
  const ceiling = getPlanCeiling(plan, today);
  if (ceiling === 0) {
    return getRestartCeiling(recentStickCounts, usualCount);
  }
  return quitDate >= plan.quitDate
    ? ceiling
    : getHighestStartUnderLine(plan, today, quitDate);
}

/** @returns The schedule of the next version, or null if the request changes nothing. */
export function createAdjustedSchedule(
  plan,
  today,
  { mode, quitDate = today, startCeiling = 0 },
) {
  if (
    mode === getEffectiveMode(plan, today) &&
    quitDate === plan.quitDate &&
    startCeiling === getPlanCeiling(plan, today)
  ) {
    return null;
  }
  return mode === 'gradual'
    ? createGradualSchedule({
        startDate: today,
        quitDate,
        baselineDaily: startCeiling,
      })
    : createZeroSchedule({
        mode,
        startDate: today,
        quitDate: getEarlierDay(quitDate, today),
      });
}

export function isHoldRunning(plan, today) {
  return (
    plan.heldLine !== null && getPlanCeiling(plan, today) === plan.baselineDaily
  );
}

/** Keeps today's ceiling for `holdDayCount` more days and shifts every later step by as many. Null at a ceiling of zero. */
export function createHeldSchedule(plan, today, holdDayCount) {
  if (getPlanCeiling(plan, today) === 0) {
    return null;
  }
  const { startDate, baselineDaily, shiftDays = 0 } = plan.heldLine ?? plan;
  return {
    ...createGradualSchedule({
      startDate: today,
      quitDate: addDays(plan.quitDate, holdDayCount),
      baselineDaily: getPlanCeiling(plan, today),
    }),
    heldLine: { startDate, baselineDaily, shiftDays: shiftDays + holdDayCount },
  };
}

const MIN_PREVIEW_DAYS = 6;

/** The ceilings of a schedule that is not saved yet, beside those of `previousPlan` if there is one. */
export function listPreviewDays(schedule, today, previousPlan) {
  const lastDay = [
    schedule.quitDate,
    previousPlan?.quitDate ?? today,
    addDays(today, MIN_PREVIEW_DAYS),
  ].reduce(getLaterDay);
  return listDays(today, lastDay).map(day => ({
    day,
    ceiling: getPlanCeiling(schedule, day),
    ...(previousPlan && { previousCeiling: getPlanCeiling(previousPlan, day) }),
  }));
}

import {
  findNextDrop,
  getCurrentPlan,
  getPlanCeiling,
  getSetupDay,
} from '../rules/ceiling';
import {
  addDays,
  countDaysBetween,
  getEarlierDay,
  getLastDayOfMonth,
  getLaterDay,
  getMonthOfDay,
} from '../rules/days';
import { getEffectiveMode, RESTART_AVERAGE_DAYS } from '../rules/planChanges';
import { countConsecutiveConfirmedDays } from '../rules/summary';
import { listDayOverviews } from './days';
import { findLatestStickDays } from './history';
import { getPricing } from './savings';

const MAX_CHART_PAST_DAYS = 180;

/** Reads only the plan versions, so a log does not re-render its users. */
export function getPlanStatus(store, today) {
  const plans = store.getRecords('plan');
  const plan = getCurrentPlan(plans, today);
  const ceiling = getPlanCeiling(plan, today);
  const setupDay = getSetupDay(plans);
  return {
    plan,
    ceiling,
    isSteppingDown: ceiling > 0,
    mode: getEffectiveMode(plan, today),
    daysToQuit: countDaysBetween(today, plan.quitDate),
    nextDrop: findNextDrop(plan, today),
    highestCeiling: Math.max(...plans.map(version => version.baselineDaily)),
    setupDay,
    versionCount: plans.length,
  };
}

export function getStreaks(store, today) {
  const summary = store.getSummary();
  return {
    streakDayCount: summary.streakDayCount,
    consecutiveDayCount: countConsecutiveConfirmedDays(summary, today),
    zeroDayCount: summary.zeroDayCount,
  };
}

/** The days of the staircase through quit day. The calendar reaches days before the chart's window. */
export function listStaircaseDays(store, today) {
  const { plan, setupDay } = getPlanStatus(store, today);
  return listDayOverviews(
    store,
    getLaterDay(setupDay, addDays(today, -MAX_CHART_PAST_DAYS)),
    plan.quitDate,
  );
}

/** The arguments of `getOfferedStartCeiling`, apart from `quitDate`. */
export function getAdjustmentBasis(store, today) {
  return {
    plan: getPlanStatus(store, today).plan,
    today,
    usualCount: getPricing(store, today).baselineDaily,
    recentStickCounts: findLatestStickDays(store, RESTART_AVERAGE_DAYS).map(
      ({ digest }) => digest.stickCount,
    ),
  };
}

/** Newest first. `holdDayCount` is set on a version that a hold made. */
export function listPlanVersions(store) {
  const plans = store.getRecords('plan');
  return plans
    .map((plan, index) => ({
      plan,
      holdDayCount: plan.heldLine
        ? plan.heldLine.shiftDays - (plans[index - 1]?.heldLine?.shiftDays ?? 0)
        : 0,
    }))
    .reverse();
}

/** The days of `month` between the start of the history and the later of today and quit day. */
export function getCalendarMonth(store, month, today) {
  const plans = store.getRecords('plan');
  const firstDay = [
    getSetupDay(plans),
    plans[0].quitDate,
    store.getSummary().firstConfirmedDay ?? today,
  ].reduce(getEarlierDay);
  const lastDay = getLaterDay(today, getCurrentPlan(plans, today).quitDate);
  return {
    monthRange: { min: getMonthOfDay(firstDay), max: getMonthOfDay(lastDay) },
    overviews: listDayOverviews(
      store,
      getLaterDay(firstDay, `${month}-01`),
      getEarlierDay(lastDay, getLastDayOfMonth(month)),
    ),
  };
}

import memoizeOne from 'memoize-one';
import { getCurrentPlan, getSetupDay } from '../rules/ceiling';
import { addDays, getEarlierDay } from '../rules/days';
import {
  computeGoalProgress,
  countSticksToGoal,
  findGoalDay,
} from '../rules/goals';
import { compareByCreation } from '../rules/ordering';
import { findPricingForDay } from '../rules/pricing';
import {
  computeDaySavings,
  computeSavingsTotals,
  projectPlanSavings,
  subtractDaySavings,
  sumDaySavings,
} from '../rules/savings';

export function getPricing(store, day) {
  return findPricingForDay(store.getRecords('pricing'), day);
}

export function getSavingsTotals(store) {
  return computeSavingsTotals(store.getSummary(), store.getRecords('pricing'));
}

/** `total` is in today's currency. `otherTotals` are the earlier currencies that have savings. */
export function getSavings(store, today) {
  const { confirmedDayCount, firstConfirmedDay } = store.getSummary();
  const { currency } = getPricing(store, today);
  const totals = getSavingsTotals(store);
  const setupDay = getSetupDay(store.getRecords('plan'));
  return {
    total: totals.find(total => total.currency === currency),
    otherTotals: totals.filter(
      total => total.currency !== currency && total.avoidedCount > 0,
    ),
    avoidedCount: totals.reduce((sum, total) => sum + total.avoidedCount, 0),
    confirmedDayCount,
    firstDay: getEarlierDay(firstConfirmedDay ?? setupDay, setupDay),
  };
}

export function getPlanProjection(store, today) {
  return projectPlanSavings({
    plan: getCurrentPlan(store.getRecords('plan'), today),
    pricing: getPricing(store, today),
    today,
    todayStickCount: store.getDayDigest(today).stickCount,
  });
}

export function getDaySavings(
  store,
  day,
  stickCount = store.getDayDigest(day).stickCount,
) {
  return computeDaySavings(store.getRecords('pricing'), day, stickCount);
}

// The next step reads this after every log, which rarely changes any of the three.
const computeMemoizedGoalProgress = memoizeOne((goals, summary, pricings) =>
  computeGoalProgress(goals, computeSavingsTotals(summary, pricings)),
);

export function getGoalProgress(store) {
  return computeMemoizedGoalProgress(
    store.getRecords('goal'),
    store.getSummary(),
    store.getRecords('pricing'),
  );
}

/** @returns `{ stickCount, day }` still to go, or null if today's savings are not in the goal's currency. */
export function getGoalProjection(store, today) {
  const progress = getGoalProgress(store);
  const pricing = getPricing(store, today);
  if (
    !progress ||
    progress.isReached ||
    progress.goal.currency !== pricing.currency
  ) {
    return null;
  }
  const stickCount = countSticksToGoal(progress, pricing);
  const firstDay =
    store.getDayDigest(today).status === 'confirmed'
      ? addDays(today, 1)
      : today;
  return {
    stickCount,
    day: findGoalDay({
      plan: getCurrentPlan(store.getRecords('plan'), today),
      pricing,
      firstDay,
      stickCount,
    }),
  };
}

/** Newest first. */
export function listReachedGoals(store) {
  return store
    .getRecords('goal')
    .filter(goal => goal.achievedAt !== null)
    .sort(compareByCreation)
    .reverse();
}

/** What the confirmed days among `days` add to the totals, and the goal's percentage without them. */
export function getConfirmationEffect(store, days) {
  const daySavings = days
    .filter(day => store.getDayDigest(day).status === 'confirmed')
    .map(day => getDaySavings(store, day));
  const totalsWithoutDays = computeSavingsTotals(
    subtractDaySavings(store.getSummary(), daySavings),
    store.getRecords('pricing'),
  );
  return {
    addedTotals: sumDaySavings(daySavings),
    avoidedCount: daySavings.reduce(
      (sum, { avoidedCount }) => sum + avoidedCount,
      0,
    ),
    goalProgress: getGoalProgress(store),
    previousPercent: computeGoalProgress(
      store.getRecords('goal'),
      totalsWithoutDays,
    )?.percent,
  };
}

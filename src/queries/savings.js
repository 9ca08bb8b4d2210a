import { computeGoalProgress } from '../rules/goals';
import { findPricingForDay } from '../rules/pricing';
import { computeSavingsTotals } from '../rules/savings';

export function getPricing(store, day) {
  return findPricingForDay(store.getRecords('pricing'), day);
}

export function getSavingsTotals(store) {
  return computeSavingsTotals(store.getSummary(), store.getRecords('pricing'));
}

export function getGoalProgress(store) {
  return computeGoalProgress(store.getRecords('goal'), getSavingsTotals(store));
}

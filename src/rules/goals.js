import { Money, roundAmount } from './money';
import { compareByCreation } from './ordering';

/** A goal stays active until the user has seen it reached, which sets `achievedAt`. */
export function findActiveGoal(goals) {
  return (
    goals
      .filter(goal => goal.achievedAt === null)
      .sort(compareByCreation)
      .pop() ?? null
  );
}

/**
 * Starts from the displayed total, so the bar cannot read "10.00 of 10.00" at 99%.
 * @param totals The result of `computeSavingsTotals`.
 * @returns null without an active goal.
 */
export function computeGoalProgress(goals, totals) {
  const goal = findActiveGoal(goals);
  if (!goal) {
    return null;
  }
  const total =
    totals.find(({ currency }) => currency === goal.currency)?.amount ?? 0;
  const balance = goals
    .filter(
      ({ achievedAt, currency }) =>
        achievedAt !== null && currency === goal.currency,
    )
    .reduce(
      (amount, { target }) => amount.minus(target),
      new Money(roundAmount(total, goal.currency)),
    );
  const savedAmount = Money.max(0, balance);
  return {
    goal,
    balance,
    savedAmount,
    remainingAmount: Money.max(0, new Money(goal.target).minus(balance)),
    percent: Math.min(
      100,
      savedAmount.times(100).dividedToIntegerBy(goal.target).toNumber(),
    ),
    isReached: savedAmount.greaterThanOrEqualTo(goal.target),
  };
}

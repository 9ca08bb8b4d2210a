import { getPlanCeiling } from './ceiling';
import { getFractionDigits } from './currencies';
import { addDays } from './days';
import { Money, roundAmount } from './money';
import { compareByCreation } from './ordering';
import { countAvoidedSticks } from './pricing';

const MAX_PROJECTION_DAYS = 50 * 365;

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
    savedAmount,
    roundingRemainder: new Money(total).minus(
      roundAmount(total, goal.currency),
    ),
    // What earlier goals used beyond the total, after days were un-confirmed.
    shortfallAmount: Money.max(0, balance.negated()),
    surplusAmount: Money.max(0, balance.minus(goal.target)),
    remainingAmount: Money.max(0, new Money(goal.target).minus(balance)),
    percent: Math.min(
      100,
      savedAmount.times(100).dividedToIntegerBy(goal.target).toNumber(),
    ),
    isReached: savedAmount.greaterThanOrEqualTo(goal.target),
  };
}

/** The fewest avoided sticks after which the rounded total reaches the goal. */
export function countSticksToGoal(
  { remainingAmount, roundingRemainder },
  pricing,
) {
  const halfMinorUnit = new Money(0.5).dividedBy(
    10 ** getFractionDigits(pricing.currency),
  );
  const amount = remainingAmount.minus(roundingRemainder).minus(halfMinorUnit);
  // Dropping the last digits of a repeating decimal keeps an exact quotient from rounding up.
  return amount
    .times(pricing.packSize)
    .dividedBy(pricing.packPrice)
    .toDecimalPlaces(50)
    .ceil()
    .toNumber();
}

/**
 * Arithmetic on the plan's ceilings, from `firstDay` on.
 * @returns The day on which they add up to `stickCount` avoided sticks, or null if that is decades away.
 */
export function findGoalDay({ plan, pricing, firstDay, stickCount }) {
  let remainingCount = stickCount;
  let day = firstDay;
  for (; getPlanCeiling(plan, day) > 0; day = addDays(day, 1)) {
    remainingCount -= countAvoidedSticks(pricing, getPlanCeiling(plan, day));
    if (remainingCount <= 0) {
      return day;
    }
  }
  const zeroDayCount = Math.ceil(remainingCount / pricing.baselineDaily);
  return zeroDayCount > MAX_PROJECTION_DAYS
    ? null
    : addDays(day, zeroDayCount - 1);
}

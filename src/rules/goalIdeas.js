import { getGoalTargetRange } from './currencies';
import { computeStickCost, roundAmount } from './money';

// Priced in sticks, so that the targets suit any currency.
const IDEA_STICK_COUNTS = { book: 50, dinner: 150, concert: 250, weekend: 900 };

export function listGoalIdeas(pricing) {
  const { min, max } = getGoalTargetRange(pricing.currency);
  return Object.entries(IDEA_STICK_COUNTS).map(([id, stickCount]) => ({
    id,
    target: roundAmount(
      computeStickCost(stickCount, pricing)
        .toSignificantDigits(2)
        .clampedTo(min, max),
      pricing.currency,
    ),
  }));
}

import { RANGES } from '../../protocol/limits';
import { addDays, countDaysBetween } from './days';
import { parseDailySticks } from './input/fieldParsers';
import { parseOnlyIf } from './input/parseFields';
import { parseInteger } from './input/parseInteger';
import {
  getEffectiveMode,
  getOfferedStartCeiling,
  SUGGESTED_PLAN_DAYS,
} from './planChanges';
import { parseDaysSinceStop } from './setup/fields';

const isGradual = fields => fields.mode === 'gradual';

export const ADJUSTMENT_PARSERS = {
  planDays: parseOnlyIf(
    isGradual,
    text => parseInteger(text, RANGES.adjustedPlanDays),
    0,
  ),
  startCeiling: parseOnlyIf(isGradual, parseDailySticks, 0),
  daysSinceStop: parseDaysSinceStop,
};

/** @param basis The result of `getAdjustmentBasis`. */
export function getStartCeilingForDays(basis, planDays) {
  return getOfferedStartCeiling({
    ...basis,
    quitDate: addDays(basis.today, planDays),
  });
}

export function createAdjustmentFields(
  basis,
  mode = getEffectiveMode(basis.plan, basis.today),
) {
  const daysToQuit = countDaysBetween(basis.today, basis.plan.quitDate);
  const planDays = daysToQuit > 0 ? daysToQuit : SUGGESTED_PLAN_DAYS;
  return {
    mode,
    planDays: String(planDays),
    startCeiling: String(getStartCeilingForDays(basis, planDays)),
    daysSinceStop: String(Math.max(0, -daysToQuit)),
  };
}

/** The parsers give 0 for the day count that the mode does not use. */
export function createAdjustmentRequest(
  { mode, planDays, daysSinceStop, startCeiling },
  today,
) {
  return {
    mode,
    quitDate: addDays(today, planDays - daysSinceStop),
    startCeiling,
  };
}

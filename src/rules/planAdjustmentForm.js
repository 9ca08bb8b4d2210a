import { RANGES } from '../../protocol/limits';
import { addDays, countDaysBetween } from './days';
import { parseDailySticks } from './input/fieldParsers';
import { parseInteger } from './input/parseInteger';
import { parseOnlyIf } from './input/parseFields';
import {
  getEffectiveMode,
  getOfferedStartCeiling,
  SUGGESTED_PLAN_DAYS,
} from './planChanges';

const isGradual = fields => fields.mode === 'gradual';

export const ADJUSTMENT_PARSERS = {
  planDays: parseOnlyIf(
    isGradual,
    text => parseInteger(text, RANGES.adjustedPlanDays),
    0,
  ),
  startCeiling: parseOnlyIf(isGradual, parseDailySticks, 0),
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
  };
}

export function createAdjustmentRequest(
  { mode, planDays, startCeiling },
  today,
) {
  return { mode, quitDate: addDays(today, planDays), startCeiling };
}

import { RANGES } from '../../../protocol/limits';
import { findCountryCurrency } from '../currencies';
import { countDaysBetween } from '../days';
import { DEFAULT_PROFILE, DEFAULT_SETTINGS } from '../defaults';
import {
  createGoalParsers,
  createPricingParsers,
  parseDayStickCount,
  parseReason,
  parseSleepMinute,
} from '../input/fieldParsers';
import { parseOnlyIf } from '../input/parseFields';
import { parseInteger } from '../input/parseInteger';
import { SUGGESTED_PLAN_DAYS } from '../planChanges';
import { listSetupStepIds } from './steps';

/** Ten years, with up to three leap days. */
export const DAYS_SINCE_STOP_RANGE = { min: 0, max: 3653 };

/** Text fields hold text as typed, so that Back keeps even an invalid answer. */
export function createDefaultSetupFields(countryCode) {
  const currency = findCountryCurrency(countryCode);
  return {
    mode: 'gradual',
    baselineDaily: '',
    sticksToday: '0',
    countryCode: currency ? countryCode : null,
    currency: currency ?? '',
    packSize: '20',
    packPrice: '',
    planDays: String(SUGGESTED_PLAN_DAYS),
    daysSinceStop: '0',
    countsPastDays: true,
    reason: '',
    goalName: '',
    goalTarget: '',
    skipCue: null,
    mainTriggerIds: DEFAULT_PROFILE.mainTriggerIds,
    favoriteActionId: DEFAULT_PROFILE.favoriteActionId,
    slipMoveId: DEFAULT_PROFILE.slipMoveId,
    checkedReadyItemIds: DEFAULT_PROFILE.checkedReadyItemIds,
    wakeMinute: DEFAULT_PROFILE.wakeMinute,
    sleepMinute: DEFAULT_PROFILE.sleepMinute,
    morningReminderEnabled: DEFAULT_SETTINGS.morningReminderEnabled,
    morningReminderMinute: DEFAULT_SETTINGS.morningReminderMinute,
    eveningReminderEnabled: DEFAULT_SETTINGS.eveningReminderEnabled,
    eveningReminderMinute: DEFAULT_SETTINGS.eveningReminderMinute,
  };
}

export const parseDaysSinceStop = parseOnlyIf(
  fields => fields.mode === 'stopped',
  text => parseInteger(text, DAYS_SINCE_STOP_RANGE),
  0,
);

function shiftDayCount(text, dayCount) {
  const { value } = parseInteger(text, DAYS_SINCE_STOP_RANGE);
  return value === undefined ? text : String(value + dayCount);
}

/** The fields of a draft that was saved on an earlier day: a picked date stays, and "sticks so far today" starts again. */
export function moveSetupFieldsToDay({ fields, stepIndex, savedDay }, today) {
  const elapsedDays = countDaysBetween(savedDay, today);
  if (elapsedDays === 0) {
    return fields;
  }
  const passedStepIds = listSetupStepIds(fields.mode).slice(0, stepIndex);
  return {
    ...fields,
    sticksToday: '0',
    ...(passedStepIds.includes('quitDate') && {
      planDays: shiftDayCount(fields.planDays, -elapsedDays),
    }),
    ...(passedStepIds.includes('stopDate') && {
      daysSinceStop: shiftDayCount(fields.daysSinceStop, elapsedDays),
    }),
  };
}

export function createSetupParsers(parseMoney) {
  const goalParsers = createGoalParsers(parseMoney);
  const hasGoal = fields =>
    `${fields.goalName}${fields.goalTarget}`.trim() !== '';
  return {
    ...createPricingParsers(parseMoney),
    sticksToday: parseOnlyIf(
      fields => fields.mode !== 'stopped' && fields.sticksToday.trim() !== '',
      parseDayStickCount,
      0,
    ),
    planDays: parseOnlyIf(
      fields => fields.mode === 'gradual',
      text => parseInteger(text, RANGES.setupPlanDays),
      0,
    ),
    daysSinceStop: parseDaysSinceStop,
    goalName: parseOnlyIf(hasGoal, goalParsers.goalName, null),
    goalTarget: parseOnlyIf(hasGoal, goalParsers.goalTarget, null),
    reason: parseReason,
    sleepMinute: parseSleepMinute,
  };
}

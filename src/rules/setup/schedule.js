import { RANGES } from '../../../protocol/limits';
import { findNextDrop } from '../ceiling';
import { addDays, countDaysBetween } from '../days';
import { createGradualSchedule, createZeroSchedule } from '../planVersions';

const MAX_FIRST_STEP_DAYS = 7;

export function createSetupSchedule(
  { mode, baselineDaily, planDays, daysSinceStop },
  today,
) {
  return mode === 'gradual'
    ? createGradualSchedule({
        startDate: today,
        quitDate: addDays(today, planDays),
        baselineDaily,
      })
    : createZeroSchedule({
        mode,
        startDate: today,
        quitDate: addDays(today, -daysSinceStop),
      });
}

/** `shorterPlanDays` is a plan length with a drop each week, offered when the first drop is further away. */
export function describeFirstDrop(schedule) {
  const drop = findNextDrop(schedule, schedule.startDate);
  const waitDays = countDaysBetween(schedule.startDate, drop.day);
  const weeklyPlanDays = Math.max(
    RANGES.setupPlanDays.min,
    schedule.baselineDaily * MAX_FIRST_STEP_DAYS,
  );
  return {
    ...drop,
    waitDays,
    shorterPlanDays: waitDays > MAX_FIRST_STEP_DAYS ? weeklyPlanDays : null,
  };
}

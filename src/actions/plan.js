import { getPastDayCorrection } from '../queries/pastDays';
import { getCurrentPlan } from '../rules/ceiling';
import {
  createAdjustedSchedule,
  createHeldSchedule,
} from '../rules/planChanges';
import { createPlanVersion } from '../rules/planVersions';

function savePlanVersion({ store, clock, createId }, createSchedule) {
  const now = clock.createEventMoment();
  const plans = store.getRecords('plan');
  const schedule = createSchedule(getCurrentPlan(plans, now.day), now.day);
  if (!schedule) {
    return;
  }
  const { untimedStickCount } = store.getDayDigest(now.day);
  const plan = createPlanVersion({
    id: createId(),
    plans,
    schedule,
    now,
    untimedStickCount,
  });
  const { save, remove } = getPastDayCorrection(store, [...plans, plan], now);
  store.commit({ save: [plan, ...save], remove });
}

/** @param request `{ mode }`, with `quitDate` and `startCeiling` if the mode is `gradual`. */
export function adjustPlan(context, request) {
  savePlanVersion(context, (plan, today) =>
    createAdjustedSchedule(plan, today, request),
  );
}

/** Has no effect at a ceiling of zero. */
export function holdPlan(context, holdDayCount) {
  savePlanVersion(context, (plan, today) =>
    createHeldSchedule(plan, today, holdDayCount),
  );
}

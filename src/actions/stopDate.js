import {
  listRevocableAwards,
  listSetupCountedDays,
} from '../queries/milestones';
import { createPastDayRecords } from '../rules/setup/records';

/** Corrects the stop date given in setup. No ceiling changes, so there is no new plan version. */
export function correctStopDate({ store, clock }, quitDate) {
  const plans = store.getRecords('plan');
  if (quitDate === plans[0].quitDate) {
    return;
  }
  const correctedPlans = plans
    .filter(
      plan => plan.mode !== 'gradual' && plan.quitDate === plans[0].quitDate,
    )
    .map(plan => ({ ...plan, quitDate }));
  const countedDays = listSetupCountedDays(store);
  const addedDayRecords =
    countedDays.length > 0
      ? createPastDayRecords(
          correctedPlans[0],
          store.getDayDigest,
          clock.getNow(),
        )
      : [];
  const removedDays = countedDays.filter(({ day }) => day < quitDate);
  store.commit({
    save: [...correctedPlans, ...addedDayRecords],
    remove: [
      ...removedDays.map(({ day }) => ({ kind: 'dayRecord', id: day, day })),
      ...listRevocableAwards(store, removedDays),
    ],
  });
}

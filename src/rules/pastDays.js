import { getSetupDay } from './ceiling';
import { createConfirmedDayRecord } from './confirmation';
import { addDays, listDays } from './days';

// Past days are the whole days between the stop date and setup. One switch counts them as stick-free.

export function getPastDayRange(plans) {
  const setupDay = getSetupDay(plans);
  return {
    stopDate:
      plans.findLast(
        plan => plan.mode === 'stopped' && plan.quitDate <= setupDay,
      )?.quitDate ?? setupDay,
    setupDay,
  };
}

/** Days that have sticks or an answer keep them. */
export function createPastDayRecords(plans, getDayDigest, now) {
  const { stopDate, setupDay } = getPastDayRange(plans);
  return listDays(stopDate, addDays(setupDay, -1))
    .filter(
      day =>
        getDayDigest(day).status === 'open' &&
        getDayDigest(day).stickCount === 0,
    )
    .map(day => createConfirmedDayRecord(day, now, { countedAtSetup: true }));
}

// A schedule is the part of a plan version that decides ceilings, so `getPlanCeiling`
// and `findNextDrop` accept one for previews.

export function createGradualSchedule({ startDate, quitDate, baselineDaily }) {
  return {
    mode: 'gradual',
    startDate,
    quitDate,
    baselineDaily,
    heldLine: null,
  };
}

/** For `quit_now` and `stopped`. `quitDate` is the day the user stopped. */
export function createZeroSchedule({ mode, startDate, quitDate = startDate }) {
  return { mode, startDate, quitDate, baselineDaily: 0, heldLine: null };
}

/** @param untimedStickCount Sticks without a time that the start day already has. */
export function createPlanVersion({
  id,
  plans,
  schedule,
  now,
  untimedStickCount,
}) {
  return {
    kind: 'plan',
    id,
    version: Math.max(0, ...plans.map(plan => plan.version)) + 1,
    createdAt: now.timestamp,
    priorUntimedStickCount: untimedStickCount,
    ...schedule,
  };
}

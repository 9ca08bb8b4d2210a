const MODE_STEP_IDS = {
  gradual: { start: ['quitDate', 'staircase'], coping: 'firstSkip' },
  quit_now: { start: ['sticksToday', 'getReady'], coping: 'slipPlan' },
  stopped: { start: ['stopDate', 'countPastDays'], coping: 'slipPlan' },
};

/** Sixteen steps in every mode. */
export function listSetupStepIds(mode) {
  const { start, coping } = MODE_STEP_IDS[mode];
  return [
    'welcome',
    'mode',
    'whatCounts',
    'baseline',
    'currency',
    'pack',
    ...start,
    'reason',
    'goal',
    'triggers',
    'favoriteAction',
    coping,
    'wakingHours',
    'reminders',
    'summary',
  ];
}

/** The fields that must be valid before Next leaves a step. */
export function listValidatedFields(stepId, mode) {
  const fieldsByStepId = {
    baseline:
      mode === 'gradual' ? ['baselineDaily', 'sticksToday'] : ['baselineDaily'],
    currency: ['currency'],
    pack: ['packSize', 'packPrice'],
    quitDate: ['planDays'],
    sticksToday: ['sticksToday'],
    stopDate: ['daysSinceStop'],
    reason: ['reason'],
    goal: ['goalName', 'goalTarget'],
    wakingHours: ['sleepMinute'],
  };
  return fieldsByStepId[stepId] ?? [];
}

/** A saved answer can turn invalid, for example after a change of locale. Setup then resumes at its step. */
export function getReachableStepIndex({ stepIndex, fields }, errors) {
  const invalidIndex = listSetupStepIds(fields.mode).findIndex(stepId =>
    listValidatedFields(stepId, fields.mode).some(name => errors[name]),
  );
  return invalidIndex === -1 ? stepIndex : Math.min(stepIndex, invalidIndex);
}

import {
  findNextDrop,
  getCurrentPlan,
  getPlanCeiling,
  getSetupDay,
  isDayOver,
} from './ceiling';
import { READY_ITEM_IDS } from './copingOptions';
import { countDaysBetween, getLaterDay } from './days';
import { findRunningGap } from './pacing';
import { findMatchingSkip, sortSkips } from './skips';
import { findOpenCraving } from './sos';
import { getDay } from './timestamps';

export const REVIEW_WINDOW_DAYS = 14;
const MIN_REVIEW_DAYS = 2;
const WEEK_DAYS = 7;
const HARD_WEEK_OVER_DAYS = 3;
const AHEAD_DAYS = 3;
const AHEAD_MARGIN = 3;
const NOTICE_DAYS = 3;

function createStep(routeName, values = {}, variant = undefined) {
  return { routeName, values, variant };
}

// At zero, the days before quit day no longer say how the plan is going.
function listVersionDays({ pastDays, plan, ceiling }, dayCount) {
  const firstDay =
    ceiling > 0 ? plan.startDate : getLaterDay(plan.startDate, plan.quitDate);
  return pastDays.slice(-dayCount).filter(({ day }) => day >= firstDay);
}

function matchCraving({ recentRecords, now }) {
  return findOpenCraving(recentRecords, now) && createStep('Sos');
}

function matchOverCeiling({ plans, now, todayDigest, ceiling }) {
  if (!isDayOver(plans, now.day, todayDigest)) {
    return null;
  }
  return ceiling > 0 ? createStep('Sos') : createStep('SlipPlan', {}, 'atZero');
}

function matchQuitDay({ plan, now, profile: { reason } }) {
  return (
    plan.quitDate === now.day &&
    createStep('SlipPlan', { reason }, reason ? 'withReason' : undefined)
  );
}

function matchHardWeek(state) {
  const count = listVersionDays(state, WEEK_DAYS).filter(({ day, digest }) =>
    isDayOver(state.plans, day, digest),
  ).length;
  if (count < HARD_WEEK_OVER_DAYS) {
    return null;
  }
  return state.ceiling > 0
    ? createStep('HoldPlan', { count })
    : {
        ...createStep('AdjustPlan', { count }, 'atZero'),
        routeParams: { mode: 'gradual' },
      };
}

function matchGetReady({ plan, now, profile }) {
  const daysToQuit = countDaysBetween(now.day, plan.quitDate);
  const count = READY_ITEM_IDS.filter(
    id => !profile.checkedReadyItemIds.includes(id),
  ).length;
  const isQuitDayNear =
    plan.mode !== 'stopped' && daysToQuit >= 0 && daysToQuit <= NOTICE_DAYS;
  return (
    isQuitDayNear &&
    count > 0 &&
    createStep('GetReady', { count, day: plan.quitDate })
  );
}

// The count can exceed the ceiling here, when the sticks came before a plan change.
function matchAtCeiling({ ceiling, todayDigest }) {
  return ceiling > 0 && todayDigest.stickCount >= ceiling && createStep('Sos');
}

function matchReviewDays({ pastDays, plans }) {
  const setupDay = getSetupDay(plans);
  const isOpen = ({ day, digest }) =>
    day >= setupDay && digest.status === 'open';
  const count = pastDays.filter(isOpen).length;
  const wasAway = pastDays
    .slice(-WEEK_DAYS)
    .every(
      pastDay =>
        isOpen(pastDay) &&
        pastDay.digest.stickCount + pastDay.digest.cravingCount === 0,
    );
  return (
    count >= MIN_REVIEW_DAYS &&
    createStep('DayReview', { count }, wasAway ? 'afterAbsence' : undefined)
  );
}

function matchGoalReached({ goalProgress }) {
  return (
    goalProgress?.isReached &&
    createStep('GoalReached', { name: goalProgress.goal.name })
  );
}

function matchAhead(state) {
  const isWellUnder = ({ day, digest }) =>
    digest.status === 'confirmed' &&
    getPlanCeiling(state.plan, day) - digest.stickCount >= AHEAD_MARGIN;
  return (
    state.ceiling > 0 &&
    listVersionDays(state, AHEAD_DAYS).filter(isWellUnder).length ===
      AHEAD_DAYS &&
    createStep('AdjustPlan')
  );
}

function matchNextDrop({ plan, now, skips }) {
  const drop = findNextDrop(plan, now.day);
  const hasRecentSkip = skips.some(
    skip => countDaysBetween(getDay(skip.createdAt), now.day) < NOTICE_DAYS,
  );
  return (
    drop &&
    countDaysBetween(now.day, drop.day) <= NOTICE_DAYS &&
    !hasRecentSkip &&
    createStep('SkipForm', drop)
  );
}

function matchPacing({
  settings,
  profile,
  ceiling,
  todayDigest,
  pastDays,
  now,
}) {
  const lastStickAt =
    todayDigest.lastStickAt ?? pastDays[pastDays.length - 1].digest.lastStickAt;
  const gap =
    settings.pacingEnabled &&
    findRunningGap({ wakingHours: profile, ceiling, lastStickAt, now });
  return (
    gap &&
    createStep(
      'Sos',
      { minuteOfDay: gap.endMinute },
      gap.isPastBedtime ? 'pastBedtime' : undefined,
    )
  );
}

function matchSkipReminder({ ceiling, skips, prompts, now }) {
  if (ceiling === 0 || skips.length === 0 || prompts.skipsSeenDay === now.day) {
    return null;
  }
  const skip =
    findMatchingSkip(skips, { minuteOfDay: now.minuteOfDay }) ??
    sortSkips(skips).pop();
  return createStep('TodaySkips', { ceiling, skip });
}

function matchNoGoal({ goalProgress }) {
  return !goalProgress && createStep('GoalForm');
}

function matchPractice({ pendingPracticeId }) {
  return (
    pendingPracticeId && {
      ...createStep('Practice', { practiceId: pendingPracticeId }),
      routeParams: { practiceId: pendingPracticeId },
    }
  );
}

function matchSteady({ ceiling, nextMilestone, goalProgress }) {
  if (ceiling > 0) {
    return createStep('Plan', { ceiling });
  }
  if (nextMilestone) {
    return createStep(
      'Milestones',
      {
        count: nextMilestone.remainingCount,
        target: nextMilestone.targetCount,
      },
      'milestone',
    );
  }
  return goalProgress
    ? createStep(
        'Savings',
        { name: goalProgress.goal.name, percent: goalProgress.percent },
        'goal',
      )
    : createStep('Savings', {}, 'atZero');
}

/** The first row that matches wins. "Not now" hides a row for its `snoozeDays`. */
const ROWS = [
  { id: 'craving', match: matchCraving },
  { id: 'overCeiling', match: matchOverCeiling },
  { id: 'quitDay', match: matchQuitDay, snoozeDays: 1 },
  { id: 'hardWeek', match: matchHardWeek, snoozeDays: WEEK_DAYS },
  { id: 'getReady', match: matchGetReady, snoozeDays: 1 },
  { id: 'atCeiling', match: matchAtCeiling },
  { id: 'reviewDays', match: matchReviewDays, snoozeDays: WEEK_DAYS },
  { id: 'goalReached', match: matchGoalReached, snoozeDays: 1 },
  { id: 'ahead', match: matchAhead, snoozeDays: WEEK_DAYS },
  { id: 'nextDrop', match: matchNextDrop, snoozeDays: 1 },
  { id: 'pacing', match: matchPacing },
  { id: 'skipReminder', match: matchSkipReminder, snoozeDays: 1 },
  { id: 'noGoal', match: matchNoGoal, snoozeDays: WEEK_DAYS },
  { id: 'practice', match: matchPractice, snoozeDays: 1 },
  { id: 'steady', match: matchSteady },
];

export const NEXT_STEP_IDS = ROWS.map(row => row.id);

function isSnoozed({ id, snoozeDays = 0 }, { prompts, now }) {
  const snoozeDay = prompts.snoozeDayByStepId[id];
  // The absolute value keeps a snooze made under a wrong clock from lasting for years.
  return (
    snoozeDay !== undefined &&
    Math.abs(countDaysBetween(snoozeDay, now.day)) < snoozeDays
  );
}

/**
 * @param input.pastDays `{ day, digest }` for the 14 days before today, oldest first.
 * @param input.recentRecords The records of yesterday and today.
 * @param input.pendingPracticeId Today's practice while it is not done, otherwise null.
 * @param input.nextMilestone `{ targetCount, remainingCount }` of the next zero-day badge, or null.
 * @returns Exactly one `{ id, variant, values, routeName, routeParams?, canSnooze }`.
 */
export function selectNextStep(input) {
  const plan = getCurrentPlan(input.plans, input.now.day);
  const state = {
    ...input,
    plan,
    ceiling: getPlanCeiling(plan, input.now.day),
  };
  for (const row of ROWS) {
    const step = !isSnoozed(row, state) && row.match(state);
    if (step) {
      return { id: row.id, canSnooze: row.snoozeDays !== undefined, ...step };
    }
  }
}

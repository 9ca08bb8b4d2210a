import memoizeOne from 'memoize-one';
import { z } from 'zod';
import { daySchema } from '../../protocol/fields';
import { addDays, listDays } from '../rules/days';
import { REVIEW_WINDOW_DAYS, selectNextStep } from '../rules/nextStep';
import { getRecentRecords } from './days';
import { hasPlusAt } from './entitlement';
import { getNextMilestone } from './milestones';
import { getDailyPractice } from './practices';
import { getProfile, getSettings } from './profile';
import { getGoalProgress } from './savings';
import { getSkipSuggestions } from './skips';

export const PROMPTS_STATE = {
  name: 'prompts',
  schema: z.strictObject({
    snoozeDayByStepId: z.record(z.string(), daySchema),
    skipsSeenDay: daySchema.nullable(),
  }),
  defaultValue: { snoozeDayByStepId: {}, skipsSeenDay: null },
};

const listPastDays = memoizeOne(today =>
  listDays(addDays(today, -REVIEW_WINDOW_DAYS), addDays(today, -1)),
);

export function getNextStep(store, now) {
  const pastDays = listPastDays(now.day);
  const practice = getDailyPractice(
    store,
    now.day,
    hasPlusAt(store, now.instant),
  );
  const step = selectNextStep({
    now,
    plans: store.getRecords('plan'),
    skips: store.getRecords('skip'),
    todayDigest: store.getDayDigest(now.day),
    pastDays: pastDays.map(day => ({ day, digest: store.getDayDigest(day) })),
    recentRecords: getRecentRecords(store, now.day),
    profile: getProfile(store),
    settings: getSettings(store),
    prompts: store.getState(PROMPTS_STATE),
    goalProgress: getGoalProgress(store),
    pendingPracticeId: practice.isDone ? null : practice.id,
    nextMilestone: getNextMilestone(store),
  });
  if (step.id !== 'nextDrop') {
    return step;
  }
  // Only this step reads a week of entries.
  const cue = getSkipSuggestions(store, now.day).find(
    suggestion => suggestion.stickCount !== null,
  );
  return cue
    ? { ...step, variant: 'withCue', values: { ...step.values, cue } }
    : step;
}

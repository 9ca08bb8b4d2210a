import { millisecondsInMinute } from 'date-fns/constants';
import { RANGES } from '../../protocol/limits';
import { REPLACEMENT_ACTION_IDS } from './copingOptions';
import { findLatestEntry } from './entries';
import { findMatchingSkip } from './skips';
import { getInstant, getMinuteOfDay } from './timestamps';

const SOS_DURATION_MS = RANGES.sosDurationSec.max * 1000;
const INHALE_MS = 4000;
const EXHALE_MS = 6000;
const ACTION_DELAY_MS = 60_000;
const CRAVING_WINDOW_MS = 10 * millisecondsInMinute;
const RESUME_WINDOW_MS = 30 * millisecondsInMinute;

function isWithinWindow(entry, now, windowMs) {
  const elapsedMs = now.instant - getInstant(entry.at);
  return elapsedMs >= 0 && elapsedMs < windowMs;
}

/** @returns A craving from the last ten minutes with no SOS or stick since, or null. */
export function findOpenCraving(records, now) {
  const craving = findLatestEntry(records, ['cravingLog']);
  if (!craving || !isWithinWindow(craving, now, CRAVING_WINDOW_MS)) {
    return null;
  }
  const response = findLatestEntry(records, ['sosSession', 'stickLog']);
  return response && getInstant(response.at) >= getInstant(craving.at)
    ? null
    : craving;
}

export function canResumeSession(session, now) {
  return isWithinWindow(session, now, RESUME_WINDOW_MS);
}

/** Derived from the clock alone, so it is right after the phone was locked. */
export function getSosProgress(session, instant) {
  const elapsedMs = Math.min(
    SOS_DURATION_MS,
    Math.max(0, instant - getInstant(session.at)),
  );
  const cycleMs = elapsedMs % (INHALE_MS + EXHALE_MS);
  const isInhaling = cycleMs < INHALE_MS;
  return {
    elapsedMs,
    remainingSec: Math.ceil((SOS_DURATION_MS - elapsedMs) / 1000),
    isInhaling,
    breathRemainingMs:
      (isInhaling ? INHALE_MS : INHALE_MS + EXHALE_MS) - cycleMs,
    isActionDue: elapsedMs >= ACTION_DELAY_MS,
    isFinished: elapsedMs === SOS_DURATION_MS,
  };
}

/** `actionId` is recorded only if the session ran long enough to show it. */
export function createEndedSession(session, instant, actionId) {
  const progress = getSosProgress(session, instant);
  return {
    ...session,
    durationSec: Math.floor(progress.elapsedMs / 1000),
    completed: progress.isFinished,
    actionId: progress.isActionDue ? actionId : null,
  };
}

/** The action of the matching skip, then the favourite, then all others. */
export function orderSosActions({ session, craving, skips, favoriteActionId }) {
  const skip = findMatchingSkip(skips, {
    triggerId: craving?.triggerId,
    minuteOfDay: getMinuteOfDay(session.at),
  });
  const preferredIds = [skip?.actionId, favoriteActionId].filter(id =>
    REPLACEMENT_ACTION_IDS.includes(id),
  );
  return [...new Set([...preferredIds, ...REPLACEMENT_ACTION_IDS])];
}

import { getRecentRecords } from '../queries/days';
import {
  ACTIVE_SOS_STATE,
  describeSos,
  findResumableSos,
} from '../queries/sos';
import { createEndedSession, findOpenCraving } from '../rules/sos';
import { attemptRepeatableWrite } from '../storage/errors';

/**
 * Resumes the SOS in progress or starts one. A craving logged just before is reused, so it counts once.
 * The pause runs even if the store is full; `endSos` then reports the failure.
 * @returns `{ session, actionIds }`
 */
export function startSos({ store, clock, createId }) {
  const now = clock.createEventMoment();
  const resumableSos = findResumableSos(store, now);
  if (resumableSos) {
    return resumableSos;
  }
  const time = { day: now.day, at: now.timestamp };
  const openCraving = findOpenCraving(getRecentRecords(store, now.day), now);
  const craving = openCraving ?? {
    kind: 'cravingLog',
    id: createId(),
    ...time,
    triggerId: null,
    intensity: null,
    source: 'sos',
  };
  const session = {
    kind: 'sosSession',
    id: createId(),
    ...time,
    durationSec: 0,
    completed: false,
    actionId: null,
    checkInId: null,
  };
  attemptRepeatableWrite(() =>
    store.commit({
      save: openCraving ? [session] : [craving, session],
      states: [[ACTIVE_SOS_STATE, { session, craving }]],
    }),
  );
  return describeSos(store, session, craving);
}

/** A completed session stays active until its check-in is saved or skipped. */
export function endSos({ store, clock }, session, actionId) {
  const endedSession = createEndedSession(
    session,
    clock.getInstant(),
    actionId,
  );
  store.commit({
    save: [endedSession],
    states: endedSession.completed ? [] : [[ACTIVE_SOS_STATE, null]],
  });
}

export function saveCheckIn(
  { store, clock, createId, haptics },
  session,
  { intensity, mood, confidence, note },
) {
  const now = clock.createEventMoment();
  const checkIn = {
    kind: 'checkIn',
    id: createId(),
    day: now.day,
    at: now.timestamp,
    intensity,
    mood,
    confidence,
    note,
  };
  const storedSession = store.findRecord(session) ?? session;
  const endedSession = storedSession.completed
    ? storedSession
    : createEndedSession(storedSession, now.instant, null);
  store.commit({
    save: [checkIn, { ...endedSession, checkInId: checkIn.id }],
    states: [[ACTIVE_SOS_STATE, null]],
  });
  haptics.playSuccess();
}

export function closeCheckIn({ store }) {
  store.commit({ states: [[ACTIVE_SOS_STATE, null]] });
}

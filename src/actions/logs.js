function saveEntry({ store, clock, createId, haptics }, fields) {
  const now = clock.createEventMoment();
  const entry = { ...fields, id: createId(), day: now.day, at: now.timestamp };
  store.commit({ save: [entry] });
  haptics.playTap();
  return entry;
}

export function logStick(context, { triggerId = null } = {}) {
  return saveEntry(context, { kind: 'stickLog', triggerId });
}

export function logCraving(context, { triggerId = null } = {}) {
  return saveEntry(context, {
    kind: 'cravingLog',
    triggerId,
    intensity: null,
    source: 'tap',
  });
}

import { isSameCue } from '../rules/skips';

/** Creates a skip, or changes the one with `id`. Each cue keeps one skip. */
export function saveSkip(
  { store, clock, createId },
  { id = createId(), cue, actionId },
) {
  const skip = {
    kind: 'skip',
    id,
    createdAt: clock.createEventMoment().timestamp,
    triggerId: cue.triggerId,
    timeBlockId: cue.timeBlockId,
    actionId,
  };
  store.commit({
    save: [skip],
    remove: store
      .getRecords('skip')
      .filter(other => other.id !== id && isSameCue(other, cue)),
  });
}

export function removeSkip({ store }, id) {
  store.commit({ remove: [{ kind: 'skip', id }] });
}

import { getGoalProgress } from '../queries/savings';
import { findActiveGoal } from '../rules/goals';

/** Changes the active goal, or creates one. */
export function saveGoal(
  { store, clock, createId },
  { name, target, currency },
) {
  const goal = findActiveGoal(store.getRecords('goal')) ?? {
    kind: 'goal',
    id: createId(),
    createdAt: clock.createEventMoment().timestamp,
    achievedAt: null,
  };
  store.commit({ save: [{ ...goal, name, target, currency }] });
}

export function removeGoal({ store }, id) {
  store.commit({ remove: [{ kind: 'goal', id }] });
}

/** Moves the active goal to the reached list. Has no effect if it is not reached. */
export function completeGoal({ store, clock }) {
  const progress = getGoalProgress(store);
  if (progress?.isReached) {
    store.commit({
      save: [{ ...progress.goal, achievedAt: clock.getNow().timestamp }],
    });
  }
}

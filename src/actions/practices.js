import { hasPlusAt } from '../queries/entitlement';
import { canOpenPractice, findPractice } from '../rules/practices';

/** @returns false, with nothing recorded, if the practice is locked. */
export function completePractice(
  { store, clock, createId, haptics },
  practiceId,
) {
  const { day, instant, timestamp } = clock.createEventMoment();
  if (!canOpenPractice(findPractice(practiceId), hasPlusAt(store, instant))) {
    return false;
  }
  store.commit({
    save: [
      {
        kind: 'practiceCompletion',
        id: createId(),
        day,
        at: timestamp,
        practiceId,
      },
    ],
  });
  haptics.playSuccess();
  return true;
}

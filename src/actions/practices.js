import { hasPlusAt } from '../queries/entitlement';
import { canOpenPractice, findPractice } from '../rules/practices';

/** Has no effect if the practice is locked. */
export function completePractice(
  { store, clock, createId, haptics },
  practiceId,
) {
  const { day, instant, timestamp } = clock.createEventMoment();
  if (!canOpenPractice(findPractice(practiceId), hasPlusAt(store, instant))) {
    return;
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
}

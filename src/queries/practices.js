import { filterByKind } from '../rules/entries';
import { suggestPractice } from '../rules/practices';

/** The suggested practice. Finishing any practice on `day` sets `isDone`. */
export function getDailyPractice(store, day, hasPlus) {
  return {
    ...suggestPractice(day, hasPlus),
    isDone: store.getDayDigest(day).practiceCount > 0,
  };
}

export function listCompletedPracticeIds(store, day) {
  return filterByKind(store.getDayRecords(day), 'practiceCompletion').map(
    completion => completion.practiceId,
  );
}

export function countPracticeCompletions(store) {
  return store.getSummary().practiceCount;
}

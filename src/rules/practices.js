import { toEpochDay } from './days';

/** The ids are stored in completions. The text of each is under `practices.items` in localization/. */
export const PRACTICES = [
  { id: 'watchWave', minuteCount: 3, isPaid: false },
  { id: 'fiveSenses', minuteCount: 2, isPaid: false },
  { id: 'rehearseMoment', minuteCount: 3, isPaid: false },
  { id: 'findNeed', minuteCount: 2, isPaid: false },
  { id: 'releaseTension', minuteCount: 4, isPaid: true },
  { id: 'answerThought', minuteCount: 4, isPaid: true },
  { id: 'rebuildBreak', minuteCount: 5, isPaid: true },
  { id: 'declineOffer', minuteCount: 3, isPaid: true },
  { id: 'kindReview', minuteCount: 4, isPaid: true },
];

export function findPractice(practiceId) {
  return PRACTICES.find(({ id }) => id === practiceId);
}

export function canOpenPractice(practice, hasPlus) {
  return hasPlus || !practice.isPaid;
}

/** Rotates daily through the practices that the user can open. */
export function suggestPractice(day, hasPlus) {
  const practices = PRACTICES.filter(practice =>
    canOpenPractice(practice, hasPlus),
  );
  return practices[toEpochDay(day) % practices.length];
}

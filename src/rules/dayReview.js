// An answer is `{ status: 'confirmed', stickCount }`, `{ status: 'skipped' }`, or null while unanswered.

export const SKIPPED_ANSWER = { status: 'skipped' };

export function createCountAnswer(stickCount) {
  return { status: 'confirmed', stickCount };
}

/** No day has an answer until the user gives one. @returns `{ day, status, stickCount? }` objects. */
export function listReviewAnswers(overviews, answersByDay) {
  return overviews
    .filter(({ day }) => day in answersByDay)
    .map(({ day }) => ({ day, ...answersByDay[day] }));
}

export function createAnswersAsLogged(overviews) {
  return Object.fromEntries(
    overviews.map(({ day, stickCount }) => [
      day,
      createCountAnswer(stickCount),
    ]),
  );
}

/** The answer that was given to all of `overviews` at once, or null. */
export function getSharedAnswer(overviews, answersByDay) {
  const answers = new Set(
    overviews.map(({ day }) => answersByDay[day] ?? null),
  );
  return answers.size === 1 ? [...answers][0] : null;
}

/** Where "About" starts: the logged count, else the ceiling, else the usual count, which saves nothing. */
export function getSuggestedCount({ stickCount, ceiling, usualCount }) {
  return stickCount || ceiling || usualCount;
}

// An answer is `{ status: 'confirmed', stickCount }`, `{ status: 'skipped' }`, or null while unanswered.

export const SKIPPED_ANSWER = { status: 'skipped' };

export function createCountAnswer(stickCount) {
  return { status: 'confirmed', stickCount };
}

/** A day with nothing logged has no answer until the user gives one. */
export function getReviewAnswer({ day, stickCount }, answersByDay) {
  return (
    answersByDay[day] ?? (stickCount > 0 ? createCountAnswer(stickCount) : null)
  );
}

/** @returns `{ day, status, stickCount? }` for each answered day. */
export function listReviewAnswers(overviews, answersByDay) {
  return overviews.flatMap(overview => {
    const answer = getReviewAnswer(overview, answersByDay);
    return answer ? [{ day: overview.day, ...answer }] : [];
  });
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

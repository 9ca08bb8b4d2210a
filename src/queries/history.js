function listPeriodsNewestFirst(summariesByPeriod, counter) {
  return Object.keys(summariesByPeriod)
    .filter(period => summariesByPeriod[period][counter] > 0)
    .sort()
    .reverse();
}

/**
 * Searches the summary tree from the newest day back, without opening years or months whose `counter` is 0.
 * @param counter One of `SUMMARY_COUNTERS`.
 * @param isMatch Receives `(digest, day)`.
 * @returns Up to `limit` `{ day, digest }` objects, newest first.
 */
export function findLatestDays(store, { counter, isMatch, limit = Infinity }) {
  const matches = [];
  for (const year of listPeriodsNewestFirst(
    store.getSummariesByYear(),
    counter,
  )) {
    for (const month of listPeriodsNewestFirst(
      store.getSummariesByMonth(year),
      counter,
    )) {
      const digests = store.getDigestsByDay(month);
      const days = Object.keys(digests).sort().reverse();
      matches.push(
        ...days
          .filter(day => isMatch(digests[day], day))
          .map(day => ({ day, digest: digests[day] })),
      );
      if (matches.length >= limit) {
        return matches.slice(0, limit);
      }
    }
  }
  return matches;
}

export function findLatestStickDays(store, limit) {
  return findLatestDays(store, {
    counter: 'stickDayCount',
    isMatch: digest => digest.stickCount > 0,
    limit,
  });
}

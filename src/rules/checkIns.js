import { computeAverage } from './insights';

export const MIN_CHECK_INS_FOR_AVERAGES = 7;

/** @param totals A digest or a summary. Each average is null if it has no check-ins. */
export function computeRatingAverages(totals) {
  const { checkInCount, intensitySum, moodSum, confidenceSum } = totals;
  return {
    checkInCount,
    intensity: computeAverage(intensitySum, checkInCount),
    mood: computeAverage(moodSum, checkInCount),
    confidence: computeAverage(confidenceSum, checkInCount),
  };
}

/** `averages` is null until there are enough check-ins. */
export function summarizeCheckIns(summary) {
  return {
    checkInCount: summary.checkInCount,
    averages:
      summary.checkInCount >= MIN_CHECK_INS_FOR_AVERAGES
        ? computeRatingAverages(summary)
        : null,
  };
}

/** @returns `YYYY`, the period of the year view that contains `month`. */

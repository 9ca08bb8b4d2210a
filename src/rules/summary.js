import { findPlanForDay, isDayOver } from './ceiling';
import { toEpochDay } from './days';
import { countDiaryEntries } from './diary';
import { countAvoidedSticks, findPricingForDay } from './pricing';

/** Fields that add up across periods. */
export const SUMMARY_COUNTERS = [
  'confirmedDayCount',
  'zeroDayCount',
  'setupCountedDayCount',
  'answeredPlanDayCount',
  'stickDayCount',
  'diaryDayCount',
  'pendingDayCount',
  'completedSosCount',
  'practiceCount',
  'checkInCount',
  'intensitySum',
  'moodSum',
  'confidenceSum',
];

/** A summary covers a day, a month, a year or the whole history. */
export function summarizeDay(day, digest, { plans, pricings }) {
  const isConfirmed = digest.status === 'confirmed';
  const isOver = isDayOver(plans, day, digest);
  const pricing = isConfirmed ? findPricingForDay(pricings, day) : null;
  const hasPlan = findPlanForDay(plans, day) !== null;
  const epochDay = toEpochDay(day);
  return {
    confirmedDayCount: Number(isConfirmed),
    zeroDayCount: Number(isConfirmed && digest.stickCount === 0),
    setupCountedDayCount: Number(digest.countedAtSetup),
    answeredPlanDayCount: Number(hasPlan && digest.status !== 'open'),
    stickDayCount: Number(digest.stickCount > 0),
    diaryDayCount: Number(countDiaryEntries(digest) > 0),
    pendingDayCount: Number(digest.hasPendingRecords),
    completedSosCount: digest.completedSosCount,
    practiceCount: digest.practiceCount,
    checkInCount: digest.checkInCount,
    intensitySum: digest.intensitySum,
    moodSum: digest.moodSum,
    confidenceSum: digest.confidenceSum,
    avoidedByPricingId: pricing
      ? { [pricing.id]: countAvoidedSticks(pricing, digest.stickCount) }
      : {},
    hasOverDay: isOver,
    streakDayCount: Number(
      isConfirmed && !isOver && (hasPlan || digest.stickCount === 0),
    ),
    firstConfirmedDay: isConfirmed ? day : null,
    lastConfirmedRun: isConfirmed
      ? { firstEpochDay: epochDay, lastEpochDay: epochDay }
      : null,
  };
}

function joinConfirmedRuns(earlier, later) {
  if (earlier && later && earlier.lastEpochDay + 1 === later.firstEpochDay) {
    return {
      firstEpochDay: earlier.firstEpochDay,
      lastEpochDay: later.lastEpochDay,
    };
  }
  return later ?? earlier;
}

/** @param summaries Summaries of disjoint periods, oldest first. */
export function combineSummaries(summaries) {
  const total = {
    avoidedByPricingId: {},
    hasOverDay: false,
    streakDayCount: 0,
    firstConfirmedDay: null,
    lastConfirmedRun: null,
  };
  for (const counter of SUMMARY_COUNTERS) {
    total[counter] = summaries.reduce(
      (sum, summary) => sum + summary[counter],
      0,
    );
  }
  for (const summary of summaries) {
    for (const pricingId of Object.keys(summary.avoidedByPricingId)) {
      total.avoidedByPricingId[pricingId] =
        (total.avoidedByPricingId[pricingId] ?? 0) +
        summary.avoidedByPricingId[pricingId];
    }
    total.streakDayCount =
      (summary.hasOverDay ? 0 : total.streakDayCount) + summary.streakDayCount;
    total.hasOverDay = total.hasOverDay || summary.hasOverDay;
    total.firstConfirmedDay ??= summary.firstConfirmedDay;
    total.lastConfirmedRun = joinConfirmedRuns(
      total.lastConfirmedRun,
      summary.lastConfirmedRun,
    );
  }
  return total;
}

/** The run stays current while only yesterday and today are unconfirmed. */
export function countConsecutiveConfirmedDays({ lastConfirmedRun }, today) {
  if (
    !lastConfirmedRun ||
    lastConfirmedRun.lastEpochDay < toEpochDay(today) - 2
  ) {
    return 0;
  }
  return lastConfirmedRun.lastEpochDay - lastConfirmedRun.firstEpochDay + 1;
}

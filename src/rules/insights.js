import { TIME_BLOCK_IDS } from '../../protocol/records';
import { hasKnownCount } from './dayDigest';
import { compareStrings } from './ordering';
import { getTimeBlockId } from './timeBlocks';
import { getMinuteOfDay } from './timestamps';

const MAX_TOP_TRIGGERS = 3;
const COUNTERS_BY_KIND = { stickLog: 'stickCount', cravingLog: 'cravingCount' };
const ZERO_COUNTS = { stickCount: 0, cravingCount: 0, totalCount: 0 };

/** @returns null for an unconfirmed day without sticks, which is unknown and not zero. */
export function getKnownStickCount(digest) {
  return hasKnownCount(digest) ? digest.stickCount : null;
}

/** Rounded to the one decimal that is displayed, so comparisons agree with the text. */
export function computeAverage(sum, count) {
  return count === 0 ? null : Math.round((sum * 10) / count) / 10;
}

function summarizeWeek(digests) {
  const counts = digests
    .filter(digest => digest.status === 'confirmed')
    .map(digest => digest.stickCount);
  const stickCount = counts.reduce((sum, count) => sum + count, 0);
  return {
    dayCount: counts.length,
    average: computeAverage(stickCount, counts.length),
  };
}

function getWeekTrend(average, previousAverage) {
  if (average === null) {
    return 'noData';
  }
  if (average === 0 && !previousAverage) {
    return previousAverage === 0 ? 'stillStickFree' : 'stickFree';
  }
  if (previousAverage === null) {
    return 'noPreviousWeek';
  }
  if (average === previousAverage) {
    return 'same';
  }
  return average < previousAverage ? 'fewer' : 'more';
}

/** Compares daily averages over confirmed days, so forgetting to log does not read as progress. */
export function compareWeeks(digests, previousDigests) {
  const current = summarizeWeek(digests);
  const previous = summarizeWeek(previousDigests);
  return {
    trend: getWeekTrend(current.average, previous.average),
    current,
    previous,
  };
}

/** @param getGroupId Returns null for a log to leave out. */
function countLogsByGroup(records, getGroupId) {
  const countsById = new Map();
  for (const record of records) {
    const counter = COUNTERS_BY_KIND[record.kind];
    const id = counter ? getGroupId(record) : null;
    if (id !== null) {
      const counts = countsById.get(id) ?? { id, ...ZERO_COUNTS };
      counts[counter] += 1;
      counts.totalCount += 1;
      countsById.set(id, counts);
    }
  }
  return countsById;
}

/** @returns `{ id, stickCount, cravingCount, totalCount }` of the most frequent triggers. */
export function rankTriggers(records) {
  return [...countLogsByGroup(records, log => log.triggerId).values()]
    .sort(
      (left, right) =>
        right.totalCount - left.totalCount || compareStrings(left.id, right.id),
    )
    .slice(0, MAX_TOP_TRIGGERS);
}

/** @returns The counts of all four blocks, without the sticks that have no time. */
export function countLogsByTimeBlock(records) {
  const countsById = countLogsByGroup(
    records,
    log => log.at && getTimeBlockId(getMinuteOfDay(log.at)),
  );
  return TIME_BLOCK_IDS.map(id => countsById.get(id) ?? { id, ...ZERO_COUNTS });
}

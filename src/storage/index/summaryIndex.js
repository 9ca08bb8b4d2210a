import { getMonthOfDay } from '../../rules/days';
import { attemptRepeatableWrite } from '../errors';
import { extractDays, getIndexKey, STALE_INDEX_KEY } from '../keys';
import { parseJsonWithSchema } from '../../utils/parseJsonWithSchema';
import { EARLIEST_DAY } from './affectedDays';
import {
  digestsByDaySchema,
  staleRangeSchema,
  summariesByPeriodSchema,
} from './schemas';
import { createSummaryTree, isMonthPeriod } from './summaryTree';

// Bounds the days that a launch has to recount.
const MAX_STALE_DAYS = 4;
const EMPTY_RANGE = Object.freeze({ days: [], fromDay: null });

/**
 * Persists the summary tree lazily. Before a commit, the stale range on disk is widened to cover
 * it, and a launch recounts that range. So the stored tree may lag, but no read is ever stale,
 * and repeated logs on one day write that day alone. The exception is `pendingDayCount`, which
 * can omit days of the stale range.
 *
 * A range is `{ days, fromDay }`: days whose records changed, and the first day affected by a
 * plan or pricing change (or null).
 */
export function openSummaryIndex({ journal, readBasis, computeDigest }) {
  const listStoredDays = () => extractDays(journal.getAllKeys());
  const writeValue = (key, value) =>
    journal.writeAtomically(new Map([[key, JSON.stringify(value)]]));

  function readNode(period) {
    const schema = isMonthPeriod(period)
      ? digestsByDaySchema
      : summariesByPeriodSchema;
    return parseJsonWithSchema(journal.getString(getIndexKey(period)), schema);
  }

  const tree = createSummaryTree({
    readNode,
    readBasis,
    computeDigest,
    listStoredDays,
  });
  let staleRange = parseJsonWithSchema(
    journal.getString(STALE_INDEX_KEY),
    staleRangeSchema,
  ) ?? { days: listStoredDays(), fromDay: EARLIEST_DAY };

  function setStaleRange(range) {
    writeValue(STALE_INDEX_KEY, range);
    staleRange = range;
  }

  /** Call before the records in `range` are written. */
  function markStale(range) {
    const days = [...new Set([...staleRange.days, ...range.days])];
    const fromDay =
      [staleRange.fromDay, range.fromDay].filter(Boolean).sort()[0] ?? null;
    if (
      days.length > staleRange.days.length ||
      fromDay !== staleRange.fromDay
    ) {
      setStaleRange({ days, fromDay });
    }
  }

  function saveTree() {
    tree.unsavedNodes.forEach((node, period) =>
      writeValue(getIndexKey(period), node),
    );
    tree.unsavedNodes.clear();
    setStaleRange(EMPTY_RANGE);
  }

  function updateSummaries(days, fromDay) {
    const shouldSave =
      staleRange.fromDay || staleRange.days.length > MAX_STALE_DAYS;
    tree.updateSummaries([
      ...(shouldSave ? staleRange.days : days).map(getMonthOfDay),
      ...(fromDay ? tree.listMonthsFrom(fromDay) : []),
    ]);
    if (shouldSave) {
      attemptRepeatableWrite(saveTree);
    }
  }

  /** Call after the records in the range are written. */
  function refreshRange({ days, fromDay }) {
    updateSummaries(days.filter(tree.updateDigest), fromDay);
  }

  // An interrupted save can leave a current month under an outdated year, so every level is recomputed.
  staleRange.days.forEach(tree.updateDigest);
  updateSummaries(staleRange.days, staleRange.fromDay);

  return {
    markStale,
    refreshRange,
    listStaleDays: () => staleRange.days,
    getNode: tree.getNode,
    getDigest: tree.getDigest,
    getTotalSummary: tree.getTotalSummary,
  };
}

import { EMPTY_DAY_DIGEST } from '../../rules/dayDigest';
import { getMonthOfDay, getYear } from '../../rules/days';
import { combineSummaries, summarizeDay } from '../../rules/summary';

// A period is a prefix of a day: '' (root), 'YYYY' or 'YYYY-MM'. A month node maps days to
// digests, a year node maps months to summaries, and the root maps years to summaries.
export const ROOT_PERIOD = '';
const EMPTY_NODE = Object.freeze({});

export function isMonthPeriod(period) {
  return period.length === 'YYYY-MM'.length;
}

function getParentPeriod(period) {
  return isMonthPeriod(period) ? getYear(period) : ROOT_PERIOD;
}

function getChildPeriod(period, day) {
  return period === ROOT_PERIOD ? getYear(day) : getMonthOfDay(day);
}

/**
 * The in-memory tree of digests and summaries. Nodes are immutable and load on first use.
 * @param source.readNode Returns the stored node of a period, or undefined to have it rebuilt.
 * @param source.readBasis Returns the `{ plans, pricings }` that summaries depend on.
 */
export function createSummaryTree({
  readNode,
  readBasis,
  computeDigest,
  listStoredDays,
}) {
  const nodes = new Map();
  const unsavedNodes = new Map();
  let totalSummary = null;

  function setNode(period, node) {
    nodes.set(period, node);
    unsavedNodes.set(period, node);
  }

  function summarizeNode(period) {
    const node = getNode(period);
    const keys = Object.keys(node).sort();
    if (!isMonthPeriod(period)) {
      return combineSummaries(keys.map(child => node[child]));
    }
    const basis = readBasis();
    return combineSummaries(
      keys.map(day => summarizeDay(day, node[day], basis)),
    );
  }

  function rebuildNode(period, candidateDays) {
    const days = candidateDays.filter(day => day.startsWith(period));
    if (isMonthPeriod(period)) {
      setNode(
        period,
        Object.fromEntries(days.map(day => [day, computeDigest(day)])),
      );
      return;
    }
    const children = [...new Set(days.map(day => getChildPeriod(period, day)))];
    children.forEach(child => rebuildNode(child, days));
    setNode(
      period,
      Object.fromEntries(children.map(child => [child, summarizeNode(child)])),
    );
  }

  function getNode(period) {
    if (!nodes.has(period)) {
      const hasData =
        period === ROOT_PERIOD || period in getNode(getParentPeriod(period));
      const node = hasData ? readNode(period) : EMPTY_NODE;
      if (node) {
        nodes.set(period, node);
      } else {
        rebuildNode(period, listStoredDays());
      }
    }
    return nodes.get(period);
  }

  function getDigest(day) {
    return getNode(getMonthOfDay(day))[day] ?? EMPTY_DAY_DIGEST;
  }

  /**
   * @returns Whether the summary of `day` changed. Most logs leave it unchanged. Becoming pending
   * again does not count, because every log on a synced phone does that.
   */
  function updateDigest(day) {
    const month = getMonthOfDay(day);
    const basis = readBasis();
    const digest = computeDigest(day);
    const previousSummary = summarizeDay(day, getDigest(day), basis);
    previousSummary.pendingDayCount ||= Number(digest.hasPendingRecords);
    const isNewDay = !(day in getNode(month));
    setNode(month, { ...getNode(month), [day]: digest });
    return (
      isNewDay ||
      JSON.stringify(previousSummary) !==
        JSON.stringify(summarizeDay(day, digest, basis))
    );
  }

  function updateParentEntry(period) {
    const parent = getParentPeriod(period);
    setNode(parent, { ...getNode(parent), [period]: summarizeNode(period) });
  }

  function updateSummaries(months) {
    if (months.length > 0) {
      new Set(months).forEach(updateParentEntry);
      new Set(months.map(getParentPeriod)).forEach(updateParentEntry);
      totalSummary = null;
    }
  }

  function listMonthsFrom(day) {
    return Object.keys(getNode(ROOT_PERIOD))
      .filter(year => year >= getYear(day))
      .flatMap(year => Object.keys(getNode(year)))
      .filter(month => month >= getMonthOfDay(day));
  }

  function getTotalSummary() {
    totalSummary ??= summarizeNode(ROOT_PERIOD);
    return totalSummary;
  }

  return {
    unsavedNodes,
    getNode,
    getDigest,
    getTotalSummary,
    updateDigest,
    updateSummaries,
    listMonthsFrom,
  };
}

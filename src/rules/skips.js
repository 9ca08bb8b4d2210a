import { filterByKind } from './entries';
import { compareByCreation } from './ordering';
import { getTimeBlockId } from './timeBlocks';
import { getMinuteOfDay } from './timestamps';

// A cue is the "if" of a skip: `{ triggerId, timeBlockId }` with exactly one of them set.

export const SUGGESTION_WINDOW_DAYS = 7;
const MIN_TRIGGER_STICK_COUNT = 3;
const MIN_TIME_BLOCK_STICK_COUNT = 5;
const MAX_SUGGESTIONS = 3;

export function createTriggerCue(triggerId) {
  return { triggerId, timeBlockId: null };
}

export function createTimeBlockCue(timeBlockId) {
  return { triggerId: null, timeBlockId };
}

export function isSameCue(left, right) {
  return (
    left.triggerId === right.triggerId && left.timeBlockId === right.timeBlockId
  );
}

function countIds(ids) {
  const countsById = new Map();
  ids.forEach(id => countsById.set(id, (countsById.get(id) ?? 0) + 1));
  return countsById;
}

/** The sticks of one day per trigger and per time block. */
export function countStickCues(dayRecords) {
  const sticks = filterByKind(dayRecords, 'stickLog');
  return {
    byTriggerId: countIds(sticks.map(stick => stick.triggerId)),
    byTimeBlockId: countIds(
      sticks
        .filter(stick => stick.at !== null)
        .map(stick => getTimeBlockId(getMinuteOfDay(stick.at))),
    ),
  };
}

function listFrequentCues(dailyCounts, minCount, createCue) {
  const totalsById = new Map();
  for (const countsById of dailyCounts) {
    countsById.forEach((count, id) =>
      totalsById.set(id, (totalsById.get(id) ?? 0) + count),
    );
  }
  return [...totalsById]
    .filter(([, stickCount]) => stickCount >= minCount)
    .map(([id, stickCount]) => ({ ...createCue(id), stickCount }))
    .sort((left, right) => right.stickCount - left.stickCount);
}

/**
 * Cues from the user's logs, then from the setup triggers, without those that have a skip.
 * @param dailyCounts One `countStickCues` result per day.
 * @returns Cues with a `stickCount`, which is null for a setup trigger.
 */
export function suggestSkipCues({
  dailyCounts,
  skips,
  triggers,
  mainTriggerIds,
}) {
  const isExistingTrigger = triggerId =>
    triggers.some(({ id }) => id === triggerId);
  const cues = [
    ...listFrequentCues(
      dailyCounts.map(counts => counts.byTriggerId),
      MIN_TRIGGER_STICK_COUNT,
      createTriggerCue,
    ).filter(cue => isExistingTrigger(cue.triggerId)),
    ...listFrequentCues(
      dailyCounts.map(counts => counts.byTimeBlockId),
      MIN_TIME_BLOCK_STICK_COUNT,
      createTimeBlockCue,
    ),
    ...mainTriggerIds
      .filter(isExistingTrigger)
      .map(id => ({ ...createTriggerCue(id), stickCount: null })),
  ];
  return cues
    .filter(
      (cue, index) => cues.findIndex(other => isSameCue(other, cue)) === index,
    )
    .filter(cue => !skips.some(skip => isSameCue(skip, cue)))
    .slice(0, MAX_SUGGESTIONS);
}

export function sortSkips(skips) {
  return [...skips].sort(compareByCreation);
}

/** A skip for `triggerId` outranks one for the time of day. */
export function findMatchingSkip(skips, { triggerId, minuteOfDay }) {
  const triggerSkip = triggerId
    ? skips.find(skip => skip.triggerId === triggerId)
    : undefined;
  return (
    triggerSkip ??
    skips.find(skip => skip.timeBlockId === getTimeBlockId(minuteOfDay)) ??
    null
  );
}

import { filterByKind, sortEntries } from './entries';

export const CONFIRM_TODAY_FROM_MINUTE = 20 * 60;

export function canConfirmDay(day, now) {
  return (
    day < now.day ||
    (day === now.day && now.minuteOfDay >= CONFIRM_TODAY_FROM_MINUTE)
  );
}

export function getDayRecordReference(day) {
  return { kind: 'dayRecord', id: day, day };
}

export function createConfirmedDayRecord(
  day,
  now,
  { countedAtSetup = false } = {},
) {
  return {
    ...getDayRecordReference(day),
    status: 'confirmed',
    confirmedAt: now.timestamp,
    countedAtSetup,
  };
}

export function createSkippedDayRecord(day) {
  return {
    ...getDayRecordReference(day),
    status: 'skipped',
    confirmedAt: null,
    countedAtSetup: false,
  };
}

// Ids come from the day and index, so the same correction on two phones merges into one.
function createUntimedSticks(day, findRecord, addedCount) {
  const sticks = [];
  for (let index = 1; sticks.length < addedCount; index += 1) {
    const id = `${day}.${String(index).padStart(3, '0')}`;
    // The stick with this id can be on another day, if it was moved.
    if (!findRecord({ kind: 'stickLog', id, day })) {
      sticks.push({ kind: 'stickLog', id, day, at: null, triggerId: null });
    }
  }
  return sticks;
}

/**
 * Lowering a count removes untimed sticks first, then the latest timed ones.
 * @returns The `{ save, remove }` records that give `day` exactly `stickCount` sticks.
 */
export function createCountCorrection(
  { getDayRecords, findRecord },
  day,
  stickCount,
) {
  const sticks = filterByKind(getDayRecords(day), 'stickLog');
  if (stickCount >= sticks.length) {
    return {
      save: createUntimedSticks(day, findRecord, stickCount - sticks.length),
      remove: [],
    };
  }
  const newestFirst = sortEntries(sticks).reverse();
  const removalOrder = [
    ...newestFirst.filter(stick => stick.at === null),
    ...newestFirst.filter(stick => stick.at !== null),
  ];
  return {
    save: [],
    remove: removalOrder.slice(0, sticks.length - stickCount),
  };
}

/** How many sticks with a time a correction to `stickCount` would delete. */
export function countRemovedTimedSticks(digest, stickCount) {
  return Math.max(0, digest.stickCount - digest.untimedStickCount - stickCount);
}

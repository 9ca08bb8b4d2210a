import {
  canConfirmDay,
  createConfirmedDayRecord,
  createCountCorrection,
  createSkippedDayRecord,
} from '../rules/confirmation';

/** @param stickCount The corrected count. Omit it to confirm the logged count. */
export function confirmDay(
  { store, clock },
  day,
  stickCount = store.getDayDigest(day).stickCount,
) {
  const now = clock.getNow();
  if (!canConfirmDay(day, now)) {
    throw new RangeError(`day ${day} cannot be confirmed at ${now.timestamp}`);
  }
  const { save, remove } = createCountCorrection(
    day,
    store.getDayRecords(day),
    stickCount,
  );
  store.commit({ save: [...save, createConfirmedDayRecord(day, now)], remove });
}

export function unconfirmDay({ store }, day) {
  store.commit({ remove: [{ kind: 'dayRecord', id: day, day }] });
}

export function skipDay({ store }, day) {
  store.commit({ save: [createSkippedDayRecord(day)] });
}

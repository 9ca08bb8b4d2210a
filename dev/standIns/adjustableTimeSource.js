const OFFSET_KEY = 'clockOffsetMs';

/** Shifts `timeSource` by an offset that `devStore` keeps across reloads. */
export function createAdjustableTimeSource(timeSource, devStore) {
  let offsetMs = Number(devStore.getString(OFFSET_KEY) ?? 0);

  function setOffset(nextOffsetMs) {
    offsetMs = nextOffsetMs;
    devStore.set(OFFSET_KEY, String(offsetMs));
  }

  return {
    getInstant: () => timeSource.getInstant() + offsetMs,
    getTimeZone: timeSource.getTimeZone,
    advanceBy: durationMs => setOffset(offsetMs + durationMs),
    resetOffset: () => setOffset(0),
  };
}

import { millisecondsInMinute } from 'date-fns/constants';
import { createMoment } from '../rules/timestamps';
import { getOffsetMinutes } from '../rules/timeZones';
import { createObservable } from '../utils/emitter';

/**
 * The app's only source of time. The zone comes from the device on every read, because Hermes
 * keeps the launch-time zone in `Date`.
 * @param timeSource `{ getInstant, getTimeZone }`
 */
export function createClock({ getInstant, getTimeZone }) {
  let lastEvent = { reading: null, instant: null };

  function getMomentAt(instant) {
    const timeZone = getTimeZone();
    return {
      ...createMoment(instant, getOffsetMinutes(timeZone, instant)),
      timeZone,
    };
  }

  function getNow() {
    const reading = getInstant();
    return getMomentAt(
      reading === lastEvent.reading ? lastEvent.instant : reading,
    );
  }

  const observedNow = createObservable(getNow());
  const refreshNow = () => observedNow.setValue(getNow());

  /** Like `getNow`, but events within one millisecond get increasing instants and keep their order. */
  function createEventMoment() {
    const reading = getInstant();
    lastEvent = {
      reading,
      instant: reading === lastEvent.reading ? lastEvent.instant + 1 : reading,
    };
    const moment = getMomentAt(lastEvent.instant);
    observedNow.setValue(moment);
    return moment;
  }

  /** Updates `observedNow` at each minute boundary. @returns A function that stops the timer. */
  function startTimer() {
    let timeoutId;
    function handleTick() {
      refreshNow();
      timeoutId = setTimeout(
        handleTick,
        millisecondsInMinute - (getInstant() % millisecondsInMinute),
      );
    }
    handleTick();
    return () => clearTimeout(timeoutId);
  }

  return {
    getInstant,
    getNow,
    getMomentAt,
    createEventMoment,
    observedNow,
    refreshNow,
    startTimer,
  };
}

import { useServices } from './ServicesContext';
import { useSubscription } from './UpdateTiming';
import { useObservable } from './useObservable';

/** The current moment. Re-renders each minute, on foreground and at each logged event. */
export function useNow() {
  return useObservable(useServices().clock.observedNow);
}

/** The current day. Re-renders only when the day changes. */
export function useToday() {
  const { observedNow } = useServices().clock;
  return useSubscription(
    observedNow.subscribe,
    () => observedNow.getValue().day,
  );
}

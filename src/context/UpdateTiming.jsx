import {
  createContext,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { deferSubscription } from '../utils/afterPaint';

const IsDeferredContext = createContext(false);

/** With `isDeferred`, descendants update one frame after a change, so the direct result of a tap paints first. */
export const UpdateTiming = ({ isDeferred, children }) => (
  <IsDeferredContext.Provider value={isDeferred}>
    {children}
  </IsDeferredContext.Provider>
);

/** `useSyncExternalStore` with the timing of the nearest `UpdateTiming`. */
export function useSubscription(subscribe, getSnapshot) {
  const isDeferred = useContext(IsDeferredContext);
  const subscribeWithTiming = useMemo(
    () => (isDeferred ? deferSubscription(subscribe) : subscribe),
    [isDeferred, subscribe],
  );
  return useSyncExternalStore(subscribeWithTiming, getSnapshot);
}

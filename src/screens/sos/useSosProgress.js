import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getSosProgress } from '../../rules/sos';

const TICK_MS = 1000;

/** Reads the clock at each whole second of `session`, and when the app returns to the foreground. */
export function useSosProgress(session) {
  const { clock } = useServices();
  const [progress, setProgress] = useState(() =>
    getSosProgress(session, clock.getInstant()),
  );

  useEffect(() => {
    const updateProgress = () =>
      setProgress(getSosProgress(session, clock.getInstant()));
    const timeoutId = setTimeout(
      updateProgress,
      TICK_MS - (progress.elapsedMs % TICK_MS),
    );
    const unsubscribe = clock.observedNow.subscribe(updateProgress);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, session, progress]);

  return progress;
}

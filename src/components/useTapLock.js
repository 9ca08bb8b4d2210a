import { useEffect, useState } from 'react';

// Longer than the gap between the two taps of a double tap.
const LOCK_DURATION_MS = 400;

/** True for a moment after mounting, so that a double tap does not land on the view that its first tap opened. */
export function useTapLock() {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isLocked;
}

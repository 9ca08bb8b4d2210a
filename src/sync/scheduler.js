export const CHANGE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Jitter spreads the retries of many phones after an outage. */
function getRetryDelay(failureCount) {
  const maxDelayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/**
 * Runs `runTask` one call at a time, and again with exponential backoff while it rejects.
 * Timers are set only between `startTimers` and `stopTimers`.
 */
export function createScheduler(runTask) {
  let areTimersEnabled = false;
  let timeoutId = null;
  let activeRun = null;
  let isRunRequested = false;
  let failureCount = 0;

  function clearTimer() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  /** An existing timer stands, so a change neither postpones a run nor cuts a backoff short. */
  function scheduleRun(delayMs) {
    if (areTimersEnabled && timeoutId === null) {
      timeoutId = setTimeout(requestRun, delayMs);
    }
  }

  async function runWhileRequested() {
    while (isRunRequested) {
      isRunRequested = false;
      clearTimer();
      try {
        await runTask();
        failureCount = 0;
      } catch ({ retryAfterSeconds = 0 }) {
        failureCount += 1;
        clearTimer();
        scheduleRun(
          Math.max(getRetryDelay(failureCount), retryAfterSeconds * 1000),
        );
      }
    }
    activeRun = null;
  }

  /** Runs now, or after the active run. @returns A promise that resolves when no run is left. */
  function requestRun() {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  return {
    requestRun,
    scheduleRun,
    startTimers() {
      areTimersEnabled = true;
    },
    stopTimers() {
      areTimersEnabled = false;
      isRunRequested = false;
      clearTimer();
    },
  };
}

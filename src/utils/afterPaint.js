const queuedCallbacks = new Set();

function runQueuedCallbacks() {
  const callbacks = [...queuedCallbacks];
  queuedCallbacks.clear();
  callbacks.forEach(callback => callback());
}

/** Wraps `subscribe` so that its listeners run after the next paint, all in one task. */
export function deferSubscription(subscribe) {
  return listener => {
    const unsubscribe = subscribe(() => {
      if (queuedCallbacks.size === 0) {
        requestAnimationFrame(() => setTimeout(runQueuedCallbacks));
      }
      queuedCallbacks.add(listener);
    });
    return () => {
      unsubscribe();
      queuedCallbacks.delete(listener);
    };
  };
}

export function createEmitter() {
  const listeners = new Set();
  return {
    /** @returns A function that removes `listener`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}

/** In-memory state that components read with `useObservable`. */
export function createObservable(initialValue) {
  const emitter = createEmitter();
  let value = initialValue;
  return {
    subscribe: emitter.subscribe,
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        emitter.emit(value);
      }
    },
  };
}

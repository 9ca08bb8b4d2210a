/**
 * Memoizes `runQuery(reader)`. The query runs again only after a commit changes a value that it
 * read, so a log re-renders only the components that show its day.
 * @returns The `getSnapshot` function for `useSyncExternalStore`.
 */
export function createQueryObserver({ reader, getRevision }, runQuery) {
  let reads = null;
  let checkedRevision = null;
  let result;

  function executeQuery() {
    const newReads = [];
    const trackingReader = {};
    for (const [methodName, read] of Object.entries(reader)) {
      trackingReader[methodName] = key => {
        const value = read(key);
        newReads.push({ read, key, value });
        return value;
      };
    }
    result = runQuery(trackingReader);
    reads = newReads;
  }

  return function getSnapshot() {
    if (checkedRevision !== getRevision()) {
      if (
        reads === null ||
        reads.some(({ read, key, value }) => read(key) !== value)
      ) {
        executeQuery();
      }
      checkedRevision = getRevision();
    }
    return result;
  };
}

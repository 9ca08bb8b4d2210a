// jsonb and text editors reorder keys, so comparisons sort them first.
function sortObjectKeys(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.keys(value)
      .sort()
      .map(key => [key, value[key]]),
  );
}

/**
 * The total order on versions of one record, used by sync, restore and the server:
 * the greater `updatedAt` wins, then a tombstone, then the greater canonical JSON.
 * @returns A positive number if `left` wins, negative if `right` wins, 0 if they are identical.
 */
export function compareVersions(left, right) {
  if (left.updatedAt !== right.updatedAt) {
    return left.updatedAt - right.updatedAt;
  }
  if (isTombstone(left) !== isTombstone(right)) {
    return isTombstone(left) ? 1 : -1;
  }
  const leftJson = JSON.stringify(left, sortObjectKeys);
  const rightJson = JSON.stringify(right, sortObjectKeys);
  if (leftJson === rightJson) {
    return 0;
  }
  return leftJson > rightJson ? 1 : -1;
}

export function shouldReplace(existing, incoming) {
  return !existing || compareVersions(incoming, existing) > 0;
}

/** An edit outranks the version it replaces even if the clock is behind that version. */
export function getNextUpdatedAt(existing, instant) {
  return existing ? Math.max(instant, existing.updatedAt + 1) : instant;
}

export function isTombstone(record) {
  return record.deletedAt !== null;
}

export function omitTombstones(records = []) {
  return records.filter(record => !isTombstone(record));
}

export function getOriginDay(record) {
  return record.originDay ?? record.day;
}

/** Keeps the identity of `record` and the day that locates it, and no content. */
export function createTombstone(record, updatedAt) {
  return {
    kind: record.kind,
    id: record.id,
    ...(record.day && { day: getOriginDay(record) }),
    updatedAt,
    deletedAt: updatedAt,
  };
}

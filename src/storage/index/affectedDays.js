export const EARLIEST_DAY = '0001-01-01';

function listChangedRecords(before, after) {
  return [
    ...before.filter(record => !after.includes(record)),
    ...after.filter(record => !before.includes(record)),
  ];
}

/**
 * @param before, after Sorted `{ plans, pricings }`.
 * @returns The first day whose summary can differ between the two, or null.
 */
export function findFirstAffectedDay(before, after) {
  if (before.plans === after.plans && before.pricings === after.pricings) {
    return null;
  }
  // The first pricing also covers every day before its start date.
  if (before.pricings[0] !== after.pricings[0]) {
    return EARLIEST_DAY;
  }
  const changedRecords = [
    ...listChangedRecords(before.plans, after.plans),
    ...listChangedRecords(before.pricings, after.pricings),
  ];
  return changedRecords.map(record => record.startDate).sort()[0] ?? null;
}

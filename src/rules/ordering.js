import { getInstant } from './timestamps';

/** Compares by code unit, so the order is the same in every locale. */
export function compareStrings(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function compareByCreation(left, right) {
  return (
    getInstant(left.createdAt) - getInstant(right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

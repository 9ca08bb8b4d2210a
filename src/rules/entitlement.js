import { millisecondsInDay } from 'date-fns/constants';

export const PRODUCT_IDS = ['quarterly', 'annual', 'lifetime'];
export const OFFLINE_GRACE_DAYS = 7;

/**
 * `expiresAt` is not compared with the clock: a subscription can renew while the phone is offline.
 * @param entitlement The last answer from Billing with its `checkedAt`, or null.
 * @returns `free`, `active`, `lapsed`, or `unverified` once the answer is too old to honor.
 */
export function getPlusStatus(entitlement, instant) {
  if (entitlement === null) {
    return 'free';
  }
  if (!entitlement.plus) {
    return 'lapsed';
  }
  // The absolute value keeps a check made under a wrong clock from lasting for years.
  const ageMs = Math.abs(instant - entitlement.checkedAt);
  return ageMs <= OFFLINE_GRACE_DAYS * millisecondsInDay
    ? 'active'
    : 'unverified';
}

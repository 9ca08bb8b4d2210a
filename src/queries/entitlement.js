import { z } from 'zod';
import { instantSchema } from '../../protocol/fields';
import { getPlusStatus, PRODUCT_IDS } from '../rules/entitlement';

/** Device state, so neither sync nor a restored file can grant the paid tier. */
export const ENTITLEMENT_STATE = {
  name: 'entitlement',
  schema: z
    .object({
      plus: z.boolean(),
      product: z.enum(PRODUCT_IDS).nullable(),
      expiresAt: instantSchema.nullable(),
      checkedAt: instantSchema,
    })
    .nullable(),
  defaultValue: null,
};

/** @returns null if this installation has never had the paid tier. */
export function getCachedEntitlement(store) {
  return store.getState(ENTITLEMENT_STATE);
}

export function hasPlusAt(store, instant) {
  return getPlusStatus(getCachedEntitlement(store), instant) === 'active';
}

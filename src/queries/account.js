import { z } from 'zod';
import { countSchema, idSchema, timestampSchema } from '../../protocol/fields';
import { omitTombstones } from '../../protocol/merge';
import { findSyncedRecordError } from '../../protocol/records';
import { getCurrentPlan, getSetupDay, sortPlans } from '../rules/ceiling';
import { filterByKind } from '../rules/entries';

export const ACCOUNT_STATE = {
  name: 'account',
  schema: z
    .strictObject({
      accountId: idSchema,
      address: z.string(),
      session: z.enum(['active', 'signedOut', 'expired']),
      // The stages of a first sync, in order. Nothing is uploaded before `linked`.
      stage: z.enum(['requeue', 'pull', 'choosePlan', 'linked']),
      cursor: countSchema,
      // The cursor before the first record that this release could not validate.
      retryCursor: countSchema.nullable(),
      // Pulled records that wait for the choice of a plan.
      heldRecords: z.array(
        z.custom(record => findSyncedRecordError(record) === null),
      ),
      hasExchangedRecords: z.boolean(),
      lastSyncAt: timestampSchema.nullable(),
    })
    .nullable(),
  defaultValue: null,
};

export function getAccount(store) {
  return store.getState(ACCOUNT_STATE);
}

/** @returns `{ side, setupDay, plan }` for the account and the phone. */
export function listPlanChoices(store, today) {
  const heldPlans = filterByKind(getAccount(store)?.heldRecords ?? [], 'plan');
  return Object.entries({
    account: sortPlans(omitTombstones(heldPlans)),
    phone: store.getRecords('plan'),
  })
    .filter(([, plans]) => plans.length > 0)
    .map(([side, plans]) => ({
      side,
      setupDay: getSetupDay(plans),
      plan: getCurrentPlan(plans, today),
    }));
}

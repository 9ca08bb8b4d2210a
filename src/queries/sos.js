import { z } from 'zod';
import { daySchema, idSchema } from '../../protocol/fields';
import { canResumeSession, orderSosActions } from '../rules/sos';
import { getProfile } from './profile';

// Not strict, so parsing a whole record keeps only these fields.
const referenceSchema = z.object({
  kind: z.string(),
  id: idSchema,
  day: daySchema,
  originDay: daySchema.optional(),
});

/** The SOS in progress, stored so that it survives the process being killed. */
export const ACTIVE_SOS_STATE = {
  name: 'activeSos',
  schema: z
    .strictObject({ session: referenceSchema, craving: referenceSchema })
    .nullable(),
  defaultValue: null,
};

/** @returns `{ session, actionIds }`, or null. */
function getActiveSos(store) {
  const references = store.getState(ACTIVE_SOS_STATE);
  const session = references && store.findRecord(references.session);
  return (
    session && describeSos(store, session, store.findRecord(references.craving))
  );
}

export function describeSos(store, session, craving) {
  const { favoriteActionId } = getProfile(store);
  return {
    session,
    actionIds: orderSosActions({
      session,
      craving,
      skips: store.getRecords('skip'),
      favoriteActionId,
    }),
  };
}

export function findResumableSos(store, now) {
  const sos = getActiveSos(store);
  return sos && canResumeSession(sos.session, now) ? sos : null;
}

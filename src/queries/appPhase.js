import { z } from 'zod';
import { timestampSchema } from '../../protocol/fields';

export const AGE_GATE_STATE = {
  name: 'ageGate',
  schema: z
    .strictObject({ isAdult: z.boolean(), answeredAt: timestampSchema })
    .nullable(),
  defaultValue: null,
};

/** @returns `ageGate`, `blocked`, `setup` or `main`. */
export function getAppPhase(store) {
  const ageGate = store.getState(AGE_GATE_STATE);
  if (ageGate === null) {
    return 'ageGate';
  }
  if (!ageGate.isAdult) {
    return 'blocked';
  }
  return store.getRecords('plan').length > 0 &&
    store.getRecords('pricing').length > 0
    ? 'main'
    : 'setup';
}

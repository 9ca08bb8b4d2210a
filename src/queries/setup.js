import { z } from 'zod';
import { countSchema, daySchema } from '../../protocol/fields';
import { PLAN_MODES } from '../../protocol/records';
import { createDayDigest } from '../rules/dayDigest';
import { filterByKind } from '../rules/entries';
import {
  createDefaultSetupFields,
  moveSetupFieldsToDay,
} from '../rules/setup/fields';
import { createSetupRecords } from '../rules/setup/records';
import { getNextStep } from './nextStep';

export const SETUP_DRAFT_STATE = {
  name: 'setupDraft',
  schema: z
    .strictObject({
      stepIndex: countSchema.max(15),
      savedDay: daySchema,
      fields: z.looseObject({ mode: z.enum(PLAN_MODES) }),
    })
    .nullable(),
  defaultValue: null,
};

export function getSetupDraft(store, today, countryCode) {
  const draft = store.getState(SETUP_DRAFT_STATE);
  const fields = { ...createDefaultSetupFields(countryCode), ...draft?.fields };
  return draft
    ? {
        stepIndex: draft.stepIndex,
        fields: moveSetupFieldsToDay({ ...draft, fields }, today),
      }
    : { stepIndex: 0, fields };
}

/** The step that Today will show once `answers` are saved. */
export function previewFirstStep(store, answers, now) {
  const records = createSetupRecords({
    answers,
    reader: store,
    now,
    createId: () => 'preview',
  });
  const getDayRecords = day => records.filter(record => record.day === day);
  const countedDayCount = answers.countsPastDays ? answers.daysSinceStop : 0;
  const previewStore = {
    ...store,
    getRecords: kind => filterByKind(records, kind),
    getDayRecords,
    getDayDigest: day => createDayDigest(getDayRecords(day)),
    getSummary: () => ({
      ...store.getSummary(),
      zeroDayCount: countedDayCount,
      avoidedByPricingId: { preview: countedDayCount * answers.baselineDaily },
    }),
  };
  return getNextStep(previewStore, now);
}

import { z } from 'zod';
import {
  amountSchema,
  createRangeSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from '../../protocol/fields';
import { MAX_LENGTHS, RANGES } from '../../protocol/limits';
import { SYNCED_KINDS } from '../../protocol/records';
import { createRecordValidator } from '../../protocol/recordValidator';
import { THEME_SETTINGS } from '../rules/defaults';

const minuteOfDaySchema = createRangeSchema(RANGES.minuteOfDay);

/** Record kinds that are exported and restored but never synced. */
const LOCAL_KINDS = {
  profile: {
    fields: {
      id: z.literal('profile'),
      countryCode: z
        .string()
        .regex(/^[A-Z]{2}$/)
        .nullable(),
      reason: createTextSchema(MAX_LENGTHS.reason).nullable(),
      mainTriggerIds: z.array(idSchema),
      favoriteActionId: idSchema,
      slipMoveId: idSchema,
      checkedReadyItemIds: z.array(idSchema),
      wakeMinute: minuteOfDaySchema,
      sleepMinute: minuteOfDaySchema,
    },
  },
  settings: {
    fields: {
      id: z.literal('settings'),
      theme: z.enum(THEME_SETTINGS),
      pacingEnabled: z.boolean(),
      morningReminderEnabled: z.boolean(),
      morningReminderMinute: minuteOfDaySchema,
      eveningReminderEnabled: z.boolean(),
      eveningReminderMinute: minuteOfDaySchema,
    },
  },
  goal: {
    fields: {
      name: createTextSchema(MAX_LENGTHS.goalName),
      target: amountSchema,
      currency: currencySchema,
      createdAt: timestampSchema,
      achievedAt: timestampSchema.nullable(),
    },
  },
};

export const STORED_KINDS = { ...SYNCED_KINDS, ...LOCAL_KINDS };

/** Kinds stored as one value per kind. The others are stored as one value per day. */
export const COLLECTION_KINDS = Object.keys(STORED_KINDS).filter(
  kind => !STORED_KINDS[kind].isDayScoped,
);

export const findStoredRecordError = createRecordValidator(STORED_KINDS);

import { z } from 'zod';
import {
  countSchema,
  daySchema,
  timestampSchema,
} from '../../../protocol/fields';
import { EMPTY_DAY_DIGEST } from '../../rules/dayDigest';
import { SUMMARY_COUNTERS } from '../../rules/summary';

function createCounterFields(names) {
  return Object.fromEntries(names.map(name => [name, countSchema]));
}

const digestSchema = z.strictObject({
  ...createCounterFields(
    Object.keys(EMPTY_DAY_DIGEST).filter(name => EMPTY_DAY_DIGEST[name] === 0),
  ),
  status: z.enum(['open', 'confirmed', 'skipped']),
  lastStickAt: timestampSchema.nullable(),
  countedAtSetup: z.boolean(),
  hasPendingRecords: z.boolean(),
});

const summarySchema = z.strictObject({
  ...createCounterFields(SUMMARY_COUNTERS),
  avoidedByPricingId: z.record(z.string(), countSchema),
  hasOverDay: z.boolean(),
  streakDayCount: countSchema,
  firstConfirmedDay: daySchema.nullable(),
  lastConfirmedRun: z
    .strictObject({ firstEpochDay: z.int(), lastEpochDay: z.int() })
    .nullable(),
});

export const digestsByDaySchema = z.record(daySchema, digestSchema);

export const summariesByPeriodSchema = z.record(
  z.string().regex(/^\d{4}(-\d{2})?$/),
  summarySchema,
);

export const staleRangeSchema = z.strictObject({
  days: z.array(daySchema),
  fromDay: daySchema.nullable(),
});

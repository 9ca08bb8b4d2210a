import { z } from 'zod';
import {
  amountSchema,
  countSchema,
  createRangeSchema,
  createTextSchema,
  currencySchema,
  daySchema,
  idSchema,
  timestampSchema,
} from './fields.js';
import { MAX_LENGTHS, RANGES } from './limits.js';
import { createRecordValidator } from './recordValidator.js';

export const PLAN_MODES = ['gradual', 'quit_now', 'stopped'];
export const TIME_BLOCK_IDS = ['morning', 'afternoon', 'evening', 'night'];

const intensitySchema = createRangeSchema(RANGES.intensity);
const dailySticksSchema = createRangeSchema(RANGES.dailySticks);

/** An entry is a day-scoped record with a time. `originDay` is set once an edit moves it to another day. */
function defineEntryKind(fields) {
  return {
    isDayScoped: true,
    fields: { originDay: daySchema.optional(), at: timestampSchema, ...fields },
    invariant: {
      message: 'day must equal the calendar day of at',
      isSatisfied: entry => entry.at === null || entry.at.startsWith(entry.day),
    },
  };
}

// Holds can extend a plan past 180 days. The bound keeps a damaged date from stalling the charts.
const MAX_PLAN_SPAN_DAYS = 20 * 366;

function countDaysToQuit(startDate, { quitDate }) {
  return (Date.parse(quitDate) - Date.parse(startDate)) / 86_400_000;
}

function hasPositiveLineLength(plan) {
  return (
    countDaysToQuit(plan.heldLine.startDate, plan) > plan.heldLine.shiftDays
  );
}

function isConsistentPlan(plan) {
  if (Math.abs(countDaysToQuit(plan.startDate, plan)) > MAX_PLAN_SPAN_DAYS) {
    return false;
  }
  if (plan.mode !== 'gradual') {
    return (
      plan.quitDate <= plan.startDate &&
      plan.baselineDaily === 0 &&
      plan.heldLine === null
    );
  }
  return (
    plan.quitDate > plan.startDate &&
    plan.baselineDaily > 0 &&
    (plan.heldLine === null || hasPositiveLineLength(plan))
  );
}

/** The allow-list of kinds and fields that may leave the phone. */
export const SYNCED_KINDS = {
  stickLog: defineEntryKind({
    // null for a stick added by a count correction.
    at: timestampSchema.nullable(),
    triggerId: idSchema.nullable(),
  }),
  cravingLog: defineEntryKind({
    triggerId: idSchema.nullable(),
    intensity: intensitySchema.nullable(),
    source: z.enum(['tap', 'sos']),
  }),
  sosSession: defineEntryKind({
    durationSec: createRangeSchema(RANGES.sosDurationSec),
    completed: z.boolean(),
    actionId: idSchema.nullable(),
    checkInId: idSchema.nullable(),
  }),
  checkIn: defineEntryKind({
    intensity: intensitySchema,
    mood: createRangeSchema(RANGES.mood),
    confidence: createRangeSchema(RANGES.confidence),
    note: createTextSchema(MAX_LENGTHS.note).nullable(),
  }),
  practiceCompletion: defineEntryKind({ practiceId: idSchema }),
  dayRecord: {
    isDayScoped: true,
    fields: {
      status: z.enum(['confirmed', 'skipped']),
      confirmedAt: timestampSchema.nullable(),
      // The count that the user saw. The day's count itself is always derived.
      confirmedStickCount: countSchema.optional(),
      countedAtSetup: z.boolean(),
    },
    invariant: {
      message: 'id must equal day',
      isSatisfied: record => record.id === record.day,
    },
  },
  trigger: {
    fields: {
      label: createTextSchema(MAX_LENGTHS.triggerLabel),
      createdAt: timestampSchema,
    },
  },
  milestone: {
    fields: { earnedAt: timestampSchema, countedAtSetup: z.boolean() },
  },
  plan: {
    fields: {
      version: z.int().positive(),
      mode: z.enum(PLAN_MODES),
      createdAt: timestampSchema,
      startDate: daySchema,
      quitDate: daySchema,
      // The ceiling on startDate.
      baselineDaily: createRangeSchema({ ...RANGES.dailySticks, min: 0 }),
      heldLine: z
        .strictObject({
          startDate: daySchema,
          baselineDaily: dailySticksSchema,
          shiftDays: z.int().positive(),
        })
        .nullable(),
      // Sticks without a time that startDate already had at createdAt.
      priorUntimedStickCount: countSchema,
    },
    invariant: {
      message: 'quitDate, baselineDaily and heldLine must agree with mode',
      isSatisfied: isConsistentPlan,
    },
  },
  pricing: {
    fields: {
      createdAt: timestampSchema,
      startDate: daySchema,
      baselineDaily: dailySticksSchema,
      packSize: createRangeSchema(RANGES.packSize),
      packPrice: amountSchema,
      currency: currencySchema,
    },
  },
  skip: {
    fields: {
      createdAt: timestampSchema,
      triggerId: idSchema.nullable(),
      timeBlockId: z.enum(TIME_BLOCK_IDS).nullable(),
      actionId: idSchema,
    },
    invariant: {
      message: 'exactly one of triggerId and timeBlockId must be set',
      isSatisfied: skip =>
        (skip.triggerId === null) !== (skip.timeBlockId === null),
    },
  },
};

export const findSyncedRecordError = createRecordValidator(SYNCED_KINDS);

export function isSyncedKind(kind) {
  return Object.hasOwn(SYNCED_KINDS, kind);
}

/** Ids are unique within a kind. */
export function getRecordKey(record) {
  return `${record.kind}:${record.id}`;
}

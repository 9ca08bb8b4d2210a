import i18n from '../../localization/i18n';
import { getCeiling } from '../../rules/ceiling';
import { countAvoidedSticks, findPricingForDay } from '../../rules/pricing';
import { getDay } from '../../rules/timestamps';
import { getTriggerLabel } from '../../utils/triggerLabel';
import { STORED_KINDS } from '../localKinds';

export const CSV_COLUMNS = [
  'type',
  'day',
  'timestamp',
  'trigger',
  'note',
  'intensity',
  'mood',
  'confidence',
  'status',
  'sticks',
  'ceiling',
  'sticks_avoided',
  'usual_sticks',
  'pack_size',
  'pack_price',
  'currency',
  'quit_date',
  'action',
  'duration_seconds',
  'name',
  'value',
  'id',
];

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE_PATTERN = /^\d[\d\s.,:/%e+-]*([ap]m)?$/i;

/** Adds an apostrophe to user text that a spreadsheet would evaluate or convert. */
function escapeUserText(text) {
  return text &&
    (FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text))
    ? `'${text}`
    : text;
}

function getRecordTimestamp(record) {
  return (
    record.at ??
    record.confirmedAt ??
    record.earnedAt ??
    record.createdAt ??
    null
  );
}

function getPricingCells(pricing) {
  return {
    usual_sticks: pricing.baselineDaily,
    pack_size: pricing.packSize,
    pack_price: pricing.packPrice,
    currency: pricing.currency,
  };
}

function getDayCells({ day }, store) {
  const { status, stickCount } = store.getDayDigest(day);
  const pricing =
    status === 'confirmed' &&
    findPricingForDay(store.getRecords('pricing'), day);
  return {
    status,
    sticks: stickCount,
    ceiling: getCeiling(store.getRecords('plan'), day),
    ...(pricing && {
      sticks_avoided: countAvoidedSticks(pricing, stickCount),
      ...getPricingCells(pricing),
    }),
  };
}

const CELL_GETTERS_BY_KIND = {
  stickLog: () => ({}),
  cravingLog: ({ intensity, source }) => ({ intensity, name: source }),
  sosSession: ({ completed, durationSec }) => ({
    status: completed ? 'completed' : 'ended_early',
    duration_seconds: durationSec,
  }),
  checkIn: ({ intensity, mood, confidence, note }) => ({
    intensity,
    mood,
    confidence,
    note: escapeUserText(note),
  }),
  practiceCompletion: ({ practiceId }) => ({ name: practiceId }),
  dayRecord: getDayCells,
  trigger: ({ label }) => ({ trigger: escapeUserText(label) }),
  milestone: ({ id }) => ({ name: id }),
  plan: plan => ({
    day: plan.startDate,
    ceiling: plan.baselineDaily,
    quit_date: plan.quitDate,
    name: plan.mode,
    value: plan.version,
  }),
  pricing: pricing => ({ day: pricing.startDate, ...getPricingCells(pricing) }),
  skip: ({ timeBlockId }) => ({ name: timeBlockId }),
  goal: goal => ({
    status: goal.achievedAt ? 'reached' : 'active',
    currency: goal.currency,
    name: escapeUserText(goal.name),
    value: goal.target,
  }),
};

function listFieldRows(record) {
  return Object.keys(STORED_KINDS[record.kind].fields)
    .filter(name => name !== 'id')
    .map(name => ({
      type: record.kind,
      name,
      value: name === 'reason' ? escapeUserText(record.reason) : record[name],
    }));
}

/**
 * @param triggers The result of `listTriggers`.
 * @returns Objects keyed by `CSV_COLUMNS`: one for a live record, or one per field of the profile and the settings.
 */
export function listCsvRows(record, store, triggers) {
  const getCells = CELL_GETTERS_BY_KIND[record.kind];
  if (!getCells) {
    return listFieldRows(record);
  }
  const timestamp = getRecordTimestamp(record);
  return [
    {
      type: record.kind,
      id: record.id,
      day: record.day ?? getDay(timestamp),
      timestamp,
      trigger:
        record.triggerId &&
        escapeUserText(getTriggerLabel(triggers, record.triggerId)),
      action:
        record.actionId && i18n.t(`coping.actions.${record.actionId}.name`),
      ...getCells(record, store),
    },
  ];
}

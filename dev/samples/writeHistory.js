import { millisecondsInMinute } from 'date-fns/constants';
import { AGE_GATE_STATE } from '../../src/queries/appPhase';
import { getPlanCeiling } from '../../src/rules/ceiling';
import { createConfirmedDayRecord } from '../../src/rules/confirmation';
import { addDays, listDays } from '../../src/rules/days';
import { DEFAULT_PROFILE } from '../../src/rules/defaults';
import {
  createGradualSchedule,
  createPlanVersion,
  createZeroSchedule,
} from '../../src/rules/planVersions';
import { createMoment } from '../../src/rules/timestamps';
import { createRandom } from './random';

const TRIGGER_IDS = [
  null,
  null,
  null,
  'coffee',
  'coffee',
  'stress',
  'afterMeal',
  'boredom',
];
const FIRST_ENTRY_MINUTE = 7 * 60 + 15;
const LAST_ENTRY_MINUTE = 22 * 60 + 45;
const MINUTES_SINCE_LAST_ENTRY = 100;

/** The count functions receive `{ day, dayIndex, ceiling, isToday, random }`. */
const DEFAULT_OPTIONS = {
  seed: 1,
  mode: 'gradual',
  elapsedDays: 0,
  planDays: 30,
  baselineDaily: 20,
  packSize: 20,
  packPrice: '10.00',
  currency: 'EUR',
  // `{ name, target }` or null.
  goal: null,
  profile: {},
  getStickCount: ({ ceiling, isToday }) => (isToday ? 0 : ceiling),
  getCheckInCount: () => 0,
  isConfirmed: ({ isToday }) => !isToday,
};

// Every moment takes the current UTC offset, which is accurate enough for samples.
function createMomentOnDay(day, minuteOfDay, now) {
  return createMoment(
    Date.parse(day) + (minuteOfDay - now.offsetMinutes) * millisecondsInMinute,
    now.offsetMinutes,
  );
}

function createSetupRecords(options, now, random) {
  const { mode, baselineDaily, packSize, packPrice, currency } = options;
  const startDate = addDays(now.day, -options.elapsedDays);
  const setupMoment = createMomentOnDay(startDate, 0, now);
  const createdAt = setupMoment.timestamp;
  const schedule =
    mode === 'gradual'
      ? createGradualSchedule({
          startDate,
          quitDate: addDays(startDate, options.planDays),
          baselineDaily,
        })
      : createZeroSchedule({ mode, startDate });
  return [
    createPlanVersion({
      id: random.createId(),
      plans: [],
      schedule,
      now: setupMoment,
      untimedStickCount: 0,
    }),
    {
      kind: 'pricing',
      id: random.createId(),
      createdAt,
      startDate,
      baselineDaily,
      packSize,
      packPrice,
      currency,
    },
    { ...DEFAULT_PROFILE, ...options.profile },
    ...(options.goal
      ? [
          {
            kind: 'goal',
            id: random.createId(),
            createdAt,
            currency,
            achievedAt: null,
            ...options.goal,
          },
        ]
      : []),
  ];
}

function createSosRecords(day, at, random) {
  const intensity = random.getInteger(2, 9);
  const checkInId = random.createId();
  return [
    {
      kind: 'cravingLog',
      id: random.createId(),
      day,
      at,
      triggerId: random.pickItem(TRIGGER_IDS),
      intensity,
      source: 'sos',
    },
    {
      kind: 'checkIn',
      id: checkInId,
      day,
      at,
      intensity,
      mood: random.getInteger(2, 5),
      confidence: random.getInteger(2, 5),
      note: null,
    },
    {
      kind: 'sosSession',
      id: random.createId(),
      day,
      at,
      durationSec: 180,
      completed: true,
      actionId: 'water',
      checkInId,
    },
  ];
}

function createDayRecords(options, dayContext, now) {
  const { day, isToday, random } = dayContext;
  const lastMinute = isToday
    ? Math.max(1, now.minuteOfDay - MINUTES_SINCE_LAST_ENTRY)
    : LAST_ENTRY_MINUTE;
  const firstMinute = Math.min(FIRST_ENTRY_MINUTE, lastMinute);
  const createTime = () =>
    createMomentOnDay(day, random.getInteger(firstMinute, lastMinute), now)
      .timestamp;
  const createStick = () => ({
    kind: 'stickLog',
    id: random.createId(),
    day,
    at: createTime(),
    triggerId: random.pickItem(TRIGGER_IDS),
  });
  return [
    ...Array.from({ length: options.getStickCount(dayContext) }, createStick),
    ...Array.from({ length: options.getCheckInCount(dayContext) }, () =>
      createSosRecords(day, createTime(), random),
    ).flat(),
    ...(options.isConfirmed(dayContext)
      ? [createConfirmedDayRecord(day, now)]
      : []),
  ];
}

/** Writes a completed setup and `elapsedDays` days of history before `now` into an empty store. */
export function writeHistory(store, now, overrides = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = createRandom(options.seed);
  const setupRecords = createSetupRecords(options, now, random);
  const [plan] = setupRecords;
  store.commit({
    save: setupRecords,
    states: [[AGE_GATE_STATE, { isAdult: true, answeredAt: plan.createdAt }]],
  });
  listDays(plan.startDate, now.day).forEach((day, dayIndex) => {
    const dayContext = {
      day,
      dayIndex,
      ceiling: getPlanCeiling(plan, day),
      isToday: day === now.day,
      random,
    };
    store.commit({ save: createDayRecords(options, dayContext, now) });
  });
}

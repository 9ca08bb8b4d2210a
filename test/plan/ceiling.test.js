import fc from 'fast-check';
import {
  computeLineCeiling,
  findNextDrop,
  getPlanCeiling,
} from '../../src/rules/ceiling';
import { addDays, listDays } from '../../src/rules/days';
import {
  createHeldSchedule,
  getOfferedStartCeiling,
} from '../../src/rules/planChanges';
import { createGradualSchedule } from '../../src/rules/planVersions';
import { describeFirstDrop } from '../../src/rules/setup/schedule';

const START = '2027-01-01';
const getPlanDay = dayIndex => addDays(START, dayIndex);
const createSchedule = (baselineDaily, dayCount) =>
  createGradualSchedule({
    startDate: START,
    quitDate: getPlanDay(dayCount),
    baselineDaily,
  });

const scheduleAndDay = fc
  .tuple(
    fc.integer({ min: 1, max: 100 }),
    fc.integer({ min: 2, max: 180 }),
    fc.nat(),
  )
  .map(([baseline, dayCount, index]) => ({
    plan: createSchedule(baseline, dayCount),
    today: getPlanDay(index % (dayCount - 1)),
  }));

test('a 10-day plan from 20 drops by 2 a day', () => {
  const ceilings = listDays(START, getPlanDay(10)).map(day =>
    getPlanCeiling(createSchedule(20, 10), day),
  );
  expect(ceilings).toEqual([20, 18, 16, 14, 12, 10, 8, 6, 4, 2, 0]);
});

test.each([
  [20, 30, 21, 6],
  [15, 30, 10, 10],
  [20, 60, 57, 1],
  [1, 7, 6, 1],
  [5, 180, 35, 5],
  [5, 180, 36, 4],
])(
  'baseline %i over %i days has on day %i the ceiling %i',
  (baseline, dayCount, dayIndex, expected) => {
    expect(
      getPlanCeiling(createSchedule(baseline, dayCount), getPlanDay(dayIndex)),
    ).toBe(expected);
  },
);

test('the ceiling equals a BigInt reference for every baseline, length and day', () => {
  const mismatches = [];
  let combinationCount = 0;
  for (let baseline = 1n; baseline <= 100n; baseline += 1n) {
    for (let dayCount = 1n; dayCount <= 180n; dayCount += 1n) {
      for (let dayIndex = 0n; dayIndex < dayCount; dayIndex += 1n) {
        const expected =
          (baseline * (dayCount - dayIndex) + dayCount - 1n) / dayCount;
        combinationCount += 1;
        if (
          computeLineCeiling(
            Number(baseline),
            Number(dayCount),
            Number(dayIndex),
          ) !== Number(expected)
        ) {
          mismatches.push(`${baseline}/${dayCount}/${dayIndex}`);
        }
      }
    }
  }
  expect({ combinationCount, mismatches }).toEqual({
    combinationCount: 1_629_000,
    mismatches: [],
  });
});

test('setup names a long wait for the first drop and offers a shorter plan', () => {
  expect(describeFirstDrop(createSchedule(5, 180))).toMatchObject({
    waitDays: 36,
    ceiling: 4,
    shorterPlanDays: 35,
  });
});

test('setup offers no shorter plan when the first drop is within a week', () => {
  expect(describeFirstDrop(createSchedule(5, 35))).toMatchObject({
    waitDays: 7,
    shorterPlanDays: null,
  });
});

test('the next drop is the first later day with a lower ceiling, also after a hold', () => {
  fc.assert(
    fc.property(
      scheduleAndDay,
      fc.integer({ min: 0, max: 7 }),
      ({ plan, today }, holdDays) => {
        const schedule =
          holdDays > 0 ? createHeldSchedule(plan, today, holdDays) : plan;
        const expectedDay = listDays(today, schedule.quitDate).find(
          day =>
            getPlanCeiling(schedule, day) < getPlanCeiling(schedule, today),
        );
        expect(findNextDrop(schedule, today).day).toBe(expectedDay);
      },
    ),
  );
});

test('two holds shift every later step by their sum', () => {
  const holdDays = fc.integer({ min: 1, max: 7 });
  fc.assert(
    fc.property(
      scheduleAndDay,
      holdDays,
      holdDays,
      ({ plan, today }, first, second) => {
        const held = createHeldSchedule(
          createHeldSchedule(plan, today, first),
          today,
          second,
        );
        const listCeilings = schedule =>
          listDays(today, schedule.quitDate).map(day =>
            getPlanCeiling(schedule, day),
          );
        expect(listCeilings(held)).toEqual([
          ...Array(first + second).fill(getPlanCeiling(plan, today)),
          ...listCeilings(plan),
        ]);
      },
    ),
  );
});

test('an earlier quit date offers the highest start that raises no day', () => {
  fc.assert(
    fc.property(scheduleAndDay, fc.nat(), ({ plan, today }, index) => {
      const candidates = listDays(
        addDays(today, 1),
        addDays(plan.quitDate, -1),
      );
      const quitDate = candidates[index % candidates.length];
      const raisesAnyDay = baselineDaily =>
        listDays(today, plan.quitDate).some(
          day =>
            getPlanCeiling(
              createGradualSchedule({
                startDate: today,
                quitDate,
                baselineDaily,
              }),
              day,
            ) > getPlanCeiling(plan, day),
        );
      const offered = getOfferedStartCeiling({ plan, today, quitDate });
      expect([
        offered >= 1,
        raisesAnyDay(offered),
        raisesAnyDay(offered + 1),
      ]).toEqual([true, false, true]);
    }),
    { numRuns: 500 },
  );
});

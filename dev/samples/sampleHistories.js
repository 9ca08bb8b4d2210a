const COMMON_OPTIONS = {
  packPrice: '6.00',
  goal: { name: 'Concert ticket', target: '45.00' },
  profile: {
    reason: 'To run for the bus without thinking about it.',
    mainTriggerIds: ['coffee', 'stress'],
  },
  getStickCount: getCountNearCeiling,
  getCheckInCount: ({ dayIndex, isToday }) =>
    Number(!isToday && dayIndex % 3 === 1),
};

function getCountNearCeiling({ ceiling, isToday, random }) {
  return isToday
    ? Math.floor(ceiling * 0.65)
    : Math.max(0, ceiling - random.getInteger(0, 2));
}

/** `options` are the overrides of `writeHistory`. */
export const SAMPLE_HISTORIES = {
  dayTen: {
    label: 'Day 10 of a plan',
    options: {
      ...COMMON_OPTIONS,
      elapsedDays: 10,
      getStickCount: context =>
        context.dayIndex === 5
          ? context.ceiling + 2
          : getCountNearCeiling(context),
      isConfirmed: ({ dayIndex }) => dayIndex < 9,
    },
  },
  hardWeek: {
    label: 'A hard week',
    options: {
      ...COMMON_OPTIONS,
      elapsedDays: 15,
      getStickCount: context =>
        [10, 11, 13, 14].includes(context.dayIndex)
          ? context.ceiling + 3
          : getCountNearCeiling(context),
    },
  },
  quitDay: {
    label: 'Quit day',
    options: {
      ...COMMON_OPTIONS,
      elapsedDays: 28,
      planDays: 28,
      goal: { name: 'Weekend away', target: '250.00' },
    },
  },
  longStopped: {
    label: 'Long stopped',
    options: {
      ...COMMON_OPTIONS,
      mode: 'stopped',
      elapsedDays: 400,
      goal: { name: 'Electric bike', target: '3000.00' },
    },
  },
};

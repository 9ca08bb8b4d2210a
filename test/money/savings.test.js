import { countOpenDays, getDayReview } from '../../src/queries/dayReview';
import { previewPricingCorrection } from '../../src/queries/pricing';
import {
  getConfirmationEffect,
  getPlanProjection,
  getPricing,
  getSavings,
} from '../../src/queries/savings';
import { listReviewAnswers } from '../../src/rules/dayReview';
import { filterByKind, setEntryTime } from '../../src/rules/entries';
import {
  getRelativeDay,
  logSticks,
  readDay,
  readSavedAmount,
} from '../support/readers';
import { createTestApp } from '../support/testApp';
import { DAY_MS } from '../support/timeUnits';

function createAppWithDays(stickCounts, options) {
  return createTestApp({
    history: {
      elapsedDays: stickCounts.length,
      getStickCount: ({ dayIndex }) => stickCounts[dayIndex] ?? 0,
      ...options,
    },
  });
}

function finishDay(app, stickCount) {
  app.advanceTime(DAY_MS);
  app.actions.confirmDay(getRelativeDay(app, -1), stickCount);
}

const readPricing = app => getPricing(app.store, getRelativeDay(app));

test.each([
  [[5], {}, '7.50'],
  [[19, 19, 19], { packSize: 3, packPrice: '1.00' }, '1.00'],
  [[19], { packPrice: '20.10' }, '1.01'],
  [[5, 25], {}, '7.50'],
])(
  'confirmed days of %j sticks with %j save %s',
  (stickCounts, pricing, expected) => {
    expect(readSavedAmount(createAppWithDays(stickCounts, pricing))).toBe(
      expected,
    );
  },
);

test('a day above the usual count is still a confirmed day', () => {
  expect(createAppWithDays([5, 25]).store.getSummary().confirmedDayCount).toBe(
    2,
  );
});

test('thirds and sixths of a cent add up to an exact half, which rounds up', () => {
  const app = createAppWithDays([19], { packSize: 3, packPrice: '0.01' });
  app.actions.changePricingFromToday({ packSize: 6 });
  finishDay(app, 19);
  expect(readSavedAmount(app)).toBe('0.01');
});

test('a currency without a minor unit shows none', () => {
  const app = createAppWithDays([5], { packPrice: '4500', currency: 'KRW' });
  expect(app.formatter.formatMoney(readSavedAmount(app), 'KRW')).toBe('₩3,375');
});

test('keeping to a 10-day plan adds up to 55.00 by the end of quit day', () => {
  const app = createTestApp({ history: { planDays: 10 } });
  expect(
    getPlanProjection(app.store, getRelativeDay(app)).amount.toFixed(2),
  ).toBe('55.00');
});

describe('a price of 12.00 on the second of two 5-stick days', () => {
  test('gives 16.50 from today', () => {
    const app = createAppWithDays([5]);
    app.actions.changePricingFromToday({ packPrice: '12.00' });
    finishDay(app, 5);
    expect(readSavedAmount(app)).toBe('16.50');
  });

  test('gives 18.00 as a correction', () => {
    const app = createAppWithDays([5, 5]);
    app.actions.correctPricing(readPricing(app).id, { packPrice: '12.00' });
    expect(readSavedAmount(app)).toBe('18.00');
  });
});

test('the preview of a corrected usual count recounts each day', () => {
  const app = createAppWithDays([5, 25]);
  const { correctedAmount } = previewPricingCorrection(app.store, {
    ...readPricing(app),
    baselineDaily: 30,
  });
  expect(correctedAmount.toFixed(2)).toBe('15.00');
});

describe('a change of currency', () => {
  test('keeps one total per currency', () => {
    const app = createAppWithDays([5]);
    app.actions.changePricingFromToday({ currency: 'USD', packPrice: '8.00' });
    finishDay(app, 10);
    const { total, otherTotals } = getSavings(app.store, getRelativeDay(app));
    expect(
      [total, ...otherTotals].map(
        ({ amount, currency }) => `${amount} ${currency}`,
      ),
    ).toEqual(['4 USD', '7.5 EUR']);
  });

  test('cannot be a correction of days that are already counted', () => {
    const app = createAppWithDays([5]);
    expect(() =>
      app.actions.correctPricing(readPricing(app).id, { currency: 'USD' }),
    ).toThrow('has savings in EUR');
  });
});

describe('confirming', () => {
  function confirmTodayAt(time) {
    const app = createTestApp({
      time: `2027-01-13T${time}:00+01:00`,
      history: {},
    });
    logSticks(app, 5);
    app.actions.confirmDay('2027-01-13');
    return app;
  }

  test.each([
    ['19:59', 'open'],
    ['20:00', 'confirmed'],
  ])('today at %s leaves it %s', (time, status) => {
    expect(readDay(confirmTodayAt(time)).status).toBe(status);
  });

  test('a later stick leaves the day confirmed and lowers its amount', () => {
    const app = confirmTodayAt('20:05');
    app.setTime('2027-01-13T22:00:00+01:00');
    app.actions.logStick();
    expect([readDay(app).status, readSavedAmount(app)]).toEqual([
      'confirmed',
      '7.00',
    ]);
  });

  test('a higher count adds sticks without a time, with ids from the day and index', () => {
    const app = confirmTodayAt('20:05');
    app.actions.confirmDay('2027-01-13', 7);
    expect(
      app.store
        .getDayRecords('2027-01-13')
        .filter(record => record.at === null)
        .map(stick => stick.id),
    ).toEqual(['2027-01-13.001', '2027-01-13.002']);
  });

  test('a later stick leaves a corrected day confirmed', () => {
    const app = confirmTodayAt('20:05');
    app.actions.confirmDay('2027-01-13', 7);
    app.actions.logStick();
    expect(readDay(app)).toMatchObject({ status: 'confirmed', stickCount: 8 });
  });

  test('a lower count removes the added sticks before the logged ones', () => {
    const app = confirmTodayAt('20:05');
    app.actions.confirmDay('2027-01-13', 7);
    app.actions.confirmDay('2027-01-13', 5);
    expect(readDay(app)).toMatchObject({ stickCount: 5, untimedStickCount: 0 });
  });

  test('a correction does not take back a stick that was moved to another day', () => {
    const app = createAppWithDays([0, 0]);
    app.actions.confirmDay('2027-01-12', 1);
    const [stick] = filterByKind(
      app.store.getDayRecords('2027-01-12'),
      'stickLog',
    );
    app.store.commit({
      save: [setEntryTime(stick, '2027-01-11T10:00:00.000+01:00')],
    });
    app.actions.confirmDay('2027-01-12', 1);
    expect([readDay(app, -2).stickCount, readDay(app, -1).stickCount]).toEqual([
      1, 1,
    ]);
  });

  test('its effect names the amount and the movement of the goal', () => {
    const app = createAppWithDays([5, 5], {
      goal: { name: 'Book', target: '30.00' },
    });
    const { addedTotals, previousPercent, goalProgress } =
      getConfirmationEffect(app.store, ['2027-01-12']);
    expect([
      addedTotals[0].amount.toFixed(2),
      previousPercent,
      goalProgress.percent,
    ]).toEqual(['7.50', 25, 50]);
  });
});

describe('day review', () => {
  test('answers no day on behalf of the user', () => {
    const app = createAppWithDays([4, 0], { isConfirmed: () => false });
    const { overviews } = getDayReview(app.store, getRelativeDay(app));
    expect(listReviewAnswers(overviews, {})).toEqual([]);
  });

  test('does not count a skipped day as open', () => {
    const app = createAppWithDays([4, 0], { isConfirmed: () => false });
    app.actions.skipDay('2027-01-12');
    expect(countOpenDays(app.store, getRelativeDay(app))).toBe(1);
  });

  test('lists 90 days at a time', () => {
    const app = createAppWithDays(Array(100).fill(0), {
      isConfirmed: () => false,
    });
    const { overviews, earlierDayCount } = getDayReview(
      app.store,
      getRelativeDay(app),
    );
    expect([overviews.length, earlierDayCount]).toEqual([90, 10]);
  });
});

test('the projection counts the sticks already used today', () => {
  const app = createTestApp({
    history: { mode: 'quit_now', getStickCount: () => 6 },
  });
  expect(
    getPlanProjection(app.store, getRelativeDay(app)).amount.toFixed(2),
  ).toBe('297.00');
});

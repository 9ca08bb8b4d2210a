import practiceStrings from '../../src/localization/en/practices.json';
import { getDailyPractice } from '../../src/queries/practices';
import { listDays } from '../../src/rules/days';
import { PRACTICES, suggestPractice } from '../../src/rules/practices';
import { createBillingApp } from '../support/billingApp';
import { getRelativeDay, readDay } from '../support/readers';

const listSuggestions = hasPlus => [
  ...new Set(
    listDays('2027-01-01', '2027-01-09').map(day =>
      suggestPractice(day, hasPlus),
    ),
  ),
];

test.each(PRACTICES)('$id has at least five steps', ({ id }) => {
  expect(practiceStrings.items[id].steps.length).toBeGreaterThanOrEqual(5);
});

test('a free user is suggested only the four free practices', () => {
  expect(listSuggestions(false).map(({ isPaid }) => isPaid)).toEqual(
    Array(4).fill(false),
  );
});

test('a paid user is suggested nine practices in nine days', () => {
  expect(listSuggestions(true)).toHaveLength(9);
});

test('finishing records a completion', () => {
  const app = createBillingApp();
  app.actions.completePractice('findNeed');
  expect(app.store.getDayRecords('2027-01-13')).toMatchObject([
    {
      kind: 'practiceCompletion',
      practiceId: 'findNeed',
      at: '2027-01-13T12:00:00.000+01:00',
    },
  ]);
});

test.each([
  [0, true],
  [1, false],
])('%i days after a completion, isDone is %s', (dayOffset, expected) => {
  const app = createBillingApp();
  app.actions.completePractice('findNeed');
  expect(
    getDailyPractice(app.store, getRelativeDay(app, dayOffset), false).isDone,
  ).toBe(expected);
});

test('a paid practice is recorded only after a purchase', async () => {
  const app = createBillingApp();
  app.actions.completePractice('kindReview');
  expect(readDay(app).practiceCount).toBe(0);
  await app.actions.purchaseProduct('lifetime');
  app.actions.completePractice('kindReview');
  expect(readDay(app).practiceCount).toBe(1);
});

import { buyLifetime, setBillingOutcome } from '../support/progressFlow';
import { DAY_TEN, HARD_WEEK, LONG_STOPPED } from '../support/samples';
import { testScreens } from '../support/testScreens';

const DIARY_TAPS = ['tab-progress', 'open-diary'];
const PRACTICES_TAPS = ['tab-progress', 'open-practices'];
const MILESTONES_TAPS = ['tab-progress', 'open-milestones'];
const PAYWALL_TAPS = ['tab-progress', 'open-paywall', 'product-annual'];
const MIXED_DIARY = {
  history: {
    ...DAY_TEN,
    getStickCount: ({ isToday }) => (isToday ? 3 : 0),
    getCheckInCount: () => 0,
  },
  prepareData({ actions }) {
    actions.confirmDay('2027-01-12', 2);
    actions.logCraving({ triggerId: 'coffee' });
    actions.addDiaryEntry({
      kind: 'checkIn',
      day: '2027-01-12',
      time: '2027-01-12T18:40:00.000+01:00',
      intensity: 3,
      mood: 4,
      confidence: 4,
      note: 'Walked around the block after dinner, and it passed.',
    });
  },
};

const scrollToElement = (app, testId) =>
  app
    .getElement(testId)
    .evaluate(element => element.scrollIntoView({ block: 'end' }));

async function showPaidInsights(app, ...testIds) {
  await buyLifetime(app);
  await app.tapElements(...testIds);
  await scrollToElement(app, 'check-ins');
}

testScreens({
  'progress-hard-week': { history: HARD_WEEK, taps: ['tab-progress'] },
  'progress-empty': { history: {}, taps: ['tab-progress'] },
  'progress-long-stopped': { history: LONG_STOPPED, taps: ['tab-progress'] },
  'progress-locked': {
    history: DAY_TEN,
    taps: ['tab-progress'],
    interact: app => scrollToElement(app, 'insights-lock'),
  },
  'progress-paid-month': {
    history: HARD_WEEK,
    taps: ['tab-progress'],
    interact: showPaidInsights,
  },
  'progress-paid-year': {
    history: LONG_STOPPED,
    taps: ['tab-progress'],
    interact: app =>
      showPaidInsights(app, 'ratings-view-year', 'previous-year'),
  },
  'progress-paid-empty': {
    history: {},
    taps: ['tab-progress'],
    interact: showPaidInsights,
  },
  'diary-entries': { ...MIXED_DIARY, taps: DIARY_TAPS },
  'diary-empty': { history: {}, taps: DIARY_TAPS },
  'diary-locked': {
    history: { elapsedDays: 30, planDays: 7 },
    taps: DIARY_TAPS,
  },
  'diary-day-picker': {
    history: DAY_TEN,
    taps: [...DIARY_TAPS, 'diary-go-to-day'],
  },
  'diary-add': {
    history: DAY_TEN,
    taps: [...DIARY_TAPS, 'diary-add', 'entry-day'],
  },
  'diary-future-time': {
    ...MIXED_DIARY,
    taps: [...DIARY_TAPS, 'diary-cravingLog'],
    async interact(app) {
      await app.fillField('field-time', '23:00');
      await app.tapElement('entry-save');
    },
  },
  'diary-check-in': { ...MIXED_DIARY, taps: [...DIARY_TAPS, 'diary-checkIn'] },
  'diary-remove': {
    ...MIXED_DIARY,
    taps: [...DIARY_TAPS, 'diary-checkIn', 'entry-remove'],
  },
  'practices-list': { history: {}, taps: PRACTICES_TAPS },
  'practices-steps': {
    history: {},
    taps: [...PRACTICES_TAPS, 'practice-watchWave'],
  },
  'practices-finished': {
    history: {},
    taps: [...PRACTICES_TAPS, 'practice-start', 'practice-finish'],
  },
  'practices-locked': {
    history: {},
    taps: [...PRACTICES_TAPS, 'practice-kindReview'],
  },
  'milestones-empty': { history: {}, taps: MILESTONES_TAPS },
  'milestones-earned': {
    history: { ...LONG_STOPPED, elapsedDays: 19 },
    taps: MILESTONES_TAPS,
  },
  'paywall-offer': { history: {}, taps: PAYWALL_TAPS },
  'paywall-active': { history: {}, taps: [...PAYWALL_TAPS, 'paywall-buy'] },
  'paywall-lapsed': {
    history: {},
    taps: [...PAYWALL_TAPS, 'paywall-buy'],
    interact: app => setBillingOutcome(app, 'Lapse'),
  },
  'paywall-refused': {
    history: {},
    taps: PAYWALL_TAPS,
    async interact(app) {
      await setBillingOutcome(app, 'Fail');
      await app.tapElement('paywall-buy');
    },
  },
  'paywall-unreachable': {
    history: {},
    taps: [...PAYWALL_TAPS, 'paywall-buy'],
    async interact(app) {
      await setBillingOutcome(app, 'Fail');
      await app.resumeAt('2027-01-21T12:00:00+01:00');
    },
  },
});

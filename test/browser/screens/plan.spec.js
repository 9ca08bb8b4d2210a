import { DAY_TEN, HARD_WEEK, LONG_STOPPED, QUIT_DAY } from '../support/samples';
import { testScreens } from '../support/testScreens';

testScreens({
  'plan-day-ten': { history: DAY_TEN, taps: ['tab-plan'] },
  'plan-links': {
    history: DAY_TEN,
    taps: [
      'tab-plan',
      'skip-add',
      'skip-save',
      'pacing-switch',
      'pacing-switch',
    ],
  },
  'plan-smallest': {
    history: { baselineDaily: 1, planDays: 7, elapsedDays: 6 },
    taps: ['tab-plan'],
  },
  'plan-largest': {
    history: {
      ...HARD_WEEK,
      baselineDaily: 100,
      planDays: 180,
      elapsedDays: 70,
    },
    taps: ['tab-plan'],
  },
  'plan-at-zero': {
    history: { ...QUIT_DAY, elapsedDays: 34 },
    taps: ['tab-plan'],
  },
  'plan-long-stopped': { history: LONG_STOPPED, taps: ['tab-plan'] },
  'plan-adjust': {
    history: DAY_TEN,
    taps: ['tab-plan', 'plan-adjust'],
    interact: app => app.fillField('field-plan-days', '15'),
  },
  'plan-hold': { history: HARD_WEEK, taps: ['next-step-action'] },
  'plan-versions': {
    history: HARD_WEEK,
    taps: ['next-step-action', 'hold-save', 'tab-plan', 'open-versions'],
  },
  'plan-calendar': { history: DAY_TEN, taps: ['tab-plan', 'open-calendar'] },
  'plan-skip-form': { history: DAY_TEN, taps: ['next-step-action'] },
  'plan-skips': {
    history: DAY_TEN,
    taps: ['next-step-action', 'skip-save', 'next-step-action'],
  },
  'plan-get-ready': {
    history: DAY_TEN,
    taps: ['tab-plan', 'open-get-ready', 'ready-storeDevice'],
  },
  'plan-slip': { history: QUIT_DAY, taps: ['next-step-action'] },
  'what-counts': { history: DAY_TEN, taps: ['tab-plan', 'open-what-counts'] },
});

import { DAY_TEN, LONG_STOPPED } from '../support/samples';
import { testScreens } from '../support/testScreens';

const GOAL_REACHED = {
  ...DAY_TEN,
  goal: { name: 'A good book', target: '6.00' },
};

testScreens({
  'savings-day-ten': { history: DAY_TEN, taps: ['tab-savings'] },
  'savings-empty': { history: {}, taps: ['tab-savings'] },
  'savings-long-stopped': { history: LONG_STOPPED, taps: ['tab-savings'] },
  'savings-goal-form': { history: DAY_TEN, taps: ['tab-savings', 'goal-edit'] },
  'savings-goal-remove': {
    history: DAY_TEN,
    taps: ['tab-savings', 'goal-edit', 'goal-remove'],
  },
  'savings-goal-reached': { history: GOAL_REACHED, taps: ['next-step-action'] },
  'savings-goal-second': {
    history: GOAL_REACHED,
    taps: [
      'next-step-action',
      'goal-next',
      'goal-idea-dinner',
      'goal-save',
      'tab-savings',
    ],
  },
  'savings-ledger': {
    history: { ...DAY_TEN, packPrice: '7.30' },
    taps: ['tab-savings', 'open-ledger'],
  },
  'savings-ledger-empty': { history: {}, taps: ['tab-savings', 'open-ledger'] },
  'savings-prices': { history: DAY_TEN, taps: ['tab-savings', 'open-prices'] },
  'savings-price-form': {
    history: DAY_TEN,
    taps: ['tab-savings', 'open-prices', 'price-change', 'price-correction'],
    interact: app => app.fillField('field-pack-price', '7,60'),
  },
});

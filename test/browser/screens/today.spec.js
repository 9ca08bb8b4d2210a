import {
  DAY_TEN,
  HARD_WEEK,
  LONG_ABSENCE,
  LONG_STOPPED,
  QUIT_DAY,
} from '../support/samples';
import { logSticks } from '../support/setupFlow';
import { testScreens } from '../support/testScreens';

testScreens({
  'today-day-ten': { history: DAY_TEN },
  'today-pacing': {
    history: DAY_TEN,
    taps: ['next-step-snooze', 'confirm-yesterday', 'log-stick'],
  },
  'today-over': { history: DAY_TEN, interact: app => logSticks(app, 7) },
  'today-hard-week': { history: HARD_WEEK },
  'today-get-ready': {
    history: { ...QUIT_DAY, elapsedDays: 26 },
    time: '2027-01-13T20:30:00+01:00',
  },
  'today-quit-day': { history: QUIT_DAY },
  'today-stopped': { history: LONG_STOPPED },
  'today-slip': { history: LONG_STOPPED, taps: ['log-stick'] },
  'today-return': { history: LONG_ABSENCE },
  'trigger-picker': { history: DAY_TEN, taps: ['last-log'] },
  'day-logged': { history: DAY_TEN, taps: ['edit-yesterday'] },
  'day-confirmed': { history: DAY_TEN, taps: ['week-2027-01-08'] },
  'day-empty': { history: LONG_ABSENCE, taps: ['confirm-yesterday'] },
  'day-review': {
    history: LONG_ABSENCE,
    taps: ['next-step-action', 'review-2027-01-12-count'],
  },
  'day-review-saved': {
    history: LONG_ABSENCE,
    taps: ['next-step-action', 'review-all-zero', 'review-save'],
  },
  'sos-pause': {
    history: DAY_TEN,
    taps: ['tab-sos'],
    interact: app => app.page.clock.fastForward(73_000),
  },
  'sos-check-in': {
    history: DAY_TEN,
    taps: ['tab-sos'],
    async interact(app) {
      await app.page.clock.fastForward(181_000);
      await app.tapElement('checkin-intensity-3');
    },
  },
});

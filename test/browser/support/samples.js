import { SAMPLE_HISTORIES } from '../../../dev/samples/sampleHistories';

export const DAY_TEN = SAMPLE_HISTORIES.dayTen.options;
export const HARD_WEEK = SAMPLE_HISTORIES.hardWeek.options;
export const QUIT_DAY = SAMPLE_HISTORIES.quitDay.options;
export const LONG_STOPPED = SAMPLE_HISTORIES.longStopped.options;

/** A 10-day plan that was set up and then not opened until 40 days after its quit date. */
export const LONG_ABSENCE = {
  elapsedDays: 50,
  planDays: 10,
  getStickCount: () => 0,
  isConfirmed: () => false,
};

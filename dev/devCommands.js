import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import { createBillingCommandGroup } from './billingCommands';
import { SAMPLE_HISTORIES } from './samples/sampleHistories';
import { writeHistory } from './samples/writeHistory';

const CLOCK_STEPS = {
  '+1 minute': millisecondsInMinute,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+1 week': millisecondsInWeek,
};

/** @returns `{ title, commands: [{ label, run }] }` groups for the browser panel and the phone's dev menu. */
export function createDevCommandGroups({ services, timeSource }) {
  const { store, clock } = services;

  function advanceClock(durationMs) {
    timeSource.advanceBy(durationMs);
    clock.refreshNow();
  }

  function resetClock() {
    timeSource.resetOffset();
    clock.refreshNow();
  }

  function loadSample(options) {
    store.eraseAll();
    writeHistory(store, clock.getNow(), options);
  }

  return [
    {
      title: 'Clock',
      commands: [
        ...Object.entries(CLOCK_STEPS).map(([label, durationMs]) => ({
          label,
          run: () => advanceClock(durationMs),
        })),
        { label: 'Real time', run: resetClock },
      ],
    },
    {
      title: 'Replace all data with',
      commands: [
        ...Object.values(SAMPLE_HISTORIES).map(({ label, options }) => ({
          label,
          run: () => loadSample(options),
        })),
        { label: 'A fresh install', run: store.eraseAll },
      ],
    },
    createBillingCommandGroup(services),
  ];
}

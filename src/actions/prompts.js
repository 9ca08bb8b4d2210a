import { PROMPTS_STATE } from '../queries/nextStep';

export function snoozeStep({ store, clock }, stepId) {
  const prompts = store.getState(PROMPTS_STATE);
  const snoozeDayByStepId = {
    ...prompts.snoozeDayByStepId,
    [stepId]: clock.getNow().day,
  };
  store.commit({
    states: [[PROMPTS_STATE, { ...prompts, snoozeDayByStepId }]],
  });
}

export function markSkipsSeen({ store, clock }) {
  store.commit({
    states: [
      [
        PROMPTS_STATE,
        { ...store.getState(PROMPTS_STATE), skipsSeenDay: clock.getNow().day },
      ],
    ],
  });
}

import { AGE_GATE_STATE } from '../queries/appPhase';
import { SETUP_DRAFT_STATE } from '../queries/setup';
import { filterByKind } from '../rules/entries';
import { createPastDayRecords } from '../rules/pastDays';
import { createSetupRecords } from '../rules/setup/records';

export function answerAgeGate({ store, clock }, isAdult) {
  store.commit({
    states: [
      [AGE_GATE_STATE, { isAdult, answeredAt: clock.getNow().timestamp }],
    ],
  });
}

export function saveSetupDraft({ store, clock }, { stepIndex, fields }) {
  store.commit({
    states: [
      [SETUP_DRAFT_STATE, { stepIndex, fields, savedDay: clock.getNow().day }],
    ],
  });
}

/** @param answers The setup fields, parsed. */
export function finishSetup({ store, clock, createId }, answers) {
  const now = clock.createEventMoment();
  const records = createSetupRecords({
    answers,
    reader: store,
    now,
    createId,
  });
  const pastDayRecords = answers.countsPastDays
    ? createPastDayRecords(
        filterByKind(records, 'plan'),
        store.getDayDigest,
        now,
      )
    : [];
  store.commit({
    save: [...records, ...pastDayRecords],
    states: [[SETUP_DRAFT_STATE, null]],
  });
}

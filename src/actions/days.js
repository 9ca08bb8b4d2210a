import { listSetupCountedDays } from '../queries/milestones';
import { listPastDayRemovals } from '../queries/pastDays';
import {
  canConfirmDay,
  createConfirmedDayRecord,
  createCountCorrection,
  createSkippedDayRecord,
  getDayRecordReference,
} from '../rules/confirmation';
import { createCountAnswer, SKIPPED_ANSWER } from '../rules/dayReview';
import { createPastDayRecords } from '../rules/pastDays';

function createAnswerChanges(store, { day, status, stickCount }, now) {
  if (status === 'skipped') {
    return { save: [createSkippedDayRecord(day)], remove: [] };
  }
  const { save, remove } = createCountCorrection(store, day, stickCount);
  return {
    save: [
      ...save,
      {
        ...createConfirmedDayRecord(day, now),
        confirmedStickCount: stickCount,
      },
    ],
    remove,
  };
}

/**
 * Confirms or skips many days in one commit. Days that cannot be confirmed yet are left out.
 * @param answers `{ day, status, stickCount? }` objects.
 */
export function answerDays({ store, clock, haptics }, answers) {
  const now = clock.createEventMoment();
  const allowedAnswers = answers.filter(({ day }) => canConfirmDay(day, now));
  const changes = allowedAnswers.map(answer =>
    createAnswerChanges(store, answer, now),
  );
  store.commit({
    save: changes.flatMap(({ save }) => save),
    remove: changes.flatMap(({ remove }) => remove),
  });
  if (allowedAnswers.some(({ status }) => status === 'confirmed')) {
    haptics.playSuccess();
  }
}

/** @param stickCount The corrected count. Omit it to confirm the logged count. */
export function confirmDay(
  context,
  day,
  stickCount = context.store.getDayDigest(day).stickCount,
) {
  answerDays(context, [{ day, ...createCountAnswer(stickCount) }]);
}

export function skipDay(context, day) {
  answerDays(context, [{ day, ...SKIPPED_ANSWER }]);
}

export function unconfirmDay({ store }, day) {
  store.commit({ remove: [getDayRecordReference(day)] });
}

export function countPastDays({ store, clock }) {
  store.commit({
    save: createPastDayRecords(
      store.getRecords('plan'),
      store.getDayDigest,
      clock.getNow(),
    ),
  });
}

/** Also takes back the milestones that the count gave. Days that the user has since confirmed one by one stay confirmed. */
export function uncountPastDays({ store }) {
  store.commit({
    remove: listPastDayRemovals(store, listSetupCountedDays(store)),
  });
}

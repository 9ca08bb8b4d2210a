import { createCountCorrection } from '../confirmation';
import { createDayDigest } from '../dayDigest';
import { DEFAULT_PROFILE, DEFAULT_SETTINGS } from '../defaults';
import { findActiveGoal } from '../goals';
import { createPlanVersion } from '../planVersions';
import { createSetupSchedule } from './schedule';

function applyAnswers(defaults, answers) {
  return Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [
      name,
      answers[name] ?? value,
    ]),
  );
}

/**
 * The records of a finished setup, apart from past days.
 * @param reader The store's read methods. The store is not empty when setup runs again after an unreadable value.
 */
export function createSetupRecords({ answers, reader, now, createId }) {
  const {
    baselineDaily,
    packSize,
    packPrice,
    currency,
    goalName,
    goalTarget,
    skipCue,
  } = answers;
  const createdAt = now.timestamp;
  const { save: sticks } = createCountCorrection(
    reader,
    now.day,
    answers.sticksToday,
  );
  const { untimedStickCount } = createDayDigest([
    ...reader.getDayRecords(now.day),
    ...sticks,
  ]);
  const records = [
    createPlanVersion({
      id: createId(),
      plans: reader.getRecords('plan'),
      schedule: createSetupSchedule(answers, now.day),
      now,
      untimedStickCount,
    }),
    {
      kind: 'pricing',
      id: createId(),
      createdAt,
      startDate: now.day,
      baselineDaily,
      packSize,
      packPrice,
      currency,
    },
    applyAnswers(DEFAULT_PROFILE, answers),
    applyAnswers(DEFAULT_SETTINGS, answers),
    ...sticks,
  ];
  if (goalName) {
    const id = findActiveGoal(reader.getRecords('goal'))?.id ?? createId();
    records.push({
      kind: 'goal',
      id,
      createdAt,
      name: goalName,
      target: goalTarget,
      currency,
      achievedAt: null,
    });
  }
  if (skipCue && answers.mode === 'gradual') {
    records.push({
      kind: 'skip',
      id: createId(),
      createdAt,
      ...skipCue,
      actionId: answers.favoriteActionId,
    });
  }
  return records;
}

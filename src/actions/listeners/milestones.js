import { getAppPhase } from '../../queries/appPhase';
import {
  getEarnedAt,
  getMilestoneCounts,
  listDueMilestones,
  listSetupCountedDays,
} from '../../queries/milestones';
import { getDayRecordReference } from '../../rules/confirmation';
import { getAwardVersion, isMilestoneReached } from '../../rules/milestones';
import { findStoredRecord } from '../../storage/changeSet';
import { attemptRepeatableWrite } from '../../storage/errors';

// Sync can deliver the tombstone of a revoked award before the tombstones of its days.
function wasCountedAfter(store, countedDays, tombstone) {
  return countedDays.some(
    ({ day }) =>
      store.findRecord(getDayRecordReference(day))?.updatedAt >
      tombstone.updatedAt,
  );
}

function createAwards(store, { milestones, now, isLocalChange }) {
  const countedDays = listSetupCountedDays(store);
  const countsWithoutSetup = getMilestoneCounts(store, countedDays);
  return milestones.flatMap(milestone => {
    const reference = { kind: 'milestone', id: milestone.id };
    const tombstone = findStoredRecord(store.readBucket, reference);
    const countedAtSetup = !isMilestoneReached(milestone, countsWithoutSetup);
    if (
      tombstone &&
      countedAtSetup &&
      !wasCountedAfter(store, countedDays, tombstone)
    ) {
      return [];
    }
    return {
      ...reference,
      earnedAt: getEarnedAt(store, milestone, now),
      countedAtSetup,
      updatedAt: getAwardVersion({
        tombstone,
        isLocalChange,
        instant: now.instant,
      }),
      deletedAt: null,
    };
  });
}

function awardDueMilestones({ store, clock }, isLocalChange) {
  const milestones = listDueMilestones(store);
  if (milestones.length === 0) {
    return;
  }
  const now = clock.getNow();
  const awards = createAwards(store, { milestones, now, isLocalChange });
  if (awards.length > 0) {
    // Unlike `save`, a merge keeps the `updatedAt` set here.
    store.commit({ mergeRestored: awards });
  }
}

/**
 * Awards milestones at launch and after any commit that changes the summary, a goal or a price.
 * @returns A function that stops the listener.
 */
export function startMilestoneListener(context) {
  const { store } = context;
  let checkedInputs = [];

  function checkMilestones(changes = {}) {
    // Days can arrive by sync before the plan and pricing that they are counted with.
    if (getAppPhase(store) !== 'main') {
      return;
    }
    const inputs = [
      store.getSummary(),
      store.getRecords('goal'),
      store.getRecords('pricing'),
      store.getRecords('milestone'),
    ];
    if (inputs.some((input, index) => input !== checkedInputs[index])) {
      attemptRepeatableWrite(() => {
        awardDueMilestones(context, Boolean(changes.save));
        checkedInputs = inputs;
      });
    }
  }

  checkMilestones();
  return store.subscribe(checkMilestones);
}

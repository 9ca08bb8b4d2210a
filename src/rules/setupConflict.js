import { getSetupDay } from './ceiling';
import { filterByKind } from './entries';
import { findActiveGoal } from './goals';
import { getInstant } from './timestamps';

// A phone and a backup that were set up separately each have a plan, prices and a profile. The merge
// rule alone would mix them, so the user picks one side. `phone` and `file` have the store's
// `getRecords` and `getDayRecords`.

export function hasSetupConflict(phone, file) {
  const phonePlans = phone.getRecords('plan');
  const filePlans = file.getRecords('plan');
  return (
    phonePlans.length > 0 &&
    filePlans.length > 0 &&
    file.getRecords('pricing').length > 0 &&
    !phonePlans.some(plan => filePlans.some(({ id }) => id === plan.id))
  );
}

/** A reason or a goal that only `loser` has is kept. */
function keepPersonalRecords(winner, loser) {
  const [profile] = winner.getRecords('profile');
  const reason =
    profile?.reason ?? loser.getRecords('profile')[0]?.reason ?? null;
  const goal = findActiveGoal(winner.getRecords('goal'));
  const otherGoal = findActiveGoal(loser.getRecords('goal'));
  return {
    save: [
      profile && { ...profile, reason },
      ...winner.getRecords('settings'),
      goal,
    ].filter(Boolean),
    remove: goal && otherGoal ? [otherGoal] : [],
  };
}

/** The "sticks so far today" of the phone's setup that the file holds as timed logs. */
function listDoubledSticks(phone, file) {
  const [plan] = phone.getRecords('plan');
  const listSticks = side =>
    filterByKind(side.getDayRecords(plan.startDate), 'stickLog');
  const fileSticks = listSticks(file);
  const loggedCount = fileSticks.filter(
    ({ at }) => at !== null && getInstant(at) <= getInstant(plan.createdAt),
  ).length;
  return listSticks(phone)
    .filter(
      stick =>
        stick.at === null && !fileSticks.some(({ id }) => id === stick.id),
    )
    .slice(0, Math.min(plan.priorUntimedStickCount, loggedCount));
}

/**
 * Undoes the phone's setup. Its logs and the days confirmed one by one stay.
 * @param countedDays The days that are confirmed as counted at setup.
 * @returns The `{ save, remove }` changes to apply after the merge.
 */
export function keepFileSetup(phone, file, countedDays) {
  const countedMilestoneIds = phone
    .getRecords('milestone')
    .filter(milestone => milestone.countedAtSetup)
    .map(({ id }) => id);
  const listSetupRecords = side => [
    ...side
      .getRecords('milestone')
      .filter(({ id }) => countedMilestoneIds.includes(id)),
    ...side.getRecords('plan'),
    ...side.getRecords('pricing'),
    ...countedDays.flatMap(day =>
      filterByKind(side.getDayRecords(day), 'dayRecord'),
    ),
  ];
  const { save, remove } = keepPersonalRecords(file, phone);
  return {
    save: [...save, ...listSetupRecords(file)],
    remove: [
      ...remove,
      ...listSetupRecords(phone),
      ...listDoubledSticks(phone, file),
    ],
  };
}

/**
 * Leaves the file's plans and prices in force only before the phone's setup day.
 * @returns The `{ save, remove }` changes to apply after the merge.
 */
export function keepPhoneSetup(phone, file) {
  const phonePlans = phone.getRecords('plan');
  const setupDay = getSetupDay(phonePlans);
  const lastFileVersion = Math.max(
    ...file.getRecords('plan').map(plan => plan.version),
  );
  const { save, remove } = keepPersonalRecords(phone, file);
  return {
    save: [
      ...save,
      // The file can hold their tombstones, from an earlier choice on another phone.
      ...phone.getRecords('pricing'),
      ...phonePlans.map(plan => ({
        ...plan,
        version: plan.version + lastFileVersion,
      })),
    ],
    remove: [
      ...remove,
      ...file
        .getRecords('pricing')
        .filter(pricing => pricing.startDate >= setupDay),
    ],
  };
}

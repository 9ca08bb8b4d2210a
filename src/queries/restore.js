import { compareVersions, omitTombstones } from '../../protocol/merge';
import { getCurrentPlan, getSetupDay, sortPlans } from '../rules/ceiling';
import { getDayRecordReference } from '../rules/confirmation';
import { mergeProfiles } from '../rules/profileMerge';
import {
  hasSetupConflict,
  keepFileSetup,
  keepPhoneSetup,
} from '../rules/setupConflict';
import { findLatestDays } from './history';
import { listSetupCountedDays } from './milestones';

function createBackupReader({ recordsByKind, recordsByDay }) {
  return {
    getRecords: kind => omitTombstones(recordsByKind.get(kind)),
    getDayRecords: day => omitTombstones(recordsByDay.get(day)),
  };
}

function describeSetup(reader, today) {
  const plans = sortPlans(reader.getRecords('plan'));
  return {
    setupDay: getSetupDay(plans),
    quitDate: getCurrentPlan(plans, today).quitDate,
  };
}

/** Tells a setup that has been in use from one that was made only to get into the app. */
function hasOwnConfirmedDay(store, backup) {
  const matches = findLatestDays(store, {
    counter: 'confirmedDayCount',
    isMatch: digest => digest.status === 'confirmed' && !digest.countedAtSetup,
    limit: 1,
  });
  return matches.some(({ day }) => {
    const dayRecord = store.findRecord(getDayRecordReference(day));
    // An interrupted restore has already stored days of the backup.
    return (
      dayRecord !== null &&
      !backup.recordsByDay
        .get(day)
        ?.some(record => compareVersions(record, dayRecord) === 0)
    );
  });
}

/** @returns `{ file, phone, suggestedSide }` if the user has to pick a setup, or null. */
export function getSetupConflict(store, backup, today) {
  const file = createBackupReader(backup);
  if (!hasSetupConflict(store, file)) {
    return null;
  }
  return {
    file: describeSetup(file, today),
    phone: describeSetup(store, today),
    suggestedSide: hasOwnConfirmedDay(store, backup) ? 'phone' : 'file',
  };
}

/** @param keptSide `file` or `phone`. Ignored without a conflict. */
export function getSetupResolution(store, backup, keptSide) {
  const file = createBackupReader(backup);
  if (!hasSetupConflict(store, file)) {
    const profiles = [store, file].flatMap(side => side.getRecords('profile'));
    const profile = profiles.length === 2 && mergeProfiles(...profiles);
    return profile ? { save: [profile] } : {};
  }
  return keptSide === 'file'
    ? keepFileSetup(
        store,
        file,
        listSetupCountedDays(store).map(({ day }) => day),
      )
    : keepPhoneSetup(store, file);
}

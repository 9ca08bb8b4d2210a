import { millisecondsInMinute } from 'date-fns/constants';
import { filterByKind } from './entries';
import { getInstant } from './timestamps';

/** The counts of one day. They depend on neither the plan nor the price. */
export const EMPTY_DAY_DIGEST = Object.freeze({
  status: 'open',
  stickCount: 0,
  untimedStickCount: 0,
  lastStickAt: null,
  cravingCount: 0,
  completedSosCount: 0,
  practiceCount: 0,
  checkInCount: 0,
  intensitySum: 0,
  moodSum: 0,
  confidenceSum: 0,
  countedAtSetup: false,
  hasPendingRecords: false,
});

function addStick(digest, stick) {
  digest.stickCount += 1;
  if (stick.at === null) {
    digest.untimedStickCount += 1;
  } else if (
    digest.lastStickAt === null ||
    getInstant(stick.at) > getInstant(digest.lastStickAt)
  ) {
    digest.lastStickAt = stick.at;
  }
}

/**
 * Sticks added by a correction can be the same ones that another phone had logged offline.
 * Only the user knows, so such a day needs confirming again.
 */
function isConfirmationOutdated({ confirmedAt, confirmedStickCount }, records) {
  const sticks = filterByKind(records, 'stickLog');
  if (
    confirmedStickCount === undefined ||
    sticks.every(stick => stick.at !== null)
  ) {
    return false;
  }
  // The margin allows for small clock differences between phones.
  const cutoffInstant = getInstant(confirmedAt) - millisecondsInMinute;
  return (
    sticks.filter(stick => stick.at === null || stick.updatedAt < cutoffInstant)
      .length > confirmedStickCount
  );
}

/** @param records The live records of one day. */
export function createDayDigest(records, hasPendingRecords = false) {
  const digest = { ...EMPTY_DAY_DIGEST, hasPendingRecords };
  for (const record of records) {
    switch (record.kind) {
      case 'stickLog':
        addStick(digest, record);
        break;
      case 'cravingLog':
        digest.cravingCount += 1;
        break;
      case 'sosSession':
        digest.completedSosCount += Number(record.completed);
        break;
      case 'practiceCompletion':
        digest.practiceCount += 1;
        break;
      case 'checkIn':
        digest.checkInCount += 1;
        digest.intensitySum += record.intensity;
        digest.moodSum += record.mood;
        digest.confidenceSum += record.confidence;
        break;
      case 'dayRecord':
        digest.status = isConfirmationOutdated(record, records)
          ? 'open'
          : record.status;
        digest.countedAtSetup = record.countedAtSetup;
        break;
    }
  }
  return digest;
}

/** An unconfirmed day without sticks is unknown, not zero. */
export function hasKnownCount({ status, stickCount }) {
  return status === 'confirmed' || stickCount > 0;
}

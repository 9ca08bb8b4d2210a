import { getReminderBasis } from '../queries/reminders';
import { getSetupResolution } from '../queries/restore';
import { SETUP_DRAFT_STATE } from '../queries/setup';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from '../rules/backup';
import { COLLECTION_KINDS } from '../storage/localKinds';
import { parseBackup } from '../storage/transfer/parseBackup';
import { processBatches, splitIntoBatches } from '../utils/batches';

const BATCH_SIZE = 200;
// Days refer to triggers, and a day that arrived before its milestone would earn it again.
const LEADING_KINDS = ['milestone', 'trigger'];
// A plan and a pricing end setup, so an interrupted restore must not have written them.
const TRAILING_KINDS = COLLECTION_KINDS.filter(
  kind => !LEADING_KINDS.includes(kind),
);

/**
 * Reads and checks the file at `uri`, and writes nothing.
 * @returns The result of `parseBackup`. Rejects with a BackupError, or with the error of the read.
 */
export async function readBackup({ files }, uri) {
  const text = await files.readText(uri, MAX_BACKUP_BYTES);
  if (text === null) {
    throw new BackupError('tooLarge', { max: MAX_BACKUP_MEGABYTES });
  }
  return parseBackup(text);
}

/**
 * Merges `backup` into the store. Running it again completes an interrupted run.
 * @param options.keptSide The answer to `getSetupConflict`: `file` or `phone`.
 * @param options.onProgress Receives a whole percentage.
 */
export async function restoreBackup(
  { store, clock, reminders },
  backup,
  { keptSide, onProgress } = {},
) {
  const listRecords = kinds =>
    kinds.flatMap(kind => backup.recordsByKind.get(kind) ?? []);
  const dayScopedRecords = [...backup.recordsByDay.keys()]
    .sort()
    .flatMap(day => backup.recordsByDay.get(day));
  const batches = [
    listRecords(LEADING_KINDS),
    ...splitIntoBatches(dayScopedRecords, BATCH_SIZE),
  ];
  let mergedBatchCount = 0;
  await processBatches(batches, records => {
    store.commit({ mergeRestored: records });
    mergedBatchCount += 1;
    onProgress?.(Math.floor((mergedBatchCount * 100) / batches.length));
  });
  store.commit({
    mergeRestored: listRecords(TRAILING_KINDS),
    ...getSetupResolution(store, backup, keptSide),
    states: [[SETUP_DRAFT_STATE, null]],
  });
  // Reminder settings move to a new phone, but the permission does not.
  if (getReminderBasis(store, clock.getNow().day)) {
    reminders.requestPermission();
  }
}

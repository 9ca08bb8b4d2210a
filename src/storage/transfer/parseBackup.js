import { z } from 'zod';
import { timestampSchema } from '../../../protocol/fields';
import {
  getOriginDay,
  isTombstone,
  shouldReplace,
} from '../../../protocol/merge';
import { getRecordKey } from '../../../protocol/records';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BackupError,
} from '../../rules/backup';
import { processBatches, splitIntoBatches } from '../../utils/batches';
import { findStoredRecordError } from '../localKinds';

const BATCH_SIZE = 200;
// A merge is quadratic in the size of a bucket.
const MAX_BUCKET_RECORDS = 5000;
// An edit adds to `updatedAt`, which has to stay a safe integer.
const MAX_UPDATED_AT = Date.UTC(9999, 0);
const CSV_HEADER_PATTERN = /^"?type"?[,;\t]"?day"?[,;\t]/;
// Bytes that are not UTF-8 decode to U+FFFD. At the very end, that means truncation.
const INVALID_UTF8_PATTERN = /\uFFFD./;

const envelopeSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: timestampSchema,
  records: z.custom(Array.isArray),
});

function parseJson(text) {
  if (text === '') {
    throw new BackupError('empty');
  }
  if (CSV_HEADER_PATTERN.test(text)) {
    throw new BackupError('csv');
  }
  if (INVALID_UTF8_PATTERN.test(text)) {
    throw new BackupError('encoding');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(text.startsWith('{') ? 'damaged' : 'foreign');
  }
}

function parseEnvelope(text) {
  // `trim` also removes a byte-order mark.
  const envelope = parseJson(text.trim());
  if (envelope?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign');
  }
  if (
    Number.isInteger(envelope.formatVersion) &&
    envelope.formatVersion > BACKUP_FORMAT_VERSION
  ) {
    throw new BackupError('newer');
  }
  if (!envelopeSchema.safeParse(envelope).success) {
    throw new BackupError('damaged');
  }
  if (envelope.records.length === 0) {
    throw new BackupError('empty');
  }
  return envelope;
}

/** @returns The winning version of each record. */
async function validateRecords(records) {
  const recordsByKey = new Map();
  let recordNumber = 0;

  function addRecord(record) {
    recordNumber += 1;
    if (findStoredRecordError(record) || record.updatedAt > MAX_UPDATED_AT) {
      throw new BackupError('invalidRecord', { recordNumber });
    }
    const key = getRecordKey(record);
    const existing = recordsByKey.get(key);
    if (existing && getOriginDay(existing) !== getOriginDay(record)) {
      throw new BackupError('invalidRecord', { recordNumber });
    }
    if (shouldReplace(existing, record)) {
      recordsByKey.set(key, record);
    }
  }

  await processBatches(splitIntoBatches(records, BATCH_SIZE), batch =>
    batch.forEach(addRecord),
  );
  return [...recordsByKey.values()];
}

async function groupRecords(records) {
  const recordsByKind = new Map();
  const recordsByDay = new Map();
  const countsByKind = {};

  function addRecord(record) {
    const groups = record.day ? recordsByDay : recordsByKind;
    const groupKey = record.day ?? record.kind;
    const group = groups.get(groupKey) ?? [];
    group.push(record);
    groups.set(groupKey, group);
    if (group.length > MAX_BUCKET_RECORDS) {
      throw new BackupError('tooManyRecords', { max: MAX_BUCKET_RECORDS });
    }
    if (!isTombstone(record) && record.status !== 'skipped') {
      countsByKind[record.kind] = (countsByKind[record.kind] ?? 0) + 1;
    }
  }

  await processBatches(splitIntoBatches(records, BATCH_SIZE), batch =>
    batch.forEach(addRecord),
  );
  return { recordsByKind, recordsByDay, countsByKind };
}

/**
 * Checks a whole JSON export.
 * @returns `{ exportedAt, recordsByKind, recordsByDay, countsByKind }`. `recordsByKind` has the
 *   collection kinds. The counts leave out tombstones and skipped days.
 * @throws BackupError
 */
export async function parseBackup(text) {
  const { exportedAt, records } = parseEnvelope(text);
  return {
    exportedAt,
    ...(await groupRecords(await validateRecords(records))),
  };
}

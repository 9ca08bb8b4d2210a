import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '../../rules/backup';
import { readRecordBatches } from './readRecordBatches';

// `parseBackup` refuses an unescaped U+FFFD.
function serializeValue(value) {
  return JSON.stringify(value).replaceAll('\uFFFD', '\\ufffd');
}

/** Yields the text of the JSON export in chunks, with one record a line. */
export function* generateBackup(store, now) {
  yield `{\n"format": "${BACKUP_FORMAT}",\n"formatVersion": ${BACKUP_FORMAT_VERSION},\n"exportedAt": "${now.timestamp}",\n"records": [`;
  let separator = '\n';
  for (const records of readRecordBatches(store)) {
    yield separator + records.map(serializeValue).join(',\n');
    separator = ',\n';
  }
  // A chunk of its own: the store quarantines a value asynchronously, after the read that found it.
  yield '\n],\n';
  yield `"unreadableValues": ${serializeValue(store.listQuarantinedValues())}\n}\n`;
}

import Papa from 'papaparse';
import { omitTombstones } from '../../../protocol/merge';
import { compareStrings } from '../../rules/ordering';
import { listTriggers } from '../../rules/triggers';
import { CSV_COLUMNS, listCsvRows } from './csvRows';
import { readRecordBatches } from './readRecordBatches';

const NEWLINE = '\r\n';

function compareRecords(left, right) {
  return (
    compareStrings(left.day ?? '', right.day ?? '') ||
    compareStrings(left.at ?? '', right.at ?? '')
  );
}

/** Yields the text of the CSV export in chunks. */
export function* generateCsv(store) {
  const triggers = listTriggers(store.getRecords('trigger'));
  // Excel reads UTF-8 only after a byte-order mark.
  yield Papa.BYTE_ORDER_MARK + Papa.unparse([CSV_COLUMNS]);
  for (const records of readRecordBatches(store)) {
    const rows = omitTombstones(records)
      .sort(compareRecords)
      .flatMap(record => listCsvRows(record, store, triggers));
    if (rows.length > 0) {
      yield (
        NEWLINE +
        Papa.unparse(rows, {
          columns: CSV_COLUMNS,
          header: false,
          newline: NEWLINE,
          escapeFormulae: true,
        })
      );
    }
  }
}

import { generateBackup } from '../storage/transfer/generateBackup';
import { generateCsv } from '../storage/transfer/generateCsv';
import { processBatches } from '../utils/batches';

const FORMATS = {
  csv: { mimeType: 'text/csv', generateChunks: generateCsv },
  json: { mimeType: 'application/json', generateChunks: generateBackup },
};

/**
 * Writes every record to a file and opens the share sheet. Rejects if either fails.
 * @param format `csv` or `json`.
 */
export async function exportRecords({ store, clock, files }, format) {
  const { mimeType, generateChunks } = FORMATS[format];
  const now = clock.getNow();
  const file = await files.createExportFile(
    `downstep-${now.day}.${format}`,
    mimeType,
  );
  await processBatches(generateChunks(store, now), file.appendText);
  await file.share();
}

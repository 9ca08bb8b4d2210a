import fs from 'node:fs/promises';
import { exportText, TWENTY_CONFIRMED_DAYS } from '../../support/backups';
import { createTestApp } from '../../support/testApp';

export async function downloadExport(app, format) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapElement(`export-${format}`),
  ]);
  return fs.readFile(await download.path(), 'utf8');
}

export async function pickRestoreFile(app, text) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapElement('restore-file'),
  ]);
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Picks the backup of another phone, which has saved 150.00. */
export async function pickOtherPhoneBackup(app) {
  await pickRestoreFile(
    app,
    await exportText(
      createTestApp({ history: { ...TWENTY_CONFIRMED_DAYS, seed: 2 } }),
    ),
  );
}

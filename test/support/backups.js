import { createTestApp } from './testApp';

/** 150.00 saved. */
export const TWENTY_CONFIRMED_DAYS = {
  elapsedDays: 20,
  getStickCount: ({ isToday }) => (isToday ? 0 : 5),
};

export async function exportText(app, format = 'json') {
  await app.actions.exportRecords(format);
  return app.files.sharedFiles.at(-1).text;
}

export async function readBackupText(app, text) {
  app.files.textsByUri.set('picked', text);
  return (await app.actions.readBackup('picked')).value;
}

export async function restoreText(app, text, options) {
  return app.actions.restoreBackup(await readBackupText(app, text), options);
}

/** An app on setup step 1. */
export function createEmptyApp(options) {
  const app = createTestApp(options);
  app.actions.answerAgeGate(true);
  return app;
}

/** @param editBackup Changes the parsed file in place. */
export function editBackupText(text, editBackup) {
  const backup = JSON.parse(text);
  editBackup(backup);
  return JSON.stringify(backup);
}

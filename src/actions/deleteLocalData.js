import { getAppPhase } from '../queries/appPhase';

/** Removes everything that the app keeps on the phone. A part that fails does not stop the others. */
export async function deleteLocalData(context) {
  const { store, keychain, files, reminders, notices, undoableEntry } = context;
  await context.sync.signOut();
  undoableEntry.setValue(null);
  notices.dismissNotice();
  const results = await Promise.allSettled(
    [
      store.eraseAll,
      keychain.clearToken,
      files.removeExportFiles,
      reminders.cancelAll,
    ].map(async removePart => removePart()),
  );
  if (results.some(({ status }) => status === 'rejected')) {
    notices.showNotice(
      getAppPhase(store) === 'ageGate' ? 'deleteIncomplete' : 'deleteFailed',
    );
  }
}

import { getAppPhase } from '../../src/queries/appPhase';
import { exportText } from '../support/backups';
import { createTestApp } from '../support/testApp';

let app;

beforeEach(async () => {
  app = createTestApp({ history: { elapsedDays: 3 } });
  app.actions.updateSettings({ eveningReminderEnabled: true });
  app.actions.logStick();
  await app.reminders.requestPermission();
  await app.keychain.setToken('token');
  await exportText(app);
});

test('leaves the stored values of a fresh install', async () => {
  await app.actions.deleteLocalData();
  expect(app.keyValueStore.getEntries()).toEqual(
    createTestApp().keyValueStore.getEntries(),
  );
  expect(getAppPhase(app.store)).toBe('ageGate');
});

test.each([
  ['the token', () => app.keychain.getToken(), null],
  ['scheduled reminders', () => app.notifications.listScheduled(), []],
  ['exported files', () => app.files.sharedFiles, []],
  ['the undo bar', () => app.undoableEntry.getValue(), null],
])('removes %s', async (_, readValue, emptyValue) => {
  expect(await readValue()).not.toEqual(emptyValue);
  await app.actions.deleteLocalData();
  expect(await readValue()).toEqual(emptyValue);
});

test('finishes signing out before it erases the store', async () => {
  let phaseAtSignOut;
  jest.spyOn(app.sync, 'signOut').mockImplementation(async () => {
    await new Promise(setImmediate);
    phaseAtSignOut = getAppPhase(app.store);
  });
  await app.actions.deleteLocalData();
  expect(phaseAtSignOut).toBe('main');
});

test('a keychain failure is reported, and the next launch removes the token', async () => {
  const clearToken = jest
    .spyOn(app.keychain, 'clearToken')
    .mockRejectedValue(new Error('Locked'));
  await app.actions.deleteLocalData();
  expect(app.notices.activeNoticeId.getValue()).toBe('deleteIncomplete');
  clearToken.mockRestore();
  expect(await app.relaunchApp().keychain.getToken()).toBeNull();
});

test('a store that cannot be erased is reported', async () => {
  jest.spyOn(app.keyValueStore, 'erase').mockImplementation(() => {
    throw new Error('Read-only file system');
  });
  await app.actions.deleteLocalData();
  expect(app.notices.activeNoticeId.getValue()).toBe('deleteFailed');
});

test('an ordinary launch removes exported files and keeps the token', async () => {
  const { files, keychain } = app.relaunchApp();
  expect(files.sharedFiles).toEqual([]);
  expect(await keychain.getToken()).toBe('token');
});

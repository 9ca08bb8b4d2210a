import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { exportText, TWENTY_CONFIRMED_DAYS } from '../support/backups';
import { createTestApp } from '../support/testApp';
import { deviceState } from './support/deviceState';
import { setPickedFile } from './support/fileSystemMock';
import { emitNotificationEvent } from './support/nativeEvents';
import { fillByTestId, pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { launchApp } = setUpPhoneApp(() => require('../../index'));

async function openSettings(history = TWENTY_CONFIRMED_DAYS) {
  await launchApp({ history });
  await pressByTestId('open-settings');
}

function createNotification(reminderId, day) {
  return {
    id: `${reminderId}-${day}`,
    data: { reminderId, day, instant: '1' },
  };
}

test('shows the version of the installed app', async () => {
  await openSettings();
  expect(screen.getByTestId('app-version')).toHaveTextContent(/1\.2\.3/);
});

test.each([
  ['settings-waking-hours', 'wake-time-value'],
  ['settings-reason', 'field-reason'],
  ['settings-favorite-action', 'action-walk'],
  ['settings-skips', 'skip-add'],
  ['open-privacy', 'privacy'],
])('%s opens its screen', async (rowId, expectedId) => {
  await openSettings();
  await pressByTestId(rowId);
  expect(screen.getByTestId(expectedId)).toBeOnTheScreen();
});

test('opens a new custom trigger for editing', async () => {
  await openSettings();
  await pressByTestId('settings-triggers');
  await fillByTestId('field-trigger', 'Tea');
  await pressByTestId('trigger-add');
  await pressByTestId('edit-trigger-0');
  expect(screen.getByTestId('field-trigger-name')).toHaveDisplayValue('Tea');
});

test('switching a reminder on asks for permission and schedules it', async () => {
  await openSettings();
  await pressByTestId('reminder-evening');
  expect(
    NativeModules.NotifeeApiModule.requestPermission,
  ).toHaveBeenCalledTimes(1);
  expect(
    deviceState.triggersById.get('evening-2027-01-13').trigger.timestamp,
  ).toBe(Date.parse('2027-01-13T21:00:00+01:00'));
});

test("with permission denied, the hint opens the phone's settings", async () => {
  deviceState.authorizationStatus = AuthorizationStatus.DENIED;
  await openSettings();
  await pressByTestId('reminder-morning');
  await pressByTestId('enable-notifications');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("Monday's evening reminder, tapped on Tuesday with the app closed, opens Monday", async () => {
  jest.setSystemTime(new Date('2027-01-12T09:00:00+01:00'));
  NativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({
    notification: createNotification('evening', '2027-01-11'),
  });
  await launchApp({ history: TWENTY_CONFIRMED_DAYS });
  expect(await screen.findByTestId('day-sheet')).toHaveTextContent(
    /Monday 11 January/,
  );
});

test("this morning's reminder returns to Today", async () => {
  await openSettings();
  emitNotificationEvent(
    EventType.PRESS,
    createNotification('morning', '2027-01-13'),
  );
  expect(screen.queryByTestId('settings')).not.toBeOnTheScreen();
  expect(screen.getByTestId('log-stick')).toBeOnTheScreen();
});

test('exports, deletes local data, and restores from setup step 1', async () => {
  await openSettings();
  await pressByTestId('export-json');
  const backupText = deviceState.filesByPath
    .get('/caches/transfers/downstep-2027-01-13.json')
    .toString();
  await pressByTestId('open-delete-data');
  await fillByTestId('field-delete', 'DELETE');
  await pressByTestId('delete-confirm');
  expect(deviceState.filesByPath.size).toBe(0);

  setPickedFile(backupText);
  await pressByTestId('age-yes');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  for (const testId of [
    'have-records',
    'restore-file',
    'restore-confirm',
    'tab-savings',
  ]) {
    await pressByTestId(testId);
  }
  expect(screen.getByTestId('savings-money')).toHaveTextContent('€150.00');
});

test('refuses a damaged file, then restores a backup of another setup', async () => {
  await openSettings({ seed: 2 });
  setPickedFile('{"format":');
  await pressByTestId('restore-file');
  expect(screen.getByTestId('restore-error')).toHaveTextContent(/cut short/);

  setPickedFile(
    await exportText(createTestApp({ history: TWENTY_CONFIRMED_DAYS })),
  );
  for (const testId of [
    'restore-file',
    'restore-keep-phone',
    'restore-confirm',
  ]) {
    await pressByTestId(testId);
  }
  expect(screen.getByTestId('restore-done')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { DEV_API_URL } from '../../dev/phone/devServer';
import { createTestApp } from '../support/testApp';
import { createSimulatedServer } from '../sync/support/simulatedServer';
import { readSyncedRecords } from '../sync/support/storedVersions';
import { deviceState } from './support/deviceState';
import { fillByTestId, pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { launchApp } = setUpPhoneApp(() => require('../../dev/phone/index'));
let server;

beforeEach(async () => {
  server = await createSimulatedServer();
  jest
    .spyOn(global, 'fetch')
    .mockImplementation((url, { body }) =>
      server.handleRequest(url.replace(DEV_API_URL, ''), body),
    );
});

async function pressInOrder(...testIds) {
  for (const testId of testIds) {
    await screen.findByTestId(testId);
    await pressByTestId(testId);
  }
}

async function signIn() {
  await launchApp({ history: { getStickCount: () => 3 } });
  await pressInOrder('open-settings', 'open-account');
  await fillByTestId('field-address', 'name@example.com');
  await pressInOrder('address-submit');
  await fillByTestId('field-code', '123456');
  await pressInOrder('code-submit');
}

test('signs in, keeps the token in the keychain and uploads the records', async () => {
  await signIn();
  expect(await screen.findByTestId('sync-status')).toHaveTextContent(
    'Up to date',
  );
  expect([...deviceState.keychainPasswordsByService.values()]).toEqual([
    'token',
  ]);
  expect(
    (await server.listRecords()).filter(({ kind }) => kind === 'stickLog'),
  ).toHaveLength(3);
});

test("asks which plan to keep, and applies the account's", async () => {
  const changes = readSyncedRecords(
    createTestApp({ history: { seed: 2, baselineDaily: 12 } }),
  );
  await server.handleRequest('/sync', JSON.stringify({ cursor: 0, changes }));
  await signIn();
  await pressInOrder(
    'plan-choice-account',
    'plan-choice-confirm',
    'back',
    'back',
  );
  expect(screen.getByTestId('today-ceiling')).toHaveTextContent(/12/);
});

test('shows the banner on Today when the server is unreachable', async () => {
  await signIn();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await pressInOrder('sync-now', 'back', 'back');
  expect(screen.getByTestId('sync-banner')).toBeOnTheScreen();
});

test('deleting the account empties the keychain', async () => {
  await signIn();
  await pressInOrder(
    'open-delete-account',
    'delete-account',
    'dialog-confirm',
    'delete-account-done',
  );
  expect(deviceState.keychainPasswordsByService.size).toBe(0);
});

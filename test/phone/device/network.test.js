import NetInfo from '@react-native-community/netinfo';
import { apiUrl } from '../../../app.json';
import { createNetwork } from '../../../src/device/network';

test('the apiUrl in app.json is null or an https address', () => {
  expect(String(apiUrl)).toMatch(/^(null$|https:\/\/)/);
});

test.each([
  ['https://sync.example.com/', 'https://sync.example.com'],
  ['http://sync.example.com', null],
  [null, null],
])('the setting %j gives the API address %j', (setting, expectedUrl) => {
  expect(createNetwork(setting).apiUrl).toBe(expectedUrl);
});

test("turns off netinfo's reachability requests", () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reports only a change from disconnected to connected', () => {
  const listener = jest.fn();
  createNetwork().subscribeToConnection(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [true, false, true, true].forEach(isConnected => emitState({ isConnected }));
  expect(listener).toHaveBeenCalledTimes(1);
});

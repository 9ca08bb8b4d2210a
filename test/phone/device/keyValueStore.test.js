import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStore } from '../../../src/device/keyValueStore';
import { deviceState, resetDeviceState } from '../support/deviceState';

let store;

beforeEach(() => {
  resetDeviceState();
  store = createKeyValueStore('test');
});

test('opens the file with recovery instead of discarding it on corruption', () => {
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'test',
    recoveryStrategy: 'recover-on-error',
  });
});

test('reads a value that an earlier instance wrote', () => {
  store.set('key', 'value');
  expect(createKeyValueStore('test').getString('key')).toBe('value');
});

test('returns undefined for a missing key', () => {
  expect(store.getString('missing')).toBeUndefined();
});

test('removes only the given key', () => {
  store.set('first', '1');
  store.set('second', '2');
  store.remove('first');
  expect(store.getAllKeys()).toEqual(['second']);
});

test('has no keys after erase', () => {
  store.set('key', 'value');
  store.erase();
  expect(store.getAllKeys()).toEqual([]);
});

test('erase overwrites the 16 KiB page that clearAll leaves in the file', () => {
  const mmkv = createMMKV.mock.results[0].value;
  store.erase();
  const [, padding] = mmkv.set.mock.lastCall;
  expect(padding.length).toBeGreaterThanOrEqual(16 * 1024);
  expect(mmkv.set.mock.invocationCallOrder[0]).toBeGreaterThan(
    mmkv.clearAll.mock.invocationCallOrder[0],
  );
});

test('erase removes every key before it throws on a full disk', () => {
  store.set('key', 'value');
  deviceState.isDiskFull = true;
  expect(() => store.erase()).toThrow('Failed to set value');
  expect(store.getAllKeys()).toEqual([]);
});

test('propagates a failed write', () => {
  deviceState.isDiskFull = true;
  expect(() => store.set('key', 'value')).toThrow('Failed to set value');
});

test('propagates a failure to open the file', () => {
  deviceState.canOpenStore = false;
  expect(() => createKeyValueStore('test')).toThrow('Failed to create MMKV');
});

import { NativeModules } from 'react-native';
import { keychain } from '../../../src/device/keychain';
import { resetDeviceState } from '../support/deviceState';

const { RNKeychainManager } = NativeModules;

beforeEach(resetDeviceState);

test('returns the token that was stored', async () => {
  await keychain.setToken('abc');
  expect(await keychain.getToken()).toBe('abc');
});

test('returns null after the token is cleared', async () => {
  await keychain.setToken('abc');
  await keychain.clearToken();
  expect(await keychain.getToken()).toBeNull();
});

test('stores the token for this device only, without biometrics', async () => {
  await keychain.setToken('abc');
  const [options] =
    RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

const WRITE_METHODS = [
  ['setToken', 'setGenericPasswordForOptions'],
  ['clearToken', 'resetGenericPasswordForOptions'],
];

test.each(WRITE_METHODS)(
  '%s rejects when the library returns false',
  async (methodName, nativeName) => {
    RNKeychainManager[nativeName].mockResolvedValueOnce(false);
    await expect(keychain[methodName]('abc')).rejects.toThrow(
      'Keychain did not',
    );
  },
);

test.each([...WRITE_METHODS, ['getToken', 'getGenericPasswordForOptions']])(
  '%s propagates a native error',
  async (methodName, nativeName) => {
    RNKeychainManager[nativeName].mockRejectedValueOnce(
      new Error('E_STORAGE_ACCESS_ERROR'),
    );
    await expect(keychain[methodName]('abc')).rejects.toThrow(
      'E_STORAGE_ACCESS_ERROR',
    );
  },
);

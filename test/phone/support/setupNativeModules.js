import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { deviceState } from './deviceState';
import { fileSystemModule, withFileUrls } from './fileSystemMock';
import { notifeeModule } from './notifeeMock';

jest.mock('react-native-mmkv', () => require('./mmkvMock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The preset replaces AppState with a mock that never emits.
jest.unmock('react-native/Libraries/AppState/AppState');

// Without this, react-native-get-random-values assumes a remote debugger and uses Math.random.
global.nativeCallSyncHook = jest.fn();

global.fetch = withFileUrls(global.fetch);

// The libraries' own JavaScript runs on top of these.
Object.assign(NativeModules, {
  AppState: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  DevSettings: {
    ...NativeModules.DevSettings,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  NotifeeApiModule: notifeeModule,
  ReactNativeFs: fileSystemModule,
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNBootSplash: { hide: jest.fn(async () => true) },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNDeviceInfo: {
    appVersion: '1.2.3',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNGetRandomValues: {
    getRandomBase64: jest.fn(byteLength =>
      randomBytes(byteLength).toString('base64'),
    ),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async ({ service }) => {
      const password = deviceState.keychainPasswordsByService.get(service);
      return password === undefined ? false : { service, password };
    }),
    setGenericPasswordForOptions: jest.fn(async ({ service }, _, password) => {
      deviceState.keychainPasswordsByService.set(service, password);
      return { service };
    }),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
      deviceState.keychainPasswordsByService.delete(service);
      return true;
    }),
  },
  RNLocalize: {
    getCountry: () => deviceState.countryCode,
    getLocales: () => [{ languageCode: deviceState.languageCode }],
    getNumberFormatSettings: () => ({
      decimalSeparator: deviceState.decimalSeparator,
      groupingSeparator: deviceState.groupingSeparator,
    }),
    getTimeZone: () => deviceState.timeZone,
    uses24HourClock: () => deviceState.uses24HourClock,
  },
  RNShare: {
    getConstants: () => ({}),
    open: jest.fn(async () => ({ success: true, message: '' })),
  },
});

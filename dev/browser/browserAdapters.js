import { v4 as createUuid } from 'uuid';
import { version } from '../../package.json';
import { lifecycle } from '../../src/device/lifecycle';
import { createAdjustableTimeSource } from '../standIns/adjustableTimeSource';
import { createLocalBilling } from '../standIns/localBilling';
import { createLocalKeychain } from '../standIns/localKeychain';
import { createLocalNotifications } from '../standIns/localNotifications';
import { createBrowserFiles } from './browserFiles';
import { createBrowserNetwork } from './browserNetwork';
import {
  APP_STORE_PREFIX,
  createLocalKeyValueStore,
  DEV_STORE_PREFIX,
} from './localKeyValueStore';

const browserTimeSource = {
  getInstant: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

function readBrowserLocale() {
  // Chromium on Linux can report a POSIX suffix, such as `en-US@posix`.
  const [languageTag] = navigator.language.split('@');
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1234567.8);
  const getPart = type => parts.find(part => part.type === type).value;
  return {
    languageTag,
    countryCode: new Intl.Locale(languageTag).maximize().region,
    decimalSeparator: getPart('decimal'),
    groupingSeparator: getPart('group'),
    // Browsers do not expose the system's clock format.
    uses24HourClock: true,
  };
}

export const splashScreen = { hide() {} };

export function createBrowserAdapters() {
  const devStore = createLocalKeyValueStore(DEV_STORE_PREFIX);
  const timeSource = createAdjustableTimeSource(browserTimeSource, devStore);
  return {
    keyValueStore: createLocalKeyValueStore(APP_STORE_PREFIX),
    keychain: createLocalKeychain(devStore),
    timeSource,
    billing: createLocalBilling({ devStore, timeSource }),
    network: createBrowserNetwork(),
    notifications: createLocalNotifications(devStore),
    files: createBrowserFiles(),
    appVersion: version,
    locale: readBrowserLocale(),
    createId: () => createUuid(),
    lifecycle,
    haptics: { playTap() {}, playSuccess() {} },
    splashScreen,
    appearance: { setTheme() {} },
    screenLock: { preventAutoLock: () => () => {} },
  };
}

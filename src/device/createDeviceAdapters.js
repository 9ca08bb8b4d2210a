import { getVersion } from 'react-native-device-info';
import { appearance } from './appearance';
import { createId } from './createId';
import { files } from './files';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { createKeyValueStore } from './keyValueStore';
import { lifecycle } from './lifecycle';
import { readLocale } from './locale';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { screenLock } from './screenLock';
import { splashScreen } from './splashScreen';
import { timeSource } from './timeSource';

// The file name on installed phones. Changing it orphans their records.
const STORE_ID = 'downstep';

/** @returns The `adapters` argument of `createServices` on a phone. */
export function createDeviceAdapters() {
  return {
    keyValueStore: createKeyValueStore(STORE_ID),
    keychain,
    timeSource,
    locale: readLocale(),
    createId,
    lifecycle,
    appearance,
    network: createNetwork(),
    notifications,
    files,
    appVersion: getVersion(),
    haptics,
    screenLock,
    splashScreen,
  };
}

import { createRandom } from '../../dev/samples/random';
import { writeHistory } from '../../dev/samples/writeHistory';
import { createLocalKeychain } from '../../dev/standIns/localKeychain';
import { createLocalNotifications } from '../../dev/standIns/localNotifications';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { createServices } from '../../src/createServices';
import { createEmitter } from '../../src/utils/emitter';
import { DEFAULT_TIME, DEFAULT_TIME_ZONE } from './defaults';
import { createMemoryFiles } from './memoryFiles';
import { createOfflineNetwork } from './offlineNetwork';

const DEFAULT_LOCALE = {
  languageTag: 'en-IE',
  countryCode: 'IE',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
};
// Shared, so that two apps in one test never create the same id.
const idGenerator = createRandom(987_654);

/**
 * The real services on a memory store and a manual clock.
 * @param options.history Overrides for `writeHistory`. Omit it for a fresh install.
 * @param options.adapters Adapters that replace the default stand-ins.
 */
export function createTestApp({
  time = DEFAULT_TIME,
  timeZone = DEFAULT_TIME_ZONE,
  keyValueStore = createMemoryKeyValueStore(),
  keychain = createLocalKeychain(createMemoryKeyValueStore()),
  notifications = createLocalNotifications(createMemoryKeyValueStore()),
  files = createMemoryFiles(),
  history,
  adapters,
} = {}) {
  const device = { instant: new Date(time).getTime(), timeZone };
  const foregroundEvents = createEmitter();
  const services = createServices({
    keyValueStore,
    keychain,
    notifications,
    files,
    timeSource: {
      getInstant: () => device.instant,
      getTimeZone: () => device.timeZone,
    },
    locale: DEFAULT_LOCALE,
    createId: idGenerator.createId,
    lifecycle: { subscribeToForeground: foregroundEvents.subscribe },
    haptics: { playTap() {}, playSuccess() {} },
    splashScreen: { hide() {} },
    appearance: { setTheme() {} },
    screenLock: { preventAutoLock: () => () => {} },
    network: createOfflineNetwork(),
    ...adapters,
  });
  if (history) {
    writeHistory(services.store, services.clock.getNow(), history);
  }

  function updateDevice(fields) {
    Object.assign(device, fields);
    services.clock.refreshNow();
  }

  return {
    ...services,
    keyValueStore,
    setTime: nextTime =>
      updateDevice({ instant: new Date(nextTime).getTime() }),
    advanceTime: durationMs =>
      updateDevice({ instant: device.instant + durationMs }),
    setTimeZone: nextTimeZone => updateDevice({ timeZone: nextTimeZone }),
    enterForeground: foregroundEvents.emit,
    /** @returns A new app on the same stored values. */
    relaunchApp: () =>
      createTestApp({
        time: device.instant,
        timeZone: device.timeZone,
        keyValueStore,
        keychain,
        notifications,
        files,
        adapters,
      }),
  };
}

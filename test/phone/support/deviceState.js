import { DEFAULT_TIME_ZONE } from '../../support/defaults';

function createInitialState() {
  return {
    timeZone: DEFAULT_TIME_ZONE,
    languageCode: 'en',
    countryCode: 'IE',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
    isDiskFull: false,
    canOpenStore: true,
    keychainPasswordsByService: new Map(),
    // Notifee's `AuthorizationStatus.AUTHORIZED`.
    authorizationStatus: 1,
    triggersById: new Map(),
    filesByPath: new Map(),
    pickedUri: null,
    mmkvFilesById: new Map(),
  };
}

/** What the mocked native modules report. Tests assign to it. */
export const deviceState = createInitialState();

export function resetDeviceState() {
  Object.assign(deviceState, createInitialState());
  jest.clearAllMocks();
}

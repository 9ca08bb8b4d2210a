import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, useColorScheme } from 'react-native';
import { writeHistory } from '../../../dev/samples/writeHistory';
import { createServices } from '../../../src/createServices';
import { createDeviceAdapters } from '../../../src/device/createDeviceAdapters';
import { DEFAULT_TIME } from '../../support/defaults';
import { resetDeviceState } from './deviceState';

function seedStore(history) {
  const { store, clock } = createServices(createDeviceAdapters());
  writeHistory(store, clock.getNow(), history);
}

/**
 * Call once at the top of a test file. Each test starts on a fresh install with fake timers, and
 * fails on any console error or warning.
 * @param loadEntry Requires the entry point under test.
 */
export function setUpPhoneApp(loadEntry) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const consoleError = jest.spyOn(console, 'error');
  const consoleWarn = jest.spyOn(console, 'warn');
  loadEntry();
  const [registeredName, getRootComponent] = registerComponent.mock.lastCall;

  beforeEach(() => {
    resetDeviceState();
    jest.useFakeTimers({ now: new Date(DEFAULT_TIME) });
  });

  afterEach(() => {
    expect(consoleError).not.toHaveBeenCalled();
    expect(consoleWarn).not.toHaveBeenCalled();
  });

  async function mountRootComponent() {
    const RootComponent = getRootComponent();
    await renderAsync(<RootComponent />);
  }

  /** @param options.history Overrides for `writeHistory`. Omit it for a fresh install. */
  async function launchApp({ history, colorScheme = 'light' } = {}) {
    useColorScheme.mockReturnValue(colorScheme);
    if (history) {
      seedStore(history);
    }
    await mountRootComponent();
  }

  /** Mounts new services on the same stored values. */
  async function relaunchApp() {
    await screen.unmountAsync();
    await mountRootComponent();
  }

  return { registeredName, launchApp, relaunchApp };
}

export function pressByTestId(testID) {
  return userEvent.press(screen.getByTestId(testID));
}

export function fillByTestId(testID, text) {
  return userEvent.paste(screen.getByTestId(testID), text);
}

import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { COLORS } from '../../src/constants/tokens';
import { deviceState } from './support/deviceState';
import { setAppState } from './support/nativeEvents';
import { pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { registeredName, launchApp, relaunchApp } = setUpPhoneApp(() =>
  require('../../index'),
);
const history = { getStickCount: () => 3 };

test('registers the component name that MainActivity and AppDelegate start', () => {
  expect(registeredName).toBe('Downstep');
});

test('runs without the built-ins that Hermes lacks', () => {
  expect([].toSorted).toBeUndefined();
  expect(global.structuredClone).toBeUndefined();
  expect(global.TextDecoder).toBeUndefined();
  expect(Intl.Segmenter).toBeUndefined();
});

test('hides the splash screen after the first screen mounts', async () => {
  await launchApp({ history });
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

test('adds no dev menu items', async () => {
  await launchApp({ history });
  expect(NativeModules.DevSettings.addMenuItem).not.toHaveBeenCalled();
});

test('logs a stick with one tap', async () => {
  await launchApp({ history });
  await pressByTestId('log-stick');
  expect(screen.getByTestId('today-count')).toHaveTextContent('4');
});

test('keeps a logged stick after a relaunch', async () => {
  await launchApp({ history });
  await pressByTestId('log-stick');
  await relaunchApp();
  expect(screen.getByTestId('today-count')).toHaveTextContent('4');
});

test('shows a notice and keeps the count when the disk is full', async () => {
  await launchApp({ history });
  deviceState.isDiskFull = true;
  await pressByTestId('log-stick');
  expect(await screen.findByTestId('notice')).toBeOnTheScreen();
  expect(screen.getByTestId('today-count')).toHaveTextContent('3');
});

test('shows the next day on foreground in a time zone past midnight', async () => {
  await launchApp({ history });
  setAppState('background');
  deviceState.timeZone = 'Pacific/Kiritimati';
  setAppState('active');
  await waitFor(() =>
    expect(screen.getByTestId('today-count')).toHaveTextContent('0'),
  );
});

test.each(['light', 'dark'])(
  'resolves theme variables to the %s colors',
  async colorScheme => {
    await launchApp({ history, colorScheme });
    expect(screen.getByTestId('today-count')).toHaveStyle({
      color: COLORS[colorScheme].text,
    });
    expect(screen.getByTestId('tab-sos')).toHaveStyle({
      backgroundColor: COLORS[colorScheme].primary,
    });
  },
);

test('resolves font classes to a bundled font', async () => {
  await launchApp({ history });
  expect(screen.getByTestId('today-count')).toHaveStyle({
    fontFamily: 'RedditSans-Black',
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { DevSettings } from 'react-native';
import { SAMPLE_HISTORIES } from '../../dev/samples/sampleHistories';
import { pressDevMenuItem } from './support/nativeEvents';
import { setUpPhoneApp } from './support/phoneApp';

const { launchApp, relaunchApp } = setUpPhoneApp(() =>
  require('../../dev/phone/index'),
);
const history = { getStickCount: () => 3 };

test('lists every sample history in the dev menu', async () => {
  const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem');
  await launchApp({ history });
  for (const { label } of Object.values(SAMPLE_HISTORIES)) {
    expect(addMenuItem).toHaveBeenCalledWith(
      `Replace all data with: ${label}`,
      expect.any(Function),
    );
  }
});

test('advances the clock from the dev menu', async () => {
  await launchApp({ history });
  pressDevMenuItem('Clock: +1 day');
  await waitFor(() =>
    expect(screen.getByTestId('today-count')).toHaveTextContent('0'),
  );
});

test('keeps the clock offset after a relaunch', async () => {
  await launchApp({ history });
  pressDevMenuItem('Clock: +1 day');
  await relaunchApp();
  expect(screen.getByTestId('today-count')).toHaveTextContent('0');
});

import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import * as planQueries from '../../src/queries/plan';
import { deviceState } from './support/deviceState';
import { pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { launchApp } = setUpPhoneApp(() => require('../../index'));

test.each([
  ['a full disk on first launch', 'isDiskFull', true],
  ['a store file that cannot be opened', 'canOpenStore', false],
])(
  '%s shows a message, and a retry opens the app once it is fixed',
  async (_, stateName, faultyValue) => {
    deviceState[stateName] = faultyValue;
    await launchApp();
    expect(screen.getByText('Downstep could not open')).toBeOnTheScreen();
    expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
    deviceState[stateName] = !faultyValue;
    await pressByTestId('startup-retry');
    expect(screen.getByTestId('age-yes')).toBeOnTheScreen();
  },
);

test('a store in a newer format asks for an update and is not written to', async () => {
  const values = new Map([['formatVersion', '99']]);
  deviceState.mmkvFilesById.set('downstep', values);
  await launchApp();
  await pressByTestId('startup-retry');
  expect(screen.getByText('Downstep needs an update')).toBeOnTheScreen();
  expect([...values]).toEqual([['formatVersion', '99']]);
});

describe('a first screen that throws', () => {
  let getPlanStatus;

  beforeEach(async () => {
    getPlanStatus = jest
      .spyOn(planQueries, 'getPlanStatus')
      .mockImplementation(() => {
        throw new Error('Planted render error');
      });
    // React logs the error that the boundary catches.
    await console.error.withImplementation(
      () => {},
      () => launchApp({ history: {} }),
    );
    console.error.mockClear();
  });

  afterEach(() => getPlanStatus.mockRestore());

  test('does not leave the splash screen up', () => {
    expect(screen.getByTestId('screen-failure')).toBeOnTheScreen();
    expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
  });

  test('still allows an export', async () => {
    await pressByTestId('export-json');
    expect(NativeModules.RNShare.open).toHaveBeenCalledTimes(1);
  });

  test('offers a way back', async () => {
    getPlanStatus.mockRestore();
    await pressByTestId('recovery-back');
    expect(screen.getByTestId('log-stick')).toBeOnTheScreen();
  });
});

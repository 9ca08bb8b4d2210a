import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { fillByTestId, pressByTestId, setUpPhoneApp } from './support/phoneApp';

const { launchApp, relaunchApp } = setUpPhoneApp(() => require('../../index'));

const FIELDS_BY_STEP = {
  4: { 'field-baseline': '20' },
  6: { 'field-pack-price': '10.00' },
  7: { 'field-plan-days': '10' },
  10: { 'field-goal-name': 'Concert', 'field-goal-target': '30' },
};

const advanceTimers = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function completeSetup() {
  await pressByTestId('age-yes');
  for (let step = 1; step <= 16; step += 1) {
    for (const [testID, text] of Object.entries(FIELDS_BY_STEP[step] ?? {})) {
      await fillByTestId(testID, text);
    }
    await advanceTimers(500);
    await pressByTestId('setup-next');
  }
}

test('the main job runs through the release entry', async () => {
  await launchApp();
  await completeSetup();
  for (let index = 0; index < 5; index += 1) {
    await pressByTestId('log-stick');
  }
  jest.setSystemTime(new Date('2027-01-14T09:00:00+01:00'));
  await relaunchApp();
  await pressByTestId('confirm-yesterday');
  expect(screen.getByTestId('today-ceiling')).toHaveTextContent('18 sticks');
  await pressByTestId('tab-plan');
  expect(screen.getByTestId('plan-quit-date')).toHaveTextContent(
    'Zero on 23 January',
  );
  await pressByTestId('tab-savings');
  expect(screen.getByTestId('savings-money')).toHaveTextContent('€7.50');
  expect(screen.getByTestId('goal-percent')).toHaveTextContent('25%');
}, 240_000);

test('SOS runs to its check-in through the release entry', async () => {
  await launchApp({ history: {} });
  await pressByTestId('tab-sos');
  jest.setSystemTime(Date.now() + 400_000);
  await advanceTimers(1000);
  expect(screen.getByTestId('checkin-save')).toBeOnTheScreen();
});

test('the screen stays awake for the pause and no longer', async () => {
  const { activate, deactivate } = NativeModules.ReactNativeKCKeepAwake;
  const isAwake = () =>
    activate.mock.calls.length > deactivate.mock.calls.length;
  await launchApp({ history: {} });
  await pressByTestId('tab-sos');
  expect(isAwake()).toBe(true);
  await pressByTestId('sos-end');
  expect(isAwake()).toBe(false);
});

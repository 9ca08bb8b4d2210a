import { NativeModules } from 'react-native';
import { haptics } from '../../../src/device/haptics';

const { trigger } = NativeModules.RNHapticFeedback;

test.each([
  ['playTap', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers %s and respects the system setting', (methodName, type) => {
  haptics[methodName]();
  expect(trigger).toHaveBeenLastCalledWith(type, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

test('does not propagate a native failure', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  trigger.mockImplementationOnce(() => {
    throw new Error('Vibrator service is unavailable');
  });
  expect(() => haptics.playTap()).not.toThrow();
});

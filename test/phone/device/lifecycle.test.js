import { lifecycle } from '../../../src/device/lifecycle';
import { setAppState } from '../support/nativeEvents';

test('calls the listener only when the app becomes active', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);
  setAppState('inactive');
  setAppState('background');
  expect(listener).not.toHaveBeenCalled();
  setAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not call the listener after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = lifecycle.subscribeToForeground(listener);
  unsubscribe();
  setAppState('active');
  expect(listener).not.toHaveBeenCalled();
});

import { timeSource } from '../../../src/device/timeSource';
import { deviceState } from '../support/deviceState';

test('reads the system clock', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(timeSource.getInstant()).toBe(1_800_000_000_000);
});

test('reads the time zone again at each call', () => {
  deviceState.timeZone = 'Europe/Berlin';
  expect(timeSource.getTimeZone()).toBe('Europe/Berlin');
  deviceState.timeZone = 'Asia/Tokyo';
  expect(timeSource.getTimeZone()).toBe('Asia/Tokyo');
});

import { NativeModules } from 'react-native';
import { createId } from '../../../src/device/createId';

test('builds a version 4 UUID from the native random bytes', () => {
  NativeModules.RNGetRandomValues.getRandomBase64.mockReturnValueOnce(
    Buffer.alloc(16, 0xff).toString('base64'),
  );
  expect(createId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

test('returns a different id at each call', () => {
  expect(createId()).not.toBe(createId());
});

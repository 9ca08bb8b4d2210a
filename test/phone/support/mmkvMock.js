import { deviceState } from './deviceState';

/** Unlike the library's own mock, this keeps values between instances and throws the native errors. */
export const createMMKV = jest.fn(({ id }) => {
  if (!deviceState.canOpenStore) {
    throw new Error('Failed to create MMKV instance!');
  }
  const values = deviceState.mmkvFilesById.get(id) ?? new Map();
  deviceState.mmkvFilesById.set(id, values);
  return {
    getString: key => values.get(key),
    set: jest.fn((key, value) => {
      if (deviceState.isDiskFull) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      values.set(key, value);
    }),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: jest.fn(() => values.clear()),
  };
});

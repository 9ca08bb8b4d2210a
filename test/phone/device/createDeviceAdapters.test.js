import { createDeviceAdapters } from '../../../src/device/createDeviceAdapters';
import { deviceState } from '../support/deviceState';

test('opens the store file that installed phones already have', () => {
  createDeviceAdapters();
  expect([...deviceState.mmkvFilesById.keys()]).toEqual(['downstep']);
});

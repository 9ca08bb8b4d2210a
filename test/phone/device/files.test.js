import { NativeModules } from 'react-native';
import { files } from '../../../src/device/files';
import { deviceState, resetDeviceState } from '../support/deviceState';
import { setPickedFile } from '../support/fileSystemMock';

const { ReactNativeFs, RNShare } = NativeModules;
const EXPORT_PATH = '/caches/transfers/records.csv';
const createFile = () => files.createExportFile('records.csv', 'text/csv');

beforeEach(resetDeviceState);

test('appends UTF-8 text to a file in the caches directory', async () => {
  const file = await createFile();
  await file.appendText('café ');
  await file.appendText('☕️');
  expect(deviceState.filesByPath.get(EXPORT_PATH).toString()).toBe('café ☕️');
});

test('a second export with the same name starts empty', async () => {
  await (await createFile()).appendText('old');
  await createFile();
  expect(deviceState.filesByPath.get(EXPORT_PATH)).toHaveLength(0);
});

test('shares a file URL with its type', async () => {
  await (await createFile()).share();
  expect(RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: [`file://${EXPORT_PATH}`],
      type: 'text/csv',
    }),
  );
});

test('cancelling the share sheet is not an error', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect((await createFile()).share()).resolves.toMatchObject({
    dismissedAction: true,
  });
});

test('propagates a share sheet error', async () => {
  RNShare.open.mockRejectedValueOnce(new Error('not_available'));
  await expect((await createFile()).share()).rejects.toThrow('not_available');
});

test('propagates a full disk', async () => {
  const file = await createFile();
  deviceState.isDiskFull = true;
  await expect(file.appendText('text')).rejects.toThrow('ENOSPC');
});

test('removes exported files', async () => {
  await createFile();
  await files.removeExportFiles();
  expect(deviceState.filesByPath.size).toBe(0);
});

test('does not unlink a missing directory, which would throw', async () => {
  await files.removeExportFiles();
  expect(ReactNativeFs.unlink).not.toHaveBeenCalled();
});

test('a cancelled picker returns null', async () => {
  expect(await files.pickFile()).toBeNull();
});

test.each([
  [5, 'café'],
  [4, null],
])(
  'reading 5 bytes with a limit of %i returns %j and leaves no copy',
  async (maxBytes, expectedText) => {
    setPickedFile('café');
    const uri = await files.pickFile();
    expect(await files.readText(uri, maxBytes)).toBe(expectedText);
    expect([...deviceState.filesByPath.keys()]).toEqual([uri]);
  },
);

test('propagates a picked file that cannot be opened', async () => {
  await expect(files.readText('content://missing', 10)).rejects.toThrow(
    'ENOENT',
  );
});

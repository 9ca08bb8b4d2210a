import { deviceState } from './deviceState';

function readFile(path) {
  if (!deviceState.filesByPath.has(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return deviceState.filesByPath.get(path);
}

function writeFile(path, bytes) {
  if (deviceState.isDiskFull) {
    throw new Error('ENOSPC: no space left on device');
  }
  deviceState.filesByPath.set(path, bytes);
}

function listPathsUnder(path) {
  return [...deviceState.filesByPath.keys()].filter(
    other => other === path || other.startsWith(`${path}/`),
  );
}

/** The native module of react-native-fs, on `deviceState.filesByPath`. */
export const fileSystemModule = {
  getConstants: () => ({ CachesDirectoryPath: '/caches' }),
  mkdir: jest.fn(async () => {}),
  exists: jest.fn(async path => listPathsUnder(path).length > 0),
  stat: jest.fn(async path => ({ size: readFile(path).length })),
  writeFile: jest.fn(async (path, base64) =>
    writeFile(path, Buffer.from(base64, 'base64')),
  ),
  appendFile: jest.fn(async (path, base64) =>
    writeFile(
      path,
      Buffer.concat([readFile(path), Buffer.from(base64, 'base64')]),
    ),
  ),
  copyFile: jest.fn(async (sourcePath, targetPath) =>
    writeFile(targetPath, readFile(sourcePath)),
  ),
  unlink: jest.fn(async path => {
    if (listPathsUnder(path).length === 0) {
      throw new Error('File does not exist');
    }
    listPathsUnder(path).forEach(other =>
      deviceState.filesByPath.delete(other),
    );
  }),
  pickFile: jest.fn(async () =>
    deviceState.pickedUri ? [deviceState.pickedUri] : [],
  ),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

/** Adds the `file://` support of React Native's `fetch` to `fetchRemote`. */
export function withFileUrls(fetchRemote) {
  return async (url, options) =>
    String(url).startsWith('file://')
      ? { text: async () => readFile(url.slice('file://'.length)).toString() }
      : fetchRemote(url, options);
}

/** Makes the file picker return a file with `text`. */
export function setPickedFile(text) {
  deviceState.pickedUri = 'content://documents/1';
  deviceState.filesByPath.set(deviceState.pickedUri, Buffer.from(text));
}

import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// On Android, react-native-share can share only from the caches directory.
const DIRECTORY_PATH = `${CachesDirectoryPath}/transfers`;
const PICKED_COPY_PATH = `${DIRECTORY_PATH}/picked.json`;
// Android before 10 and some mail apps do not label a .json file as JSON.
const PICKABLE_MIME_TYPES = [
  'application/json',
  'application/octet-stream',
  'text/plain',
];

async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Every method rejects on failure. Cancelling the picker or the share sheet is not a failure. */
export const files = {
  /** @returns `{ appendText, share }` for a new, empty file. */
  async createExportFile(fileName, mimeType) {
    const path = `${DIRECTORY_PATH}/${fileName}`;
    await mkdir(DIRECTORY_PATH);
    await writeFile(path, '');
    return {
      appendText: text => appendFile(path, text),
      share: () =>
        Share.open({
          url: `file://${path}`,
          type: mimeType,
          failOnCancel: false,
        }),
    };
  },

  removeExportFiles: () => removePath(DIRECTORY_PATH),

  /** @returns The URI of the picked file, or null. */
  async pickFile() {
    const [uri] = await pickFile({ mimeTypes: PICKABLE_MIME_TYPES });
    return uri ?? null;
  },

  /** @returns The UTF-8 text at `uri`, or null if the file exceeds `maxBytes`. */
  async readText(uri, maxBytes) {
    await mkdir(DIRECTORY_PATH);
    try {
      // `stat` cannot size an Android content URI, and `fetch` cannot open an iOS bookmark.
      await copyFile(uri, PICKED_COPY_PATH);
      if ((await stat(PICKED_COPY_PATH)).size > maxBytes) {
        return null;
      }
      // `fetch` decodes natively. The library's `readFile` decodes Base64 on the JavaScript thread.
      const response = await fetch(`file://${PICKED_COPY_PATH}`);
      return await response.text();
    } finally {
      await removePath(PICKED_COPY_PATH);
    }
  },
};

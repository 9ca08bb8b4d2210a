/** The `files` adapter in memory. Tests put files to pick in `textsByUri`, and find exports in `sharedFiles`. */
export function createMemoryFiles() {
  const sharedFiles = [];
  const textsByUri = new Map();
  return {
    sharedFiles,
    textsByUri,
    async createExportFile(fileName, mimeType) {
      const chunks = [];
      return {
        appendText: async text => chunks.push(text),
        share: async () =>
          sharedFiles.push({ fileName, mimeType, text: chunks.join('') }),
      };
    },
    removeExportFiles: async () => sharedFiles.splice(0),
    async readText(uri, maxBytes) {
      const text = textsByUri.get(uri);
      return Buffer.byteLength(text) > maxBytes ? null : text;
    },
  };
}

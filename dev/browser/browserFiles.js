/** Exports are downloads, and the picker is the browser's file chooser. */
export function createBrowserFiles() {
  const exportUrls = [];

  function downloadFile(fileName, blob) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    exportUrls.push(link.href);
  }

  return {
    async createExportFile(fileName, mimeType) {
      const chunks = [];
      return {
        appendText: async text => chunks.push(text),
        share: async () =>
          downloadFile(fileName, new Blob(chunks, { type: mimeType })),
      };
    },
    removeExportFiles: async () =>
      exportUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
    pickFile: () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () =>
          resolve(input.files[0] ? URL.createObjectURL(input.files[0]) : null);
        input.oncancel = () => resolve(null);
        input.click();
      }),
    async readText(uri, maxBytes) {
      const blob = await (await fetch(uri)).blob();
      return blob.size > maxBytes ? null : blob.text();
    },
  };
}

const {
  startProductionPreview,
} = require('../../../dev/preview/previewServer');

process.once('disconnect', () => process.exit());
startProductionPreview().then(({ url }) => process.send(url));

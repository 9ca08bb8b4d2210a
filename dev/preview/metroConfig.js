const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BROWSER_ENTRY = 'dev/browser/index.js';

// The only alias: react-native-web is the renderer.
function resolveRequest(context, moduleName, platform) {
  const webContext = { ...context, preferNativePlatform: false };
  return context.resolveRequest(
    webContext,
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function createMetroConfig() {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    watchFolders: [PROJECT_ROOT],
    reporter: { update() {} },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest,
    },
    serializer: {
      getPolyfills: () => [],
      getModulesRunBeforeMainModule: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
}

module.exports = { BROWSER_ENTRY, PROJECT_ROOT, createMetroConfig };

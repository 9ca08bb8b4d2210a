const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');

function compileStylesheet(sourcePath) {
  return execFileSync('npx', ['tailwindcss', '--input', sourcePath], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

// The test API of NativeWind's runtime drops all styles before each test.
function createModuleCode(sourcePath) {
  return `
    const { registerCSS, setupAllComponents } = require('react-native-css-interop/test');
    setupAllComponents();
    beforeEach(() => registerCSS(${JSON.stringify(compileStylesheet(sourcePath))}, { inlineRem: 16 }));
  `;
}

/** Does for Jest what `withNativeWind` does for Metro: importing a stylesheet registers its phone styles. */
module.exports = {
  process: (_, sourcePath) => ({ code: createModuleCode(sourcePath) }),
  // The output depends on the class names in every component, not only on the stylesheet.
  getCacheKey: (_, sourcePath) =>
    createHash('sha256').update(createModuleCode(sourcePath)).digest('hex'),
};

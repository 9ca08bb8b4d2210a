const fs = require('node:fs/promises');
const path = require('node:path');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');
const loadConfig = require('tailwindcss/loadConfig');
const { PROJECT_ROOT } = require('./metroConfig');

// Emulates the phone's text size setting: the root font size scales text up to each variant's cap.
function createScalableFontSizes() {
  const { TEXT_VARIANTS } = loadConfig(
    path.join(PROJECT_ROOT, 'src/constants/tokens.js'),
  );
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(
      ([name, { fontSize, lineHeight, maxScale }]) => [
        name,
        [
          `min(${fontSize / 16}rem, ${fontSize * maxScale}px)`,
          lineHeight ? { lineHeight: String(lineHeight / fontSize) } : {},
        ],
      ],
    ),
  );
}

async function buildStylesheet() {
  const phoneConfig = loadConfig(path.join(PROJECT_ROOT, 'tailwind.config.js'));
  const config = {
    ...phoneConfig,
    theme: { ...phoneConfig.theme, fontSize: createScalableFontSizes() },
  };
  const inputPath = path.join(PROJECT_ROOT, 'global.css');
  const result = await postcss([tailwindcss(config)]).process(
    await fs.readFile(inputPath, 'utf8'),
    { from: inputPath },
  );
  return result.css;
}

module.exports = { buildStylesheet };

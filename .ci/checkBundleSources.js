// Usage: node .ci/checkBundleSources.js <source map of a release bundle>
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const EXCLUDED_PATH = /^(dev|test|bench|server)\//;

const [sourceMapPath] = process.argv.slice(2);
const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
const sourcePaths = sources.map(source => path.relative(PROJECT_ROOT, source));

// Guards against a change in Metro's path format, which would make the next check pass on anything.
assert.ok(
  sourcePaths.includes('App.jsx'),
  `${sourceMapPath} does not list App.jsx`,
);
assert.deepEqual(
  sourcePaths.filter(sourcePath => EXCLUDED_PATH.test(sourcePath)),
  [],
  `${sourceMapPath} lists files from dev/, test/, bench/ or server/`,
);

// Usage: node .ci/checkAutolinking.js <output of `react-native config`>
const assert = require('node:assert/strict');
const fs = require('node:fs');

const [configPath] = process.argv.slice(2);
const { project, dependencies } = JSON.parse(
  fs.readFileSync(configPath, 'utf8'),
);
const libraries = Object.values(dependencies);

assert.ok(libraries.length > 0, 'Autolinking found no native libraries');
for (const platform of ['android', 'ios']) {
  assert.ok(project[platform], `Autolinking found no ${platform} project`);
  for (const { name, platforms } of libraries) {
    assert.ok(platforms[platform], `${name} is not linked on ${platform}`);
  }
}
console.log(`Autolinking: ${libraries.length} libraries on Android and iOS`);

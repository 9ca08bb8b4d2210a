import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { COLORS, FONT_FAMILIES } from '../../src/constants/tokens';

// The native projects repeat values that JavaScript owns. These tests keep the copies equal.

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';
const XCODE_PROJECT = 'ios/Downstep.xcodeproj/project.pbxproj';

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

test.each([
  `${ANDROID_MAIN}/java/app/downstep/MainActivity.kt`,
  'ios/Downstep/AppDelegate.swift',
])('%s starts the component named in app.json', sourcePath => {
  expect(readProjectFile(sourcePath)).toContain(`"${appName}"`);
});

test('both projects have the version in package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(readProjectFile(XCODE_PROJECT)).toContain(
    `MARKETING_VERSION = ${version};`,
  );
});

test.each(Object.values(FONT_FAMILIES))('iOS bundles the font %s', family => {
  expect(readProjectFile('ios/Downstep/Info.plist')).toContain(`${family}.ttf`);
  expect(readProjectFile(XCODE_PROJECT)).toContain(
    `${family}.ttf in Resources`,
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s Android splash screen has the page color', (scheme, directory) => {
  expect(
    readProjectFile(`${ANDROID_MAIN}/res/${directory}/colors.xml`),
  ).toContain(`<color name="page">${COLORS[scheme].page}</color>`);
});

test('the iOS splash screen has the light and dark page colors', () => {
  const { colors } = JSON.parse(
    readProjectFile(
      'ios/Downstep/Images.xcassets/BootSplashBackground.colorset/Contents.json',
    ),
  );
  const hexColors = colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
  expect(hexColors).toEqual([COLORS.light.page, COLORS.dark.page]);
});

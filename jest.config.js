// Packages that ship ES modules or JSX and need Babel.
const TRANSFORMED_PACKAGES = [
  'uuid',
  'nativewind',
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@sayem314',
  '@fortawesome',
  '@notifee',
  '@dr.pogodin',
  'country-to-currency',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupFastCheck.js'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(phone|dev)/'],
    },
    // Separate because it bundles the app with Metro.
    {
      ...sharedOptions,
      displayName: 'dev',
      testMatch: ['<rootDir>/test/dev/*.test.js'],
    },
    { ...sharedOptions, ...require('./test/phone/jestProject') },
  ],
};

/** The Jest project for code that imports React Native. */
module.exports = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.css$': '<rootDir>/test/phone/support/stylesheetTransformer.js',
  },
  setupFiles: [
    '<rootDir>/test/phone/support/setupHermesGlobals.js',
    '<rootDir>/test/phone/support/setupNativeModules.js',
  ],
  testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}'],
};

/** The Jest project for code that imports React Native. */
module.exports = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.jsx$': 'babel-jest' },
  testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}'],
};

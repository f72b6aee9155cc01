const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone with clock changes, west of UTC, shows date faults that UTC hides.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(react-redux|immer|@reduxjs|'),
  ),
  // The first test of a file waits for the whole app to be transformed.
  testTimeout: 300_000,
};

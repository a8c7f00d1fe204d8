const [node] = require('../jest.config').projects;

// These tests read the generated native projects and release bundles, which take minutes to make.
module.exports = {
  ...node,
  displayName: 'native',
  rootDir: '..',
  testMatch: ['<rootDir>/native-tests/**/*.test.ts'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/native-tests/prebuild.ts',
  testTimeout: 900_000,
};

const [node] = require('../jest.config').projects;

// These tests read the generated native projects and the bundles, which take minutes to make.
module.exports = {
  ...node,
  displayName: 'builds',
  rootDir: '..',
  testMatch: ['<rootDir>/build-tests/**/*.test.ts'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/build-tests/prebuild.ts',
  testTimeout: 900_000,
};

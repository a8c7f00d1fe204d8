const appPreset = require('jest-expo/ios/jest-preset');

// Packages that ship only ES modules or untranspiled source.
const needsBabel = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@hookform',
  '@lingui',
  '@messageformat',
  '@quidone',
  'content-disposition',
  'cookie',
  'lucide-react-native',
  'moti',
  'node-pg-migrate',
  'reanimated-color-picker',
  'standard-navigation',
  'tinybase',
  'uqr',
];

const common = {
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Expo and Reanimated read their globals while Jest is clearing them away.
  testEnvironmentOptions: { globalsCleanup: 'off' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
  testPathIgnorePatterns: ['/node_modules/', '/build-tests/'],
  transformIgnorePatterns: [`/node_modules/(?!${needsBabel.join('|')})`],
};

// The phone's engine needs fewer transforms than Babel's default, which makes the tests quicker too.
const appCaller = { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' };
const nodeCaller = { name: 'metro', bundler: 'metro', platform: 'web', isServer: true };

module.exports = {
  // The first render on a cold cache transforms all of React Native.
  testTimeout: 120_000,
  // Jest would keep one core free, which is half of a small CI runner.
  maxWorkers: '100%',
  testSequencer: './dev/testing/sequencer.js',
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      // The first pattern that matches is used, so the preset only adds sounds and pictures.
      transform: { '\\.m?[jt]s$': ['babel-jest', { caller: nodeCaller }], ...appPreset.transform },
    },
    {
      ...common,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: appCaller }], ...appPreset.transform },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    },
  ],
};

const { availableParallelism } = require('node:os');

/** These packages publish ES modules or Flow, which Jest can only run through Babel. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'uuid',
];

const baseProject = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const reactNativeProject = { ...baseProject, preset: '@react-native/jest-preset' };

function createScreenProject(platform) {
  return {
    ...reactNativeProject,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx'],
    setupFiles: ['@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screen-setup.ts'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which is half of a 2-core CI machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createScreenProject('ios'),
    createScreenProject('android'),
    {
      ...reactNativeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,scripts,tests/payments}/**/*.test.ts'],
    },
    {
      ...baseProject,
      displayName: 'native-projects',
      testMatch: ['<rootDir>/tests/native-projects/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'real-server',
      testMatch: ['<rootDir>/tests/{contract,sync}/**/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/real-server-setup.ts',
      globalTeardown: '<rootDir>/tests/support/real-server-teardown.ts',
    },
  ],
};

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/(dev/)?dist/'],
};

/** Screens and native adapters run once under each phone's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpProperties.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

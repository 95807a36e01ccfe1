process.env.TZ = 'Europe/Paris';

const UNTRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 120_000,
};

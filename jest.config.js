const PHONE_TESTS = '<rootDir>/test/{screens,adapters}/*.test.{ts,tsx}';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [PHONE_TESTS],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.ts', './test/support/screenSetup.ts'],
  moduleNameMapper: { '\\.otf$': '<rootDir>/assets/splash.png' },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|react-navigation|standard-navigation|redux|immer|streamparser))',
    '/node_modules/(babel-preset-expo|@react-native/babel-preset|react-native-worklets/plugin)/',
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{rules,services,dates,release}/*.test.ts'],
      setupFilesAfterEnv: ['./test/support/setup.ts'],
    },
    phone('android'),
    // The lock has no code of either platform's own, so its long crawl runs once.
    { ...phone('ios'), testMatch: [PHONE_TESTS, '!**/relock.test.tsx'] },
  ],
};

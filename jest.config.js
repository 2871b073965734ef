const phone = (platform, screens) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/adapters/*.test.ts', `<rootDir>/test/screens/${screens}.test.tsx`],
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
    phone('android', '*'),
    // The other screens differ only by Android's Back.
    phone('ios', '{mainJob,lock,gettingBackIn,documents}'),
  ],
};

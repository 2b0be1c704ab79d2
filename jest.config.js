const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const phoneProject = (platform, folder) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${folder}/**/*.test.{ts,tsx}`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
  moduleNameMapper,
});

module.exports = {
  // A cold run compiles the routes inside the first test that renders them.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,contract}/**/*.test.ts'],
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
      moduleNameMapper,
    },
    phoneProject('ios', 'test/native'),
    phoneProject('android', 'test/native/production-entry'),
  ],
};

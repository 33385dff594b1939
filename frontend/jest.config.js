const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/native/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|uuid|cheap-ruler|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };

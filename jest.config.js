const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  '@shopify/flash-list',
  'nativewind',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/no-styles.ts', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/node_modules/@react-native/babel-preset/'],
});

// Rules (.test.ts) are the same on both platforms, so they run once. Components (.test.tsx) run on both.
module.exports = {
  testTimeout: 60_000,
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
};

// These packages publish ES modules or JSX, so Babel has to transform them.
const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@reduxjs',
  '@scure',
  'cheap-ruler',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // With an empty cache, a file's first render also transforms React Native's lazy modules.
  testTimeout: 120_000,
};

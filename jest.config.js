// These packages publish ES modules or untranspiled JSX.
const TRANSFORMED_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  '@reduxjs',
  'cheap-ruler',
  'd3-.*',
  '@exodus',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'immer',
  'internmap',
  'react-redux',
  'standard-navigation',
  'toggle-switch-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['src', 'contract', 'dev', '__tests__'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '/__tests__/corpus/'],
  // The first test of a file that renders the app also compiles React Native.
  testTimeout: 180_000,
  transform: {'\\.mjs$': 'babel-jest'},
  // Jest gives a worker 500 ms to exit, and releasing 1 GB takes about 200 ms.
  workerIdleMemoryLimit: '1GB',
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

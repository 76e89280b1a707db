const {transformIgnorePatterns} = require('../jest.config');

const BABEL_OPTIONS = {
  configFile: false,
  presets: [
    ['@babel/preset-env', {targets: {node: 'current'}}],
    '@babel/preset-typescript',
  ],
};

module.exports = {
  setupFiles: ['<rootDir>/__tests__/support/setup.ts'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  transform: {'\\.[jt]s$': ['babel-jest', BABEL_OPTIONS]},
  transformIgnorePatterns,
};

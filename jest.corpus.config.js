const appConfig = require('./jest.config');

module.exports = {
  ...appConfig,
  roots: ['__tests__/corpus'],
  testPathIgnorePatterns: [],
};

const { nodeProject } = require('../jest.base');

module.exports = {
  ...nodeProject,
  displayName: 'server',
  testMatch: ['<rootDir>/server/**/*.test.ts'],
  globalSetup: '<rootDir>/server/src/testing/global-setup.js',
  globalTeardown: '<rootDir>/server/src/testing/global-teardown.js',
};

const { nodeProject } = require('./jest.base');

module.exports = {
  ...nodeProject,
  testTimeout: 120_000,
  testMatch: ['<rootDir>/src/**/*.interop.test.ts'],
};

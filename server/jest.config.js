const { nodeProject } = require('../jest.base');

module.exports = {
  ...nodeProject,
  displayName: 'server',
  testMatch: ['<rootDir>/server/**/*.test.ts'],
};

const expoPreset = require('jest-expo/jest-preset');

const { esmPackages, moduleNameMapper, nodeProject } = require('./jest.base');

const [expoPackages, ...expoExceptions] = expoPreset.transformIgnorePatterns;

// A test that ends in .tsx runs under both phone presets; one that ends in .ts runs on Node.
const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
  transformIgnorePatterns: [expoPackages.replace('(?!(', `(?!(${esmPackages}|`), ...expoExceptions],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/empty.js',
    ...moduleNameMapper,
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-phone.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,protocol,dev,plugins}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.interop\\.test\\.ts$'],
    },
    '<rootDir>/server/jest.config.js',
    phoneProject('ios'),
    phoneProject('android'),
  ],
};

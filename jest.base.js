/** Packages that ship only as ES modules, which Jest has to transform. */
const esmPackages = ['@exodus', '@noble', 'cookie', 'otpauth', 'pbf', 'qr/', '@shopify'].join('|');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const nodeProject = {
  rootDir: __dirname,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages}))`],
  moduleNameMapper,
};

module.exports = { esmPackages, moduleNameMapper, nodeProject };

const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const layers = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores'],
  ['src/api', 'src/core', 'src/device'],
  ['src/constants', 'src/i18n', 'src/theme'],
  ['protocol'],
];
const zones = [
  ...layers.slice(1).map((target, above) => ({ target, from: layers.slice(0, above + 1).flat() })),
  { target: ['index.ts', 'app', 'src', 'protocol'], from: ['dev', 'server', 'bench', 'e2e'] },
  { target: 'server', from: ['app', 'src', 'dev', 'bench', 'e2e'] },
  {
    target: ['app', 'src/components', 'src/hooks', 'src/stores', 'src/api', 'src/core'],
    from: 'src/device/native',
    message: 'Use the device that the entry point handed in.',
  },
];
const tests = ['**/*.test.*', '**/testing/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', '**/*-env.d.ts']),
  expo,
  {
    // TypeScript checks these already, and each of them parses every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='getRandomBytes']",
          message: 'It falls back to Math.random in development builds. Use getRandomValues.',
        },
        {
          selector: 'Identifier[name=/^(useDeferredValue|useTransition|startTransition)$/]',
          message: 'FlashList changes its state as it renders, and crashes if React starts over.',
        },
      ],
    },
  },
  {
    files: ['{app,src,protocol}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', 'Buffer', 'alert'] },
  },
  {
    files: ['{src/core,protocol}/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@?expo|node:|zustand)' }] },
      ],
    },
  },
  {
    // These run on Node, where Expo does not inline the environment.
    files: ['dev/database.ts', 'playwright.config.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { ...i18next.configs['flat/recommended'], files: ['{app,src}/**/*.tsx'], ignores: tests },
  {
    files: ['**/*.js', ...tests],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PRODUCTION_PATHS = ['./index.js', './app', './src', './modules'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/*.d.ts',
    'android/',
    'dev/public/',
    'dist/',
    'ios/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // moment, axios and i18next document their default export as the API object.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: PRODUCTION_PATHS, from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['*.config.js', '{.ci,benchmarks,dev,e2e,plugins,server,test}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{benchmarks,test}/**/*.js'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);

const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['mobile/**/*.test.js', 'mobile/test/**'];
const PRODUCT_FILES = ['mobile/index.js', 'mobile/src/**'];

// The Expo config declares every browser global, so a forgotten `name` or `status` would pass.
const PHONE_GLOBALS = new Set([
  ...['console', 'fetch', 'queueMicrotask', 'structuredClone', 'performance'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['AbortController', 'AbortSignal', 'Blob', 'FormData', 'TextDecoder', 'TextEncoder'],
  ...['URL', 'URLSearchParams'],
]);
const browserOnlyGlobals = Object.fromEntries(
  Object.keys(globals.browser)
    .filter((name) => !PHONE_GLOBALS.has(name))
    .map((name) => [name, 'off']),
);

module.exports = defineConfig([
  globalIgnores([
    'backend/',
    '.build/',
    '**/.expo/',
    'mobile/ios/',
    'mobile/android/',
    'test-results/',
    '**/*.d.ts',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // No type checker runs, so these rules are what catches a misspelt import or name.
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/no-unresolved': ['error', { commonjs: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // It takes a component read from a context, such as an adapter, for one created in render.
      'react-hooks/static-components': 'off',
    },
  },
  {
    files: ['mobile/index.js', 'mobile/src/**', 'mobile/test/**'],
    languageOptions: { globals: browserOnlyGlobals },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: './mobile',
              from: ['./mobile/dev', './mobile/test', './e2e'],
              message: 'Product code must not import development or test code.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'Import one set, such as @expo/vector-icons/Ionicons, to bundle only it.',
            },
            {
              name: '@expo-google-fonts/plus-jakarta-sans',
              message: 'Import one weight from its own path, to bundle only it.',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'Use the Dialog component.' },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright's fixtures call a function named `use` and require a destructured first argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);

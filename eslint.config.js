const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'src/ must not use the network.';

/** Each layer of src/ and the layers that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: ['domain'],
  services: ['domain'],
  storage: ['domain', 'services'],
  store: ['domain', 'services', 'storage'],
  components: ['domain', 'theme'],
  screens: ['domain', 'theme', 'services', 'store', 'components', 'app/routes.ts'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const restrictedImports = {
  paths: [
    { name: 'date-fns', message: 'Import each function by its path, to keep the bundle small.' },
    { name: '@expo/vector-icons', message: 'Import one icon family by its path.' },
    { name: 'expo/fetch', message: NETWORK_MESSAGE },
    { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-imports': ['error', restrictedImports],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: '__DEV__', message: 'The entry point decides which services the app gets.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          ...restrictedImports,
          patterns: [
            {
              group: ['react*', 'expo*', '@expo/*', '@react-*/*', 'zustand*', '@/*'],
              message: 'src/domain is plain TypeScript with relative imports.',
            },
          ],
        },
      ],
    },
  },
]);

const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const playwrightPlugin = require('eslint-plugin-playwright');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const JEST_FILES = ['**/*.test.{ts,tsx}', 'dev/contract/**/*.ts', 'jest.setup.js'];
const PLAYWRIGHT_FILES = ['e2e/**/*.spec.ts'];

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: ['domain'],
  i18n: ['domain'],
  services: ['domain'],
  store: ['services', 'domain'],
  components: ['theme', 'i18n', 'domain'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  {
    target: ['./src', './index.ts'],
    from: ['./bench', './dev', './e2e', './scripts', './server'],
    message: 'Shipped code must not import development or server code.',
  },
];

/** These packages fail or do nothing in the browser preview, so only an adapter may import them. */
const ADAPTER_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/netinfo',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
];

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = defineConfig([
  globalIgnores([
    '.expo/',
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript reports these errors, and the rules parse every imported package again.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['*.ts', '{bench,dev,e2e/support,scripts,src}/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.tools.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/adapters/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/adapters/native', ...ADAPTER_PACKAGES],
              message: 'Use the adapters that the entry point passes to App.',
            },
          ],
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  { files: ['e2e/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  { files: PLAYWRIGHT_FILES, extends: [playwrightPlugin.configs['flat/recommended']] },
]);

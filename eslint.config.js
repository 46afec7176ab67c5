const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

/** A directory imports only from those after it. */
const LAYERS = [
  'app',
  'components',
  'ui',
  'context',
  'widgets',
  'store',
  'services',
  'formats',
  'locales',
  'domain',
  'assets',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.bench.tsx', 'test/**', 'e2e/**'];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
  })),
  { target: 'ui', from: LAYERS.filter((layer) => !['ui', 'locales', 'assets'].includes(layer)) },
  { target: [...LAYERS.filter((layer) => layer !== 'widgets'), 'dev'], from: 'widgets' },
  { target: 'index.ts', from: TOOLING_DIRECTORIES },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'e2e/output/'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

const js = require('@eslint/js');
const {defineConfig} = require('eslint/config');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Each folder of src/ may import only the ones before it. */
const PURE_LAYERS = [
  'models',
  'constants',
  'services',
  'engine',
  'storage',
  'sync',
  'store',
];
const LAYERS = [
  ...PURE_LAYERS,
  'assets',
  'utils',
  'components',
  'hooks',
  'screens',
  'navigation',
];
const inSrc = folder => `./src/${folder}`;

const forbiddenImports = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: inSrc(layer),
    from: LAYERS.slice(index + 1).map(inSrc),
  })),
  {target: inSrc('components'), from: ['storage', 'sync', 'store'].map(inSrc)},
  {target: inSrc('screens/watch'), from: inSrc('screens/phone')},
  {target: inSrc('screens/phone'), from: inSrc('screens/watch')},
  {target: './src', from: ['./platform', './App.tsx', './WatchApp.tsx']},
  {
    target: ['./src', './platform', './*App.tsx', './index*.js'],
    from: ['./dev', './test'],
  },
  {target: './dev', from: './test'},
];

module.exports = defineConfig(
  {
    ignores: [
      'dist',
      'build',
      'android',
      'ios',
      'coverage',
      'test-results',
      'playwright-report',
    ],
  },
  js.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx', '.js', '.json']}),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {zones: forbiddenImports}],
    },
  },
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['index*.js', 'test/**/*.{js,mjs}'],
    languageOptions: {
      globals: {...globals.browser, ...globals.jest},
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, reactHooks.configs.flat.recommended],
    rules: {'@typescript-eslint/consistent-type-imports': 'error'},
  },
  {files: ['{src,platform,dev}/**/*.{ts,tsx}'], rules: {'no-console': 'error'}},
  {
    files: PURE_LAYERS.map(layer => `src/${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|zustand$)',
              message: 'This layer runs without React.',
            },
          ],
        },
      ],
    },
  },
);

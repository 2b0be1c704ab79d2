const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const LAYERS_TOP_DOWN = [
  'app',
  'src/root',
  'src/screens',
  'src/widgets',
  'src/features',
  'src/shared',
];

const upwardImports = LAYERS_TOP_DOWN.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS_TOP_DOWN.slice(0, index + 1),
  message: 'A layer imports only from the layers below it.',
}));

const typeCheckedRules = Object.assign(
  {},
  ...typescript.configs.recommendedTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            {
              target: ['index.tsx', 'app', 'src'],
              from: ['dev', 'test', 'scripts'],
              message: 'The app knows of no stand-in.',
            },
            {
              target: 'src/shared/domain',
              from: 'src/shared',
              except: ['./domain', './data'],
              message: 'Rules are pure.',
            },
            {
              target: 'src/shared/ui',
              from: ['src/shared/stores', 'src/shared/services', 'src/shared/hooks'],
              message: 'Shared components read no store and no query.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**'],
    // Jest hoists mock factories above the imports, so they can only require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['backend', 'training', '**/dist', '**/.expo', 'frontend/src/api/generated', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
    rules: {
      // tsc checks imported names, and these rules parse every imported package to repeat that check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['frontend/index.ts', 'frontend/src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/*'], message: 'Product code must not import dev/.' }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

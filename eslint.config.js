const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const simpleImportSort = require('eslint-plugin-simple-import-sort')

const { layerRules } = require('./eslint/layer-rules')
const { phoneRuntimeRules } = require('./eslint/phone-runtime-rules')

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**', 'e2e/**']

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'output', '**/.expo', '**/nitrogen/generated']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // TypeScript checks these, and the ESLint versions parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], ignores: TEST_FILES, rules: phoneRuntimeRules },
  ...layerRules.map(layerRule => ({ ...layerRule, ignores: TEST_FILES })),
])

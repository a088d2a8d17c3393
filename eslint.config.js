const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** From the screen down. A layer may import only those after it. */
const LAYERS = [
  ['app'],
  ['src/navigation'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores'],
  ['src/services'],
  ['src/db', 'modules'],
  ['src/domain'],
];
const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: routes, components, stores, services, db and engine, domain.',
}));
const TESTS = ['**/__tests__/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'public/engine', '.cache', '.expo', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{app,src,modules}/**'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', 'node:*'] },
      ],
    },
  },
]);

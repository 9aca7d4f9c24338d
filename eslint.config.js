import expo from 'eslint-config-expo/flat.js';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// Each layer may import those after it, and never one before it.
const LAYERS = [
  ['scripts', 'e2e', 'test'],
  ['App.js', 'index.js'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['utils'],
  ['constants', 'styles', 'assets'],
];
const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers: see docs/architecture.md.',
}));

const TESTS = ['**/*.test.js', 'test/**'];
const NODE = ['scripts/**', 'e2e/**', 'plugins/**', '*.config.js', '*.config.cjs'];

export default [
  { ignores: ['dist/', 'build/', 'ios/', 'android/', '.expo/', 'assets/pack*/'] },
  ...expo,
  {
    plugins: { 'react-native': reactNative },
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-unresolved': ['error', { ignore: ['^places-pack'] }],
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: upwardImports }] },
  },
  {
    files: ['utils/**', 'constants/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react|@expo|node:)',
              message: 'Rules and content stay free of React, Expo and Node.',
            },
          ],
        },
      ],
    },
  },
  { files: NODE, languageOptions: { globals: globals.node }, rules: { 'no-console': 'off' } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
];

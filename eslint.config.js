const expo = require('eslint-config-expo/flat');
const a11y = require('eslint-plugin-react-native-a11y');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Forbids the files that match from importing the given modules. */
function boundary(files, group, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const server = ['@rideshare/server', '**/server/**'];
const oneWay = 'Imports run one way: routes, components, hooks, lib, rules.';

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.data', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    // tsc checks these in the source, and they are most of ESLint's running time.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['src/**', 'packages/rules/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,server/src,packages/rules/src}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { 'react-native-a11y': a11y },
    rules: {
      'react-native-a11y/has-valid-accessibility-descriptors': 'error',
      'react-native-a11y/no-nested-touchables': 'error',
    },
  },
  boundary(['src/app/**'], server, oneWay),
  boundary(['src/components/**'], [...server, '@/app/*'], oneWay),
  boundary(['src/hooks/**'], [...server, '@/app/*', '@/components/*'], oneWay),
  boundary(
    ['src/{lib,constants,locales}/**'],
    [...server, '@/app/*', '@/components/*', '@/hooks/*'],
    oneWay,
  ),
  boundary(
    ['packages/rules/src/**'],
    [...server, '@/*', 'node:*', 'react', 'react-native'],
    'The rules are pure: no I/O, no app, no server.',
  ),
  boundary(
    ['server/src/**'],
    ['@/*', 'react', 'react-native'],
    'The server never imports the app.',
  ),
]);

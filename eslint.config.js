const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const toAppPaths = (...names) => names.map((name) => `./app/${name}`);
const forbidImports = (targets, sources) => ({
  target: toAppPaths(...targets),
  from: toAppPaths(...sources),
});

const screenLayer = ['screens', 'navigators', 'providers'];
const viewLayer = ['components', 'hooks'];
const dataLayer = ['api', 'stores', 'services'];

module.exports = defineConfig([
  { ignores: ['app/api/generated', 'build', 'dev/dist', 'server', 'android', 'ios', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // tsc checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['app/**', 'App.tsx', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./app', './App.tsx', './index.ts'], from: ['./dev', './testing', './e2e'] },
            forbidImports(viewLayer, screenLayer),
            forbidImports(dataLayer, [...screenLayer, ...viewLayer]),
            { target: './app/domain', from: './app', except: ['./domain', './api/generated'] },
            { target: './app/design-system', from: './app', except: ['./design-system'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns/locale', message: 'Import one locale: this module bundles all of them.' },
      ],
    },
  },
  {
    files: ['**/__tests__/**', 'testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);

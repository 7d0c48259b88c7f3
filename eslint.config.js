import reactNative from '@react-native/eslint-config/flat';

const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const folders = (names, message) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message,
});
const ONLY_CONTRACT =
  'The app and the server meet only in @drug-test-ordering/contract.';
const notServer = folders(['server', 'contract'], ONLY_CONTRACT);

export default [
  { ignores: ['**/dist', '.data', 'test-results', 'app/ios', 'app/android'] },
  // The preset parses .js as Flow; everything here is TypeScript or plain modules.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    languageOptions: { ecmaVersion: 'latest' },
    // TypeScript checks names in source; a test fails on its own.
    rules: { 'no-undef': 'off', 'no-void': 'off' },
  },
  {
    ignores: ['app/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  forbid(['app/src/**'], notServer),
  ...LAYERS.slice(1).map((layer, index) =>
    forbid(
      [`app/src/${layer}/**`],
      notServer,
      folders(
        LAYERS.slice(0, index + 1),
        `Imports run downward: ${LAYERS.join(', ')}.`,
      ),
    ),
  ),
  forbid(['server/**'], folders(['app/src', 'contract'], ONLY_CONTRACT)),
  forbid(
    ['contract/**'],
    folders(['app', 'server'], 'The contract stands alone.'),
  ),
];

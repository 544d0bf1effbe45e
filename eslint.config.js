const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each folder may import from the others. */
const LAYERS = {
  app: ['components', 'hooks', 'contexts', 'constants', 'domain'],
  components: ['hooks', 'contexts', 'services', 'constants', 'domain'],
  hooks: ['contexts', 'services', 'constants', 'domain'],
  contexts: ['services', 'constants', 'domain'],
  services: ['domain'],
  constants: ['domain'],
  server: ['domain'],
  domain: [],
};

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: [...Object.keys(LAYERS), 'testing', 'scripts', 'bench']
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

const secondHttpClient = { name: 'axios', message: 'Call the backend through services/backend.' };
const rawText = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use AppText or TextField.',
};
const banImports = (...paths) => ({ 'no-restricted-imports': ['error', { paths }] });
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.scratch', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      ...banImports(secondHttpClient, rawText),
      'no-console': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['components/common/app-text.tsx', 'components/forms/text-field.tsx'],
    rules: banImports(secondHttpClient),
  },
  { files: ['services/backend/client.ts'], rules: banImports(rawText) },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'kysely', 'axios', 'node:*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass `now` in.' }],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'bench/**', 'server/**', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'no-console': 'off' },
  },
  // Playwright's fixtures call a function named `use`, and must destructure their first argument.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);

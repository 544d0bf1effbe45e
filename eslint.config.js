const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each folder may import from the others. */
const LAYERS = {
  app: ['components', 'hooks', 'contexts', 'constants', 'domain'],
  components: ['hooks', 'contexts', 'services', 'constants', 'domain'],
  hooks: ['contexts', 'services', 'constants', 'domain'],
  contexts: ['hooks', 'services', 'constants', 'domain'],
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

/** What Node and Chromium accept, and a phone gets wrong or lacks. */
const NOT_ON_HERMES = [
  {
    selector:
      'CallExpression > MemberExpression.callee > Identifier.property[name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)?String|to(Date|Time)String)$/]',
    message: 'Hermes keeps a stale zone. Use domain/time-zones.ts.',
  },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length>1]',
    message: 'That is local time. Use Date.UTC.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]:not([object.type="CallExpression"][property.name="groupBy"])',
    message: 'Hermes does not have this.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|toArray|take|drop)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
    message: 'Hermes has no iterator helpers. Spread it first.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/]',
    message: 'Hermes does not have this.',
  },
];

/** A browser draws text anywhere. A phone reports an error for any that is outside a `Text`, even one space. */
const NOT_TEXT = ':matches(JSXElement[openingElement.name.name!=/^(AppText|ChartText|Text)$/], JSXFragment)';
const WORDS = ':matches(Literal[value=type(string)], TemplateLiteral)';
const BARE_TEXT = [
  `${NOT_TEXT} > JSXText[value=/\\S|^ +$/]`,
  `${NOT_TEXT} > JSXExpressionContainer > ${WORDS}`,
  `${NOT_TEXT} > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  `${NOT_TEXT} > JSXExpressionContainer > LogicalExpression[operator="&&"] > .left[property.name=/^(length|size)$/]`,
].map((selector) => ({ selector, message: 'On a phone, text outside AppText is an error.' }));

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
    files: ['components/common/elements.tsx', 'components/forms/text-field.tsx'],
    rules: banImports(secondHttpClient),
  },
  { files: ['services/backend/client.ts'], rules: banImports(rawText) },
  {
    files: ['{app,components,contexts,hooks,services,domain}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_HERMES, ...BARE_TEXT] },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo', 'expo-*', 'kysely', 'axios', 'node:*'] },
      ],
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

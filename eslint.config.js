const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = ['navigation', 'screens', 'features', 'components', 'hooks', 'store', 'services'];
const LEAVES = ['utils', 'constants', 'locales'];
const TESTS = ['**/*.test.js', 'test/**'];

const importsOf = (layers) => `^(\\.\\./)+(${layers.join('|')})(/|$)`;
const NO_REACT = { regex: '^react(-dom|-i18next)?$', message: 'Services import no React.' };
const NO_PLATFORM = {
  name: 'react-native',
  importNames: ['Platform'],
  message: 'Only services/device and platform twins ask which platform this is.',
};

const NO_DATABASE = { regex: '/services/db(/|$)', message: 'Only services open transactions.' };
const FEATURES = readdirSync(`${__dirname}/src/features`);
const THROUGH_INDEX = {
  regex: `${importsOf(FEATURES)}.`,
  message: 'Features meet through their index.js.',
};
const EXTRA_PATTERNS = { services: [NO_REACT], features: [NO_DATABASE, THROUGH_INDEX] };

function layerRule(folder, above, { patterns = [], paths = [NO_PLATFORM] } = {}) {
  const upward = { regex: importsOf(above), message: 'Imports go one way: see the architecture.' };
  return {
    files: [`src/${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [upward, ...patterns] }] },
  };
}

const TRAPS = [
  [
    'CallExpression[callee.name=/^(formatTime|formatHour|shownTimes|describeWhen|spokenOccurrence)$/][arguments.length<2]',
    "Pass the clock's is24Hour, or the time reads AM and PM on every phone.",
  ],
  ["CallExpression[callee.property.name='tz']", 'dayjs .tz() is wrong on Hermes: use utils/zones.'],
  ["CallExpression[callee.name='dayjs']", 'Local time goes stale after travel: use dayjs.utc.'],
  [
    'CallExpression[callee.property.name=/^(get|set)(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
    'Local Date getters keep the old zone on Hermes: use utils/zones.',
  ],
  [
    "JSXOpeningElement[name.name='Pressable'] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    'NativeWind drops a function style on phones.',
  ],
  [
    "JSXOpeningElement[name.object.name='Animated'] > JSXAttribute[name.name='className']",
    'NativeWind drops className on Animated views on phones.',
  ],
].map(([selector, message]) => ({ selector, message }));

const SQL = '/\\b(SELECT .+ FROM|INSERT INTO|DELETE FROM|UPDATE \\w+ SET|PRAGMA)\\b/';
const NO_SQL = {
  selector: `Literal[value=${SQL}], TemplateElement[value.raw=${SQL}]`,
  message: 'Only services/db holds SQL.',
};

// Under this pragma NativeWind never sees an element, so its classes would silently do nothing.
const noIdleClasses = {
  create: (context) =>
    context.sourceCode.text.startsWith('/** @jsxImportSource react */')
      ? {
          'JSXAttribute[name.name=/[cC]lassName$/]': (node) =>
            context.report({ node, message: "This file's pragma turns className off." }),
        }
      : {},
};

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', '**/node_modules'] },
  expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], eqeqeq: 'error' } },
  {
    files: ['src/**'],
    ignores: TESTS,
    plugins: { local: { rules: { 'no-idle-classes': noIdleClasses } } },
    rules: {
      'local/no-idle-classes': 'error',
      // The React Compiler skips such a component without a word.
      'react-hooks/todo': 'error',
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-syntax': ['error', ...TRAPS, NO_SQL],
    },
  },
  { files: ['src/services/db/**'], rules: { 'no-restricted-syntax': ['error', ...TRAPS] } },
  ...LAYERS.map((layer, index) =>
    layerRule(layer, ['App', ...LAYERS.slice(0, index)], {
      patterns: EXTRA_PATTERNS[layer] ?? [NO_DATABASE],
    }),
  ),
  layerRule('services/device', LAYERS.slice(0, -1), { patterns: [NO_REACT], paths: [] }),
  ...LEAVES.map((leaf) => layerRule(leaf, LAYERS, { patterns: [NO_REACT] })),
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'e2e/**', 'bench/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  // The benchmarks install their own peers, so a plain install does not have them.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  // Playwright's fixtures take a callback named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);

const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// Top to bottom. A layer imports from its own line and the lines below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['schemas', 'styles', 'translations', 'assets'],
  ['core'],
];
const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*', '@reduxjs/*', 'node:*'];

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const layerPaths = layers => layers.flatMap(layer => [`@/${layer}`, `@/${layer}/*`]);

const layerRules = LAYERS.flatMap((layers, depth) =>
  layers.map(layer =>
    forbidImports(
      [`src/${layer}/**`],
      {
        group: ['@server/*', ...layerPaths(LAYERS.slice(0, depth).flat())],
        message: 'Imports run downwards.',
      },
      { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
      { regex: `^\\.\\./(${LAYERS.flat().join('|')})(/|$)`, message: 'Use the @/ alias.' },
      ...(layer === 'core' ? [{ group: PLATFORM, message: 'core/ is plain TypeScript.' }] : []),
      ...(depth < 4
        ? [{ group: ['@/services/storage/*'], message: 'Recipes are read through the store and its gate.' }]
        : []),
    ),
  ),
);

const MISSING_IN_HERMES = [
  { selector: 'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|Segmenter)$/]' },
  { selector: 'MemberExpression[object.name="RegExp"][property.name="escape"]' },
  { selector: 'Literal[regex.flags=/v/]' },
  { selector: 'Identifier[name="WebAssembly"]' },
  { selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]' },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|some|every|find|flatMap|reduce|forEach|take|drop|toArray)$/]',
  },
].map(rule => ({ ...rule, message: 'Hermes, the engine on phones, lacks this.' }));

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', 'test-results/', 'playwright-report/', 'tests/data/'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript and knip check imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map(rule => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES] },
  },
  ...layerRules,
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'Buffer', 'fetch'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core/ is handed the time.' },
        { object: 'Math', property: 'random', message: 'core/ is handed new ids.' },
      ],
    },
  },
  forbidImports(['server/**'], {
    regex: '^(@/(?!core/)|(\\.\\./)+src/)',
    message: 'The server imports only core/.',
  }),
  { files: ['*.js', 'scripts/**', 'plugins/**', 'tests/**'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  prettier,
]);

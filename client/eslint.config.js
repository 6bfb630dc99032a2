const expo = require('eslint-config-expo/flat');
const folderCycles = require('../scripts/folderCycles.cjs');

const ban = (group, message) => ({ group, message });
const SERVER = ban(['#server/*', '**/server/**'], 'The app never imports the server.');
const NATIVE = ban(
  ['expo-*', '!expo-router', '!expo-status-bar', '@react-native-community/*', '@react-native-async-storage/*'],
  'Native modules stay in platform/, beside their web twins.',
);
const API = ban(['@/api', 'axios', 'socket.io-client'], 'Only a queries.js file calls the server.');
const FEATURES = ban(['@/features/*'], 'Shared code does not know the features.');
const COMPONENTS = ban(['@/components'], 'This layer draws nothing.');
const PATHS = [
  { name: '@expo/vector-icons', message: 'Use Icon from the kit: this import bundles every icon font.' },
  { name: 'lodash', message: 'Import one function, as in lodash/get: this bundles them all.' },
  { name: 'date-fns', message: 'Import one function, as in date-fns/addDays: this bundles them all.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Alert does nothing in a browser. Use confirm or toast.' },
];

const imports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { paths: PATHS, patterns: [SERVER, ...patterns] }] },
});

const HERMES = 'Hermes, the engine on phones, lacks this.';
const MISSING_INTL = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale', 'supportedValuesOf'];
const MISSING_METHODS = ['formatToParts', 'formatRange', 'toSorted', 'groupBy', 'fromAsync', 'toArray'];

const under = (...folders) => folders.map((folder) => `${folder}/**/*.{js,jsx}`);

const LAYERS = ['app', 'features', 'components', 'api', 'store', 'platform', 'config'];
const cycles = folderCycles({ root: __dirname, folders: LAYERS, aliases: { '@/': '.' } });

module.exports = [
  { ignores: ['**/dist/', '**/dist-native/', '**/.expo/', '**/generated/'] },
  ...expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/jsconfig.json` } } },
    rules: {
      // Metro bundles an import of a name that does not exist, and the screen then crashes.
      'import/named': 'error',
      // The web build writes these.
      'import/no-unresolved': ['error', { ignore: ['^@/generated/'] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message: HERMES })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Property[key.name="notation"]', message: HERMES }],
    },
  },
  { files: under(...LAYERS), plugins: { layout: cycles }, rules: { 'layout/no-folder-cycle': 'error' } },
  imports(under('app', 'features'), NATIVE, API),
  imports(['features/**/queries.js', 'features/**/queries/*.js', 'features/**/*Queries.js'], NATIVE),
  imports(under('components'), NATIVE, FEATURES),
  imports(under('api', 'store', 'config'), NATIVE, FEATURES, COMPONENTS),
  imports(under('platform'), FEATURES, COMPONENTS, API),
  imports([...under('test'), '**/*.test.{js,jsx}']),
  { files: ['**/*.config.js', ...under('test')], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['public/sw.js'], languageOptions: { globals: { self: 'readonly', caches: 'readonly' } } },
];

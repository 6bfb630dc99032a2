import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import globals from 'globals';
import folderCycles from './scripts/folderCycles.cjs';

// A server module imports only from the layers below it, and only through their index.js.
const LAYERS = [
  ['insights', 'assistant', 'portal', 'imports', 'exports', 'overview', 'clientMerge', 'settings', 'webhooks'],
  ['reports', 'incomingMail'],
  ['banking', 'supplierInvoices'],
  ['expenses'],
  ['proposals', 'payments'],
  ['eInvoices'],
  ['invoicing'],
  ['books', 'helpdesk', 'chat'],
  ['crm', 'inventory', 'hr'],
  ['accounts'],
  ['workspace'],
  ['notifications'],
];

const CONTROLLERS = './server/src/controllers';

const moduleZones = LAYERS.flatMap((layer, depth) => {
  // The top layer may share its figures and reports, as long as that makes no cycle.
  const faces = LAYERS.slice(depth === 0 ? 0 : depth + 1).flatMap((lower) => lower.map((it) => `./${it}/index.js`));
  return layer.map((module) => ({
    target: `${CONTROLLERS}/${module}`,
    from: CONTROLLERS,
    except: [`./${module}`, ...faces],
    message: 'Import only from a lower module, through its index.js.',
  }));
});

const lowZone = (folder, except) => ({
  target: `./server/src/${folder}`,
  from: './server/src',
  except: [`./${folder}`, './errors.js', ...except],
  message: `${folder}/ imports nothing above it.`,
});

const cycles = folderCycles({
  root: `${import.meta.dirname}/server/src`,
  aliases: { '#server/': '.' },
  lifted: 'controllers',
});

export default [
  { ignores: ['client/**', 'data*/**', '.cache/**', 'test-results/**'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import-x/resolver-next': [importX.createNodeResolver()], 'import-x/ignore': ['node_modules'] },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
      'import-x/no-unresolved': 'error',
      'import-x/named': 'error',
      'import-x/namespace': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...moduleZones,
            lowZone('config', []),
            lowZone('db', ['./config', './workers']),
            lowZone('formats', ['./config']),
            { target: './server', from: './client' },
            { target: './domain', from: ['./server', './client'] },
          ],
        },
      ],
    },
  },
  { files: ['server/src/**'], plugins: { layout: cycles }, rules: { 'layout/no-folder-cycle': 'error' } },
  {
    files: ['server/src/{pipeline,middlewares,db}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'AssignmentExpression[left.type="MemberExpression"] > :function',
          message: 'V8 takes this function for long-lived, and keeps the whole call in memory. Put it in a literal.',
        },
      ],
    },
  },
  { files: ['domain/**'], rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] } },
  { ignores: ['domain/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['domain/**'],
    ignores: ['domain/test/**'],
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take the time as an argument.' },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Take the time as an argument.',
        },
        {
          selector: 'MemberExpression[property.name=/^(formatToParts|RelativeTimeFormat|PluralRules|toSorted)$/]',
          message: 'The phone’s JavaScript engine lacks this.',
        },
      ],
    },
  },
];

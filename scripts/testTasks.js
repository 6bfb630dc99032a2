import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CLIENT, ROOT } from './steps.js';

const SUPPORT_IMPORT = /from '(\.[^']*\.js)'/g;
// The long files start first, so that none is left running alone at the end.
const LONG = /assistantRoles|access\.test|badInput|Chaos|operations/;
const FILES_PER_PROCESS = 8;

const testsIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`);

// Whether a file asks which database to use, itself or through any helper of the tests.
function usesDatabase(file) {
  const reached = new Set([file]);
  for (const name of reached) {
    const source = readFileSync(path.join(ROOT, name), 'utf8');
    if (source.includes('TEST_DATABASE_URL')) return true;
    for (const [, relative] of source.matchAll(SUPPORT_IMPORT)) {
      const imported = path.posix.join(name, '..', relative);
      if (imported.startsWith('server/test/')) reached.add(imported);
    }
  }
  return false;
}

const nodeTest = (stage, files) => ({
  stage,
  title: files.map((file) => path.basename(file, '.test.js')).join(' '),
  command: `node --test-reporter=spec scripts/testTogether.js ${files.join(' ')}`,
  minutes: 10,
  counts: { passed: /^ℹ pass (\d+)/m, failed: /^ℹ fail (\d+)/m },
});

function inGroups(files) {
  const count = Math.ceil(files.length / FILES_PER_PROCESS);
  return Array.from({ length: count }, (_, group) => files.filter((_file, at) => at % count === group));
}

// All that `npm test` does, in the order of starting. A task without `counts` counts as one test.
export function testTasks({ cores, cacheLint, names }) {
  const isNamed = (stage, file) => names.length === 0 || names.some((name) => name === stage || file?.includes(name));
  const workers = Math.ceil(cores / 2);
  const cache = cacheLint ? '--cache --cache-strategy content --cache-location node_modules/.cache/eslint/' : '';
  const eslint = `npx eslint --max-warnings 0 ${cache} .`;
  const serverTests = testsIn('server/test');
  const stages = Object.entries({
    sqlite: [...testsIn('domain/test'), ...serverTests],
    postgres: serverTests.filter(usesDatabase),
  }).map(([stage, files]) => [stage, files.filter((file) => isNamed(stage, file))]);
  const nodeTests = (groupsOf) => stages.flatMap(([stage, files]) => groupsOf(files).map((it) => nodeTest(stage, it)));
  const tools = [
    {
      stage: 'browser',
      title: 'the web app in Chromium',
      command: `npx playwright test -c e2e --workers=${workers}`,
      cores: workers,
      counts: { passed: /^ {2}(\d+) passed/m, failed: /^ {2}(\d+) failed/m },
    },
    { stage: 'lint', title: 'the server, the rules and the tests', command: eslint },
    { stage: 'lint', title: 'the app', command: eslint, cwd: CLIENT },
    { stage: 'lint', title: 'formatting', command: 'npx prettier --check --cache --log-level warn .' },
    {
      stage: 'app',
      title: 'iOS and Android',
      command: `npx jest --maxWorkers=${workers}`,
      cwd: CLIENT,
      cores: workers,
      counts: { passed: /^Tests:.* (\d+) passed/m, failed: /^Tests:.* (\d+) failed/m },
    },
  ];
  return [
    ...tools.filter(({ stage }) => isNamed(stage)),
    ...nodeTests((files) => files.filter((file) => LONG.test(file)).map((file) => [file])),
    ...nodeTests((files) => inGroups(files.filter((file) => !LONG.test(file)))),
  ];
}

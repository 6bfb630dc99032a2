import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ON_POSTGRES } from '../server/test/onPostgres.js';
import { CLIENT, ROOT } from './steps.js';

const STAGES = ['lint', 'sqlite', 'postgres', 'app', 'browser', 'bundles', 'faults'];
const SUPPORT_IMPORT = /from '(\.[^']*\.js)'/g;
// The long files start first, so that none is left running alone at the end.
const LONG = /assistantRoles|badInput|operations/;
const FILES_PER_PROCESS = 22;
const NODE_COUNTS = { passed: /^ℹ pass (\d+)/m, failed: /^ℹ fail (\d+)/m };

const nameOf = (file) => path.basename(file, '.test.js');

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
  title: files.map(nameOf).join(' '),
  command: `node --test-reporter=spec scripts/testTogether.js ${files.join(' ')}`,
  minutes: 10,
  counts: { ...NODE_COUNTS, loadings: files.length },
});

function inGroups(files) {
  const count = Math.ceil(files.length / FILES_PER_PROCESS);
  return Array.from({ length: count }, (_, group) => files.filter((_file, at) => at % count === group));
}

const browser = (workers) => ({
  stage: 'browser',
  title: 'the web app in Chromium',
  command: `npx playwright test -c e2e --workers=${workers}`,
  cores: workers,
  counts: { passed: /^ {2}(\d+) passed/m, failed: /^ {2}(\d+) failed/m },
});

// One worker for each platform: two that start together both put every file through Babel.
const app = (platform) => ({
  stage: 'app',
  title: platform,
  command: `npx jest --selectProjects ${platform} --maxWorkers=1 --workerIdleMemoryLimit=1.5GB`,
  cwd: CLIENT,
  counts: { passed: /^Tests:.* (\d+) passed/m, failed: /^Tests:.* (\d+) failed/m },
});

const BUNDLES = {
  stage: 'bundles',
  title: 'iOS and Android',
  command: 'npm run export:native -- --max-workers 1',
  cwd: CLIENT,
};

const faults = (cores) => ({
  stage: 'faults',
  title: 'the short run',
  command: 'node faults/run.js --short',
  cores,
  counts: NODE_COUNTS,
});

function lint(isCached) {
  const cache = isCached ? '--cache --cache-strategy content --cache-location node_modules/.cache/eslint/' : '';
  const eslint = `npx eslint --max-warnings 0 ${cache} .`;
  return [
    { stage: 'lint', title: 'the app', command: eslint, cwd: CLIENT },
    { stage: 'lint', title: 'formatting', command: 'npx prettier --check --cache --log-level warn .' },
    { stage: 'lint', title: 'the server, the rules and the tests', command: eslint },
  ];
}

// All that `npm test` does, in the order of starting: the longest first, and the shortest last to fill the gaps.
export function testTasks({ cores, names, all }) {
  const isWanted = (stage) => names.length === 0 || names.includes(stage);
  const wanted = (...tasks) => tasks.filter(({ stage }) => isWanted(stage));
  const half = Math.ceil(cores / 2);
  const extras = [faults(half), BUNDLES].filter(({ stage }) => (all && isWanted(stage)) || names.includes(stage));

  const fileNames = names.filter((name) => !STAGES.includes(name));
  const isNamed = (file) => fileNames.some((name) => file.includes(name));
  const isRepeated = (file) => all || ON_POSTGRES.includes(nameOf(file));
  const serverTests = testsIn('server/test');
  const lost = ON_POSTGRES.filter((name) => !serverTests.map(nameOf).includes(name));
  if (lost.length > 0) throw new Error(`server/test/onPostgres.js names files that are gone: ${lost.join(', ')}`);
  const stages = Object.entries({
    postgres: serverTests
      .filter(usesDatabase)
      .filter((file) => isNamed(file) || (isWanted('postgres') && isRepeated(file))),
    sqlite: [...testsIn('domain/test'), ...serverTests].filter((file) => isNamed(file) || isWanted('sqlite')),
  });
  const nodeTests = (groupsOf) => stages.flatMap(([stage, files]) => groupsOf(files).map((it) => nodeTest(stage, it)));

  return [
    ...wanted(browser(half)),
    ...extras,
    ...wanted(app('ios')),
    ...nodeTests((files) => files.filter((file) => LONG.test(file)).map((file) => [file])),
    ...wanted(app('android')),
    ...nodeTests((files) => inGroups(files.filter((file) => !LONG.test(file)))),
    ...wanted(...lint(!all)),
  ];
}

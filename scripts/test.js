// npm test [-- --all] [stage or part of a test file's name …]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromiumForTests } from './chromium.js';
import { findPostgres, startPostgres } from './postgres.js';
import { runSideBySide } from './sideBySide.js';
import { buildWebApp, installClient, installServer, main, run } from './steps.js';
import { makeTestFolder } from './testFolder.js';
import { printOutcome, startSummary } from './testReport.js';
import { testTasks } from './testTasks.js';

await main(async () => {
  const { values, positionals: names } = parseArgs({ options: { all: { type: 'boolean' } }, allowPositionals: true });
  const cores = availableParallelism();
  const programs = findPostgres();
  let tasks = testTasks({ cores, names, all: values.all });
  if (tasks.length === 0) throw new Error(`No stage or test file is called ${names.join(' or ')}.`);
  const has = (stage) => tasks.some((task) => task.stage === stage);

  const skipped = [];
  function skip(stage, why) {
    if (!has(stage)) return;
    if (values.all) throw new Error(`Cannot run the ${stage} tests: ${why}.`);
    skipped.push(`Skipped the ${stage} tests: ${why}.`);
    tasks = tasks.filter((task) => task.stage !== stage);
  }
  if (!programs) skip('postgres', 'its server programs were not found');
  if (!chromiumForTests) skip('browser', 'Chromium was not found on PATH or in CHROMIUM_PATH');

  installServer();
  if (['lint', 'app', 'bundles'].some(has)) installClient();
  if (has('browser')) buildWebApp();

  const folder = makeTestFolder();
  const postgres = has('postgres') ? await startPostgres(programs, { durable: false, within: folder.path }) : null;
  process.once('SIGINT', () => process.exit(130));
  process.once('exit', () => {
    postgres?.remove();
    folder.remove();
  });
  const env = {
    sqlite: { TMPDIR: folder.path, TEST_DATABASE_URL: '' },
    postgres: { TMPDIR: folder.path, TEST_DATABASE_URL: postgres?.url, TEST_DATABASE_TEMPLATE: 'migrated' },
    browser: { TMPDIR: folder.path },
    bundles: { EXPO_OFFLINE: '1' },
  };
  const summaryOf = startSummary();
  if (postgres) run('Migrating a database to copy', 'node server/test/support/makeTemplate.js', { env: env.postgres });
  tasks = tasks.map((task) => ({ ...task, env: env[task.stage] }));
  const outcomes = await runSideBySide(tasks, cores, printOutcome);
  console.log(summaryOf(outcomes, skipped));
  if (outcomes.some(({ failed }) => failed)) process.exitCode = 1;
});

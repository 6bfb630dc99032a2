// npm test [-- --all] [stage or part of a test file's name …]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { findPostgres, onPath, startPostgres } from './postgres.js';
import { runSideBySide } from './sideBySide.js';
import { buildWebApp, installClient, installServer, main, run } from './steps.js';
import { testTasks } from './testTasks.js';

await main(async () => {
  const { values, positionals: names } = parseArgs({ options: { all: { type: 'boolean' } }, allowPositionals: true });
  const cores = availableParallelism();
  const programs = findPostgres();
  const chromium = process.env.CHROMIUM_PATH || onPath('chromium', 'chromium-browser', 'google-chrome');
  let tasks = testTasks({ cores, cacheLint: !values.all, names });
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
  if (!chromium) skip('browser', 'Chromium was not found on PATH or in CHROMIUM_PATH');

  installServer();
  if (has('lint') || has('app')) installClient();
  if (has('browser')) buildWebApp();

  const postgres = has('postgres') ? await startPostgres(programs, { durable: false }) : null;
  const env = {
    sqlite: { TEST_DATABASE_URL: '' },
    postgres: { TEST_DATABASE_URL: postgres?.url, TEST_DATABASE_TEMPLATE: 'migrated' },
    browser: { CHROMIUM_PATH: chromium },
  };
  try {
    if (postgres)
      run('Migrating a database to copy', 'node server/test/support/makeTemplate.js', { env: env.postgres });
    const { passed, failed, broken } = await runSideBySide(
      tasks.map((task) => ({ ...task, env: env[task.stage] })),
      cores,
    );
    const failures = broken.map((title) => `Failed: ${title}`);
    console.log(['', ...skipped, ...failures, `${passed} passed, ${failed} failed`].join('\n'));
    if (failed > 0) process.exitCode = 1;
  } finally {
    postgres?.remove();
  }
});

import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { findPostgres, onPath, startPostgres } from './postgres.js';
import { buildWebApp, CLIENT, installClient, installServer, main, ROOT, run } from './steps.js';

const skipped = [];

function skip(what, why) {
  if (process.argv.includes('--all')) throw new Error(`Cannot run ${what}: ${why}.`);
  skipped.push(`Skipped ${what}: ${why}.`);
}

const testsIn = (folder) =>
  readdirSync(`${ROOT}/${folder}`, { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`)
    .join(' ');

const nodeTests = (...folders) =>
  `node --test --test-reporter=spec --test-concurrency=${availableParallelism()} --test-timeout=600000 ${folders.map(testsIn).join(' ')}`;

async function testOnPostgres(programs) {
  const postgres = await startPostgres(programs, { durable: false });
  try {
    run('API tests on PostgreSQL', nodeTests('server/test'), { env: { TEST_DATABASE_URL: postgres.url } });
  } finally {
    postgres.remove();
  }
}

await main(async () => {
  const [postgres, chromium] = [
    findPostgres(),
    process.env.CHROMIUM_PATH || onPath('chromium', 'chromium-browser', 'google-chrome'),
  ];
  if (!postgres) skip('the API tests on PostgreSQL', 'its server programs were not found');
  if (!chromium) skip('the browser tests', 'Chromium was not found on PATH or in CHROMIUM_PATH');
  installServer();
  installClient();

  run('Lint of the server, the rules and the tests', 'npx eslint --max-warnings 0 .');
  run('Lint of the app', 'npx eslint --max-warnings 0 .', { cwd: CLIENT });
  run('Formatting', 'npx prettier --check --log-level warn .');
  run('Domain and API tests on SQLite', nodeTests('domain/test', 'server/test'), { env: { TEST_DATABASE_URL: '' } });
  if (postgres) await testOnPostgres(postgres);
  run('App tests for iOS and Android', 'npm test', { cwd: CLIENT });
  if (chromium) {
    buildWebApp();
    run('Browser tests', 'npx playwright test -c e2e', { env: { CHROMIUM_PATH: chromium } });
  }
  console.log(['\nEverything that ran passed.', ...skipped].join('\n'));
});

// Runs several test files in one process, as loading the server costs more than most files' tests.
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

// A file loads when the tests before it are done, so the clocks of its servers start when its own tests do.
// A test holds the queue meanwhile: were it empty, the closing hooks of all files would run.
for (const file of process.argv.slice(2)) {
  let begin;
  const loading = new Promise((resolve) => (begin = resolve)).then(() => import(pathToFileURL(file)));
  // A name pattern may skip the test, and the file must load all the same.
  test(`${file} loads`, () => (begin(), loading)).then(begin);
  await loading.catch(() => (process.exitCode = 1));
}

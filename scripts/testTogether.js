// Runs several test files in one process, as loading the server costs more than most files' tests.
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

async function load(files) {
  for (const file of files) await import(pathToFileURL(file));
}

// Holds the first place in the queue, or a file's closing hooks would run while the next is still loading.
const loading = load(process.argv.slice(2));
test('the files load', () => loading);

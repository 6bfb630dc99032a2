// Retakes the docs' pictures from a fresh demo: all of them, or those that are named.
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/steps.js';
import { buildDemo } from '../../server/demo/build.js';
import { PASSWORD } from '../support/accounts.js';
import { preview } from '../support/preview.js';
import { PICTURES, WIDE } from './pictures.js';

const WINDOW = { viewport: { width: 1440, height: 860 } };

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PICTURES);
const unknown = names.filter((name) => !PICTURES[name]);
if (unknown.length > 0) throw new Error(`Not in pictures.js: ${unknown.join(', ')}`);

async function takeAll({ owner, api, pageOf, shot }) {
  for (const name of names) {
    const page = await pageOf(owner, WIDE.includes(name) ? WINDOW : {});
    const path = join(ROOT, 'docs/images', name);
    const input = await PICTURES[name](page, api);
    await page.waitForLoadState('networkidle');
    if (Buffer.isBuffer(input)) execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '80', '-', path], { input });
    else await shot(`${path}.png`, page);
    await page.context().close();
    console.log(name);
  }
}

const DATA_DIR = await mkdtemp(join(tmpdir(), 'suite-pictures-'));
try {
  const signIns = await buildDemo({ DATA_DIR, LOG_LEVEL: 'error' }, { password: PASSWORD });
  const { email } = signIns.find(({ role }) => role === 'Owner');
  await preview(takeAll, { env: { DATA_DIR }, credentials: { email, password: PASSWORD } });
} finally {
  await rm(DATA_DIR, { recursive: true, force: true });
}

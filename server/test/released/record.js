// Run at a release, once on each database: node server/test/released/record.js FOLDER
// It enters a small firm through the API, and keeps the database, the files and what the API answered.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { startPayingServer } from '../support/payments.js';
import { enterFirm } from './firm.js';

const LISTS =
  `/clients /items /warehouses /documents /payments /bank-accounts /bank-transfers /tickets /employees /roles
  /inquiries /tax-rates /imports /recurring-invoices`.split(/\s+/);
const REPORTS = ['revenue', 'expenses', 'collected', 'tax'];

async function answersOf(owner) {
  const documents = (await owner.get('/documents?limit=200')).items.map(({ id }) => `/documents/${id}`);
  const clients = (await owner.get('/clients')).items.map(({ id }) => `/clients/${id}`);
  const reports = REPORTS.map((name) => `/reports/${name}?from=2026-01-01&to=2026-12-31`);
  const paths = [...LISTS, ...documents, ...clients, ...reports, '/dashboard', '/workspace'];
  return Object.fromEntries(await Promise.all(paths.map(async (it) => [it, await owner.get(it)])));
}

async function databaseOf({ settings, db }) {
  if (settings.DATABASE_URL) return execFileSync('pg_dump', ['--inserts', '--no-owner', settings.DATABASE_URL]);
  const copy = path.join(settings.DATA_DIR, 'copy');
  await sql`vacuum into ${copy}`.execute(db);
  return fs.readFileSync(copy);
}

test('record a firm', async () => {
  const now = '2026-12-15T10:00:00Z';
  const paying = await startPayingServer({ now, env: { APP_SECRET: '' } });
  const { owner, ...kept } = await enterFirm(paying);
  const read = (name) => fs.readFileSync(path.join(paying.server.settings.DATA_DIR, name), 'base64');
  const uploads = fs.readdirSync(path.join(paying.server.settings.DATA_DIR, 'uploads', owner.workspace.id));
  const names = ['secret.key', ...uploads.map((id) => `uploads/${owner.workspace.id}/${id}`)];
  const recording = {
    now,
    ...kept,
    owner: { email: owner.email, password: owner.password, session: owner.session },
    answers: await answersOf(owner),
    files: Object.fromEntries(names.map((name) => [name, read(name)])),
    database: (await databaseOf(paying.server)).toString('base64'),
  };
  const engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite';
  fs.mkdirSync(process.argv[2], { recursive: true });
  fs.writeFileSync(path.join(process.argv[2], `${engine}.json.gz`), gzipSync(JSON.stringify(recording), { level: 9 }));
});

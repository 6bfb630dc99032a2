import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { verify } from '#server/verify/verify.js';
import { callerAt, signedIn } from './support/caller.js';
import { scratchDatabase } from './support/databases.js';
import { linkFor, standingOf, startPayingServer } from './support/payments.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { scratchFolder } from './support/process.js';
import { visit } from './support/proposals.js';
import { addIssued, line } from './support/records.js';
import { asReleased } from './support/upgrades.js';

const RELEASE = path.join(import.meta.dirname, 'released/1');
const MIGRATIONS = path.join(import.meta.dirname, '../src/db/migrations');

test('a released migration never changes', () => {
  const digests = JSON.parse(fs.readFileSync(path.join(RELEASE, 'migrations.json')));
  const digestOf = (name) =>
    createHash('sha256')
      .update(fs.readFileSync(path.join(MIGRATIONS, name), 'utf8').replaceAll('\r\n', '\n'))
      .digest('hex');
  const last = Object.keys(digests).at(-1);
  const released = fs.readdirSync(MIGRATIONS).filter((name) => name <= last);
  assert.deepEqual(Object.fromEntries(released.map((name) => [name, digestOf(name)])), digests);
});

async function layOut(recording, { DATA_DIR, DATABASE_URL }) {
  for (const [name, content] of Object.entries(recording.files)) {
    fs.mkdirSync(path.dirname(path.join(DATA_DIR, name)), { recursive: true });
    fs.writeFileSync(path.join(DATA_DIR, name), content, 'base64');
  }
  const database = Buffer.from(recording.database, 'base64');
  if (!DATABASE_URL) return fs.writeFileSync(sqliteFileIn(DATA_DIR), database);
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  // Lines that start with a backslash are for psql alone.
  await client.query(database.toString().replace(/^\\.*$/gm, '')).finally(() => client.end());
}

// What the release got wrong, and the upgrade puts right.
function corrected(key, value) {
  // These days ran to a write-off, which is no payment.
  if (key === 'usualDaysToPay' && value === 36) return 0;
  return value?.status === 'void' && 'balance' in value ? { ...value, balance: 0 } : value;
}

const engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite';
const recording = JSON.parse(gunzipSync(fs.readFileSync(path.join(RELEASE, `${engine}.json.gz`))), corrected);
const database = await scratchDatabase();
const env = { DATA_DIR: await scratchFolder(), ...database.env };
await layOut(recording, env);
const { server, stripe, paypal } = await startPayingServer({ env, now: recording.now });
// Only once the server has stopped, which it cannot do cleanly without its database.
after(database.drop);

describe('the data of release 1', async () => {
  const owner = await signedIn(server.url, recording.owner);
  owner.workspace = await owner.get('/workspace');

  test('verifies, and answers as it did', async () => {
    assert.deepEqual(await verify(server.app.services.database), []);
    for (const [call, then] of Object.entries(recording.answers)) {
      assert.deepEqual(asReleased(await owner.get(call), then), then, call);
    }
  });

  test('prints the same amounts', { skip: NO_PDF_READER }, async () => {
    for (const [id, then] of Object.entries(recording.printouts)) {
      const now = textOf(await owner.get(`/documents/${id}/pdf`));
      const lastOnLine = then.match(/€[\d,.]+ *$/gm).map((it) => it.trim());
      const isVoid = recording.answers[`/documents/${id}`].status === 'void';
      for (const amount of isVoid ? lastOnLine.slice(0, 3) : lastOnLine) assert.ok(now.includes(amount), amount + now);
    }
  });

  test('keeps its sessions, people, files and links', async () => {
    const { refreshToken } = recording.owner.session;
    await callerAt(server.url, await server.stranger.post('/auth/refresh', { refreshToken })).get('/dashboard');
    const [staff, client] = [
      await signedIn(owner.url, recording.staff),
      await signedIn(owner.url, recording.portalUser),
    ];
    await staff.get(`/documents/${recording.unpaidId}`);
    await staff.refused(403, 'GET', '/employees');
    assert.ok((await client.get('/portal/invoices')).items.some(({ id }) => id === recording.unpaidId));
    const { url, text } = recording.attachment;
    assert.equal(String(await owner.get(url.replace(/^.*\/api/, ''))), text);
    assert.match((await visit(server.url + recording.sharedPage.path)).text, new RegExp(recording.sharedPage.number));
  });

  test('lets an old session found a second workspace, and come back', async () => {
    const session = await server.stranger.post('/auth/refresh', recording.owner.session);
    const old = callerAt(server.url, session);
    await old.post('/workspaces', { name: 'Second', currency: 'EUR', defaultLanguage: 'en' });
    await old.refused(404, 'GET', `/documents/${recording.unpaidId}`);
    assert.equal((await old.post('/me/workspace', { id: owner.workspace.id })).id, session.user.id);
    await old.get(`/documents/${recording.unpaidId}`);
  });

  test('goes on numbering, and takes money with its stored keys', async () => {
    for (const [provider, number] of [
      [stripe, 'INV-0008'],
      [paypal, 'INV-0009'],
    ]) {
      const invoice = await addIssued(owner, [line(1, 4250, 19)]);
      assert.equal(invoice.number, number);
      provider.pay(await linkFor(owner, invoice, provider.name));
      await provider.deliverAll(owner);
      assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
    }
    assert.deepEqual(await verify(server.app.services.database), []);
  });
});

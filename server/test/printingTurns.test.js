import assert from 'node:assert/strict';
import { test } from 'node:test';
import { takingTurns } from '#server/workers/turns.js';
import { filesOfZip } from './support/files.js';
import { addDraft, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const linesOf = (count, description) => Array(count).fill(line(1, 100, 0, { description }));
const FULL_OF_BREAKS = `a${'\n'.repeat(1998)}z`;

test('a workspace’s tasks wait for each other and for nobody else’s, and an abandoned one never starts', async () => {
  const [inTurn, started, leaving] = [takingTurns(), [], new AbortController()];
  const ctxOf = (id, signal) => ({ workspace: { id }, request: { abandoned: () => signal } });
  let finish;
  const first = inTurn(ctxOf('a'), () => new Promise((resolve) => (finish = resolve)));
  const abandoned = inTurn(ctxOf('a', leaving.signal), () => started.push('abandoned'));
  const third = inTurn(ctxOf('a'), () => started.push('third'));
  await inTurn(ctxOf('b'), () => started.push('other firm'));
  leaving.abort();
  finish();
  await Promise.all([first, assert.rejects(abandoned, { name: 'AbortError' }), third]);
  assert.deepEqual(started, ['other firm', 'third']);
});

test('a short PDF overtakes another firm’s long ones, which stop when they are abandoned', async () => {
  const [heavy, light, leaving] = [await server.newOwner(), await server.newOwner(), new AbortController()];
  const [long, short] = [
    await addDraft(heavy, linesOf(1000, 'word '.repeat(400))),
    await addIssued(light, [line(1, 100)]),
  ];
  const headers = { Authorization: `Bearer ${heavy.session.accessToken}` };
  const waiting = Array.from({ length: 5 }, () =>
    fetch(`${server.url}/api/documents/${long.id}/pdf`, { headers, signal: leaving.signal }).catch(({ name }) => name),
  );
  await light.get(`/documents/${short.id}/pdf`);
  leaving.abort();
  assert.deepEqual(await Promise.all(waiting), Array(5).fill('AbortError'));
  await heavy.get(`/documents/${(await addDraft(heavy, linesOf(20, 'word '.repeat(400)))).id}/pdf`);
});

test('what cannot be printed is not issued', async () => {
  const owner = await server.newOwner();
  const { id } = await addDraft(owner, linesOf(11, FULL_OF_BREAKS));
  assert.equal((await owner.refused(413, 'GET', `/documents/${id}/pdf`)).code, 'tooLong');
  assert.equal((await owner.refused(413, 'POST', `/documents/${id}/send`)).code, 'tooLong');
  await owner.get(`/documents/${(await addIssued(owner, linesOf(9, FULL_OF_BREAKS))).id}/pdf`);
});

test('an unprintable invoice that is already issued does not cut the accountant’s ZIP short', async () => {
  const owner = await server.newOwner();
  const [bad, good] = [await addIssued(owner, linesOf(11, 'a')), await addIssued(owner, [line(1, 100)])];
  await server.app.services.database.transaction(owner.workspace.id, (db) =>
    db.updateTable('documentLines').set({ description: FULL_OF_BREAKS }).where('documentId', '=', bad.id).execute(),
  );
  const zip = filesOfZip(await owner.get(`/exports/period.zip?from=${bad.issueDate}&to=${good.issueDate}`));
  const names = Object.keys(zip).map((name) => name.split('/').at(-1));
  assert.deepEqual(names.slice(-2), ['INV-0001.missing.txt', 'INV-0002.pdf']);
});

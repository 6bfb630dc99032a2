import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { importFile } from './support/imports.js';
import { startMailServer } from './support/mailServer.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const inbox = await startMailServer();
const server = await startServer({ env: { SMTP_URL: inbox.url }, now: '2027-04-15T12:00:00Z' });
const fileOf = (...rows) => ['Date,Total,Invoice,Client,Email', ...rows.map((it) => `2027-03-01,10,${it}`)];
const balancesOf = async (owner) => (await owner.get('/clients')).items.map(({ name, balance }) => [name, balance]);

test('a client is found by company, by email address, and with or without a legal form', async () => {
  const owner = await server.newOwner();
  await addClient(owner, { name: 'Ada Sample', company: 'Sample Works', email: 'ada@example.com' });
  await addClient(owner, { name: 'Harbour Tools GmbH' });
  const file = fileOf(
    '1,Sample Works',
    '2,ADA@example.com',
    '3,A. Sample,ada@example.com',
    '4,Sample Works Ltd.',
    '5,Harbour Tools',
    '6,Harbour Tools Ltd',
    '7,Newcomer',
    '8,Newcomer Limited',
  );
  const { newClients, notices } = await importFile(owner, 'invoices', file);
  assert.deepEqual([newClients, notices[0].message], [2, '“Sample Works” is taken to be “Ada Sample”.']);
  assert.deepEqual(await balancesOf(owner), [
    ['Ada Sample', 4000],
    ['Harbour Tools GmbH', 1000],
    ['Harbour Tools Ltd', 1000],
    ['Newcomer', 2000],
  ]);
  const again = await importFile(owner, 'invoices', file);
  assert.deepEqual([again.skipped, again.errors], [8, []]);
});

test('a company that several clients work for is not guessed', async () => {
  const owner = await server.newOwner();
  for (const name of ['Ada', 'Bo']) await addClient(owner, { name, company: 'Sample Works' });
  assert.match((await importFile(owner, 'invoices', fileOf('1,Sample Works'))).errors[0].message, /^Several clients/);
});

test('another client’s number is a bad row, while a renamed client’s invoice is already here', async () => {
  const owner = await server.newOwner();
  const { id } = await addClient(owner, { name: 'Ada' });
  await importFile(owner, 'invoices', fileOf('1,Ada'));
  await owner.patch(`/clients/${id}`, { name: 'Renamed' });
  const { skips, errors } = await importFile(owner, 'invoices', fileOf('1,Ada', '1,Bo'));
  assert.deepEqual(
    [skips, errors],
    [[{ row: 2, message: '“1” is already here.' }], [{ row: 3, message: 'Another invoice has the number 1.' }]],
  );
});

test('reminders go out for imported invoices only when asked for', async () => {
  const owner = await server.newOwner();
  await owner.patch('/reminder-settings', { enabled: true, steps: [3] });
  const unasked = await importFile(owner, 'invoices', fileOf('1,Ada,quiet@example.com'));
  await importFile(owner, 'invoices', fileOf('2,Bo,reminded@example.com'), { remind: true });
  await server.runJob('reminders');
  await server.runJob('outbox');
  assert.deepEqual([inbox.to('quiet@example.com').length, inbox.to('reminded@example.com').length], [0, 1]);
  await owner.post(`/imports/${unasked.id}/undo`);
});

test('a file is stored in the encoding that its user chooses, and not before', async () => {
  const owner = await server.newOwner();
  const file = iconv.encode('Name\r\nŁukasz', 'cp1250');
  const { created, questions } = await importFile(owner, 'clients', file);
  assert.deepEqual([created, questions[0].name], [0, 'encoding']);
  assert.equal((await importFile(owner, 'clients', file, { encoding: 'Windows-1250' })).encoding, 'Windows-1250');
  assert.deepEqual(await balancesOf(owner), [['Łukasz', 0]]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { OWN_MOVES } from '#server/controllers/clientMerge/repoint.js';
import { foreignKeysOf } from '#server/db/foreignKeys.js';
import { verify } from '#server/verify/verify.js';
import { fileForm, newPortalUser, newStaff } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient, addDraft, addIssued, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ env: { SMTP_URL: (await startMailServer()).url } });
const { database } = server.app.services;

const UNIQUE_COLUMNS = {
  sqlite: sql`select t.name || '.' || c.name as name from sqlite_schema t, pragma_index_list(t.name) i,
    pragma_index_info(i.name) c where t.type = 'table' and i."unique"`,
  postgres: sql`select t.relname || '.' || a.attname as name from pg_index i join pg_class t on t.oid = i.indrelid
    join pg_attribute a on a.attrelid = t.oid and a.attnum = any(i.indkey) where i.indisunique`,
};

const merge = (caller, client, duplicate) => caller.post(`/clients/${client.id}/merge`, { duplicateId: duplicate.id });
const tryMerge = (caller, status, client, duplicate) =>
  caller.refused(status, 'POST', `/clients/${client.id}/merge`, { duplicateId: duplicate.id });

test('a merge can find and move every column that names a client', async () => {
  const keys = (await foreignKeysOf(database)).filter(({ parent }) => parent === 'clients');
  const found = keys.map(({ child, field }) => `${child}.${field}`);
  const named = (await server.db.introspection.getTables()).flatMap(({ name, columns }) =>
    columns.filter((it) => /(client|party|supplier)Id$/i.test(it.name)).map((it) => `${name}.${it.name}`),
  );
  assert.deepEqual(
    named.filter((name) => !found.includes(name)),
    [],
    'these need a foreign key',
  );

  const { rows: unique } = await UNIQUE_COLUMNS[database.dialect].execute(server.db);
  const mayClash = keys.filter(({ child, field }) => unique.some(({ name }) => name === `${child}.${field}`));
  assert.deepEqual(mayClash.map(({ child }) => child).sort(), Object.keys(OWN_MOVES).sort());
});

test('merging moves every record, adds up the totals and leaves issued documents as printed', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner, { name: 'Harbour Tools', address: '1 Quay', tags: ['VIP'], notes: 'Ours' });
  const duplicate = await addClient(owner, {
    ...{ name: 'Harbor Tool Co', email: 'old@example.com', address: '9 Dock', kind: 'supplier', tags: ['vip', 'old'] },
    contacts: [{ name: 'Buyer', email: 'buyer@example.com', getsInvoices: true }],
  });
  const theirs = { partyId: duplicate.id };
  await addIssued(owner, [line(1, 700)], { partyId: client.id });
  const invoice = await addIssued(owner, [line(2, 500)], theirs);
  await pay(owner, invoice, 1000);
  await send(
    owner,
    await owner.post(`/documents/${invoice.id}/return`, { lines: [{ lineId: invoice.lines[0].id, qty: 1 }] }),
  );
  const open = await addIssued(owner, [line(1, 40)], theirs);
  await addIssued(owner, [line(1, 300)], { ...theirs, type: 'purchaseInvoice' });
  const draft = await addDraft(owner, [line(1, 1)], theirs);
  const call = await owner.post(`/clients/${duplicate.id}/interactions`, {
    type: 'call',
    note: 'Hi',
    followUpDate: '2099-01-01',
  });
  await owner.post('/inquiries', { subject: 'Rope', body: '?', clientId: duplicate.id });
  await owner.post(`/clients/${duplicate.id}/files`, await owner.post('/uploads', fileForm('x', 'a.txt')));
  await owner.patch(`/clients/${duplicate.id}`, { kind: 'both' });
  const portalUser = await newPortalUser(owner, duplicate);
  await owner.patch(`/clients/${duplicate.id}/reminders`, { paused: true });
  const [printed, dashboard] = [await reread(owner, invoice), await owner.get('/dashboard')];

  const preview = await owner.get(`/clients/${client.id}/merge?duplicateId=${duplicate.id}`);
  assert.deepEqual(Object.fromEntries(preview.records.map(({ name, count }) => [name, count])), {
    ...{ salesInvoice: 3, purchaseInvoice: 1, salesReturn: 1, paymentsIn: 1 },
    ...{ interactions: 1, followUps: 1, inquiries: 1, files: 1, portalUsers: 1 },
  });
  const merged = await merge(owner, client, duplicate);

  assert.deepEqual([merged.balance, merged.revenue, merged.credit, merged.payable], [740, 1240, 500, 300]);
  assert.deepEqual({ ...merged, ...preview.client }, merged);
  assert.deepEqual([merged.kind, merged.email, merged.tags], ['both', 'old@example.com', ['VIP', 'old']]);
  assert.equal(merged.notes, 'Ours\n\nHarbor Tool Co\n9 Dock');
  assert.equal(merged.lastContactAt, call.at);
  assert.equal((await owner.get('/clients?q=harbor+tool+co')).items[0].id, client.id);
  assert.deepEqual(await reread(owner, invoice), { ...printed, partyId: client.id });
  assert.equal((await reread(owner, draft)).partyName, 'Harbour Tools');
  assert.equal((await portalUser.get('/me')).clientId, client.id);
  assert.equal((await owner.get(`/clients/${client.id}/reminders`)).paused, true);
  assert.deepEqual(await owner.get('/dashboard'), dashboard);
  await owner.refused(404, 'GET', `/clients/${duplicate.id}`);
  await tryMerge(owner, 404, client, duplicate);

  await pay(owner, open, 40);
  assert.equal((await owner.get(`/clients/${client.id}`)).balance, 700);
  assert.deepEqual(await verify(database), []);
});

test('the duplicate’s reminders stay in the list of emails, and its notifications open the kept client', async () => {
  const owner = await server.newOwner();
  const seller = await newStaff(owner, { crm: 'view' });
  const [client, duplicate] = [await addClient(owner), await addClient(owner, { email: 'old@example.com' })];
  const invoice = await addIssued(owner, [line(1, 100)], { partyId: duplicate.id });
  const reminder = await owner.post(`/documents/${invoice.id}/reminders`);
  const followUp = { followUpDate: '2099-01-01', followUpAssigneeId: (await seller.get('/me')).id };
  await owner.post(`/clients/${duplicate.id}/interactions`, { type: 'call', note: 'Hi', ...followUp });
  await merge(owner, client, duplicate);

  assert.equal((await owner.get(`/documents/${invoice.id}/emails`)).items[0]?.id, reminder.id);
  assert.equal((await owner.refused(409, 'POST', `/documents/${invoice.id}/reminders`)).code, 'alreadyReminded');
  assert.equal((await seller.get('/notifications')).items[0].link, `/clients/${client.id}`);
});

test('a role cannot merge what it may not edit, or open it to a portal user', async () => {
  const owner = await server.newOwner();
  const seller = await newStaff(owner, { crm: 'view create edit delete', invoices: 'view' });
  const [billed, plain, withPortal] = [await addClient(owner), await addClient(owner), await addClient(owner)];
  await addIssued(owner, [line(1, 100)], { partyId: billed.id });
  await newPortalUser(owner, withPortal);

  assert.equal((await tryMerge(seller, 403, plain, billed)).code, 'mergeNeedsMore');
  await tryMerge(seller, 403, billed, withPortal);
  await tryMerge(await newStaff(owner, { crm: 'view delete' }), 403, billed, plain);
  assert.equal((await merge(seller, billed, plain)).balance, 100);

  await owner.patch('/workspace', { enabledModules: ['crm'] });
  await tryMerge(seller, 403, withPortal, billed);
  await merge(owner, withPortal, billed);
});

test('a merge with itself, or one that would lose tags, is refused', async () => {
  const owner = await server.newOwner();
  const tagged = (word) => addClient(owner, { tags: Array.from({ length: 20 }, (_, index) => `${word}${index}`) });
  const [client, duplicate] = [await tagged('a'), await tagged('b')];
  assert.ok((await tryMerge(owner, 400, client, client)).fields.duplicateId);
  assert.equal((await tryMerge(owner, 409, client, duplicate)).code, 'tooMuchToMerge');
});

test('the kept client keeps their language and terms, and the duplicate’s are shown in the notes', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner, { paymentTerms: 14 });
  const duplicate = await addClient(owner, { language: 'de', paymentTerms: 60 });
  const preview = await owner.get(`/clients/${client.id}/merge?duplicateId=${duplicate.id}`);
  for (const { language, paymentTerms, notes } of [preview.client, await merge(owner, client, duplicate)]) {
    assert.deepEqual([language, paymentTerms, notes], [null, 14, 'Harbour Tools\nLanguage: Deutsch\nDays to pay: 60']);
  }
});

test('an issued invoice is found by its printed name and by its client’s present one', async () => {
  const owner = await server.newOwner();
  const [client, duplicate] = [await addClient(owner), await addClient(owner, { name: 'Dockside' })];
  const invoice = await addIssued(owner, [line(1, 100)], { partyId: duplicate.id });
  const counts = (...words) => Promise.all(words.map(async (q) => (await owner.get(`/documents?q=${q}`)).items.length));
  await merge(owner, client, duplicate);
  await pay(owner, invoice, 10);
  assert.deepEqual(await counts('dockside', 'harbour'), [1, 1]);
  await owner.patch(`/clients/${client.id}`, { name: 'Quayside' });
  assert.deepEqual(await counts('dockside', 'harbour', 'quayside'), [1, 0, 1]);
});

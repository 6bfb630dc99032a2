import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm, newPortalUser, newStaff } from './support/caller.js';
import { addClient, addDraft, addIssued, addProduct, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2030-03-20T12:00:00Z' });

const namesIn = async (caller, query) => (await caller.get(`/clients?${query}`)).items.map(({ name }) => name);
const invoiceFor = (owner, client, amount, details) =>
  addIssued(owner, [line(1, amount)], { partyId: client.id, ...details });

test('search ignores case and accents, and covers company, contacts, email and phone', async () => {
  const owner = await server.newOwner();
  const contacts = [{ name: 'Zoë Ångström', email: 'buyer@works.example', phone: '020 7946 0018' }];
  await addClient(owner, { name: 'Größe & Söhne', company: 'Café Nord', phone: '+49 (30) 555-0199', contacts });
  await addClient(owner, { name: 'Other' });
  const numbers = ['305550199', '7946 0018', '030/555 01 99', '555.0199', '+442079460018'];
  for (const q of ['GROSSE', 'sohne größe', 'cafe', 'zoe angstrom', 'buyer@', ...numbers]) {
    assert.deepEqual(await namesIn(owner, new URLSearchParams({ q })), ['Größe & Söhne'], q);
  }
});

test('the list filters by tag, owner, kind and debt, and sorts three ways', async () => {
  const owner = await server.newOwner();
  const ash = await addClient(owner, { name: 'Ash', tags: ['VIP', 'vip', '100%'], ownerId: owner.user.id });
  const birch = await addClient(owner, { name: 'Birch', tags: ['Vip', 'vip club'], kind: 'both' });
  const cedar = await addClient(owner, { name: 'Cedar', tags: ['vip club'], kind: 'supplier' });
  await invoiceFor(owner, ash, 100);
  await invoiceFor(owner, birch, 900);
  await owner.post(`/clients/${cedar.id}/interactions`, { type: 'call', note: 'Hi' });
  await owner.post(`/clients/${ash.id}/interactions`, { type: 'call', note: 'Hi', at: '2030-01-01T09:00:00Z' });

  assert.deepEqual(ash.tags, ['VIP', '100%']);
  assert.deepEqual(await namesIn(owner, 'tag=vip'), ['Ash', 'Birch']);
  assert.deepEqual(await namesIn(owner, 'tag=%25'), []);
  assert.deepEqual(await namesIn(owner, `ownerId=${owner.user.id}`), ['Ash']);
  assert.deepEqual(await namesIn(owner, 'kind=supplier'), ['Birch', 'Cedar']);
  assert.deepEqual(await namesIn(owner, 'owing=true&sort=balance'), ['Birch', 'Ash']);
  assert.deepEqual(await namesIn(owner, 'sort=lastContact'), ['Cedar', 'Ash', 'Birch']);
  const { nextCursor } = await owner.get('/clients?sort=balance&limit=1');
  assert.deepEqual(await namesIn(owner, `sort=balance&cursor=${nextCursor}`), ['Ash', 'Cedar']);
  const tags = (await owner.get('/client-tags')).items.map(({ name, count }) => [name.toLowerCase(), count]);
  assert.deepEqual(Object.fromEntries(tags), { vip: 2, 'vip club': 2, '100%': 1 });
});

test('a row has the record’s own fields, and each of them filters the list', async () => {
  const owner = await server.newOwner();
  const ash = await addClient(owner, { name: 'Ash', company: 'Étude', email: 'ash@example.com', tags: ['trade'] });
  await addClient(owner, { name: 'Ashley', company: 'Étude Two', email: 'cash@example.com' });
  const [row] = (await owner.get('/clients')).items;
  for (const name of 'id workspaceId name email company tags kind'.split(' ')) assert.deepEqual(row[name], ash[name]);
  for (const filter of [{ name: 'ash' }, { company: 'Étude' }, { email: 'Ash@example.com' }, { tags: 'trade' }]) {
    assert.deepEqual(await namesIn(owner, new URLSearchParams(filter)), ['Ash']);
  }
  assert.deepEqual(await namesIn(owner, 'email=nobody@example.com'), []);
});

test('an archived client still shows among those who owe, and in Home’s search', async () => {
  const owner = await server.newOwner();
  const [ash, birch] = [await addClient(owner, { name: 'Ash' }), await addClient(owner, { name: 'Birch' })];
  for (const client of [ash, birch]) await invoiceFor(owner, client, 100);
  await owner.patch(`/clients/${ash.id}`, { archived: true });
  assert.deepEqual(await namesIn(owner, ''), ['Birch']);
  assert.deepEqual(await namesIn(owner, 'owing=true'), ['Ash', 'Birch']);
  assert.deepEqual(await namesIn(owner, 'owing=true&archived=false'), ['Birch']);
  assert.equal((await owner.get('/search?q=ash&group=clients')).items[0]?.id, ash.id);
});

test('work is not given to someone who cannot see it', async () => {
  const owner = await server.newOwner();
  const [client, { id }] = [await addClient(owner), await (await newStaff(owner, { inventory: 'view' })).get('/me')];
  const entry = { type: 'call', note: 'Hi', followUpDate: '2099-01-01', followUpAssigneeId: id };
  const { fields } = await owner.refused(400, 'POST', `/clients/${client.id}/interactions`, entry);
  assert.match(fields.followUpAssigneeId, /role/);
  await owner.refused(400, 'POST', '/inquiries', { subject: 'Rope', body: '?', assigneeId: id });
  await owner.refused(400, 'PATCH', `/clients/${client.id}`, { ownerId: id });
  const offeredFor = async (area) => (await owner.get(`/colleagues?area=${area}`)).items.length;
  assert.deepEqual([await offeredFor('crm'), await offeredFor('inventory')], [1, 2]);
});

test('news of work whose assignee has lost the permission goes to those who have it', async () => {
  const owner = await server.newOwner();
  const { id, roleId } = await (await newStaff(owner, { crm: 'view', helpdesk: 'view' })).get('/me');
  const client = await addClient(owner, { ownerId: id });
  const ticket = await owner.post('/tickets', { subject: 'Leak', clientId: client.id, assigneeId: id });
  await owner.patch(`/roles/${roleId}`, { permissions: { inventory: { view: true } } });

  const portalUser = await newPortalUser(owner, client);
  await portalUser.post('/portal/inquiries', { subject: 'Rope', body: '?' });
  await portalUser.post(`/portal/tickets/${ticket.id}/replies`, { body: 'Still dripping' });
  const events = (await owner.get('/notifications')).items.map(({ event }) => event);
  assert.deepEqual(events, ['ticketReplied', 'inquiryReceived', 'portalJoined', 'staffJoined']);
});

test('a client’s drafts, inquiries and tickets go by their present name, and issued documents by the printed one too', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner, { name: 'Zebra' });
  await invoiceFor(owner, client, 100);
  await addDraft(owner, [line(1, 100)], { partyId: client.id });
  await owner.post('/inquiries', { subject: 'Rope', body: '?', senderName: 'Joe', clientId: client.id });
  await owner.post('/tickets', { subject: 'Leak', clientId: client.id });
  const found = async (q) => (await owner.get(`/search?q=${q}`)).items.map(({ title }) => title);
  assert.deepEqual(await found('zebra+leak'), ['Leak']);

  await owner.patch(`/clients/${client.id}`, { name: 'Okapi' });
  assert.deepEqual(
    [await found('okapi'), await found('zebra')],
    [['Okapi', 'INV-0002', 'INV-0001', 'Rope', 'Leak'], ['INV-0001']],
  );
  await owner.post(`/clients/${(await addClient(owner, { name: 'Tapir' })).id}/merge`, { duplicateId: client.id });
  assert.deepEqual(await found('tapir'), ['Tapir', 'INV-0002', 'INV-0001', 'Rope', 'Leak']);
});

test('a likely duplicate warns and is saved', async () => {
  const owner = await server.newOwner();
  const contacts = [{ name: 'Buyer', email: 'buyer@harbour.example' }];
  await addClient(owner, { name: 'Harbour Tools Ltd.', phone: '+44 20 7946 0018', contacts });
  const codesFor = async (details) => {
    const { id, warnings } = await addClient(owner, details);
    await owner.remove(`/clients/${id}`);
    return warnings?.map(({ code }) => code);
  };
  const alike = [
    { name: 'harbour tools' },
    { name: 'Ann', company: 'Harbour Tools, Inc' },
    { name: 'Ann', email: 'Buyer@Harbour.example' },
    { name: 'Ann', phone: '(020) 7946-0018' },
  ];
  for (const details of alike) assert.deepEqual(await codesFor(details), ['duplicateClient'], JSON.stringify(details));
  assert.equal(await codesFor({ name: 'Harbour', email: 'er@harbour.example', phone: '0018' }), undefined);
});

test('the card shows balance, overdue, revenue, days to pay and last contact', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  for (const date of ['2030-01-11', '2030-01-21', '2030-03-12']) {
    await pay(owner, await invoiceFor(owner, client, 1000, { issueDate: '2030-01-01' }), 1000, { date });
  }
  await pay(owner, await invoiceFor(owner, client, 500, { issueDate: '2030-02-01', dueDate: '2030-03-19' }), 200);
  await invoiceFor(owner, client, 70, { dueDate: '2030-03-20' });
  const log = (type, at) => owner.post(`/clients/${client.id}/interactions`, { type, note: 'x', at });
  await log('call', '2030-03-01T10:00:00Z');
  const meeting = await log('meeting', '2030-03-05T10:00:00Z');
  await log('note', '2030-03-10T10:00:00Z');
  await log('meeting', '2030-04-10T10:00:00Z');

  const { balance, overdue, revenue, usualDaysToPay, lastContactAt } = await owner.get(`/clients/${client.id}`);
  assert.deepEqual([balance, overdue, revenue, usualDaysToPay], [370, 300, 3570, 20]);
  assert.equal(lastContactAt, '2030-03-05T10:00:00.000Z');
  await owner.remove(`/interactions/${meeting.id}`);
  assert.equal((await owner.get(`/clients/${client.id}`)).lastContactAt, '2030-03-01T10:00:00.000Z');
});

test('a role with CRM alone sees no amounts on a card, a list, a timeline or a search', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner, { kind: 'both' });
  await pay(owner, await invoiceFor(owner, client, 987_654), 123_456);
  await invoiceFor(owner, client, 555_444, { type: 'purchaseInvoice' });
  await owner.post(`/clients/${client.id}/interactions`, { type: 'call', note: 'Rang', promisedDate: '2030-04-01' });
  const seller = await newStaff(owner, { crm: 'view create edit delete' });

  const card = `/clients/${client.id}`;
  const reads = ['/clients', card, `${card}/timeline`, `${card}/interactions`, '/search?q=harbour', '/follow-ups'];
  const answers = [...(await Promise.all(reads.map((path) => seller.get(path)))), await seller.patch(card, {})];
  assert.doesNotMatch(JSON.stringify(answers), /balance|revenue|credit|payable|overdue|amount|promise|INV-|BILL-/i);
  assert.equal(answers[2].items.length, 1);
  await seller.refused(403, 'GET', '/clients?sort=balance');
  await seller.refused(403, 'GET', '/clients?owing=true');
});

test('files are for staff who view clients, and never reach the portal', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const { url } = await owner.post('/uploads', fileForm('Our margin', 'Größe.txt', 'text/plain'));
  const file = await owner.post(`/clients/${client.id}/files`, { url });
  const download = async (caller) => (await caller.call('GET', url.replace('/api', ''))).status;

  assert.deepEqual((await owner.get(`/clients/${client.id}/files`)).items, [file]);
  assert.equal(await download(await newStaff(owner, { crm: 'view' })), 200);
  assert.equal(await download(await newStaff(owner, { invoices: 'view' })), 404);
  assert.equal(await download(await newPortalUser(owner, client)), 404);
  await owner.remove(`/client-files/${file.id}`);
  assert.equal(await download(owner), 404);
});

test('colleagues are active staff, and only they can own a client', async () => {
  const owner = await server.newOwner();
  const portalUser = await newPortalUser(owner, await addClient(owner));
  const colleague = await newStaff(owner, {});
  const { items } = await colleague.get('/colleagues');
  assert.deepEqual(items.map(({ id }) => id).sort(), [owner.user.id, colleague.user.id].sort());
  assert.deepEqual(Object.keys(items[0]), ['id', 'name']);
  assert.ok((await owner.refused(404, 'POST', '/clients', { name: 'A', ownerId: portalUser.user.id })).fields.ownerId);
});

test('one search covers what the role may view and whose module is on', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  await invoiceFor(owner, client, 100);
  await invoiceFor(owner, client, 100, { type: 'proposal' });
  await addProduct(owner, { name: 'Harbour rope' });
  await owner.post('/inquiries', { subject: 'Mooring', body: 'In the harbour' });
  const found = async (caller) =>
    (await caller.get('/search?q=HARBOUR')).items.map((it) => it.document?.type ?? it.group);

  assert.deepEqual(await found(owner), ['clients', 'proposal', 'salesInvoice', 'inquiries', 'items']);
  assert.deepEqual(await found(await newStaff(owner, { proposals: 'view' })), ['proposal']);
  assert.deepEqual(await found(await newStaff(owner, { inventory: 'view', crm: 'edit' })), ['items']);
  const first = await owner.get('/search?q=harbour&group=documents&limit=1');
  const second = await owner.get(`/search?q=harbour&group=documents&cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].title, second.items[0].title], ['PRO-0001', 'INV-0001']);
  await owner.patch('/workspace', { enabledModules: ['crm'] });
  assert.deepEqual(await found(owner), ['clients', 'inquiries']);
});

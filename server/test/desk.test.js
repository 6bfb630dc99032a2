import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { importFile } from './support/imports.js';
import { addClient, addDraft, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-03-15T10:00Z' });

const LATE = { issueDate: '2027-02-01', dueDate: '2027-02-15' };

test('Home says what is overdue, and lists what needs doing with the largest sum first', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { name: 'Late Payer' });
  await pay(owner, await addIssued(owner, [line(1, 5000)], { partyId, ...LATE }), 1000);
  await addIssued(owner, [line(1, 3000)], { partyId, ...LATE });
  await addIssued(owner, [line(1, 900)], { partyId });
  await addDraft(owner, [line(1, 200)]);
  const job = await addIssued(owner, [line(1, 9000)], { type: 'proposal' });
  await owner.post(`/documents/${job.id}/accept`);
  await owner.post('/inquiries', { subject: 'A new roof', body: 'How much?', clientId: partyId });
  const listed = async () => (await owner.get('/today')).tasks.map(({ kind, amount }) => [kind, amount]);

  const { money } = await owner.get('/today');
  assert.deepEqual([money.overdue, money.overdueCount], [7000, 2]);
  assert.deepEqual(money.months.slice(-2), [
    { month: '2027-02', amount: 8000 },
    { month: '2027-03', amount: 900 },
  ]);
  const rest = [
    ['chase', 7000],
    ['draft', 200],
    ['inquiry', undefined],
  ];
  assert.deepEqual(await listed(), [['invoice', 9000], ...rest]);

  await owner.post(`/documents/${job.id}/convert`);
  assert.deepEqual(await listed(), [['draft', 9000], ...rest]);

  await owner.patch('/workspace', { enabledModules: ['crm'] });
  assert.equal((await owner.get('/today')).money, null);
  assert.deepEqual(await listed(), [['inquiry', undefined]]);
});

test('Home and the totals of all invoices agree with the invoices, whoever owes the most', async () => {
  const owner = await server.newOwner();
  const owing = async (name, price, details) =>
    addIssued(owner, [line(1, price)], { partyId: (await addClient(owner, { name })).id, ...details });
  await owing('Not due', 90_000);
  await owing('Due today', 80_000, { issueDate: '2027-03-01', dueDate: '2027-03-15' });
  const instalments = [
    { dueDate: '2027-02-15', amount: 7000 },
    { dueDate: '2027-03-15', amount: 63_000 },
  ];
  await owner.put(`/documents/${(await owing('In parts', 70_000, LATE)).id}/instalments`, { instalments });
  await owner.patch(`/clients/${(await owing('Archived', 6000, LATE)).partyId}`, { archived: true });
  await pay(owner, await owing('Part paid', 5000, LATE), 1000);
  await owing('Small', 100, LATE);
  await pay(owner, await owing('Paid', 300, LATE), 300);
  await owner.post(`/documents/${(await owing('Void', 400, LATE)).id}/void`);
  await owner.post(`/documents/${(await owing('Lost', 500, LATE)).id}/write-off`, { reason: 'Gone' });
  await owing('Supplier', 8000, { ...LATE, type: 'purchaseInvoice' });
  const importOf = (number) =>
    importFile(owner, 'invoices', ['Number,Client,Date,Balance', `${number},Old,2026-01-15,2`]);
  await importOf('OLD-1');
  await owner.post(`/imports/${(await importOf('OLD-2')).id}/undo`);
  await addDraft(owner, [line(1, 50)]);

  const { money, tasks } = await owner.get('/today');
  assert.deepEqual([money.overdue, money.overdueCount], [17_300, 5]);
  const chased = tasks.filter(({ kind }) => kind === 'chase').map(({ name, amount }) => `${name} ${amount}`);
  assert.deepEqual(chased, ['In parts 7000', 'Archived 6000', 'Part paid 4000']);
  // With a filter, every document is read.
  assert.deepEqual(await owner.get('/document-totals'), await owner.get('/document-totals?from=2000-01-01'));
});

async function everyPage(caller, url) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await caller.get(`${url}&limit=2${cursor && `&cursor=${cursor}`}`);
    rows.push(...items);
    cursor = nextCursor;
  }
  return rows;
}

test('documents are sorted and summed over all pages, and what is void adds nothing', async () => {
  const owner = await server.newOwner();
  const made = [];
  for (const [name, price] of Object.entries({ beta: 300, Alpha: 100, Delta: 300, Gamma: 900 })) {
    const { id: partyId } = await addClient(owner, { name });
    made.push(await addIssued(owner, [line(1, price)], { partyId, ...(price === 300 && LATE) }));
  }
  await addDraft(owner, [line(1, 50)], { partyId: made[3].partyId });
  await addIssued(owner, [line(1, 7000)], { type: 'proposal' });
  await pay(owner, made[0], 120);
  await owner.post(`/documents/${made[3].id}/void`);
  const sorted = async (key, direction) =>
    (await everyPage(owner, `/documents?type=salesInvoice&sort=${key}&direction=${direction}`)).map((it) => it[key]);

  assert.deepEqual(await sorted('total', 'desc'), [900, 300, 300, 100, 50]);
  assert.deepEqual(await sorted('partyName', 'asc'), ['Alpha', 'beta', 'Delta', 'Gamma', 'Gamma']);
  assert.deepEqual((await sorted('balance', 'desc')).slice(0, 3), [300, 180, 100]);
  assert.deepEqual(await sorted('number', 'asc'), ['INV-0001', 'INV-0002', 'INV-0003', 'INV-0004', 'INV-0005']);
  assert.deepEqual((await owner.get('/document-totals')).types, [
    { type: 'proposal', count: 1, total: 7000, balance: 0, overdue: 0 },
    { type: 'salesInvoice', count: 5, total: 750, balance: 580, overdue: 480 },
  ]);
  await pay(owner, made[1], 100);
  await pay(owner, made[2], 250);
  const paid = async (filter) => (await everyPage(owner, `/payments?sort=amount${filter}`)).map((it) => it.amount);
  assert.deepEqual([await paid('&direction=desc'), await paid('&q=delta')], [[250, 120, 100], [250]]);
  assert.deepEqual((await owner.get('/payment-totals')).sides, [{ side: 'sales', count: 3, amount: 470 }]);
  const names = (await everyPage(owner, '/clients?sort=name&direction=desc&q=ta')).map(({ name }) => name);
  assert.deepEqual(names, ['Delta', 'beta']);
});

test('only the chosen rows are exported, as CSV and as PDFs', async () => {
  const owner = await server.newOwner();
  const [first, , third] = [
    await addIssued(owner, [line(1, 100)]),
    await addIssued(owner, [line(1, 200)]),
    await addIssued(owner, [line(1, 300)]),
  ];
  const ids = `${first.id},${third.id}`;
  const rows = rowsOfCsv(await owner.get(`/documents?format=csv&only=${ids}`));
  assert.deepEqual(rows.map((row) => row.Number).sort(), ['INV-0001', 'INV-0003']);
  const files = filesOfZip(await owner.get(`/exports/documents.zip?ids=${ids}`));
  assert.deepEqual(Object.keys(files), ['INV-0001.pdf', 'INV-0003.pdf']);
});

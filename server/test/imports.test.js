import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '#domain/languages.js';
import { LIMITS } from '#domain/limits.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { itemSchema } from '#domain/schemas/inventory.js';
import { newStaff } from './support/caller.js';
import { importFile, tryImport, workbookOf } from './support/imports.js';
import { startMailServer } from './support/mailServer.js';
import { runCommand } from './support/process.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, stockOf } from './support/records.js';
import { startServer } from './support/server.js';
import { connectSocket, nextEvent } from './support/sockets.js';

const inbox = await startMailServer();
const server = await startServer({ env: { SMTP_URL: inbox.url }, now: '2027-04-15T12:00:00Z' });
const listOf = async (caller, path) => (await caller.get(path)).items;
const tally = ({ created, skipped, errors }) => [created, skipped, errors.map(({ row }) => row)];
const undo = (caller, { id }) => caller.call('POST', `/imports/${id}/undo`);
const assertVerifies = async () => assert.equal((await runCommand(server.settings, 'verify')).code, 0);

const OPEN_INVOICES = [
  'Invoice,Client,Date,Due date,Total,Paid',
  'INV-0040,Harbour Tools,2027-01-10,2027-02-09,1200.00,200.00',
  'INV-0041,Sample Newcomer,2027-03-01,,50.25,',
  'INV-0042,Sample Settled,2027-03-02,,10,10',
];

test('a preview stores nothing, bad rows are named, and a second run adds only what was missing', async () => {
  const owner = await server.newOwner();
  const file = ['Name,Email,Notes', 'Ada,ada@example.com,"two\nlines"', '', 'Bo,nonsense', ',x@example.com', 'ADA'];
  const preview = await importFile(owner, 'clients', file, { dryRun: true });
  assert.deepEqual(tally(preview), [1, 1, [4, 5]]);
  assert.match(preview.errors[0].message, /^Email: Enter an email address/);
  assert.deepEqual([await listOf(owner, '/clients'), await listOf(owner, '/imports')], [[], []]);

  assert.deepEqual(tally(await importFile(owner, 'clients', file)), [1, 1, [4, 5]]);
  const corrected = [...file.with(3, 'Bo,bo@example.com'), 'Ada,another@example.com'];
  assert.deepEqual(tally(await importFile(owner, 'clients', corrected)), [2, 2, [5]]);
  assert.equal((await listOf(owner, '/clients?q=ada')).length, 2);
  const entries = await listOf(owner, '/audit-entries?module=crm');
  assert.equal(entries.filter(({ action }) => action === 'import').length, 3);
});

test('the same file sent twice at once is stored once, and its progress is told', async () => {
  const owner = await server.newOwner();
  const progress = nextEvent(await connectSocket(owner), 'import.progress');
  const file = ['Name', ...Array.from({ length: 250 }, (_, n) => `Sample ${n}`)];
  const outcomes = await Promise.all([1, 2].map(() => importFile(owner, 'clients', file)));
  assert.deepEqual(outcomes.map(({ created }) => created).sort(), [0, 250]);
  assert.deepEqual(await progress, { done: 50, total: 250 });
});

test('an import that fails part way stores nothing', async () => {
  const owner = await server.newOwner();
  const rows = Array.from({ length: 150 }, (_, n) => `Part ${n},1,${n < 149 ? 0 : 5}`);
  const { transaction } = server.app.services.database;
  server.app.services.database.transaction = (lock, work) =>
    transaction(lock, (db) => work(db).then(() => Promise.reject(new Error('Sample failure before the commit'))));
  const { status } = await tryImport(owner, 'items', ['Name,Price,Stock', ...rows]);
  server.app.services.database.transaction = transaction;
  assert.equal(status, 500);
  for (const path of ['/items', '/warehouses', '/imports']) assert.deepEqual(await listOf(owner, path), []);
});

test('the user’s own matching replaces ours, and a file that we cannot match is refused', async () => {
  const owner = await server.newOwner();
  const file = ['Who,Phone', 'Ada,555'];
  assert.equal((await tryImport(owner, 'clients', file)).status, 400);
  assert.deepEqual((await importFile(owner, 'clients', file, { dryRun: true })).missing, ['Name']);
  assert.equal((await tryImport(owner, 'clients', file, { columns: 'name,constructor' })).status, 400);
  await importFile(owner, 'clients', file, { columns: 'name,' });
  assert.deepEqual(
    (await listOf(owner, '/clients')).map(({ name, phone }) => [name, phone]),
    [['Ada', '']],
  );
});

test('items get SKUs and opening stock, and can be undone until one is used', async () => {
  const owner = await server.newOwner();
  await addProduct(owner, { name: 'Old pump', sku: 'PUMP' });
  const file = [
    'Name,SKU,Price,Stock,Type',
    'Pump,,5,7,',
    'Hose,PUMP-2,1,,',
    'Fitting,,40,9,Service',
    'Tap,pump-2,1,,',
  ];
  const first = await importFile(owner, 'items', file);
  assert.deepEqual(tally(first), [3, 0, [5]]);
  assert.deepEqual(
    (await listOf(owner, '/items')).map(({ sku, kind, stock }) => `${sku} ${kind} ${stock}`),
    ['FITTING service 0', 'PUMP-2 product 0', 'PUMP product 0', 'PUMP-3 product 7'],
  );
  assert.deepEqual(tally(await importFile(owner, 'items', file)), [0, 3, [5]]);
  assert.equal((await undo(owner, first)).status, 200);
  assert.deepEqual([(await listOf(owner, '/items')).length, await listOf(owner, '/warehouses')], [1, []]);
  assert.equal((await undo(owner, first)).body.error.code, 'alreadyUndone');

  await owner.post('/warehouses', { name: 'Shed' });
  const van = await owner.post('/warehouses', { name: 'Van' });
  const second = await importFile(owner, 'items', file, { warehouseId: van.id });
  const [pump] = await listOf(owner, '/items?q=PUMP-3');
  assert.equal((await listOf(owner, `/stock-levels?itemId=${pump.id}&warehouseId=${van.id}`))[0].quantity, 7);
  await addDraft(owner, [line(1, 500, 0, { itemId: pump.id })]);
  assert.match((await undo(owner, second)).body.error.message, /“Pump” has been used/);
  assert.deepEqual([await stockOf(owner, pump), (await listOf(owner, '/items')).length], [7, 4]);
  await assertVerifies();
});

test('open invoices count in balances but not in revenue, and are paid and printed like any other', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const outcome = await importFile(owner, 'invoices', OPEN_INVOICES);
  assert.deepEqual([...tally(outcome), outcome.totalOwed, outcome.newClients], [2, 1, [], 105025, 1]);
  assert.deepEqual(tally(await importFile(owner, 'invoices', OPEN_INVOICES)), [0, 3, []]);
  assert.equal((await owner.get('/dashboard')).unpaidTotal, 105025);
  assert.equal((await owner.get('/reports/revenue?from=2027-01-01&to=2027-12-31')).total, 0);

  const [invoice] = await listOf(owner, '/documents?q=INV-0040');
  assert.deepEqual([invoice.partyId, invoice.issueDate, invoice.dueDate], [client.id, '2027-01-10', '2027-02-09']);
  assert.match((await owner.get(`/documents/${invoice.id}`)).lines[0].description, /original \$1,200\.00/);
  assert.equal((await owner.call('GET', `/documents/${invoice.id}/pdf`)).status, 200);
  assert.ok((await owner.post(`/documents/${invoice.id}/share-link`)).url);
  await pay(owner, invoice, 100000);
  assert.equal((await owner.get(`/clients/${client.id}`)).balance, 0);
  assert.equal((await undo(owner, outcome)).body.error.code, 'inUse');
  assert.equal((await owner.get('/dashboard')).unpaidTotal, 5025);
  assert.equal((await addDraft(owner, [line(1, 1)])).number, 'INV-0043');
  await assertVerifies();
});

test('an imported invoice is reminded of, and from then on cannot be undone', async () => {
  const owner = await server.newOwner();
  await addClient(owner, { email: 'harbour@example.com' });
  const outcome = await importFile(owner, 'invoices', OPEN_INVOICES);
  const [invoice] = await listOf(owner, '/documents?q=INV-0040');
  await owner.post(`/documents/${invoice.id}/reminders`);
  assert.equal((await undo(owner, outcome)).body.error.code, 'inUse');
  await server.runJob('outbox');
  assert.match(inbox.to('harbour@example.com')[0].text, /\$1,000\.00/);
});

test('undoing invoices restores every figure, and keeps a new client only if it has found a use', async () => {
  const owner = await server.newOwner();
  const outcome = await importFile(owner, 'invoices', OPEN_INVOICES);
  const [harbour] = await listOf(owner, '/clients');
  await addIssued(owner, [line(1, 700)], { partyId: harbour.id });
  assert.equal((await undo(owner, outcome)).status, 200);
  assert.deepEqual(
    (await listOf(owner, '/clients')).map(({ name, balance }) => [name, balance]),
    [['Harbour Tools', 700]],
  );
  assert.equal((await owner.get('/dashboard')).unpaidTotal, 700);
  await assertVerifies();
});

test('an invoice whose number or client is in doubt is a bad row; suppliers may share a number', async () => {
  const owner = await server.newOwner();
  await addDraft(owner, [line(1, 1)]);
  await addClient(owner, { email: 'second@example.com' });
  const sales = ['No,Client,Email,Date,Balance', 'INV-0001,Ada,,2027-01-01,1', 'A,Harbour Tools,,2027-01-01,1'];
  const outcome = await importFile(owner, 'invoices', [...sales, 'B,Harbour Tools,second@example.com,2027-01-01,1']);
  assert.deepEqual(tally(outcome), [1, 0, [2, 3]]);

  const bills = ['Bill number,Vendor,Date,Amount due', '7,Sample Mill,2027-01-01,10', '7,Sample Forge,2027-01-01,20'];
  assert.equal((await tryImport(await newStaff(owner, { invoices: 'create' }), 'invoices', bills)).status, 403);
  assert.deepEqual(tally(await importFile(owner, 'invoices', bills)), [2, 0, []]);
  assert.deepEqual(tally(await importFile(owner, 'invoices', bills)), [0, 2, []]);
  assert.deepEqual((await listOf(owner, '/documents?type=purchaseInvoice')).map(({ number }) => number).sort(), [
    '7',
    '7 (Sample Forge)',
  ]);
  assert.equal((await listOf(owner, '/clients?kind=supplier')).length, 2);
});

const CLIENTS = [
  { name: '=SUM(A1)', company: "'=quoted", phone: '+49 30 123', notes: '-1; "two",\nlines', tags: ['@a', 'b; c'] },
  { name: 'Total', company: 'Total', kind: 'both', language: 'fr', paymentTerms: 0, tags: ['a, b', '[x]', '* y'] },
  { name: 'N/A', email: 'a@example.com', address: '1 Sample Road\nSampleton', taxNumber: "'0123", kind: 'supplier' },
  { name: 'Größe & Söhne', contacts: [{ name: 'Ada', email: 'ada@example.com', getsInvoices: true }] },
  { name: 'Größe & Söhne', paymentTerms: 30 },
  {
    ...{
      name: 'Abroad',
      address: 'Lyoner Weg 1\nHof',
      postcode: '01067',
      city: 'Lyon',
      region: 'Rhône',
      country: 'NA',
    },
    ...{
      vatId: 'FR40303265045',
      taxNumber: '12/3',
      registerNumber: '303',
      buyerReference: '04-1',
      electronicAddress: '0208:1',
    },
  },
];
const ITEMS = [
  { sku: '-007', name: '+Valve', kind: 'product', price: 1234, cost: 1500, unit: 'm²', taxRate: 0.5, reorderLevel: 3 },
  { sku: '00012', name: '修理', kind: 'service', price: 123456, cost: 1001, taxRate: 0.125 },
];

for (const [at, language] of LANGUAGES.entries()) {
  test(`our own exports import back unchanged, in ${language}`, async () => {
    const details = { currency: at % 3 ? 'EUR' : 'KWD', defaultLanguage: language };
    const [from, to] = [await server.newOwner(details), await server.newOwner(details)];
    await from.patch('/me', { language });
    for (const [kind, records, schema] of [
      ['clients', CLIENTS, clientSchema],
      ['items', ITEMS, itemSchema],
    ]) {
      for (const record of records) await from.post(`/${kind}`, record);
      const { body } = await from.call('GET', `/${kind}?format=csv`);
      const { created, errors } = await importFile(to, kind, body);
      assert.deepEqual([errors, created], [[], records.length]);
      assert.deepEqual(tally(await importFile(from, kind, body)), [0, records.length, []]);
      async function contentOf(owner) {
        const full = await Promise.all((await listOf(owner, `/${kind}`)).map(({ id }) => owner.get(`/${kind}/${id}`)));
        return full.map((record) => Object.keys(schema.fields).map((field) => record[field]));
      }
      assert.deepEqual(await contentOf(to), await contentOf(from));
    }
  });
}

test('a name that runs into its address finds its client, and a due date before the invoice is kept', async () => {
  const owner = await server.newOwner();
  await importFile(owner, 'clients', ['Name', 'Sample', 'Sample Bau GmbH']);
  const file = [
    'Rechnungs-Nr.;Rechnungs-Datum;Fällig am;offener Betrag;Empfänger-Adresse',
    'RE-1;15.01.2027;14.01.2027;595,00;Sample Bau GmbH Weg 1 01067 Dresden',
    'RE-2;15.01.2027;;1,00;Fremd AG Weg 2 01067 Dresden',
  ];
  const outcome = await importFile(owner, 'invoices', file);
  assert.deepEqual([tally(outcome), outcome.noticed], [[1, 0, [3]], 1]);
  const [{ partyName, dueDate, balance }] = await listOf(owner, '/documents?type=salesInvoice');
  assert.deepEqual([partyName, dueDate, balance], ['Sample Bau GmbH', '2027-01-14', 59500]);
  assert.deepEqual(tally(await importFile(owner, 'invoices', file)), [0, 1, [3]]);
});

test('files past a limit, and files that are no spreadsheet, are refused with the cause', async () => {
  const owner = await server.newOwner();
  const padding = { 'xl/padding.xml': new Uint8Array(LIMITS.importUnpackedBytes) };
  for (const [file, status, code] of [
    [Buffer.alloc(LIMITS.importBytes + 1, 'a'), 413, 'tooLarge'],
    [`Name\n${'a\n'.repeat(LIMITS.importRows + 1)}`, 413, 'tooManyRows'],
    ['a,'.repeat(LIMITS.importColumns + 1), 413, 'tooManyColumns'],
    [workbookOf({ Sheet: [['Name']] }, padding), 413, 'unpacksTooLarge'],
    [workbookOf({ Sheet: [['Name']] }).slice(0, 99), 400, 'notASheet'],
    [workbookOf({}, { 'xl/far.xml': Buffer.from('<c r="XFD999999"><v>1</v></c>') }), 413, 'tooManyCells'],
    ['%PDF-1.4', 400, 'notASheet'],
    [Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0, 0, 1, 2]), 400, 'notASheet'],
    ['', 400, 'emptyFile'],
    ['Name,Notes\nAda,"open\nBo,x', 400, 'brokenQuotes'],
  ]) {
    const answer = await tryImport(owner, 'clients', file);
    assert.deepEqual([answer.status, answer.body.error?.code], [status, code]);
  }
});

import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { CUSTOM_KEYS } from '#domain/customFields.js';
import { LANGUAGES } from '#domain/languages.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { itemSchema } from '#domain/schemas/inventory.js';
import { translator } from '#server/config/translate.js';
import { workspaceTables } from '#server/db/workspaceRows.js';
import { columnsOf, COUNT_FIELDS, isId, MONEY_FIELDS } from '#server/formats/columns.js';
import { csvOf, unguard } from '#server/formats/csv.js';
import { zipOf } from '#server/formats/zip.js';
import { isExportable } from '#server/pipeline/listExport.js';
import { answerTo, ROUTES, seedRecords } from './support/accessTable.js';
import { fileForm, newStaff } from './support/caller.js';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-04-15T12:00:00Z' });
const LISTS = server.app.declarations.filter((it) => it.method && isExportable(it));
const cellsOf = (rows, ...labels) => rows.map((row) => labels.map((label) => row[label]));

test('every list exports, and has each column named and each integer known as money or a count', async () => {
  const owner = await server.newOwner();
  const records = await seedRecords(owner);
  const unknown = new Set();
  for (const { name, access, output } of LISTS) {
    const [shape] = output.items;
    for (const { key } of columnsOf(shape, translator('en'))) {
      if (shape[key] === 'integer' && !MONEY_FIELDS.has(key) && !COUNT_FIELDS.has(key)) unknown.add(`integer ${key}`);
      if (!isId(key) && !translator('en')(`exports:column.${key}`, { defaultValue: '' })) unknown.add(`label ${key}`);
    }
    for (const language of LANGUAGES) {
      const labels = columnsOf(shape, translator(language)).map(({ label }) => label);
      assert.deepEqual([...new Set(labels)], labels, `${name} repeats a header`);
    }
    if (access.audience === 'portal') continue;
    const input = ROUTES[name][1]?.(records);
    const listed = await answerTo(owner, name, { ...input, limit: 200 });
    const exported = await answerTo(owner, name, { ...input, format: 'csv' });
    assert.equal(exported.status, listed.status, name);
    if (listed.status === 200) assert.equal(rowsOfCsv(exported.body).length, listed.body.items.length, name);
  }
  assert.deepEqual([...unknown], []);
});

test('a list exports every page of its filters, in major units, to those who may view it', async () => {
  const owner = await server.newOwner({ currency: 'KWD' });
  await Promise.all(Array.from({ length: 205 }, (_, at) => addProduct(owner, { name: `Bolt ${at}`, price: 1005 })));
  await addProduct(owner, { name: 'Bolt fitting', kind: 'service' });
  const rows = rowsOfCsv(await owner.get('/items?format=csv&q=bolt&kind=product&limit=1'));
  assert.deepEqual([new Set(rows.map((row) => row.Name)).size, rows[0].Price], [205, '1.005']);
  await owner.refused(400, 'GET', '/items?format=csv&kind=other');

  await addIssued(owner, [line(1, 500)]);
  const seller = await newStaff(owner, { crm: 'view', proposals: 'view' });
  await seller.refused(403, 'GET', '/items?format=csv');
  await seller.refused(403, 'GET', '/documents?format=csv&type=salesInvoice');
  assert.deepEqual(rowsOfCsv(await seller.get('/documents?format=csv')), []);
  assert.equal(rowsOfCsv(await seller.get('/clients?format=csv'))[0].Balance, '');
});

test('client and item exports carry every field that can be entered', async () => {
  const owner = await server.newOwner();
  const contacts = [{ name: 'Ana', email: 'ana@example.com', getsInvoices: true }];
  const details = { name: 'Größe & Söhne', phone: '+49 30 1234', address: 'Weg 1\nBerlin', notes: '=1+1', contacts };
  await addClient(owner, { ...details, tags: ['trade', 'north'] });
  await addProduct(owner, { price: 1490, taxRate: 5.5 });
  for (const label of CUSTOM_KEYS) await owner.post('/client-fields', { label });
  const [client] = rowsOfCsv(await owner.get('/clients?format=csv'));
  assert.deepEqual(cellsOf([client], 'Name', 'Phone', 'Address', 'Notes', 'Tags'), [
    [details.name, "'+49 30 1234", details.address, "'=1+1", 'trade, north'],
  ]);
  assert.deepEqual(JSON.parse(client.Contacts), contacts);

  const german = await owner.get('/items?format=csv&decimalMark=,');
  const [item] = rowsOfCsv(german, { delimiter: ';' });
  assert.deepEqual([[...german.subarray(0, 3)], item.Price, item['Tax rate']], [[0xef, 0xbb, 0xbf], '14,90', '5,5']);
  for (const [row, schema] of [
    [client, clientSchema],
    [item, itemSchema],
  ]) {
    for (const key of Object.keys(schema.fields).filter((it) => !isId(it)))
      assert.ok((CUSTOM_KEYS.includes(key) ? key : translator('en')(`exports:column.${key}`)) in row, key);
  }
});

test('any text comes back from a CSV as it was, and never starts a formula', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n 1aé修') });
  const columns = [
    { key: 'text', label: 'text' },
    { key: 'amount', label: 'amount', kind: 'money' },
  ];
  const roundTrip = async (texts, [decimalMark, delimiter]) => {
    let file = '';
    const rows = texts.map((it) => ({ text: it, amount: -5 }));
    for await (const piece of csvOf(columns, [rows], { decimalMark, currency: 'EUR' })) file += piece;
    const read = rowsOfCsv(file, { delimiter });
    assert.deepEqual(
      read.map((row) => unguard(row.text)),
      texts,
    );
    for (const row of read) assert.ok(!/^\s*[=+\-@]/.test(row.text) && row.amount === `-0${decimalMark}05`);
  };
  await fc.assert(fc.asyncProperty(fc.array(text), fc.constantFrom('.,', ',;'), roundTrip), { seed: 160 });
});

test('the accountant’s archive holds the period as it stood at its end', async () => {
  const owner = await server.newOwner({ currency: 'EUR' });
  const invoice = await addIssued(owner, [line(2, 1000, 20), line(1, 500, 5)], { issueDate: '2027-03-31' });
  const wanted = { lines: [{ lineId: invoice.lines[0].id, qty: 1 }], issueDate: '2027-03-31' };
  await send(owner, await owner.post(`/documents/${invoice.id}/return`, wanted));
  await pay(owner, invoice, 25, { date: '2027-03-31' });
  await pay(owner, invoice, 1700, { date: '2027-04-01' });
  await owner.post(`/documents/${(await addIssued(owner, [line(1, 9)], { issueDate: '2027-01-02' })).id}/void`);
  await addDraft(owner, [line(1, 9)], { issueDate: '2027-01-02' });
  await addIssued(owner, [line(1, 9)], { issueDate: '2027-04-01' });
  const { url: attachmentUrl } = await owner.post('/uploads', fileForm('scan', 'bill.pdf', 'application/pdf'));
  const bill = await addIssued(owner, [line(1, 300, 20)], {
    type: 'purchaseInvoice',
    issueDate: '2027-02-01',
    attachmentUrl,
  });
  await pay(owner, bill, 360, { date: '2027-02-02' });

  const files = filesOfZip(await owner.get('/exports/period.zip?from=2027-01-01&to=2027-03-31'));
  assert.deepEqual(
    Object.keys(files).filter((name) => name.includes('/')),
    [
      'Sales/Invoices/INV-0002.pdf',
      'Purchases/Purchase invoices/BILL-0001.pdf',
      'Purchases/Purchase invoices/BILL-0001 bill.pdf',
      'Sales/Invoices/INV-0001.pdf',
      'Sales/Credit notes/CN-0001.pdf',
    ],
  );
  assert.deepEqual(cellsOf(rowsOfCsv(files['Sales.csv']), 'Number', 'Status', 'Tax rate', 'Before tax', 'Tax'), [
    ['INV-0002', 'Void', '0', '0.00', '0.00'],
    ['INV-0001', 'Paid', '5', '5.00', '0.25'],
    ['INV-0001', 'Paid', '20', '20.00', '4.00'],
    ['CN-0001', 'Sent', '20', '-10.00', '-2.00'],
  ]);
  assert.deepEqual(cellsOf(rowsOfCsv(files['Payments.csv']), 'Number', 'Money in', 'Money out'), [
    ['BILL-0001', '', '3.60'],
    ['INV-0001', '0.25', ''],
  ]);
  assert.equal(rowsOfCsv(files['Tax by rate.csv']).at(-1)['Tax due'], '1.65');
  assert.equal(rowsOfCsv(files['Aged receivables.csv']).at(-1).Total, '17.00');
  assert.equal(Object.keys(filesOfZip(await owner.get('/exports/period.zip?pdfs=false'))).length, 11);
});

test('the owner’s archive has every table and upload, and no secret, neighbour or private row', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const [ours, theirs] = [await seedRecords(owner), await seedRecords(neighbour)];
  await addDraft(
    owner,
    Array.from({ length: 600 }, () => line(1, 1)),
  );
  const colleague = await newStaff(owner, { settings: 'view edit', assistant: 'view create', chat: 'view create' });
  await colleague.refused(403, 'GET', '/exports/workspace.zip');
  await colleague.post('/uploads', fileForm('private-file', 'unattached.txt'));
  await colleague.post('/assistant', { question: 'private-question' });
  for (const [name, memberIds] of [
    ['private-channel', []],
    ['shared-channel', [owner.user.id]],
  ]) {
    const channel = await colleague.post('/channels', { name, memberIds });
    await colleague.post(`/channels/${channel.id}/messages`, { text: `${name} message` });
  }
  const idOf = async (name) => (await owner.post('/uploads', fileForm('kept', name))).url.split('/').at(-1);
  const [kept, lost] = [await idOf('Größe?.txt'), await idOf('lost.txt')];
  await rm(path.join(server.settings.DATA_DIR, 'uploads', owner.workspace.id, lost));

  const files = filesOfZip(await owner.get('/exports/workspace.zip'));
  const missing = (await workspaceTables(server.db)).filter(({ name }) => !files[`tables/${name}.csv`]);
  assert.deepEqual(
    missing.map(({ name }) => name),
    ['pushTokens'],
  );
  const stored = await server.db
    .selectFrom('documentLines')
    .select('id')
    .where('workspaceId', '=', owner.workspace.id)
    .execute();
  assert.deepEqual(
    cellsOf(rowsOfCsv(files['tables/documentLines.csv']), 'id').flat().sort(),
    stored.map(({ id }) => id).sort(),
  );
  assert.equal(String(files[`uploads/${kept}/Größe-.txt`]), 'kept');
  assert.ok(files[`uploads/${lost}/lost.txt.missing.txt`]);

  const everything = Object.entries(files).flat().join('\n');
  assert.ok([ours.invoice.id, colleague.email, 'shared-channel message'].every((text) => everything.includes(text)));
  const secrets = {
    accounts: 'passwordHash',
    apiKeys: 'keyDigest',
    webhooks: 'sealedSecret',
    invites: 'codeDigest',
    paymentConnections: 'sealedSecrets',
    mailboxes: 'sealedSecrets',
    inquiryForms: 'token',
    pushTokens: 'token',
  };
  const withheld = ['private-', theirs.invoice.id, neighbour.email, neighbour.workspace.id];
  for (const [table, column] of Object.entries(secrets))
    withheld.push(...(await server.db.selectFrom(table).select(column).execute()).map((row) => row[column]));
  for (const text of withheld) assert.ok(!everything.includes(text), text);
});

test('an archive breaks rather than end early, and stops being made when its reader leaves', async () => {
  async function* failing() {
    yield { name: 'a.txt', content: 'a' };
    throw new Error('The disk failed');
  }
  await assert.rejects((await zipOf(failing(), new Date())).toArray(), /disk failed/);

  let ended;
  const hasEnded = new Promise((resolve) => (ended = resolve));
  async function* endless() {
    try {
      for (let count = 0; ; count += 1) yield { name: `${count}`, content: Buffer.alloc(100_000), compress: false };
    } finally {
      ended();
    }
  }
  for await (const _ of await zipOf(endless(), new Date())) break;
  await hasEnded;
});

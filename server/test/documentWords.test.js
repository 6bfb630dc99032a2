import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { newPortalUser } from './support/caller.js';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { importFile } from './support/imports.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { act, linkTo, visit, wordsOf } from './support/proposals.js';
import { addClient, addIssued, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2026-06-15T10:00:00Z' });
const pageOf = async (owner, document) => wordsOf(await visit(await linkTo(owner, document)));
const archiveOf = async (owner) => filesOfZip(await owner.get('/exports/period.zip?pdfs=false'));
const cellsOf = (csv, ...columns) => rowsOfCsv(csv).map((row) => columns.map((name) => row[name]));

describe('an invoice of 1,000 with 100 paid and the rest written off', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 100_000)]);
  await pay(owner, invoice, 10_000);
  await act(owner, invoice, 'write-off', { reason: 'Closed down' });

  test('is not called paid or credited on the client’s page', async () => {
    const words = await pageOf(owner, invoice);
    assert.match(words, /INV-0001 Written off .*Written off \D*900\.00/);
    assert.doesNotMatch(words, /is paid|Credited|Closed down/);
  });

  test('nor in print', { skip: NO_PDF_READER }, async () => {
    const text = textOf(await owner.get(`/documents/${invoice.id}/pdf`));
    assert.match(text, /Written off \D*900\.00/);
    assert.doesNotMatch(text, /credited/i);
    assert.equal(text.match(/paid/gi).length, 1);
  });

  test('nor in the exports, which show the write-off', async () => {
    assert.deepEqual(cellsOf(await owner.get('/documents?format=csv'), 'Status', 'Paid', 'Credited', 'Written off'), [
      ['Written off', '100.00', '0.00', '900.00'],
    ]);
    const files = await archiveOf(owner);
    assert.deepEqual(cellsOf(files['Sales.csv'], 'Status'), [['Written off']]);
    assert.deepEqual(cellsOf(files['Write-offs and adjustments.csv'], 'Number', 'Note', 'Amount'), [
      ['INV-0001', 'Closed down', '900.00'],
    ]);
  });

  test('nor by the assistant', async () => {
    const ask = (question) => owner.post('/assistant', { question });
    const { text } = await ask('What is the status of INV-0001?');
    assert.match(text, /Written off, .*100\.00 paid, .*900\.00 written off/);
    assert.doesNotMatch(text, /paid Jun/);
    assert.doesNotMatch(JSON.stringify(await ask('Which invoices are paid?')), /INV-0001/);
    assert.match(JSON.stringify(await ask('Invoices by status')), /Written off/);
  });
});

test('the accountant is told of a credit note on an imported invoice, outside the period’s revenue', async () => {
  const owner = await server.newOwner();
  await importFile(owner, 'invoices', ['Number,Customer,Date,Balance', 'OLD-1,Harbour Tools,2026-06-01,1190.00']);
  await send(owner, await act(owner, (await owner.get('/documents')).items[0], 'return', {}));
  const files = await archiveOf(owner);
  assert.deepEqual(cellsOf(files['Sales.csv'], 'Number', 'Total'), [['CN-0001', '0.00']]);
  assert.deepEqual(cellsOf(files['Write-offs and adjustments.csv'], 'Number', 'Note', 'Amount'), [
    ['OLD-1', 'CN-0001', '1190.00'],
  ]);
});

test('a tax label states a rate of a sum only when that is the tax', async () => {
  const owner = await server.newOwner();
  const pageWith = async (lines) => pageOf(owner, await addIssued(owner, lines));
  assert.match(await pageWith([line(10, 250, 19)]), /Tax 19% on \D25\.00 \D4\.75/);
  assert.match(await pageWith(Array(10).fill(line(1, 250, 19))), /Tax 19%, rounded by line \(net \D25\.00\) \D4\.80/);
});

test('the portal lists a client’s own issued credit notes, and shows them on their invoice', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const user = await newPortalUser(owner, client);
  const invoice = await addIssued(owner, [line(3, 1000)], { partyId: client.id });
  const draftOne = ({ id, lines }) => act(owner, { id }, 'return', { lines: [{ lineId: lines[0].id, qty: 1 }] });
  await send(owner, await draftOne(invoice));
  await draftOne(invoice);
  await send(owner, await draftOne(await addIssued(owner, [line(1, 500)])));

  const numbersOf = (documents) => documents.map(({ number }) => number);
  assert.deepEqual(numbersOf((await user.get('/portal/invoices?withCreditNotes=true')).items), ['CN-0001', 'INV-0001']);
  assert.deepEqual(numbersOf((await user.get(`/portal/documents/${invoice.id}`)).followers), ['CN-0001']);
});

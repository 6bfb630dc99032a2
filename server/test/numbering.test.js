import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { importFile } from './support/imports.js';
import { addClient, addDraft, addIssued, line, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-01-20T12:00:00Z' });
const [PATH, LINES] = ['/numbering/salesInvoice', [line(1, 100)]];

async function ownerWith(numbering) {
  const owner = await server.newOwner();
  await owner.patch(PATH, numbering);
  return owner;
}
const numberOn = async (owner, issueDate) => (await addIssued(owner, LINES, { issueDate })).number;

test('a prefix with the year counts each year from 1, by issue date', async () => {
  const owner = await ownerWith({ prefix: 'RE-{YYYY}-' });
  const numbers = [];
  for (const date of ['2026-12-30', '2027-01-02', '2026-12-31']) numbers.push(await numberOn(owner, date));
  assert.deepEqual(numbers, ['RE-2026-0001', 'RE-2027-0001', 'RE-2026-0002']);
  assert.equal((await addDraft(owner, LINES)).number, null);
  assert.equal((await owner.patch(PATH, { prefix: '{YY}/', nextSerial: 40 })).nextNumber, '27/0040');
  assert.equal(await numberOn(owner, '2026-12-31'), '26/0003');
  assert.equal((await owner.post('/assistant', { question: 'invoice 26/0003' })).result.amount, 100);
  assert.ok((await owner.refused(400, 'PATCH', PATH, { prefix: 'RE-{MM}-' })).fields.prefix);
  assert.ok((await owner.refused(409, 'PATCH', PATH, { nextSerial: 39 })).fields.nextSerial);
});

test('a series goes on when its typed year becomes {YYYY}, and after an import', async () => {
  const owner = await ownerWith({ prefix: 'RE-2027-', nextSerial: 42 });
  assert.equal((await owner.patch(PATH, { prefix: 'RE-{YYYY}-' })).nextNumber, 'RE-2027-0042');
  const file = ['Invoice Number,Customer,Invoice Date,Amount Due', 'RE-2027-0050,Harbour,2027-01-15,10.00'];
  await importFile(owner, 'invoices', file);
  assert.equal(await numberOn(owner), 'RE-2027-0051');
});

test('last year’s series goes on too', async () => {
  const owner = await ownerWith({ prefix: 'RE-2026-', nextSerial: 42 });
  assert.equal((await owner.patch(PATH, { prefix: 'RE-{YYYY}-' })).nextNumber, 'RE-2027-0001');
  assert.equal(await numberOn(owner, '2026-12-31'), 'RE-2026-0042');
  for (const prefix of ['RE-2026-', 'RE-{YYYY}-']) await owner.patch(PATH, { prefix });
  assert.equal(await numberOn(owner, '2026-12-31'), 'RE-2026-0043');
});

test('numbers given at issue have no gaps, whatever happens to drafts', async () => {
  const owner = await ownerWith({ numberAtIssue: true });
  const drafts = [];
  for (const issueDate of ['2026-12-01', undefined, undefined, undefined, undefined])
    drafts.push(await addDraft(owner, LINES, { issueDate }));
  assert.deepEqual(new Set(drafts.map(({ number }) => number)), new Set([null]));
  const [closed, deleted, voided, ...kept] = drafts;
  await owner.patch('/workspace', { lockDate: '2026-12-31' });
  await owner.refused(409, 'POST', `/documents/${closed.id}/send`);
  await owner.call('DELETE', `/documents/${deleted.id}`);
  assert.equal((await owner.post(`/documents/${voided.id}/void`)).number, null);
  const issued = await Promise.all(kept.map((draft) => send(owner, draft)));
  assert.deepEqual(issued.map(({ number }) => number).sort(), ['INV-0001', 'INV-0002']);
  assert.equal((await owner.get('/documents?q=INV-0002')).items.length, 1);
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('a draft keeps the number that it has, and gets one when it is issued without', async () => {
  const owner = await server.newOwner();
  const numbered = await addDraft(owner, LINES);
  await owner.patch(PATH, { numberAtIssue: true });
  const unnumbered = await addDraft(owner, LINES);
  await owner.patch(PATH, { numberAtIssue: false });
  assert.equal((await send(owner, unnumbered)).number, 'INV-0002');
  assert.equal((await send(owner, numbered)).number, 'INV-0001');
});

test('messages, files and the audit log read well for a draft with no number', async () => {
  const owner = await ownerWith({ numberAtIssue: true });
  const partyId = (await addClient(owner)).id;
  await addDraft(owner, LINES, { partyId });
  const { id, warnings } = await addDraft(owner, LINES, { partyId });
  assert.equal(warnings[0].message, 'A draft has the same party, date and total.');
  const refusal = await owner.refused(409, 'POST', `/documents/${id}/payments`, { amount: 1, method: 'cash' });
  assert.equal(refusal.message, 'This document is not an issued invoice.');
  assert.match((await owner.call('GET', `/documents/${id}/pdf`)).headers.get('content-disposition'), /Invoice\.pdf/);
  assert.equal((await owner.get('/audit-entries')).items[0].label, 'Harbour Tools');
  const { result } = await owner.post('/assistant', { question: 'list draft invoices' });
  assert.equal(result.rows[0].label, 'Invoice · Harbour Tools');
});

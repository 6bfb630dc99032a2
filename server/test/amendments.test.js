import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileForm, newStaff } from './support/caller.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { addIssued, line, reread } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const LATE = { issueDate: '2024-03-01', dueDate: '2024-03-15' };
const eventsOf = async (owner, { id }) => (await owner.get(`/documents/${id}/history`)).events;

test('what is overdue, the page and the PDF follow a new due date', { skip: NO_PDF_READER }, async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 4000)], LATE);
  const { url } = await owner.post(`/documents/${invoice.id}/share-link`);
  const pdfText = async () => textOf(Buffer.from(await (await fetch(`${url}/pdf`)).arrayBuffer()));
  assert.doesNotMatch(await pdfText(), /2090/);
  await owner.patch('/workspace', { lockDate: '2024-12-31' });

  const moved = await owner.patch(`/documents/${invoice.id}`, { dueDate: '2090-06-30' });
  assert.deepEqual([moved.status, moved.balance, moved.daysOverdue], ['sent', 4000, 0]);
  assert.deepEqual((await owner.get('/documents?overdue=true')).items, []);
  assert.match(await (await fetch(url)).text(), /2090/);
  assert.match(await pdfText(), /2090/);
  const change = (await eventsOf(owner, invoice)).find(({ kind }) => kind === 'dueDateChanged');
  assert.equal(change.note, '2024-03-15 → 2090-06-30');
});

test('private notes and the file can change, each with one line in the history', async () => {
  const owner = await server.newOwner();
  const bill = await addIssued(owner, [line(1, 4000)], { type: 'purchaseInvoice' });
  const { url } = await owner.post('/uploads', fileForm('%PDF-1.4\n', 'bill.pdf'));
  const changes = { privateNotes: 'Ask for a discount', attachmentUrl: url, dueDate: bill.dueDate };
  await owner.patch(`/documents/${bill.id}`, changes);
  const again = await owner.patch(`/documents/${bill.id}`, changes);
  assert.deepEqual([again.privateNotes, again.attachmentUrl], [changes.privateNotes, url]);
  await owner.patch(`/documents/${bill.id}`, { attachmentUrl: null });
  assert.deepEqual(
    (await eventsOf(owner, bill)).map(({ kind }) => kind),
    ['fileRemoved', 'fileAttached', 'privateNotesChanged', 'sent', 'created'],
  );
});

test('nothing else changes after issue, and a refusal changes nothing', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 4000)], LATE);
  const path = `/documents/${invoice.id}`;
  for (const fixed of [{ notes: 'New' }, { issueDate: '2024-03-02' }, { lines: [line(1, 1)] }, { send: {} }])
    assert.equal((await owner.refused(409, 'PATCH', path, { privateNotes: 'Lost', ...fixed })).code, 'notDraft');
  assert.ok((await owner.refused(400, 'PATCH', path, { dueDate: '2024-02-29' })).fields.dueDate);
  await owner.refused(409, 'PATCH', path, { privateNotes: 'Lost', version: invoice.version - 1 });
  await (await newStaff(owner, { invoices: 'view', purchases: 'view edit' })).refused(403, 'PATCH', path, LATE);
  assert.equal((await reread(owner, invoice)).version, invoice.version);

  const proposal = await addIssued(owner, [line(1, 4000)], { type: 'proposal' });
  await owner.refused(409, 'PATCH', `/documents/${proposal.id}`, { dueDate: '2090-06-30' });
  assert.equal((await owner.patch(`/documents/${proposal.id}`, { privateNotes: 'Keen' })).privateNotes, 'Keen');
});

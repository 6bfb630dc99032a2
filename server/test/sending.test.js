import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEND_QUESTIONS as askAbout } from '#domain/sending.js';
import { newStaff } from './support/caller.js';
import { addClient, addDraft, addIssued, addProduct, line, reread, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2026-06-15T10:00:00Z' });
const send = { askAbout };

test('one call saves and issues a new draft, a changed one or a return', async () => {
  const owner = await server.newOwner();
  const invoice = await addDraft(owner, [line(2, 100)], { send });
  assert.deepEqual([invoice.status, invoice.balance], ['sent', 200]);

  const { id, version, status } = await addDraft(owner, [line(1, 100)]);
  const changed = await owner.patch(`/documents/${id}`, { version, lines: [line(3, 100)], send });
  assert.deepEqual([status, changed.status, changed.total], ['draft', 'sent', 300]);

  assert.equal((await owner.post(`/documents/${invoice.id}/return`, { send })).status, 'sent');
  assert.equal((await reread(owner, invoice)).balance, 0);
});

test('the draft is saved, and issued only once every question is answered', async () => {
  const owner = await server.newOwner();
  const item = await addProduct(owner);
  const { id: warehouseId } = await owner.post('/warehouses', { name: 'Van' });
  await owner.post('/warehouses', { name: 'Yard' });
  const draft = await addDraft(owner, [line(1, 100, 0, { itemId: item.id })], { issueDate: '2026-05-31', send });
  assert.deepEqual([draft.status, draft.question], ['draft', 'warehouse']);

  const sendAsking = (about) =>
    owner.post(`/documents/${draft.id}/send`, { version: draft.version, warehouseId, askAbout: about });
  const audited = async () => (await owner.get('/audit-entries')).items.length;
  const auditedBefore = await audited();
  assert.equal((await sendAsking(askAbout)).question, 'earlierMonth');
  const { question, warnings } = await sendAsking(['warnings']);
  assert.deepEqual([question, warnings.map(({ code }) => code)], ['warnings', ['stockShortage']]);
  assert.deepEqual([await stockOf(owner, item), await audited()], [0, auditedBefore]);
  assert.deepEqual([(await sendAsking([])).status, await stockOf(owner, item)], ['sent', -1]);
});

test('a duplicate is named once', async () => {
  const owner = await server.newOwner();
  const { partyId } = await addIssued(owner, [line(1, 100)]);
  const { status, question, warnings } = await addDraft(owner, [line(1, 100)], { partyId, send });
  assert.deepEqual([status, question, warnings.length], ['draft', 'warnings', 1]);
});

test('someone who may only create cannot send along with saving, and nothing is saved', async () => {
  const owner = await server.newOwner();
  const clerk = await newStaff(owner, { invoices: 'view create', proposals: 'view create edit' });
  const body = { type: 'salesInvoice', partyId: (await addClient(owner)).id, lines: [line(1, 100)] };
  await clerk.refused(403, 'POST', '/documents', { ...body, send: {} });
  const { fields } = await owner.refused(400, 'POST', '/documents', { ...body, send: { askAbout: ['colour'] } });
  assert.deepEqual(Object.keys(fields), ['send.askAbout[0]']);
  assert.deepEqual((await owner.get('/documents')).items, []);
});

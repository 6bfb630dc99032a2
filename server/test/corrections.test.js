import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#domain/dates.js';
import { verify } from '#server/verify/verify.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { addClient, addDraft, addIssued, addProduct, line, reread, send, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const creditOf = async (owner, id, side = 'sales') => (await owner.get(`/clients/${id}/credit?side=${side}`)).credit;
const figures = ({ subtotal, taxTotal, total }) => [subtotal, taxTotal, total];

async function stocked() {
  const owner = await server.newOwner();
  await owner.post('/warehouses', { name: 'Shop' });
  return { owner, item: await addProduct(owner) };
}

test('an amount typed with tax is credited to the cent, and moves no stock', async () => {
  const { owner, item } = await stocked();
  const invoice = await addIssued(owner, [line(2, 6000, 20, { itemId: item.id })], { pricesIncludeTax: true });
  const [path, lineId] = [`/documents/${invoice.id}/return`, invoice.lines[0].id];
  const draft = await owner.post(path, { lines: [{ lineId, amountWithTax: 1200 }] });
  assert.deepEqual(figures(draft), [1000, 200, 1200]);

  // No amount before tax gives 999.
  await owner.patch(`/documents/${draft.id}`, {
    lines: [{ kind: 'credit', sourceLineId: lineId, amountWithTax: 999 }],
  });
  assert.deepEqual(figures(await send(owner, draft)), [832, 167, 999]);
  assert.equal(await stockOf(owner, item), -2);

  const tooMuch = await owner.refused(409, 'POST', path, { lines: [{ lineId, amountWithTax: 11002 }] });
  assert.ok(tooMuch.fields['lines[0].amountWithTax']);
  await owner.refused(400, 'POST', path, { lines: [{ lineId, amount: 100, amountWithTax: 120 }] });
  const rest = await send(owner, await owner.post(path, { lines: [{ lineId, amountWithTax: 11001 }] }));
  assert.deepEqual(figures(rest), [9168, 1833, 11001]);
  assert.equal((await reread(owner, invoice)).balance, 0);
});

for (const [side, type, invoiceType, moved] of [
  ['sales', 'salesReturn', 'salesInvoice', 2],
  ['purchases', 'purchaseReturn', 'purchaseInvoice', -2],
]) {
  test(`a ${type} with no invoice is credit that can be applied, voided and refunded`, async () => {
    const { owner, item } = await stocked();
    const lines = [line(2, 1000, 20, { itemId: item.id })];
    const note = await addIssued(owner, lines, { type });
    const { partyId } = note;
    assert.deepEqual([note.status, note.total, note.balance, note.dueDate], ['sent', 2400, 0, note.issueDate]);
    assert.deepEqual([await creditOf(owner, partyId, side), await stockOf(owner, item)], [2400, moved]);

    const invoice = await addIssued(owner, [line(1, 3000)], { type: invoiceType, partyId });
    assert.equal((await owner.post(`/documents/${invoice.id}/apply-credit`)).balance, 600);
    await owner.refused(409, 'POST', `/documents/${note.id}/void`);
    await owner.post(`/documents/${invoice.id}/withdraw-credit`);
    await owner.post(`/documents/${note.id}/void`);
    assert.deepEqual([await creditOf(owner, partyId, side), await stockOf(owner, item)], [0, 0]);

    const copy = await owner.post(`/documents/${note.id}/duplicate`);
    await send(owner, await owner.patch(`/documents/${copy.id}`, { restock: false }));
    await owner.post(`/clients/${partyId}/credit/refunds`, { side, amount: 2400, method: 'bank' });
    assert.deepEqual([await creditOf(owner, partyId, side), await stockOf(owner, item)], [0, 0]);
    assert.deepEqual(await verify(server.app.services.database), []);
  });
}

test('the draft of a credit note with no invoice is edited like any other, but not issued ahead', async () => {
  const owner = await server.newOwner();
  await owner.patch('/workspace', { defaultNotes: 'Please pay promptly' });
  const draft = await addDraft(owner, [line(1, 500)], { type: 'salesReturn' });
  const other = await addClient(owner, { name: 'Quay Marine' });
  const changes = { partyId: other.id, lines: [line(1, 999, 20)], pricesIncludeTax: true };
  const edited = await owner.patch(`/documents/${draft.id}`, { ...changes, issueDate: addDays(draft.issueDate, 2) });
  assert.deepEqual([edited.partyName, edited.notes, ...figures(edited)], ['Quay Marine', '', 832, 167, 999]);
  assert.ok((await owner.refused(400, 'POST', `/documents/${draft.id}/send`)).fields.issueDate);
});

test('a credit note with no invoice shows wherever credit notes do', { skip: NO_PDF_READER }, async () => {
  const owner = await server.newOwner();
  const note = await addIssued(owner, [line(1, 5000, 20)], { type: 'salesReturn' });
  const visitor = await newPortalUser(owner, { id: note.partyId });
  const { url } = await owner.post(`/documents/${note.id}/share-link`);

  assert.match(await (await fetch(url)).text(), /CN-0001/);
  assert.match(textOf(Buffer.from(await (await fetch(`${url}/pdf`)).arrayBuffer())), /Credit note[^]*60\.00/);
  assert.equal((await visitor.get(`/portal/documents/${note.id}`)).total, 6000);
  assert.equal((await visitor.get('/portal/account')).credit, 6000);
  const { closing, items: rows } = await visitor.get('/portal/statement');
  assert.deepEqual([closing, rows.map(({ number, amount }) => [number, amount])], [-6000, [['CN-0001', -6000]]]);
  assert.equal((await owner.get('/dashboard')).revenueThisMonth, -5000);
  assert.equal((await owner.post('/assistant', { question: 'list credit notes' })).result.count, 1);
  assert.ok((await owner.get(`/documents/${note.id}/email-draft`)).subject.includes('CN-0001'));

  const kept = await addClient(owner, { name: 'Quay Marine' });
  assert.equal((await owner.post(`/clients/${kept.id}/merge`, { duplicateId: note.partyId })).credit, 6000);
  await owner.post(`/documents/${note.id}/void`);
  assert.equal(await creditOf(owner, kept.id), 0);
});

test('a credit note with no invoice needs the permission of its side', async () => {
  const owner = await server.newOwner();
  const buyer = await newStaff(owner, { purchases: 'view create' });
  const input = { partyId: (await addClient(owner)).id, lines: [line(1, 500)] };
  await buyer.refused(403, 'POST', '/documents', { ...input, type: 'salesReturn' });
  assert.equal((await buyer.post('/documents', { ...input, type: 'purchaseReturn' })).number, 'DN-0001');
});

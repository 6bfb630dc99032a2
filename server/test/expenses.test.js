import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { fileForm, newStaff } from './support/caller.js';
import { addClient, addDraft, addIssued, creditNote, line, send } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-04-20';
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

const FUEL = { total: 6480, date: TODAY, description: 'Diesel', taxRate: 8 };

async function newFirm(currency = 'EUR') {
  const owner = await server.newOwner({ currency });
  const { id: bankAccountId } = await owner.post('/bank-accounts', { name: 'Current' });
  return {
    ...{ owner, bankAccountId },
    spend: (details) => owner.post('/expenses', { ...FUEL, bankAccountId, ...details }),
    inBank: async () => (await owner.get(`/bank-accounts/${bankAccountId}`)).balance,
    spent: async () => (await owner.get('/reports/expenses')).total,
  };
}

test('an expense is paid at its typed total, needs no supplier, and is voided whole', async () => {
  const { owner, spend, inBank, spent } = await newFirm();
  const { url } = await owner.post('/uploads', fileForm('%PDF-', 'fuel.pdf', 'application/pdf'));
  const { id, type, subtotal, taxTotal, total, status, partyId } = await spend({
    categoryId: 'fuel',
    attachmentUrl: url,
  });
  assert.deepEqual([type, subtotal, taxTotal, total, status], ['purchaseInvoice', 6000, 480, 6480, 'paid']);
  assert.deepEqual([await inBank(), await spent(), (await owner.get('/clients')).items], [-6480, 6000, []]);
  const [listed] = (await owner.get('/expenses?q=dies')).items;
  assert.deepEqual([listed.description, listed.categoryName], ['Diesel', 'Fuel and vehicles']);

  const twin = await spend();
  assert.deepEqual([twin.partyId, twin.warnings[0].code], [partyId, 'duplicateDocument']);
  for (const each of [id, twin.id]) assert.equal((await owner.post(`/expenses/${each}/void`)).status, 'void');
  assert.deepEqual([await inBank(), await spent(), (await owner.get('/expenses')).items], [0, 0, []]);
});

test('no tax is claimed unless named, sales tax is a cost, and wages are outside tax', async () => {
  const { owner, spend, spent } = await newFirm('USD');
  await owner.post('/tax-rates', { name: 'Sales tax', rate: 7, isDefault: true });
  assert.equal((await spend({ taxRate: undefined })).taxTotal, 0);
  await spend();
  assert.equal(await spent(), 2 * 6480);
  await spend({ taxRate: undefined, categoryId: 'wages' });
  for (const basis of ['invoice', 'cash']) {
    assert.equal((await owner.get(`/reports/tax?basis=${basis}`)).purchases, 6480 + 6000);
    assert.equal((await owner.get(`/reports/profit?basis=${basis}`)).expenses, 3 * 6480);
  }
});

test('a refused expense leaves nothing behind, and a repeated one counts once', async () => {
  const { owner, spent } = await newFirm();
  const refusal = (status, details) => owner.refused(status, 'POST', '/expenses', { ...FUEL, ...details });
  assert.ok((await refusal(400, { date: '2027-04-21' })).fields.date);
  assert.ok((await refusal(404, { categoryId: 'yachts' })).fields.categoryId);
  assert.ok((await refusal(404, { bankAccountId: 'none' })).fields.bankAccountId);
  await (await newStaff(owner, { purchases: 'view create' })).refused(403, 'POST', '/expenses', FUEL);
  const march = () => owner.post('/expenses', { ...FUEL, date: '2027-03-05' }, { 'Idempotency-Key': 'fuel' });
  const { id, number } = await march();
  await march();
  assert.deepEqual([number, await spent()], ['BILL-0001', 6000]);

  await owner.patch('/workspace', { lockDate: '2027-03-31' });
  assert.equal((await refusal(409, { date: '2027-03-31' })).code, 'periodLocked');
  assert.equal((await owner.refused(409, 'POST', `/expenses/${id}/void`)).code, 'periodLocked');
  await owner.refused(409, 'PATCH', `/documents/${id}/filing`, { categoryId: 'rent' });
});

test('bills take a category, also later, and one in use keeps its name', async () => {
  const { owner } = await newFirm();
  const { id: categoryId } = await owner.post('/expense-categories', { name: 'Seeds' });
  await owner.refused(409, 'POST', '/expense-categories', { name: 'wages' });
  const bill = await addIssued(owner, [line(1, 100)], { type: 'purchaseInvoice', categoryId: 'rent' });
  const sale = { type: 'salesInvoice', partyId: bill.partyId, lines: [line(1, 1)], categoryId };
  assert.ok((await owner.refused(400, 'POST', '/documents', sale)).fields.categoryId);
  await owner.patch(`/documents/${bill.id}/filing`, { categoryId });
  await owner.remove(`/expense-categories/${categoryId}`);
  assert.equal((await owner.get(`/documents/${bill.id}/filing`)).categoryName, 'Seeds');
  assert.deepEqual((await owner.get('/expense-categories?q=seeds')).items, []);
});

test('an expense is passed on once, and waits again when its invoice goes', async () => {
  const { owner, spend } = await newFirm();
  const { id: partyId } = await addClient(owner);
  const expense = await spend({ clientId: partyId });
  const waiting = async () => (await owner.get(`/clients/${partyId}/expenses`)).items.map(({ amount }) => amount);
  const passed = line(1, 6000, 0, { expenseId: expense.id });
  const again = (lines, details) =>
    owner.refused(409, 'POST', '/documents', { type: 'salesInvoice', partyId, lines, ...details });
  assert.deepEqual(await waiting(), [6000]);
  await again([passed, passed]);
  await again([passed], { partyId: (await addClient(owner, { name: 'Other' })).id });

  await owner.remove(`/documents/${(await addDraft(owner, [passed], { partyId })).id}`);
  const draft = await addDraft(owner, [line(1, 5), passed], { partyId });
  await owner.patch(`/documents/${draft.id}`, { lines: [{ ...passed, id: draft.lines[1].id }] });
  assert.equal((await again([passed])).code, 'alreadyPassedOn');
  const copy = await owner.post(`/documents/${(await send(owner, draft)).id}/correct`);
  assert.deepEqual([await waiting(), (await owner.get(`/documents/${expense.id}/filing`)).invoiceId], [[], copy.id]);
  await owner.post(`/documents/${(await send(owner, copy)).id}/void`);
  assert.deepEqual(await waiting(), [6000]);
  await creditNote(owner, expense, 1);
  assert.deepEqual(await waiting(), []);
});

test('tax, loans and drawings move the bank and are no expense', async () => {
  const { owner, bankAccountId, inBank, spent } = await newFirm();
  const move = (kind, amount, date = TODAY) => owner.post('/other-money', { kind, amount, date, bankAccountId });
  const loan = await move('loanReceived', 50000, '2027-03-01');
  await move('taxPaid', 7000);
  await owner.remove(`/other-money/${(await move('drawings', 300)).id}`);
  const { items } = await owner.get(`/bank-accounts/${bankAccountId}/movements`);
  assert.deepEqual([await inBank(), await spent(), items.map(({ amount }) => amount)], [43000, 0, [-7000, 50000]]);
  await owner.patch('/workspace', { lockDate: '2027-03-31' });
  await owner.refused(409, 'DELETE', `/other-money/${loan.id}`);
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('an expense of a closed period is returned and refunded, as its refusal advises', async () => {
  const { owner, spend, inBank, bankAccountId } = await newFirm();
  const fuel = await spend({ date: '2027-03-10' });
  await owner.patch('/workspace', { lockDate: '2027-03-31' });
  assert.match((await owner.refused(409, 'POST', `/expenses/${fuel.id}/void`)).message, /a return dated today/);
  await creditNote(owner, fuel, 1);
  const refund = { amount: 6480, side: 'purchases', method: 'bank', bankAccountId };
  await owner.post(`/clients/${fuel.partyId}/credit/refunds`, refund);
  assert.equal(await inBank(), 0);
});

test('the supplier that stands for many is merged with nobody', async () => {
  const { owner, spend } = await newFirm();
  const ids = [(await spend()).partyId, (await addClient(owner)).id];
  for (const [id, duplicateId] of [ids, ids.toReversed()])
    assert.equal((await owner.refused(409, 'POST', `/clients/${id}/merge`, { duplicateId })).code, 'standsForMany');
});

test('a credit note whose credit has been used says so when it is voided', async () => {
  const { owner } = await newFirm();
  const invoice = await addIssued(owner, [line(1, 900)]);
  const note = await addIssued(owner, [line(1, 300)], { type: 'salesReturn', partyId: invoice.partyId });
  await owner.post(`/documents/${invoice.id}/apply-credit`, {});
  assert.match((await owner.refused(409, 'POST', `/documents/${note.id}/void`)).message, /used or refunded/);
});

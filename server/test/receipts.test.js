import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { addClient, addIssued, line, reread } from './support/records.js';
import { startServer } from './support/server.js';

const mailServer = await startMailServer();
after(mailServer.close);
const server = await startServer({ env: { SMTP_URL: mailServer.url }, now: '2027-03-10T12:00:00Z' });

async function newFirm() {
  const owner = await server.newOwner({ currency: 'EUR' });
  const { id: partyId } = await addClient(owner, { email: 'payer@example.com' });
  const { id: bankAccountId } = await owner.post('/bank-accounts', { name: 'Current' });
  return {
    ...{ owner, partyId, bankAccountId },
    bill: (total, details) => addIssued(owner, [line(1, total)], { partyId, ...details }),
    receive: (amount, details) =>
      owner.post('/receipts', { partyId, amount, method: 'cheque', bankAccountId, keepRest: true, ...details }),
    credit: async () => (await owner.get(`/clients/${partyId}`)).credit,
    inBank: async () => (await owner.get(`/bank-accounts/${bankAccountId}`)).balance,
    movements: async (id = bankAccountId) =>
      (await owner.get(`/bank-accounts/${id}/movements`)).items.map(({ amount }) => amount),
  };
}

test('a cheque for too much is refused, until the rest is kept; it is one movement, and is reversed as one', async () => {
  const { owner, partyId, bill, receive, credit, inBank, movements } = await newFirm();
  const invoice = await bill(48530);
  const cheque = { amount: 50000, method: 'cheque' };
  assert.equal((await owner.refused(409, 'POST', `/documents/${invoice.id}/payments`, cheque)).code, 'overpayment');
  assert.equal((await owner.refused(409, 'POST', '/receipts', { ...cheque, partyId })).code, 'overpayment');

  const { kept, payments } = await receive(50000);
  const { status, paidAmount } = await reread(owner, invoice);
  assert.deepEqual([status, paidAmount, kept, await credit(), await movements()], ['paid', 48530, 1470, 1470, [50000]]);
  assert.equal((await owner.get('/reports/collected')).total, 50000);

  await owner.post(`/payments/${payments[0].id}/reverse`);
  assert.deepEqual([(await reread(owner, invoice)).balance, await credit(), await inBank()], [48530, 0, 0]);
  assert.deepEqual(await movements(), [-50000, 50000]);
  await owner.refused(409, 'POST', `/payments/${payments[1].id}/reverse`);
});

test('money in advance is credit, which the next invoice offers', async () => {
  const { owner, partyId, bill, receive, credit } = await newFirm();
  await receive(20000);
  assert.equal((await owner.get(`/clients/${partyId}/timeline`)).items[0].amount, 20000);
  const next = await bill(30000);
  assert.equal((await owner.get(`/documents/${next.id}/settlement`)).credit, 20000);
  await receive(500, { inAdvance: true });
  assert.deepEqual([(await reread(owner, next)).balance, await credit()], [30000, 20500]);
  assert.equal((await owner.post(`/documents/${next.id}/apply-credit`)).balance, 9500);
  assert.equal((await owner.get(`/reports/statement?partyId=${partyId}`)).closing, 9500);
});

test('sending can apply the credit, and goes ahead when there is none left', async () => {
  const { owner, partyId, receive } = await newFirm();
  await receive(200);
  const sent = { type: 'salesInvoice', partyId, lines: [line(1, 150)], send: { applyCredit: true } };
  const balances = [];
  for (let count = 0; count < 3; count += 1) balances.push((await owner.post('/documents', sent)).balance);
  assert.deepEqual(balances, [0, 100, 150]);
});

test('reversing or refunding an advance that was spent reopens the invoice that it paid', async () => {
  for (const undo of ['reverse', 'refunds']) {
    const { owner, bill, receive, credit, inBank } = await newFirm();
    const { payments } = await receive(20000);
    const invoice = await bill(15000);
    await owner.post(`/documents/${invoice.id}/apply-credit`);
    await owner.post(`/payments/${payments[0].id}/${undo}`);
    assert.deepEqual([(await reread(owner, invoice)).balance, await credit(), await inBank()], [15000, 0, 0], undo);
  }
});

test('credit that is paid back comes off the latest advance, which then stays as it is', async () => {
  const { owner, partyId, receive } = await newFirm();
  const [first, second] = [await receive(900), await receive(300)].map(({ payments }) => payments[0]);
  await owner.post(`/clients/${partyId}/credit/refunds`, { amount: 400, method: 'bank' });
  const refundable = async ({ id }) => (await owner.get(`/payments/${id}`)).refundable;
  assert.deepEqual([await refundable(first), await refundable(second)], [800, 0]);
  assert.equal((await owner.refused(409, 'POST', `/payments/${second.id}/reverse`)).code, 'hasRefunds');
});

test('a receipt changes account as one, and pages never split it', async () => {
  const { owner, bill, receive, movements } = await newFirm();
  for (const total of [100, 200]) await bill(total);
  const { payments } = await receive(350);
  await receive(7);
  const { id } = await owner.post('/bank-accounts', { name: 'Savings' });
  const moved = await owner.patch(`/payments/${payments[1].id}`, { bankAccountId: id });
  assert.deepEqual([await movements(), await movements(id), moved.bankAccountId], [[7], [350], id]);
  assert.equal((await owner.get(`/bank-accounts/${id}/movements?limit=1`)).nextCursor, null);
});

test('a reference is found in the list and by search, by a role that may see it', async () => {
  const { owner, bill, receive } = await newFirm();
  await bill(100);
  await receive(150, { reference: 'Chq 004417' });
  await receive(9);
  const amounts = async (caller, path) => (await caller.get(path)).items.map(({ amount }) => amount);
  assert.deepEqual(await amounts(owner, '/payments?q=4417'), [50, 100]);
  assert.deepEqual(await amounts(owner, '/payments?q=harbour'), [9, 50, 100]);
  assert.deepEqual(await amounts(owner, '/search?q=004417'), [150]);
  assert.deepEqual(await amounts(await newStaff(owner, { purchases: 'view' }), '/search?q=004417'), []);
});

test('the payer gets one receipt, which names what was kept', { skip: NO_PDF_READER }, async () => {
  const { owner, partyId, receive } = await newFirm();
  const [{ id }] = (await receive(20000, { reference: 'Chq 12' })).payments;
  assert.match(await textOf(await owner.get(`/payments/${id}/pdf`)), /Chq 12.*Kept as your credit.*200\.00/s);
  await owner.post(`/payments/${id}/receipt`);
  const portal = await newPortalUser(owner, { id: partyId });
  assert.equal((await portal.get('/portal/receipts')).items[0].amount, 20000);
});

test('an advance respects the lock date, the role, a merge and a repeated call', async () => {
  const { owner, partyId, receive, credit } = await newFirm();
  const body = { partyId, amount: 700, method: 'card', keepRest: true, date: '2027-02-01' };
  for (let tries = 0; tries < 2; tries += 1) await owner.post('/receipts', body, { 'Idempotency-Key': 'advance' });
  assert.equal(await credit(), 700);
  await (await newStaff(owner, { purchases: 'view edit' })).refused(403, 'POST', '/receipts', body);
  await owner.refused(400, 'POST', '/receipts', { ...body, date: '2027-03-11' });

  const [{ id }] = (await receive(1, { date: '2027-02-02' })).payments;
  await owner.patch('/workspace', { lockDate: '2027-02-28' });
  assert.equal((await owner.refused(409, 'POST', '/receipts', body)).code, 'periodLocked');
  assert.equal((await owner.refused(409, 'POST', `/payments/${id}/reverse`)).code, 'periodLocked');
  const kept = await addClient(owner, { name: 'Harbour Ltd' });
  await owner.post(`/clients/${kept.id}/merge`, { duplicateId: partyId });
  assert.equal((await owner.get(`/clients/${kept.id}`)).credit, 701);
  assert.deepEqual(await verify(server.app.services.database), []);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { newStaff } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { standingOf } from './support/payments.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { addClient, addIssued, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const mailServer = await startMailServer();
after(mailServer.close);
const server = await startServer({ env: { SMTP_URL: mailServer.url }, now: '2027-03-10T12:00:00Z' });

const balancesOf = (owner, documents) => Promise.all(documents.map(async (it) => (await reread(owner, it)).balance));
const balanceOf = async (owner, { id }) => (await owner.get(`/bank-accounts/${id}`)).balance;

async function returned(owner, invoice, qty) {
  const lines = [{ lineId: invoice.lines[0].id, qty }];
  return send(owner, await owner.post(`/documents/${invoice.id}/return`, { lines }));
}

test('one receipt fills the oldest invoices first, or the chosen ones, and gets one email', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { email: 'payer@example.com' });
  const invoices = [];
  for (const issueDate of ['2027-02-01', '2027-01-01', '2027-03-01'])
    invoices.push(await addIssued(owner, [line(1, 1000)], { partyId, issueDate }));
  const receipt = { partyId, method: 'bank' };
  assert.ok((await owner.refused(409, 'POST', '/receipts', { ...receipt, amount: 3001 })).fields.amount);
  const { payments } = await owner.post('/receipts', { ...receipt, amount: 1500 });
  assert.deepEqual(await balancesOf(owner, invoices), [500, 0, 1000]);
  await owner.post('/receipts', { ...receipt, amount: 700, documentIds: [invoices[2].id] });
  await owner.refused(409, 'POST', '/receipts', { ...receipt, amount: 1, documentIds: [invoices[1].id] });
  await owner.refused(404, 'POST', '/receipts', {
    ...receipt,
    amount: 1,
    documentIds: [(await addIssued(owner, [line(1, 5)])).id],
  });
  assert.deepEqual(await balancesOf(owner, invoices), [500, 0, 300]);

  await owner.post(`/payments/${payments[0].id}/receipt`);
  await server.runJob('outbox');
  const [{ subject, text }] = mailServer.to('payer@example.com');
  assert.match(subject, /\$15\.00/);
  assert.match(text, /INV-0002: \$10\.00, now paid in full\s+INV-0001: \$5\.00, with \$5\.00 still due/);
});

test('a receipt is mailed with its PDF, unless its payment is reversed first', { skip: NO_PDF_READER }, async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { email: 'pdf@example.com' });
  const invoice = await addIssued(owner, [line(1, 5000)], { partyId });
  const payments = [];
  for (const amount of [3000, 700]) {
    payments.push(await owner.post(`/documents/${invoice.id}/payments`, { amount, method: 'cash', note: 'Private' }));
    await owner.post(`/payments/${payments.at(-1).id}/receipt`);
  }
  await owner.post(`/payments/${payments[0].id}/refunds`, { amount: 500 });
  await owner.post(`/payments/${payments[1].id}/reverse`);
  await server.runJob('outbox');
  const [{ attachments }, ...others] = mailServer.to('pdf@example.com');
  assert.deepEqual([attachments[0].filename, others], ['Receipt INV-0001 2027-03-10.pdf', []]);
  const text = textOf(attachments[0].content);
  assert.match(text, /INV-0001 \$25\.00 \$30\.00\s+Received \$30\.00\s+Since refunded .\$5\.00\s+Net amount \$25\.00/);
  assert.doesNotMatch(text, /Private/);
  await owner.refused(409, 'GET', `/payments/${payments[1].id}/pdf`);
});

test('a payment cannot be dated in the future', async () => {
  const owner = await server.newOwner();
  const { id } = await addIssued(owner, [line(1, 1000)]);
  const { fields } = await owner.refused(400, 'POST', `/documents/${id}/payments`, {
    amount: 1,
    method: 'cash',
    date: '2027-03-11',
  });
  assert.ok(fields.date);
});

for (const [type, side, creditField, sign] of [
  ['salesInvoice', 'sales', 'credit', 1],
  ['purchaseInvoice', 'purchases', 'supplierCredit', -1],
]) {
  test(`credit on the ${side} side is applied, taken back and refunded`, async () => {
    const owner = await server.newOwner();
    const account = await owner.post('/bank-accounts', { name: 'Current', openingBalance: 10_000 });
    const first = await addIssued(owner, [line(5, 1000)], { type });
    const { partyId } = first;
    const creditLeft = async () => (await owner.get(`/clients/${partyId}`))[creditField];
    await pay(owner, first, 5000, { bankAccountId: account.id });
    await returned(owner, first, 3);
    const second = await addIssued(owner, [line(1, 2000)], { type, partyId });

    await owner.refused(409, 'POST', `/documents/${second.id}/apply-credit`, { amount: 2001 });
    assert.deepEqual(
      [(await owner.post(`/documents/${second.id}/apply-credit`)).status, await creditLeft()],
      ['paid', 1000],
    );
    assert.deepEqual(
      [(await owner.post(`/documents/${second.id}/withdraw-credit`)).balance, await creditLeft()],
      [2000, 3000],
    );
    await owner.refused(409, 'POST', `/documents/${second.id}/withdraw-credit`);

    const refunding = [`/clients/${partyId}/credit/refunds`, { side, method: 'bank', bankAccountId: account.id }];
    const refund = await owner.post(...refunding);
    await owner.refused(409, 'POST', ...refunding);
    assert.deepEqual(
      [await creditLeft(), await balanceOf(owner, account), await balancesOf(owner, [first])],
      [0, 10_000 + sign * 2000, [0]],
    );
    await owner.post(`/refunds/${refund.id}/reverse`);
    await owner.refused(409, 'POST', `/refunds/${refund.id}/reverse`);
    assert.deepEqual([await creditLeft(), await balanceOf(owner, account)], [3000, 10_000 + sign * 5000]);
  });
}

test('a refund by hand reopens the invoice, and is undone before its payment', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 1000)]);
  const payment = await pay(owner, invoice, 1000);
  const refund = await owner.post(`/payments/${payment.id}/refunds`, { amount: 400 });
  assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 400, 0]);
  assert.equal((await owner.refused(409, 'POST', `/payments/${payment.id}/reverse`)).code, 'hasRefunds');
  await owner.post(`/refunds/${refund.id}/reverse`);
  await owner.post(`/payments/${payment.id}/reverse`);
  assert.deepEqual(await standingOf(owner, invoice), ['sent', 1000, 0]);
});

test('undoing a refund never puts money on an invoice that has since been voided', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(1, 1000)]);
  const refund = await owner.post(`/payments/${(await pay(owner, invoice, 1000)).id}/refunds`, {});
  await owner.post(`/documents/${invoice.id}/void`);
  assert.equal((await owner.refused(409, 'POST', `/refunds/${refund.id}/reverse`)).code, 'invoiceVoid');
});

test('the payments list filters, and shows a role only its own side', async () => {
  const owner = await server.newOwner();
  const sale = await addIssued(owner, [line(1, 1000)]);
  await pay(owner, sale, 100, { method: 'cash', date: '2027-03-01' });
  await owner.post(`/payments/${(await pay(owner, sale, 200)).id}/reverse`);
  const out = await pay(owner, await addIssued(owner, [line(1, 1000)], { type: 'purchaseInvoice' }), 300);
  const amountsOf = async (caller, query) => (await caller.get(`/payments?${query}`)).items.map(({ amount }) => amount);
  const expected = {
    '': [300, 200, 100],
    'side=purchases': [300],
    'method=cash': [100],
    'status=reversed': [200],
    'to=2027-03-01': [100],
    'q=inv-0001': [200, 100],
  };
  for (const [query, amounts] of Object.entries(expected))
    assert.deepEqual(await amountsOf(owner, query), amounts, query);

  const clerk = await newStaff(owner, { invoices: 'view edit delete' });
  assert.deepEqual(await amountsOf(clerk, ''), [200, 100]);
  await clerk.refused(403, 'GET', '/payments?side=purchases');
  await clerk.refused(403, 'GET', `/payments/${out.id}`);
  await clerk.refused(403, 'POST', `/payments/${out.id}/refunds`, {});
  await clerk.refused(403, 'GET', `/clients/${out.partyId}/credit?side=purchases`);
});

test('a bank balance is its opening balance plus its movements', async () => {
  const owner = await server.newOwner();
  const current = await owner.post('/bank-accounts', { name: 'Current', openingBalance: 1000 });
  const savings = await owner.post('/bank-accounts', { name: 'Savings' });
  const on = (date) => ({ date, bankAccountId: current.id });
  await pay(owner, await addIssued(owner, [line(1, 500)]), 500, on('2027-03-02'));
  await pay(owner, await addIssued(owner, [line(1, 70)], { type: 'purchaseInvoice' }), 70, on('2027-03-04'));
  const transfer = (from, to, amount, date) => ({ fromAccountId: from.id, toAccountId: to.id, amount, date });
  await owner.post('/bank-transfers', transfer(current, savings, 300, '2027-03-03'));
  await owner.post('/bank-transfers', transfer(savings, current, 20, '2027-03-01'));
  await owner.remove(
    `/bank-transfers/${(await owner.post('/bank-transfers', transfer(current, savings, 9, '2027-03-05'))).id}`,
  );
  assert.ok(
    (await owner.refused(400, 'POST', '/bank-transfers', transfer(current, current, 1, '2027-03-01'))).fields
      .toAccountId,
  );
  await owner.patch(`/bank-accounts/${current.id}`, { openingBalance: -1000 });
  assert.deepEqual([await balanceOf(owner, current), await balanceOf(owner, savings)], [-850, 280]);

  const [path, movements] = [`/bank-accounts/${current.id}/movements?limit=1`, []];
  for (let cursor = ''; cursor !== null;) {
    const found = await owner.get(`${path}&cursor=${cursor}`);
    movements.push(...found.items);
    cursor = found.nextCursor;
  }
  assert.deepEqual(
    movements.map(({ amount }) => amount),
    [-70, -300, 500, 20],
  );
  const [seenByTreasurer] = (await (await newStaff(owner, { banking: 'view' })).get(path)).items;
  assert.deepEqual(
    [movements[0].number, seenByTreasurer.number, seenByTreasurer.name],
    ['BILL-0001', undefined, undefined],
  );

  await owner.remove(`/bank-accounts/${savings.id}`);
  await owner.refused(409, 'POST', '/bank-transfers', transfer(current, savings, 1, '2027-03-01'));
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('a transfer is found by the new name of a renamed account', async () => {
  const firm = await server.newOwner();
  const [from, to] = await Promise.all(['Current', 'Savings'].map((name) => firm.post('/bank-accounts', { name })));
  await firm.post('/bank-transfers', { fromAccountId: from.id, toAccountId: to.id, amount: 100, date: '2020-01-01' });
  await firm.patch(`/bank-accounts/${to.id}`, { name: 'Reserve' });
  const found = async (q) => (await firm.get(`/bank-transfers?q=${q}`)).items.length;
  assert.deepEqual([await found('reserve'), await found('savings')], [1, 0]);
});

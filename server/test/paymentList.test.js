import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsOfCsv } from './support/files.js';
import { linkFor, paymentsOf, startPayingServer } from './support/payments.js';
import { addIssued, line, pay } from './support/records.js';

const { stripe, newMerchant } = await startPayingServer();

const owner = await newMerchant();
const { id: bankAccountId } = await owner.post('/bank-accounts', { name: 'Current' });
const invoice = await addIssued(owner, [line(1, 9000)]);
const noted = await pay(owner, invoice, 100, { note: 'Chèque 4711', bankAccountId });
const reversed = await pay(owner, invoice, 200);
await owner.post(`/payments/${reversed.id}/reverse`);
const url = await linkFor(owner, invoice, 'stripe', 300);
stripe.pay(url, { slowly: true });
stripe.settle(url, false);
await stripe.deliverAll(owner);
const failed = (await paymentsOf(owner, invoice)).at(-1);
const bill = await addIssued(owner, [line(1, 400)], { type: 'purchaseInvoice' });
const paidOut = await pay(owner, bill, 400, { bankAccountId });
await owner.post(`/payments/${paidOut.id}/refunds`, { amount: 50 });

const amountsFor = async (query) => (await owner.get(`/payments?${query}`)).items.map(({ amount }) => amount);

test('search finds a payment by its note, its provider’s reference and its invoice, in any mix', async () => {
  assert.deepEqual(await amountsFor('q=cheque'), [noted.amount]);
  assert.deepEqual(await amountsFor('q=harbour 4711'), [noted.amount]);
  assert.deepEqual(await amountsFor(`q=${failed.providerRef}`), [failed.amount]);
  const { items, nextCursor } = await owner.get('/payments?q=INV-0001&limit=2');
  const rest = await amountsFor(`q=INV-0001&limit=2&cursor=${nextCursor}`);
  assert.deepEqual([...items.map(({ amount }) => amount), ...rest], [300, 200, 100]);
});

test('a reversed payment is not listed as failed', async () => {
  assert.deepEqual([await amountsFor('status=failed'), await amountsFor('status=reversed')], [[300], [200]]);
});

test('the CSV has money out as negative, and words and names in place of codes', async () => {
  const cellsOf = async (path, ...columns) =>
    rowsOfCsv(await owner.get(`${path}?format=csv`)).map((row) => columns.map((name) => row[name]).join('|'));
  assert.deepEqual(await cellsOf('/payments', 'Side', 'Status', 'Amount', 'Net amount', 'Bank account'), [
    'Money out|Partly refunded|-4.00|-3.50|Current',
    'Money in|Failed|3.00|0.00|Current',
    'Money in|Reversed|2.00|0.00|',
    'Money in|Received|1.00|1.00|Current',
  ]);
  assert.deepEqual(await cellsOf(`/bank-accounts/${bankAccountId}/movements`, 'Kind'), [
    'Refund',
    'Payment',
    'Payment',
  ]);
  assert.deepEqual(await cellsOf('/attention', 'Kind'), ['Payment failed']);
});

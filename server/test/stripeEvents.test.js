import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkFor, standingOf, startPayingServer } from './support/payments.js';
import { addIssued, line } from './support/records.js';

const { stripe, newMerchant, poll } = await startPayingServer();

async function paidInvoice(owner) {
  const invoice = await addIssued(owner, [line(1, 10_000)]);
  const url = await linkFor(owner, invoice, 'stripe');
  stripe.pay(url);
  await stripe.deliverAll(owner);
  return { invoice, url };
}

test('a refund is found while disputes cannot be listed', async () => {
  const owner = await newMerchant();
  const { invoice, url } = await paidInvoice(owner);
  stripe.refund(url, 500);
  stripe.fault = ({ path }) => path === '/v1/disputes' && 'down';
  await poll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 500, 0]);
});

test('an event that moves a dispute’s funds is believed, whatever the dispute shows, and in any order', async () => {
  const owner = await newMerchant();
  const { invoice, url } = await paidInvoice(owner);
  const object = { id: 'dp_bare', amount: 10_000, payment_intent: stripe.checkout(url).payment_intent };
  for (const [move, balance] of [
    ['withdrawn', 10_000],
    ['reinstated', 0],
    ['withdrawn', 0],
  ]) {
    await stripe.deliver(owner, { type: `charge.dispute.funds_${move}`, data: { object } });
    assert.equal((await standingOf(owner, invoice))[1], balance);
  }
});

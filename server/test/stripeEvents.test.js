import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextCheckOf } from '#server/controllers/payments/checkouts/schedule.js';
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

test('a dispute is won only when its funds come back', async () => {
  const owner = await newMerchant();
  for (const [status, amounts, balance] of [
    ['warning_closed', [], 0],
    ['under_review', [-10_000, 0], 10_000],
    ['under_review', [-10_000, -1500], 10_000],
    ['appeal_under_review', [], 10_000],
    ['lost', [-10_000, 1500], 10_000],
    ['won', [-10_000, -1500, 10_000], 0],
  ]) {
    const { invoice, url } = await paidInvoice(owner);
    const object = {
      ...{ id: 'dp_1', status, amount: 10_000, payment_intent: stripe.checkout(url).payment_intent },
      balance_transactions: amounts.map((amount) => ({ amount })),
    };
    await stripe.deliver(owner, { type: 'charge.dispute.updated', data: { object } });
    assert.equal((await standingOf(owner, invoice))[1], balance, `${status} ${amounts}`);
  }
});

test('watching a payment to the end takes fewer than the 500 reads that Stripe allows for it', () => {
  const paid = { status: 'succeeded', changedAt: '2030-01-01T00:00:00.000Z' };
  let reads = 0;
  for (let at = paid.changedAt; at; at = nextCheckOf(paid, at)) reads += 2;
  assert.ok(reads < 500, `${reads} reads`);
});

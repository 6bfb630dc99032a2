import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const [AMOUNT, REFUND] = [1000, 300];
const PATIENCE_MS = 10 * 60_000;
const PAUSE_MS = 2000;

async function openCheckout(gateway) {
  const checkout = { id: randomUUID(), amount: AMOUNT, title: 'Adapter trial', returnUrl: 'https://example.com/' };
  const { ref, url } = await gateway.start(checkout);
  assert.ok(ref && url, 'the checkout has an id and an address');
  return { ...checkout, status: 'open', providerRef: ref, url };
}

async function waitForPayment(gateway, checkout) {
  for (const until = Date.now() + PATIENCE_MS; Date.now() < until; await sleep(PAUSE_MS)) {
    const report = await gateway.inspect(checkout);
    if (report.status === 'approved') return gateway.capture(checkout);
    if (report.status !== 'open' && report.status !== 'pending') return report;
  }
  throw new Error('nobody paid within ten minutes');
}

// Each trial yields the name of a step, and then takes it.
export async function* withoutPayer(gateway) {
  yield 'the keys are accepted';
  await gateway.test();
  yield 'a checkout opens, and reads as open';
  const checkout = await openCheckout(gateway);
  assert.equal((await gateway.inspect(checkout)).status, 'open');
  yield 'asking again gives the same checkout';
  assert.equal((await gateway.start(checkout)).ref, checkout.providerRef);
  yield 'it can be closed';
  assert.match((await gateway.close(checkout)).status, /^(expired|closed)$/);
}

export async function* withPayer(gateway, { currency, askToPay }) {
  yield 'a payment arrives with its amount, currency, reference and time';
  const checkout = await openCheckout(gateway);
  askToPay(checkout.url);
  const report = await waitForPayment(gateway, checkout);
  assert.deepEqual([report.status, report.amount, report.currency], ['succeeded', AMOUNT, currency]);
  assert.ok(report.paymentRef && report.at, 'the payment has a reference and a time');

  yield 'a refund that is sent twice is made once';
  const [payment, refund] = [{ providerRef: report.paymentRef }, { id: randomUUID(), amount: REFUND }];
  const { ref } = await gateway.refund(payment, refund);
  assert.equal((await gateway.refund(payment, refund)).ref, ref);
  yield 'the refund is listed under our id';
  const listed = await gateway.listRefunds({ payment, checkout });
  assert.deepEqual(
    listed.map((it) => [it.ref, it.ourId, it.amount]),
    [[ref, refund.id, REFUND]],
  );
  yield 'chargebacks can be listed';
  assert.deepEqual(await gateway.listChargebacks({ payment, known: [] }), []);
}

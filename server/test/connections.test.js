import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { linkFor, paymentsOf, standingOf } from './support/payments.js';
import { startPaypal } from './support/paypalStandIn.js';
import { addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';
import { startStripe } from './support/stripeStandIn.js';

const [stripe, paypal] = [await startStripe(), await startPaypal()];
after(() => [stripe, paypal].forEach((standIn) => standIn.close()));
const server = await startServer({
  env: { STRIPE_API_URL: stripe.url, PAYPAL_API_URL: paypal.url, PUBLIC_URL: 'https://suite.example' },
});

async function connected(keys = stripe.keys) {
  const owner = await server.newOwner();
  await owner.put('/payment-connections/stripe', keys);
  stripe.events = [];
  return { owner, invoice: await addIssued(owner, [line(1, 6000)]) };
}

test('keys are saved without a call to the provider, sealed, and never sent back', async () => {
  const owner = await server.newOwner();
  const answers = [];
  for (const { name, keys } of [stripe, paypal])
    answers.push(await owner.put(`/payment-connections/${name}`, keys, { 'Idempotency-Key': name }));
  answers.push(await owner.get('/payment-connections'));
  for (const table of ['paymentConnections', 'auditEntries', 'idempotencyKeys'])
    answers.push(await server.db.selectFrom(table).selectAll().execute());
  assert.doesNotMatch(JSON.stringify(answers), /standin/i);
  assert.deepEqual([...stripe.requests, ...paypal.requests], []);
  assert.deepEqual((await owner.get('/payment-options')).providers, ['stripe', 'paypal']);
});

test('the wrong kind of key is named at once', async () => {
  const owner = await server.newOwner();
  for (const secretKey of ['pk_live_1', 'whsec_1', 'sk_live_1 2', 'sk_live_…', '']) {
    assert.ok((await owner.refused(400, 'PUT', '/payment-connections/stripe', { secretKey })).fields.secretKey);
  }
});

test('the test and the webhook’s registration report their own outcome', async () => {
  for (const provider of [stripe, paypal]) {
    const owner = await server.newOwner();
    const path = `/payment-connections/${provider.name}`;
    await owner.put(path, { secretKey: 'sk_live_wrong', clientId: 'wrong', clientSecret: 'wrong' });
    assert.match((await owner.post(`${path}/test`)).message, /does not accept .* Replace the keys/);
    await owner.put(path, { ...provider.keys, webhookSecret: '', webhookId: '' });
    assert.equal((await owner.post(`${path}/test`)).ok, true);

    const invoice = await addIssued(owner, [line(1, 6000)]);
    provider.events = [];
    provider.pay(await linkFor(owner, invoice, provider.name));
    assert.equal(await provider.deliver(owner, provider.events[0]), 400);
    assert.equal((await owner.post(`${path}/webhook`)).ok, true);
    assert.equal(
      provider.requests.findLast(({ method }) => method === 'POST').body.url,
      `https://suite.example/api/webhooks/${provider.name}/${owner.workspace.id}`,
    );
    await provider.deliverAll(owner);
    assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
  }
});

test('a payment in test mode is labelled, and can be reversed; a live one cannot', async () => {
  for (const [secretKey, testMode, status] of [
    ['sk_test_standin', true, 200],
    ['sk_live_standin', false, 409],
  ]) {
    const { owner, invoice } = await connected({ ...stripe.keys, secretKey });
    stripe.pay(await linkFor(owner, invoice, 'stripe'));
    await stripe.deliverAll(owner);
    const [payment] = await paymentsOf(owner, invoice);
    assert.equal(payment.testMode, testMode);
    assert.equal((await owner.call('POST', `/payments/${payment.id}/reverse`)).status, status);
  }
});

test('registering again replaces the earlier endpoint at Stripe', async () => {
  const { owner } = await connected();
  for (const _turn of [1, 2]) await owner.post('/payment-connections/stripe/webhook');
  const [{ webhookUrl }] = (await owner.get('/payment-connections')).items;
  assert.equal(stripe.endpointsAt(webhookUrl).length, 1);
});

test('going live ends a test debit, but a live debit holds on to its keys', async () => {
  const { owner, invoice } = await connected({ secretKey: 'sk_test_standin' });
  stripe.pay(await linkFor(owner, invoice, 'stripe'), { slowly: true });
  await owner.put('/payment-connections/stripe', stripe.keys);
  stripe.pay(await linkFor(owner, invoice, 'stripe'), { slowly: true });
  await owner.refused(409, 'PUT', '/payment-connections/stripe', { secretKey: 'sk_test_standin' });
  assert.deepEqual(
    (await paymentsOf(owner, invoice)).map(({ status }) => status),
    ['failed', 'pending'],
  );
});

test('new keys close what the old ones opened', async () => {
  const { owner, invoice } = await connected();
  const url = await linkFor(owner, invoice, 'stripe');
  await owner.put('/payment-connections/stripe', { secretKey: 'sk_live_other' });
  assert.equal(stripe.checkout(url).status, 'expired');
});

test('keys are kept while a payment is under way, but can stop being offered', async () => {
  const { owner, invoice } = await connected();
  const url = await linkFor(owner, invoice, 'stripe', 1000);
  stripe.pay(url, { slowly: true });
  assert.equal((await owner.refused(409, 'DELETE', '/payment-connections/stripe')).code, 'connectionInUse');
  await owner.patch('/payment-connections/stripe', { enabled: false });
  await owner.refused(409, 'POST', `/documents/${invoice.id}/payment-link`, { provider: 'stripe' });
  stripe.settle(url, true);
  await stripe.deliverAll(owner);
  await owner.remove('/payment-connections/stripe');
  assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 5000, 0]);
});

test('a normal server has no local provider', async () => {
  const { owner, invoice } = await connected();
  await owner.refused(409, 'POST', `/documents/${invoice.id}/payment-link`, { provider: 'local' });
  await linkFor(owner, invoice, 'stripe');
  const page = `${server.url}/p/checkout/${stripe.requests.at(-1).body.client_reference_id}/local`;
  assert.equal(
    (await fetch(page, { method: 'POST', body: new URLSearchParams({ outcome: 'succeeded' }) })).status,
    404,
  );
});

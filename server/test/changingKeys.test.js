import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkFor, paymentsOf, problemsOf, standingOf, startPayingServer } from './support/payments.js';
import { addIssued, line } from './support/records.js';

const { server, stripe, paypal, newMerchant, poll } = await startPayingServer();
const CONNECTION = '/payment-connections/stripe';
const [ROLLED, STRANGERS] = [{ secretKey: 'sk_rolled_standin' }, { secretKey: 'sk_strangers_standin' }];

const uses = ({ headers }, { secretKey }) => headers.authorization === `Bearer ${secretKey}`;
const otherAccount = (request) => uses(request, STRANGERS) && { status: 404 };
const revoked = (request) => (uses(request, stripe.keys) ? { status: 401 } : otherAccount(request));

async function paying(how) {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(1, 6000)]);
  const url = await linkFor(owner, invoice, 'stripe');
  stripe.fault = otherAccount;
  if (how && stripe.pay(url, how)) await poll(owner);
  return { owner, invoice, url };
}

test('a live debit passes to new keys that can see it, and to no others', async () => {
  const { owner, invoice, url } = await paying({ slowly: true });
  assert.equal((await owner.refused(409, 'PUT', CONNECTION, STRANGERS)).code, 'connectionInUse');
  assert.equal((await owner.refused(409, 'PUT', CONNECTION, { secretKey: 'sk_live_typo' })).code, 'newKeysRefused');
  await owner.put(CONNECTION, ROLLED);
  assert.equal((await paymentsOf(owner, invoice))[0].status, 'pending');
  stripe.settle(url, true);
  await poll(owner);
  assert.deepEqual([await standingOf(owner, invoice), await problemsOf(owner)], [['paid', 0, 0], []]);
});

const DEPARTURES = {
  disconnected: (owner) => owner.remove(CONNECTION),
  'replaced by another account’s': (owner) => owner.put(CONNECTION, STRANGERS),
};

for (const [name, depart] of Object.entries(DEPARTURES)) {
  test(`revoked keys can be ${name}: their payment is flagged, and found again later`, async () => {
    for (const how of [null, { slowly: true }]) {
      const { owner, invoice, url } = await paying(how);
      stripe.fault = revoked;
      if (how) stripe.settle(url, true);
      else stripe.pay(url);
      for (const _turn of [1, 2]) await poll(owner);
      assert.deepEqual(await problemsOf(owner), [['providerRefused', 6000]]);

      await depart(owner);
      await poll(owner);
      assert.deepEqual(await problemsOf(owner), [['unconfirmed', 6000]]);
      assert.equal((await owner.get(`/documents/${invoice.id}/settlement`)).payableOnline, 6000);

      await owner.put(CONNECTION, ROLLED);
      await poll(owner);
      assert.deepEqual([await standingOf(owner, invoice), await problemsOf(owner)], [['paid', 0, 0], []]);
      assert.equal((await paymentsOf(owner, invoice)).length, 1);
    }
  });
}

test('a refund with no answer outlives its keys, and is booked once if it was made', async () => {
  const { owner, invoice, url } = await paying({});
  const [payment] = await paymentsOf(owner, invoice);
  stripe.fault = () => 'down';
  const { id } = await owner.post(`/payments/${payment.id}/refunds`, { amount: 1000 });
  stripe.refund(url, 1000).metadata = { refundId: id };
  stripe.fault = revoked;
  await owner.remove(CONNECTION);
  assert.deepEqual(await problemsOf(owner), [['unconfirmed', 1000]]);
  await owner.put(CONNECTION, ROLLED);
  await poll(owner);
  assert.deepEqual([await standingOf(owner, invoice), await problemsOf(owner)], [['partiallyPaid', 1000, 0], []]);
  assert.equal((await paymentsOf(owner, invoice))[0].refunds.length, 1);
});

test('test keys neither check nor refund a live payment', async () => {
  const { owner, invoice } = await paying({});
  const [{ id }] = await paymentsOf(owner, invoice);
  await owner.put(CONNECTION, { secretKey: 'sk_test_standin' });
  for (const action of ['check', 'refunds'])
    assert.equal((await owner.refused(409, 'POST', `/payments/${id}/${action}`, {})).code, 'otherMode');
});

test('a PayPal webhook stays with its app', async () => {
  const owner = await newMerchant();
  const keeps = async (keys) => (await owner.put('/payment-connections/paypal', keys)).hasWebhook;
  assert.equal(await keeps({ clientId: paypal.keys.clientId, clientSecret: 'new' }), true);
  assert.equal(await keeps({ clientId: 'another-app', clientSecret: 'new' }), false);
});

test('the account that a provider pays into cannot be archived', async () => {
  const owner = await newMerchant();
  const { id } = await owner.post('/bank-accounts', { name: 'Current' });
  await owner.patch(CONNECTION, { bankAccountId: id });
  await owner.refused(409, 'DELETE', `/bank-accounts/${id}`);
  await owner.refused(409, 'PATCH', `/bank-accounts/${id}`, { archived: true });
  await owner.patch(CONNECTION, { bankAccountId: null });
  await owner.remove(`/bank-accounts/${id}`);
});

for (const provider of [stripe, paypal]) {
  test(`keys that ${provider.name} rejects are shown so, and not offered until it accepts some`, async () => {
    const owner = await newMerchant();
    const [path, invoice] = [`/payment-connections/${provider.name}`, await addIssued(owner, [line(1, 6000)])];
    async function standing() {
      const { keyState } = (await owner.get('/payment-connections')).items.find((it) => it.provider === provider.name);
      return [keyState, (await owner.get('/payment-options')).providers.includes(provider.name)];
    }
    await owner.put(path, { secretKey: 'sk_live_typo', clientId: 'typo', clientSecret: 'typo' });
    provider.fault = () => 'down';
    await owner.post(`${path}/test`);
    assert.deepEqual(await standing(), ['untested', true]);
    provider.fault = () => null;
    await server.runJob('testPaymentKeys');
    assert.deepEqual(await standing(), ['rejected', false]);

    await owner.put(path, provider.keys);
    await owner.post(`${path}/test`);
    assert.deepEqual(await standing(), ['accepted', true]);
    provider.fault = () => ({ status: 401 });
    await owner.refused(503, 'POST', `/documents/${invoice.id}/payment-link`, { provider: provider.name });
    assert.deepEqual(await standing(), ['rejected', false]);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { hearEvents } from './support/events.js';
import { linkFor, paymentsOf, startPayingServer } from './support/payments.js';
import { addIssued, line, pay } from './support/records.js';

const START = '2027-03-30T09:00:00.000Z';
const { server, stripe, paypal, newMerchant, poll } = await startPayingServer({ now: START });
const eventsOf = hearEvents(server);

async function paidThrough(provider, owner) {
  const invoice = await addIssued(owner, [line(1, 6000)]);
  provider.pay(await linkFor(owner, invoice, provider.name));
  await provider.deliverAll(owner);
  return (await paymentsOf(owner, invoice))[0];
}

const balanceOf = async (owner, { id }) => (await owner.get(`/bank-accounts/${id}`)).balance;

test('an online payment goes to the only account, or to the one that transfers go to, unless one is chosen', async () => {
  const owner = await newMerchant();
  const current = await owner.post('/bank-accounts', { name: 'Current' });
  assert.equal((await paidThrough(stripe, owner)).bankAccountId, current.id);
  const trade = await owner.post('/bank-accounts', { name: 'Trade' });
  await pay(owner, await addIssued(owner, [line(1, 5)]), 5, { bankAccountId: trade.id });
  assert.equal((await paidThrough(paypal, owner)).bankAccountId, trade.id);
  await owner.patch('/payment-connections/paypal', { bankAccountId: current.id });
  await paidThrough(paypal, owner);
  assert.deepEqual([await balanceOf(owner, current), await balanceOf(owner, trade)], [12_000, 6005]);
});

test('a payment can be given an account later, and takes along what went back through its provider', async () => {
  const owner = await newMerchant();
  const path = `/payments/${(await paidThrough(stripe, owner)).id}`;
  const accounts = [];
  for (const name of ['Current', 'Trade', 'Till']) accounts.push(await owner.post('/bank-accounts', { name }));
  const balances = () => Promise.all(accounts.map((account) => balanceOf(owner, account)));
  await owner.post(`${path}/refunds`, { amount: 1000 });
  await owner.post(`${path}/refunds`, { amount: 200, method: 'cash', bankAccountId: accounts[2].id });
  assert.equal((await owner.patch(path, { bankAccountId: accounts[0].id })).bankAccountName, 'Current');
  assert.deepEqual(await balances(), [5000, 0, -200]);
  await owner.patch(path, { bankAccountId: accounts[1].id });
  assert.deepEqual(await balances(), [0, 5000, -200]);
  assert.ok((await owner.refused(400, 'PATCH', path, {})).fields.bankAccountId);
  assert.deepEqual(await verify(server.app.services.database), []);
});

const WAYS_TO_LEARN = { webhook: (owner, provider) => provider.deliverAll(owner), polling: (owner) => poll(owner) };

for (const provider of [stripe, paypal]) {
  for (const [way, learn] of Object.entries(WAYS_TO_LEARN)) {
    test(`${provider.name}’s money has the date that it gives, however late ${way} brings it`, async () => {
      await server.travelTo(START);
      const owner = await newMerchant({ timeZone: 'Europe/Berlin' });
      const { id } = await owner.post('/bank-accounts', { name: 'Current' });
      const url = await linkFor(owner, await addIssued(owner, [line(1, 6000)]), provider.name);
      async function happened(at, act) {
        provider.now = () => at;
        act();
        await server.travelTo('2027-07-02T09:00:00Z', owner);
        await learn(owner, provider);
      }
      await happened('2027-03-30T22:30:00Z', () => provider.pay(url));
      await happened('2027-04-30T10:00:00Z', () => provider.refund(url, 1000));
      await happened('2027-05-31T10:00:00Z', () => provider.chargeBack(url));
      await happened('2027-06-30T10:00:00Z', () => provider.winDispute(url));
      const { items } = await owner.get(`/bank-accounts/${id}/movements`);
      assert.deepEqual(
        [...new Set(items.map(({ kind, date }) => `${kind} ${date}`))],
        ['chargebackWon 2027-06-30', 'chargeback 2027-05-31', 'refund 2027-04-30', 'payment 2027-03-31'],
      );
      const told = eventsOf(owner)
        .map(({ name }) => name)
        .filter((it) => /^payment/.test(it));
      assert.deepEqual(
        [...new Set(told)],
        ['payment.recorded', 'payment.refunded', 'payment.chargedBack', 'payment.restored'],
      );
    });
  }
}

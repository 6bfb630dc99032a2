import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { up as nameOrigins } from '#server/db/migrations/211-creditRefundOrigins.js';
import { up as reclaimStored } from '#server/db/migrations/281-reclaimedCredit.js';
import { verify } from '#server/verify/verify.js';
import { startMailServer } from './support/mailServer.js';
import { linkFor, paymentsOf, standingOf, startPayingServer } from './support/payments.js';
import { addClient, addIssued, creditNote, line, pay, reread } from './support/records.js';
import { beforeCurrencies, rebuildCashBasis } from './support/upgrades.js';

const mailServer = await startMailServer();
after(mailServer.close);
const { server, stripe, paypal, newMerchant } = await startPayingServer({ env: { SMTP_URL: mailServer.url } });

const refundCredit = (owner, { partyId }, amount) =>
  owner.post(`/clients/${partyId}/credit/refunds`, { method: 'bank', amount });

const refundsOn = async (owner, invoice) =>
  (await paymentsOf(owner, invoice)).map(({ refunded, refundable }) => [refunded, refundable]);

// An invoice of 100, paid in full through the provider, or by hand when there is none.
async function paid(provider, { owner: known, partyId } = {}) {
  const owner = known ?? (await newMerchant());
  const invoice = await addIssued(owner, [line(10, 10)], { partyId });
  const url = provider && (await linkFor(owner, invoice, provider.name));
  if (provider?.pay(url)) await provider.deliverAll(owner);
  else await pay(owner, invoice, 100);
  const [{ id }] = await paymentsOf(owner, invoice);
  return { owner, invoice, url, partyId: invoice.partyId, payment: `/payments/${id}` };
}

test('credit refunded by hand shows on the payment, and cannot go back again', async () => {
  const { owner, invoice, url, payment } = await paid(stripe);
  await creditNote(owner, invoice, 10);
  const refund = await refundCredit(owner, invoice);
  const { refunds } = await owner.get(payment);
  assert.deepEqual([refunds[0].id, await refundsOn(owner, invoice)], [refund.id, [[100, 0]]]);
  assert.equal((await owner.refused(409, 'POST', `${payment}/refunds`, {})).code, 'nothingToRefund');
  assert.equal(stripe.heldFor(url), 100);
  await owner.post(`/refunds/${refund.id}/reverse`);
  assert.deepEqual([await refundsOn(owner, invoice), await standingOf(owner, invoice)], [[[0, 100]], ['paid', 0, 100]]);
});

test('one refund of credit is shared among the payments that it came from, also when stored without them', async () => {
  const first = await paid(stripe);
  const [{ owner }, second, untouched] = [first, await paid(null, first), await paid(stripe, first)];
  await creditNote(owner, first.invoice, 3);
  await creditNote(owner, second.invoice, 5);
  const { id } = await refundCredit(owner, first);
  const shares = () => Promise.all([first, second, untouched].map(({ invoice }) => refundsOn(owner, invoice)));
  const expected = [[[30, 70]], [[50, 50]], [[0, 100]]];
  assert.deepEqual(await shares(), expected);

  await server.app.services.database.transaction(
    'migrations',
    beforeCurrencies(async (db) => {
      await db.deleteFrom('ledgerEntries').where('refundId', '=', id).where('cash', '=', -30).execute();
      const asReleased = { paymentId: null, documentId: null, cash: -80, credit: -80 };
      await db.updateTable('ledgerEntries').set(asReleased).where('refundId', '=', id).execute();
      await nameOrigins({ db });
    }),
  );
  assert.deepEqual(await shares(), expected);
});

test('credit that passed through another invoice is still the payment’s money', async () => {
  const { owner, invoice, partyId } = await paid(stripe);
  await creditNote(owner, invoice, 10);
  const next = await addIssued(owner, [line(10, 10)], { partyId });
  await owner.post(`/documents/${next.id}/apply-credit`);
  await creditNote(owner, next, 10);
  await refundCredit(owner, next);
  assert.deepEqual(await refundsOn(owner, invoice), [[100, 0]]);
});

const WAYS_BACK = {
  reversed: [null, ({ owner, payment }) => owner.post(`${payment}/reverse`)],
  'refunded by hand': [null, ({ owner, payment }) => owner.post(`${payment}/refunds`, {})],
  'refunded through Stripe': [stripe, ({ owner, payment }) => owner.post(`${payment}/refunds`, {})],
  'charged back': [paypal, ({ owner, url }) => paypal.chargeBack(url) && paypal.deliverAll(owner)],
};

for (const [name, [provider, goBack]] of Object.entries(WAYS_BACK)) {
  test(`a payment that is ${name} after a credit note leaves the rest due, and no credit`, async () => {
    const sale = await paid(provider);
    const { owner, invoice } = sale;
    const { id } = await creditNote(owner, invoice, 4);
    await goBack(sale);
    assert.deepEqual(await standingOf(owner, invoice), ['sent', 60, 0]);
    assert.equal((await reread(owner, invoice)).creditedAmount, 40);
    await owner.post(`/documents/${id}/void`);
    assert.deepEqual(await standingOf(owner, invoice), ['sent', 100, 0]);
  });
}

test('the upgrade sets a stored invoice’s own credit against its balance', async () => {
  const { owner, invoice, partyId, payment } = await paid();
  const { id } = await creditNote(owner, invoice, 4);
  await owner.post(`${payment}/reverse`);
  const { database } = server.app.services;
  await database.transaction(
    'migrations',
    beforeCurrencies(async (db) => {
      await db.deleteFrom('ledgerEntries').where('returnId', '=', id).where('credit', '=', -40).execute();
      await db.updateTable('documents').set({ creditedAmount: 0, balance: 100 }).where('id', '=', invoice.id).execute();
      await db.updateTable('clients').set({ credit: 40, balance: 100 }).where('id', '=', partyId).execute();
      await db.updateTable('dailyTotals').set({ unpaid: 100 }).where('workspaceId', '=', owner.workspace.id).execute();
      await rebuildCashBasis(db, database.dialect);
    }),
  );
  assert.deepEqual([await standingOf(owner, invoice), await verify(database)], [['sent', 100, 40], []]);
  await database.transaction(
    'migrations',
    beforeCurrencies((db) => reclaimStored({ db }).then(() => rebuildCashBasis(db, database.dialect))),
  );
  assert.deepEqual([await standingOf(owner, invoice), await verify(database)], [['sent', 60, 0], []]);
  await owner.post(`/documents/${id}/void`);
  assert.deepEqual(await standingOf(owner, invoice), ['sent', 100, 0]);
});

test('the credit returns when that refund is reversed or that chargeback is won', async () => {
  const [byHand, online] = [await paid(), await paid(stripe)];
  for (const { owner, invoice } of [byHand, online]) await creditNote(owner, invoice, 4);
  const { id } = await byHand.owner.post(`${byHand.payment}/refunds`, {});
  await byHand.owner.post(`/refunds/${id}/reverse`);
  stripe.chargeBack(online.url);
  stripe.winDispute(online.url);
  await stripe.deliverAll(online.owner);
  for (const { owner, invoice } of [byHand, online])
    assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 40]);
});

test('a test payment can be reversed together with such a refund', async () => {
  const merchant = await newMerchant();
  await merchant.put('/payment-connections/stripe', { ...stripe.keys, secretKey: 'sk_test_standin' });
  const { owner, invoice, payment } = await paid(stripe, { owner: merchant });
  await creditNote(owner, invoice, 4);
  await owner.post(`${payment}/refunds`, {});
  await owner.post(`${payment}/reverse`);
  assert.deepEqual(await standingOf(owner, invoice), ['sent', 60, 0]);
});

test('a payment that came second settles the invoice once the first is reversed', async () => {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(1, 100)]);
  stripe.pay(await linkFor(owner, invoice, 'stripe'));
  const { id } = await pay(owner, invoice, 100);
  await stripe.deliverAll(owner);
  await owner.post(`/payments/${id}/reverse`);
  assert.deepEqual(
    [await standingOf(owner, invoice), await owner.get('/attention/count')],
    [['paid', 0, 0], { count: 0 }],
  );
});

test('a PayPal dispute that another replaced decides nothing', async () => {
  const { owner, invoice, url } = await paid(paypal);
  paypal.chargeBack(url);
  paypal.replaceDispute(url);
  await paypal.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['sent', 100, 0]);
  paypal.winDispute(url);
  await paypal.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
});

test('a receipt says what has been refunded', async () => {
  const owner = await newMerchant();
  const { payment } = await paid(null, { owner, partyId: (await addClient(owner, { email: 'back@example.com' })).id });
  await owner.post(`${payment}/refunds`, {});
  await owner.post(`${payment}/receipt`);
  await server.runJob('outbox');
  const [{ text }] = mailServer.to('back@example.com');
  assert.match(text, /INV-0001: \$1\.00, of which \$1\.00 has since been refunded, with \$1\.00 still due/);
});

test('every stored figure still follows from the ledger', async () =>
  assert.deepEqual(await verify(server.app.services.database), []));

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sumOf } from '#domain/money.js';
import { verify } from '#server/verify/verify.js';
import { linkFor, paymentsOf, problemsOf, standingOf, startPayingServer } from './support/payments.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, reread, send, stockOf } from './support/records.js';

const { server, stripe, paypal, timeouts, newMerchant, poll } = await startPayingServer();

// `meanwhile` happens while the client is at the checkout.
async function paidOnline(provider, meanwhile) {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(6, 1000)]);
  const url = await linkFor(owner, invoice, provider.name);
  provider.pay(url, { slowly: true });
  await provider.deliverAll(owner);
  await meanwhile?.(owner, invoice);
  provider.settle(url, true);
  await provider.deliverAll(owner);
  const [payment] = await paymentsOf(owner, invoice);
  return {
    owner,
    invoice,
    url,
    payment,
    refunds: `/payments/${payment.id}/refunds`,
    creditRefunds: `/clients/${invoice.partyId}/credit/refunds`,
  };
}

const inCash = (owner, invoice) => pay(owner, invoice, 6000, { method: 'cash' });

for (const provider of [stripe, paypal]) {
  describe(provider.name, () => {
    test('a refund made here reopens the invoice once, however it is repeated', async () => {
      const { owner, invoice, url, refunds } = await paidOnline(provider);
      const tap = () => owner.post(refunds, { amount: 1000 }, { 'Idempotency-Key': 'tap' });
      const [first, second] = await Promise.all([tap(), tap()]);
      assert.equal(first.id, second.id);
      await provider.deliverAll(owner);
      await poll(owner);
      assert.deepEqual([provider.heldFor(url), await standingOf(owner, invoice)], [5000, ['partiallyPaid', 1000, 0]]);
      assert.equal((await owner.refused(409, 'POST', refunds, { amount: 5001 })).code, 'refundTooLarge');
    });

    test('a refund made at the provider arrives by webhook or by polling, and may still fail', async () => {
      const { owner, invoice, url, refunds } = await paidOnline(provider);
      provider.refund(url, 1000);
      await provider.deliverAll(owner);
      assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 1000, 0]);
      provider.refund(url, 500);
      await poll(owner);
      assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 1500, 0]);
      provider.failRefund(url);
      await poll(owner);
      await provider.deliverAll(owner);
      assert.deepEqual(
        [await standingOf(owner, invoice), await problemsOf(owner)],
        [['partiallyPaid', 1000, 0], [['refundFailed', 500]]],
      );
      await owner.post(refunds, { amount: 500, method: 'bank' });
      assert.deepEqual([provider.heldFor(url), await problemsOf(owner)], [5000, []]);
    });

    test('a refund that gets no answer waits, and is made exactly once', async () => {
      for (const fault of ['down', 'lose']) {
        const { owner, invoice, url, refunds } = await paidOnline(provider);
        [timeouts.ms, provider.fault] = [300, ({ path }) => path.includes('refund') && fault];
        const refund = await owner.post(refunds, { amount: 4000 });
        assert.deepEqual([refund.status, refund.warnings[0].code], ['requested', 'refundWaiting']);
        assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
        await owner.refused(409, 'POST', refunds, { amount: 4000 });
        [timeouts.ms, provider.fault] = [8000, () => null];
        await server.runJob('checkPayments');
        assert.deepEqual([provider.heldFor(url), await standingOf(owner, invoice)], [2000, ['partiallyPaid', 4000, 0]]);
      }
    });

    test('a refund that the provider refuses changes nothing', async () => {
      const { owner, invoice, url, refunds } = await paidOnline(provider);
      provider.refund(url, 6000);
      assert.equal((await owner.refused(409, 'POST', refunds, {})).code, 'providerRefused');
      assert.deepEqual([await standingOf(owner, invoice), await problemsOf(owner)], [['paid', 0, 0], []]);
    });

    test('a chargeback reopens the invoice, and winning it settles the invoice again', async () => {
      const { owner, invoice, url } = await paidOnline(provider);
      provider.chargeBack(url);
      const [late] = provider.events;
      await provider.deliverAll(owner);
      assert.deepEqual(
        [await standingOf(owner, invoice), await problemsOf(owner)],
        [['sent', 6000, 0], [['chargedBack', 6000]]],
      );
      await pay(owner, invoice, 1000);
      provider.winDispute(url);
      await provider.deliverAll(owner);
      await provider.deliver(owner, late);
      assert.deepEqual(
        [await standingOf(owner, invoice), await problemsOf(owner)],
        [['paid', 0, 1000], [['overpaid', 1000]]],
      );
    });

    test('a chargeback of credit that was spent reopens the invoice that it was spent on', async () => {
      const { owner, invoice, url } = await paidOnline(provider, inCash);
      const next = await addIssued(owner, [line(1, 4000)], { partyId: invoice.partyId });
      await owner.post(`/documents/${next.id}/apply-credit`);
      assert.deepEqual(
        [await standingOf(owner, next), await problemsOf(owner)],
        [['paid', 0, 2000], [['overpaid', 2000]]],
      );
      provider.chargeBack(url);
      await poll(owner);
      assert.deepEqual(
        [await standingOf(owner, invoice), await standingOf(owner, next)],
        [
          ['paid', 0, 0],
          ['sent', 4000, 0],
        ],
      );
    });
  });
}

test('a refund at the provider after a credit note uses up that credit', async () => {
  const { owner, invoice, url } = await paidOnline(stripe);
  await send(
    owner,
    await owner.post(`/documents/${invoice.id}/return`, { lines: [{ lineId: invoice.lines[0].id, qty: 2 }] }),
  );
  stripe.refund(url, 2000);
  await stripe.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
});

test('a chargeback of credit that was paid out makes the client owe it again', async () => {
  const { owner, invoice, url, creditRefunds } = await paidOnline(stripe, inCash);
  await owner.post(creditRefunds, { method: 'cash' });
  stripe.chargeBack(url);
  await stripe.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['sent', 6000, 0]);
  const [, cash] = await paymentsOf(owner, invoice);
  assert.equal((await owner.refused(409, 'POST', `/payments/${cash.id}/reverse`)).code, 'alreadyTakenBack');
});

test('a chargeback after a full refund has nothing to reopen, and is flagged until it is won', async () => {
  const { owner, invoice, url, refunds } = await paidOnline(stripe);
  await owner.post(refunds, {});
  stripe.chargeBack(url);
  await stripe.deliverAll(owner);
  assert.deepEqual(await problemsOf(owner), [
    ['unrecovered', 6000],
    ['chargedBack', 6000],
  ]);
  stripe.winDispute(url);
  await stripe.deliverAll(owner);
  assert.deepEqual([await standingOf(owner, invoice), await problemsOf(owner)], [['sent', 6000, 0], []]);
});

test('a problem can be dismissed, and the credit stays', async () => {
  const { owner, invoice } = await paidOnline(stripe, inCash);
  assert.deepEqual(await owner.get('/attention/count'), { count: 1 });
  await owner.remove(`/attention/${(await owner.get('/attention')).items[0].id}`);
  assert.deepEqual([await problemsOf(owner), await standingOf(owner, invoice)], [[], ['paid', 0, 6000]]);
});

test('one job from start to finish, with a checkout left open', async () => {
  const owner = await newMerchant({ currency: 'EUR' });
  await owner.post('/warehouses', { name: 'Main' });
  const [item, { id: partyId }] = [await addProduct(owner, { cost: 6000 }), await addClient(owner)];
  await pay(
    owner,
    await addIssued(owner, [line(10, 6000, 20, { itemId: item.id })], { type: 'purchaseInvoice' }),
    72_000,
  );
  const proposal = await addDraft(owner, [line(10, 10_000, 20, { itemId: item.id }), line(20, 5000, 20)], {
    type: 'proposal',
    partyId,
  });
  const act = (action, body) => owner.post(`/documents/${proposal.id}/${action}`, body);
  await act('send');
  await act('accept');
  await pay(owner, await send(owner, await act('deposit', { percent: 30 })), 72_000);
  const invoice = await send(owner, await act('convert'));
  await pay(owner, invoice, 100_000);
  await send(
    owner,
    await owner.post(`/documents/${invoice.id}/return`, { lines: [{ lineId: invoice.lines[0].id, qty: 2 }] }),
  );
  assert.deepEqual([(await reread(owner, invoice)).balance, await stockOf(owner, item)], [44_000, 2]);

  const url = await linkFor(owner, invoice, 'stripe');
  await pay(owner, invoice, 44_000, { method: 'cash' });
  stripe.pay(url);
  await server.runJob('checkPayments');
  assert.deepEqual(
    [await standingOf(owner, invoice), await problemsOf(owner)],
    [['paid', 0, 44_000], [['overpaid', 44_000]]],
  );
  const { payments } = await owner.get(`/clients/${partyId}/credit`);
  assert.equal(payments[0].number, invoice.number);
  await owner.post(`/clients/${partyId}/credit/refunds`, { paymentId: payments[0].id });
  await stripe.deliverAll(owner);
  assert.deepEqual(
    [await standingOf(owner, invoice), await problemsOf(owner), stripe.heldFor(url)],
    [['paid', 0, 0], [], 0],
  );

  const days = await server.db
    .selectFrom('dailyTotals')
    .selectAll()
    .where('workspaceId', '=', owner.workspace.id)
    .execute();
  assert.deepEqual(
    ['revenue', 'expenses', 'collected'].map((figure) => sumOf(days, figure)),
    [180_000, 60_000, 216_000],
  );
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('a refund by hand is booked on its own date, between the payment and today', async () => {
  const owner = await newMerchant();
  const { id: bankAccountId } = await owner.post('/bank-accounts', { name: 'Current' });
  const invoice = await addIssued(owner, [line(1, 6000)], { issueDate: '2020-01-01' });
  const refunds = `/payments/${(await pay(owner, invoice, 6000, { date: '2020-01-10', bankAccountId })).id}/refunds`;
  for (const date of ['2020-01-09', '2099-01-01'])
    assert.ok((await owner.refused(400, 'POST', refunds, { date })).fields.date);
  await owner.post(refunds, { amount: 1000, date: '2020-01-31' });
  const [{ date, amount }] = (await owner.get(`/bank-accounts/${bankAccountId}/movements`)).items;
  assert.deepEqual([date, amount], ['2020-01-31', -1000]);
});

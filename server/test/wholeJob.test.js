import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { standingOf, startPayingServer } from './support/payments.js';
import { act, addAccepted, linkTo, visit } from './support/proposals.js';
import { addClient, addIssued, addProduct, line, pay, send, stockOf } from './support/records.js';

const { server, stripe, newMerchant } = await startPayingServer();

const openCheckout = async (owner, invoice, amount) =>
  (await visit(await linkTo(owner, invoice), { intent: 'pay', provider: 'stripe', amount })).location;

test('one job from start to finish comes out to the cent', async () => {
  const owner = await newMerchant({ currency: 'EUR' });
  await owner.post('/warehouses', { name: 'Workshop' });
  const unit = await addProduct(owner, { price: 10_000, cost: 6000 });
  const units = (price) => line(10, price, 20, { itemId: unit.id });
  const supplier = await addClient(owner, { name: 'Ironside Fixings', kind: 'supplier' });

  const bill = await addIssued(owner, [units(6000)], { type: 'purchaseInvoice', partyId: supplier.id });
  await pay(owner, bill, 72_000);
  assert.deepEqual([await standingOf(owner, bill), await stockOf(owner, unit)], [['paid', 0, 0], 10]);

  const proposal = await addAccepted(owner, [units(10_000), line(20, 5000, 20)]);
  assert.equal(proposal.total, 240_000);

  const deposit = await send(owner, await act(owner, proposal, 'deposit', { percent: 30 }));
  await pay(owner, deposit, 72_000);
  assert.deepEqual([await standingOf(owner, deposit), await stockOf(owner, unit)], [['paid', 0, 0], 10]);

  const invoice = await send(owner, await act(owner, proposal, 'convert'));
  assert.deepEqual([invoice.total, await stockOf(owner, unit)], [168_000, 0]);

  await pay(owner, invoice, 100_000);
  assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 68_000, 0]);

  const wanted = { lines: [{ lineId: invoice.lines[0].id, qty: 2 }] };
  assert.equal((await send(owner, await act(owner, invoice, 'return', wanted))).total, 24_000);
  assert.deepEqual([await standingOf(owner, invoice), await stockOf(owner, unit)], [['partiallyPaid', 44_000, 0], 2]);

  // The card is charged before the provider hears that the cash has closed the checkout.
  const checkout = await openCheckout(owner, invoice, '440.00');
  stripe.fault = () => 'down';
  await pay(owner, invoice, 44_000, { method: 'cash' });
  await server.runJob('checkPayments');
  stripe.pay(checkout);
  stripe.fault = () => null;
  await stripe.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 44_000]);

  const credit = `/clients/${invoice.partyId}/credit`;
  const [byCard] = (await owner.get(credit)).payments;
  await owner.post(`${credit}/refunds`, { paymentId: byCard.id });
  await stripe.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);

  const report = (name) => owner.get(`/reports/${name}?from=${bill.issueDate}&to=${bill.dueDate}`);
  const totals = await Promise.all(['revenue', 'expenses', 'collected', 'stock-value'].map(report));
  assert.deepEqual(
    totals.map(({ total }) => total),
    [180_000, 60_000, 216_000, 12_000],
  );
  assert.equal((await report('tax')).due, 24_000);
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('coming back from a checkout shows the payment, with no webhook', async () => {
  const owner = await newMerchant({ currency: 'EUR' });
  const invoice = await addIssued(owner, [line(1, 6000)]);
  const url = await linkTo(owner, invoice);
  stripe.pay(await openCheckout(owner, invoice, '25'));
  await visit(url);
  assert.deepEqual(await standingOf(owner, invoice), ['sent', 6000, 0]);
  await visit(`${url}/return`);
  assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 3500, 0]);
});

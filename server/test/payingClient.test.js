import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newPortalUser } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { paymentsOf, problemsOf, standingOf, startPayingServer } from './support/payments.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { act, linkTo, visit, wordsOf } from './support/proposals.js';
import { addClient, addIssued, line, pay } from './support/records.js';

const mailServer = await startMailServer();
after(mailServer.close);
const { server, stripe, paypal, newMerchant, poll } = await startPayingServer({ env: { SMTP_URL: mailServer.url } });

// A client who has pressed Pay on the shared page of an invoice of $60.
async function atCheckout(provider, client) {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(1, 6000)], { partyId: (await addClient(owner, client)).id });
  const link = await linkTo(owner, invoice);
  const pressPay = (amount = '60') => visit(link, { intent: 'pay', provider: provider.name, amount });
  const { location: url } = await pressPay();
  const { success_url: successUrl, returnUrl = successUrl } = provider.checkout(url);
  const wordsAt = async (address) => wordsOf({ text: await (await fetch(address)).text() });
  // PayPal adds these two to the address.
  const comeBack = () => wordsAt(`${returnUrl}&token=ORDER&PayerID=PAYER`);
  return { owner, invoice, url, pressPay, comeBack, page: () => wordsAt(link) };
}

for (const provider of [stripe, paypal]) {
  test(`${provider.name}: whoever paid and closed the tab cannot pay again before we have heard`, async () => {
    const { owner, invoice, url, pressPay } = await atCheckout(provider);
    provider.pay(url);
    assert.match(wordsOf(await pressPay()), /This invoice is paid/);
    assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
  });

  test(`${provider.name}: whoever comes back while it is down is told not to pay again`, async () => {
    const { url, comeBack } = await atCheckout(provider);
    provider.pay(url);
    provider.fault = () => 'down';
    assert.match(await comeBack(), /If you have just paid, do not pay again/);
    provider.fault = () => null;
    assert.match(await comeBack(), /\$60\.00 This invoice is paid\. Thank you\. Download/);
  });
}

test('an order that is left uncaptured says that nothing was charged', async () => {
  const { owner, invoice, url, comeBack } = await atCheckout(paypal);
  await pay(owner, invoice, 1000);
  paypal.pay(url);
  const words = await comeBack();
  assert.match(words, /Amount due \$50\.00 .* Nothing was charged/);
  assert.doesNotMatch(words, /Thank you/);
});

test('a capture with no answer yet is shown as on its way, and is not asked for', async () => {
  const { owner, invoice, url, comeBack } = await atCheckout(paypal);
  await owner.patch('/workspace', { paymentInstructions: 'Our bank' });
  paypal.pay(url);
  paypal.fault = ({ path }) => path.endsWith('/capture') && 'down';
  const words = await comeBack();
  assert.match(words, /\$60\.00 is on its way/);
  assert.doesNotMatch(words, /Our bank|Amount to pay/);
  const user = await newPortalUser(owner, { id: invoice.partyId });
  assert.equal((await user.get('/portal/invoices')).items[0].payable, 0);
  assert.equal((await owner.get(`/receipts/invoices?partyId=${invoice.partyId}`)).items[0].payable, 0);
});

test('a capture that did not get through is not repeated once the invoice is paid or void', async () => {
  for (const settle of [(owner, it) => pay(owner, it, 6000), (owner, it) => act(owner, it, 'void')]) {
    const { owner, invoice, url, comeBack } = await atCheckout(paypal);
    paypal.pay(url);
    paypal.fault = ({ path }) => path.endsWith('/capture') && 'down';
    await poll(owner);
    await settle(owner, invoice);
    paypal.fault = () => null;
    await poll(owner);
    assert.equal(paypal.heldFor(url), 0);
    paypal.fault = () => ({ status: 404 });
    assert.match(await comeBack(), /Nothing was charged/);
  }
});

test('the client sees the refunds and chargebacks that reopened an invoice, but not their notes', async () => {
  const { owner, invoice, url, page } = await atCheckout(paypal);
  paypal.pay(url);
  await poll(owner);
  const refunds = `/payments/${(await paymentsOf(owner, invoice))[0].id}/refunds`;
  await owner.post(`/refunds/${(await owner.post(refunds, { amount: 777, method: 'cash' })).id}/reverse`);
  await owner.post(refunds, { amount: 1000, note: 'SECRET' });
  paypal.chargeBack(url);
  await poll(owner);

  const words = await page();
  assert.match(words, /PayPal \$60\.00 .* Refund -\$10\.00 .* Chargeback -\$50\.00/);
  assert.doesNotMatch(words, /Thank you|SECRET|7\.77/);
  const [receipt] = (await (await newPortalUser(owner, { id: invoice.partyId })).get('/portal/receipts')).items;
  assert.deepEqual([receipt.refunded, receipt.refunds.map(({ kind }) => kind)], [6000, ['refund', 'chargeback']]);
  assert.doesNotMatch(JSON.stringify(receipt), /SECRET/);
});

for (const closing of ['void', 'write-off']) {
  test(`money that arrives after a ${closing} is receipted as credit, with nothing due`, async () => {
    const email = `${closing}@example.com`;
    const { owner, invoice, url, comeBack } = await atCheckout(stripe, { email });
    stripe.pay(url);
    await act(owner, invoice, closing, { reason: 'Given up' });
    const told = [await comeBack()];
    await server.runJob('outbox');
    told.push(mailServer.to(email)[0].text);
    const [payment] = await paymentsOf(owner, invoice);
    if (!NO_PDF_READER) told.push(textOf(await owner.get(`/payments/${payment.id}/pdf`)));
    for (const text of told) assert.match(text, /\$60\.00 was not due, and became your credit/);
    const { items } = await owner.get('/notifications');
    assert.match(items.find(({ event }) => event === 'paymentReceived').body, /is now \$0\.00/);
  });
}

test('a debit and its refund follow a client who is merged meanwhile', async () => {
  const { owner, invoice, url } = await atCheckout(stripe);
  stripe.pay(url, { slowly: true });
  await poll(owner);
  await pay(owner, invoice, 2000);
  const { id: partyId } = await addClient(owner, { name: 'Harbour Group' });
  await owner.post(`/clients/${partyId}/merge`, { duplicateId: invoice.partyId });
  stripe.settle(url, true);
  stripe.refund(url, 500);
  await stripe.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, { ...invoice, partyId }), ['paid', 0, 1500]);
});

test('test mode is labelled on the page, before and after paying', async () => {
  const { owner, pressPay, page } = await atCheckout(stripe);
  await owner.put('/payment-connections/stripe', { secretKey: 'sk_test_standin' });
  assert.match(await page(), /Pay by card or bank \(test\) Pay with PayPal Make a test payment/);
  stripe.pay((await pressPay()).location);
  await poll(owner);
  assert.match(await page(), /Stripe \(test\) \$60\.00/);
});

test('what is wrong with the firm’s account is told to staff, once, and never to the client', async () => {
  const { owner, pressPay } = await atCheckout(stripe);
  const refusing = (error) => (request) => request.method === 'POST' && { status: 400, body: { error } };
  stripe.fault = refusing({ code: 'amount_too_small', message: 'At least 50 cents.' });
  assert.match(wordsOf(await pressPay('0.10')), /does not take this amount\. At least 50 cents/);
  assert.deepEqual(await problemsOf(owner), []);

  stripe.fault = refusing({ message: 'SECRET account review' });
  for (const _turn of [1, 2]) {
    const words = wordsOf(await pressPay());
    assert.match(words, /Stripe cannot take this payment at the moment/);
    assert.doesNotMatch(words, /SECRET/);
  }
  const told = (await owner.get('/attention')).items.map(({ kind, method, note }) => [kind, method, note]);
  assert.deepEqual(told, [['providerRefused', 'stripe', 'SECRET account review']]);
  stripe.fault = () => null;
  await pressPay();
  assert.deepEqual(await problemsOf(owner), []);
});

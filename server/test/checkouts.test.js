import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { newPortalUser } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { linkFor, paymentsOf, problemsOf, standingOf, startPayingServer } from './support/payments.js';
import { addClient, addDraft, addIssued, line, pay } from './support/records.js';
import { connectSocket, nextEvent } from './support/sockets.js';

const mailServer = await startMailServer();
after(mailServer.close);
const { server, stripe, paypal, timeouts, newMerchant, poll } = await startPayingServer({
  env: { SMTP_URL: mailServer.url },
});

async function opened(provider, { total = 6000, amount, workspace, client } = {}) {
  const owner = await newMerchant(workspace);
  const invoice = await addIssued(owner, [line(1, total)], { partyId: (await addClient(owner, client)).id });
  return { owner, invoice, url: await linkFor(owner, invoice, provider.name, amount) };
}

const statusesOf = async (owner, invoice) => (await paymentsOf(owner, invoice)).map(({ status }) => status);
const eventsNotified = async (owner) => (await owner.get('/notifications')).items.map(({ event }) => event);

for (const provider of [stripe, paypal]) {
  describe(provider.name, () => {
    test('a payment reported twice at once counts once, and is announced once', async () => {
      const email = `${provider.name}@example.com`;
      const { owner, invoice, url } = await opened(provider, { amount: 2500, client: { email, language: 'de' } });
      const clientHears = nextEvent(
        await connectSocket(await newPortalUser(owner, { id: invoice.partyId })),
        'changed',
      );
      provider.pay(url);
      const [event] = provider.events;
      assert.deepEqual(await Promise.all([provider.deliver(owner, event), provider.deliver(owner, event)]), [200, 200]);
      await provider.deliverAll(owner);
      await Promise.all([poll(owner), clientHears]);

      assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 3500, 0]);
      const payments = (await paymentsOf(owner, invoice)).map(({ method, amount, status }) => [method, amount, status]);
      assert.deepEqual(payments, [[provider.name, 2500, 'succeeded']]);
      assert.deepEqual(await eventsNotified(owner), ['paymentReceived', 'portalJoined']);
      await server.runJob('outbox');
      assert.equal(mailServer.to(email).length, 1);
      assert.match(mailServer.to(email)[0].text, /INV-0001: 25,00\s\$, noch 35,00\s\$ offen/);
    });

    test('with no webhook, the job finds the payment, and so does the client’s return', async () => {
      const { owner, invoice, url } = await opened(provider, { amount: 1000 });
      provider.pay(url);
      await server.travelTo(new Date(server.app.services.clock().getTime() + 60_000).toISOString(), owner);
      await server.runJob('checkPayments');
      assert.deepEqual(await standingOf(owner, invoice), ['partiallyPaid', 5000, 0]);

      const rest = await linkFor(owner, invoice, provider.name);
      const { success_url: back, returnUrl } = provider.checkout(rest);
      assert.match(await (await fetch(back ?? returnUrl)).text(), /No payment yet/);
      provider.pay(rest);
      assert.match(await (await fetch(back ?? returnUrl)).text(), /has been received/);
      assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
    });

    test('a bad signature changes nothing', async () => {
      const { owner, invoice, url } = await opened(provider);
      provider.pay(url);
      const forgeries = [
        ({ body, headers }) => ({ body: body.replace('{', '{ '), headers }),
        ({ body }) => ({ body, headers: {} }),
        ({ headers }) => ({ body: 'not json', headers }),
        ({ headers }) => ({ body: undefined, headers }),
        ({ body }) => stripe.sign(body, { secret: 'whsec_other' }),
        ({ body }) => stripe.sign(body, { timestamp: Math.floor(Date.now() / 1000) - 3600 }),
      ];
      for (const forge of forgeries) assert.equal(await provider.deliver(owner, provider.events[0], forge), 400);
      assert.deepEqual(await paymentsOf(owner, invoice), []);
    });

    test('another workspace’s payment, or an unknown event, is acknowledged and ignored', async () => {
      const { owner, invoice, url } = await opened(provider);
      const neighbour = await newMerchant();
      provider.pay(url);
      assert.equal(await provider.deliver(neighbour, provider.events[0]), 200);
      assert.equal(await provider.deliver(owner, { id: 'evt', type: 'payout.paid', event_type: 'OTHER' }), 200);
      assert.deepEqual(await paymentsOf(owner, invoice), []);
    });

    test('a provider that is down or hangs gives a clear message, and the invoice is untouched', async () => {
      const owner = await newMerchant();
      const invoice = await addIssued(owner, [line(1, 6000)]);
      const before = await owner.get(`/documents/${invoice.id}`);
      timeouts.ms = 50;
      for (const fault of ['down', 'hang', 'lose']) {
        provider.fault = () => fault;
        const error = await owner.refused(503, 'POST', `/documents/${invoice.id}/payment-link`, {
          provider: provider.name,
        });
        assert.match(error.message, /^(Stripe|PayPal) is not answering/);
      }
      assert.deepEqual(await owner.get(`/documents/${invoice.id}`), before);
    });

    test('a bank debit waits, blocks a second checkout, and may fail', async () => {
      const { owner, invoice, url } = await opened(provider);
      provider.pay(url, { slowly: true });
      const [completed] = provider.events;
      await provider.deliverAll(owner);
      assert.deepEqual(
        [await statusesOf(owner, invoice), await standingOf(owner, invoice)],
        [['pending'], ['sent', 6000, 0]],
      );
      const again = [`/documents/${invoice.id}/payment-link`, { provider: provider.name }];
      assert.equal((await owner.refused(409, 'POST', ...again)).code, 'alreadyUnderWay');

      provider.settle(url, false);
      await poll(owner);
      await provider.deliver(owner, completed);
      assert.deepEqual(
        [await statusesOf(owner, invoice), await problemsOf(owner)],
        [['failed'], [['paymentFailed', 6000]]],
      );

      const second = (await owner.post(...again)).url;
      provider.pay(second, { slowly: true });
      await provider.deliverAll(owner);
      provider.settle(second, true);
      await provider.deliverAll(owner);
      assert.deepEqual([await standingOf(owner, invoice), await problemsOf(owner)], [['paid', 0, 0], []]);
    });

    test('a change of balance, or voiding, closes the open checkout', async () => {
      for (const change of [(owner, it) => pay(owner, it, 1), (owner, it) => owner.post(`/documents/${it.id}/void`)]) {
        const { owner, invoice, url } = await opened(provider);
        await change(owner, invoice);
        await server.runJob('checkPayments');
        provider.pay(url);
        await provider.deliverAll(owner);
        await poll(owner);
        assert.equal(provider.heldFor(url), 0);
      }
    });

    test('a debit that lands on a voided invoice is held as credit', async () => {
      const { owner, invoice, url } = await opened(provider);
      provider.pay(url, { slowly: true });
      await provider.deliverAll(owner);
      await owner.post(`/documents/${invoice.id}/void`);
      provider.settle(url, true);
      await provider.deliverAll(owner);
      assert.deepEqual(
        [await standingOf(owner, invoice), await problemsOf(owner)],
        [['void', 0, 6000], [['overpaid', 6000]]],
      );
    });

    test('money is booked during maintenance and with Accounting off', async () => {
      const { owner, invoice, url } = await opened(provider);
      const { enabledModules } = await owner.get('/workspace');
      await owner.patch('/workspace', { enabledModules: [] });
      const { services } = server.app;
      const { appSettings } = services;
      services.appSettings = async () => ({ maintenance: true });
      await owner.refused(503, 'GET', '/workspace');
      provider.pay(url);
      await provider.deliverAll(owner).finally(() => (services.appSettings = appSettings));
      await owner.patch('/workspace', { enabledModules });
      assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
    });
  });
}

test('Stripe’s signed word is enough while its API is down', async () => {
  const { owner, invoice, url } = await opened(stripe);
  stripe.pay(url);
  stripe.fault = () => 'down';
  await stripe.deliverAll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
});

test('money in another currency is flagged, and never booked as ours', async () => {
  const { owner, invoice, url } = await opened(stripe);
  stripe.checkout(url).currency = 'eur';
  stripe.pay(url);
  await stripe.deliverAll(owner);
  assert.deepEqual(
    [await standingOf(owner, invoice), await problemsOf(owner)],
    [['sent', 6000, 0], [['foreignCurrency', 6000]]],
  );
  await pay(owner, invoice, 6000);
  assert.deepEqual(await problemsOf(owner), []);
});

test('of two approved PayPal orders for one balance, one is captured', async () => {
  const { owner, invoice, url } = await opened(paypal);
  const urls = [url, await linkFor(owner, invoice, 'paypal')];
  urls.forEach((it) => paypal.pay(it));
  await Promise.all(paypal.events.splice(0).map((event) => paypal.deliver(owner, event)));
  assert.deepEqual(urls.map(paypal.heldFor).sort(), [0, 6000]);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
});

test('a PayPal capture whose answer is lost is found again, also after the token is revoked', async () => {
  const { owner, invoice, url } = await opened(paypal);
  paypal.pay(url);
  [timeouts.ms, paypal.fault] = [500, ({ path }) => path.endsWith('/capture') && 'lose'];
  await paypal.deliver(owner, paypal.events[0]);
  assert.deepEqual(await paymentsOf(owner, invoice), []);
  [timeouts.ms, paypal.token] = [8000, 'token-2'];
  await poll(owner);
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
});

test('a declined PayPal capture is a failed payment', async () => {
  const { owner, invoice, url } = await opened(paypal);
  paypal.pay(url, { declines: true });
  await paypal.deliverAll(owner);
  assert.deepEqual([await statusesOf(owner, invoice), await eventsNotified(owner)], [['failed'], ['paymentFailed']]);
});

test('each provider is asked for the amount in its own decimals', async () => {
  const cases = [
    [stripe, 'JPY', 4076, 4076],
    [stripe, 'ISK', 4076, 407_600],
    [stripe, 'MGA', 407_600, 4076],
    [stripe, 'HUF', 407_650, 407_650],
    [stripe, 'KWD', 4070, 4070],
    [paypal, 'USD', 1999, '19.99'],
    [paypal, 'JPY', 4076, '4076'],
    [paypal, 'HUF', 407_600, '4076'],
  ];
  for (const [provider, currency, total, asked] of cases) {
    const { owner, invoice, url } = await opened(provider, { total, workspace: { currency } });
    const checkout = provider.checkout(url);
    assert.equal(checkout.amount_total ?? checkout.amount.value, asked);
    provider.pay(url);
    await provider.deliverAll(owner);
    assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0], currency);
  }
});

test('what a provider cannot take is refused before it is asked', async () => {
  const cases = [
    ['stripe', 'KWD', 4076, 'amountTooFine'],
    ['paypal', 'HUF', 407_650, 'amountTooFine'],
    ['paypal', 'INR', 100, 'currencyNotTaken'],
    ['stripe', 'UGX', 100, 'currencyNotTaken'],
  ];
  for (const [provider, currency, total, code] of cases) {
    const owner = await newMerchant({ currency });
    const { id } = await addIssued(owner, [line(1, total)]);
    assert.equal((await owner.refused(409, 'POST', `/documents/${id}/payment-link`, { provider })).code, code);
  }
  const owner = await newMerchant();
  const unpayable = [
    await addDraft(owner, [line(1, 100)]),
    await addIssued(owner, [line(1, 100)], { type: 'purchaseInvoice' }),
  ];
  for (const { id } of unpayable)
    await owner.refused(409, 'POST', `/documents/${id}/payment-link`, { provider: 'stripe' });
  assert.deepEqual(stripe.requests, []);
});

test('the local provider’s page gives pending, failed or succeeded', async () => {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(1, 6000)]);
  for (const outcomes of [
    ['pending', 'failed'],
    ['succeeded', 'succeeded'],
  ]) {
    const url = await linkFor(owner, invoice, 'local');
    assert.match(await (await fetch(url)).text(), /No money moves/);
    for (const outcome of outcomes) await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }) });
  }
  assert.deepEqual(await statusesOf(owner, invoice), ['failed', 'succeeded']);
  assert.deepEqual(await verify(server.app.services.database), []);
});

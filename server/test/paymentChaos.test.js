import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEDGER_KINDS } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { verify } from '#server/verify/verify.js';
import { chanceFrom } from '../demo/chance.js';
import { callerAt, newOwner } from './support/caller.js';
import { linkFor, paymentsOf, standingOf, startPayingServer } from './support/payments.js';
import { scratchInstallation, testServer } from './support/process.js';
import { addClient, addIssued, line, reread } from './support/records.js';

const { server, stripe, paypal, timeouts, newMerchant, poll } = await startPayingServer();
const PROVIDERS = [stripe, paypal];
const RUNS = Number(process.env.CHAOS_RUNS ?? 3);
const STEPS = 200;

// Each move is [weight, what happens]. The server may refuse any of them, but never fail.
function movesOf(chance, owner, books) {
  const { partyId, invoices, checkouts } = books;
  const anyInvoice = () => `/documents/${chance.pick(invoices.slice(-3)).id}`;
  const anyAmount = () => chance.between(1, 30) * 100;
  async function attempt(path, body, method = 'POST') {
    const answer = await owner.call(method, path, body);
    assert.ok(answer.status < 300 || [409, 503].includes(answer.status), `${path}: ${JSON.stringify(answer.body)}`);
    return answer.status < 300 && answer.body;
  }
  const atProvider = (act) => () => checkouts.length && act(chance.pick(checkouts));
  const onlinePayment = async () =>
    chance.pick((await owner.get('/payments?status=succeeded')).items.filter((it) => it.providerRef));

  async function openCheckout() {
    const provider = chance.pick(PROVIDERS);
    const link = await attempt(`${anyInvoice()}/payment-link`, {
      provider: provider.name,
      ...(chance.happens(0.7) && { amount: anyAmount() }),
    });
    if (link) checkouts.push({ provider, url: link.url });
    if (link && chance.happens(0.7)) provider.pay(link.url, { slowly: chance.happens(0.3) });
  }

  // Up to four events at once, taken from anywhere in the queue. Some are dropped, and some stay to come again.
  function deliverSome() {
    const deliveries = Array.from({ length: 4 }, () => {
      const provider = chance.pick(PROVIDERS);
      const [event] = provider.events.splice(chance.between(0, provider.events.length - 1), 1);
      if (event && chance.happens(0.3)) provider.events.push(event);
      return event && !chance.happens(0.2) ? provider.deliver(owner, event) : 200;
    });
    return Promise.all(deliveries).then((statuses) =>
      assert.ok(
        statuses.every((it) => it === 200 || it === 503),
        `${statuses}`,
      ),
    );
  }

  async function reconnectAfterRevoking() {
    const provider = chance.pick(PROVIDERS);
    const [path, { fault }] = [`/payment-connections/${provider.name}`, provider];
    provider.fault = () => ({ status: 401 });
    await attempt(path, undefined, 'DELETE');
    provider.fault = fault;
    await owner.put(path, provider.keys);
  }

  return [
    [2, reconnectAfterRevoking],
    [4, async () => invoices.push(await addIssued(owner, [line(1, 2000 + 2 * anyAmount())], { partyId }))],
    [14, openCheckout],
    [16, deliverSome],
    [3, () => poll(owner)],
    [5, atProvider(({ provider, url }) => provider.pay(url))],
    [6, atProvider(({ provider, url }) => provider.settle(url, chance.happens(0.7)))],
    [5, atProvider(({ provider, url }) => provider.refund(url, Math.min(anyAmount(), provider.heldFor(url))))],
    [4, atProvider(({ provider, url }) => provider.failRefund(url))],
    [4, atProvider(({ provider, url }) => provider.chargeBack(url))],
    [5, atProvider(({ provider, url }) => provider.winDispute(url))],
    [
      5,
      async () =>
        (books.cash +=
          (await attempt(`${anyInvoice()}/payments`, { amount: anyAmount(), method: 'cash' })).amount ?? 0),
    ],
    [3, () => attempt(`${anyInvoice()}/apply-credit`, {})],
    [1, () => attempt(`${anyInvoice()}/void`)],
    [
      2,
      async () => (books.cash -= (await attempt(`/clients/${partyId}/credit/refunds`, { method: 'cash' })).amount ?? 0),
    ],
    [2, () => onlinePayment().then((it) => it && attempt(`/clients/${partyId}/credit/refunds`, { paymentId: it.id }))],
    [4, () => onlinePayment().then((it) => it && attempt(`/payments/${it.id}/refunds`, { amount: 500 }))],
    // Only what the database holds survives.
    [1, () => server.restart()],
  ].flatMap(([weight, move]) => Array(weight).fill(move));
}

for (let run = 1; run <= RUNS; run += 1) {
  test(`what the providers hold equals what is applied plus what is held as credit (seed ${run})`, async () => {
    const [chance, faults] = [chanceFrom(run * 104_729), chanceFrom(run * 7919)];
    const owner = await newMerchant();
    const { id: partyId } = await addClient(owner);
    const books = { partyId, invoices: [await addIssued(owner, [line(1, 6000)], { partyId })], checkouts: [], cash: 0 };
    const moves = movesOf(chance, owner, books);

    timeouts.ms = 100;
    for (const provider of PROVIDERS)
      provider.fault = () => faults.happens(0.12) && faults.pick(['down', 'down', 'hang', 'lose']);
    for (let step = 0; step < STEPS; step += 1) await chance.pick(moves)();

    // The providers recover. Half of the runs never get their remaining events.
    timeouts.ms = 8000;
    for (const provider of PROVIDERS) provider.fault = () => null;
    await poll(owner);
    if (run % 2) for (const provider of PROVIDERS) await provider.deliverAll(owner);

    const held = books.checkouts.reduce((sum, { provider, url }) => sum + provider.heldFor(url), 0);
    const invoices = await Promise.all(books.invoices.map((it) => reread(owner, it)));
    const { credit } = await owner.get(`/clients/${partyId}`);
    const entries = await server.db.selectFrom('ledgerEntries').selectAll().where('partyId', '=', partyId).execute();
    const applied = sumOf(invoices, 'paidAmount') + sumOf(invoices, 'creditedAmount');
    assert.ok(entries.length > 10, 'the run moved money');
    assert.ok(entries.every(({ kind }) => LEDGER_KINDS.includes(kind)));
    assert.equal(applied + credit + sumOf(entries, 'unrecovered'), held + books.cash);
    assert.deepEqual(await verify(server.app.services.database), []);
  });
}

test('a server killed while Stripe makes a refund books it, once, when it is back', async () => {
  const env = { ...(await scratchInstallation()), STRIPE_API_URL: stripe.url };
  const first = await testServer(env);
  const owner = await newOwner(first.url);
  await owner.put('/payment-connections/stripe', stripe.keys);
  const invoice = await addIssued(owner, [line(1, 6000)]);
  const url = await linkFor(owner, invoice, 'stripe');
  stripe.events = [];
  stripe.pay(url);
  await stripe.deliverAll(owner);
  const [payment] = await paymentsOf(owner, invoice);

  let killed;
  stripe.fault = ({ method, path }) =>
    method === 'POST' && path === '/v1/refunds' && (killed ??= first.stop('SIGKILL')) && 'lose';
  await assert.rejects(owner.post(`/payments/${payment.id}/refunds`, { amount: 1000 }));
  await killed;
  stripe.fault = () => null;

  const back = callerAt((await testServer(env)).url, owner.session);
  await back.post(`/payments/${payment.id}/check`);
  assert.deepEqual([stripe.heldFor(url), await standingOf(back, invoice)], [5000, ['partiallyPaid', 1000, 0]]);
});

import { after } from 'node:test';
import { createLocalPayments } from '#server/providers/payments/local.js';
import { createPaypal } from '#server/providers/payments/paypal.js';
import { createStripe } from '#server/providers/payments/stripe.js';
import { startPaypal } from './paypalStandIn.js';
import { reread } from './records.js';
import { startServer } from './server.js';
import { startStripe } from './stripeStandIn.js';

// A server whose real adapters talk to stand-ins. `timeouts.ms` may be lowered while a test makes a provider hang.
export async function startPayingServer(options) {
  const [stripe, paypal] = [await startStripe(), await startPaypal()];
  after(() => [stripe, paypal].forEach((standIn) => standIn.close()));
  const timeouts = { ms: 8000 };
  const adapter = (create) => {
    const withTimeout = (timeoutMs) => create({ stripeApiUrl: stripe.url, paypalApiUrl: paypal.url }, { timeoutMs });
    const made = { 8000: withTimeout(8000) };
    return { ...made[8000], connect: (...keys) => (made[timeouts.ms] ??= withTimeout(timeouts.ms)).connect(...keys) };
  };
  const providers = { stripe: adapter(createStripe), paypal: adapter(createPaypal), local: createLocalPayments() };
  const server = await startServer({ providers, ...options });

  async function newMerchant(workspace) {
    const owner = await server.newOwner(workspace);
    for (const standIn of [stripe, paypal]) {
      Object.assign(standIn, { events: [], requests: [], fault: () => null });
      await owner.put(`/payment-connections/${standIn.name}`, standIn.keys);
    }
    timeouts.ms = 8000;
    return owner;
  }

  // Runs the job as if every checkout's turn had come.
  async function poll(owner) {
    await server.app.services.database.transaction(owner.workspace.id, async (db) => {
      const watched = db.updateTable('checkouts').where('nextCheckAt', 'is not', null);
      await watched.set({ nextCheckAt: '2999-01-01T00:00:00.000Z' }).execute();
      await watched
        .set({ nextCheckAt: '2000-01-01T00:00:00.000Z' })
        .where('workspaceId', '=', owner.workspace.id)
        .execute();
    });
    await server.runJob('checkPayments');
  }

  return { server, stripe, paypal, timeouts, newMerchant, poll };
}

export const linkFor = async (owner, { id }, provider, amount) =>
  (await owner.post(`/documents/${id}/payment-link`, { provider, amount })).url;

export const paymentsOf = async (owner, { id }) => (await owner.get(`/documents/${id}/payments`)).items;

export const problemsOf = async (owner) =>
  (await owner.get('/attention')).items.map(({ kind, amount }) => [kind, amount]);

// [status, balance, the client's credit]
export async function standingOf(owner, invoice) {
  const [{ status, balance }, { credit }] = await Promise.all([
    reread(owner, invoice),
    owner.get(`/clients/${invoice.partyId}`),
  ]);
  return [status, balance, credit];
}

import Stripe from 'stripe';
import { sumOf } from '#domain/money.js';
import { refOf, startProviderStandIn } from './providerStandIn.js';

const KEYS = { secretKey: 'sk_live_standin', webhookSecret: 'whsec_standin' };

function addRoutes(app, stripe) {
  const [sessions, intents, refunds, disputes] = [new Map(), new Map(), [], []];
  const endpoints = new Map();
  let serial = Date.now();
  const idFor = (prefix) => `${prefix}_${(serial += 1)}`;
  const created = () => ({ created: Math.floor(Date.parse(stripe.now()) / 1000) });
  const emit = (type, object) =>
    stripe.events.push({
      id: idFor('evt'),
      object: 'event',
      ...created(),
      type,
      data: { object: structuredClone(object) },
    });
  const refuse = (res, status, message) =>
    res.status(status).json({ error: { type: 'invalid_request_error', message } });
  const listOf = (rows, { payment_intent: id }) => ({
    object: 'list',
    has_more: false,
    data: rows.filter((it) => it.payment_intent === id).reverse(),
  });
  const intentOf = (url) => intents.get(sessions.get(refOf(url)).payment_intent);

  function heldOf({ id, status, amount }) {
    const refunded = refunds.filter((it) => it.payment_intent === id && it.status !== 'failed');
    const moves = disputes.filter((it) => it.payment_intent === id).flatMap((it) => it.balance_transactions);
    return status === 'succeeded' ? amount - sumOf(refunded, 'amount') + sumOf(moves, 'amount') : 0;
  }

  function addRefund(intent, amount, metadata) {
    const refund = {
      id: idFor('re'),
      object: 'refund',
      ...created(),
      payment_intent: intent.id,
      amount,
      metadata,
      status: 'succeeded',
    };
    refunds.push(refund);
    emit('refund.created', refund);
    emit('charge.refunded', { id: `ch_${intent.id}`, object: 'charge', payment_intent: intent.id });
    return refund;
  }

  app.use((req, res, next) =>
    /^Bearer sk_\w+_standin$/.test(req.headers.authorization) ? next() : refuse(res, 401, 'Invalid API Key'),
  );
  app.get('/v1/checkout/sessions', (req, res) => res.json(listOf([], {})));
  app.post('/v1/checkout/sessions', ({ body }, res) => {
    const { unit_amount: amount, currency } = body.line_items[0].price_data;
    const id = idFor('cs');
    const state = { status: 'open', payment_status: 'unpaid', payment_intent: null, success_url: body.success_url };
    sessions.set(id, {
      id,
      object: 'checkout.session',
      url: `${stripe.url}/pay/${id}`,
      amount_total: Number(amount),
      currency,
      ...state,
    });
    res.json(sessions.get(id));
  });
  app.get('/v1/checkout/sessions/:id', ({ params, query }, res) => {
    const session = sessions.get(params.id);
    if (!session) return refuse(res, 404, 'No such checkout.session');
    return res.json({
      ...session,
      ...(query.expand && { payment_intent: intents.get(session.payment_intent) ?? null }),
    });
  });
  app.post('/v1/checkout/sessions/:id/expire', ({ params }, res) => {
    const session = sessions.get(params.id);
    if (session?.status !== 'open') return refuse(res, 400, 'Only open sessions can be expired.');
    emit('checkout.session.expired', Object.assign(session, { status: 'expired' }));
    return res.json(session);
  });
  app.get('/v1/refunds', (req, res) => res.json(listOf(refunds, req.query)));
  app.get('/v1/disputes', (req, res) => res.json(listOf(disputes, req.query)));
  app.post('/v1/refunds', ({ body }, res) => {
    const intent = intents.get(body.payment_intent);
    if (Number(body.amount) > heldOf(intent))
      return refuse(res, 400, 'The refund is greater than the unrefunded amount.');
    return res.json(addRefund(intent, Number(body.amount), body.metadata));
  });
  app.get('/v1/webhook_endpoints', (req, res) => res.json({ object: 'list', data: [...endpoints.values()] }));
  app.delete('/v1/webhook_endpoints/:id', (req, res) => res.json({ deleted: endpoints.delete(req.params.id) }));
  app.post('/v1/webhook_endpoints', ({ body: { url } }, res) => {
    const id = idFor('we');
    endpoints.set(id, { id, url });
    res.json({ id, secret: KEYS.webhookSecret });
  });

  // What clients, banks and the merchant do at Stripe. Each takes the checkout's address, and answers whether it could.
  Object.assign(stripe, {
    name: 'stripe',
    keys: KEYS,
    endpointsAt: (url) => [...endpoints.values()].filter((it) => it.url === url),
    checkout: (url) => sessions.get(refOf(url)),
    heldFor: (url) => (intentOf(url) ? heldOf(intentOf(url)) : 0),
    sign: (payload, options) => ({
      body: payload,
      headers: {
        'Stripe-Signature': Stripe.webhooks.generateTestHeaderString({
          payload,
          secret: KEYS.webhookSecret,
          ...options,
        }),
      },
    }),
    pay(url, { slowly = false } = {}) {
      const session = stripe.checkout(url);
      if (session.status !== 'open') return false;
      const intent = { id: idFor('pi'), amount: session.amount_total, status: slowly ? 'processing' : 'succeeded' };
      intents.set(intent.id, Object.assign(intent, created()));
      Object.assign(session, {
        status: 'complete',
        payment_status: slowly ? 'unpaid' : 'paid',
        payment_intent: intent.id,
      });
      return emit('checkout.session.completed', session);
    },
    settle(url, succeeds) {
      if (intentOf(url)?.status !== 'processing') return false;
      intentOf(url).status = succeeds ? 'succeeded' : 'requires_payment_method';
      const session = Object.assign(stripe.checkout(url), { payment_status: succeeds ? 'paid' : 'unpaid' });
      return emit(`checkout.session.async_payment_${succeeds ? 'succeeded' : 'failed'}`, session);
    },
    refund: (url, amount) => amount > 0 && amount <= stripe.heldFor(url) && addRefund(intentOf(url), amount),
    failRefund(url) {
      const refund = refunds.findLast((it) => it.payment_intent === intentOf(url)?.id && it.status !== 'failed');
      return Boolean(refund) && emit('refund.failed', Object.assign(refund, { status: 'failed' }));
    },
    // A card's holder can dispute the whole charge, even after a refund.
    chargeBack(url) {
      const { id, status, amount } = intentOf(url) ?? {};
      if (status !== 'succeeded' || disputes.some((it) => it.payment_intent === id)) return false;
      const dispute = { id: idFor('dp'), object: 'dispute', payment_intent: id, amount, status: 'needs_response' };
      disputes.push(Object.assign(dispute, { balance_transactions: [{ amount: -amount, ...created() }] }));
      emit('charge.dispute.created', dispute);
      return emit('charge.dispute.funds_withdrawn', dispute);
    },
    winDispute(url) {
      const dispute = disputes.find((it) => it.payment_intent === intentOf(url)?.id && it.status !== 'won');
      if (!dispute) return false;
      Object.assign(dispute, { status: 'won' }).balance_transactions.push({ amount: dispute.amount, ...created() });
      emit('charge.dispute.closed', dispute);
      return emit('charge.dispute.funds_reinstated', dispute);
    },
  });
}

// Speaks as much of Stripe's protocol as we use. Point STRIPE_API_URL at its `url`, and connect with its `keys`.
export const startStripe = () => startProviderStandIn({ keyHeader: 'idempotency-key', addRoutes });

import { createHash } from 'node:crypto';
import { fromMajorText, toMajorText } from '#domain/money.js';
import { refOf, startProviderStandIn } from './providerStandIn.js';

const KEYS = { clientId: 'client-standin', clientSecret: 'secret-standin', webhookId: 'WH0STANDIN' };
const BASIC = `Basic ${Buffer.from(`${KEYS.clientId}:${KEYS.clientSecret}`).toString('base64')}`;

const signatureOf = (body) => createHash('sha256').update(body).digest('hex');
const minorOf = ({ value, currency_code: currency }) => fromMajorText(value, currency);

function addRoutes(app, paypal) {
  const [orders, log, invoiceIds] = [new Map(), [], new Set()];
  let serial = Date.now();
  const idFor = (prefix) => `${prefix}${(serial += 1)}`;
  const refuse = (res, status, issue) =>
    res.status(status).json({ name: 'ERROR', details: [{ issue, description: issue }] });
  const orderWith = (captureId) => [...orders.values()].find(({ capture }) => capture?.id === captureId);
  const moneyOf = ({ amount: { currency_code: code } }, minor) => ({
    currency_code: code,
    value: toMajorText(minor, code),
  });
  const times = () => ({ create_time: paypal.now(), update_time: paypal.now() });
  const disputesOf = ({ replaced, dispute }) => [replaced, dispute].filter(Boolean);
  const linksOf = ({ capture }) => [{ rel: 'up', href: `${paypal.url}/v2/payments/captures/${capture.id}` }];

  function emit(type, resource, order) {
    const event = { id: idFor('WH-'), event_type: type, resource: structuredClone(resource) };
    log.push({ event, captureId: order?.capture.id });
    return paypal.events.push(event);
  }
  const emitCapture = (order) =>
    emit(`PAYMENT.CAPTURE.${order.capture.status}`, {
      ...order.capture,
      supplementary_data: { related_ids: { order_id: order.id } },
    });

  const show = ({ id, status, amount, capture, refunds }) => ({
    ...{ id, status, links: [{ rel: 'payer-action', href: `${paypal.url}/pay/${id}` }] },
    purchase_units: [{ amount, ...(capture && { payments: { captures: [capture], refunds } }) }],
  });

  function heldOf({ capture, refunds, dispute }) {
    if (capture?.status !== 'COMPLETED') return 0;
    const refunded = refunds
      .filter(({ status }) => status !== 'FAILED')
      .reduce((sum, it) => sum + minorOf(it.amount), 0);
    return minorOf(capture.amount) - refunded - (dispute && !dispute.dispute_outcome ? dispute.taken : 0);
  }

  function addRefund(order, amount, invoiceId) {
    const refund = {
      id: idFor('R'),
      status: 'COMPLETED',
      amount,
      invoice_id: invoiceId,
      links: linksOf(order),
      ...times(),
    };
    order.refunds.push(refund);
    emit('PAYMENT.CAPTURE.REFUNDED', refund, order);
    return refund;
  }

  app.post('/v1/oauth2/token', (req, res) =>
    req.headers.authorization === BASIC
      ? res.json({ access_token: paypal.token, expires_in: 32_400 })
      : refuse(res, 401, 'invalid_client'),
  );
  app.use((req, res, next) =>
    req.headers.authorization === `Bearer ${paypal.token}` ? next() : refuse(res, 401, 'invalid_token'),
  );
  app.post('/v2/checkout/orders', ({ body }, res) => {
    const [{ amount, invoice_id: invoiceId }] = body.purchase_units;
    if (invoiceIds.has(invoiceId)) return refuse(res, 422, 'DUPLICATE_INVOICE_ID');
    invoiceIds.add(invoiceId);
    const { return_url: returnUrl } = body.payment_source.paypal.experience_context;
    const order = { id: idFor('O'), status: 'PAYER_ACTION_REQUIRED', amount, refunds: [], returnUrl };
    orders.set(order.id, order);
    return res.json(show(order));
  });
  app.get('/v2/checkout/orders/:id', ({ params }, res) =>
    orders.has(params.id) ? res.json(show(orders.get(params.id))) : refuse(res, 404, 'INVALID_RESOURCE_ID'),
  );
  app.post('/v2/checkout/orders/:id/capture', ({ params }, res) => {
    const order = orders.get(params.id);
    if (order.status !== 'APPROVED')
      return refuse(res, 422, order.capture ? 'ORDER_ALREADY_CAPTURED' : 'ORDER_NOT_APPROVED');
    if (order.declines) return refuse(res, 422, 'INSTRUMENT_DECLINED');
    const capture = {
      id: idFor('C'),
      status: order.slowly ? 'PENDING' : 'COMPLETED',
      amount: order.amount,
      ...times(),
    };
    emitCapture(Object.assign(order, { status: 'COMPLETED', capture }));
    return res.status(201).json(show(order));
  });
  app.post('/v2/payments/captures/:id/refund', ({ params, body }, res) => {
    const order = orderWith(params.id);
    if (minorOf(body.amount) > heldOf(order)) return refuse(res, 422, 'REFUND_AMOUNT_EXCEEDED');
    return res.status(201).json(addRefund(order, body.amount, body.invoice_id));
  });
  app.get('/v1/notifications/webhooks', (req, res) => res.json({ webhooks: [] }));
  app.post('/v1/notifications/webhooks', (req, res) => res.status(201).json({ id: KEYS.webhookId }));
  app.get('/v1/notifications/webhooks-events', ({ query }, res) => {
    const found = log.filter(
      ({ event, captureId }) => captureId === query.transaction_id && event.event_type === query.event_type,
    );
    res.json({ events: found.map(({ event }) => event) });
  });
  app.post('/v1/notifications/verify-webhook-signature', ({ body, raw }, res) => {
    const asSent = raw.slice(raw.indexOf('"webhook_event":') + '"webhook_event":'.length, -1);
    const isGood = body.webhook_id === KEYS.webhookId && body.transmission_sig === signatureOf(asSent);
    res.json({ verification_status: isGood ? 'SUCCESS' : 'FAILURE' });
  });
  app.get('/v1/customer/disputes', ({ query }, res) => {
    const disputes = disputesOf(orderWith(query.disputed_transaction_id));
    res.json({ items: disputes.map((it) => ({ dispute_id: it.dispute_id })) });
  });
  app.get('/v1/customer/disputes/:id', ({ params }, res) =>
    res.json([...orders.values()].flatMap(disputesOf).find((it) => it.dispute_id === params.id)),
  );

  // The same actions as the Stripe stand-in's, except that paying only approves: the money moves at our capture.
  Object.assign(paypal, {
    name: 'paypal',
    keys: KEYS,
    token: 'token-1',
    checkout: (url) => orders.get(refOf(url)),
    heldFor: (url) => heldOf(paypal.checkout(url)),
    sign: (body) => ({
      body,
      headers: {
        'PayPal-Auth-Algo': 'SHA256withRSA',
        'PayPal-Cert-Url': `${paypal.url}/cert`,
        'PayPal-Transmission-Id': 'transmission-1',
        'PayPal-Transmission-Sig': signatureOf(body),
        'PayPal-Transmission-Time': '2027-01-05T10:00:00Z',
      },
    }),
    pay(url, how) {
      const order = paypal.checkout(url);
      if (order.status !== 'PAYER_ACTION_REQUIRED') return false;
      return emit('CHECKOUT.ORDER.APPROVED', show(Object.assign(order, { status: 'APPROVED' }, how)));
    },
    settle(url, succeeds) {
      const order = paypal.checkout(url);
      if (order.capture?.status !== 'PENDING') return false;
      Object.assign(order.capture, { status: succeeds ? 'COMPLETED' : 'DECLINED', update_time: paypal.now() });
      return emitCapture(order);
    },
    refund: (url, amount) =>
      amount > 0 &&
      amount <= paypal.heldFor(url) &&
      addRefund(paypal.checkout(url), moneyOf(paypal.checkout(url), amount)),
    failRefund(url) {
      const refund = paypal.checkout(url).refunds.findLast(({ status }) => status !== 'FAILED');
      return Boolean(refund) && Object.assign(refund, { status: 'FAILED' });
    },
    chargeBack(url) {
      const [order, taken] = [paypal.checkout(url), paypal.heldFor(url)];
      if (order.dispute || taken <= 0) return false;
      order.dispute = {
        dispute_id: idFor('PP-D-'),
        taken,
        disputed_transactions: [{ seller_transaction_id: order.capture.id }],
      };
      const reversal = {
        id: idFor('R'),
        status: 'COMPLETED',
        amount: moneyOf(order, -taken),
        links: linksOf(order),
        ...times(),
      };
      return emit('PAYMENT.CAPTURE.REVERSED', reversal, order);
    },
    replaceDispute(url) {
      const order = paypal.checkout(url);
      order.replaced = { ...order.dispute, dispute_outcome: { outcome_code: 'NONE' } };
      order.dispute.dispute_id = idFor('PP-D-');
      return emit('CUSTOMER.DISPUTE.RESOLVED', order.replaced);
    },
    winDispute(url) {
      const { dispute } = paypal.checkout(url);
      if (!dispute || dispute.dispute_outcome) return false;
      Object.assign(dispute, {
        dispute_outcome: { outcome_code: 'RESOLVED_SELLER_FAVOUR' },
        update_time: paypal.now(),
      });
      return emit('CUSTOMER.DISPUTE.RESOLVED', dispute);
    },
  });
}

// Speaks as much of PayPal's protocol as we use. Point PAYPAL_API_URL at its `url`, and connect with its `keys`.
export const startPaypal = () => startProviderStandIn({ keyHeader: 'paypal-request-id', addRoutes });

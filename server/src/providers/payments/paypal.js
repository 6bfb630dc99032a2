import { paypalStep, toPaypal } from './currencies.js';
import { blamingAmountFor, ProviderFailure, TIMEOUT_MS, when } from './failure.js';
import { paypalApi } from './paypalApi.js';
import * as read from './paypalReports.js';

const SIGNATURE_HEADERS = ['auth_algo', 'cert_url', 'transmission_id', 'transmission_sig', 'transmission_time'];
const STILL_OPEN_ISSUES = ['ORDER_NOT_APPROVED', 'ORDER_ALREADY_CAPTURED', 'ORDER_COMPLETION_IN_PROGRESS'];

const orderPath = ({ providerRef }) => `/v2/checkout/orders/${encodeURIComponent(providerRef)}`;

function orderRequest({ id, amount, title, returnUrl }, currency) {
  const context = {
    return_url: returnUrl,
    cancel_url: returnUrl,
    user_action: 'PAY_NOW',
    shipping_preference: 'NO_SHIPPING',
  };
  // PayPal takes each invoice_id once, so a second part payment needs a new one.
  const unit = {
    amount: toPaypal(amount, currency),
    custom_id: id,
    invoice_id: id,
    description: title.slice(0, 127).toWellFormed(),
  };
  return { intent: 'CAPTURE', purchase_units: [unit], payment_source: { paypal: { experience_context: context } } };
}

function parseEvent(body) {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    throw new ProviderFailure('signature');
  }
}

export function createPaypal(config, { timeoutMs = TIMEOUT_MS } = {}) {
  const apiFor = paypalApi(config, timeoutMs);

  function connect(secrets, { currency, testMode }) {
    const api = apiFor(secrets, testMode);
    const inspect = async (checkout) => read.orderReport(await api.get(orderPath(checkout)), currency, checkout);

    async function disputesAbout({ providerRef }) {
      const { items = [] } = await api.get(
        `/v1/customer/disputes?disputed_transaction_id=${encodeURIComponent(providerRef)}`,
      );
      return Promise.all(items.map((it) => api.get(`/v1/customer/disputes/${encodeURIComponent(it.dispute_id)}`)));
    }

    return {
      inspect,
      test: api.signIn,

      async start(checkout) {
        const order = await api
          .post('/v2/checkout/orders', orderRequest(checkout, currency), checkout.id)
          .catch(blamingAmountFor(['MAX_VALUE_EXCEEDED', 'TRANSACTION_LIMIT_EXCEEDED']));
        return { ref: order.id, url: order.links.find(({ rel }) => rel === 'payer-action' || rel === 'approve').href };
      },

      // An order cannot be cancelled, but moves no money until we capture it.
      close: async () => ({ status: 'closed' }),

      capture: (checkout) =>
        api.post(`${orderPath(checkout)}/capture`, {}, `capture-${checkout.id}`).then(
          (order) => read.orderReport(order, currency, checkout),
          when('refused', async ({ issue }) => {
            const report = await inspect(checkout);
            return report.paymentRef || STILL_OPEN_ISSUES.includes(issue) ? report : { status: 'failed' };
          }),
        ),

      async refund(payment, { id, amount }) {
        const path = `/v2/payments/captures/${encodeURIComponent(payment.providerRef)}/refund`;
        return read.paypalRefundReport(
          await api.post(path, { amount: toPaypal(amount, currency), invoice_id: id }, id),
          currency,
        );
      },

      async listRefunds({ checkout }) {
        const { refunds = [] } = read.paymentsOf(await api.get(orderPath(checkout)));
        return refunds.map((refund) => read.paypalRefundReport(refund, currency));
      },

      // Only PayPal's event log names a reversal. It is kept for a month, so `known` ones are asked about too.
      async listChargebacks({ payment, known }) {
        const filter = { transaction_id: payment.providerRef, event_type: 'PAYMENT.CAPTURE.REVERSED' };
        const { events = [] } = await api.get(`/v1/notifications/webhooks-events?${new URLSearchParams(filter)}`);
        const reversals = events
          .filter(
            (it) => it.event_type === filter.event_type && read.captureOfRefund(it.resource) === payment.providerRef,
          )
          .map((it) => read.reversalReport(it.resource, currency));
        if (reversals.length + known.length === 0) return [];
        // The Disputes feature may be switched off for the merchant's app.
        const won = read.victoryIn(await disputesAbout(payment).catch(when(['keys', 'missing', 'refused'], () => [])));
        return won
          ? [...reversals, ...known].map((it) => read.chargebackReport({ ...it, ...won }, 'failed'))
          : reversals;
      },

      async registerWebhook(url) {
        const { webhooks = [] } = await api.get('/v1/notifications/webhooks');
        const request = { url, event_types: read.PAYPAL_EVENTS.map((name) => ({ name })) };
        const webhook =
          webhooks.find((it) => it.url === url) ?? (await api.post('/v1/notifications/webhooks', request));
        return webhook.id;
      },

      async readWebhook(body, headers) {
        const event = parseEvent(body);
        const signature = SIGNATURE_HEADERS.map((name) => [name, headers[`paypal-${name.replace('_', '-')}`]]);
        if (!signature.every(([, value]) => value)) throw new ProviderFailure('signature');
        // The signature covers the event's bytes, so they are passed on as they came.
        const head = JSON.stringify({ ...Object.fromEntries(signature), webhook_id: secrets.webhookId }).slice(0, -1);
        const verdict = await api
          .post('/v1/notifications/verify-webhook-signature', `${head},"webhook_event":${body}}`)
          .catch(when('refused', () => ({})));
        if (verdict.verification_status !== 'SUCCESS') throw new ProviderFailure('signature');
        return read.eventNews(event, currency);
      },
    };
  }

  return { connect, stepOf: paypalStep };
}

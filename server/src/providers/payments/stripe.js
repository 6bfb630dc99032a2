import { stripeStep, toStripe } from './currencies.js';
import { blamingAmountFor, failureFor, ProviderFailure, TIMEOUT_MS, when } from './failure.js';
import { disputeReports, eventNews, sessionReport, STRIPE_EVENTS, stripeRefundReport } from './stripeReports.js';

const loadSdk = async () => (await import('stripe')).default;

function addressOf(apiUrl) {
  if (!apiUrl) return {};
  const { hostname, port, protocol } = new URL(apiUrl);
  return { host: hostname, port: port || (protocol === 'http:' ? 80 : 443), protocol: protocol.slice(0, -1) };
}

// The interface that all three providers share is described in docs/developing/payments.md.
export function createStripe({ stripeApiUrl }, { timeoutMs = TIMEOUT_MS } = {}) {
  function connect({ secretKey, webhookSecret }, { currency }) {
    async function call(work) {
      const Stripe = await loadSdk();
      // With fetch the time-out covers the whole call. With Node's own client it covers only silence.
      const options = { httpClient: Stripe.createFetchHttpClient(), timeout: timeoutMs, maxNetworkRetries: 0 };
      try {
        return await work(new Stripe(secretKey, { ...addressOf(stripeApiUrl), ...options, telemetry: false }));
      } catch (error) {
        throw error instanceof Stripe.errors.StripeError
          ? failureFor(error.statusCode, error.message, error.code)
          : error;
      }
    }

    async function listFor({ providerRef }, resource) {
      const { data } = await call((it) => it[resource].list({ payment_intent: providerRef, limit: 100 }));
      if (!Array.isArray(data)) throw new ProviderFailure('unreachable');
      return data;
    }

    const readSession = (ref) => call((it) => it.checkout.sessions.retrieve(ref, { expand: ['payment_intent'] }));
    const inspect = async ({ providerRef }) => sessionReport(await readSession(providerRef), currency);

    return {
      inspect,
      test: () => call((it) => it.checkout.sessions.list({ limit: 1 })),

      async start({ id, amount, title, returnUrl }) {
        const price = { currency: currency.toLowerCase(), unit_amount: toStripe(amount, currency) };
        const request = {
          mode: 'payment',
          line_items: [{ quantity: 1, price_data: { ...price, product_data: { name: title } } }],
          client_reference_id: id,
          payment_intent_data: { description: title, metadata: { checkoutId: id } },
          adaptive_pricing: { enabled: false },
          success_url: returnUrl,
          cancel_url: returnUrl,
        };
        const session = await call((it) => it.checkout.sessions.create(request, { idempotencyKey: id })).catch(
          blamingAmountFor(['amount_too_small', 'amount_too_large']),
        );
        return { ref: session.id, url: session.url };
      },

      // Stripe refuses to expire a session that has just been paid.
      close: (checkout) =>
        call((it) => it.checkout.sessions.expire(checkout.providerRef)).then(
          () => ({ status: 'expired' }),
          when(['refused', 'missing'], () => inspect(checkout)),
        ),

      async refund(payment, { id, amount }) {
        const request = {
          payment_intent: payment.providerRef,
          amount: toStripe(amount, currency),
          metadata: { refundId: id },
        };
        return stripeRefundReport(await call((it) => it.refunds.create(request, { idempotencyKey: id })), currency);
      },

      async listRefunds({ payment }) {
        const refunds = await listFor(payment, 'refunds');
        return refunds.toReversed().map((refund) => stripeRefundReport(refund, currency));
      },

      // Stripe keeps disputes apart from refunds, so those can be booked while this list gets no answer.
      async listChargebacks({ payment }) {
        const disputes = await listFor(payment, 'disputes').catch(when('unreachable', () => []));
        return disputes.flatMap((dispute) => disputeReports(dispute, currency));
      },

      async registerWebhook(url) {
        const request = { url, enabled_events: STRIPE_EVENTS, api_version: (await loadSdk()).API_VERSION };
        const { id, secret } = await call((it) => it.webhookEndpoints.create(request));
        // An earlier endpoint's secret cannot be read again, so its events would be refused for ever.
        await call(async (it) => {
          const { data } = await it.webhookEndpoints.list({ limit: 100 });
          for (const old of data) if (old.url === url && old.id !== id) await it.webhookEndpoints.del(old.id);
        }).catch(when(['unreachable', 'keys', 'missing', 'refused'], () => {}));
        return secret;
      },

      async readWebhook(body, headers) {
        const { webhooks } = await loadSdk();
        const verified = webhooks.constructEventAsync(body, headers['stripe-signature'], webhookSecret);
        const event = await verified.catch(() => Promise.reject(new ProviderFailure('signature')));
        return eventNews(event, currency);
      },
    };
  }

  return { connect, stepOf: stripeStep };
}

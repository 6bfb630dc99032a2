import { byId, choice, flag, id, object, positiveAmount, text } from '#domain/schemas/fields.js';
import { CONNECTABLE_PROVIDERS, CONNECTION_SCHEMAS, PAYMENT_STATUSES, PROVIDERS } from '#domain/schemas/payments.js';
import * as payments from '#server/controllers/payments/index.js';
import { errorPage } from '#server/pages/frame.js';
import { inPerson, staff, visitor } from '#server/pipeline/access.js';
import { get, patch, post, put, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, RAW } from '#server/pipeline/shapes.js';
import { PAYMENT } from '../invoicing/shapes.js';

const CONNECTION = {
  ...fields('string', 'provider webhookUrl bankAccountId keyState'),
  ...fields('boolean', 'connected enabled testMode hasWebhook takesCurrency'),
};

const byProvider = object({ provider: choice(CONNECTABLE_PROVIDERS).required() });
const configures = inPerson(staff('settings', 'edit'));
const callsProvider = { transaction: false, remember: false };
const trial = { ...callsProvider, input: byProvider, output: { ok: 'boolean', message: 'string' } };

// Money that is already moving is booked during maintenance, and with Accounting switched off.
const always = { whileSwitchedOff: true };
const payer = visitor('invoices', payments.locateCheckout, always);
const checkoutPage = { input: byId, output: RAW, page: { onError: errorPage }, duringMaintenance: true };

export default [
  get('/payment-connections', staff('settings', 'view'), payments.listConnections, { output: pageOf(CONNECTION) }),
  patch('/payment-connections/:provider', configures, payments.updateConnection, {
    input: byProvider.shape({ enabled: flag(), bankAccountId: id(), webhook: text(500) }),
    output: CONNECTION,
  }),
  remove('/payment-connections/:provider', inPerson(staff('settings', 'delete')), payments.removeConnection, {
    ...callsProvider,
    input: byProvider,
  }),
  post('/payment-connections/:provider/test', configures, payments.testConnection, trial),
  post('/payment-connections/:provider/webhook', configures, payments.registerWebhook, trial),

  ...CONNECTABLE_PROVIDERS.flatMap((provider) => [
    put(`/payment-connections/${provider}`, configures, payments.saveConnection(provider), {
      ...callsProvider,
      input: CONNECTION_SCHEMAS[provider],
      output: CONNECTION,
    }),
    post(
      `/webhooks/${provider}/:workspaceId`,
      visitor('invoices', payments.locateWebhook(provider), always),
      payments.receiveWebhook(provider),
      {
        ...callsProvider,
        input: object({ workspaceId: id().required() }),
        output: { received: 'boolean' },
        rawBody: true,
        whenFull: true,
        duringMaintenance: true,
      },
    ),
  ]),

  post('/documents/:id/payment-link', staff('invoices', 'edit'), payments.createPaymentLink, {
    input: byId.shape({ provider: choice(PROVIDERS).required(), amount: positiveAmount() }),
    output: { url: 'string' },
    transaction: false,
  }),
  post('/payments/:id/check', staff('invoices', 'edit'), payments.checkPayment, {
    ...callsProvider,
    input: byId,
    output: PAYMENT,
    whenFull: true,
  }),

  get('/p/checkout/:id', payer, payments.showCheckoutResult, checkoutPage),
  get('/p/checkout/:id/local', payer, payments.showLocalCheckout, checkoutPage),
  post('/p/checkout/:id/local', payer, payments.finishLocalCheckout, {
    ...checkoutPage,
    input: byId.shape({ outcome: choice(PAYMENT_STATUSES).required() }),
    audit: false,
  }),
];

import { byId, changesTo, id, listOf } from '#domain/schemas/fields.js';
import { webhookSchema } from '#domain/schemas/integrations.js';
import * as webhooks from '#server/controllers/webhooks/index.js';
import { inPerson, staff } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const WEBHOOK = { ...fields('string', 'id url'), events: ['string'], version: 'integer', createdAt: 'instant' };
const DELIVERY = {
  ...fields('string', 'id event status problem payload'),
  ...fields('integer', 'attempts refusedWith'),
  ...fields('instant', 'createdAt sentAt nextAttemptAt'),
};

const may = (action) => inPerson(staff('settings', action));
const BY_HAND = { name: 'webhooksByHand', points: 300, seconds: 3600, by: ({ workspace }) => workspace.id };
const sending = { input: byId, output: DELIVERY, limits: [BY_HAND] };

// /webhooks is where payment providers call us.
export default [
  get('/webhook-endpoints', may('view'), webhooks.listWebhooks, {
    input: listOf(),
    output: pageOf(WEBHOOK),
    table: webhooks.WEBHOOK_TABLE,
  }),
  create('/webhook-endpoints', may('create'), webhooks.createWebhook, {
    input: webhookSchema,
    output: { ...WEBHOOK, secret: 'string' },
    shownOnce: 'secret',
  }),
  get('/webhook-endpoints/:id', may('view'), webhooks.showWebhook, { input: byId, output: WEBHOOK }),
  patch('/webhook-endpoints/:id', may('edit'), webhooks.updateWebhook, {
    input: changesTo(webhookSchema),
    output: WEBHOOK,
  }),
  remove('/webhook-endpoints/:id', may('delete'), webhooks.deleteWebhook, { input: byId }),
  post('/webhook-endpoints/:id/test', may('edit'), webhooks.sendTest, { ...sending, audit: false }),
  get('/webhook-endpoints/:id/deliveries', may('view'), webhooks.listDeliveries, {
    input: listOf({ id: id().required() }),
    output: pageOf(DELIVERY),
  }),
  post('/webhook-deliveries/:id/resend', may('edit'), webhooks.resendDelivery, sending),
];

// No test that uses these records runs the job that would call it.
const RECEIVER = { url: 'https://receiver.invalid/hook', events: ['invoice.paid'] };

export async function seed(owner) {
  const apiKey = await owner.post('/api-keys', { name: 'Script', roleId: (await owner.get('/me')).roleId });
  const webhook = await owner.post('/webhook-endpoints', RECEIVER);
  return { apiKey, webhook, delivery: await owner.post(`/webhook-endpoints/${webhook.id}/test`) };
}

const webhook = (it) => ({ id: it.webhook.id });

export const routes = {
  'GET /api-keys': ['settings:view inPerson', () => ({ q: 'script' })],
  'POST /api-keys': ['settings:create inPerson', (it) => ({ name: 'Second', roleId: it.role.id })],
  'DELETE /api-keys/:id': ['settings:delete inPerson', (it) => ({ id: it.apiKey.id })],
  'GET /webhook-endpoints': ['settings:view inPerson', () => ({ q: 'receiver' })],
  'POST /webhook-endpoints': ['settings:create inPerson', () => RECEIVER],
  'GET /webhook-endpoints/:id': ['settings:view inPerson', webhook],
  'PATCH /webhook-endpoints/:id': ['settings:edit inPerson', (it) => ({ ...webhook(it), ...RECEIVER })],
  'POST /webhook-endpoints/:id/test': ['settings:edit inPerson', webhook],
  'GET /webhook-endpoints/:id/deliveries': ['settings:view inPerson', webhook],
  'POST /webhook-deliveries/:id/resend': ['settings:edit inPerson', (it) => ({ id: it.delivery.id })],
  'DELETE /webhook-endpoints/:id': ['settings:delete inPerson', webhook],
};

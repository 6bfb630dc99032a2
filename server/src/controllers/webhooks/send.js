import { createHmac } from 'node:crypto';
import { addSeconds } from '#domain/dates.js';
import { unseal } from '#server/config/sealing.js';
import { exists } from '#server/db/queries.js';
import { task } from '#server/pipeline/declare.js';
import { execute } from '#server/pipeline/execute.js';
import { postGuarded } from '#server/providers/webhooks.js';
import { drainByRecord, notify } from '../notifications/index.js';

const GONE = 410;

const trouble = (problem, more) => Object.assign(new Error(problem), { problem, ...more });

// As the Standard Webhooks specification has it.
function signedHeaders(secret, { id, body }, now) {
  const timestamp = Math.floor(now / 1000);
  const key = Buffer.from(secret.replace('whsec_', ''), 'base64');
  const signature = createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64');
  return {
    'content-type': 'application/json',
    'user-agent': 'BusinessSuite-Webhooks',
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${signature}`,
  };
}

async function attempt(services, row) {
  const { database, providers, clock } = services;
  const webhook = await database.reader
    .selectFrom('webhooks')
    .selectAll()
    .where('id', '=', row.recordId)
    .executeTakeFirst();
  const secret = webhook && unseal(services, webhook.sealedSecret, row.workspaceId);
  if (!secret) throw trouble('secretLost', { isFinal: true });
  const headers = signedHeaders(secret, row, clock());
  const answerStatus = await postGuarded(providers.addressGuard, webhook.url, { headers, body: row.body });
  if (answerStatus < 200 || answerStatus > 299)
    throw trouble('refused', { detail: String(answerStatus), isFinal: answerStatus === GONE });
  return { status: 'sent', dueAt: null, sentAt: clock().toISOString(), problem: null, problemDetail: '' };
}

// Once a day at most, since a receiver that is down fails every delivery. The address's path may be a secret.
async function announceFailure(ctx, webhookId) {
  const [webhook, link] = [await ctx.db.get('webhooks', webhookId), `/settings/webhooks/${webhookId}`];
  const recent = ctx.db.selectFrom('notifications').where('createdAt', '>', addSeconds(ctx.now, -86_400));
  if (!webhook || (await exists(recent.where('link', '=', link)))) return;
  const values = { webhook: { host: new URL(webhook.url).host } };
  await notify(ctx, { event: 'webhookFailed', values, link, area: 'settings' });
}

// As a task, so that an open list of deliveries hears of it.
const noteOutcome = task(
  'note webhook delivery',
  'settings',
  async (ctx, { id, recordId, changes }) => {
    await ctx.db.updateTable('outbox').set(changes).where('id', '=', id).execute();
    if (changes.status === 'failed') await announceFailure(ctx, recordId);
  },
  { duringMaintenance: true },
);

const finish = (services, { id, recordId, workspaceId }, changes) =>
  execute(services, noteOutcome, { workspaceId, input: { id, recordId, changes } });

export const sendWebhooks = (services) => drainByRecord(services, 'webhook', { attempt, finish });

import { createHmac } from 'node:crypto';
import { unseal } from '#server/config/sealing.js';
import { task } from '#server/pipeline/declare.js';
import { execute } from '#server/pipeline/execute.js';
import { postGuarded } from '#server/providers/webhooks.js';
import { drainByRecord } from '../notifications/index.js';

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

// As a task, so that an open list of deliveries hears of it.
const noteOutcome = task(
  'note webhook delivery',
  'settings',
  (ctx, { id, changes }) => ctx.db.updateTable('outbox').set(changes).where('id', '=', id).execute(),
  { duringMaintenance: true },
);

const finish = (services, { id, workspaceId }, changes) =>
  execute(services, noteOutcome, { workspaceId, input: { id, changes } });

export const sendWebhooks = (services) => drainByRecord(services, 'webhook', { attempt, finish });

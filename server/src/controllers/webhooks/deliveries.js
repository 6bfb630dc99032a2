import { sql } from 'kysely';
import { page } from '#server/db/queries.js';
import { notFound } from '#server/errors.js';
import { enqueue } from '../notifications/index.js';

const FOLDER_OF_KIND = {
  client: 'clients',
  inquiry: 'inquiries',
  invoice: 'documents',
  payment: 'payments',
  proposal: 'documents',
  ticket: 'tickets',
};

const present = (row) => ({
  ...row,
  payload: row.body,
  nextAttemptAt: row.dueAt,
  refusedWith: Number(row.problemDetail) || null,
});

// It names the record and holds none of it. The receiver reads it with a key, whose role decides what it may see.
function queue(ctx, webhook, type, recordId) {
  const folder = FOLDER_OF_KIND[type.split('.')[0]];
  const url = folder ? `${ctx.config.publicUrl}/api/${folder}/${recordId}` : null;
  const body = JSON.stringify({ type, timestamp: ctx.now, data: { id: recordId, workspaceId: ctx.workspace.id, url } });
  return enqueue(ctx, { channel: 'webhook', event: type, recordId: webhook.id, body });
}

export async function queueEvent(ctx, { name, recordId }) {
  if (!ctx.workspace.hasWebhooks) return;
  for (const webhook of await ctx.db.selectFrom('webhooks').select(['id', 'events']).execute()) {
    if (webhook.events.length === 0 || webhook.events.includes(name)) await queue(ctx, webhook, name, recordId);
  }
}

export async function sendTest(ctx, { id }) {
  return present(await queue(ctx, await ctx.db.find('webhooks', id), 'webhook.test', id));
}

export async function listDeliveries(ctx, { id, ...paging }) {
  await ctx.db.find('webhooks', id);
  const found = await page(ctx.db.selectFrom('outbox').selectAll().where('recordId', '=', id), paging, ['id'], 'desc');
  return { ...found, items: found.items.map(present) };
}

// It keeps its id, so a receiver that had it already can tell.
export async function resendDelivery(ctx, { id }) {
  const row = await ctx.db.find('outbox', id);
  if (row.channel !== 'webhook') throw notFound();
  const again = { status: 'queued', attempts: 0, dueAt: ctx.now, problem: null, problemDetail: '' };
  const queued = await ctx.db.update('outbox', row, again);
  ctx.audit('retry', 'webhook', { id: row.recordId }, { label: row.event });
  ctx.wake('webhooks');
  return present(queued);
}

// The channel is a literal, so that the index of webhook rows is used.
export const forgetOldDeliveries = (db, before) =>
  db
    .deleteFrom('outbox')
    .where('channel', '=', sql.lit('webhook'))
    .where('createdAt', '<', before)
    .where('dueAt', 'is', null)
    .execute();

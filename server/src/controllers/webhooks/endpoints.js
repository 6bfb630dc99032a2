import { randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import { LIMITS } from '#domain/limits.js';
import { seal } from '#server/config/sealing.js';
import { containing, countOf } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { conflict, invalid } from '#server/errors.js';

// The rest of an address may hold the receiver's own secret, so the log keeps only its host.
const audit = (ctx, action, webhook, changes) =>
  ctx.audit(action, 'webhook', webhook, { label: new URL(webhook.url).host, changes });

// Says at once what needs no lookup. The guard has its say again at every delivery.
async function checkAddress(ctx, url) {
  const host = new URL(url).hostname.replace(/^localhost$/, '127.0.0.1');
  if (!isIP(host.replace(/^\[|\]$/g, ''))) return;
  await ctx.providers.addressGuard
    .resolve(host)
    .catch(() => Promise.reject(invalid({ url: 'webhooks:privateAddress' })));
}

async function noteWhetherAny(ctx) {
  const hasWebhooks = (await countOf(ctx.db.selectFrom('webhooks'))) > 0;
  await ctx.db.updateTable('workspaces').set({ hasWebhooks }).execute();
}

export const WEBHOOK_TABLE = { indexed: { createdAt: descending('id') }, sorted: { url: alphabetical('url') } };

export const listWebhooks = (ctx, input) =>
  tablePage(ctx, containing(ctx.db.selectFrom('webhooks').selectAll(), input.q, ['url']), input, WEBHOOK_TABLE);

export const showWebhook = (ctx, { id }) => ctx.db.find('webhooks', id);

export async function createWebhook(ctx, { url, events = [] }) {
  await checkAddress(ctx, url);
  if ((await countOf(ctx.db.selectFrom('webhooks'))) >= LIMITS.webhooks)
    throw conflict('webhooks:tooMany', { most: LIMITS.webhooks });
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const webhook = await ctx.db.create('webhooks', { url, events, sealedSecret: seal(ctx, secret) });
  await noteWhetherAny(ctx);
  audit(ctx, 'create', webhook);
  return { ...webhook, secret };
}

export async function updateWebhook(ctx, changes) {
  const before = await ctx.db.find('webhooks', changes.id);
  if (changes.url) await checkAddress(ctx, changes.url);
  const webhook = await ctx.db.update('webhooks', before, changes);
  audit(ctx, 'edit', webhook, { events: [before.events, webhook.events] });
  return webhook;
}

export async function deleteWebhook(ctx, { id }) {
  const webhook = await ctx.db.find('webhooks', id);
  await ctx.db.deleteFrom('outbox').where('recordId', '=', id).execute();
  await ctx.db.remove('webhooks', id);
  await noteWhetherAny(ctx);
  audit(ctx, 'delete', webhook);
}

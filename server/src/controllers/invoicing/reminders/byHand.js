import { addSeconds } from '#domain/dates.js';
import { toBase } from '#domain/exchange.js';
import { sumsByCurrency } from '#domain/money.js';
import { conflict, notFound } from '#server/errors.js';
import { demandMailServer, mailsAbout, presentMail } from '../../notifications/index.js';
import { billingAddressesOf } from '../emailing/recipients.js';
import { mayRemind, queueReminder } from './reminderMail.js';
import { upsert } from './settings.js';
import { standingOf } from './standing.js';

const SOONEST_AGAIN_SECONDS = 3600;

async function invoiceStanding(ctx, id) {
  const document = await ctx.db.find('documents', id);
  if (document.type !== 'salesInvoice') throw notFound();
  const standing = await standingOf(ctx, document.partyId, id);
  const invoices = standing.invoices.filter((invoice) => invoice.id === id);
  return { document, client: standing.client, invoices, hold: invoices[0]?.hold, paused: Boolean(invoices[0]?.paused) };
}

// A client is reminded of what is overdue or, with nothing overdue, of all that is unpaid.
function toRemindOf(invoices) {
  const open = invoices.filter((invoice) => mayRemind(invoice, true));
  return open.some(({ isOverdue }) => isOverdue) ? open.filter(({ isOverdue }) => isOverdue) : open;
}

function describe(ctx, { client, invoices, hold = null, paused = hold === 'clientPaused' }) {
  const named = toRemindOf(invoices);
  const sorted = (field) =>
    invoices
      .map((invoice) => invoice[field])
      .filter(Boolean)
      .sort();
  return {
    paused,
    hold,
    nextOn: sorted('nextOn')[0] ?? null,
    remindedAt: sorted('remindedAt').at(-1) ?? null,
    to: billingAddressesOf(client),
    count: named.length,
    amount: named.reduce((sum, it) => sum + toBase(it.owed, it, ctx.workspace.currency), 0),
    amounts: sumsByCurrency(named, 'owed'),
  };
}

// `chosenIds` are the invoices that the user picked, overdue or not.
async function remindNow(ctx, { client, invoices }, chosenIds) {
  demandMailServer(ctx);
  const named = chosenIds
    ? invoices.filter((invoice) => chosenIds.includes(invoice.id) && mayRemind(invoice, true))
    : toRemindOf(invoices);
  if (named.length === 0) throw conflict('mail:nothingToRemind');
  const recently = addSeconds(ctx.now, -SOONEST_AGAIN_SECONDS);
  const isRepeat = (mail) =>
    mail.createdAt > recently &&
    ['queued', 'sent'].includes(mail.status) &&
    named.every(({ id }) => mail.details.about?.documentIds?.includes(id));
  if ((await mailsAbout(ctx, client.id)).some(isRepeat)) throw conflict('mail:alreadyReminded');
  const mail = await queueReminder(ctx, client, named, { byHand: true });
  ctx.audit('remind', 'client', client);
  return { ...presentMail(mail), documentIds: named.map(({ id }) => id) };
}

export const showInvoiceReminders = async (ctx, { id }) => describe(ctx, await invoiceStanding(ctx, id));

export const showClientReminders = async (ctx, { id }) => describe(ctx, await standingOf(ctx, id));

export const remindOfInvoice = async (ctx, { id }) => remindNow(ctx, await invoiceStanding(ctx, id));

export const remindClientNow = async (ctx, { id, documentIds }) =>
  remindNow(ctx, await standingOf(ctx, id), documentIds);

export async function pauseInvoiceReminders(ctx, { id, paused }) {
  const { document } = await invoiceStanding(ctx, id);
  await upsert(ctx, 'invoiceReminders', { documentId: id }, { paused });
  ctx.audit('edit', 'document', document, { changes: { remindersPaused: [!paused, paused] } });
  return showInvoiceReminders(ctx, { id });
}

export async function pauseClientReminders(ctx, { id, paused }) {
  const client = await ctx.db.find('clients', id);
  await upsert(ctx, 'clientReminders', { clientId: id }, { paused });
  ctx.audit('edit', 'client', client, { changes: { remindersPaused: [!paused, paused] } });
  return showClientReminders(ctx, { id });
}

// When two clients are merged, a pause on either holds for the one that is kept.
export async function carryReminderPause(ctx, fromId, toId) {
  const row = await ctx.db
    .selectFrom('clientReminders')
    .select('paused')
    .where('clientId', '=', fromId)
    .executeTakeFirst();
  if (row?.paused) await upsert(ctx, 'clientReminders', { clientId: toId }, { paused: true });
}

import { todayIn } from '#domain/dates.js';
import { nextReminderOn } from '#domain/reminders.js';
import { exists, filtered } from '#server/db/queries.js';
import { hasOpenPromise } from '../../crm/index.js';
import { IS_UNPAID } from '../documents/read.js';
import { billingAddressesOf } from '../emailing/recipients.js';
import { showReminderSettings } from './settings.js';

export const unpaidInvoices = (ctx) =>
  ctx.db.selectFrom('documents').where('type', '=', 'salesInvoice').where(IS_UNPAID);

const pendingPayment = (eb) =>
  eb
    .selectFrom('payments')
    .select('payments.id')
    .whereRef('payments.documentId', '=', 'documents.id')
    .where('payments.status', '=', 'pending')
    .limit(1)
    .as('pendingPaymentId');

// Why no reminder goes to this client by itself, or null.
async function holdOnClient(ctx, client, settings) {
  if (await exists(ctx.db.selectFrom('clientReminders').where('clientId', '=', client.id).where('paused', '=', true))) {
    return 'clientPaused';
  }
  if (!ctx.config.smtpUrl) return 'noMailServer';
  if (!settings.enabled || !ctx.workspace.enabledModules.includes('accounting')) return 'off';
  if (billingAddressesOf(client).length === 0) return 'noAddress';
  return (await hasOpenPromise(ctx, client.id)) ? 'promise' : null;
}

// A client and their unpaid invoices, oldest first, each with what holds its reminders and when the next one goes.
// The schedule, the last-moment check and the screens all read this. `invoiceId` leaves out their other invoices.
export async function standingOf(ctx, clientId, invoiceId) {
  const [client, settings] = [await ctx.db.find('clients', clientId), await showReminderSettings(ctx)];
  const clientHold = await holdOnClient(ctx, client, settings);
  const rows = await filtered(unpaidInvoices(ctx), { partyId: clientId, id: invoiceId })
    .leftJoin('invoiceReminders', 'invoiceReminders.documentId', 'documents.id')
    .select(['id', 'type', 'status', 'number', 'issueDate', 'dueDate', 'balance', 'sentAt', 'imported'])
    .select(['shareVersion', 'shareRevoked', 'paused', 'remindedAt', pendingPayment])
    .execute();
  const invoices = rows
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.id.localeCompare(b.id))
    .map((row) => {
      const hold = (row.pendingPaymentId && 'paymentPending') || (row.paused && 'invoicePaused') || clientHold;
      const toldAt = row.remindedAt ?? (row.imported ? null : row.sentAt);
      const lastToldOn = toldAt ? todayIn(ctx.workspace.timeZone, toldAt) : row.issueDate;
      const nextOn = hold ? null : nextReminderOn({ dueDate: row.dueDate, lastToldOn }, settings.steps, ctx.today);
      return { ...row, hold, nextOn, isOverdue: row.dueDate < ctx.today };
    });
  return { client, hold: clientHold, invoices };
}

import { addDays, todayIn } from '#domain/dates.js';
import { spreadOver } from '#domain/ledger.js';
import { nextReminderOn } from '#domain/reminders.js';
import { exists, filtered } from '#server/db/queries.js';
import { hasOpenPromise } from '../../crm/index.js';
import { canSendMail } from '../../notifications/index.js';
import { IS_UNPAID } from '../documents/read.js';
import { billingAddressesOf } from '../emailing/recipients.js';
import { freeCreditOf } from '../../books/index.js';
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
  if (!canSendMail(ctx)) return 'noMailServer';
  if (!settings.enabled || !ctx.workspace.enabledModules.includes('accounting')) return 'off';
  if (billingAddressesOf(client).length === 0) return 'noAddress';
  return (await hasOpenPromise(ctx, client.id)) ? 'promise' : null;
}

// The history has only the reminders that a mail server took.
const lastDelivery = (eb) =>
  eb
    .selectFrom('documentEvents')
    .select((it) => it.fn.max('at').as('at'))
    .whereRef('documentEvents.documentId', '=', 'documents.id')
    .where('kind', '=', 'reminded')
    .as('remindedAt');

const holdOnInvoice = ({ pendingPaymentId, paused, owed }) =>
  (pendingPaymentId && 'paymentPending') || (owed === 0 && 'credit') || (paused && 'invoicePaused');

// The credit that the firm holds for the client is not asked for again. It goes to the oldest invoices.
function withOwed(rows, credit) {
  const open = rows.filter((row) => !row.pendingPaymentId);
  const shares = new Map(spreadOver(open, credit).map(({ documentId, amount }) => [documentId, amount]));
  return rows.map((row) => ({ ...row, owed: row.balance - (shares.get(row.id) ?? 0) }));
}

// A client and their unpaid invoices, oldest first, each with what holds its reminders and when the next one goes.
// The schedule, the last-moment check and the screens all read this. `invoiceId` spares reading the others, if it can.
export async function standingOf(ctx, clientId, invoiceId) {
  const [client, settings] = [await ctx.db.find('clients', clientId), await showReminderSettings(ctx)];
  const clientHold = await holdOnClient(ctx, client, settings);
  const credit = client.credit && (await freeCreditOf(ctx, { partyId: clientId, side: 'sales' }));
  const rows = await filtered(unpaidInvoices(ctx), { partyId: clientId, id: credit ? null : invoiceId })
    .leftJoin('invoiceReminders', 'invoiceReminders.documentId', 'documents.id')
    .select(['id', 'type', 'status', 'number', 'issueDate', 'dueDate', 'balance', 'sentAt'])
    .select(['shareVersion', 'shareRevoked', 'paused', 'remindedAt as triedAt', pendingPayment, lastDelivery])
    .execute();
  rows.sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.id.localeCompare(b.id));
  const dayOf = (instant) => instant && todayIn(ctx.workspace.timeZone, instant);
  const invoices = withOwed(rows, credit).map((row) => {
    const hold = holdOnInvoice(row) || clientHold;
    const dates = {
      dueDate: row.dueDate,
      issuedOn: dayOf(row.sentAt) ?? row.issueDate,
      remindedOn: dayOf(row.triedAt),
    };
    const nextOn = hold ? null : nextReminderOn(dates, settings.steps, ctx.today);
    const isFarOff = row.dueDate >= ctx.today && addDays(row.dueDate, settings.steps[0]) > ctx.today;
    return { ...row, hold, nextOn, isFarOff, isOverdue: row.dueDate < ctx.today };
  });
  return { client, hold: clientHold, invoices };
}

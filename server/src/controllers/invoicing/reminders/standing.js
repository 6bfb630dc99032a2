import { addDays, todayIn } from '#domain/dates.js';
import { groupBy } from '#domain/groupBy.js';
import { dueBy, partsDue } from '#domain/instalments.js';
import { spreadOver } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { nextReminderOn, stepOf, stepReached } from '#domain/reminders.js';
import { exists, filtered } from '#server/db/queries.js';
import { hasOpenPromise } from '../../crm/index.js';
import { canSendMail } from '../../notifications/index.js';
import { instalmentsOf } from '../documents/instalments.js';
import { IS_UNPAID } from '../documents/sums.js';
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

// A line of a bank statement that surely pays it, and that nobody has confirmed yet.
const waitingLine = (eb) =>
  eb
    .selectFrom('sureMatches')
    .select('lineId')
    .whereRef('sureMatches.workspaceId', '=', 'documents.workspaceId')
    .whereRef('sureMatches.documentId', '=', 'documents.id')
    .limit(1)
    .as('bankLineId');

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

// For a late fee, the invoice that it was charged on.
const lateInvoice = (eb, field) =>
  eb
    .selectFrom('lateFees')
    .innerJoin('documents as late', 'late.id', 'lateFees.documentId')
    .select(`late.${field}`)
    .whereRef('lateFees.feeId', '=', 'documents.id');

// Of a split invoice, only what has fallen due is asked for.
async function withPartsDue(ctx, row) {
  const split = { ...row, instalments: await instalmentsOf(ctx, row) };
  const parts = partsDue(split, ctx.today);
  return { ...row, parts, dueBy: dueBy(split, ctx.today), balance: sumOf(parts, 'amount') };
}

// What credit covers comes off the oldest parts.
function withOwedParts(row) {
  let covered = row.balance - row.owed;
  const owedParts = row.parts.map(({ dueDate, amount }) => {
    const share = Math.min(covered, amount);
    covered -= share;
    return { dueDate, amount: amount - share };
  });
  return { ...row, owedParts };
}

const holdOnInvoice = ({ pendingPaymentId, bankLineId, paused, owed }) =>
  (pendingPaymentId && 'paymentPending') ||
  (bankLineId && 'bankLine') ||
  (owed === 0 && 'credit') ||
  (paused && 'invoicePaused');

// The credit that the firm holds for the client is not asked for again. It goes to the oldest invoices.
async function withOwed(ctx, client, rows) {
  const open = client.credit ? rows.filter((row) => !row.pendingPaymentId) : [];
  const shares = new Map();
  for (const [currency, invoices] of groupBy(open, (row) => row.currency)) {
    const credit = await freeCreditOf(ctx, { partyId: client.id, side: 'sales', currency });
    for (const { documentId, amount } of spreadOver(invoices, credit)) shares.set(documentId, amount);
  }
  return rows.map((row) => withOwedParts({ ...row, owed: row.balance - (shares.get(row.id) ?? 0) }));
}

// A client and their unpaid invoices, oldest first, each with what holds its reminders and when the next one goes.
// The schedule, the last-moment check and the screens all read this. `invoiceId` spares reading the others, if it can.
export async function standingOf(ctx, clientId, invoiceId) {
  const [client, settings] = [await ctx.db.find('clients', clientId), await showReminderSettings(ctx)];
  const clientHold = await holdOnClient(ctx, client, settings);
  const rows = await filtered(unpaidInvoices(ctx), { partyId: clientId, id: client.credit ? null : invoiceId })
    .leftJoin('invoiceReminders', 'invoiceReminders.documentId', 'documents.id')
    .select(['id', 'type', 'status', 'number', 'issueDate', 'dueDate', 'balance', 'sentAt', 'hasInstalments'])
    .select(['currency', 'exchangeRate'])
    .select((eb) => [lateInvoice(eb, 'id').as('lateInvoiceId'), lateInvoice(eb, 'balance').as('lateBalance')])
    .select([
      'shareVersion',
      'shareRevoked',
      'paused',
      'remindedAt as triedAt',
      pendingPayment,
      waitingLine,
      lastDelivery,
    ])
    .execute();
  rows.sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.id.localeCompare(b.id));
  const dayOf = (instant) => instant && todayIn(ctx.workspace.timeZone, instant);
  const asked = [];
  for (const row of rows) asked.push(await withPartsDue(ctx, row));
  const invoices = (await withOwed(ctx, client, asked)).map((row) => {
    const hold = holdOnInvoice(row) || clientHold;
    const dates = {
      dueDate: row.dueDate,
      issuedOn: dayOf(row.sentAt) ?? row.issueDate,
      remindedOn: dayOf(row.triedAt),
    };
    // A fee goes along with its invoice's reminders, for as long as that is unpaid.
    const nextOn = hold || row.lateBalance > 0 ? null : nextReminderOn(dates, settings.steps, ctx.today);
    const step = nextOn === ctx.today ? stepOf(settings, stepReached(dates, settings.steps, ctx.today)) : null;
    const isFarOff =
      !row.lateInvoiceId && row.dueDate >= ctx.today && addDays(row.dueDate, settings.steps[0]) > ctx.today;
    return { ...row, hold, nextOn, step, isFarOff, isOverdue: row.dueDate < ctx.today };
  });
  return { client, hold: clientHold, invoices };
}

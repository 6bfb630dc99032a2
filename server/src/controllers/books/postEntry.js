import { sideOf } from '#domain/documents.js';
import { newId } from '#server/db/scope.js';
import { conflict } from '#server/errors.js';
import { addToClientTotals } from '../crm/index.js';
import { addCashShares } from './cashShares.js';
import { changeDocument } from './changeDocument.js';
import { demandOpenDay } from './closedPeriods.js';
import { CREDIT_COLUMN, heldCredit } from './credit.js';
import { valueEntry } from './valueEntry.js';

async function settle(ctx, invoice, { kind, paid, credited, baseSettled, date }) {
  const { number } = invoice;
  if (invoice.status === 'void') throw conflict('payments:invoiceVoid', { number });
  if (paid + credited > invoice.balance) {
    throw conflict('payments:overpayment', { balance: ctx.money(invoice.balance, invoice.currency) }, 'amount');
  }
  const amounts = { paidAmount: invoice.paidAmount + paid, creditedAmount: invoice.creditedAmount + credited };
  if (amounts.paidAmount < 0) throw conflict('payments:alreadyTakenBack', { number });
  if (kind === 'writeOff') amounts.writtenOff = invoice.writtenOff + credited;
  amounts.baseBalance = invoice.baseBalance - baseSettled;
  return changeDocument(ctx, invoice, amounts, { settledOn: date });
}

async function creditToDrawOn(ctx, entry) {
  const held = await heldCredit(ctx, entry);
  if (held.amount + entry.credit >= 0) return held;
  const left = { credit: ctx.money(held.amount, entry.currency) };
  if (entry.reversesId) throw conflict('payments:undoing.notEnoughCredit', left);
  throw conflict('payments:notEnoughCredit', left, 'amount');
}

async function changeCredit(ctx, { partyId, side, credit, baseCredit }) {
  await addToClientTotals(ctx, partyId, { [CREDIT_COLUMN[side]]: baseCredit });
  if (credit < 0 && side === 'sales') await ctx.publish('client.creditUsed', { id: partyId });
}

async function addToAccount(ctx, { side, cash, bankAccountId }) {
  if (bankAccountId)
    await ctx.db.increment('bankAccounts', bankAccountId, { balance: side === 'sales' ? cash : -cash });
}

async function moveCash(ctx, entry) {
  if (entry.side === 'sales') await ctx.db.accumulate('dailyTotals', { date: entry.date }, { collected: entry.cash });
  await addToAccount(ctx, entry);
}

// Files an entry's cash under another bank account, or none. Its amounts and its date stay.
export async function moveToAccount(ctx, entry, bankAccountId) {
  await demandOpenDay(ctx, entry.date);
  await addToAccount(ctx, { ...entry, cash: -entry.cash });
  if (entry.bankAccountId && entry.bankAccountId !== bankAccountId) await ctx.publish('cash.leftAccount', entry);
  await addToAccount(ctx, await ctx.db.update('ledgerEntries', entry, { bankAccountId }));
}

// The one function that settles an invoice, changes a party's credit or moves cash. The amounts are signed changes,
// described with the ledgerEntries table. Give the invoice, freshly read, as `document`, or else `partyId`, `side` and
// `currency`. `cash` is in the workspace's currency, as is `worth`, which a credit note gives in its place.
export async function postEntry(ctx, { document, worth, ...details }) {
  const entry = {
    id: newId(),
    createdAt: ctx.now,
    date: ctx.today,
    byUserId: ctx.user?.id ?? null,
    ...(document && {
      documentId: document.id,
      partyId: document.partyId,
      side: sideOf(document),
      currency: document.currency,
    }),
    ...{ cash: 0, paid: 0, credited: 0, credit: 0, unrecovered: 0 },
    ...details,
  };
  await demandOpenDay(ctx, entry.date);
  const held = entry.credit < 0 && (await creditToDrawOn(ctx, entry));
  Object.assign(entry, valueEntry(entry, { invoice: document, held, worth, base: ctx.workspace.currency }));
  const settled = entry.paid || entry.credited ? await settle(ctx, document, entry) : document;
  if (entry.cash) await moveCash(ctx, entry);
  await ctx.db.insert('ledgerEntries', entry);
  if (entry.credit) await changeCredit(ctx, entry);
  await addCashShares(ctx, entry, settled);
  return { entry, document: settled };
}

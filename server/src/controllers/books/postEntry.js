import { sideOf } from '#domain/documents.js';
import { newId } from '#server/db/scope.js';
import { conflict } from '#server/errors.js';
import { addToClientTotals } from '../crm/index.js';
import { addCashShares } from './cashShares.js';
import { changeDocument } from './changeDocument.js';
import { demandOpenDay } from './closedPeriods.js';

export const CREDIT_COLUMN = { sales: 'credit', purchases: 'supplierCredit' };

async function settle(ctx, invoice, { kind, paid, credited, date }) {
  const { number } = invoice;
  if (invoice.status === 'void') throw conflict('payments:invoiceVoid', { number });
  if (paid + credited > invoice.balance) {
    throw conflict('payments:overpayment', { balance: ctx.money(invoice.balance) }, 'amount');
  }
  const amounts = { paidAmount: invoice.paidAmount + paid, creditedAmount: invoice.creditedAmount + credited };
  if (amounts.paidAmount < 0) throw conflict('payments:alreadyTakenBack', { number });
  if (kind === 'writeOff') amounts.writtenOff = invoice.writtenOff + credited;
  return changeDocument(ctx, invoice, amounts, { settledOn: date });
}

async function changeCredit(ctx, { partyId, side, credit }) {
  const held = (await ctx.db.find('clients', partyId))[CREDIT_COLUMN[side]];
  if (held + credit < 0) throw conflict('payments:notEnoughCredit', { credit: ctx.money(held) }, 'amount');
  await addToClientTotals(ctx, partyId, { [CREDIT_COLUMN[side]]: credit });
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
// described with the ledgerEntries table. Give the invoice, freshly read, as `document`, or else `partyId` and `side`.
export async function postEntry(ctx, { document, ...details }) {
  const entry = {
    id: newId(),
    createdAt: ctx.now,
    date: ctx.today,
    byUserId: ctx.user?.id ?? null,
    ...(document && { documentId: document.id, partyId: document.partyId, side: sideOf(document) }),
    ...{ cash: 0, paid: 0, credited: 0, credit: 0 },
    ...details,
  };
  await demandOpenDay(ctx, entry.date);
  const settled = entry.paid || entry.credited ? await settle(ctx, document, entry) : document;
  if (entry.credit) await changeCredit(ctx, entry);
  if (entry.cash) await moveCash(ctx, entry);
  await ctx.db.insert('ledgerEntries', entry);
  await addCashShares(ctx, entry, settled);
  return { entry, document: settled };
}

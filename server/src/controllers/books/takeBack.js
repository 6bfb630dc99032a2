import { sql } from 'kysely';
import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { partsWorth } from '#domain/exchange.js';
import { filtered, total } from '#server/db/queries.js';
import { creditOf } from './credit.js';
import { freeUpCredit } from './freeUpCredit.js';
import { placeCash } from './placeCash.js';
import { postEntry } from './postEntry.js';
import { postingDate } from './postingDate.js';
import { reclaimCredit } from './reclaimCredit.js';
import { creditFromInvoice, entriesWhere, sumOver } from './sums.js';

export const refundDetails = ({ id, kind, side, partyId, currency, paymentId, bankAccountId, note }) => ({
  ...{ kind, side, partyId, currency, paymentId, bankAccountId, note },
  refundId: id,
});

// The places where a party's money can be. Each gives up to `most` of what is still wanted.
function sourcesFor(ctx, refund, invoiceId, date) {
  const { partyId, side, currency } = refund;
  const worthOf = partsWorth(refund);
  let wanted = refund.amount;

  async function take(column, most, documentId) {
    const amount = Math.min(wanted, most);
    if (amount <= 0) return;
    wanted -= amount;
    const document = documentId && (await ctx.db.find('documents', documentId));
    await postEntry(ctx, { ...refundDetails(refund), date, document, cash: 0 - worthOf(amount), [column]: -amount });
  }

  const credit = async (most = Infinity) => take('credit', Math.min(most, await creditOf(ctx, refund)), invoiceId);

  const invoice = async (id, most = Infinity) =>
    take('paid', Math.min(most, (await ctx.db.find('documents', id)).paidAmount), id);

  async function spentCredit(most = Infinity) {
    await freeUpCredit(ctx, refund, Math.min(wanted, most), date);
    await credit(most);
  }

  async function otherInvoices() {
    if (wanted === 0) return;
    const paid = filtered(ctx.db.selectFrom('documents'), { partyId, currency })
      .select('id')
      .where('paidAmount', '>', 0);
    const type = INVOICE_TYPE_OF_SIDE[side];
    for (const { id } of await paid.where('type', '=', type).orderBy('id', 'desc').execute())
      if (wanted) await invoice(id);
  }

  return { credit, invoice, spentCredit, otherInvoices, nowhere: () => take('unrecovered', Infinity, invoiceId) };
}

async function takeFromOwnInvoice(ctx, from, refund, { paymentId, documentId }) {
  // An invoice that reopens in any case gets its credit notes back, so that it does not call their amount paid.
  const own = await creditFromInvoice(ctx, documentId);
  const fromReturns = await sumOver(entriesWhere(ctx, { documentId, kind: 'return' }), 'credit');
  await from.credit(refund.amount > own ? own - fromReturns : own);
  await from.invoice(documentId, await sumOver(entriesWhere(ctx, { documentId, paymentId }), 'paid'));
  await from.spentCredit(await creditFromInvoice(ctx, documentId));
  await from.invoice(documentId);
}

// Books money going back to the payer. It never refuses, as the provider has already moved the money.
// It undoes the payment's own effects first: the credit that its invoice gave rise to, then the invoice, then the
// invoices on which that credit was spent. If the credit was paid out instead, the client owes it on other invoices.
export async function takeBack(ctx, refund, { id: paymentId, documentId }, date) {
  const from = sourcesFor(ctx, refund, documentId, date);
  if (refund.kind === 'creditRefund') await from.credit();
  if (documentId) await takeFromOwnInvoice(ctx, from, refund, { paymentId, documentId });
  await from.spentCredit();
  await from.otherInvoices();
  await from.nowhere();
  if (documentId) await reclaimCredit(ctx, documentId, { date, refundId: refund.id });
}

// A refund failed or a chargeback was won: the money returns to where it was taken from, as far as there is still room.
// Answers how much went to the client's credit instead.
export async function giveBack(ctx, refund, reportedOn) {
  const date = postingDate(ctx, 'provider', reportedOn);
  const details = {
    ...refundDetails(refund),
    date,
    kind: refund.kind === 'chargeback' ? 'chargebackWon' : 'refundFailed',
  };
  const taken = await entriesWhere(ctx, { refundId: refund.id })
    .select(['documentId', total(sql`0 - paid - credited - credit - unrecovered`).as('amount')])
    .select(['credit', 'unrecovered'].map((column) => total(column).as(column)))
    .groupBy('documentId')
    .execute();
  const worthOf = partsWorth(refund);
  let excess = 0;
  for (const { documentId, amount, credit, unrecovered } of taken) {
    const document = await ctx.db.find('documents', documentId);
    const owed = Math.min(amount, Math.max(0, -unrecovered));
    const held = Math.min(amount - owed, Math.max(0, -credit));
    const cash = worthOf(owed + held);
    if (owed + held) await postEntry(ctx, { ...details, document, cash, credit: held, unrecovered: owed });
    const rest = { amount: amount - owed - held, baseAmount: worthOf(amount - owed - held) };
    excess += held + (rest.amount > 0 ? (await placeCash(ctx, document, rest, details)).entry.credit : 0);
    excess -= await reclaimCredit(ctx, documentId, { date, refundId: refund.id });
  }
  return Math.max(0, excess);
}

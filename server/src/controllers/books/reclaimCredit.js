import { isUnpaid } from '#domain/documents.js';
import { total } from '#server/db/queries.js';
import { freeCreditOf } from './credit.js';
import { postEntry } from './postEntry.js';
import { postingDate } from './postingDate.js';
import { creditFromInvoice, entriesWhere } from './sums.js';

const SOURCE = ['kind', 'side', 'partyId', 'currency', 'returnId', 'paymentId'];

// The credit notes and payments for which the invoice had no room, oldest first, each with its excess as `amount`.
const overflowsOf = (ctx, documentId) =>
  entriesWhere(ctx, { documentId })
    .select([...SOURCE, total('credit').as('amount'), (eb) => eb.fn.max('date').as('date')])
    .where('kind', 'in', ['return', 'payment', 'refundFailed', 'chargebackWon'])
    .groupBy(SOURCE)
    .having(total('credit'), '>', 0)
    .orderBy((eb) => eb.fn.min('id'))
    .execute();

// An invoice that reopens on `date` takes back the credit that it gave rise to, as far as the party still holds it.
// The entries name the credit note or payment, and the refund that made room, so undoing either undoes them too.
// Answers the amount.
export async function reclaimCredit(ctx, documentId, { date, refundId }) {
  let document = await ctx.db.find('documents', documentId);
  const overflows = isUnpaid(document) ? await overflowsOf(ctx, documentId) : [];
  if (overflows.length === 0) return 0;
  const held = Math.min(await creditFromInvoice(ctx, documentId), await freeCreditOf(ctx, overflows[0]));
  let moved = 0;
  for (const { amount: excess, ...source } of overflows) {
    const amount = Math.min(excess, held - moved, document.balance);
    if (amount <= 0) break;
    moved += amount;
    const amounts = { [source.returnId ? 'credited' : 'paid']: amount, credit: -amount };
    const day = postingDate(ctx, 'credit', date > source.date ? date : source.date);
    ({ document } = await postEntry(ctx, { ...source, ...amounts, date: day, refundId, document }));
  }
  return moved;
}

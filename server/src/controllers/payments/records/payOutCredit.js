import { sql } from 'kysely';
import { partsWorth } from '#domain/exchange.js';
import { filtered, total } from '#server/db/queries.js';
import { postEntry, CREDIT_MOVES, entriesWhere, refundDetails } from '../../books/index.js';
import { EXCESS, withRefunds } from './read.js';

const ADVANCE = sql`case when "documentId" is null then "paymentId" end`;

// The oldest credit is taken to be spent first, so what is left comes from the latest of these.
const sourcesOfCredit = (ctx, account) =>
  entriesWhere(ctx, account)
    .select(['documentId', ADVANCE.as('id'), total('credit').as('amount')])
    .where('kind', 'not in', CREDIT_MOVES)
    .where('credit', '<>', 0)
    .where(sql`coalesce("documentId", "paymentId")`, 'is not', null)
    .groupBy(['documentId', ADVANCE])
    .having(total('credit'), '>', 0)
    .orderBy((eb) => eb.fn.max('ledgerEntries.id'), 'desc')
    .execute();

// Books a refund of credit that names no payment against the payments whose money it is, so that the same money
// cannot go back through them again.
export async function payOutCredit(ctx, refund) {
  const account = { partyId: refund.partyId, side: refund.side, currency: refund.currency };
  const worthOf = partsWorth(refund);
  let wanted = refund.amount;

  async function book(amount, { id: paymentId, documentId } = {}) {
    wanted -= amount;
    const amounts = { cash: 0 - worthOf(amount), credit: -amount };
    await postEntry(ctx, { ...refundDetails(refund), ...amounts, date: refund.date, paymentId, documentId });
  }

  // A payment that was itself too much comes first, and then the latest.
  async function drawOnPayments(filters, most) {
    const until = Math.max(0, wanted - most);
    const standing = filtered(ctx.db.selectFrom('payments'), { ...account, ...filters, status: 'succeeded' });
    const payments = await standing
      .selectAll()
      .select(EXCESS)
      .orderBy('credit', 'desc')
      .orderBy('id', 'desc')
      .execute();
    for (const payment of payments) {
      if (wanted === until) return;
      const [{ refundable }] = await withRefunds(ctx, [payment]);
      if (refundable) await book(Math.min(refundable, wanted - until), payment);
    }
  }

  for (const { amount, ...source } of await sourcesOfCredit(ctx, account))
    if (wanted) await drawOnPayments(source, amount);
  // Credit from an invoice that was itself settled with credit.
  if (wanted) await drawOnPayments({}, wanted);
  if (wanted) await book(wanted);
}

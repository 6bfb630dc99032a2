import { sql } from 'kysely';
import { between, filtered, total } from '#server/db/queries.js';

// Getting more than an invoice was worth is a gain, and paying more than a bill was worth is a loss.
export const EXCHANGE_GAIN = sql`(case when side = 'sales' then 1 else -1 end * "exchangeDifference")`;

// Spelled as in the index that holds these rows, which is empty for a firm with one currency.
export const exchangeEntries = (ctx, { from, to } = {}) =>
  between(ctx.db.selectFrom('ledgerEntries as entries'), 'date', from, to).where(sql`"exchangeDifference" <> 0`);

// What the rate made of a payment itself. Its refunds have their own.
export async function exchangeGainOf(ctx, { id, currency }) {
  if (currency === ctx.workspace.currency) return 0;
  const own = filtered(ctx.db.selectFrom('ledgerEntries'), { paymentId: id }).where('refundId', 'is', null);
  return (await own.select(total(EXCHANGE_GAIN).as('gain')).executeTakeFirst()).gain;
}

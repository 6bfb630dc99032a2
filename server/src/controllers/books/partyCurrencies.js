import { sql } from 'kysely';
import { INVOICE_TYPE_OF_SIDE, ISSUED_STATUSES } from '#domain/documents.js';
import { usesCurrencies } from '#domain/exchange.js';
import { filtered, total } from '#server/db/queries.js';
import { CREDIT_COLUMN, creditsOf } from './credit.js';

const BALANCE_COLUMN = { sales: 'balance', purchases: 'payable' };

const invoicesOf = (ctx, party, side) =>
  ctx.db
    .selectFrom('documents')
    .where('partyId', '=', party.id)
    .where(sql`type || ''`, '=', INVOICE_TYPE_OF_SIDE[side]);

// The party's own comes first. One with nothing in any has only that.
function inOrder(ctx, party, rows) {
  const own = party.currency ?? ctx.workspace.currency;
  const found = [...new Set(rows.map(({ currency }) => currency))].sort();
  return found.length ? [...found.filter((it) => it === own), ...found.filter((it) => it !== own)] : [own];
}

// Each currency in which a party has ever been billed, been refunded or held credit.
export async function currenciesOf(ctx, party, side) {
  if (!usesCurrencies(ctx.workspace)) return [ctx.workspace.currency];
  const billed = invoicesOf(ctx, party, side)
    .select('currency')
    .where(sql`status || ''`, 'in', ISSUED_STATUSES);
  const held = filtered(ctx.db.selectFrom('ledgerEntries'), { partyId: party.id, side }).where(sql`credit <> 0`);
  // An invoice that was paid, refunded and then voided leaves only those two.
  const refunded = filtered(ctx.db.selectFrom('refunds'), { partyId: party.id, side, status: 'succeeded' });
  return inOrder(ctx, party, await billed.union(held.select('currency')).union(refunded.select('currency')).execute());
}

// What is open with a party today, as they know it: [{ currency, balance, credit }].
export async function owedByCurrency(ctx, party, side = 'sales') {
  if (!usesCurrencies(ctx.workspace)) {
    const { currency } = ctx.workspace;
    return [{ currency, balance: party[BALANCE_COLUMN[side]], credit: party[CREDIT_COLUMN[side]] }];
  }
  const unpaid = invoicesOf(ctx, party, side).where(sql`unpaid`);
  const balances = await unpaid
    .select(['currency', total('balance').as('amount')])
    .groupBy('currency')
    .execute();
  const credits = await creditsOf(ctx, { partyId: party.id, side });
  const amountIn = (rows, currency) => rows.find((it) => it.currency === currency)?.amount ?? 0;
  return inOrder(ctx, party, [...balances, ...credits]).map((currency) => ({
    currency,
    balance: amountIn(balances, currency),
    credit: amountIn(credits, currency),
  }));
}

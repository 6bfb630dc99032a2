import { sql } from 'kysely';
import { filtered, total } from '#server/db/queries.js';

// What a party's credit in all currencies is worth in the workspace's.
export const CREDIT_COLUMN = { sales: 'credit', purchases: 'supplierCredit' };

// A party's credit on one side, as [{ currency, amount, baseAmount }]. It is worth what it was when it arose.
export const creditsOf = (ctx, { partyId, side }) =>
  filtered(ctx.db.selectFrom('ledgerEntries'), { partyId, side })
    .select(['currency', total('credit').as('amount'), total('baseCredit').as('baseAmount')])
    .where(sql`credit <> 0`)
    .groupBy('currency')
    .having(total('credit'), '>', 0)
    .orderBy('currency')
    .execute();

export async function heldCredit(ctx, { partyId, side, currency }) {
  if (!currency) throw new Error('Credit is held in a currency');
  const credits = await creditsOf(ctx, { partyId, side });
  return credits.find((it) => it.currency === currency) ?? { amount: 0, baseAmount: 0 };
}

export const creditOf = async (ctx, account) => (await heldCredit(ctx, account)).amount;

// Credit that is not already on its way back through a provider.
export async function freeCreditOf(ctx, { partyId, side, currency }) {
  const account = { partyId, side, currency };
  const credit = await creditOf(ctx, account);
  if (credit === 0) return 0;
  const leaving = filtered(ctx.db.selectFrom('refunds'), { ...account, kind: 'creditRefund', status: 'requested' });
  return Math.max(0, credit - (await leaving.select(total('amount').as('sum')).executeTakeFirst()).sum);
}

import { sql } from 'kysely';
import { DOUBTFUL_AFTER_DAYS } from '#domain/cashAhead.js';
import { addDays, daysBetween } from '#domain/dates.js';
import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { groupBy } from '#domain/groupBy.js';
import { openInstalments } from '#domain/instalments.js';
import { sumOf } from '#domain/money.js';
import { daysFrom, total } from '#server/db/queries.js';
import { CREDIT_COLUMN } from '../../books/index.js';
import { IS_UNPAID } from '../../invoicing/index.js';

const BALANCE = 'baseBalance';

export const mapOf = async (query) => new Map((await query.execute()).map(({ id, value }) => [id, value]));

// Takes up to `most` out of a party's entry in `amounts`.
export function draw(amounts, partyId, most) {
  const taken = Math.min(most, amounts.get(partyId) ?? 0);
  if (taken) amounts.set(partyId, amounts.get(partyId) - taken);
  return taken;
}

// An invoice that was split counts as its open instalments, each on its own date.
async function byInstalment(ctx, invoices) {
  const rows = await ctx.db
    .selectFrom('instalments')
    .select(['documentId', 'dueDate', 'baseAmount as amount'])
    .where(sql`(select unpaid from documents where documents.id = "documentId")`)
    .orderBy('dueDate')
    .execute();
  if (rows.length === 0) return invoices;
  const plans = groupBy(rows, ({ documentId }) => documentId);
  const partsOf = (invoice) =>
    openInstalments(plans.get(invoice.id), invoice.balance).map(({ dueDate, open }) => ({
      ...invoice,
      balance: open,
      dueIn: daysBetween(ctx.today, dueDate),
    }));
  return invoices.flatMap((it) => (plans.has(it.id) ? partsOf(it) : it)).sort((a, b) => a.dueIn - b.dueIn);
}

const unpaidOn = (ctx, side) =>
  ctx.db.selectFrom('documents').where('type', '=', INVOICE_TYPE_OF_SIDE[side]).where(IS_UNPAID);

const rowsOf = (ctx, unpaid) =>
  unpaid
    .select(['id', 'partyId', `${BALANCE} as balance`])
    .select(sql`cast(${daysFrom(sql.lit(ctx.today), 'dueDate')(ctx)} as integer)`.as('dueIn'))
    .orderBy('dueDate')
    .orderBy('id')
    .execute();

// Old debts can be many, so those that neither credit nor a promise touches are read as one sum.
async function receivables(ctx, notableIds) {
  const cutoff = addDays(ctx.today, -DOUBTFUL_AFTER_DAYS);
  const old = unpaidOn(ctx, 'sales').where('dueDate', '<', cutoff);
  const notable = notableIds.length ? await rowsOf(ctx, old.where('partyId', 'in', notableIds)) : [];
  const { sum } = await old.select(total(BALANCE).as('sum')).executeTakeFirst();
  const others = { balance: sum - sumOf(notable, 'balance'), dueIn: -Infinity };
  return [others].concat(notable, await rowsOf(ctx, unpaidOn(ctx, 'sales').where('dueDate', '>=', cutoff)));
}

// Unpaid invoices, the longest due first, each less the credit that its party could put toward it.
export async function owedOnSide(ctx, side, promiserIds = []) {
  const holders = ctx.db.selectFrom('clients').where(CREDIT_COLUMN[side], '>', 0);
  const credit = await mapOf(holders.select(['id', `${CREDIT_COLUMN[side]} as value`]));
  const unpaid = await (side === 'sales'
    ? receivables(ctx, [...credit.keys(), ...promiserIds])
    : rowsOf(ctx, unpaidOn(ctx, side)));
  const invoices = await byInstalment(ctx, unpaid);
  for (const invoice of invoices) invoice.balance -= draw(credit, invoice.partyId, invoice.balance);
  return invoices;
}

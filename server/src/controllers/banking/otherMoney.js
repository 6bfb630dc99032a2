import { sql } from 'kysely';
import { OTHER_MONEY, signedAmountOf } from '#domain/otherMoney.js';
import { between, containing, filtered, total } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { findActive } from '../workspace/index.js';
import { demandOpenDay, postingDate } from '../books/index.js';

const OUTGOING = Object.keys(OTHER_MONEY).filter((kind) => OTHER_MONEY[kind] < 0);
export const SIGNED_AMOUNT = sql`case when kind in (${sql.join(OUTGOING.map(sql.lit))}) then -amount else amount end`;

export const OTHER_MONEY_TABLE = {
  ids: ['otherMoney.id'],
  indexed: { date: descending('otherMoney.date', 'otherMoney.id') },
  sorted: { bankAccountName: 'bankAccounts.sortName', note: alphabetical('note'), amount: SIGNED_AMOUNT },
  sums: { amount: total(SIGNED_AMOUNT) },
};

export function listOtherMoney(ctx, { q, bankAccountId, from, to, ...paging }) {
  const rows = filtered(ctx.db.selectFrom('otherMoney'), { bankAccountId })
    .innerJoin('bankAccounts', 'bankAccounts.id', 'otherMoney.bankAccountId')
    .selectAll('otherMoney')
    .select('bankAccounts.name as bankAccountName');
  const found = containing(between(rows, 'date', from, to), q, ['note']);
  return tablePage(ctx, found, paging, OTHER_MONEY_TABLE);
}

export const otherMoneyCsvRow = (row, t) => ({
  ...row,
  kind: t(`terms:ledger.${row.kind}`),
  amount: signedAmountOf(row),
});

async function moveBalance(ctx, action, row, sign) {
  await demandOpenDay(ctx, row.date);
  await ctx.db.increment('bankAccounts', row.bankAccountId, { balance: sign * signedAmountOf(row) });
  const changes = { amount: sign > 0 ? [null, row.amount] : [row.amount, null] };
  ctx.audit(action, row.kind, row, { module: 'banking', label: row.note, changes });
}

export async function createOtherMoney(ctx, input) {
  const account = await findActive(ctx, 'bankAccounts', input.bankAccountId, 'bankAccountId');
  const row = await ctx.db.create('otherMoney', { ...input, date: postingDate(ctx, 'transfer', input.date) });
  await moveBalance(ctx, 'create', row, 1);
  return { ...row, bankAccountName: account.name };
}

export async function deleteOtherMoney(ctx, { id }) {
  const row = await ctx.db.find('otherMoney', id);
  await ctx.db.remove('otherMoney', id);
  await ctx.publish('cash.leftAccount', row);
  await moveBalance(ctx, 'delete', row, -1);
}

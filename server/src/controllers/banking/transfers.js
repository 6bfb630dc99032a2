import { searchTextOf } from '#domain/text.js';
import { between, filtered, matching, total } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { findActive } from '../workspace/index.js';
import { demandOpenDay, postingDate } from '../books/index.js';

export const namedTransfers = (ctx) =>
  ctx.db
    .selectFrom('bankTransfers')
    .innerJoin('bankAccounts as source', 'source.id', 'bankTransfers.fromAccountId')
    .innerJoin('bankAccounts as target', 'target.id', 'bankTransfers.toAccountId')
    .selectAll('bankTransfers')
    .select(['source.name as fromAccountName', 'target.name as toAccountName']);

export const TRANSFER_TABLE = {
  ids: ['bankTransfers.id'],
  indexed: { date: descending('bankTransfers.date', 'bankTransfers.id') },
  sorted: {
    fromAccountName: 'source.sortName',
    toAccountName: 'target.sortName',
    note: alphabetical('note'),
    amount: 'amount',
  },
  sums: { amount: total('amount') },
};

export function listBankTransfers(ctx, { q, fromAccountId, toAccountId, from, to, ...input }) {
  const transfers = between(filtered(namedTransfers(ctx), { fromAccountId, toAccountId }), 'date', from, to);
  return tablePage(ctx, matching(transfers, q), input, TRANSFER_TABLE);
}

export async function showBankTransfer(ctx, { id }) {
  await ctx.db.find('bankTransfers', id);
  return namedTransfers(ctx).where('bankTransfers.id', '=', id).executeTakeFirst();
}

const searchTextFor = ({ fromAccountName, toAccountName, note }) => searchTextOf(fromAccountName, toAccountName, note);

// A transfer is found by the names that its accounts have now.
export async function followAccountName(ctx, id) {
  const own = namedTransfers(ctx).where((eb) => eb.or({ fromAccountId: id, toAccountId: id }));
  for (const transfer of await own.execute())
    await ctx.db.update('bankTransfers', transfer, { searchText: searchTextFor(transfer) });
}

async function moveBetween(ctx, action, transfer, amount) {
  await demandOpenDay(ctx, transfer.date);
  await ctx.db.increment('bankAccounts', transfer.fromAccountId, { balance: -amount });
  await ctx.db.increment('bankAccounts', transfer.toAccountId, { balance: amount });
  const changes = { amount: amount > 0 ? [null, amount] : [-amount, null] };
  ctx.audit(action, 'bankTransfer', transfer, {
    label: `${transfer.fromAccountName} → ${transfer.toAccountName}`,
    changes,
  });
}

// A transfer records what happened at the bank, so it may overdraw an account.
export async function createBankTransfer(ctx, input) {
  const source = await findActive(ctx, 'bankAccounts', input.fromAccountId, 'fromAccountId');
  const target = await findActive(ctx, 'bankAccounts', input.toAccountId, 'toAccountId');
  postingDate(ctx, 'transfer', input.date);
  const names = { fromAccountName: source.name, toAccountName: target.name };
  const row = await ctx.db.create('bankTransfers', { ...input, searchText: searchTextFor({ ...input, ...names }) });
  const transfer = { ...row, ...names };
  await moveBetween(ctx, 'create', transfer, transfer.amount);
  return transfer;
}

export async function deleteBankTransfer(ctx, { id }) {
  const transfer = await showBankTransfer(ctx, { id });
  await ctx.db.remove('bankTransfers', id);
  await ctx.publish('cash.leftAccount', transfer);
  await moveBetween(ctx, 'delete', transfer, -transfer.amount);
}

import { fold } from '#domain/text.js';
import { matching, total } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';
import { conflict } from '#server/errors.js';
import { demandFreeName, removeOrArchive } from '../workspace/index.js';
import { providerName } from '../payments/index.js';
import { demandOpeningInOpenPeriod } from './openingBalance.js';
import { followAccountName } from './transfers.js';

export const ACCOUNT_TABLE = {
  indexed: { name: ascending('sortName', 'id') },
  sorted: { balance: 'balance' },
  sums: { balance: total('balance') },
};

export function listBankAccounts(ctx, { q, archived = false, ...input }) {
  const accounts = ctx.db.selectFrom('bankAccounts').selectAll().where('archived', '=', archived);
  return tablePage(ctx, matching(accounts, q, 'sortName'), input, ACCOUNT_TABLE);
}

export const showBankAccount = (ctx, { id }) => ctx.db.find('bankAccounts', id);

export async function createBankAccount(ctx, input) {
  await demandFreeName(ctx, 'bankAccounts', input);
  const account = await ctx.db.create('bankAccounts', {
    ...input,
    sortName: fold(input.name),
    balance: input.openingBalance ?? 0,
  });
  ctx.audit('create', 'bankAccount', account);
  return account;
}

// Money would go on arriving in an account that no list shows.
async function demandNoProvider(ctx, id) {
  const connections = ctx.db.selectFrom('paymentConnections').select('provider');
  const connection = await connections.where('bankAccountId', '=', id).executeTakeFirst();
  if (connection) throw conflict('payments:accountReceives', { provider: providerName(ctx, connection.provider) });
}

export async function updateBankAccount(ctx, changes) {
  if (changes.archived) await demandNoProvider(ctx, changes.id);
  const before = await ctx.db.find('bankAccounts', changes.id);
  await demandFreeName(ctx, 'bankAccounts', changes, before);
  const { name, openingBalance } = { ...before, ...changes };
  if (openingBalance !== before.openingBalance) await demandOpeningInOpenPeriod(ctx, before);
  const balance = before.balance + openingBalance - before.openingBalance;
  const account = await ctx.db.update('bankAccounts', before, { ...changes, balance, sortName: fold(name) });
  if (name !== before.name) await followAccountName(ctx, account.id);
  ctx.audit('edit', 'bankAccount', account, { before });
  return account;
}

export async function deleteBankAccount(ctx, { id }) {
  await demandNoProvider(ctx, id);
  const account = await ctx.db.find('bankAccounts', id);
  await removeOrArchive(ctx, 'bankAccounts', 'bankAccount', id);
  // An account that was only archived keeps its opening balance.
  if (account.openingBalance && !(await ctx.db.get('bankAccounts', id))) await demandOpeningInOpenPeriod(ctx, account);
}

import { fold } from '#domain/text.js';
import { matching, page } from '#server/db/queries.js';
import { removeOrArchive } from '../../workspace/index.js';

export function listBankAccounts(ctx, { q, archived = false, ...input }) {
  const accounts = ctx.db.selectFrom('bankAccounts').selectAll().where('archived', '=', archived);
  return page(matching(accounts, q, 'sortName'), input, ['sortName', 'id']);
}

export const showBankAccount = (ctx, { id }) => ctx.db.find('bankAccounts', id);

export async function createBankAccount(ctx, input) {
  const account = await ctx.db.create('bankAccounts', {
    ...input,
    sortName: fold(input.name),
    balance: input.openingBalance ?? 0,
  });
  ctx.audit('create', 'bankAccount', account);
  return account;
}

export async function updateBankAccount(ctx, changes) {
  const before = await ctx.db.find('bankAccounts', changes.id);
  const { name, openingBalance } = { ...before, ...changes };
  const balance = before.balance + openingBalance - before.openingBalance;
  const account = await ctx.db.update('bankAccounts', before, { ...changes, balance, sortName: fold(name) });
  ctx.audit('edit', 'bankAccount', account, { before });
  return account;
}

export const deleteBankAccount = (ctx, { id }) => removeOrArchive(ctx, 'bankAccounts', 'bankAccount', id);

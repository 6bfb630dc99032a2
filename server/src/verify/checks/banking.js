import { signedAmountOf } from '#domain/otherMoney.js';
import { total } from '#server/db/queries.js';

const sumsBy = (query, account, amount) =>
  query
    .select([`${account} as id`, total(amount).as('balance')])
    .where(account, 'is not', null)
    .groupBy(account)
    .execute();

async function bankBalances(db) {
  const cashOn = (side) => sumsBy(db.selectFrom('ledgerEntries').where('side', '=', side), 'bankAccountId', 'cash');
  const transfers = (account) => sumsBy(db.selectFrom('bankTransfers'), account, 'amount');
  const outgoing = [...(await cashOn('purchases')), ...(await transfers('fromAccountId'))];
  const other = await db.selectFrom('otherMoney').select(['bankAccountId', 'kind', 'amount']).execute();
  return [
    ...other.map((row) => ({ id: row.bankAccountId, balance: signedAmountOf(row) })),
    ...(await db.selectFrom('bankAccounts').select(['id', 'openingBalance as balance']).execute()),
    ...(await cashOn('sales')),
    ...(await transfers('toAccountId')),
    ...outgoing.map(({ id, balance }) => ({ id, balance: -balance })),
  ];
}

export default [{ table: 'bankAccounts', key: ['id'], columns: ['balance'], expected: bankBalances }];

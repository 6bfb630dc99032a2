import { signedAmountOf } from '#domain/otherMoney.js';

const partsWith = (db, table, columns) =>
  db
    .selectFrom('bankLineParts as parts')
    .innerJoin(`${table} as records`, 'records.id', 'parts.recordId')
    .select(['parts.lineId', 'parts.bankAccountId as accountId', ...columns.map((it) => `records.${it}`)]);

const hasNothingBehind = (eb) => eb.or({ explained: false, setAside: true });

// An explained line is the sum of the records behind it, as they stand in its account today.
async function lineAmounts(db) {
  const entries = await partsWith(db, 'ledgerEntries', ['side', 'cash'])
    .whereRef('records.bankAccountId', '=', 'parts.bankAccountId')
    .leftJoin('ledgerEntries as undone', 'undone.reversesId', 'records.id')
    .where('undone.id', 'is', null)
    .execute();
  const transfers = await partsWith(db, 'bankTransfers', ['amount', 'toAccountId']).execute();
  const other = await partsWith(db, 'otherMoney', ['kind', 'amount']).execute();
  return [
    ...(await db.selectFrom('bankLines').select(['id', 'amount']).where(hasNothingBehind).execute()),
    ...entries.map(({ lineId, side, cash }) => ({ id: lineId, amount: side === 'sales' ? cash : -cash })),
    ...transfers.map((it) => ({ id: it.lineId, amount: it.toAccountId === it.accountId ? it.amount : -it.amount })),
    ...other.map((it) => ({ id: it.lineId, amount: signedAmountOf(it) })),
  ];
}

export default [{ table: 'bankLines', key: ['id'], columns: ['amount'], expected: lineAmounts }];

import { signedAmountOf } from '#domain/otherMoney.js';

const partsWith = (parts, table, columns) =>
  parts
    .innerJoin(`${table} as records`, 'records.id', 'parts.recordId')
    .select(['parts.lineId', 'parts.bankAccountId as accountId', ...columns.map((it) => `records.${it}`)]);

const hasNothingBehind = (eb) => eb.or({ explained: false, setAside: true });

// An explained line is the sum of the records behind it, as they stand in its account today.
async function lineAmounts(db, within) {
  const parts = within(db.selectFrom('bankLineParts as parts'), 'parts.lineId');
  const entries = await partsWith(parts, 'ledgerEntries', ['side', 'cash', 'bankAccountId'])
    .leftJoin('ledgerEntries as undone', 'undone.reversesId', 'records.id')
    .where('undone.id', 'is', null)
    .execute();
  const transfers = await partsWith(parts, 'bankTransfers', ['amount', 'toAccountId']).execute();
  const other = await partsWith(parts, 'otherMoney', ['kind', 'amount']).execute();
  return [
    ...(await within(db.selectFrom('bankLines'), 'id').select(['id', 'amount']).where(hasNothingBehind).execute()),
    ...entries
      .filter((it) => it.bankAccountId === it.accountId)
      .map(({ lineId, side, cash }) => ({ id: lineId, amount: side === 'sales' ? cash : -cash })),
    ...transfers.map((it) => ({ id: it.lineId, amount: it.toAccountId === it.accountId ? it.amount : -it.amount })),
    ...other.map((it) => ({ id: it.lineId, amount: signedAmountOf(it) })),
  ];
}

export default [
  { table: 'bankLines', key: ['id'], columns: ['amount'], pages: 'bankLines', pagedBy: 'id', inPage: lineAmounts },
];

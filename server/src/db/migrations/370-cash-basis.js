import { sql } from 'kysely';
import { cashSharesOf } from '#domain/cashBasis.js';
import { decimal, integer, parent, requiredText, text } from '../tables.js';

const DAY = { date: requiredText(), side: requiredText() };
const TAX = { taxId: text(), taxRate: decimal(), category: requiredText(), name: text() };
const SUMS = { base: integer(), net: integer(), tax: integer(), expensed: integer() };
const DAILY_KEY = ['workspaceId', ...Object.keys({ ...DAY, ...TAX })];
const INVOICES_AT_ONCE = 200;
const ROWS_AT_ONCE = 500;

async function shareOutEntries(db, invoices) {
  const ids = invoices.map(({ id }) => id);
  const entries = await db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where((eb) => eb('documentId', 'in', ids).or(eb('returnId', 'in', ids).and('documentId', 'is', null)))
    .orderBy('id')
    .execute();
  const lines = await db
    .selectFrom('documentLines')
    .select(['documentId', 'kind', 'amount', 'taxes'])
    .where('documentId', 'in', [...ids, ...entries.map(({ returnId }) => returnId).filter(Boolean)])
    .execute();
  const workspaceOf = new Map(invoices.map(({ id, workspaceId }) => [id, workspaceId]));
  const rows = cashSharesOf(entries, lines).map((row) => ({ ...row, workspaceId: workspaceOf.get(row.documentId) }));
  while (rows.length) await db.insertInto('cashShares').values(rows.splice(0, ROWS_AT_ONCE)).execute();
}

export async function up({ db, table, index }) {
  await table(
    'cashShares',
    { entryId: parent('ledgerEntries'), documentId: parent('documents'), ...DAY, ...TAX, ...SUMS },
    { key: ['entryId', 'workspaceId', 'taxId', 'taxRate', 'category'] },
  );
  await index('cashShares', ['documentId', 'workspaceId']);
  await table('dailyCashTotals', { ...DAY, ...TAX, ...SUMS }, { key: DAILY_KEY });
  await index('bookedTaxes', ['workspaceId', 'documentId'], {
    name: 'eu',
    where: `category in ('intraEu', 'reverseCharge')`,
  });

  const settled = await db
    .selectFrom('documents')
    .select(['id', 'workspaceId'])
    .where(sql`not imported`)
    .where('id', 'in', db.selectFrom('ledgerEntries').select(db.fn.coalesce('documentId', 'returnId').as('id')))
    .execute();
  while (settled.length) await shareOutEntries(db, settled.splice(-INVOICES_AT_ONCE));
  const sums = Object.keys(SUMS);
  const days = db.selectFrom('cashShares').select([...DAILY_KEY, ...sums.map((name) => db.fn.sum(name).as(name))]);
  await db
    .insertInto('dailyCashTotals')
    .columns([...DAILY_KEY, ...sums])
    .expression(days.groupBy(DAILY_KEY))
    .execute();
}

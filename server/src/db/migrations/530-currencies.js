import { sql } from 'kysely';
import { decimal, integer, json, optionalInteger, optionalText, text } from '../tables.js';

// A row's amounts are in its `currency`. These columns say what they are worth in the workspace's, which so far is the same.
const TWINS = {
  documents: {
    baseSubtotal: 'subtotal',
    baseTaxTotal: '"taxTotal"',
    baseTaxExpense: '"taxExpense"',
    baseTotal: 'total',
    baseBalance: 'balance',
  },
  payments: { baseAmount: 'amount' },
  refunds: { baseAmount: 'amount' },
  // `cash` is what the bank saw, and so has no twin: it is always in the workspace's currency.
  ledgerEntries: { baseSettled: 'paid + credited', baseCredit: 'credit', baseUnrecovered: 'unrecovered' },
  checkouts: {},
  recurringInvoices: {},
  savedProposals: {},
};

const IS_ISSUED = `status not in ('draft', 'void')`;

// Those that answer a sum without reading a row.
const COVERING_INDEXES = {
  unpaid: [['type', 'dueDate', 'id', 'partyId', 'baseBalance'], 'unpaid'],
  unpaid_of_party: [['partyId', 'type', 'dueDate', 'id', 'baseBalance', 'unpaid'], 'unpaid'],
  costs: [
    ['issueDate', 'categoryId', 'type', 'baseSubtotal', 'baseTaxExpense', 'sourceDocId', 'status', 'imported'],
    `type in ('purchaseInvoice', 'purchaseReturn') and ${IS_ISSUED} and not imported`,
  ],
  revenue: [
    ['partyId', 'issueDate', 'type', 'baseSubtotal', 'baseTotal', 'paidOn', 'imported'],
    `type in ('salesInvoice', 'salesReturn') and ${IS_ISSUED}`,
  ],
};

export async function valueStoredRows(db) {
  for (const [table, twins] of Object.entries(TWINS)) {
    await db
      .updateTable(table)
      .set(Object.fromEntries(Object.entries(twins).map(([name, same]) => [name, sql.raw(same)])))
      .set('currency', sql`(select currency from workspaces where workspaces.id = ${sql.ref(`${table}.workspaceId`)})`)
      .execute();
  }
  const isPlaced = sql`cash = 0 or cash = "baseSettled" + "baseCredit" + "baseUnrecovered" + "exchangeDifference"`;
  await db.schema.alterTable('ledgerEntries').addCheckConstraint('cash_is_placed', isPlaced).execute();
}

export async function up({ db, addColumn, index }) {
  // The latest rate of each other currency that the firm has used.
  await addColumn('workspaces', 'exchangeRates', json({}));
  await addColumn('clients', 'currency', optionalText());
  for (const name of Object.keys(COVERING_INDEXES)) await db.schema.dropIndex(`documents_${name}`).execute();
  for (const [table, twins] of Object.entries(TWINS)) {
    await addColumn(table, 'currency', text());
    for (const name of Object.keys(twins)) await addColumn(table, name, integer());
  }
  // What came, less what it was worth in the books: a gain on the sales side, and a loss on the purchases side.
  await addColumn('ledgerEntries', 'exchangeDifference', integer());
  await db.schema.alterTable('ledgerEntries').dropConstraint('cash_is_placed').execute();
  await valueStoredRows(db);
  await addColumn('documents', 'exchangeRate', decimal(1));
  for (const [name, [columns, where]] of Object.entries(COVERING_INDEXES)) {
    await index('documents', ['workspaceId', ...columns], { name, where });
  }

  for (const name of ['baseAmount', 'baseLater']) await addColumn('instalments', name, integer());
  await sql`update instalments set "baseAmount" = amount, "baseLater" = later`.execute(db);

  // Filled when a document in another currency enters the books.
  await addColumn('documentLines', 'baseAmount', optionalInteger());
  await addColumn('documentLines', 'baseTax', optionalInteger());
  await addColumn('documentLines', 'baseTaxes', json());

  await index('ledgerEntries', ['workspaceId', 'date', 'id'], { name: 'exchange', where: '"exchangeDifference" <> 0' });
  await index('ledgerEntries', ['partyId', 'workspaceId', 'side', 'currency', 'credit', 'baseCredit'], {
    name: 'credit',
    where: 'credit <> 0',
  });
}

import { sql } from 'kysely';
import { decimal, integer, parent, requiredText, text } from '../tables.js';

// An unnamed tax has the empty id. `tax` is charged or recoverable, and `expensed` is the rest.
const TAX = { taxId: text(), taxRate: decimal(), category: requiredText() };
const SUMS = { base: integer(), net: integer(), tax: integer(), expensed: integer() };

const SIDE = sql`case when type in ('salesInvoice', 'salesReturn') then 'sales' else 'purchases' end`;
const SIGN = sql`case when type in ('salesReturn', 'purchaseReturn') then -1 else 1 end`;
const EXPENSED = sql`case when type in ('purchaseInvoice', 'purchaseReturn') and workspaces.currency = 'USD' then tax else 0 end`;

const BOOK_TAXES = sql`
  insert into "bookedTaxes" ("workspaceId", "documentId", "taxRate", category, base, net, tax, expensed)
  select lines."workspaceId", "documentId", "taxRate", case when "taxRate" > 0 then 'standard' else 'zero' end,
    sum(amount), sum(amount), sum(tax - ${EXPENSED}), sum(${EXPENSED})
  from documents
  join "documentLines" as lines on lines."documentId" = documents.id and lines."workspaceId" = documents."workspaceId"
  join workspaces on workspaces.id = documents."workspaceId"
  where type <> 'proposal' and status not in ('draft', 'void') and not imported
  group by lines."workspaceId", "documentId", "taxRate"`;

const ADD_UP_DAYS = sql`
  insert into "dailyTaxTotals" ("workspaceId", date, side, "taxRate", category, base, net, tax, expensed)
  select taxes."workspaceId", "issueDate", ${SIDE}, "taxRate", category,
    sum(${SIGN} * base), sum(${SIGN} * net), sum(${SIGN} * tax), sum(${SIGN} * expensed)
  from "bookedTaxes" as taxes
  join documents on taxes."documentId" = documents.id and taxes."workspaceId" = documents."workspaceId"
  group by taxes."workspaceId", "issueDate", ${SIDE}, "taxRate", category`;

const RAISE_EXPENSES = sql`
  insert into "dailyTotals" ("workspaceId", date, expenses)
  select "workspaceId", date, sum(expensed) from "dailyTaxTotals" where expensed <> 0 group by "workspaceId", date
  on conflict ("workspaceId", date) do update set expenses = "dailyTotals".expenses + excluded.expenses`;

export async function up({ db, table }) {
  const identity = Object.keys(TAX);
  await table(
    'bookedTaxes',
    { documentId: parent('documents'), ...TAX, name: text(), ...SUMS },
    { key: ['documentId', 'workspaceId', ...identity] },
  );
  await db.schema.dropTable('dailyTaxTotals').execute();
  await table(
    'dailyTaxTotals',
    { date: requiredText(), side: requiredText(), ...TAX, name: text(), ...SUMS },
    { key: ['workspaceId', 'date', 'side', ...identity, 'name'] },
  );
  for (const statement of [BOOK_TAXES, ADD_UP_DAYS, RAISE_EXPENSES]) await statement.execute(db);
}
